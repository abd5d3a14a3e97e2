package shelterimport

import (
	"github.com/google/uuid"

	"machikoe/server/internal/shelter"
)

// Action is what an import does with a row.
type Action string

// The values of ShelterImportAction in openapi.yaml.
const (
	ActionAdd       Action = "add"
	ActionUpdate    Action = "update"
	ActionUnchanged Action = "unchanged"
	ActionSkip      Action = "skip"
)

// ProblemCode is a value of ShelterImportProblemCode in openapi.yaml.
type ProblemCode string

// Problems for which a row is skipped.
const (
	ProblemExtraCells        ProblemCode = "extra_cells"
	ProblemMissingValue      ProblemCode = "missing_value"
	ProblemTooLong           ProblemCode = "too_long"
	ProblemInvalidCoordinate ProblemCode = "invalid_coordinate"
	ProblemOutsideTown       ProblemCode = "outside_town"
	ProblemDuplicate         ProblemCode = "duplicate"
)

// Problems with which a row is imported, using the cautious reading of the cell.
const (
	ProblemUnreadableCapacity  ProblemCode = "unreadable_capacity"
	ProblemOversizedCapacity   ProblemCode = "oversized_capacity"
	ProblemDoubtfulFlag        ProblemCode = "doubtful_flag"
	ProblemRestrictedAdmission ProblemCode = "restricted_admission"
)

// Problem is something about a row that staff should check.
type Problem struct {
	Code   ProblemCode
	Column string
	// Value is the cell's text. For ProblemDuplicate it is the number of the earlier row.
	Value string
}

// Row is the outcome of one data row.
type Row struct {
	Number int
	NameJa string
	Action Action
	// ShelterID is the matched shelter. It is uuid.Nil for ActionAdd and ActionSkip.
	ShelterID uuid.UUID
	// Details is the shelter after the import. It is nil for ActionSkip.
	Details *shelter.Details
	// ChangedFields holds the JSON names of the fields that ActionUpdate changes.
	ChangedFields []string
	Problems      []Problem
}

// Report is the outcome of a file.
type Report struct {
	Rows           []Row
	IgnoredColumns []string
	IgnoredSheets  []string
}

// CountRows returns the number of rows with action.
func (r Report) CountRows(action Action) int {
	rowCount := 0
	for _, row := range r.Rows {
		if row.Action == action {
			rowCount++
		}
	}
	return rowCount
}
