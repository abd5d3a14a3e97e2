package httpapi_test

import (
	"bytes"
	"errors"
	"net/http"
	"os"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/app"
	"machikoe/server/internal/app/apptest"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/push/pushtest"
	"machikoe/server/internal/staff"
)

// postConcurrently sends each input from its client at the same time and returns the statuses.
func postConcurrently(path string, clients []*apptest.Client, inputs ...any) []int {
	statuses := make([]int, len(inputs))
	var group sync.WaitGroup
	for index, input := range inputs {
		group.Go(func() { statuses[index] = clients[index].Post(path, input).Status })
	}
	group.Wait()
	return statuses
}

// signInTwoOfficers returns clients of two officers on two server instances.
func (f *orderFixture) signInTwoOfficers() []*apptest.Client {
	peer := f.StartPeer(func(options *app.Options) { options.PushSender = f.sender })
	return []*apptest.Client{f.officer, peer.SignIn(staff.RoleEditor)}
}

func TestIssueOrder_RetryReturnsTheFirstResponse(t *testing.T) {
	f := newOrderFixture(t)
	officer := f.officer.WithHeader("Idempotency-Key", uuid.NewString())
	input := buildIssueInput(4, "honmachi")
	input.Revision = new(f.listOrders().Revision)
	first := officer.Post(issueOrderPath, input)

	retry := officer.Post(issueOrderPath, input)

	assert.Equal(t, http.StatusCreated, retry.Status)
	assert.JSONEq(t, string(first.Body), string(retry.Body))
	assert.Len(t, f.sender.Sent(), 1)
}

func TestIssueOrder_ConcurrentRetriesGiveOneOrder(t *testing.T) {
	f := newOrderFixture(t)
	officer := f.officer.WithHeader("Idempotency-Key", uuid.NewString())
	input := buildIssueInput(4, "honmachi")

	statuses := postConcurrently(issueOrderPath, []*apptest.Client{officer, officer, officer}, input, input, input)

	assert.Equal(t, []int{http.StatusCreated, http.StatusCreated, http.StatusCreated}, statuses)
	assert.Len(t, f.sender.Sent(), 1)
}

func TestIssueOrder_LateRetryDoesNotReissueALiftedOrder(t *testing.T) {
	f := newOrderFixture(t)
	officer := f.officer.WithHeader("Idempotency-Key", uuid.NewString())
	officer.Post(issueOrderPath, buildIssueInput(4, "honmachi"))
	f.liftOrder("ended", "honmachi")

	officer.Post(issueOrderPath, buildIssueInput(4, "honmachi"))

	assert.Empty(t, f.listOrders().Items)
}

func TestRetractOrder_RetryRetractsOnce(t *testing.T) {
	f := newOrderFixture(t)
	f.issueOrder(3, "honmachi")
	f.issueOrder(4, "honmachi")
	officer := f.officer.WithHeader("Idempotency-Key", uuid.NewString())

	officer.Post(liftOrderPath, buildLiftInput("issuedInError", "honmachi"))
	officer.Post(liftOrderPath, buildLiftInput("issuedInError", "honmachi"))

	assert.Equal(t, map[string]api.OrderLevel{"honmachi": 3}, f.getLevelsByDistrict())
}

func TestIssueOrder_TwoOfficersWithOneRevisionGiveOneConflict(t *testing.T) {
	f := newOrderFixture(t)
	first, second := buildIssueInput(4, "honmachi"), buildIssueInput(3, "narato")
	first.Revision, second.Revision = new(int64(0)), new(int64(0))

	statuses := postConcurrently(issueOrderPath, f.signInTwoOfficers(), first, second)

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict}, statuses)
	assert.Len(t, f.listOrders().Items, 1)
}

func TestIssueOrder_TwoOfficersWithoutARevisionReachTheHigherLevels(t *testing.T) {
	f := newOrderFixture(t)

	postConcurrently(issueOrderPath, f.signInTwoOfficers(), buildIssueInput(4, "honmachi"), buildIssueInput(3, "honmachi", "narato"))

	assert.Equal(t, map[string]api.OrderLevel{"honmachi": 4, "narato": 3}, f.getLevelsByDistrict())
}

func TestLiftOrder_TwoOfficersLiftOnce(t *testing.T) {
	f := newOrderFixture(t)
	f.issueOrder(4, "honmachi")
	input := buildLiftInput("ended", "honmachi")

	statuses := postConcurrently(liftOrderPath, f.signInTwoOfficers(), input, input)

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
}

