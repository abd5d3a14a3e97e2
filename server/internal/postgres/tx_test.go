package postgres_test

import (
	"context"
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/postgres"
	"machikoe/server/internal/postgres/postgrestest"
)

func TestInTx_RollsBackAndSkipsCallbacksOnError(t *testing.T) {
	db := postgrestest.NewDB(t)
	workErr := errors.New("work failed")

	err := db.InTx(t.Context(), func(tx *postgres.Tx) error {
		_, err := tx.Exec(t.Context(), `CREATE TABLE example ()`)
		require.NoError(t, err)
		tx.AfterCommit(func(context.Context) { t.Error("callback ran after a rollback") })
		return workErr
	})

	require.ErrorIs(t, err, workErr)
	_, err = db.Exec(t.Context(), `SELECT FROM example`)
	assert.ErrorContains(t, err, "does not exist")
}

func TestInTx_RunsCallbacksInOrder(t *testing.T) {
	db := postgrestest.NewDB(t)
	var calls []string

	err := db.InTx(t.Context(), func(tx *postgres.Tx) error {
		tx.AfterCommit(func(context.Context) { calls = append(calls, "first") })
		tx.AfterCommit(func(context.Context) { calls = append(calls, "second") })
		return nil
	})

	require.NoError(t, err)
	assert.Equal(t, []string{"first", "second"}, calls)
}

func TestInTx_RunsCallbacksAfterCallerCancels(t *testing.T) {
	db := postgrestest.NewDB(t)
	ctx, cancel := context.WithCancel(t.Context())
	callbackErr := errors.New("callback did not run")

	err := db.InTx(ctx, func(tx *postgres.Tx) error {
		tx.AfterCommit(func(ctx context.Context) { callbackErr = ctx.Err() })
		cancel()
		return nil
	})

	require.NoError(t, err)
	assert.NoError(t, callbackErr)
}

func TestIsUnavailable_AcceptsTerminatedConnection(t *testing.T) {
	db := postgrestest.NewDB(t)

	_, err := db.Exec(t.Context(), `SELECT pg_terminate_backend(pg_backend_pid())`)

	assert.True(t, postgres.IsUnavailable(err), "error: %v", err)
}

func TestIsUnavailable_RejectsSyntaxError(t *testing.T) {
	db := postgrestest.NewDB(t)

	_, err := db.Exec(t.Context(), `NOT SQL`)

	require.Error(t, err)
	assert.False(t, postgres.IsUnavailable(err))
}

func TestCheckMigrated_ReportsPendingMigration(t *testing.T) {
	db := postgrestest.NewDB(t)
	_, err := db.Exec(t.Context(), `DELETE FROM goose_db_version WHERE version_id = (SELECT max(version_id) FROM goose_db_version)`)
	require.NoError(t, err)

	err = db.CheckMigrated(t.Context())

	assert.ErrorContains(t, err, "machikoe migrate")
}
