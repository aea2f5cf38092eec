-- +goose Up

-- One row per user, reset by the first analysis of each Seoul day.
CREATE TABLE analysis_counters (
    user_id        uuid PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
    date           date NOT NULL,
    analysis_count integer NOT NULL,
    attempt_count  integer NOT NULL
);

-- +goose Down
DROP TABLE analysis_counters;
