// Package postgrestest gives each test its own migrated database on the
// PostgreSQL server that DATABASE_URL names (localhost by default).
package postgrestest

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"testing"

	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/postgres"
	"machikoe/server/migrations"
)

const defaultServerURL = "postgres://postgres@localhost:5432"

// NewDB returns a pool on a new database, which is dropped after the test.
func NewDB(t testing.TB) *postgres.DB {
	t.Helper()
	return Open(t, NewDatabaseURL(t))
}

// Open returns a pool on databaseURL, which is closed after the test.
func Open(t testing.TB, databaseURL string) *postgres.DB {
	t.Helper()
	db, err := postgres.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(db.Close)
	return db
}

// NewDatabaseURL creates a database and returns its URL, for tests that open
// several pools or start a server process.
func NewDatabaseURL(t testing.TB) string {
	t.Helper()
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL))
	require.NoError(t, err, "DATABASE_URL must be a postgres:// URL")
	password, _ := serverURL.User.Password()

	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      serverURL.Hostname(),
		Port:                      cmp.Or(serverURL.Port(), "5432"),
		User:                      serverURL.User.Username(),
		Password:                  password,
		Database:                  "postgres",
		Options:                   serverURL.RawQuery,
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

// migrator builds the template database that pgtestdb clones for each test.
type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.FS, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, _ *sql.DB, config pgtestdb.Config) error {
	db, err := postgres.Open(ctx, config.URL())
	if err != nil {
		return err
	}
	defer db.Close()
	return db.Migrate(ctx)
}
