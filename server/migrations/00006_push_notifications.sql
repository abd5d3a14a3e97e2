-- +goose Up
CREATE TABLE push_notifications (
    id                  uuid PRIMARY KEY,
    broadcast_id        uuid NOT NULL UNIQUE,
    category            text NOT NULL,
    priority            text NOT NULL CHECK (priority IN ('alarm', 'normal')),
    texts               jsonb NOT NULL,
    is_pinned           boolean NOT NULL,
    carries_order_state boolean NOT NULL,
    created_at          timestamptz NOT NULL,
    sent_at             timestamptz,
    revoked_at          timestamptz
);

CREATE INDEX push_notifications_created_at ON push_notifications (created_at);
CREATE INDEX push_notifications_pinned ON push_notifications (created_at) WHERE is_pinned;

-- One row per server instance that wrote the notification to its sockets.
CREATE TABLE push_deliveries (
    notification_id uuid NOT NULL REFERENCES push_notifications ON DELETE CASCADE,
    instance_id     uuid NOT NULL,
    device_count    integer NOT NULL,
    PRIMARY KEY (notification_id, instance_id)
);

-- +goose Down
DROP TABLE push_deliveries;
DROP TABLE push_notifications;
