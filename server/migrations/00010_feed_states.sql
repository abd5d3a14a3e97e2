-- +goose Up
CREATE TABLE feed_states (
    name text PRIMARY KEY,
    -- json, not jsonb: provider text may contain \u0000, which jsonb refuses.
    data json NOT NULL,
    attempted_at timestamptz NOT NULL,
    fetched_at timestamptz,
    failing_since timestamptz
);

-- +goose Down
DROP TABLE feed_states;
