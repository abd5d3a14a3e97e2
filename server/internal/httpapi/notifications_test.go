package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/app"
	"machikoe/server/internal/app/apptest"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/language"
	"machikoe/server/internal/staff"
)

func listNotifications(instance *apptest.Instance) api.NotificationList {
	return apptest.Decode[api.NotificationList](instance.Public.Get("/notifications?language=vi"), http.StatusOK)
}

// freezeClock keeps cache entries from expiring, so that only an invalidation replaces one.
func freezeClock(options *app.Options) {
	now := time.Now()
	options.Now = func() time.Time { return now }
}

func TestListNotifications_ReturnsPublishAtOnce(t *testing.T) {
	instance := apptest.Start(t, freezeClock)
	require.Empty(t, listNotifications(instance).Items)

	publishAlert(instance.SignIn(staff.RoleEditor))

	items := listNotifications(instance).Items
	require.Len(t, items, 1)
	assert.Equal(t, alertTitleVi, items[0].Title)
}

func TestListNotifications_FollowsPublishOnAnotherInstance(t *testing.T) {
	instance := apptest.Start(t)
	peer := instance.StartPeer(freezeClock)
	device := peer.ConnectDevice(language.Japanese)
	require.Empty(t, listNotifications(peer).Items)

	publishAlert(instance.SignIn(staff.RoleEditor))

	waitForNotification(device)
	assert.Len(t, listNotifications(peer).Items, 1)
}

func TestListNotifications_OmitsBroadcastWithoutPush(t *testing.T) {
	instance := apptest.Start(t)
	input := buildAlertInput()
	input.SendPush = false

	response := instance.SignIn(staff.RoleEditor).Post("/staff/broadcasts", input)

	require.Equal(t, http.StatusCreated, response.Status)
	assert.Empty(t, listNotifications(instance).Items)
}

func TestListNotifications_OmitsWithdrawnBroadcast(t *testing.T) {
	instance := apptest.Start(t)
	editor := instance.SignIn(staff.RoleEditor)
	published := publishAlert(editor)

	response := editor.Post("/staff/broadcasts/"+published.ID.String()+"/withdraw", nil)

	require.Equal(t, http.StatusOK, response.Status)
	assert.Empty(t, listNotifications(instance).Items)
}

func TestListNotifications_KeepsActiveOrderWithItsState(t *testing.T) {
	instance := apptest.Start(t)
	editor := instance.SignIn(staff.RoleEditor)
	issued := issueFloodOrder(instance, editor)
	publishAlert(editor)

	instance.Clock.Advance(25 * time.Hour)

	list := listNotifications(instance)
	require.Len(t, list.Items, 1)
	assert.Equal(t, issued.BroadcastID, list.Items[0].Payload.ID)
	require.NotNil(t, list.EvacuationOrders)
	assert.Len(t, list.EvacuationOrders.Items, 1)
}

func TestListNotifications_ReplacesLiftedOrderByItsLifting(t *testing.T) {
	instance := apptest.Start(t)
	editor := instance.SignIn(staff.RoleEditor)
	issueFloodOrder(instance, editor)

	lifted := liftFloodOrder(instance, editor)

	items := listNotifications(instance).Items
	require.Len(t, items, 1)
	assert.Equal(t, lifted.BroadcastID, items[0].Payload.ID)
}

func TestListNotifications_RejectsUnknownLanguage(t *testing.T) {
	response := apptest.Start(t).Public.Get("/notifications?language=xx")

	response.RequireProblem(http.StatusBadRequest, "malformed_request")
}

func TestPublicReads_KeepTheirEntryDespiteJunkRequests(t *testing.T) {
	instance := apptest.Start(t)
	publishAlert(instance.SignIn(staff.RoleEditor))
	require.Len(t, listNotifications(instance).Items, 1)

	for index := range 300 {
		instance.Public.Get(fmt.Sprintf("/notifications?language=vi&junk=%d", index))
		instance.Public.Get(fmt.Sprintf("/broadcasts?cursor=%d", index))
		instance.Public.Get("/broadcasts/" + uuid.NewString())
	}

	// Without its table, the list can come only from the cache.
	_, err := instance.Server.DB.Exec(t.Context(), `ALTER TABLE push_notifications RENAME TO unavailable`)
	require.NoError(t, err)
	response := instance.Public.Get("/notifications?language=vi&junk=new")
	assert.Len(t, apptest.Decode[api.NotificationList](response, http.StatusOK).Items, 1)
}
