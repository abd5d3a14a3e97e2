-- +goose Up
CREATE TABLE idempotency_keys (
    user_id uuid NOT NULL REFERENCES staff_users ON DELETE CASCADE,
    key text NOT NULL,
    request_fingerprint bytea NOT NULL,
    response_body bytea,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, key)
);

-- +goose Down
DROP TABLE idempotency_keys;
