package broadcast

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"machikoe/server/internal/apperror"
)

const (
	pageSize            = 20
	maxWithdrawnIDCount = 1000
)

// Filter selects a page. An empty Status or Category matches any.
type Filter struct {
	Status   Status
	Category Category
	After    Cursor
}

// Page is a run of broadcasts, newest first.
type Page struct {
	Items []Broadcast
	// Next is the zero value on the last page.
	Next Cursor
}

// List returns the page that filter selects.
func (s *Service) List(ctx context.Context, filter Filter) (Page, error) {
	// Each combination of filters is its own statement, so that its cached plan
	// uses the matching index.
	conditions := `(sort_time, id) < (@sort_time, @id)`
	if filter.Status != "" {
		conditions += ` AND status = @status`
	}
	if filter.Category != "" {
		conditions += ` AND category = @category`
	}
	rows, _ := s.DB.Query(ctx, `
		SELECT `+columns+` FROM broadcasts WHERE `+conditions+`
		ORDER BY sort_time DESC, id DESC LIMIT @row_count`,
		pgx.NamedArgs{
			"sort_time": cmp.Or(filter.After.sortTime, maxCursorTime),
			"id":        filter.After.id,
			"status":    filter.Status,
			"category":  filter.Category,
			"row_count": pageSize + 1,
		})
	items, err := pgx.CollectRows(rows, pgx.RowToStructByPos[Broadcast])
	if err != nil {
		return Page{}, fmt.Errorf("list broadcasts: %w", err)
	}

	if len(items) <= pageSize {
		return Page{Items: items}, nil
	}
	return Page{Items: items[:pageSize], Next: newCursor(items[pageSize-1])}, nil
}

// Get returns a broadcast of any status.
func (s *Service) Get(ctx context.Context, id uuid.UUID) (Broadcast, error) {
	return selectBroadcast(ctx, s.DB, id)
}

// GetPublished returns a broadcast as residents may see it. A draft does not
// exist for them, and a withdrawn broadcast is gone.
func (s *Service) GetPublished(ctx context.Context, id uuid.UUID) (Broadcast, error) {
	broadcast, err := s.Get(ctx, id)
	switch {
	case err != nil:
		return Broadcast{}, err
	case broadcast.Status == StatusDraft:
		return Broadcast{}, newNotFoundError(id)
	case broadcast.Status == StatusWithdrawn:
		return Broadcast{}, apperror.New(apperror.KindGone, "broadcast_withdrawn", "broadcast %s was withdrawn", id)
	default:
		return broadcast, nil
	}
}

// ListWithdrawnIDs returns the most recently withdrawn broadcasts.
func (s *Service) ListWithdrawnIDs(ctx context.Context) ([]uuid.UUID, error) {
	rows, _ := s.DB.Query(ctx, `
		SELECT id FROM broadcasts WHERE status = 'withdrawn' ORDER BY updated_at DESC LIMIT $1`, maxWithdrawnIDCount)
	ids, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	if err != nil {
		return nil, fmt.Errorf("list withdrawn broadcasts: %w", err)
	}
	return ids, nil
}

// CountDrafts returns the number of drafts.
func (s *Service) CountDrafts(ctx context.Context) (int, error) {
	var draftCount int
	if err := s.DB.QueryRow(ctx, `SELECT count(*) FROM broadcasts WHERE status = 'draft'`).Scan(&draftCount); err != nil {
		return 0, fmt.Errorf("count drafts: %w", err)
	}
	return draftCount, nil
}
