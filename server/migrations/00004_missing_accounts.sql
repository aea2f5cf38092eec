-- +goose Up

-- Accounts that a device may hold a token for but that are not in users. See internal/auth/missing_accounts.go.
CREATE TABLE missing_accounts (
    -- SHA-256 of the random user id.
    id_hash    bytea PRIMARY KEY,
    -- SHA-256 of the address of an account lost in a restore. NULL means that the account was deleted.
    email_hash bytea
);
CREATE INDEX missing_accounts_email_hash_idx ON missing_accounts (email_hash) WHERE email_hash IS NOT NULL;

-- +goose Down
DROP TABLE missing_accounts;
