package feed

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"machikoe/server/internal/postgres"
)

// State is the stored result of a feed's refreshes.
type State[T any] struct {
	Status
	Data T
	// AttemptedAt is the start of the last refresh, or zero before the first.
	AttemptedAt time.Time
}

func selectState[T any](ctx context.Context, db postgres.Querier, name string) (State[T], error) {
	var state State[T]
	err := db.QueryRow(ctx, `
		SELECT data, attempted_at, fetched_at, failing_since FROM feed_states WHERE name = $1`, name,
	).Scan(&state.Data, &state.AttemptedAt, &state.FetchedAt, &state.FailingSince)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return State[T]{}, fmt.Errorf("select state of feed %s: %w", name, err)
	}
	return state, nil
}

func upsertState[T any](ctx context.Context, db postgres.Querier, name string, state State[T]) error {
	_, err := db.Exec(ctx, `
		INSERT INTO feed_states (name, data, attempted_at, fetched_at, failing_since)
		VALUES ($1, $2, $3, $4, $5)
		ON CONFLICT (name) DO UPDATE SET data = $2, attempted_at = $3, fetched_at = $4, failing_since = $5`,
		name, state.Data, state.AttemptedAt, state.FetchedAt, state.FailingSince)
	if err != nil {
		return fmt.Errorf("store state of feed %s: %w", name, err)
	}
	return nil
}
