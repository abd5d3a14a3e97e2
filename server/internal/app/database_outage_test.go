package app_test

import (
	"encoding/json"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/app"
	"machikoe/server/internal/app/apptest"
	"machikoe/server/internal/change"
	"machikoe/server/internal/faultproxy"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/httpapi/openapitest"
	"machikoe/server/internal/language"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/responsecache"
	"machikoe/server/internal/staff"
)

const pollInterval = 20 * time.Millisecond

var cachedPaths = []string{
	"/broadcasts", "/broadcasts/withdrawn", "/evacuation-orders", "/shelters", "/hazard-maps", "/weather", "/outages",
	"/notifications",
}

// databaseFixture is a server that reaches PostgreSQL through a fault proxy.
type databaseFixture struct {
	*apptest.Instance
	proxy *faultproxy.Proxy
	mode  faultproxy.Mode
}

// runForEachDatabaseOutage runs test once for each way in which the database can be unreachable.
func runForEachDatabaseOutage(t *testing.T, test func(*testing.T, databaseFixture)) {
	t.Parallel()
	for name, mode := range faultproxy.Outages {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture := databaseFixture{mode: mode}
			fixture.Instance = apptest.Start(t, func(options *app.Options) {
				fixture.proxy, options.Config.DatabaseURL = faultproxy.StartForURL(t, options.Config.DatabaseURL)
			})
			require.Equal(t, http.StatusOK, fixture.Public.Get("/readyz").Status, "the start-up must precede the outage")
			// Closing a hung connection takes 15 s.
			t.Cleanup(func() { fixture.proxy.SetMode(faultproxy.Reset) })
			test(t, fixture)
		})
	}
}

// interruptForOneMinute leaves the database unreachable, one minute into the outage.
func (f databaseFixture) interruptForOneMinute() {
	f.proxy.SetMode(f.mode)
	f.Clock.Advance(time.Minute)
}

// fillCache returns the responses to cachedPaths.
func (f databaseFixture) fillCache(t *testing.T) map[string]apptest.Response {
	t.Helper()
	require.NoError(t, f.Server.Weather.Refresh(t.Context()))
	require.NoError(t, f.Server.Outages.Refresh(t.Context()))
	// The cache discards a load that overlaps an invalidation. Changes arrive in order, so none is
	// in transit once this one has arrived.
	device := f.ConnectDevice(language.Japanese)
	require.NoError(t, f.Server.DB.InTx(t.Context(), func(tx *postgres.Tx) error {
		return f.Server.Changes.Announce(t.Context(), tx, change.Shelters)
	}))
	device.WaitForChange(api.ResourceShelters)
	return f.getConcurrently(cachedPaths)
}

// getConcurrently returns the responses by path, so that their timeouts overlap.
func (f databaseFixture) getConcurrently(paths []string) map[string]apptest.Response {
	results := map[string]chan apptest.Response{}
	for _, path := range paths {
		result := make(chan apptest.Response, 1)
		results[path] = result
		go func() {
			defer close(result)
			result <- f.Public.Get(path)
		}()
	}
	responses := map[string]apptest.Response{}
	for path, result := range results {
		responses[path] = <-result
	}
	return responses
}

func TestDatabaseOutage_ServesCachedReadsAsStale(t *testing.T) {
	runForEachDatabaseOutage(t, func(t *testing.T, fixture databaseFixture) {
		earlierResponses := fixture.fillCache(t)

		fixture.interruptForOneMinute()

		for path, response := range fixture.getConcurrently(cachedPaths) {
			assert.Equal(t, http.StatusOK, response.Status, path)
			assert.JSONEq(t, string(earlierResponses[path].Body), string(response.Body), path)
			staleSince, err := time.Parse(time.RFC3339, response.Header.Get(responsecache.StaleSinceHeader))
			require.NoError(t, err, path)
			assert.GreaterOrEqual(t, fixture.Clock.Now().Sub(staleSince), time.Minute, path)
		}
	})
}

func TestDatabaseOutage_AnswersUncachedReadsWith503InsteadOfEmptyLists(t *testing.T) {
	runForEachDatabaseOutage(t, func(_ *testing.T, fixture databaseFixture) {
		fixture.interruptForOneMinute()

		for _, response := range fixture.getConcurrently(cachedPaths) {
			response.RequireProblem(http.StatusServiceUnavailable, "database_unavailable")
		}
	})
}

func TestDatabaseOutage_AnswersEveryStaffOperationWith503(t *testing.T) {
	runForEachDatabaseOutage(t, func(t *testing.T, fixture databaseFixture) {
		authorization := fixture.SignIn(staff.RoleAdmin).GetHeader("Authorization")
		operations := openapitest.FilterOperations(t, openapitest.Operation.IsProtected)
		fixture.interruptForOneMinute()

		var connections []net.Conn
		for _, operation := range operations {
			connections = append(connections, openapitest.WriteRaw(t, fixture.URL, operation.NewRequest(authorization).Encode()))
		}

		for index, operation := range operations {
			assert.Equal(t, http.StatusServiceUnavailable, openapitest.ReadStatus(t, connections[index]), operation.ID)
		}
	})
}

func TestDatabaseOutage_IsHealthyButNotReady(t *testing.T) {
	runForEachDatabaseOutage(t, func(t *testing.T, fixture databaseFixture) {
		fixture.interruptForOneMinute()

		assert.Equal(t, http.StatusOK, fixture.Public.Get("/healthz").Status)
		fixture.Public.Get("/readyz").RequireProblem(http.StatusServiceUnavailable, "database_unavailable")
	})
}

func TestDatabaseOutage_RecoversWithoutRestart(t *testing.T) {
	runForEachDatabaseOutage(t, func(t *testing.T, fixture databaseFixture) {
		editor := fixture.SignIn(staff.RoleEditor).WithHeader("Idempotency-Key", "one-logical-write")
		device := fixture.ConnectDevice(language.Japanese)
		fixture.fillCache(t)
		fixture.interruptForOneMinute()
		require.NotEmpty(t, fixture.Public.Get("/broadcasts").Header.Get(responsecache.StaleSinceHeader))

		fixture.proxy.SetMode(faultproxy.Forward)

		device.WaitForEvent(api.LiveEventTypeSync)
		require.Eventually(t, func() bool {
			return editor.Post("/staff/broadcasts", json.RawMessage(alertJSON)).Status == http.StatusCreated
		}, apptest.WaitTimeout, pollInterval)
		device.WaitForEvent(api.LiveEventTypeNotification)
		response := fixture.Public.Get("/broadcasts")
		assert.Len(t, apptest.Decode[api.BroadcastPage](response, http.StatusOK).Items, 1)
		assert.Empty(t, response.Header.Get(responsecache.StaleSinceHeader))
	})
}
