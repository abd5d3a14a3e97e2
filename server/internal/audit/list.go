package audit

import (
	"context"
	"fmt"
	"math"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/postgres"
)

// PageSize is the number of entries in a full Page.
const PageSize = 50

// StoredEntry is an Entry as the log lists it.
type StoredEntry struct {
	ID             uuid.UUID
	SequenceNumber int64
	OccurredAt     time.Time
	// ActorEmail is empty for CommandLineActor.
	ActorEmail string
	Action     Action
	Summary    string
}

// Page is a part of the log, newest first.
type Page struct {
	Items []StoredEntry
	// NextCursor is empty on the last page.
	NextCursor string
}

// List returns the page after cursor, or the first page for an empty cursor.
func List(ctx context.Context, querier postgres.Querier, cursor string) (Page, error) {
	upperBound, err := parseCursor(cursor)
	if err != nil {
		return Page{}, err
	}
	// CollectRows returns the error of Query.
	rows, _ := querier.Query(ctx, `
		SELECT id, sequence_number, occurred_at, actor_email, action, summary FROM audit_log
		WHERE sequence_number < $1 ORDER BY sequence_number DESC LIMIT $2`,
		upperBound, PageSize+1)
	items, err := pgx.CollectRows(rows, pgx.RowToStructByName[StoredEntry])
	if err != nil {
		return Page{}, fmt.Errorf("list audit entries: %w", err)
	}

	if len(items) <= PageSize {
		return Page{Items: items}, nil
	}
	return Page{Items: items[:PageSize], NextCursor: strconv.FormatInt(items[PageSize-1].SequenceNumber, 10)}, nil
}

// parseCursor returns the exclusive upper bound of a page's sequence numbers.
func parseCursor(cursor string) (int64, error) {
	if cursor == "" {
		return math.MaxInt64, nil
	}
	sequenceNumber, err := strconv.ParseInt(cursor, 10, 64)
	if err != nil {
		return 0, apperror.Malformed("cursor is not the nextCursor of a page")
	}
	return sequenceNumber, nil
}
