-- +goose Up
-- Append-only. The active orders are the result of replaying it by revision.
CREATE TABLE evacuation_actions (
    revision     bigint PRIMARY KEY,
    kind         text NOT NULL CHECK (kind IN ('issue', 'lower', 'lift', 'retract')),
    level        integer NOT NULL,
    hazard       text NOT NULL CHECK (hazard IN ('flood', 'landslide', 'earthquake')),
    district_ids text[] NOT NULL CHECK (cardinality(district_ids) > 0),
    broadcast_id uuid NOT NULL UNIQUE REFERENCES broadcasts (id),
    created_at   timestamptz NOT NULL,
    CHECK (CASE WHEN kind IN ('issue', 'lower') THEN level BETWEEN 3 AND 5 ELSE level = 0 END)
);

-- +goose Down
DROP TABLE evacuation_actions;
