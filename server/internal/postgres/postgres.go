// Package postgres provides the connection pool, transactions and migrations.
// The SQL itself lives in the package of each subject.
package postgres

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	defaultMaxConnections = 16
	defaultConnectTimeout = 5 * time.Second
	// defaultPingTimeout leaves a request the time to replace an idle connection that has died
	// without a reset.
	defaultPingTimeout = 2 * time.Second
)

// defaultSessionSettings make PostgreSQL release the locks of an instance that has frozen or lost
// its network. With PostgreSQL's own defaults, the other instances could wait hours to issue an order.
var defaultSessionSettings = map[string]string{
	// A feed refresh holds its transaction open for up to 40 s.
	"idle_in_transaction_session_timeout": "60s",
	"tcp_keepalives_idle":                 "15",
	"tcp_keepalives_interval":             "5",
	"tcp_keepalives_count":                "3",
}

// Querier is the subset of pgx that both DB and Tx implement.
type Querier interface {
	Exec(ctx context.Context, sql string, args ...any) (pgconn.CommandTag, error)
	Query(ctx context.Context, sql string, args ...any) (pgx.Rows, error)
	QueryRow(ctx context.Context, sql string, args ...any) pgx.Row
}

// DB is a connection pool.
type DB struct {
	*pgxpool.Pool
}

// Open connects to databaseURL and verifies the connection. Its error names
// the address and omits the password.
func Open(ctx context.Context, databaseURL string) (*DB, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if !strings.Contains(databaseURL, "pool_max_conns") {
		config.MaxConns = defaultMaxConnections
	}
	if config.ConnConfig.ConnectTimeout == 0 {
		config.ConnConfig.ConnectTimeout = defaultConnectTimeout
	}
	if config.PingTimeout == 0 {
		config.PingTimeout = defaultPingTimeout
	}
	for name, value := range defaultSessionSettings {
		if _, isSet := config.ConnConfig.RuntimeParams[name]; !isSet {
			config.ConnConfig.RuntimeParams[name] = value
		}
	}

	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		// pgx reports one line per resolved address; the last has the cause.
		lines := strings.Split(err.Error(), "\n")
		return nil, fmt.Errorf("cannot connect to PostgreSQL at %s:%d (DATABASE_URL): %s",
			config.ConnConfig.Host, config.ConnConfig.Port, strings.TrimSpace(lines[len(lines)-1]))
	}
	return &DB{Pool: pool}, nil
}
