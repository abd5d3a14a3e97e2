-- +goose Up
CREATE TABLE analytics_events (
    device_id uuid NOT NULL,
    screen text NOT NULL,
    language text NOT NULL,
    -- Truncated to the hour, so that a row cannot be matched to a proxy's access log.
    occurred_at timestamptz NOT NULL
);

CREATE INDEX analytics_events_occurred_at ON analytics_events (occurred_at);

-- +goose Down
DROP TABLE analytics_events;
