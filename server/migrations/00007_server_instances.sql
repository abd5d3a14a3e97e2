-- +goose Up
-- Unlogged: every instance rewrites its row within seconds.
CREATE UNLOGGED TABLE server_instances (
    id               uuid PRIMARY KEY,
    connection_count integer NOT NULL,
    reported_at      timestamptz NOT NULL
);

-- +goose Down
DROP TABLE server_instances;
