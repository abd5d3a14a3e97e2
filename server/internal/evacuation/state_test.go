package evacuation_test

import (
	"maps"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/broadcast"
	"machikoe/server/internal/evacuation"
	"machikoe/server/internal/shelter"
	"machikoe/server/internal/town"
)

var (
	districtIDs = []string{"honmachi", "narato", "yuzukizawa"}
	hazards     = []shelter.Hazard{shelter.Flood, shelter.Landslide}
	allKinds    = []evacuation.ActionKind{evacuation.Issue, evacuation.Lower, evacuation.Lift, evacuation.Retract}
	smallTown   = town.Config{Districts: []town.District{{ID: "honmachi"}, {ID: "narato"}, {ID: "yuzukizawa"}}}
)

type target struct {
	hazard     shelter.Hazard
	districtID string
}

func buildIssue(level int, districtIDs ...string) evacuation.Command {
	return evacuation.Command{Kind: evacuation.Issue, Level: level, Hazard: shelter.Landslide, DistrictIDs: districtIDs}
}

func buildLower(level int, districtIDs ...string) evacuation.Command {
	return evacuation.Command{Kind: evacuation.Lower, Level: level, Hazard: shelter.Landslide, DistrictIDs: districtIDs}
}

func buildLift(districtIDs ...string) evacuation.Command {
	return evacuation.Command{Kind: evacuation.Lift, Hazard: shelter.Landslide, DistrictIDs: districtIDs}
}

func buildRetract(districtIDs ...string) evacuation.Command {
	return evacuation.Command{Kind: evacuation.Retract, Hazard: shelter.Landslide, DistrictIDs: districtIDs}
}

// getBroadcastID returns the id that applyCommand gives the action with revision.
func getBroadcastID(revision int64) uuid.UUID {
	return uuid.UUID{byte(revision)}
}

// applyCommand returns state itself with the error when the command is refused.
func applyCommand(state evacuation.State, command evacuation.Command) (evacuation.State, evacuation.Action, error) {
	action, err := state.Decide(command, smallTown)
	if err != nil {
		return state, action, err
	}
	action.Revision = state.GetRevision() + 1
	action.BroadcastID = getBroadcastID(action.Revision)
	return state.Apply(action), action, nil
}

func buildState(t *testing.T, commands ...evacuation.Command) (state evacuation.State) {
	for _, command := range commands {
		var err error
		state, _, err = applyCommand(state, command)
		require.NoError(t, err)
	}
	return state
}

func drawCommand(t *rapid.T, kinds ...evacuation.ActionKind) evacuation.Command {
	return evacuation.Command{
		Kind:        rapid.SampledFrom(kinds).Draw(t, "kind"),
		Level:       rapid.IntRange(3, 5).Draw(t, "level"),
		Hazard:      rapid.SampledFrom(hazards).Draw(t, "hazard"),
		DistrictIDs: rapid.SliceOfNDistinct(rapid.SampledFrom(districtIDs), 1, 3, rapid.ID).Draw(t, "districtIDs"),
	}
}

func drawState(t *rapid.T) (state evacuation.State) {
	for range rapid.IntRange(0, 40).Draw(t, "commandCount") {
		state, _, _ = applyCommand(state, drawCommand(t, allKinds...))
	}
	return state
}

func getLevels(state evacuation.State) map[target]int {
	levels := map[target]int{}
	for _, hazard := range hazards {
		for _, districtID := range districtIDs {
			levels[target{hazard, districtID}] = state.GetLevel(hazard, districtID)
		}
	}
	return levels
}

func TestState_IssuingSetsTheHigherOfBothLevels(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		before, command := drawState(t), drawCommand(t, evacuation.Issue)
		expected := getLevels(before)
		for _, districtID := range command.DistrictIDs {
			key := target{command.Hazard, districtID}
			expected[key] = max(expected[key], command.Level)
		}

		after, _, _ := applyCommand(before, command)

		assert.Equal(t, expected, getLevels(after))
	})
}

func TestState_LoweringNeverRaisesOrEndsAnOrder(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		before := drawState(t)

		after, _, _ := applyCommand(before, drawCommand(t, evacuation.Lower))

		for key, level := range getLevels(after) {
			assert.LessOrEqual(t, level, getLevels(before)[key])
			assert.Equal(t, getLevels(before)[key] == 0, level == 0)
		}
	})
}

func TestState_LiftingClearsAllOfItsDistrictsOrNone(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		before, command := drawState(t), drawCommand(t, evacuation.Lift)

		after, action, _ := applyCommand(before, command)

		expected := getLevels(before)
		for _, districtID := range action.DistrictIDs {
			expected[target{command.Hazard, districtID}] = 0
		}
		assert.Equal(t, expected, getLevels(after))
		assert.Contains(t, []int{0, len(command.DistrictIDs)}, len(action.DistrictIDs))
	})
}

func TestState_RetractingRestoresThePreviousOrders(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		before := drawState(t)
		mistaken, action, err := applyCommand(before, drawCommand(t, evacuation.Issue, evacuation.Issue, evacuation.Lower))
		if err != nil {
			t.Skip("the drawn command is refused")
		}

		after, _, err := applyCommand(mistaken, evacuation.Command{Kind: evacuation.Retract, Hazard: action.Hazard, DistrictIDs: action.DistrictIDs})

		require.NoError(t, err)
		assert.Equal(t, before.ListOrders(), after.ListOrders())
	})
}

