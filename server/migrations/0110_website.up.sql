-- Tokens are stored as SHA-256 digests, so that a backup holds no usable cookie or link.

CREATE TABLE website_sessions (
  token_hash bytea PRIMARY KEY,
  org_id uuid NOT NULL,
  member_id uuid NOT NULL,
  token_version integer NOT NULL,
  expires_at timestamptz NOT NULL,
  FOREIGN KEY (org_id, member_id) REFERENCES members
);
SELECT enable_tenant_isolation('website_sessions');

CREATE TABLE setup_tokens (
  token_hash bytea PRIMARY KEY,
  expires_at timestamptz NOT NULL
);
GRANT SELECT, INSERT, DELETE ON setup_tokens TO app_system;

CREATE TABLE password_reset_tokens (
  token_hash bytea PRIMARY KEY,
  org_id uuid NOT NULL,
  member_id uuid NOT NULL,
  -- The owner or admin who copied the link; NULL when it was sent by mail.
  issuer_member_id uuid,
  expires_at timestamptz NOT NULL,
  FOREIGN KEY (org_id, member_id) REFERENCES members,
  FOREIGN KEY (org_id, issuer_member_id) REFERENCES members
);
CREATE INDEX password_reset_tokens_member_index ON password_reset_tokens (member_id);
SELECT enable_tenant_isolation('password_reset_tokens');

CREATE TABLE invitations (
  org_id uuid NOT NULL DEFAULT get_org_id(),
  id uuid NOT NULL,
  token_hash bytea NOT NULL UNIQUE,
  name text NOT NULL,
  email text NOT NULL,
  role text NOT NULL CHECK (role IN ('owner', 'admin', 'technician')),
  issuer_member_id uuid NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id),
  UNIQUE (org_id, email),
  FOREIGN KEY (org_id, issuer_member_id) REFERENCES members
);
SELECT enable_tenant_isolation('invitations');
GRANT SELECT, INSERT, UPDATE, DELETE ON invitations TO app_member;
CREATE POLICY manager_access ON invitations TO app_member USING ((SELECT is_manager()));

-- Decides whether a link that a member issued earlier is still backed by their authority.
CREATE FUNCTION can_manage_role(is_issuer_active boolean, issuer_role text, target_role text) RETURNS boolean
LANGUAGE sql IMMUTABLE
  RETURN is_issuer_active AND (issuer_role = 'owner' OR (issuer_role = 'admin' AND target_role <> 'owner'));

CREATE TABLE imports (
  org_id uuid NOT NULL REFERENCES organisations,
  id uuid NOT NULL,
  file_name text NOT NULL,
  -- The uploaded file; NULL once the import has ended.
  content bytea,
  encoding text NOT NULL,
  -- One target per column; NULL selects the suggested mapping.
  mapping text[],
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'running', 'done', 'stopped', 'undone')),
  total_count bigint NOT NULL DEFAULT 0,
  processed_count bigint NOT NULL DEFAULT 0,
  remarks jsonb NOT NULL DEFAULT '[]',
  created_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id)
);
-- Two running imports would not see each other's clients as duplicates.
CREATE UNIQUE INDEX imports_running_index ON imports (org_id) WHERE status = 'running';
SELECT enable_tenant_isolation('imports');
GRANT SELECT, UPDATE, DELETE ON imports TO app_member;
CREATE POLICY manager_access ON imports TO app_member USING ((SELECT is_manager()));

CREATE TABLE imported_clients (
  org_id uuid NOT NULL DEFAULT get_org_id(),
  client_id uuid NOT NULL,
  import_id uuid NOT NULL,
  -- clients.synced_at at the import. Undo keeps a client whose value has changed since.
  client_synced_at timestamptz NOT NULL DEFAULT get_synced_at(),
  PRIMARY KEY (org_id, client_id),
  FOREIGN KEY (org_id, client_id) REFERENCES clients ON DELETE CASCADE,
  FOREIGN KEY (org_id, import_id) REFERENCES imports
);
CREATE INDEX imported_clients_import_index ON imported_clients (org_id, import_id, client_id);
SELECT enable_tenant_isolation('imported_clients');
GRANT SELECT ON imported_clients TO app_member;
CREATE POLICY manager_access ON imported_clients TO app_member USING ((SELECT is_manager()));

-- The cell formats of the CSV exports.
CREATE FUNCTION format_export_amount(cents numeric, digits integer) RETURNS text LANGUAGE sql IMMUTABLE
  RETURN round(round(cents) * 0.1 ^ digits, digits)::text;
CREATE FUNCTION format_export_time(value timestamptz, timezone text) RETURNS text LANGUAGE sql STABLE
  RETURN to_char(value AT TIME ZONE timezone, 'YYYY-MM-DD HH24:MI');
CREATE FUNCTION format_export_flag(value boolean) RETURNS text LANGUAGE sql IMMUTABLE
  RETURN CASE WHEN value THEN 'yes' WHEN NOT value THEN 'no' END;
