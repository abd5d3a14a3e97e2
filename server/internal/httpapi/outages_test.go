package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/dev/feedstub"
	"machikoe/server/internal/app/apptest"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/outage"
)

func refreshOutages(t *testing.T, instance *apptest.Instance) apptest.Response {
	t.Helper()
	require.NoError(t, instance.Server.Outages.Refresh(t.Context()))
	return instance.Public.Get("/outages")
}

func TestGetOutages_ReturnsSummary(t *testing.T) {
	instance := apptest.Start(t)
	instance.Feeds.SetOutages(outage.Area{Name: "本町", Households: 620})

	summary := apptest.Decode[api.OutageSummary](refreshOutages(t, instance), http.StatusOK)

	assert.Equal(t, api.OutageSummary{
		FetchedAt:       summary.FetchedAt,
		TotalHouseholds: 620,
		Areas:           []api.OutageArea{{Name: "本町", Households: 620}},
		SourceURL:       instance.Server.Town.Outage.SourceURL,
	}, summary)
}

func TestGetOutages_ReplacesCachedSummaryWithBadGateway(t *testing.T) {
	instance := apptest.Start(t)
	require.Equal(t, http.StatusOK, refreshOutages(t, instance).Status)
	instance.Feeds.SetFault(feedstub.AllPaths, feedstub.Faults["500"])

	response := refreshOutages(t, instance)

	response.RequireProblem(http.StatusBadGateway, "upstream_unavailable")
}
