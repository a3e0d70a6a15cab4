-- +goose Up
CREATE TABLE sign_in_codes (
    email_hash text NOT NULL,
    code_hash text NOT NULL,
    language text NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (email_hash, code_hash)
);

CREATE TABLE identities (
    provider text NOT NULL CHECK (provider IN ('apple', 'google')),
    subject text NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (provider, subject)
);
CREATE INDEX identities_user ON identities (user_id);

-- The email addresses and provider subjects of accounts that were deleted while suspended.
CREATE TABLE suspended_identities (
    identity_hash text PRIMARY KEY,
    reason text,
    created_at timestamptz NOT NULL
);
