package weather

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/dev/feedstub"
	"machikoe/server/internal/apperror"
	"machikoe/server/internal/feed"
	"machikoe/server/internal/feed/feedtest"
)

func newService(t *testing.T, environment *feedtest.Environment, faultName string) *Service {
	service := NewService(environment.Dependencies, Config{
		Town:           environment.Town.Weather,
		BaseURL:        environment.StubURL,
		FeedBaseURL:    environment.StubURL,
		RequestTimeout: feedtest.GetRequestTimeout(faultName),
	})
	t.Cleanup(service.Close)
	return service
}

func setUp(t *testing.T) (*feedtest.Environment, *Service) {
	t.Parallel()
	environment := feedtest.New(t)
	return environment, newService(t, environment, "")
}

func refreshReport(t *testing.T, service *Service) Report {
	t.Helper()
	require.NoError(t, service.Refresh(t.Context()))
	report, err := service.GetReport(t.Context())
	require.NoError(t, err)
	return report
}

// failure makes the agency's data unusable in one way.
type failure struct {
	faultName string
	inject    func(*feedtest.Environment)
}

func listFailures() map[string]failure {
	failures := map[string]failure{
		"frozen feed": {inject: func(e *feedtest.Environment) { e.Stub.Freeze(e.Now().Add(-maxFeedAge - time.Minute)) }},
		"missing town": {inject: func(e *feedtest.Environment) {
			e.Stub.SetWarningRecords(feedstub.WarningRecord{
				DataTypeCode: "VPWW55",
				IssuedAt:     e.Now(),
				KindsByArea:  map[string][]feedstub.WarningKind{"1139800": {{Status: "発表警報・注意報はなし"}}},
			})
		}},
	}
	for document, path := range map[string]string{
		"warnings":   feedstub.WarningPaths + "110000.json",
		"map time":   feedstub.MapTimePath,
		"river feed": feedstub.ShortFeedPath,
	} {
		for faultName, fault := range feedstub.Faults {
			failures[document+"/"+faultName] = failure{faultName, func(e *feedtest.Environment) { e.Stub.SetFault(path, fault) }}
		}
	}
	return failures
}

func TestGetReport_IsEmptyWhenAgencyListsNoNotices(t *testing.T) {
	_, service := setUp(t)

	report := refreshReport(t, service)

	assert.Empty(t, report.Notices)
	assert.Equal(t, SourceAgency, report.Source)
}

func TestGetReport_ListsWarningsAndRiversBySeverity(t *testing.T) {
	environment, service := setUp(t)
	environment.Stub.SetWarnings("14", "05", "49", "10")
	environment.Stub.IssueRiverForecast("30")

	report := refreshReport(t, service)

	assert.Equal(t, []string{"49", "30", "05", "10", "14"}, listCodes(report.Notices))
}

func TestGetReport_FailsWithNothingStored(t *testing.T) {
	for name, failure := range listFailures() {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			environment := feedtest.New(t)
			failure.inject(environment)

			_, err := newService(t, environment, failure.faultName).GetReport(t.Context())

			assert.Equal(t, "upstream_unavailable", apperror.GetCode(err))
		})
	}
}

func TestGetReport_ServesStoredNoticesAsBackup(t *testing.T) {
	for name, failure := range listFailures() {
		t.Run(name, func(t *testing.T) {
			environment, service := setUp(t)
			environment.Stub.SetWarnings("03")
			environment.Stub.IssueRiverForecast("40")
			refreshReport(t, service)
			environment.AdvanceClock(time.Minute)
			failure.inject(environment)

			report := refreshReport(t, newService(t, environment, failure.faultName))

			assert.Equal(t, SourceBackup, report.Source)
			assert.Equal(t, []string{"40", "03"}, listCodes(report.Notices))
			assert.WithinDuration(t, feedtest.StartTime, report.FetchedAt, 0)
		})
	}
}

func TestGetReport_ReturnsToAgencyAfterRecovery(t *testing.T) {
	environment, service := setUp(t)
	refreshReport(t, service)
	environment.Stub.SetFault(feedstub.AllPaths, feedstub.Faults["500"])
	refreshReport(t, service)
	environment.Stub.SetFault(feedstub.AllPaths, nil)

	report := refreshReport(t, service)

	assert.Equal(t, SourceAgency, report.Source)
}

func TestGetReport_ShowsNewWarningWhileAnotherDocumentFails(t *testing.T) {
	for _, path := range []string{feedstub.RiverPaths, feedstub.MapTimePath} {
		t.Run(path, func(t *testing.T) {
			environment, service := setUp(t)
			environment.Stub.SetFault(path, feedstub.Faults["500"])
			environment.Stub.SetWarnings("43")

			report := refreshReport(t, service)

			assert.Equal(t, []string{"43"}, listCodes(report.Notices))
			assert.Equal(t, SourceBackup, report.Source)
		})
	}
}