func TestIssueOrder_AFailedStepLeavesNothingBehind(t *testing.T) {
	f := newOrderFixture(t)
	input := buildIssueInput(4, "honmachi")
	input.ShelterIds = []uuid.UUID{f.createShelter("Gymnasium")}
	f.execSQL(`ALTER TABLE audit_log ADD CHECK (action <> 'order.issue')`)

	response := f.officer.Post(issueOrderPath, input)

	assert.GreaterOrEqual(t, response.Status, http.StatusInternalServerError)
	assert.Empty(t, f.listOrders().Items)
	assert.False(t, f.isShelterOpen(input.ShelterIds[0]))
	assert.Empty(t, apptest.Decode[api.BroadcastPage](f.Public.Get("/broadcasts"), http.StatusOK).Items)
	assert.Empty(t, f.sender.Sent())
}

func TestOrder_StaysActiveAndListedAfterAWeek(t *testing.T) {
	f := newOrderFixture(t)
	broadcastID := f.issueOrder(4, "honmachi")

	f.Clock.Advance(7 * 24 * time.Hour)

	assert.Len(t, f.listOrders().Items, 1)
	assert.Equal(t, []uuid.UUID{broadcastID}, f.listNotifiedBroadcastIDs())
}

func TestNotifications_OmitSupersededOrders(t *testing.T) {
	f := newOrderFixture(t)
	f.issueOrder(3, "honmachi")
	f.issueOrder(4, "honmachi")

	liftingID := f.liftOrder("ended", "honmachi")

	assert.Equal(t, []uuid.UUID{liftingID}, f.listNotifiedBroadcastIDs())
}

func TestNotifications_OmitALiftingThatANewOrderSuperseded(t *testing.T) {
	f := newOrderFixture(t)
	f.issueOrder(3, "honmachi")
	f.liftOrder("ended", "honmachi")

	orderID := f.issueOrder(4, "honmachi")

	assert.Equal(t, []uuid.UUID{orderID}, f.listNotifiedBroadcastIDs())
}

func TestNotifications_PinARestoredOrderAgain(t *testing.T) {
	f := newOrderFixture(t)
	restoredID := f.issueOrder(3, "honmachi")
	f.issueOrder(4, "honmachi")
	f.liftOrder("issuedInError", "honmachi")

	f.Clock.Advance(25 * time.Hour)

	assert.Equal(t, []uuid.UUID{restoredID}, f.listNotifiedBroadcastIDs())
}

func TestNotifications_CarryTheOrderState(t *testing.T) {
	f := newOrderFixture(t)
	f.issueOrder(4, "honmachi")

	notifications := apptest.Decode[api.NotificationList](f.Public.Get("/notifications"), http.StatusOK)

	assert.Equal(t, new(f.listOrders()), notifications.EvacuationOrders)
}

func TestRestart_SendsNoOldOrder(t *testing.T) {
	f := newOrderFixture(t)
	f.issueOrder(4, "honmachi")
	f.Stop()
	sender := &pushtest.Recorder{}

	restarted := f.StartPeer(func(options *app.Options) { options.PushSender = sender })
	require.NoError(t, restarted.Server.Outbox.SendPending(t.Context()))

	assert.Empty(t, sender.Sent())
}

func TestPendingOrder_IsNotSentAfterItWasLifted(t *testing.T) {
	f := newOrderFixture(t)
	f.sender.FailWith(errors.New("sender is unavailable"))
	orderID := f.issueOrder(4, "honmachi")
	f.liftOrder("ended", "honmachi")
	f.sender.FailWith(nil)

	require.NoError(t, f.Server.Outbox.SendPending(t.Context()))

	require.NotEmpty(t, f.sender.Sent())
	for _, notification := range f.sender.Sent() {
		assert.NotEqual(t, orderID, notification.BroadcastID)
	}
}

func TestRevision_KeepsGrowingAfterADatabaseRestore(t *testing.T) {
	f := newOrderFixture(t)
	f.issueOrder(3, "honmachi")
	f.issueOrder(4, "honmachi")
	lostRevision := f.listOrders().Revision
	f.execSQL(`DELETE FROM evacuation_actions`)
	f.Clock.Advance(time.Minute)

	f.issueOrder(4, "narato")

	assert.Greater(t, f.listOrders().Revision, lostRevision)
}

func TestRenamedDistrict_KeepsItsOrder(t *testing.T) {
	f := newOrderFixture(t)
	f.issueOrder(4, "honmachi")
	townDirectory := t.TempDir()
	require.NoError(t, os.CopyFS(townDirectory, os.DirFS(f.Config.TownDirectory)))
	townPath := filepath.Join(townDirectory, "town.json")
	content, err := os.ReadFile(townPath)
	require.NoError(t, err)
	require.NoError(t, os.WriteFile(townPath, bytes.ReplaceAll(content, []byte("Honmachi"), []byte("Chuo")), 0o600))
	renamed := f.StartPeer(func(options *app.Options) { options.Config.TownDirectory = townDirectory })
	f.officer = renamed.SignIn(staff.RoleEditor)

	body := f.getEnglishBody(f.liftOrder("ended", "honmachi"))

	assert.Contains(t, body, "Level 4, Evacuation order (landslide): Chuo")
}
