package responsecache_test

import (
	"context"
	"errors"
	"net/http"
	"net/http/httptest"
	"strconv"
	"sync"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/responsecache"
)

var (
	sheltersKey     = responsecache.Key{Name: "shelters"}
	errDatabaseDown = errors.New("database is down")
)

func loadValue(value any) responsecache.LoadFunc {
	return func(context.Context) (any, error) { return value, nil }
}

func loadError(err error) responsecache.LoadFunc {
	return func(context.Context) (any, error) { return nil, err }
}

// serve answers a request with the given header name and value pairs from the cache.
func serve(t *testing.T, cache *responsecache.Cache, key responsecache.Key, load responsecache.LoadFunc, headers ...string) *httptest.ResponseRecorder {
	t.Helper()
	response, err := cache.Get(t.Context(), key, load)
	require.NoError(t, err)
	request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/", nil)
	for index := 0; index < len(headers); index += 2 {
		request.Header.Set(headers[index], headers[index+1])
	}
	recorder := httptest.NewRecorder()
	response.ServeHTTP(recorder, request)
	return recorder
}

func TestGet_LoadsOnceForConcurrentReaders(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		cache := responsecache.New(time.Now)
		var loadCount atomic.Int32
		release := make(chan struct{})
		load := func(ctx context.Context) (any, error) {
			loadCount.Add(1)
			<-release
			return "content", ctx.Err()
		}

		var readers sync.WaitGroup
		for range 100 {
			readers.Go(func() { serve(t, cache, sheltersKey, load) })
		}
		synctest.Wait()
		close(release)
		readers.Wait()

		assert.EqualValues(t, 1, loadCount.Load())
	})
}

func TestGet_ExpiresAfterFiveSeconds(t *testing.T) {
	for age, expectedBody := range map[time.Duration]string{4999 * time.Millisecond: `"old"`, 5 * time.Second: `"new"`} {
		now := time.Now()
		cache := responsecache.New(func() time.Time { return now })
		serve(t, cache, sheltersKey, loadValue("old"))

		now = now.Add(age)
		recorder := serve(t, cache, sheltersKey, loadValue("new"))

		assert.Equal(t, expectedBody, recorder.Body.String(), "age %s", age)
	}
}

func TestGet_ReloadsAfterInvalidation(t *testing.T) {
	cache := responsecache.New(time.Now)
	serve(t, cache, sheltersKey, loadValue("old"))

	cache.Invalidate()

	assert.Equal(t, `"new"`, serve(t, cache, sheltersKey, loadValue("new")).Body.String())
}

func TestGet_NeitherSharesNorStoresLoadThatBeganBeforeInvalidation(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		cache := responsecache.New(time.Now)
		release := make(chan struct{})
		go serve(t, cache, sheltersKey, func(context.Context) (any, error) {
			<-release
			return "old", nil
		})
		synctest.Wait()

		cache.Invalidate()
		duringOldLoad := serve(t, cache, sheltersKey, loadValue("new"))
		close(release)
		synctest.Wait()
		afterOldLoad := serve(t, cache, sheltersKey, loadValue("unexpected reload"))

		assert.Equal(t, `"new"`, duringOldLoad.Body.String())
		assert.Equal(t, `"new"`, afterOldLoad.Body.String())
	})
}

func TestGet_LoadsDespiteCancelledCaller(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := responsecache.New(time.Now).Get(ctx, sheltersKey, func(ctx context.Context) (any, error) {
		return "content", ctx.Err()
	})

	assert.NoError(t, err)
}

