// Package throttle counts attempts in PostgreSQL, so that a limit holds across
// server instances and restarts, and while Redis is down.
package throttle

import (
	"context"
	"crypto/sha256"
	"fmt"
	"net/netip"
	"time"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/postgres"
)

// An IPv6 subscriber controls a whole prefix, commonly up to a /56.
const ipv6SubscriberBits = 56

// Limit allows MaxAttempts for Key in a Window that starts at the first attempt.
type Limit struct {
	Key         string
	MaxAttempts int
	Window      time.Duration
}

// Consume counts one attempt against every limit, or against none if one is
// exhausted. Call it before the guarded check, so that concurrent attempts
// cannot exceed a limit, and list the kinds of limit in a fixed order.
func Consume(ctx context.Context, db *postgres.DB, now time.Time, limits ...Limit) error {
	return db.InTx(ctx, func(tx *postgres.Tx) error {
		for _, limit := range limits {
			var attemptCount int
			var expiresAt time.Time
			err := tx.QueryRow(ctx, `
				INSERT INTO attempt_counters AS counter (key, attempt_count, expires_at) VALUES ($1, 1, $3)
				ON CONFLICT (key) DO UPDATE SET
					attempt_count = CASE WHEN counter.expires_at > $2 THEN counter.attempt_count + 1 ELSE 1 END,
					expires_at = CASE WHEN counter.expires_at > $2 THEN counter.expires_at ELSE $3 END
				RETURNING attempt_count, expires_at`,
				hashKey(limit.Key), now, now.Add(limit.Window)).Scan(&attemptCount, &expiresAt)
			if err != nil {
				return fmt.Errorf("count attempt: %w", err)
			}
			if attemptCount > limit.MaxAttempts {
				refusal := apperror.New(apperror.KindRateLimited, "too_many_attempts", "too many attempts")
				refusal.RetryAfter = expiresAt.Sub(now)
				return refusal
			}
		}
		return nil
	})
}

// Refund undoes one Consume, for limits that count only failures.
func Refund(ctx context.Context, querier postgres.Querier, limits ...Limit) error {
	for _, limit := range limits {
		_, err := querier.Exec(ctx, `
			UPDATE attempt_counters SET attempt_count = attempt_count - 1
			WHERE key = $1 AND attempt_count > 0`, hashKey(limit.Key))
		if err != nil {
			return fmt.Errorf("refund attempt: %w", err)
		}
	}
	return nil
}

// CountAttempts returns the number of attempts in the current window of key.
func CountAttempts(ctx context.Context, querier postgres.Querier, now time.Time, key string) (int, error) {
	var attemptCount int
	err := querier.QueryRow(ctx, `
		SELECT coalesce(max(attempt_count), 0) FROM attempt_counters WHERE key = $1 AND expires_at > $2`,
		hashKey(key), now).Scan(&attemptCount)
	if err != nil {
		return 0, fmt.Errorf("read attempt count: %w", err)
	}
	return attemptCount, nil
}

// DeleteExpired removes the counters whose window has ended.
func DeleteExpired(ctx context.Context, querier postgres.Querier, now time.Time) error {
	if _, err := querier.Exec(ctx, `DELETE FROM attempt_counters WHERE expires_at <= $1`, now); err != nil {
		return fmt.Errorf("delete expired attempt counters: %w", err)
	}
	return nil
}

// FormatNetwork returns the part of a Key that identifies the subscriber
// behind address.
func FormatNetwork(address netip.Addr) string {
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
	}
	return address.String()
}

func hashKey(key string) []byte {
	digest := sha256.Sum256([]byte(key))
	return digest[:]
}
