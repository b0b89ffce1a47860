-- Set on a user account when its owner claims a staff record. The reports stay on the user
-- account, so that colleagues cannot identify the reporter, and are erased with the successor.
ALTER TABLE accounts ADD COLUMN successor_id uuid REFERENCES accounts;
CREATE INDEX accounts_successor_idx ON accounts (successor_id) WHERE successor_id IS NOT NULL;

CREATE INDEX accounts_push_id_idx ON accounts (push_id) WHERE push_id <> '';

CREATE TABLE sessions (
    id           uuid PRIMARY KEY,
    account_id   uuid NOT NULL REFERENCES accounts,
    -- True for the session that set the current accounts.push_id.
    owns_push_id boolean NOT NULL DEFAULT false,
    created_at   timestamptz NOT NULL,
    expires_at   timestamptz NOT NULL
);
CREATE INDEX sessions_account_idx ON sessions (account_id);
CREATE INDEX sessions_expiry_idx ON sessions (expires_at);

-- A sign-in between GET /auth/authorize and GET /auth/callback.
CREATE TABLE sign_in_requests (
    state_hash         bytea PRIMARY KEY,
    nonce              text NOT NULL,
    code_verifier      text NOT NULL,
    app_redirect_uri   text NOT NULL,
    app_state          text NOT NULL,
    app_code_challenge text NOT NULL,
    expires_at         timestamptz NOT NULL
);

-- A sign-in between GET /auth/callback and POST /auth/session.
CREATE TABLE sign_in_codes (
    code_hash      bytea PRIMARY KEY,
    account_id     uuid NOT NULL REFERENCES accounts,
    code_challenge text NOT NULL,
    expires_at     timestamptz NOT NULL
);
