-- +goose Up
CREATE TABLE hazard_maps (
    id uuid PRIMARY KEY,
    kind text NOT NULL CHECK (kind IN ('landslide', 'earthquake')),
    version integer NOT NULL,
    file_name text NOT NULL UNIQUE,
    file_type text NOT NULL CHECK (file_type IN ('pdf', 'image')),
    size_bytes bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    -- A deleted row stays, so that its version is never given to another file that a device could mistake for its saved one.
    is_deleted boolean NOT NULL DEFAULT false,
    UNIQUE (kind, version)
);

-- +goose Down
DROP TABLE hazard_maps;
