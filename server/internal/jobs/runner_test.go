package jobs

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/faultproxy"
	"machikoe/server/internal/jobs/redistest"
	"machikoe/server/internal/postgres/postgrestest"
)

const waitTimeout = 30 * time.Second

// runCounter counts a task's runs by where they came from.
type runCounter struct {
	queued, inProcess atomic.Int32
}

func (c *runCounter) run(ctx context.Context) error {
	if _, isQueued := asynq.GetTaskID(ctx); isQueued {
		c.queued.Add(1)
	} else {
		c.inProcess.Add(1)
	}
	return nil
}

func startRunner(t *testing.T, redisURL string, interval time.Duration) *runCounter {
	t.Helper()
	counter := &runCounter{}
	task := PeriodicTask{Name: uuid.NewString(), Interval: interval, Run: counter.run}
	runner, err := NewRunner(redisURL, postgrestest.NewDB(t), []PeriodicTask{task})
	require.NoError(t, err)
	result := make(chan error)
	go func() { result <- runner.Run(t.Context()) }()
	t.Cleanup(func() { assert.NoError(t, <-result) })
	return counter
}

func requireIncrease(t *testing.T, runCount *atomic.Int32, increase int32) {
	t.Helper()
	expectedCount := runCount.Load() + increase
	require.Eventually(t, func() bool { return runCount.Load() >= expectedCount }, waitTimeout, time.Millisecond)
}

func TestRun_RunsTaskAtStartup(t *testing.T) {
	counter := startRunner(t, redistest.Start(t).URL, 24*time.Hour)

	assert.Eventually(t, func() bool { return counter.inProcess.Load() == 1 }, waitTimeout, time.Millisecond)
}

func TestRun_QueuesLaterRuns(t *testing.T) {
	counter := startRunner(t, redistest.Start(t).URL, 100*time.Millisecond)

	requireIncrease(t, &counter.queued, 2)
}

func TestRun_KeepsRunningTasksWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	for name, mode := range faultproxy.Outages {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			redis := redistest.Start(t)
			redis.SetMode(mode)

			counter := startRunner(t, redis.URL, 100*time.Millisecond)

			// The first run is that of the start-up.
			assert.Eventually(t, func() bool { return counter.inProcess.Load() >= 2 }, waitTimeout, time.Millisecond)
			redis.SetMode(faultproxy.Forward)
		})
	}
}

func TestRun_ReturnsToQueueWhenRedisRecovers(t *testing.T) {
	t.Parallel()
	redis := redistest.Start(t)
	redis.SetMode(faultproxy.Reset)
	counter := startRunner(t, redis.URL, 100*time.Millisecond)
	requireIncrease(t, &counter.inProcess, 2)

	redis.SetMode(faultproxy.Forward)

	requireIncrease(t, &counter.queued, 1)
}

func TestRun_ContinuesAfterRedisIsFlushed(t *testing.T) {
	t.Parallel()
	redis := redistest.Start(t)
	counter := startRunner(t, redis.URL, 100*time.Millisecond)
	requireIncrease(t, &counter.queued, 1)

	redis.Flush()

	requireIncrease(t, &counter.queued, 3)
}

func TestEnqueueTask_QueuesOneTaskPerTickAcrossInstances(t *testing.T) {
	redis := asynq.RedisClientOpt{Addr: redistest.Start(t).Address}
	task, tick := PeriodicTask{Name: "refresh"}, time.Now()

	for range 2 {
		client := asynq.NewClient(redis)
		require.NoError(t, errors.Join(enqueueTask(t.Context(), client, task, tick), client.Close()))
	}

	inspector := asynq.NewInspector(redis)
	pendingTasks, err := inspector.ListPendingTasks("default")
	require.NoError(t, errors.Join(err, inspector.Close()))
	assert.Len(t, pendingTasks, 1)
}

func TestRunExclusively_SkipsTaskThatIsAlreadyRunning(t *testing.T) {
	db := postgrestest.NewDB(t)
	counter := &runCounter{}
	overlappingRun := func(ctx context.Context) error {
		return runExclusively(ctx, db, PeriodicTask{Name: "refresh", Run: counter.run})
	}

	err := runExclusively(t.Context(), db, PeriodicTask{Name: "refresh", Run: overlappingRun})

	require.NoError(t, err)
	assert.Zero(t, counter.inProcess.Load())
}

func TestNewRunner_RejectsInvalidURLWithoutRevealingIt(t *testing.T) {
	_, err := NewRunner("redis://:secret@[invalid", nil, nil)

	require.ErrorContains(t, err, "REDIS_URL")
	assert.NotContains(t, err.Error(), "secret")
}
