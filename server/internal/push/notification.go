// Package push stores the notifications of published broadcasts and hands them to a Sender.
package push

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"machikoe/server/internal/language"
	"machikoe/server/internal/postgres"
)

const (
	// listDuration is how long a notification that is not pinned stays in the list.
	listDuration = 24 * time.Hour
	maxListCount = 100
)

// Priority separates an alarm from news that must not sound like one, such as a lifted order.
type Priority string

// The values of NotificationPriority in openapi.yaml.
const (
	PriorityAlarm  Priority = "alarm"
	PriorityNormal Priority = "normal"
)

// Text is what a device displays.
type Text struct {
	Title string `json:"title"`
	Body  string `json:"body"`
}

// Draft is the content of a notification.
type Draft struct {
	BroadcastID uuid.UUID
	Category    string
	Priority    Priority
	// Texts must have a Japanese entry.
	Texts map[language.Code]Text
	// IsPinned keeps the notification in the list beyond 24 hours, as an active order needs.
	IsPinned bool
	// CarriesOrderState attaches the active evacuation orders to the live event.
	CarriesOrderState bool
}

// Notification is one delivery of a published broadcast.
type Notification struct {
	ID uuid.UUID
	Draft
	CreatedAt time.Time
}

// GetText returns the text in the given language, or in Japanese without a translation.
func (n Notification) GetText(code language.Code) Text {
	if text, ok := n.Texts[code]; ok {
		return text
	}
	return n.Texts[language.Japanese]
}

const selectActiveNotifications = `
	SELECT id, broadcast_id, category, priority, texts, is_pinned, carries_order_state, created_at
	FROM push_notifications
	WHERE revoked_at IS NULL`

// ErrNotFound reports a notification that does not exist or has been revoked.
var ErrNotFound = errors.New("push notification not found")

// GetNotification returns the notification with the given id, or ErrNotFound.
func GetNotification(ctx context.Context, db postgres.Querier, id uuid.UUID) (Notification, error) {
	notifications, err := queryNotifications(ctx, db, selectActiveNotifications+` AND id = $1`, id)
	if err != nil {
		return Notification{}, err
	}
	if len(notifications) == 0 {
		return Notification{}, ErrNotFound
	}
	return notifications[0], nil
}

// ListNotifications returns, newest first, the pinned notifications and those of the last 24
// hours. It includes pending ones, so a device that synchronises needs no Sender.
func ListNotifications(ctx context.Context, db postgres.Querier, now time.Time) ([]Notification, error) {
	return queryNotifications(ctx, db, `
		SELECT * FROM (`+selectActiveNotifications+` AND (is_pinned OR created_at > $1)
			ORDER BY is_pinned DESC, category = 'emergency' DESC, created_at DESC
			LIMIT $2
		) AS listed
		ORDER BY created_at DESC, id DESC`,
		now.Add(-listDuration), maxListCount)
}

func queryNotifications(ctx context.Context, db postgres.Querier, sql string, args ...any) ([]Notification, error) {
	rows, _ := db.Query(ctx, sql, args...) // CollectRows returns the error.
	notifications, err := pgx.CollectRows(rows, pgx.RowToStructByName[Notification])
	if err != nil {
		return nil, fmt.Errorf("query push notifications: %w", err)
	}
	return notifications, nil
}
