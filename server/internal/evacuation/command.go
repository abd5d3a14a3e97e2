package evacuation

import (
	"slices"

	"github.com/google/uuid"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/shelter"
	"machikoe/server/internal/town"
	"machikoe/server/internal/validation"
	"machikoe/server/internal/wording"
)

// Command is an officer's request for an Action.
type Command struct {
	Kind ActionKind `json:"reason" validate:"oneof=issue lower lift retract"`
	// Level is ignored for Lift and Retract.
	Level       int            `json:"level"`
	Hazard      shelter.Hazard `json:"hazard" validate:"oneof=flood landslide earthquake"`
	DistrictIDs []string       `json:"districtIds" validate:"min=1,max=1000,unique"`
	// ShelterIDs are the shelters to open.
	ShelterIDs []uuid.UUID `json:"shelterIds" validate:"max=10000,unique"`
	// Revision is that of the state that the officer reviewed. Nil accepts any state.
	Revision *int64 `json:"revision"`
}

// Decide returns the action that command leads to, or why the state refuses it.
// The caller sets the action's Revision, BroadcastID and CreatedAt.
func (s State) Decide(command Command, townConfig town.Config) (Action, error) {
	if err := s.validateCommand(command, townConfig); err != nil {
		return Action{}, err
	}
	if command.Revision != nil && *command.Revision != s.GetRevision() {
		return Action{}, apperror.Conflict("version_conflict",
			"revision %d does not match the current revision %d", *command.Revision, s.GetRevision())
	}

	if command.Kind == Issue {
		return s.decideIssue(command)
	}
	for _, districtID := range command.DistrictIDs {
		level := s.GetLevel(command.Hazard, districtID)
		if level == 0 {
			return Action{}, apperror.Conflict("no_active_order", "district %s has no active %s order", districtID, command.Hazard)
		}
		if command.Kind == Lower && level <= command.Level {
			return Action{}, apperror.Conflict("level_not_lower",
				"level %d is not below the active level %d of district %s", command.Level, level, districtID)
		}
	}
	action := Action{Kind: command.Kind, Hazard: command.Hazard, DistrictIDs: command.DistrictIDs}
	if action.setsLevel() {
		action.Level = command.Level
	}
	return action, nil
}

// decideIssue skips the districts that are at the level or above it, so that an
// order for the whole town never lowers one of them.
func (s State) decideIssue(command Command) (Action, error) {
	districtIDs := filterDistricts(command.DistrictIDs, func(districtID string) bool {
		return s.GetLevel(command.Hazard, districtID) < command.Level
	})
	if len(districtIDs) == 0 {
		return Action{}, apperror.Conflict("order_already_active",
			"every district in districtIds has a %s order of level %d or higher", command.Hazard, command.Level)
	}
	return Action{Kind: Issue, Level: command.Level, Hazard: command.Hazard, DistrictIDs: districtIDs}, nil
}

func (s State) validateCommand(command Command, townConfig town.Config) error {
	if err := validation.Check(command); err != nil {
		return err
	}
	needsLevel := command.Kind == Issue || command.Kind == Lower
	if needsLevel && !slices.Contains(wording.LevelsByHazard[command.Hazard], command.Level) {
		return apperror.InvalidField("level", apperror.FieldOutOfRange)
	}
	for _, districtID := range command.DistrictIDs {
		// The order of a district that was removed from town.json can still be ended.
		if !townConfig.HasDistrict(districtID) && s.GetLevel(command.Hazard, districtID) == 0 {
			return apperror.InvalidField("districtIds", apperror.FieldInvalid)
		}
	}
	return nil
}
