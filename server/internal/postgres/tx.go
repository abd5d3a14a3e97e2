package postgres

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
)

const (
	commitTimeout      = 10 * time.Second
	afterCommitTimeout = 10 * time.Second
)

// Tx is an open transaction.
type Tx struct {
	pgx.Tx
	afterCommit []func(context.Context)
}

// AfterCommit registers callback to run once the transaction has committed.
// Callbacks run in registration order before InTx returns, on a context that
// the caller of InTx cannot cancel. They do not run after a rollback.
func (tx *Tx) AfterCommit(callback func(context.Context)) {
	tx.afterCommit = append(tx.afterCommit, callback)
}

// Lock acquires the advisory lock for key and holds it until the transaction
// ends. It serialises work across all server instances.
func (tx *Tx) Lock(ctx context.Context, key string) error {
	if _, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock(hashtextextended($1, 0))`, key); err != nil {
		return fmt.Errorf("acquire advisory lock: %w", err)
	}
	return nil
}

// InTx runs work in a transaction. It commits if work returns nil and rolls
// back otherwise.
func (db *DB) InTx(ctx context.Context, work func(tx *Tx) error) error {
	pgxTx, err := db.Begin(ctx)
	if err != nil {
		return fmt.Errorf("begin transaction: %w", err)
	}
	defer pgxTx.Rollback(ctx) //nolint:errcheck // A no-op after Commit; on failure pgx closes the connection.

	tx := &Tx{Tx: pgxTx}
	if err := work(tx); err != nil {
		return err
	}

	// Cancelling a COMMIT leaves its outcome unknown, which would skip the
	// callbacks of a transaction that did commit.
	detachedCtx := context.WithoutCancel(ctx)
	commitCtx, cancelCommit := context.WithTimeout(detachedCtx, commitTimeout)
	defer cancelCommit()
	if err := pgxTx.Commit(commitCtx); err != nil {
		return fmt.Errorf("commit transaction: %w", err)
	}

	callbackCtx, cancelCallbacks := context.WithTimeout(detachedCtx, afterCommitTimeout)
	defer cancelCallbacks()
	for _, callback := range tx.afterCommit {
		callback(callbackCtx)
	}
	return nil
}
