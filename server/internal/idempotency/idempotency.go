// Package idempotency makes a retried staff write return its first response
// instead of running twice.
package idempotency

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/validation"
)

// retention covers a local draft that waits on a device for a whole session.
const retention = 30 * 24 * time.Hour

// Request identifies one logical write.
type Request struct {
	UserID uuid.UUID
	Key    string `json:"Idempotency-Key" validate:"required,text,max=128"`
	// Fingerprint is a digest of the request's method, URL and content.
	Fingerprint []byte
	ReceivedAt  time.Time
}

// RunOnce returns the stored response to request, or calls write and stores
// its response in tx. A concurrent duplicate waits for the first to finish. A
// failed write stores nothing, so its key remains usable.
func RunOnce(ctx context.Context, tx *postgres.Tx, request Request, write func() ([]byte, error)) ([]byte, error) {
	if err := validation.Check(request); err != nil {
		return nil, err
	}
	if err := tx.Lock(ctx, "idempotency:"+request.UserID.String()+":"+request.Key); err != nil {
		return nil, err
	}

	var fingerprint, response []byte
	err := tx.QueryRow(ctx, `
		SELECT request_fingerprint, response_body FROM idempotency_keys WHERE user_id = $1 AND key = $2`,
		request.UserID, request.Key).Scan(&fingerprint, &response)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return runAndStore(ctx, tx, request, write)
	case err != nil:
		return nil, fmt.Errorf("read idempotency key: %w", err)
	case !bytes.Equal(fingerprint, request.Fingerprint):
		return nil, apperror.New(apperror.KindInvalid, "idempotency_key_reused",
			"Idempotency-Key %q was already used for a different request", request.Key)
	default:
		return response, nil
	}
}

func runAndStore(ctx context.Context, tx *postgres.Tx, request Request, write func() ([]byte, error)) ([]byte, error) {
	response, err := write()
	if err != nil {
		return nil, err
	}
	_, err = tx.Exec(ctx, `
		INSERT INTO idempotency_keys (user_id, key, request_fingerprint, response_body, created_at)
		VALUES ($1, $2, $3, $4, $5)`,
		request.UserID, request.Key, request.Fingerprint, response, request.ReceivedAt)
	if err != nil {
		return nil, fmt.Errorf("store idempotency key: %w", err)
	}
	return response, nil
}

// DeleteExpired removes the keys that are older than the retention period.
func DeleteExpired(ctx context.Context, querier postgres.Querier, now time.Time) error {
	if _, err := querier.Exec(ctx, `DELETE FROM idempotency_keys WHERE created_at < $1`, now.Add(-retention)); err != nil {
		return fmt.Errorf("delete expired idempotency keys: %w", err)
	}
	return nil
}
