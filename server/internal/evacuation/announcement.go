package evacuation

import (
	"slices"

	"machikoe/server/internal/push"
	"machikoe/server/internal/shelter"
	"machikoe/server/internal/wording"
)

// transition is an action with the states on both sides of it.
type transition struct {
	command Command
	action  Action
	before  State
	after   State
}

// buildAnnouncement describes the transition to residents. shelters holds the open ones and those that
// the command opens.
func (t transition) buildAnnouncement(shelters []shelter.Shelter) wording.Announcement {
	hazard := t.action.Hazard
	isChanged := func(key target) bool {
		return key.hazard == hazard && slices.Contains(t.action.DistrictIDs, key.districtID)
	}
	isUnchanged := func(key target) bool { return !isChanged(key) }

	switch t.action.Kind {
	case Lift:
		return wording.Lifting{Hazard: hazard, Lifted: t.before.summarizeOrders(isChanged), Remaining: t.after.summarizeOrders(isUnchanged)}
	case Retract:
		return wording.Retraction{
			Hazard:    hazard,
			Retracted: t.before.summarizeOrders(isChanged),
			Restored:  t.after.summarizeOrders(isChanged),
			Remaining: t.after.summarizeOrders(isUnchanged),
		}
	default:
		return wording.Issuance{
			Order:     wording.Order{Level: t.action.Level, Hazard: hazard, DistrictIDs: t.action.DistrictIDs},
			Change:    t.getLevelChange(),
			Shelters:  t.listRecommendedShelters(shelters),
			Remaining: t.after.summarizeOrders(t.mustRepeatOrder),
		}
	}
}

// mustRepeatOrder selects the orders that an issuance names besides its own, in the districts of
// its command: one that it skipped, and a higher level of another hazard. Residents would
// otherwise read "get ready" where they have been told to leave.
func (t transition) mustRepeatOrder(key target) bool {
	switch {
	case !slices.Contains(t.command.DistrictIDs, key.districtID):
		return false
	case key.hazard == t.action.Hazard:
		return !slices.Contains(t.action.DistrictIDs, key.districtID)
	default:
		return t.after.GetLevel(key.hazard, key.districtID) > t.action.Level
	}
}

func (t transition) getLevelChange() wording.LevelChange {
	hadNoOrder := func(districtID string) bool { return t.before.GetLevel(t.action.Hazard, districtID) == 0 }
	switch {
	case t.action.Kind == Lower:
		return wording.Lowered
	case slices.ContainsFunc(t.action.DistrictIDs, hadNoOrder):
		return wording.Issued
	default:
		return wording.Raised
	}
}

// getPriority sounds the alarm for every order, and for a retraction that restores a higher level.
func (t transition) getPriority() push.Priority {
	isRaised := func(districtID string) bool {
		return t.after.GetLevel(t.action.Hazard, districtID) > t.before.GetLevel(t.action.Hazard, districtID)
	}
	if t.action.setsLevel() || slices.ContainsFunc(t.action.DistrictIDs, isRaised) {
		return push.PriorityAlarm
	}
	return push.PriorityNormal
}

// listRecommendedShelters returns the shelters that the text may send people to:
// first those that the command opens, then those that were open already.
func (t transition) listRecommendedShelters(shelters []shelter.Shelter) []shelter.Shelter {
	activeOrders := t.after.ListOrders()
	var chosen, alreadyOpen []shelter.Shelter
	for _, candidate := range shelters {
		switch {
		case !canRecommend(candidate, activeOrders):
		case slices.Contains(t.command.ShelterIDs, candidate.ID):
			chosen = append(chosen, candidate)
		case candidate.IsOpen:
			alreadyOpen = append(alreadyOpen, candidate)
		}
	}
	return append(chosen, alreadyOpen...)
}

func canRecommend(candidate shelter.Shelter, activeOrders []Order) bool {
	isFull := candidate.Occupancy != nil && *candidate.Occupancy == shelter.Full
	isUnsuitable := slices.ContainsFunc(activeOrders, func(order Order) bool { return !candidate.IsSuitableFor(order.Hazard) })
	return candidate.Type == shelter.TypeShelter && !candidate.IsWelfareOnly() && !isFull && !isUnsuitable
}

// summarizeOrders merges the selected parts of the active orders by level and hazard.
func (s State) summarizeOrders(isSelected func(target) bool) []wording.Order {
	var summaries []wording.Order
	for _, order := range s.ListOrders() {
		districtIDs := filterDistricts(order.DistrictIDs, func(districtID string) bool {
			return isSelected(target{order.Hazard, districtID})
		})
		index := slices.IndexFunc(summaries, func(summary wording.Order) bool {
			return summary.Level == order.Level && summary.Hazard == order.Hazard
		})
		if index >= 0 {
			summaries[index].DistrictIDs = append(summaries[index].DistrictIDs, districtIDs...)
		} else if len(districtIDs) > 0 {
			summaries = append(summaries, wording.Order{Level: order.Level, Hazard: order.Hazard, DistrictIDs: districtIDs})
		}
	}
	return summaries
}
