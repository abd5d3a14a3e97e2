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

	conn *pgx.Conn
}

func (l *listener) connect(ctx context.Context) error {
	config := l.db.Config().ConnConfig // A copy.
	config.RuntimeParams["application_name"] = "machikoe-listener"
	conn, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return fmt.Errorf("connect for LISTEN: %w", err)
	}
	listenCtx, cancel := context.WithTimeout(ctx, idleTimeout)
	defer cancel()
	if _, err := conn.Exec(listenCtx, "LISTEN "+change.Channel+"; LISTEN "+push.Channel); err != nil {
		_ = conn.Close(listenCtx)
		return fmt.Errorf("execute LISTEN: %w", err)
	}
	l.conn = conn
	return nil
}

// run receives, and reconnects after every failure, until ctx ends.
func (l *listener) run(ctx context.Context) {
	for {
		err := l.receive(ctx)
		_ = l.conn.Close(ctx)
		if ctx.Err() != nil {
			return
		}
		slog.WarnContext(ctx, "LISTEN interrupted", "error", err)
		for l.connect(ctx) != nil {
			if !waitFor(ctx, reconnectDelay) {
				return
			}
		}
		slog.InfoContext(ctx, "LISTEN restored")
		l.onReconnect()
	}
}

func (l *listener) receive(ctx context.Context) error {
	for {
		waitCtx, cancel := context.WithTimeout(ctx, idleTimeout)
		notification, err := l.conn.WaitForNotification(waitCtx)
		cancel()
		if err == nil {
			l.onNotification(notification)
			continue
		}
		// The probe tells a quiet connection from one that has died, with or without a reset.
		pingCtx, cancel := context.WithTimeout(ctx, idleTimeout)
		pingErr := l.conn.Ping(pingCtx)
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
