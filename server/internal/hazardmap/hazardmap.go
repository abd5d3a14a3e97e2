// Package hazardmap manages the versions of the town's hazard map files.
package hazardmap

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/audit"
	"machikoe/server/internal/change"
	"machikoe/server/internal/filestore"
	"machikoe/server/internal/postgres"
)

// MaxFileBytes is the size limit of one file.
const MaxFileBytes = 30 << 20

const (
	actionUpload audit.Action = "hazard_map.upload"
	actionDelete audit.Action = "hazard_map.delete"
)

// Kind is the hazard that a map shows.
type Kind string

// The values of Kind.
const (
	Landslide  Kind = "landslide"
	Earthquake Kind = "earthquake"
)

var japaneseKindNames = map[Kind]string{Landslide: "土砂災害", Earthquake: "地震"}

// HazardMap is one version of the map of one kind. Its file never changes.
type HazardMap struct {
	ID        uuid.UUID
	Kind      Kind
	Version   int
	FileName  string
	FileType  FileType
	SizeBytes int64
	UpdatedAt time.Time
}

// columns is in the field order of HazardMap.
const columns = `id, kind, version, file_name, file_type, size_bytes, updated_at`

// Service reads and writes hazard maps.
type Service struct {
	DB      *postgres.DB
	Files   *filestore.Store
	Changes *change.Bus
	Now     func() time.Time
}

// ListCurrent returns the newest version of each kind, landslide first.
func (s *Service) ListCurrent(ctx context.Context) ([]HazardMap, error) {
	return queryHazardMaps(ctx, s.DB,
		`SELECT DISTINCT ON (kind) `+columns+` FROM hazard_maps WHERE NOT is_deleted ORDER BY kind DESC, version DESC`)
}

// ListVersions returns every version, newest first.
func (s *Service) ListVersions(ctx context.Context) ([]HazardMap, error) {
	return queryHazardMaps(ctx, s.DB,
		`SELECT `+columns+` FROM hazard_maps WHERE NOT is_deleted ORDER BY updated_at DESC, version DESC`)
}

// Publish makes upload the current map of kind.
func (s *Service) Publish(ctx context.Context, tx *postgres.Tx, actor audit.Actor, kind Kind, upload *filestore.Upload) (HazardMap, error) {
	if kind != Landslide && kind != Earthquake {
		return HazardMap{}, apperror.InvalidField("kind", apperror.FieldInvalid)
	}
	format, err := inspectFile(upload.NewReader())
	if err != nil {
		return HazardMap{}, err
	}
	if err := tx.Lock(ctx, "hazard_maps"); err != nil {
		return HazardMap{}, err
	}

	id := uuid.New()
	inserted, err := queryHazardMaps(ctx, tx, `
		INSERT INTO hazard_maps (`+columns+`)
		SELECT $1, $2, coalesce(max(version), 0) + 1, $3, $4, $5, $6 FROM hazard_maps WHERE kind = $2
		RETURNING `+columns,
		id, kind, fileNamePrefix+id.String()+format.extension, format.fileType, upload.Size, s.Now())
	if err != nil {
		return HazardMap{}, err
	}
	if err := s.recordChange(ctx, tx, actor, actionUpload, inserted[0]); err != nil {
		return HazardMap{}, err
	}
	return inserted[0], upload.Commit(inserted[0].FileName)
}

// Delete removes one version and, after the commit, its file. The version before it becomes current.
func (s *Service) Delete(ctx context.Context, tx *postgres.Tx, actor audit.Actor, id uuid.UUID) error {
	deleted, err := queryHazardMaps(ctx, tx,
		`UPDATE hazard_maps SET is_deleted = true WHERE id = $1 AND NOT is_deleted RETURNING `+columns, id)
	if err != nil {
		return err
	}
	if len(deleted) == 0 {
		return apperror.NotFound("hazard map %s does not exist", id)
	}
	s.Files.RemoveAfterCommit(tx, deleted[0].FileName)
	return s.recordChange(ctx, tx, actor, actionDelete, deleted[0])
}

func (s *Service) recordChange(ctx context.Context, tx *postgres.Tx, actor audit.Actor, action audit.Action, hazardMap HazardMap) error {
	summary := fmt.Sprintf("%s 第%d版", japaneseKindNames[hazardMap.Kind], hazardMap.Version)
	if err := audit.Record(ctx, tx, audit.Entry{Actor: actor, Action: action, SubjectID: hazardMap.ID.String(), Summary: summary}); err != nil {
		return err
	}
	return s.Changes.Announce(ctx, tx, change.HazardMaps)
}

func queryHazardMaps(ctx context.Context, querier postgres.Querier, sql string, args ...any) ([]HazardMap, error) {
	rows, _ := querier.Query(ctx, sql, args...) // CollectRows returns the error.
	hazardMaps, err := pgx.CollectRows(rows, pgx.RowToStructByPos[HazardMap])
	if err != nil {
		return nil, fmt.Errorf("read hazard maps: %w", err)
	}
	return hazardMaps, nil
}
