-- +goose Up
CREATE TABLE summary_subscriptions (
    user_id         uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    -- Only a verified number is stored, in E.164 form.
    phone           text,
    is_opted_in     boolean NOT NULL DEFAULT false,
    consented_at    timestamptz,
    -- Used while the user's settings record names no language.
    device_language text NOT NULL DEFAULT 'ko',
    CHECK (NOT is_opted_in OR (phone IS NOT NULL AND consented_at IS NOT NULL))
);

-- A worker inserts the row before it sends, so the unique key admits one summary per user and day.
CREATE TABLE summary_logs (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    date          date NOT NULL,
    result        text NOT NULL CHECK (result IN ('sending', 'sent', 'failed', 'skipped')),
    channel       text CHECK (channel IN ('message', 'push')),
    error_code    text,
    attempt_count integer NOT NULL DEFAULT 1,
    sent_at       timestamptz NOT NULL DEFAULT now(),
    UNIQUE (user_id, date)
);
CREATE INDEX summary_logs_date_idx ON summary_logs (date, user_id);

CREATE TABLE push_tokens (
    token      text PRIMARY KEY,
    platform   text NOT NULL,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX push_tokens_user_id_idx ON push_tokens (user_id);
CREATE INDEX push_tokens_session_id_idx ON push_tokens (session_id);

-- A stored archive always has a row here, and the two are deleted together.
CREATE TABLE data_copies (
    user_id      uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    status       text NOT NULL CHECK (status IN ('pending', 'ready', 'failed')),
    requested_at timestamptz NOT NULL
);

CREATE TABLE social_identities (
    issuer  text NOT NULL,
    subject text NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (issuer, subject)
);
CREATE INDEX social_identities_user_id_idx ON social_identities (user_id);

CREATE TABLE social_nonces (
    nonce       text PRIMARY KEY,
    provider_id text NOT NULL,
    expires_at  timestamptz NOT NULL
);

CREATE INDEX users_deleted_at_idx ON users (deleted_at) WHERE deleted_at IS NOT NULL;

-- +goose Down
DROP INDEX users_deleted_at_idx;
DROP TABLE social_nonces, social_identities, data_copies, push_tokens, summary_logs, summary_subscriptions;