func TestGet_ServesStaleResponseWhenReloadFails(t *testing.T) {
	now := time.Date(2027, 1, 10, 17, 0, 0, 0, time.UTC)
	cache := responsecache.New(func() time.Time { return now })
	etag := serve(t, cache, sheltersKey, loadValue("old")).Header().Get("ETag")
	now = now.Add(time.Minute)

	full := serve(t, cache, sheltersKey, loadError(errDatabaseDown))
	conditional := serve(t, cache, sheltersKey, loadError(errDatabaseDown), "If-None-Match", etag)

	assert.Equal(t, `"old"`, full.Body.String())
	assert.Equal(t, "2027-01-10T17:00:00Z", full.Header().Get(responsecache.StaleSinceHeader))
	assert.Equal(t, http.StatusNotModified, conditional.Code)
	assert.Equal(t, "2027-01-10T17:00:00Z", conditional.Header().Get(responsecache.StaleSinceHeader))
}

// newStaleCache returns a cache whose reload of sheltersKey failed age ago. Call it in synctest.Test.
func newStaleCache(t *testing.T, age time.Duration) *responsecache.Cache {
	t.Helper()
	var offset time.Duration
	cache := responsecache.New(func() time.Time { return time.Now().Add(offset) })
	serve(t, cache, sheltersKey, loadValue("old"))
	cache.Invalidate()
	serve(t, cache, sheltersKey, loadError(errDatabaseDown))
	offset = age
	return cache
}

func TestGet_DoesNotAwaitRetryOfFailedLoad(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		cache := newStaleCache(t, time.Second)
		release := make(chan struct{})
		defer close(release)

		recorder := serve(t, cache, sheltersKey, func(context.Context) (any, error) {
			<-release
			return "new", nil
		})

		assert.Equal(t, `"old"`, recorder.Body.String())
	})
}

func TestGet_RecoversFromStaleResponse(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		cache := newStaleCache(t, time.Second)

		serve(t, cache, sheltersKey, loadValue("old"))
		synctest.Wait()

		assert.Empty(t, serve(t, cache, sheltersKey, loadValue("old")).Header().Get(responsecache.StaleSinceHeader))
	})
}

func TestGet_AwaitsLoadLongAfterFailure(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		cache := newStaleCache(t, time.Minute)

		recorder := serve(t, cache, sheltersKey, loadValue("new"))

		assert.Equal(t, `"new"`, recorder.Body.String())
	})
}

func TestGet_ReturnsPanicOfLoadAsError(t *testing.T) {
	_, err := responsecache.New(time.Now).Get(t.Context(), sheltersKey, func(context.Context) (any, error) { panic("defect") })

	assert.ErrorContains(t, err, "panic: defect")
}

func TestGet_FailsWithoutEarlierResponse(t *testing.T) {
	_, err := responsecache.New(time.Now).Get(t.Context(), sheltersKey, loadError(errDatabaseDown))

	assert.ErrorIs(t, err, errDatabaseDown)
}

func TestGet_NeverFallsBackToRemovedContent(t *testing.T) {
	cache := responsecache.New(time.Now)
	key := responsecache.Key{Name: "broadcast", Parameter: "id"}
	serve(t, cache, key, loadValue("published"))
	cache.Invalidate()
	notFound := &apperror.Error{Message: "broadcast was withdrawn"}

	_, definiteErr := cache.Get(t.Context(), key, loadError(notFound))
	_, laterErr := cache.Get(t.Context(), key, loadError(errDatabaseDown))

	require.ErrorIs(t, definiteErr, notFound)
	assert.ErrorIs(t, laterErr, errDatabaseDown)
}

func TestGet_ClientChosenKeysEvictOnlyEachOther(t *testing.T) {
	now := time.Now()
	cache := responsecache.New(func() time.Time { return now })
	serve(t, cache, sheltersKey, loadValue("cached"))

	for index := range 1000 {
		serve(t, cache, responsecache.Key{Name: "broadcasts", Parameter: strconv.Itoa(index)}, loadValue("cached"))
	}

	oldestKey := responsecache.Key{Name: "broadcasts", Parameter: "0"}
	assert.Equal(t, `"cached"`, serve(t, cache, sheltersKey, loadValue("reloaded")).Body.String())
	assert.Equal(t, `"reloaded"`, serve(t, cache, oldestKey, loadValue("reloaded")).Body.String())
}
