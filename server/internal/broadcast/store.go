package broadcast

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/postgres"
)

// columns follows the field order of Broadcast.
const columns = `id, title_ja, body_ja, translations, category, status, send_push,
	audio_file_name, audio_duration_sec, order_status, order_level, version,
	created_at, updated_at, aired_at, corrected_at`

func selectBroadcast(ctx context.Context, querier postgres.Querier, id uuid.UUID) (Broadcast, error) {
	return queryBroadcast(ctx, querier, id, `SELECT `+columns+` FROM broadcasts WHERE id = $1`)
}

// lockBroadcast reads a broadcast and blocks other writers until tx ends.
func lockBroadcast(ctx context.Context, tx *postgres.Tx, id uuid.UUID) (Broadcast, error) {
	return queryBroadcast(ctx, tx, id, `SELECT `+columns+` FROM broadcasts WHERE id = $1 FOR NO KEY UPDATE`)
}

func queryBroadcast(ctx context.Context, querier postgres.Querier, id uuid.UUID, sql string) (Broadcast, error) {
	rows, _ := querier.Query(ctx, sql, id)
	broadcast, err := pgx.CollectExactlyOneRow(rows, pgx.RowToStructByPos[Broadcast])
	if errors.Is(err, pgx.ErrNoRows) {
		return Broadcast{}, newNotFoundError(id)
	}
	if err != nil {
		return Broadcast{}, fmt.Errorf("read broadcast %s: %w", id, err)
	}
	return broadcast, nil
}

// storeBroadcast inserts or replaces b, and returns it as later reads will.
func storeBroadcast(ctx context.Context, tx *postgres.Tx, b Broadcast) (Broadcast, error) {
	rows, _ := tx.Query(ctx, `
		INSERT INTO broadcasts (`+columns+`)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)
		ON CONFLICT (id) DO UPDATE SET (`+columns+`) =
			($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)
		RETURNING `+columns,
		b.ID, b.TitleJa, b.BodyJa, b.Translations, b.Category, b.Status, b.SendPush,
		b.AudioFileName, b.AudioDurationSec, b.OrderStatus, b.OrderLevel, b.Version,
		b.CreatedAt, b.UpdatedAt, b.AiredAt, b.CorrectedAt)
	stored, err := pgx.CollectExactlyOneRow(rows, pgx.RowToStructByPos[Broadcast])
	if err != nil {
		return Broadcast{}, fmt.Errorf("store broadcast %s: %w", b.ID, err)
	}
	return stored, nil
}

func newNotFoundError(id uuid.UUID) error {
	return apperror.NotFound("broadcast %s does not exist", id)
}
