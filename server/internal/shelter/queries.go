package shelter

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/postgres"
)

// columns is in the field order of Shelter.
const columns = `id, name_ja, name_kana, names, address_ja, district_id, type, designations, lat, lon,
	capacity, hazards, facilities, version, updated_at, is_open, occupancy, status_updated_at`

// List returns every shelter in a stable order: by reading, or by name where it has none.
func List(ctx context.Context, querier postgres.Querier) ([]Shelter, error) {
	return queryShelters(ctx, querier,
		`SELECT `+columns+` FROM shelters ORDER BY coalesce(nullif(name_kana, ''), name_ja) COLLATE "C", id`)
}

// ListByIDs returns the shelters in the order of ids and omits those that do not exist.
func ListByIDs(ctx context.Context, querier postgres.Querier, ids []uuid.UUID) ([]Shelter, error) {
	return queryShelters(ctx, querier,
		`SELECT `+columns+` FROM shelters WHERE id = ANY($1) ORDER BY array_position($1, id)`, ids)
}

// Get returns one shelter, or a not-found error.
func Get(ctx context.Context, querier postgres.Querier, id uuid.UUID) (Shelter, error) {
	shelters, err := ListByIDs(ctx, querier, []uuid.UUID{id})
	if err != nil {
		return Shelter{}, err
	}
	if len(shelters) == 0 {
		return Shelter{}, apperror.NotFound("shelter %s does not exist", id)
	}
	return shelters[0], nil
}

// LockForWrite serialises all writes to shelters until tx ends. A caller whose write depends
// on what it reads takes the lock before reading.
func LockForWrite(ctx context.Context, tx *postgres.Tx) error {
	return tx.Lock(ctx, "shelters")
}

func queryShelters(ctx context.Context, querier postgres.Querier, sql string, args ...any) ([]Shelter, error) {
	rows, err := querier.Query(ctx, sql, args...)
	if err != nil {
		return nil, fmt.Errorf("query shelters: %w", err)
	}
	shelters, err := pgx.CollectRows(rows, pgx.RowToStructByPos[Shelter])
	if err != nil {
		return nil, fmt.Errorf("read shelters: %w", err)
	}
	return shelters, nil
}
