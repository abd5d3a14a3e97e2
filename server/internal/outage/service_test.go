package outage_test

import (
	"maps"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/dev/feedstub"
	"machikoe/server/internal/apperror"
	"machikoe/server/internal/feed"
	"machikoe/server/internal/feed/feedtest"
	"machikoe/server/internal/outage"
	"machikoe/server/internal/outage/providers"
	"machikoe/server/internal/town/towntest"
)

var providerNames = []string{"tepco", "tohoku"}

func setUp(t *testing.T, providerName string) *feedtest.Environment {
	t.Parallel()
	environment := feedtest.New(t)
	environment.Town.Outage.Provider = providerName
	return environment
}

func newService(t *testing.T, environment *feedtest.Environment, faultName string) *outage.Service {
	provider, err := providers.New(environment.Town, providers.Config{
		BaseURL:        environment.StubURL,
		Cookie:         feedstub.OutageCookie,
		RequestTimeout: feedtest.GetRequestTimeout(faultName),
	})
	require.NoError(t, err)
	service := outage.NewService(environment.Dependencies, environment.Town.Outage, provider)
	t.Cleanup(service.Close)
	return service
}

func refreshSummary(t *testing.T, service *outage.Service) (outage.Summary, error) {
	t.Helper()
	require.NoError(t, service.Refresh(t.Context()))
	return service.GetSummary(t.Context())
}

func TestGetSummary_ListsLargestAreaFirst(t *testing.T) {
	for _, providerName := range providerNames {
		t.Run(providerName, func(t *testing.T) {
			environment := setUp(t, providerName)
			small, large := outage.Area{Name: "楢戸", Households: 5}, outage.Area{Name: "本町", Households: 620}
			environment.Stub.SetOutages(small, large)

			summary, err := refreshSummary(t, newService(t, environment, ""))

			require.NoError(t, err)
			assert.Equal(t, outage.Report{TotalHouseholds: 625, Areas: []outage.Area{large, small}}, summary.Report)
		})
	}
}

func TestGetSummary_FailsAlthoughLastSummaryWasEmpty(t *testing.T) {
	for providerName, otherTownBody := range map[string][]byte{
		"tepco":  feedstub.RenderTEPCO("11398", "隣町", feedtest.StartTime),
		"tohoku": feedstub.RenderTohoku("11398", "隣町", feedtest.StartTime),
	} {
		faults := map[string]feedstub.Fault{"missing town": feedstub.RespondWithBody(otherTownBody)}
		maps.Copy(faults, feedstub.Faults)
		for faultName, fault := range faults {
			t.Run(providerName+"/"+faultName, func(t *testing.T) {
				environment := setUp(t, providerName)
				_, err := refreshSummary(t, newService(t, environment, ""))
				require.NoError(t, err)
				environment.Stub.SetFault(feedstub.AllPaths, fault)

				_, err = refreshSummary(t, newService(t, environment, faultName))

				assert.Equal(t, "upstream_unavailable", apperror.GetCode(err))
			})
		}
	}
}

func TestGetSummary_FailsWhenOverdueRefreshDoesNotFinish(t *testing.T) {
	environment := setUp(t, "tepco")
	service := newService(t, environment, "")
	require.NoError(t, service.Refresh(t.Context()))
	environment.AdvanceClock(time.Hour)
	environment.Stub.SetFault(feedstub.AllPaths, feedstub.Hang)

	_, err := service.GetSummary(t.Context())

	assert.Equal(t, "upstream_unavailable", apperror.GetCode(err))
}

func TestGetSummary_FailsOnceTheDocumentHasNotChangedForSixHours(t *testing.T) {
	for _, providerName := range providerNames {
		for elapsedTime, expectedCode := range map[time.Duration]string{6 * time.Hour: "", 6*time.Hour + time.Minute: "upstream_unavailable"} {
			t.Run(providerName+"/"+elapsedTime.String(), func(t *testing.T) {
				environment := setUp(t, providerName)
				service := newService(t, environment, "")
				environment.Stub.Freeze(environment.Now())
				require.NoError(t, service.Refresh(t.Context()))
				environment.AdvanceClock(elapsedTime)

				_, err := refreshSummary(t, service)

				assert.Equal(t, expectedCode, apperror.GetCode(err))
			})
		}
	}
}

func TestRefresh_AnnouncesNothingWhenOnlyTheTimestampAdvances(t *testing.T) {
	environment := setUp(t, "tepco")
	service := newService(t, environment, "")
	require.NoError(t, service.Refresh(t.Context()))
	initialCount := environment.CountAnnouncements()
	environment.AdvanceClock(5 * time.Minute)

	require.NoError(t, service.Refresh(t.Context()))

	assert.Equal(t, initialCount, environment.CountAnnouncements())
}

func TestGetSummary_IsCachedForConfiguredInterval(t *testing.T) {
	environment := setUp(t, "tepco")
	environment.Town.Outage.RefreshIntervalMinutes = 10
	service := newService(t, environment, "")
	require.NoError(t, service.Refresh(t.Context()))
	environment.AdvanceClock(9 * time.Minute)

	_, err := service.GetSummary(t.Context())

	require.NoError(t, err)
	assert.Equal(t, 1, environment.Stub.CountRequests(feedstub.TEPCOPaths))
}

func TestRefreshIfDue_ContactsProviderOnlyWithPollingEnabled(t *testing.T) {
	for name, expectedRequestCount := range map[string]int{"enabled": 1, "disabled": 0} {
		t.Run(name, func(t *testing.T) {
			environment := setUp(t, "tepco")
			environment.Town.Outage.IsPollingEnabled = name == "enabled"

			require.NoError(t, newService(t, environment, "").RefreshIfDue(t.Context()))

			assert.Equal(t, expectedRequestCount, environment.Stub.CountRequests(feedstub.TEPCOPaths))
		})
	}
}

func TestGetSummary_IsNotFoundWithoutProvider(t *testing.T) {
	service := newService(t, setUp(t, ""), "")

	_, err := service.GetSummary(t.Context())

	assert.Equal(t, "not_found", apperror.GetCode(err))
}

func TestGetStatus_IsNotConfiguredWithoutProvider(t *testing.T) {
	service := newService(t, setUp(t, ""), "")

	status, err := service.GetStatus(t.Context())

	require.NoError(t, err)
	assert.Equal(t, feed.HealthNotConfigured, status.Health)
}

func TestNewProvider_RejectsUnknownName(t *testing.T) {
	townConfig := towntest.Load(t)
	townConfig.Outage.Provider = "kansai"

	_, err := providers.New(townConfig, providers.Config{})

	assert.ErrorContains(t, err, `got "kansai"`)
}
