CREATE TABLE clients (
  org_id uuid NOT NULL DEFAULT get_org_id() REFERENCES organisations,
  id uuid NOT NULL,
  name text NOT NULL,
  phone text,
  email text,
  address text,
  access_notes text NOT NULL DEFAULT '',
  lat double precision,
  lng double precision,
  tags text[] NOT NULL DEFAULT '{}',
  notes text NOT NULL DEFAULT '',
  tax_exempt boolean NOT NULL DEFAULT false,
  archived boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  synced_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id),
  CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE INDEX clients_created_index ON clients (org_id, created_at, id);
SELECT enable_tenant_isolation('clients');
SELECT enable_sync('clients');
SELECT enable_field_edits('clients', 'name', 'phone', 'email', 'address', 'access_notes', 'lat', 'lng', 'tags', 'notes',
  'tax_exempt', 'archived');
GRANT SELECT, INSERT, UPDATE, DELETE ON clients TO app_member;
-- The permissive policy refers to jobs, so it is created with that table.
CREATE POLICY manager_insert ON clients AS RESTRICTIVE FOR INSERT TO app_member WITH CHECK ((SELECT is_manager()));
CREATE POLICY manager_delete ON clients AS RESTRICTIVE FOR DELETE TO app_member USING ((SELECT is_manager()));

CREATE TABLE client_addresses (
  org_id uuid NOT NULL DEFAULT get_org_id(),
  id uuid NOT NULL,
  client_id uuid NOT NULL,
  label text NOT NULL DEFAULT '',
  address text NOT NULL,
  access_notes text NOT NULL DEFAULT '',
  lat double precision,
  lng double precision,
  -- clock_timestamp keeps the order of addresses that one transaction inserts.
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  PRIMARY KEY (org_id, id),
  CHECK ((lat IS NULL) = (lng IS NULL)),
  FOREIGN KEY (org_id, client_id) REFERENCES clients ON DELETE CASCADE
);
CREATE INDEX client_addresses_client_index ON client_addresses (org_id, client_id);
SELECT enable_tenant_isolation('client_addresses');
SELECT enable_parent_sync('client_addresses', 'clients', 'client_id');
SELECT enable_field_edits('client_addresses', 'label', 'address', 'access_notes', 'lat', 'lng');
GRANT SELECT, INSERT, UPDATE (label, address, access_notes, lat, lng), DELETE ON client_addresses TO app_member;
CREATE POLICY member_access ON client_addresses TO app_member
  USING ((SELECT is_manager()) OR EXISTS (SELECT FROM clients WHERE clients.id = client_addresses.client_id OFFSET 0));
