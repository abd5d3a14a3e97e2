package push

import (
	"context"
	"fmt"
	"time"

	"machikoe/server/internal/postgres"
)

// RevokeAll cancels every pending notification and empties the list that devices synchronise
// with. It follows a restore: the backup cannot know what was sent, withdrawn or lifted after it.
// It returns the number of notifications that it changed.
func RevokeAll(ctx context.Context, db postgres.Querier, now time.Time) (int64, error) {
	// sent_at keeps a notification from being sent even if Outbox.Restore lists it again.
	result, err := db.Exec(ctx, `
		UPDATE push_notifications
		SET revoked_at = coalesce(revoked_at, $1), sent_at = coalesce(sent_at, $1), is_pinned = false
		WHERE revoked_at IS NULL OR sent_at IS NULL`, now)
	if err != nil {
		return 0, fmt.Errorf("revoke all push notifications: %w", err)
	}
	return result.RowsAffected(), nil
}
