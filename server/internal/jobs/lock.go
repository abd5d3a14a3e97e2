package jobs

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"machikoe/server/internal/postgres"
)

// runExclusively runs task under a PostgreSQL advisory lock, and skips it while another run holds
// the lock. The lock has its own connection: pooled ones could leave none for the tasks themselves.
func runExclusively(ctx context.Context, db *postgres.DB, task PeriodicTask) error {
	conn, err := pgx.ConnectConfig(ctx, db.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("connect for advisory lock: %w", err)
	}
	defer func() { _ = conn.Close(context.WithoutCancel(ctx)) }() // Closing releases the lock.

	var isLocked bool
	err = conn.QueryRow(ctx, `SELECT pg_try_advisory_lock(hashtextextended($1, 0))`, "jobs:"+task.Name).Scan(&isLocked)
	if err != nil {
		return fmt.Errorf("take advisory lock: %w", err)
	}
	if !isLocked {
		return nil
	}
	return task.Run(ctx)
}
