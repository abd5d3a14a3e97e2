package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/app"
	"machikoe/server/internal/app/apptest"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/language"
	"machikoe/server/internal/outage"
	"machikoe/server/internal/staff"
)

const (
	alertTitleJa = "熊の出没"
	alertTitleVi = "Phát hiện gấu"
)

func buildAlertInput() api.BroadcastInput {
	return api.BroadcastInput{
		TitleJa:      alertTitleJa,
		BodyJa:       "外出を控えてください。",
		Translations: &api.LocalizedTextMap{"vi": {Title: alertTitleVi, Body: "Hãy hạn chế ra ngoài."}},
		Category:     "emergency",
		Status:       "published",
		SendPush:     true,
	}
}

func publishAlert(editor *apptest.Client) api.StaffBroadcast {
	return apptest.Decode[api.StaffBroadcast](editor.Post("/staff/broadcasts", buildAlertInput()), http.StatusCreated)
}

func issueFloodOrder(instance *apptest.Instance, editor *apptest.Client) api.OrderActionResult {
	input := api.OrderIssueInput{
		Level: 4, Hazard: "flood", DistrictIds: []string{instance.Server.Town.Districts[0].ID}, ShelterIds: []uuid.UUID{},
	}
	return apptest.Decode[api.OrderActionResult](editor.Post("/staff/evacuation-orders", input), http.StatusCreated)
}

func liftFloodOrder(instance *apptest.Instance, editor *apptest.Client) api.OrderActionResult {
	input := api.OrderLiftInput{Hazard: "flood", DistrictIds: []string{instance.Server.Town.Districts[0].ID}, Reason: "ended"}
	return apptest.Decode[api.OrderActionResult](editor.Post("/staff/evacuation-orders/lift", input), http.StatusOK)
}

func waitForNotification(device *apptest.Device) *api.PushNotification {
	return device.WaitForEvent(api.LiveEventTypeNotification).Notification
}

func TestLive_DeliversPayloadOfPublishedBroadcast(t *testing.T) {
	instance := apptest.Start(t)
	device := instance.ConnectDevice(language.Japanese)

	published := publishAlert(instance.SignIn(staff.RoleEditor))

	notification := waitForNotification(device)
	assert.Equal(t, api.PushPayload{Type: "broadcast", ID: published.ID, Category: "emergency"}, notification.Payload)
	assert.EqualValues(t, "alarm", notification.Priority)
}

func TestLive_UsesDeviceLanguageOrJapanese(t *testing.T) {
	instance := apptest.Start(t)
	vietnamese, french := instance.ConnectDevice(language.Vietnamese), instance.ConnectDevice(language.French)

	publishAlert(instance.SignIn(staff.RoleEditor))

	assert.Equal(t, alertTitleVi, waitForNotification(vietnamese).Title)
	assert.Equal(t, alertTitleJa, waitForNotification(french).Title)
}

func TestLive_DeliversToDevicesOfAnotherInstance(t *testing.T) {
	instance := apptest.Start(t)
	device := instance.StartPeer().ConnectDevice(language.Japanese)

	published := publishAlert(instance.SignIn(staff.RoleEditor))

	assert.Equal(t, published.ID, waitForNotification(device).Payload.ID)
}

func TestLive_DeliversWhileRedisIsDown(t *testing.T) {
	redis := miniredis.RunT(t)
	redisURL := "redis://" + redis.Addr()
	redis.Close()
	instance := apptest.Start(t, func(options *app.Options) { options.Config.RedisURL = redisURL })
	device := instance.ConnectDevice(language.Japanese)

	published := publishAlert(instance.SignIn(staff.RoleEditor))

	assert.Equal(t, published.ID, waitForNotification(device).Payload.ID)
}

func TestLive_Serves5000DevicesBehindOneAddress(t *testing.T) {
	instance := apptest.Start(t)
	devices := make([]*apptest.Device, 5000)
	for index := range devices {
		devices[index] = instance.ConnectDevice(language.All[index%len(language.All)])
	}

	published := publishAlert(instance.SignIn(staff.RoleEditor))

	for _, device := range devices {
		require.Equal(t, published.ID, waitForNotification(device).Payload.ID)
	}
}

func TestLive_CountsSentDevicesOfAllInstances(t *testing.T) {
	instance := apptest.Start(t)
	peer, editor := instance.StartPeer(), instance.SignIn(staff.RoleEditor)
	instance.ConnectDevice(language.Japanese)
	peer.ConnectDevice(language.Japanese)
	peer.ConnectDevice(language.Korean)

	path := "/staff/broadcasts/" + publishAlert(editor).ID.String()

	assert.Eventually(t, func() bool {
		deviceCount := apptest.Decode[api.StaffBroadcast](editor.Get(path), http.StatusOK).SentDeviceCount
		return deviceCount != nil && *deviceCount == 3
	}, apptest.WaitTimeout, 10*time.Millisecond)
}

