package shelter

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/audit"
	"machikoe/server/internal/change"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/town"
)

const (
	actionCreate audit.Action = "shelter.create"
	actionUpdate audit.Action = "shelter.update"
	actionDelete audit.Action = "shelter.delete"
	// ActionImport is the audit action of a SaveAll from a file.
	ActionImport audit.Action = "shelter.import"
)

// Service performs the writes. Each is validated, audited and announced in the caller's transaction.
type Service struct {
	Town    town.Config
	Changes *change.Bus
	Now     func() time.Time
}

// Create adds a closed shelter.
func (s *Service) Create(ctx context.Context, tx *postgres.Tx, actor audit.Actor, details Details) (Shelter, error) {
	return s.saveOne(ctx, tx, actor, actionCreate, Entry{ID: uuid.New(), Details: details})
}

// Update replaces the details of the shelter that the client read at version.
func (s *Service) Update(ctx context.Context, tx *postgres.Tx, actor audit.Actor, entry Entry, version int) (Shelter, error) {
	if err := LockForWrite(ctx, tx); err != nil {
		return Shelter{}, err
	}
	stored, err := Get(ctx, tx, entry.ID)
	if err != nil {
		return Shelter{}, err
	}
	if err := apperror.CheckVersion(version, stored.Version); err != nil {
		return Shelter{}, err
	}
	return s.saveOne(ctx, tx, actor, actionUpdate, entry)
}

// Delete removes a shelter.
func (s *Service) Delete(ctx context.Context, tx *postgres.Tx, actor audit.Actor, id uuid.UUID) error {
	if err := LockForWrite(ctx, tx); err != nil {
		return err
	}
	stored, err := Get(ctx, tx, id)
	if err != nil {
		return err
	}
	if _, err := tx.Exec(ctx, `DELETE FROM shelters WHERE id = $1`, id); err != nil {
		return fmt.Errorf("delete shelter %s: %w", id, err)
	}
	return s.recordChange(ctx, tx, audit.Entry{Actor: actor, Action: actionDelete, SubjectID: id.String(), Summary: stored.NameJa})
}

// SaveAll inserts or updates entries by id, leaves their status as it is, and records auditEntry.
func (s *Service) SaveAll(ctx context.Context, tx *postgres.Tx, entries []Entry, auditEntry audit.Entry) error {
	if err := LockForWrite(ctx, tx); err != nil {
		return err
	}
	var batch pgx.Batch
	for _, entry := range entries {
		details := normalizeDetails(entry.Details)
		if err := checkDetails(details, s.Town); err != nil {
			return err
		}
		batch.Queue(upsertSQL, entry.ID, details.NameJa, details.NameKana, details.Names, details.AddressJa,
			details.DistrictID, details.Type, details.Designations, details.Lat, details.Lon,
			details.Capacity, details.Hazards, details.Facilities, s.Now())
	}
	if err := tx.SendBatch(ctx, &batch).Close(); err != nil {
		return fmt.Errorf("save %d shelters: %w", len(entries), err)
	}
	return s.recordChange(ctx, tx, auditEntry)
}

const upsertSQL = `
	INSERT INTO shelters (id, name_ja, name_kana, names, address_ja, district_id, type, designations,
		lat, lon, capacity, hazards, facilities, updated_at)
	VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
	ON CONFLICT (id) DO UPDATE SET name_ja = $2, name_kana = $3, names = $4, address_ja = $5,
		district_id = $6, type = $7, designations = $8, lat = $9, lon = $10, capacity = $11,
		hazards = $12, facilities = $13, updated_at = $14, version = shelters.version + 1`

func (s *Service) saveOne(ctx context.Context, tx *postgres.Tx, actor audit.Actor, action audit.Action, entry Entry) (Shelter, error) {
	auditEntry := audit.Entry{Actor: actor, Action: action, SubjectID: entry.ID.String(), Summary: entry.NameJa}
	if err := s.SaveAll(ctx, tx, []Entry{entry}, auditEntry); err != nil {
		return Shelter{}, err
	}
	return Get(ctx, tx, entry.ID)
}

func (s *Service) recordChange(ctx context.Context, tx *postgres.Tx, auditEntry audit.Entry) error {
	if err := audit.Record(ctx, tx, auditEntry); err != nil {
		return err
	}
	return s.Changes.Announce(ctx, tx, change.Shelters)
}
