-- +goose Up
-- The one-time codes of invitations and password resets. An account can have
-- several, so that a stranger's request cannot void the owner's code.
CREATE TABLE staff_codes (
    user_id uuid NOT NULL REFERENCES staff_users ON DELETE CASCADE,
    code_hash bytea NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, code_hash)
);

-- +goose Down
DROP TABLE staff_codes;