func TestLive_CountsConnectedDevicesOfAllInstances(t *testing.T) {
	instance := apptest.Start(t)

	instance.ConnectDevice(language.Japanese)
	instance.StartPeer().ConnectDevice(language.Japanese)

	assert.Eventually(t, func() bool {
		deviceCount, err := instance.Server.Presence.CountConnectedDevices(t.Context())
		return err == nil && deviceCount == 2
	}, apptest.WaitTimeout, 50*time.Millisecond)
}

func TestLive_OrderNotificationCarriesOrderState(t *testing.T) {
	instance := apptest.Start(t)
	device := instance.ConnectDevice(language.English)

	issued := issueFloodOrder(instance, instance.SignIn(staff.RoleEditor))

	event := device.WaitForEvent(api.LiveEventTypeNotification)
	require.NotNil(t, event.EvacuationOrders)
	require.Len(t, event.EvacuationOrders.Items, 1)
	assert.Equal(t, issued.BroadcastID, event.EvacuationOrders.Items[0].BroadcastID)
}

func TestLive_OrderNotificationNamesLevelAndDistrict(t *testing.T) {
	instance := apptest.Start(t)
	device := instance.ConnectDevice(language.English)

	issueFloodOrder(instance, instance.SignIn(staff.RoleEditor))

	notification := waitForNotification(device)
	assert.Contains(t, notification.Title, "4")
	assert.Contains(t, notification.Title+notification.Body, instance.Server.Town.Districts[0].NameLatin)
}

func TestLive_LiftingIsNoAlarmAndLeavesNoActiveOrder(t *testing.T) {
	instance := apptest.Start(t)
	device, editor := instance.ConnectDevice(language.English), instance.SignIn(staff.RoleEditor)
	issueFloodOrder(instance, editor)
	require.EqualValues(t, "alarm", waitForNotification(device).Priority)

	liftFloodOrder(instance, editor)

	event := device.WaitForEvent(api.LiveEventTypeNotification)
	assert.EqualValues(t, "normal", event.Notification.Priority)
	require.NotNil(t, event.EvacuationOrders)
	assert.Empty(t, event.EvacuationOrders.Items)
}

func TestLive_OrderChangeCarriesOrderState(t *testing.T) {
	instance := apptest.Start(t)
	device := instance.ConnectDevice(language.English)

	issued := issueFloodOrder(instance, instance.SignIn(staff.RoleEditor))

	event := device.WaitForChange("evacuationOrders")
	require.NotNil(t, event.EvacuationOrders)
	assert.Equal(t, issued.Orders.Revision, event.EvacuationOrders.Revision)
}

func TestLive_FeedChangesCarryTheirData(t *testing.T) {
	instance := apptest.Start(t)
	require.Equal(t, http.StatusOK, instance.Public.Get("/weather").Status)
	require.Equal(t, http.StatusOK, instance.Public.Get("/outages").Status)
	weatherDevice, outageDevice := instance.ConnectDevice(language.English), instance.ConnectDevice(language.English)
	instance.Feeds.SetWarnings("03")
	instance.Feeds.SetOutages(outage.Area{Name: "本町", Households: 120})
	instance.Clock.Advance(10 * time.Minute)

	require.NoError(t, instance.Server.Weather.RefreshIfDue(t.Context()))
	require.NoError(t, instance.Server.Outages.RefreshIfDue(t.Context()))

	assert.NotNil(t, weatherDevice.WaitForChange("weather").Weather)
	assert.NotNil(t, outageDevice.WaitForChange("outages").Outages)
}

func TestLive_RequestsSyncAfterInterruptedListen(t *testing.T) {
	instance := apptest.Start(t)
	device := instance.ConnectDevice(language.Japanese)

	_, err := instance.Server.DB.Exec(t.Context(), `
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND application_name = 'machikoe-listener'`)
	require.NoError(t, err)

	device.WaitForEvent(api.LiveEventTypeSync)
	published := publishAlert(instance.SignIn(staff.RoleEditor))
	assert.Equal(t, published.ID, waitForNotification(device).Payload.ID)
}

func TestLive_RefusesDeviceAboveConnectionLimit(t *testing.T) {
	instance := apptest.Start(t, func(options *app.Options) { options.Config.MaxLiveConnections = 1 })
	instance.ConnectDevice(language.Japanese)

	response := instance.Public.Get("/live")

	response.RequireProblem(http.StatusServiceUnavailable, "connection_limit_reached")
}

func TestLive_RejectsUnknownLanguage(t *testing.T) {
	response := apptest.Start(t).Public.Get("/live?language=xx")

	response.RequireProblem(http.StatusBadRequest, "malformed_request")
}
