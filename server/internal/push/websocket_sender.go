package push

import (
	"context"
	"fmt"

	"machikoe/server/internal/postgres"
)

// Channel is the PostgreSQL NOTIFY channel. A payload is the id of a notification.
const Channel = "push_notifications"

// WebSocketSender is the production Sender. It has every instance, this one included, write the
// notification to its own WebSocket connections.
type WebSocketSender struct {
	DB *postgres.DB
}

// Send issues NOTIFY with the notification's id.
func (s WebSocketSender) Send(ctx context.Context, notification Notification) error {
	if _, err := s.DB.Exec(ctx, `SELECT pg_notify($1, $2)`, Channel, notification.ID.String()); err != nil {
		return fmt.Errorf("notify instances: %w", err)
	}
	return nil
}
