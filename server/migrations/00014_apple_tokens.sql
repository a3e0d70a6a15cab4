-- +goose Up
-- The refresh token of each Sign in with Apple. A row outlives its identity until the token is revoked.
CREATE TABLE apple_tokens (
    id uuid PRIMARY KEY,
    subject text NOT NULL,
    client_id text NOT NULL,
    encrypted_refresh_token bytea NOT NULL
);
