package shelter

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/postgres"
)

// columns is in the field order of Shelter.
const columns = `id, name_ja, name_kana, names, address_ja, district_id, type, designations, lat, lon,
	capacity, hazards, facilities, version, updated_at, is_open, occupancy, status_updated_at`

// listOrder is stable: by reading, or by name where a shelter has none.
const listOrder = ` ORDER BY coalesce(nullif(name_kana, ''), name_ja) COLLATE "C", id`

// List returns every shelter in listOrder.
func List(ctx context.Context, querier postgres.Querier) ([]Shelter, error) {
	return queryShelters(ctx, querier, `SELECT `+columns+` FROM shelters`+listOrder)
}

// ListOpenOrSelected returns, in listOrder, the open shelters and those in selectedIDs.
func ListOpenOrSelected(ctx context.Context, querier postgres.Querier, selectedIDs []uuid.UUID) ([]Shelter, error) {
	return queryShelters(ctx, querier,
		`SELECT `+columns+` FROM shelters WHERE is_open OR id IN (SELECT unnest($1::uuid[]))`+listOrder, selectedIDs)
}

// ListByName returns, in listOrder, the shelters whose Japanese name satisfies isMatch. It decodes
// only those, which is the larger part of the cost of List.
func ListByName(ctx context.Context, querier postgres.Querier, isMatch func(nameJa string) bool) ([]Shelter, error) {
	rows, _ := querier.Query(ctx, `SELECT name_ja FROM shelters`) // CollectRows returns the error.
	names, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil {
		return nil, fmt.Errorf("read shelter names: %w", err)
	}
	names = slices.DeleteFunc(names, func(name string) bool { return !isMatch(name) })
	return queryShelters(ctx, querier,
		`SELECT `+columns+` FROM shelters WHERE name_ja IN (SELECT unnest($1::text[]))`+listOrder, names)
}

// ListByIDs returns each shelter once, in the order of ids, and omits those that do not exist.
func ListByIDs(ctx context.Context, querier postgres.Querier, ids []uuid.UUID) ([]Shelter, error) {
	return queryShelters(ctx, querier, `
		SELECT `+columns+` FROM shelters JOIN (
			SELECT id, min(index) AS index FROM unnest($1::uuid[]) WITH ORDINALITY AS given (id, index) GROUP BY id
		) AS selected USING (id)
		ORDER BY index`, ids)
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
	rows, _ := querier.Query(ctx, sql, args...) // CollectRows returns the error.
	shelters, err := pgx.CollectRows(rows, pgx.RowToStructByPos[Shelter])
	if err != nil {
		return nil, fmt.Errorf("read shelters: %w", err)
	}
	return shelters, nil
}
