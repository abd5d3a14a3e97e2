package push

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"machikoe/server/internal/postgres"
)

// Delivery is the result of one instance's writes of one notification.
type Delivery struct {
	NotificationID uuid.UUID
	InstanceID     uuid.UUID
	DeviceCount    int
}

// RecordDelivery stores delivery. A repeated send reaches the same devices, so it is not added up.
func RecordDelivery(ctx context.Context, db postgres.Querier, delivery Delivery) error {
	_, err := db.Exec(ctx, `
		INSERT INTO push_deliveries (notification_id, instance_id, device_count) VALUES ($1, $2, $3)
		ON CONFLICT (notification_id, instance_id)
		DO UPDATE SET device_count = greatest(push_deliveries.device_count, excluded.device_count)`,
		delivery.NotificationID, delivery.InstanceID, delivery.DeviceCount)
	if err != nil {
		return fmt.Errorf("record push delivery: %w", err)
	}
	return nil
}

// CountSentDevices returns, by broadcast id, the connected devices that all instances wrote the
// notification to. A broadcast whose notification has not been written has no entry.
func CountSentDevices(ctx context.Context, db postgres.Querier, broadcastIDs []uuid.UUID) (map[uuid.UUID]int, error) {
	rows, _ := db.Query(ctx, `
		SELECT broadcast_id, sum(device_count)
		FROM push_notifications JOIN push_deliveries ON notification_id = id
		WHERE broadcast_id = ANY($1)
		GROUP BY broadcast_id`, broadcastIDs) // ForEachRow returns the error.

	deviceCounts := map[uuid.UUID]int{}
	var broadcastID uuid.UUID
	var deviceCount int
	_, err := pgx.ForEachRow(rows, []any{&broadcastID, &deviceCount}, func() error {
		deviceCounts[broadcastID] = deviceCount
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("count sent devices: %w", err)
	}
	return deviceCounts, nil
}
