package httpapi_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/app"
	"machikoe/server/internal/app/apptest"
	"machikoe/server/internal/httpapi/api"
)

func postScreenViews(instance *apptest.Instance, screens ...string) apptest.Response {
	var batch api.AnalyticsEventBatch
	for _, screen := range screens {
		batch.Items = append(batch.Items, api.AnalyticsEvent{DeviceID: uuid.New(), Screen: screen, Language: "vi"})
	}
	return instance.Public.Post("/events", batch)
}

func listRecordedScreens(t *testing.T, instance *apptest.Instance) []string {
	t.Helper()
	rows, _ := instance.Server.DB.Query(t.Context(), `SELECT screen FROM analytics_events`)
	screens, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	return screens
}

func TestRecordAnalyticsEvents_StoresResidentScreensOnly(t *testing.T) {
	instance := apptest.Start(t)

	response := postScreenViews(instance, "Home", "StaffConsole")

	assert.Equal(t, http.StatusNoContent, response.Status)
	assert.Equal(t, []string{"Home"}, listRecordedScreens(t, instance))
}

func TestRecordAnalyticsEvents_RejectsMoreThan50(t *testing.T) {
	response := postScreenViews(apptest.Start(t), slices.Repeat([]string{"Home"}, 51)...)

	response.RequireProblem(http.StatusUnprocessableEntity, "validation_failed")
}

func TestRecordAnalyticsEvents_DropsEventsAboveRateLimit(t *testing.T) {
	frozenTime := time.Now()
	instance := apptest.Start(t, func(options *app.Options) { options.Now = func() time.Time { return frozenTime } })

	for range 41 {
		require.Equal(t, http.StatusNoContent, postScreenViews(instance, slices.Repeat([]string{"Home"}, 50)...).Status)
	}

	assert.Len(t, listRecordedScreens(t, instance), 2000)
}

func TestDeleteExpiredAnalytics_KeepsLast90Days(t *testing.T) {
	instance := apptest.Start(t)
	postScreenViews(instance, "Home")
	instance.Clock.Advance(2 * 24 * time.Hour)
	postScreenViews(instance, "Weather")
	instance.Clock.Advance(89 * 24 * time.Hour)

	require.NoError(t, instance.Server.Analytics.DeleteExpired(t.Context()))

	assert.Equal(t, []string{"Weather"}, listRecordedScreens(t, instance))
}
