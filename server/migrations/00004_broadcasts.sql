-- +goose Up
CREATE TABLE broadcasts (
    id uuid PRIMARY KEY,
    title_ja text NOT NULL,
    body_ja text NOT NULL,
    -- {"en": {"title": "...", "body": "..."}, ...}
    translations jsonb NOT NULL,
    category text NOT NULL CHECK (category IN ('emergency', 'evacuation', 'general')),
    status text NOT NULL CHECK (status IN ('draft', 'published', 'withdrawn')),
    send_push boolean NOT NULL,
    audio_file_name text NOT NULL DEFAULT '',
    audio_duration_sec double precision NOT NULL DEFAULT 0,
    -- Empty and 0 unless an evacuation order action published the broadcast.
    order_status text NOT NULL DEFAULT '',
    order_level integer NOT NULL DEFAULT 0,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    aired_at timestamptz CHECK ((aired_at IS NULL) = (status = 'draft')),
    corrected_at timestamptz,
    -- With id, the key of every list and cursor. It is constant once published.
    sort_time timestamptz NOT NULL GENERATED ALWAYS AS (coalesce(aired_at, created_at)) STORED
);

CREATE INDEX broadcasts_by_time ON broadcasts (sort_time, id);
CREATE INDEX broadcasts_by_status ON broadcasts (status, sort_time, id);
CREATE INDEX broadcasts_by_category ON broadcasts (status, category, sort_time, id);
CREATE INDEX broadcasts_withdrawn ON broadcasts (updated_at) WHERE status = 'withdrawn';
CREATE INDEX broadcasts_by_audio_file ON broadcasts (audio_file_name);

-- +goose Down
DROP TABLE broadcasts;