func TestGetReport_RefreshesWhenJobHasStopped(t *testing.T) {
	environment, service := setUp(t)
	refreshReport(t, service)
	environment.AdvanceClock(maxAge + time.Second)
	environment.Stub.SetWarnings("03")

	assert.EventuallyWithT(t, func(collect *assert.CollectT) {
		report, err := service.GetReport(t.Context())
		require.NoError(collect, err)
		assert.Equal(collect, []string{"03"}, listCodes(report.Notices))
	}, 30*time.Second, 10*time.Millisecond)
}

func TestGetReport_IsBackupWhenOverdueRefreshDoesNotFinish(t *testing.T) {
	environment, service := setUp(t)
	refreshReport(t, service)
	environment.AdvanceClock(maxAge + time.Second)
	environment.Stub.SetFault(feedstub.AllPaths, feedstub.Hang)

	report, err := service.GetReport(t.Context())

	require.NoError(t, err)
	assert.Equal(t, SourceBackup, report.Source)
}

func TestRefresh_AnnouncesNothingWhileNoticesAreUnchanged(t *testing.T) {
	environment, service := setUp(t)
	environment.Stub.SetWarnings("03")
	environment.Stub.IssueRiverForecast("30")
	refreshReport(t, service)
	initialCount := environment.CountAnnouncements()
	environment.AdvanceClock(time.Minute)
	environment.Stub.SetWarnings("03")

	refreshReport(t, service)

	assert.Equal(t, initialCount, environment.CountAnnouncements())
}

func TestRefresh_DownloadsEachTelegramOnce(t *testing.T) {
	environment, service := setUp(t)
	environment.Stub.IssueRiverForecast("30")
	refreshReport(t, service)
	environment.AdvanceClock(time.Minute)

	refreshReport(t, newService(t, environment, ""))

	assert.Equal(t, 1, environment.Stub.CountRequests(feedstub.TelegramPaths))
}

func TestRefresh_SkipsLongFeedWithoutGap(t *testing.T) {
	environment, service := setUp(t)
	refreshReport(t, service)
	environment.AdvanceClock(5 * time.Minute)

	refreshReport(t, service)

	assert.Equal(t, 1, environment.Stub.CountRequests(feedstub.LongFeedPath))
}

func TestRefresh_FindsTelegramIssuedDuringGap(t *testing.T) {
	environment, service := setUp(t)
	refreshReport(t, service)
	environment.Stub.IssueRiverForecast("40")
	environment.AdvanceClock(time.Hour)

	report := refreshReport(t, service)

	assert.Equal(t, []string{"40"}, listCodes(report.Notices))
}

func TestRefresh_IsBackupWhileLongFeedEndsBeforeShortFeedStarts(t *testing.T) {
	environment, service := setUp(t)
	refreshReport(t, service)
	longFeed := feedstub.RenderAtomFeed(environment.Now(), longFeedRetention)
	environment.Stub.SetFault(feedstub.LongFeedPath, feedstub.RespondWithBody(longFeed))
	environment.AdvanceClock(time.Hour)

	report := refreshReport(t, service)

	assert.Equal(t, SourceBackup, report.Source)
}

func TestRefresh_DropsRiverWhoseLiftingIsNoLongerListed(t *testing.T) {
	environment, service := setUp(t)
	environment.Stub.IssueRiverForecast("40")
	refreshReport(t, service)
	environment.Stub.IssueRiverForecast("10")
	environment.AdvanceClock(longFeedRetention + time.Hour)

	report := refreshReport(t, service)

	assert.Empty(t, report.Notices)
}

func TestRefresh_IsBackupWhileTelegramIsUnreadable(t *testing.T) {
	environment, service := setUp(t)
	refreshReport(t, service)
	environment.Stub.IssueRiverForecast("40")
	environment.Stub.SetFault(feedstub.TelegramPaths, feedstub.Truncate)

	report := refreshReport(t, service)

	assert.Equal(t, SourceBackup, report.Source)
}

func TestRefresh_RetriesTelegramAlthoughFeedIsUnchanged(t *testing.T) {
	environment, service := setUp(t)
	environment.Stub.IssueRiverForecast("40")
	environment.Stub.SetFault(feedstub.TelegramPaths, feedstub.Truncate)
	require.NoError(t, service.Refresh(t.Context()))
	environment.Stub.SetFault(feedstub.AllPaths, nil)

	report := refreshReport(t, service)

	assert.Equal(t, []string{"40"}, listCodes(report.Notices))
}

func TestGetStatus_ReportsFailureOfOneFeed(t *testing.T) {
	environment, service := setUp(t)
	refreshReport(t, service)
	environment.AdvanceClock(time.Minute)
	environment.Stub.SetFault(feedstub.RiverPaths, feedstub.Faults["500"])
	refreshReport(t, service)

	status, err := service.GetStatus(t.Context())

	require.NoError(t, err)
	assert.Equal(t, feed.HealthFailing, status.Health)
	assert.WithinDuration(t, feedtest.StartTime, *status.FetchedAt, 0)
	assert.WithinDuration(t, environment.Now(), *status.FailingSince, 0)
}
