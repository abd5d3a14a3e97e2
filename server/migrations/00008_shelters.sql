-- +goose Up
CREATE TABLE shelters (
    id uuid PRIMARY KEY,
    name_ja text NOT NULL,
    name_kana text NOT NULL,
    -- Keyed by language code, without Japanese.
    names jsonb NOT NULL,
    address_ja text NOT NULL,
    -- An id in town.json.
    district_id text,
    type text NOT NULL CHECK (type IN ('shelter', 'base')),
    designations text[] NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    capacity integer CHECK (capacity BETWEEN 0 AND 10000),
    hazards text[] NOT NULL,
    facilities text[] NOT NULL,
    -- version and updated_at cover the columns above, so that a status change never conflicts with an edit.
    version integer NOT NULL DEFAULT 1,
    updated_at timestamptz NOT NULL,
    is_open boolean NOT NULL DEFAULT false,
    occupancy text CHECK (occupancy IN ('available', 'crowded', 'full')),
    status_updated_at timestamptz,
    CHECK (is_open OR occupancy IS NULL)
);

-- +goose Down
DROP TABLE shelters;
