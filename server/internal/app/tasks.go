package app

import (
	"context"
	"errors"
	"time"

	"machikoe/server/internal/feed"
	"machikoe/server/internal/httpapi"
	"machikoe/server/internal/idempotency"
	"machikoe/server/internal/jobs"
	"machikoe/server/internal/push"
	"machikoe/server/internal/throttle"
)

func listPeriodicTasks(server *httpapi.Server) []jobs.PeriodicTask {
	return []jobs.PeriodicTask{
		{Name: "send-pending-push", Interval: push.RetryInterval, Run: server.Outbox.SendPending},
		{Name: "refresh-weather", Interval: feed.CheckInterval, Run: server.Weather.RefreshIfDue},
		{Name: "refresh-outages", Interval: feed.CheckInterval, Run: server.Outages.RefreshIfDue},
		{Name: "delete-expired", Interval: time.Hour, RetryCount: 3, Run: func(ctx context.Context) error {
			return deleteExpired(ctx, server)
		}},
	}
}

// deleteExpired applies every retention period.
func deleteExpired(ctx context.Context, server *httpapi.Server) error {
	now := server.Now()
	return errors.Join(
		server.Analytics.DeleteExpired(ctx),
		server.Staff.DeleteExpired(ctx),
		throttle.DeleteExpired(ctx, server.DB, now),
		idempotency.DeleteExpired(ctx, server.DB, now),
		server.Files.DeleteAbandonedUploads(now),
	)
}
