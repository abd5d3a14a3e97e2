-- +goose Up
CREATE TABLE audit_log (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sequence_number bigint NOT NULL UNIQUE GENERATED ALWAYS AS IDENTITY,
    occurred_at timestamptz NOT NULL DEFAULT now(),
    -- The actor is copied, not referenced: an entry outlives any account change.
    actor_id uuid,
    actor_email text NOT NULL,
    action text NOT NULL,
    subject_id text NOT NULL,
    summary text NOT NULL
);

-- +goose Down
DROP TABLE audit_log;
