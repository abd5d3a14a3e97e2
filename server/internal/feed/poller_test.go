package feed_test

import (
	"context"
	"errors"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/change"
	"machikoe/server/internal/feed"
	"machikoe/server/internal/feed/feedtest"
)

const (
	interval = 5 * time.Minute
	maxAge   = 6 * time.Minute
)

type reading struct{ Value int64 }

// fixture is a provider whose value and availability a test controls.
type fixture struct {
	*feedtest.Environment
	value      atomic.Int64
	isFailing  atomic.Bool
	fetchCount atomic.Int64
}

func setUp(t *testing.T) (*fixture, *feed.Poller[reading]) {
	t.Parallel()
	f := &fixture{Environment: feedtest.New(t)}
	return f, f.newPoller(t)
}

func (f *fixture) newPoller(t *testing.T) *feed.Poller[reading] {
	poller := feed.NewPoller(f.Dependencies, feed.Definition[reading]{
		Name:     "test",
		Resource: change.Outages,
		Interval: interval,
		MaxAge:   maxAge,
		Fetch: func(_ context.Context, previous reading) (reading, error) {
			f.fetchCount.Add(1)
			if f.isFailing.Load() {
				return previous, errors.New("provider is down")
			}
			return reading{f.value.Load()}, nil
		},
		GetContent: func(data reading) any { return data },
	})
	t.Cleanup(poller.Close)
	return poller
}

func TestGet_FetchesOnceForConcurrentRequestsOnTwoInstances(t *testing.T) {
	f, poller := setUp(t)
	instances := []*feed.Poller[reading]{poller, f.newPoller(t)}

	var requests sync.WaitGroup
	for index := range 100 {
		requests.Go(func() {
			_, err := instances[index%2].Get(t.Context())
			assert.NoError(t, err)
		})
	}
	requests.Wait()

	require.NoError(t, poller.RefreshIfDue(t.Context()))
	assert.EqualValues(t, 1, f.fetchCount.Load())
}

func TestRefreshIfDue_ObservesInterval(t *testing.T) {
	for elapsedTime, expectedFetchCount := range map[time.Duration]int{interval - time.Second: 1, interval: 2} {
		t.Run(elapsedTime.String(), func(t *testing.T) {
			f, poller := setUp(t)
			require.NoError(t, poller.Refresh(t.Context()))
			f.AdvanceClock(elapsedTime)

			require.NoError(t, poller.RefreshIfDue(t.Context()))

			assert.EqualValues(t, expectedFetchCount, f.fetchCount.Load())
		})
	}
}

func TestGet_CachesFailureForOneMinute(t *testing.T) {
	for elapsedTime, expected := range map[time.Duration]feed.Health{
		59 * time.Second: feed.HealthFailing,
		time.Minute:      feed.HealthCurrent,
	} {
		t.Run(elapsedTime.String(), func(t *testing.T) {
			f, poller := setUp(t)
			f.isFailing.Store(true)
			require.NoError(t, poller.Refresh(t.Context()))
			f.isFailing.Store(false)
			f.AdvanceClock(elapsedTime)

			_, err := poller.Get(t.Context())

			require.NoError(t, err)
			// Get stops waiting after a timeout. RefreshIfDue joins its refresh, and is not due itself.
			require.NoError(t, poller.RefreshIfDue(t.Context()))
			state, err := poller.GetStored(t.Context())
			require.NoError(t, err)
			assert.Equal(t, expected, state.Health)
		})
	}
}

func TestGetStored_IsStaleBeyondMaxAge(t *testing.T) {
	f, poller := setUp(t)
	require.NoError(t, poller.Refresh(t.Context()))
	f.AdvanceClock(maxAge + time.Second)

	state, err := poller.GetStored(t.Context())

	require.NoError(t, err)
	assert.Equal(t, feed.HealthStale, state.Health)
}

func TestRefresh_KeepsTimeOfFirstConsecutiveFailure(t *testing.T) {
	f, poller := setUp(t)
	f.isFailing.Store(true)
	require.NoError(t, poller.Refresh(t.Context()))
	f.AdvanceClock(interval)

	require.NoError(t, poller.Refresh(t.Context()))

	state, err := poller.GetStored(t.Context())
	require.NoError(t, err)
	assert.WithinDuration(t, feedtest.StartTime, *state.FailingSince, 0)
}

func TestRefresh_AnnouncesOnlyChanges(t *testing.T) {
	for name, testCase := range map[string]struct {
		modify        func(*fixture)
		expectedCount int
	}{
		"same content": {func(*fixture) {}, 0},
		"new content":  {func(f *fixture) { f.value.Store(1) }, 1},
		"new failure":  {func(f *fixture) { f.isFailing.Store(true) }, 1},
	} {
		t.Run(name, func(t *testing.T) {
			f, poller := setUp(t)
			require.NoError(t, poller.Refresh(t.Context()))
			initialCount := f.CountAnnouncements()
			testCase.modify(f)

			require.NoError(t, poller.Refresh(t.Context()))
			require.NoError(t, poller.Refresh(t.Context()))

			assert.Equal(t, testCase.expectedCount, f.CountAnnouncements()-initialCount)
		})
	}
}