func TestState_ListsEachActiveLevelExactlyOnce(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		state := drawState(t)
		expected := getLevels(state)
		maps.DeleteFunc(expected, func(_ target, level int) bool { return level == 0 })

		listed := map[target]int{}
		for _, order := range state.ListOrders() {
			for _, districtID := range order.DistrictIDs {
				listed[target{order.Hazard, districtID}] += order.Level
			}
		}

		assert.Equal(t, expected, listed)
	})
}

func TestState_ListsTheHighestLevelFirst(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		orders := drawState(t).ListOrders()

		assert.True(t, slices.IsSortedFunc(orders, func(a, b evacuation.Order) int { return b.Level - a.Level }))
	})
}

func TestState_NeverMarksAnActiveOrderAsOutdated(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		state := drawState(t)

		statuses := state.GetStatuses()

		for _, order := range state.ListOrders() {
			assert.Contains(t, []broadcast.OrderStatus{broadcast.OrderCurrent, broadcast.OrderPartlySuperseded}, statuses[order.BroadcastID])
		}
	})
}

func TestState_RetractionDoesNotRestoreALiftedOrder(t *testing.T) {
	state := buildState(t, buildIssue(3, "narato"), buildLift("narato"), buildIssue(4, "narato"), buildRetract("narato"))

	assert.Empty(t, state.ListOrders())
}

func TestGetStatuses_FollowsLaterActions(t *testing.T) {
	type commands = []evacuation.Command
	cases := map[string]struct {
		later    commands
		expected broadcast.OrderStatus
	}{
		"another district":  {commands{buildIssue(5, "yuzukizawa")}, broadcast.OrderCurrent},
		"raised in part":    {commands{buildIssue(5, "narato")}, broadcast.OrderPartlySuperseded},
		"lifted in part":    {commands{buildLift("narato")}, broadcast.OrderPartlySuperseded},
		"lowered":           {commands{buildLower(3, "honmachi", "narato")}, broadcast.OrderSuperseded},
		"lifted":            {commands{buildLift("honmachi"), buildLift("narato")}, broadcast.OrderSuperseded},
		"retracted":         {commands{buildRetract("honmachi", "narato")}, broadcast.OrderRetracted},
		"retracted in part": {commands{buildRetract("honmachi"), buildLift("narato")}, broadcast.OrderSuperseded},
		"restored":          {commands{buildIssue(5, "honmachi", "narato"), buildRetract("honmachi", "narato")}, broadcast.OrderCurrent},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			state := buildState(t, append(commands{buildIssue(4, "honmachi", "narato")}, testCase.later...)...)

			assert.Equal(t, testCase.expected, state.GetStatuses()[getBroadcastID(1)])
		})
	}
}

func TestGetStatuses_ANewOrderSupersedesTheLifting(t *testing.T) {
	state := buildState(t, buildIssue(4, "narato"), buildLift("narato"), buildIssue(3, "narato"))

	assert.Equal(t, broadcast.OrderSuperseded, state.GetStatuses()[getBroadcastID(2)])
}

func TestDecide_RefusesWhatTheStateDoesNotAllow(t *testing.T) {
	state := buildState(t, buildIssue(4, "honmachi"))
	outdated := buildIssue(5, "honmachi")
	outdated.Revision = new(int64(0))
	cases := map[string]struct {
		command  evacuation.Command
		expected string
	}{
		"issue at the same level":  {buildIssue(4, "honmachi"), "order_already_active"},
		"issue at a lower level":   {buildIssue(3, "honmachi"), "order_already_active"},
		"lower to the same level":  {buildLower(4, "honmachi"), "level_not_lower"},
		"lower without an order":   {buildLower(3, "narato"), "no_active_order"},
		"lift one without order":   {buildLift("honmachi", "narato"), "no_active_order"},
		"retract without an order": {buildRetract("narato"), "no_active_order"},
		"outdated revision":        {outdated, "version_conflict"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := state.Decide(testCase.command, smallTown)

			assert.Equal(t, testCase.expected, apperror.GetCode(err))
		})
	}
}

func TestDecide_NamesTheInvalidField(t *testing.T) {
	buildHazardIssue := func(level int, hazard shelter.Hazard) evacuation.Command {
		return evacuation.Command{Kind: evacuation.Issue, Level: level, Hazard: hazard, DistrictIDs: districtIDs}
	}
	cases := map[string]struct {
		command  evacuation.Command
		expected string
	}{
		"level 2":            {buildIssue(2, "narato"), "level"},
		"earthquake level 3": {buildHazardIssue(3, shelter.Earthquake), "level"},
		"earthquake level 5": {buildHazardIssue(5, shelter.Earthquake), "level"},
		"unknown hazard":     {buildHazardIssue(4, "tsunami"), "hazard"},
		"no district":        {buildIssue(4), "districtIds"},
		"unknown district":   {buildIssue(4, "unknown"), "districtIds"},
		"repeated district":  {buildIssue(4, "narato", "narato"), "districtIds"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := evacuation.State{}.Decide(testCase.command, smallTown)

			require.Len(t, apperror.GetFields(err), 1)
			assert.Equal(t, testCase.expected, apperror.GetFields(err)[0].Field)
		})
	}
}

func TestDecide_LiftsTheOrderOfADistrictThatWasRemovedFromTheTown(t *testing.T) {
	state := buildState(t, buildIssue(4, "narato"))

	action, err := state.Decide(buildLift("narato"), town.Config{})

	require.NoError(t, err)
	assert.Equal(t, []string{"narato"}, action.DistrictIDs)
}
