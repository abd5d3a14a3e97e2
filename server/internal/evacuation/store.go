package evacuation

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"machikoe/server/internal/postgres"
)

// LoadState replays the stored log, which grows by a few rows per disaster.
func LoadState(ctx context.Context, querier postgres.Querier) (State, error) {
	rows, _ := querier.Query(ctx, `
		SELECT revision, kind, level, hazard, district_ids, broadcast_id, created_at
		FROM evacuation_actions ORDER BY revision`) // CollectRows returns the error.
	actions, err := pgx.CollectRows(rows, pgx.RowToStructByPos[Action])
	if err != nil {
		return State{}, fmt.Errorf("read evacuation actions: %w", err)
	}
	return Replay(actions), nil
}

func insertAction(ctx context.Context, tx *postgres.Tx, action Action) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO evacuation_actions (revision, kind, level, hazard, district_ids, broadcast_id, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7)`,
		action.Revision, action.Kind, action.Level, action.Hazard, action.DistrictIDs, action.BroadcastID, action.CreatedAt)
	if err != nil {
		return fmt.Errorf("insert evacuation action: %w", err)
	}
	return nil
}
