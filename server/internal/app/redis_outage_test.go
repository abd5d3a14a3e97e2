package app_test

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/app"
	"machikoe/server/internal/app/apptest"
	"machikoe/server/internal/faultproxy"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/jobs/redistest"
	"machikoe/server/internal/language"
	"machikoe/server/internal/staff"
)

const heavyRainWarningCode = "03"

// runForEachRedisFault runs test on a server whose Redis has just failed.
func runForEachRedisFault(t *testing.T, test func(*testing.T, *apptest.Instance)) {
	t.Parallel()
	for name, injectFault := range map[string]func(*redistest.Server){
		"resetting": func(redis *redistest.Server) { redis.SetMode(faultproxy.Reset) },
		"hanging":   func(redis *redistest.Server) { redis.SetMode(faultproxy.Hang) },
		"flushed":   (*redistest.Server).Flush,
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			redis := redistest.Start(t)
			instance := apptest.Start(t, func(options *app.Options) { options.Config.RedisURL = redis.URL })
			t.Cleanup(func() { redis.SetMode(faultproxy.Forward) })
			require.NoError(t, instance.Server.Weather.Refresh(t.Context()))
			injectFault(redis)
			test(t, instance)
		})
	}
}

func TestRedisFault_DeliversAlert(t *testing.T) {
	runForEachRedisFault(t, func(t *testing.T, instance *apptest.Instance) {
		device := instance.ConnectDevice(language.Japanese)

		response := instance.SignIn(staff.RoleEditor).Post("/staff/broadcasts", json.RawMessage(alertJSON))

		published := apptest.Decode[api.StaffBroadcast](response, http.StatusCreated)
		assert.Equal(t, published.ID, device.WaitForEvent(api.LiveEventTypeNotification).Notification.Payload.ID)
	})
}

func TestRedisFault_ServesNewWeatherWarning(t *testing.T) {
	runForEachRedisFault(t, func(t *testing.T, instance *apptest.Instance) {
		instance.Feeds.SetWarnings(heavyRainWarningCode)

		instance.Clock.Advance(5 * time.Minute)

		assert.Eventually(t, func() bool {
			report := apptest.Decode[api.WeatherReport](instance.Public.Get("/weather"), http.StatusOK)
			return len(report.Items) == 1 && report.Items[0].Code == heavyRainWarningCode
		}, apptest.WaitTimeout, pollInterval)
	})
}

func TestRedisFault_LeavesInstanceReady(t *testing.T) {
	runForEachRedisFault(t, func(t *testing.T, instance *apptest.Instance) {
		assert.Equal(t, http.StatusOK, instance.Public.Get("/readyz").Status)
	})
}
