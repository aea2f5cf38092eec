-- +goose Up
CREATE TABLE users (
    id         uuid PRIMARY KEY,
    email      text NOT NULL,
    timezone   text NOT NULL,
    -- Incremented once per changed record.
    revision   bigint NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL,
    deleted_at timestamptz
);
CREATE UNIQUE INDEX users_email_idx ON users (email) WHERE deleted_at IS NULL;

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_idx ON sessions (user_id);

-- Subjects and keys contain addresses and phone numbers, so only their SHA-256 hashes are stored.
CREATE TABLE one_time_codes (
    subject_hash  bytea PRIMARY KEY,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE rate_counters (
    key_hash      bytea PRIMARY KEY,
    request_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

-- One row. The epoch is part of every sync cursor and is renewed after a restore.
CREATE TABLE sync_epoch (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    epoch        uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO sync_epoch DEFAULT VALUES;

-- Records are merged field by field and always read whole, so all entities share one table and one
-- revision index. openapi.yaml defines the fields; json (not jsonb) is sent to clients without conversion.
-- toast_tuple_target compresses only a row that exceeds a page; the default, 2 kB, includes most rows with a guide text.
CREATE TABLE records (
    user_id          uuid NOT NULL,
    entity           text COLLATE "C" NOT NULL,
    id               uuid NOT NULL,
    revision         bigint NOT NULL,
    updated_at       timestamptz NOT NULL,
    is_deleted       boolean NOT NULL,
    -- A copy of campaignId, categoryId or weddingItemId, for cascades.
    reference_id     uuid,
    fields           json NOT NULL,
    field_updated_at json NOT NULL,
    -- A copy of an open campaign's title, status, platforms and dates, for the morning summary.
    open_schedule    json,
    PRIMARY KEY (user_id, entity, id)
) WITH (toast_tuple_target = 8160);
CREATE UNIQUE INDEX records_revision_idx ON records (user_id, revision);
CREATE INDEX records_reference_id_idx ON records (user_id, reference_id) WHERE reference_id IS NOT NULL;

CREATE TABLE mutation_receipts (
    user_id     uuid NOT NULL,
    mutation_id text COLLATE "C" NOT NULL,
    result      json NOT NULL,
    created_at  timestamptz NOT NULL,
    PRIMARY KEY (user_id, mutation_id)
);

-- records and mutation_receipts are written only under their user's row lock, which already proves that the
-- user exists. A foreign key would repeat that check for each row, so this trigger provides only its cascade.
-- +goose StatementBegin
CREATE FUNCTION delete_user_records() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM records WHERE user_id = OLD.id;
    DELETE FROM mutation_receipts WHERE user_id = OLD.id;
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER delete_user_records AFTER DELETE ON users FOR EACH ROW EXECUTE FUNCTION delete_user_records();

-- +goose Down
DROP TABLE mutation_receipts, records, sync_epoch, rate_counters, one_time_codes, sessions, users;
DROP FUNCTION delete_user_records;
