// Package evacuation issues, lowers, lifts and retracts evacuation orders.
//
// The database holds only the log of actions. The state, which is the active
// level per hazard and district, is the result of replaying that log.
package evacuation

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"

	"machikoe/server/internal/broadcast"
	"machikoe/server/internal/shelter"
)

// ActionKind is what an Action does to its districts.
type ActionKind string

// The values of ActionKind.
const (
	Issue   ActionKind = "issue"
	Lower   ActionKind = "lower"
	Lift    ActionKind = "lift"
	Retract ActionKind = "retract"
)

// Action is one entry of the log.
type Action struct {
	Revision int64
	Kind     ActionKind
	// Level is 0 for Lift and Retract.
	Level  int
	Hazard shelter.Hazard
	// DistrictIDs holds only the districts that the action changed.
	DistrictIDs []string
	BroadcastID uuid.UUID
	CreatedAt   time.Time
}

// setsLevel reports whether the action is an order, as opposed to the end of one.
func (a Action) setsLevel() bool {
	return a.Kind == Issue || a.Kind == Lower
}

// Order is the part of one action that is active.
type Order struct {
	Level       int
	Hazard      shelter.Hazard
	DistrictIDs []string
	IssuedAt    time.Time
	BroadcastID uuid.UUID
}

// target is what has one level at a time.
type target struct {
	hazard     shelter.Hazard
	districtID string
}

// targetState refers to actions by their index in State.actions.
type targetState struct {
	// orderStack ends with the active order. A retraction pops it and a lifting empties it.
	orderStack []int
	retracted  []int
	lastAction int
}

// State is the outcome of a log of actions. It is immutable.
type State struct {
	actions []Action
	targets map[target]targetState
}

// Replay returns the state after actions, which are in the order of their revisions.
func Replay(actions []Action) State {
	targets := map[target]targetState{}
	for index, action := range actions {
		for _, districtID := range action.DistrictIDs {
			key := target{action.Hazard, districtID}
			targets[key] = targets[key].applyAction(index, action.Kind)
		}
	}
	return State{actions: actions, targets: targets}
}

func (t targetState) applyAction(index int, kind ActionKind) targetState {
	t.lastAction = index
	switch kind {
	case Issue, Lower:
		t.orderStack = append(t.orderStack, index)
	case Lift:
		t.orderStack = nil
	case Retract:
		if active, ok := t.getActiveOrder(); ok {
			t.retracted = append(t.retracted, active)
			t.orderStack = t.orderStack[:len(t.orderStack)-1]
		}
	}
	return t
}

func (t targetState) getActiveOrder() (index int, ok bool) {
	if len(t.orderStack) == 0 {
		return 0, false
	}
	return t.orderStack[len(t.orderStack)-1], true
}

// Apply returns the state after action.
func (s State) Apply(action Action) State {
	return Replay(append(slices.Clone(s.actions), action))
}

// GetRevision returns the revision of the last action, or 0 before the first.
func (s State) GetRevision() int64 {
	if len(s.actions) == 0 {
		return 0
	}
	return s.actions[len(s.actions)-1].Revision
}

// GetLevel returns the active level, or 0 when there is no order.
func (s State) GetLevel(hazard shelter.Hazard, districtID string) int {
	if index, ok := s.targets[target{hazard, districtID}].getActiveOrder(); ok {
		return s.actions[index].Level
	}
	return 0
}

// canApply reports whether the order of a broadcast is active, or would be after retractions.
func (s State) canApply(broadcastID uuid.UUID) bool {
	isOfBroadcast := func(index int) bool { return s.actions[index].BroadcastID == broadcastID }
	for _, state := range s.targets {
		if slices.ContainsFunc(state.orderStack, isOfBroadcast) {
			return true
		}
	}
	return false
}

// ListOrders returns the active orders: the highest level first, then the newest.
func (s State) ListOrders() []Order {
	var orders []Order
	for index, action := range slices.Backward(s.actions) {
		if districtIDs := s.listHoldingDistricts(index); action.setsLevel() && len(districtIDs) > 0 {
			orders = append(orders, Order{
				Level: action.Level, Hazard: action.Hazard, DistrictIDs: districtIDs,
				IssuedAt: action.CreatedAt, BroadcastID: action.BroadcastID,
			})
		}
	}
	slices.SortStableFunc(orders, func(a, b Order) int { return cmp.Compare(b.Level, a.Level) })
	return orders
}

// GetStatuses returns the status of each action's broadcast.
func (s State) GetStatuses() map[uuid.UUID]broadcast.OrderStatus {
	statuses := make(map[uuid.UUID]broadcast.OrderStatus, len(s.actions))
	for index, action := range s.actions {
		statuses[action.BroadcastID] = s.getStatus(index)
	}
	return statuses
}

func (s State) getStatus(index int) broadcast.OrderStatus {
	action := s.actions[index]
	isNotRetracted := func(districtID string) bool {
		return !slices.Contains(s.targets[target{action.Hazard, districtID}].retracted, index)
	}
	switch holdingCount := len(s.listHoldingDistricts(index)); {
	case holdingCount == len(action.DistrictIDs):
		return broadcast.OrderCurrent
	case holdingCount > 0:
		return broadcast.OrderPartlySuperseded
	case slices.ContainsFunc(action.DistrictIDs, isNotRetracted):
		return broadcast.OrderSuperseded
	default:
		return broadcast.OrderRetracted
	}
}

// listHoldingDistricts returns the districts for which an action still holds: an
// order while it is active, a lifting or retraction until the district's next action.
func (s State) listHoldingDistricts(index int) []string {
	action := s.actions[index]
	return filterDistricts(action.DistrictIDs, func(districtID string) bool {
		state := s.targets[target{action.Hazard, districtID}]
		if !action.setsLevel() {
			return state.lastAction == index
		}
		active, ok := state.getActiveOrder()
		return ok && active == index
	})
}

func filterDistricts(districtIDs []string, isIncluded func(districtID string) bool) []string {
	return slices.DeleteFunc(slices.Clone(districtIDs), func(districtID string) bool { return !isIncluded(districtID) })
}
