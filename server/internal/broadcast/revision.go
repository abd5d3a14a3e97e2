package broadcast

import (
	"context"
	"fmt"
)

// recentRowCount is the number of broadcasts that a device keeps offline.
const recentRowCount = 100

// GetRecentRevision returns a value that changes whenever the newest published
// broadcasts change in any way, so that a device can skip revalidating each page.
func (s *Service) GetRecentRevision(ctx context.Context) (string, error) {
	// xmin names the transaction that last wrote the row.
	var revision string
	err := s.DB.QueryRow(ctx, `
		SELECT md5(coalesce(string_agg(id || ':' || xmin, ',' ORDER BY id), ''))
		FROM (
			SELECT id::text, xmin::text FROM broadcasts WHERE status = 'published'
			ORDER BY sort_time DESC, broadcasts.id DESC LIMIT $1
		) AS recent`, recentRowCount).Scan(&revision)
	if err != nil {
		return "", fmt.Errorf("compute the revision of the recent broadcasts: %w", err)
	}
	return revision, nil
}
