-- One sign-in on one device: the family of its refresh tokens.
CREATE TABLE device_sessions (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  member_id uuid NOT NULL,
  token_version integer NOT NULL,
  -- The newest refresh token that was used. Only it and its direct successors are valid.
  current_token_hash bytea,
  expires_at timestamptz NOT NULL,
  FOREIGN KEY (org_id, member_id) REFERENCES members
);
CREATE INDEX device_sessions_expiry_index ON device_sessions (expires_at);
SELECT enable_tenant_isolation('device_sessions');

CREATE TABLE refresh_tokens (
  token_hash bytea PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES device_sessions ON DELETE CASCADE,
  parent_token_hash bytea,
  created_at timestamptz NOT NULL
);
CREATE INDEX refresh_tokens_session_index ON refresh_tokens (session_id);
GRANT SELECT, INSERT, DELETE ON refresh_tokens TO app_system;

-- Counts attempts in the window that the first one opens. A successful sign-in deletes the row.
CREATE TABLE sign_in_attempts (
  email text NOT NULL,
  client_address text NOT NULL,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (email, client_address)
);
GRANT SELECT, INSERT, UPDATE, DELETE ON sign_in_attempts TO app_system;
