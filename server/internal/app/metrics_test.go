package app_test

import (
	"encoding/json"
	"errors"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/app"
	"machikoe/server/internal/app/apptest"
	"machikoe/server/internal/language"
	"machikoe/server/internal/push/pushtest"
	"machikoe/server/internal/staff"
)

func scrapeMetrics(instance *apptest.Instance) string {
	recorder := httptest.NewRecorder()
	instance.Server.Metrics.NewHandler().ServeHTTP(recorder, httptest.NewRequest(http.MethodGet, "/metrics", nil))
	return recorder.Body.String()
}

// waitForSample waits because a request is counted after its response has been written.
func waitForSample(t *testing.T, instance *apptest.Instance, expectedSample string) {
	t.Helper()
	assert.EventuallyWithT(t, func(t *assert.CollectT) {
		assert.Contains(t, scrapeMetrics(instance), expectedSample+"\n")
	}, apptest.WaitTimeout, pollInterval)
}

func TestMetrics_CountRequestsByRoutePattern(t *testing.T) {
	instance := apptest.Start(t)

	instance.Public.Get("/broadcasts/" + uuid.NewString())
	instance.Public.Get("/broadcasts/" + uuid.NewString())

	waitForSample(t, instance, `machikoe_http_request_duration_seconds_count{method="GET",route="/broadcasts/{id}",status="404"} 2`)
}

func TestMetrics_CreateNoSeriesForUnknownPathOrMethod(t *testing.T) {
	instance := apptest.Start(t)

	instance.Public.Get("/unknown-path")
	instance.Public.Send("UNKNOWN", "/broadcasts", nil)

	waitForSample(t, instance, `_count{method="unmatched",route="unmatched",status="404"} 1`)
	waitForSample(t, instance, `_count{method="unmatched",route="unmatched",status="405"} 1`)
}

func TestMetrics_ReportConnectedDevices(t *testing.T) {
	instance := apptest.Start(t)

	instance.ConnectDevice(language.Japanese)

	assert.Contains(t, scrapeMetrics(instance), "machikoe_connected_devices 1\n")
}

func TestMetrics_CountPushSendsByResult(t *testing.T) {
	sender := &pushtest.Recorder{}
	instance := apptest.Start(t, func(options *app.Options) { options.PushSender = sender })
	editor := instance.SignIn(staff.RoleEditor)

	editor.Post("/staff/broadcasts", json.RawMessage(alertJSON))
	sender.FailWith(errors.New("send failed"))
	editor.Post("/staff/broadcasts", json.RawMessage(alertJSON))

	// The retry task may add attempts.
	assert.Regexp(t, `machikoe_push_sends_total\{result="success"\} [1-9]`, scrapeMetrics(instance))
	assert.Regexp(t, `machikoe_push_sends_total\{result="failure"\} [1-9]`, scrapeMetrics(instance))
}

func TestMetrics_ReportFeedAge(t *testing.T) {
	instance := apptest.Start(t)
	require.NoError(t, instance.Server.Weather.Refresh(t.Context()))
	instance.Stop()

	instance.Clock.Advance(1000 * time.Second)

	assert.Regexp(t, `machikoe_feed_age_seconds\{feed="weather"\} 10\d\d\b`, scrapeMetrics(instance))
}

func TestMetrics_ReportInfiniteFeedAgeDuringDatabaseOutage(t *testing.T) {
	runForEachDatabaseOutage(t, func(t *testing.T, fixture databaseFixture) {
		require.NoError(t, fixture.Server.Weather.Refresh(t.Context()))

		fixture.interruptForOneMinute()

		samples := scrapeMetrics(fixture.Instance)
		assert.Contains(t, samples, "machikoe_database_up 0\n")
		assert.Contains(t, samples, `machikoe_feed_age_seconds{feed="weather"} +Inf`)
	})
}

func TestMetrics_AreAbsentFromPublicListener(t *testing.T) {
	apptest.Start(t).Public.Get("/metrics").RequireProblem(http.StatusNotFound, "not_found")
}
