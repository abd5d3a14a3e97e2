// Package jobs runs periodic tasks on asynq, and in the process itself while Redis is down.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"

	"machikoe/server/internal/postgres"
)

const (
	enqueueTimeout = 2 * time.Second
	runTimeout     = 5 * time.Minute
	// pollInterval also bounds how long asynq takes to shut down.
	pollInterval = 200 * time.Millisecond
)

// PeriodicTask is work that one of the instances does once per Interval.
type PeriodicTask struct {
	Name     string
	Interval time.Duration
	// RetryCount is how often asynq retries a failed run. Frequent tasks wait for the next run instead.
	RetryCount int
	// Run must be idempotent. It never runs concurrently with itself, on any instance.
	Run func(ctx context.Context) error
}

// Runner schedules and executes the periodic tasks of one instance.
type Runner struct {
	redis asynq.RedisConnOpt
	db    *postgres.DB
	tasks []PeriodicTask
}

// NewRunner validates redisURL without connecting, so that the server starts while Redis is down.
func NewRunner(redisURL string, db *postgres.DB, tasks []PeriodicTask) (*Runner, error) {
	redis, err := asynq.ParseRedisURI(redisURL)
	if err != nil {
		// The parser's message would repeat the URL, which may hold a password.
		return nil, errors.New("REDIS_URL must have the form redis://[:password@]host[:port][/database]")
	}
	return &Runner{redis: redis, db: db, tasks: tasks}, nil
}

// Run executes every task at once and then periodically, until ctx ends.
func (r *Runner) Run(ctx context.Context) error {
	mux := asynq.NewServeMux()
	for _, task := range r.tasks {
		mux.HandleFunc(task.Name, func(ctx context.Context, _ *asynq.Task) error { return r.runTask(ctx, task) })
	}
	server := asynq.NewServer(r.redis, asynq.Config{
		BaseContext:       func() context.Context { return ctx },
		Concurrency:       len(r.tasks),
		TaskCheckInterval: pollInterval,
		Logger:            asynqLogger{},
		LogLevel:          asynq.WarnLevel,
	})
	if err := server.Start(mux); err != nil {
		return fmt.Errorf("start asynq server: %w", err)
	}
	defer server.Shutdown()

	client := asynq.NewClient(r.redis)
	var schedules sync.WaitGroup
	for _, task := range r.tasks {
		schedules.Go(func() { r.scheduleTask(ctx, client, task) })
	}
	<-ctx.Done()
	schedules.Wait()
	return client.Close()
}

// scheduleTask replaces asynq.Scheduler, which enqueues a tick once per instance and drops it
// while Redis is down.
func (r *Runner) scheduleTask(ctx context.Context, client *asynq.Client, task PeriodicTask) {
	_ = r.runTask(ctx, task) // runTask logs the error.
	for {
		tick := time.Now().Truncate(task.Interval).Add(task.Interval)
		select {
		case <-ctx.Done():
			return
		case <-time.After(time.Until(tick)):
		}
		if err := enqueueTask(ctx, client, task, tick); err != nil && ctx.Err() == nil {
			slog.WarnContext(ctx, "running task without Redis", "task", task.Name, "error", err)
			_ = r.runTask(ctx, task)
		}
	}
}

// enqueueTask derives the task id from tick, so that Redis accepts it from one instance only.
func enqueueTask(ctx context.Context, client *asynq.Client, task PeriodicTask, tick time.Time) error {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	_, err := client.EnqueueContext(ctx, asynq.NewTask(task.Name, nil),
		asynq.TaskID(fmt.Sprintf("%s:%d", task.Name, tick.UnixMilli())),
		asynq.Retention(time.Minute),
		asynq.MaxRetry(task.RetryCount),
	)
	if errors.Is(err, asynq.ErrTaskIDConflict) {
		return nil
	}
	return err
}

func (r *Runner) runTask(ctx context.Context, task PeriodicTask) error {
	runCtx, cancel := context.WithTimeout(ctx, runTimeout)
	defer cancel()
	err := runExclusively(runCtx, r.db, task)
	if err != nil && ctx.Err() == nil {
		slog.ErrorContext(ctx, "task failed", "task", task.Name, "error", err)
	}
	return err
}
