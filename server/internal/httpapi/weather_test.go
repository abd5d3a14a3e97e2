package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/dev/feedstub"
	"machikoe/server/internal/app/apptest"
	"machikoe/server/internal/httpapi/api"
)

func refreshWeather(t *testing.T, instance *apptest.Instance) apptest.Response {
	t.Helper()
	require.NoError(t, instance.Server.Weather.Refresh(t.Context()))
	return instance.Public.Get("/weather")
}

func TestGetWeather_EncodesNoNoticesAsEmptyList(t *testing.T) {
	instance := apptest.Start(t)

	report := apptest.Decode[api.WeatherReport](refreshWeather(t, instance), http.StatusOK)

	assert.Equal(t, []api.WeatherNotice{}, report.Items)
}

func TestGetWeather_DescribesRiverFlood(t *testing.T) {
	instance := apptest.Start(t)
	instance.Feeds.IssueRiverForecast("40")

	report := apptest.Decode[api.WeatherReport](refreshWeather(t, instance), http.StatusOK)

	require.Len(t, report.Items, 1)
	assert.Equal(t, api.WeatherNotice{
		ID:         "river-839900000100",
		Code:       "40",
		CodeSpace:  "river",
		Level:      "danger",
		AlertLevel: new(4),
		Event:      "レベル４氾濫危険警報",
		RiverName:  new("若葉川"),
		IssuedAt:   report.Items[0].IssuedAt,
		Text:       "若葉川では、今後の水位の変化に警戒してください。",
		Source:     "agency",
	}, report.Items[0])
}

func TestGetWeather_MarksNoticesAsBackupWhenAgencyFails(t *testing.T) {
	instance := apptest.Start(t)
	instance.Feeds.SetWarnings("03")
	refreshWeather(t, instance)
	instance.Feeds.SetFault(feedstub.AllPaths, feedstub.Faults["500"])

	report := apptest.Decode[api.WeatherReport](refreshWeather(t, instance), http.StatusOK)

	assert.EqualValues(t, "backup", report.Source)
	assert.EqualValues(t, "backup", report.Items[0].Source)
}

func TestServe_ReadsWeatherAtStartUp(t *testing.T) {
	instance := apptest.Start(t)

	assert.Eventually(t, func() bool {
		status, err := instance.Server.Weather.GetStatus(t.Context())
		return err == nil && status.FetchedAt != nil
	}, 30*time.Second, 10*time.Millisecond)
}
