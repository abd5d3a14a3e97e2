package live

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"machikoe/server/internal/change"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/push"
)

const (
	// idleTimeout is the silence after which the connection is probed, and the probe's own timeout.
	idleTimeout    = 5 * time.Second
	reconnectDelay = 500 * time.Millisecond
)

// listener receives the NOTIFY messages of all instances on a connection outside the pool.
type listener struct {
	db             *postgres.DB
	onNotification func(notification *pgconn.Notification)
	// onReconnect runs once LISTEN is active again. Messages of the interruption are lost.
	onReconnect func()
}

func (l listener) connect(ctx context.Context) (*pgx.Conn, error) {
	conn, err := pgx.ConnectConfig(ctx, l.db.Config().ConnConfig)
	if err != nil {
		return nil, fmt.Errorf("connect for LISTEN: %w", err)
	}
	listenCtx, cancel := context.WithTimeout(ctx, idleTimeout)
	defer cancel()
	if _, err := conn.Exec(listenCtx, "LISTEN "+change.Channel+"; LISTEN "+push.Channel); err != nil {
		_ = conn.Close(listenCtx)
		return nil, fmt.Errorf("execute LISTEN: %w", err)
	}
	return conn, nil
}

// run receives on conn, and on its replacements, until ctx ends.
func (l listener) run(ctx context.Context, conn *pgx.Conn) {
	for {
		err := l.receive(ctx, conn)
		_ = conn.Close(ctx)
		if ctx.Err() != nil {
			return
		}
		slog.WarnContext(ctx, "LISTEN interrupted", "error", err)
		if conn = l.reconnect(ctx); conn == nil {
			return
		}
		slog.InfoContext(ctx, "LISTEN restored")
		l.onReconnect()
	}
}

// reconnect returns nil only when ctx has ended.
func (l listener) reconnect(ctx context.Context) *pgx.Conn {
	for waitFor(ctx, reconnectDelay) {
		if conn, err := l.connect(ctx); err == nil {
			return conn
		}
	}
	return nil
}

func (l listener) receive(ctx context.Context, conn *pgx.Conn) error {
	for {
		waitCtx, cancel := context.WithTimeout(ctx, idleTimeout)
		notification, err := conn.WaitForNotification(waitCtx)
		cancel()
		if err == nil {
			l.onNotification(notification)
			continue
		}
		// The probe tells a quiet connection from one that has died, with or without a reset.
		pingCtx, cancel := context.WithTimeout(ctx, idleTimeout)
		pingErr := conn.Ping(pingCtx)
		cancel()
		if pingErr != nil {
			return fmt.Errorf("wait for notification: %w; ping: %w", err, pingErr)
		}
	}
}

// waitFor reports whether delay has passed before ctx ended.
func waitFor(ctx context.Context, delay time.Duration) bool {
	select {
	case <-ctx.Done():
		return false
	case <-time.After(delay):
		return true
	}
}
