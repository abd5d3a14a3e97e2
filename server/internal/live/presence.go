package live

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"machikoe/server/internal/postgres"
)

const (
	reportInterval = 2 * time.Second
	// reportLifetime is how long the last report of a crashed instance still counts.
	reportLifetime = 10 * time.Second
)

// Presence shares the connection count of this instance with the others.
type Presence struct {
	DB         *postgres.DB
	Hub        *Hub
	InstanceID uuid.UUID
}

// CountConnectedDevices returns the connections of all running instances.
func (p Presence) CountConnectedDevices(ctx context.Context) (int, error) {
	var otherCount int
	err := p.DB.QueryRow(ctx, `
		SELECT coalesce(sum(connection_count), 0) FROM server_instances
		WHERE id <> $1 AND reported_at > now() - $2::interval`, p.InstanceID, reportLifetime).Scan(&otherCount)
	if err != nil {
		return 0, fmt.Errorf("count connections of other instances: %w", err)
	}
	return otherCount + p.Hub.ConnectionCount(), nil
}

// Run reports the connection count until ctx ends.
func (p Presence) Run(ctx context.Context) {
	for waitFor(ctx, reportInterval) {
		if err := p.report(ctx); err != nil {
			// The listener already warns when the database is unreachable.
			slog.DebugContext(ctx, "connection count not reported", "error", err)
		}
	}
}

func (p Presence) report(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, reportLifetime)
	defer cancel()
	_, err := p.DB.Exec(ctx, `
		WITH expired AS (DELETE FROM server_instances WHERE id <> $1 AND reported_at < now() - $3::interval)
		INSERT INTO server_instances (id, connection_count, reported_at) VALUES ($1, $2, now())
		ON CONFLICT (id) DO UPDATE SET connection_count = $2, reported_at = now()`,
		p.InstanceID, p.Hub.ConnectionCount(), reportLifetime)
	return err
}
