package push

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"machikoe/server/internal/language"
	"machikoe/server/internal/postgres"
)

const (
	// RetryInterval is how often SendPending should run.
	RetryInterval = 10 * time.Second
	// maxPendingAge keeps a restart or a restored backup from sending old alerts.
	maxPendingAge = time.Hour
	// MaxBodyLength is in code points. No notification centre displays more.
	MaxBodyLength = 1000
)

// Sender delivers a notification to devices. It may be called more than once for one notification.
type Sender interface {
	Send(ctx context.Context, notification Notification) error
}

// Outbox stores a notification in the transaction that publishes its broadcast, so that neither
// exists without the other. Its callers announce the change, which also refreshes the cached list.
type Outbox struct {
	db     *postgres.DB
	sender Sender
	now    func() time.Time
}

// NewOutbox returns an Outbox that sends through sender.
func NewOutbox(db *postgres.DB, sender Sender, now func() time.Time) *Outbox {
	return &Outbox{db: db, sender: sender, now: now}
}

// Enqueue stores a pending notification and sends it after tx commits. A failed send does not
// fail the write: SendPending retries it.
func (o *Outbox) Enqueue(ctx context.Context, tx *postgres.Tx, draft Draft) error {
	if _, ok := draft.Texts[language.Japanese]; !ok {
		return fmt.Errorf("push notification of broadcast %s has no Japanese text", draft.BroadcastID)
	}
	id, err := uuid.NewV7()
	if err != nil {
		return fmt.Errorf("generate push notification id: %w", err)
	}
	draft.Texts = truncateBodies(draft.Texts)
	notification := Notification{ID: id, Draft: draft, CreatedAt: o.now()}

	_, err = tx.Exec(ctx, `
		INSERT INTO push_notifications
			(id, broadcast_id, category, priority, texts, is_pinned, carries_order_state, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
		id, draft.BroadcastID, draft.Category, draft.Priority, draft.Texts, draft.IsPinned,
		draft.CarriesOrderState, notification.CreatedAt)
	if err != nil {
		return fmt.Errorf("insert push notification: %w", err)
	}

	tx.AfterCommit(func(ctx context.Context) {
		if err := o.sendNotification(ctx, notification); err != nil {
			slog.ErrorContext(ctx, "push notification stays pending", "id", id, "error", err)
		}
	})
	return nil
}

// Revoke removes the notifications of withdrawn or superseded broadcasts from the list, and
// cancels those that are still pending.
func (o *Outbox) Revoke(ctx context.Context, tx *postgres.Tx, broadcastIDs ...uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		UPDATE push_notifications SET revoked_at = $2, is_pinned = false
		WHERE broadcast_id = ANY($1) AND revoked_at IS NULL`, broadcastIDs, o.now())
	if err != nil {
		return fmt.Errorf("revoke push notifications: %w", err)
	}
	return nil
}

// Restore lists and pins the revoked notifications of orders that are active again.
func (o *Outbox) Restore(ctx context.Context, tx *postgres.Tx, broadcastIDs ...uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		UPDATE push_notifications SET revoked_at = NULL, is_pinned = true
		WHERE broadcast_id = ANY($1)`, broadcastIDs)
	if err != nil {
		return fmt.Errorf("restore push notifications: %w", err)
	}
	return nil
}

// UpdateTexts corrects the text for devices that have yet to synchronise. It sends nothing.
func (o *Outbox) UpdateTexts(ctx context.Context, tx *postgres.Tx, broadcastID uuid.UUID, texts map[language.Code]Text) error {
	_, err := tx.Exec(ctx, `UPDATE push_notifications SET texts = $2 WHERE broadcast_id = $1`,
		broadcastID, truncateBodies(texts))
	if err != nil {
		return fmt.Errorf("update push notification texts: %w", err)
	}
	return nil
}

// SendPending sends, oldest first, the notifications that a crash or a failed send left pending
// and that are less than an hour old.
func (o *Outbox) SendPending(ctx context.Context) error {
	notifications, err := queryNotifications(ctx, o.db,
		selectActiveNotifications+` AND sent_at IS NULL AND created_at > $1 ORDER BY created_at, id`,
		o.now().Add(-maxPendingAge))
	for _, notification := range notifications {
		err = errors.Join(err, o.sendNotification(ctx, notification))
	}
	return err
}

func (o *Outbox) sendNotification(ctx context.Context, notification Notification) error {
	if err := o.sender.Send(ctx, notification); err != nil {
		return fmt.Errorf("send push notification %s: %w", notification.ID, err)
	}
	_, err := o.db.Exec(ctx, `UPDATE push_notifications SET sent_at = $2 WHERE id = $1`, notification.ID, o.now())
	if err != nil {
		return fmt.Errorf("mark push notification %s as sent: %w", notification.ID, err)
	}
	return nil
}

func truncateBodies(texts map[language.Code]Text) map[language.Code]Text {
	truncated := make(map[language.Code]Text, len(texts))
	for code, text := range texts {
		if body := []rune(text.Body); len(body) > MaxBodyLength {
			text.Body = string(body[:MaxBodyLength-1]) + "…"
		}
		truncated[code] = text
	}
	return truncated
}
