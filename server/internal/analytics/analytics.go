// Package analytics stores anonymous screen views: a random device id, a
// screen name, a language and the hour. It never sees an address or a location.
package analytics

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/time/rate"

	"machikoe/server/internal/language"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/validation"
)

const (
	retention         = 90 * 24 * time.Hour
	staffScreenPrefix = "Staff"

	// The endpoint is anonymous, so its share of the database is bounded.
	maxEventsPerSecond = 50
	maxEventBurst      = 2000
)

// Event is one screen view.
type Event struct {
	DeviceID uuid.UUID     `validate:"required"`
	Screen   string        `validate:"required,max=40,printascii"`
	Language language.Code `validate:"language"`
}

// Batch is the input of Record.
type Batch struct {
	Items []Event `validate:"min=1,max=50,dive"`
}

// Service implements the package's operations.
type Service struct {
	db      *postgres.DB
	now     func() time.Time
	limiter *rate.Limiter
}

// NewService returns a Service with its own rate limit.
func NewService(db *postgres.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now, limiter: rate.NewLimiter(maxEventsPerSecond, maxEventBurst)}
}

// Record stores the events of resident screens. Above the rate limit it drops
// the batch, so that a town opening the app at once does not delay an alert.
func (s *Service) Record(ctx context.Context, batch Batch) error {
	if err := validation.Check(batch); err != nil {
		return err
	}
	now := s.now()
	if !s.limiter.AllowN(now, len(batch.Items)) {
		return nil
	}

	var rows [][]any
	for _, event := range batch.Items {
		if !strings.HasPrefix(event.Screen, staffScreenPrefix) {
			rows = append(rows, []any{event.DeviceID, event.Screen, event.Language, now.Truncate(time.Hour)})
		}
	}
	_, err := s.db.CopyFrom(ctx, pgx.Identifier{"analytics_events"},
		[]string{"device_id", "screen", "language", "occurred_at"}, pgx.CopyFromRows(rows))
	if err != nil {
		return fmt.Errorf("insert analytics events: %w", err)
	}
	return nil
}

// DeleteExpired removes the events that are older than the retention period.
func (s *Service) DeleteExpired(ctx context.Context) error {
	if _, err := s.db.Exec(ctx, `DELETE FROM analytics_events WHERE occurred_at < $1`, s.now().Add(-retention)); err != nil {
		return fmt.Errorf("delete expired analytics events: %w", err)
	}
	return nil
}
