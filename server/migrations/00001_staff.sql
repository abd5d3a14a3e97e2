-- +goose Up
CREATE TABLE staff_users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE CHECK (email = lower(email)),
    -- NULL until an invited user sets a password.
    password_hash text,
    role text NOT NULL CHECK (role IN ('editor', 'admin')),
    is_active boolean NOT NULL DEFAULT true,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now()
);

-- A token is valid only while its row exists, so deleting the row revokes it.
CREATE TABLE staff_sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES staff_users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);

CREATE INDEX staff_sessions_user_id ON staff_sessions (user_id);

-- Sign-in attempts, counted across instances. A key is a SHA-256 digest.
CREATE TABLE attempt_counters (
    key bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE attempt_counters;
DROP TABLE staff_sessions;
DROP TABLE staff_users;
