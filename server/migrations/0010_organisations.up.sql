CREATE TABLE organisations (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  currency text NOT NULL,
  currency_digits integer NOT NULL,
  timezone text NOT NULL,
  country text NOT NULL DEFAULT 'US',
  default_tax_rate numeric(5, 3) NOT NULL DEFAULT 0 CHECK (default_tax_rate BETWEEN 0 AND 30),
  card_acceptance_enabled boolean NOT NULL DEFAULT false,
  payment_account_id text,
  address text,
  phone text,
  email text,
  licence_number text,
  logo_file_name text,
  payment_terms_days integer NOT NULL DEFAULT 14,
  payment_instructions text NOT NULL DEFAULT '',
  service_types text[] NOT NULL DEFAULT '{Repair,Installation,Maintenance,Inspection}',
  overdue_reminders_enabled boolean NOT NULL DEFAULT false,
  visit_reminders_enabled boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  synced_at timestamptz NOT NULL DEFAULT now()
);
SELECT enable_tenant_isolation('organisations', 'id');
SELECT enable_field_edits('organisations', 'name', 'timezone', 'country', 'default_tax_rate', 'card_acceptance_enabled',
  'payment_account_id', 'address', 'phone', 'email', 'licence_number', 'payment_terms_days', 'payment_instructions',
  'service_types', 'overdue_reminders_enabled', 'visit_reminders_enabled');
CREATE TRIGGER set_synced_at BEFORE UPDATE ON organisations FOR EACH ROW EXECUTE FUNCTION set_synced_at();
GRANT SELECT, UPDATE ON organisations TO app_member;
CREATE POLICY member_select ON organisations FOR SELECT TO app_member USING (true);
CREATE POLICY manager_update ON organisations FOR UPDATE TO app_member USING ((SELECT is_manager()));

-- Separate from organisations: every member updates this row, but only a manager may update the settings.
CREATE TABLE organisation_counters (
  org_id uuid PRIMARY KEY REFERENCES organisations,
  last_synced_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  last_invoice_number integer NOT NULL DEFAULT 0,
  last_estimate_number integer NOT NULL DEFAULT 0
) WITH (fillfactor = 20);
SELECT enable_tenant_isolation('organisation_counters');
GRANT SELECT, UPDATE ON organisation_counters TO app_member;
CREATE POLICY member_access ON organisation_counters TO app_member USING (true);

-- A login. It belongs to no organisation, so only app_system can read it.
CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
GRANT SELECT, INSERT, UPDATE, DELETE ON users TO app_system;

CREATE TABLE members (
  org_id uuid NOT NULL DEFAULT get_org_id() REFERENCES organisations,
  id uuid NOT NULL,
  auth_user_id uuid NOT NULL UNIQUE REFERENCES users,
  name text NOT NULL,
  email text NOT NULL,
  phone text,
  role text NOT NULL CHECK (role IN ('owner', 'admin', 'technician')),
  tap_to_pay_eligible boolean NOT NULL DEFAULT false,
  active boolean NOT NULL DEFAULT true,
  -- Every token carries the version at its issue; incrementing it signs out all of the member's devices.
  token_version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  synced_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id)
);
SELECT enable_tenant_isolation('members');
CREATE TRIGGER set_synced_at BEFORE INSERT OR UPDATE ON members FOR EACH ROW EXECUTE FUNCTION set_synced_at();
GRANT SELECT, UPDATE (name, phone, role, tap_to_pay_eligible, active, token_version, updated_at) ON members TO app_member;
CREATE POLICY member_select ON members FOR SELECT TO app_member USING (true);
CREATE POLICY manager_update ON members FOR UPDATE TO app_member USING ((SELECT is_manager()));

-- One row. Every sync cursor carries the epoch, so changing it after a restore makes every device reload its cache.
CREATE TABLE sync_state (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  sync_epoch uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO sync_state DEFAULT VALUES;
GRANT SELECT ON sync_state TO app_member;
GRANT SELECT, UPDATE ON sync_state TO app_system;

-- member_id is the member who lost access to the record; NULL means that it was deleted.
CREATE TABLE sync_tombstones (
  org_id uuid NOT NULL DEFAULT get_org_id() REFERENCES organisations,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  member_id uuid,
  table_name text NOT NULL,
  record_id uuid NOT NULL,
  synced_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, synced_at, id)
);
CREATE INDEX sync_tombstones_record_index ON sync_tombstones (org_id, record_id);
SELECT enable_tenant_isolation('sync_tombstones');
CREATE TRIGGER set_synced_at BEFORE INSERT ON sync_tombstones FOR EACH ROW EXECUTE FUNCTION set_synced_at();
GRANT SELECT, INSERT ON sync_tombstones TO app_member;
CREATE POLICY member_select ON sync_tombstones FOR SELECT TO app_member
  USING (member_id = (SELECT get_member_id()) OR (member_id IS NULL AND (SELECT is_manager())));
CREATE POLICY manager_insert ON sync_tombstones FOR INSERT TO app_member WITH CHECK ((SELECT is_manager()));

-- The counter row's lock orders synced_at by commit, and serialises document numbers and payments.
CREATE FUNCTION lock_organisation(edited_at timestamptz) RETURNS void LANGUAGE plpgsql AS $$
DECLARE sync_timestamp timestamptz;
BEGIN
  UPDATE organisation_counters SET last_synced_at = greatest(clock_timestamp(), last_synced_at + interval '1 microsecond')
    WHERE org_id = (SELECT get_org_id()) RETURNING last_synced_at INTO STRICT sync_timestamp;
  PERFORM set_config('app.synced_at', sync_timestamp::text, true), set_config('app.edited_at', edited_at::text, true);
END $$;

-- The first statement of a member's transaction. edited_at is NULL for a read. Returns the member's current role.
CREATE FUNCTION begin_member_transaction(
  request_org_id uuid, request_member_id uuid, request_token_version integer, edited_at timestamptz
) RETURNS text LANGUAGE plpgsql AS $$
DECLARE member record;
BEGIN
  PERFORM set_config('role', 'app_member', true), set_config('app.org_id', request_org_id::text, true),
    set_config('app.member_id', request_member_id::text, true);
  IF edited_at IS NOT NULL THEN
    PERFORM lock_organisation(edited_at);
  END IF;
  SELECT role, active, token_version INTO STRICT member FROM members WHERE org_id = request_org_id AND id = request_member_id;
  IF NOT member.active THEN
    RAISE EXCEPTION 'member % is inactive', request_member_id USING ERRCODE = 'TV001';
  END IF;
  IF member.token_version <> request_token_version THEN
    RAISE EXCEPTION 'token version % of member % is revoked', request_token_version, request_member_id USING ERRCODE = 'TV002';
  END IF;
  RETURN set_config('app.role', member.role, true);
END $$;

-- The first statement of a transaction without a member. A NULL request_org_id gives access to every organisation.
CREATE FUNCTION begin_system_transaction(request_org_id uuid, edited_at timestamptz) RETURNS text LANGUAGE plpgsql AS $$
BEGIN
  PERFORM set_config('role', 'app_system', true), set_config('app.org_id', coalesce(request_org_id::text, ''), true);
  IF edited_at IS NOT NULL THEN
    PERFORM lock_organisation(edited_at);
  END IF;
  RETURN 'system';
END $$;
