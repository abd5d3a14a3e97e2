package shelter

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/audit"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/validation"
)

const (
	actionOpen         audit.Action = "shelter.open"
	actionClose        audit.Action = "shelter.close"
	actionSetOccupancy audit.Action = "shelter.set_occupancy"

	maxSummaryNameCount = 10
)

var japaneseOccupancyNames = map[Occupancy]string{Available: "空きあり", Crowded: "混雑", Full: "満員"}

// StatusInput sets one status on several shelters.
type StatusInput struct {
	ShelterIDs []uuid.UUID `json:"shelterIds" validate:"min=1,max=10000,unique"`
	IsOpen     bool        `json:"isOpen"`
	// Occupancy is ignored when closing. When nil, a shelter that is already open keeps its own.
	Occupancy *Occupancy `json:"occupancy" validate:"omitnil,oneof=available crowded full"`
}

// SetStatus changes all of the shelters or, if one does not exist, none. It returns them in
// the order of input.ShelterIDs. Repeating a status renews its time.
func (s *Service) SetStatus(ctx context.Context, tx *postgres.Tx, actor audit.Actor, input StatusInput) ([]Shelter, error) {
	if err := validation.Check(input); err != nil {
		return nil, err
	}
	if err := LockForWrite(ctx, tx); err != nil {
		return nil, err
	}
	// An occupancy that is kept also keeps its time, or an old report would look recent.
	result, err := tx.Exec(ctx, `
		UPDATE shelters SET
			is_open = $2,
			occupancy = CASE WHEN $2 THEN coalesce($3, occupancy) END,
			status_updated_at = CASE
				WHEN $2 AND $3::text IS NULL AND occupancy IS NOT NULL THEN status_updated_at ELSE $4 END
		WHERE id = ANY($1)`,
		input.ShelterIDs, input.IsOpen, input.Occupancy, s.Now())
	if err != nil {
		return nil, fmt.Errorf("update shelter status: %w", err)
	}
	if missingCount := len(input.ShelterIDs) - int(result.RowsAffected()); missingCount > 0 {
		return nil, apperror.NotFound("%d of %d shelterIds do not exist", missingCount, len(input.ShelterIDs))
	}

	shelters, err := ListByIDs(ctx, tx, input.ShelterIDs)
	if err != nil {
		return nil, err
	}
	return shelters, s.recordChange(ctx, tx, buildStatusAuditEntry(actor, input, shelters))
}

func buildStatusAuditEntry(actor audit.Actor, input StatusInput, shelters []Shelter) audit.Entry {
	var names []string
	for _, shelter := range shelters[:min(len(shelters), maxSummaryNameCount)] {
		names = append(names, shelter.NameJa)
	}
	if omittedCount := len(shelters) - len(names); omittedCount > 0 {
		names = append(names, fmt.Sprintf("ほか%d件", omittedCount))
	}

	entry := audit.Entry{Actor: actor, Action: actionOpen, Summary: strings.Join(names, "、")}
	if len(shelters) == 1 {
		entry.SubjectID = shelters[0].ID.String()
	}
	switch {
	case !input.IsOpen:
		entry.Action = actionClose
	case input.Occupancy != nil:
		entry.Action = actionSetOccupancy
		entry.Summary += fmt.Sprintf("（%s）", japaneseOccupancyNames[*input.Occupancy])
	}
	return entry
}
