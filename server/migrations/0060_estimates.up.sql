CREATE TABLE estimates (
  org_id uuid NOT NULL DEFAULT get_org_id(),
  id uuid NOT NULL,
  number integer NOT NULL,
  client_id uuid NOT NULL,
  -- The job that the estimate became when is_converted, and otherwise the job that it was made from.
  job_id uuid,
  is_converted boolean NOT NULL DEFAULT false,
  -- When the lines were copied onto the job that the estimate was made from.
  added_to_job_at timestamptz,
  title text NOT NULL DEFAULT '',
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'sent', 'approved', 'declined')),
  issue_date date,
  expiry_date date,
  tax_rate numeric(5, 3) NOT NULL DEFAULT 0 CHECK (tax_rate BETWEEN 0 AND 30),
  subtotal_cents bigint NOT NULL DEFAULT 0,
  discount_cents bigint NOT NULL DEFAULT 0,
  tax_cents bigint NOT NULL DEFAULT 0,
  total_cents bigint NOT NULL DEFAULT 0,
  message text NOT NULL DEFAULT '',
  signer_name text,
  signature_path text,
  decided_at timestamptz,
  -- NULL until the estimate is approved.
  parties jsonb,
  public_token text,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  synced_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id),
  UNIQUE (org_id, number),
  CHECK (status <> 'approved' OR (signer_name IS NOT NULL AND decided_at IS NOT NULL)),
  FOREIGN KEY (org_id, client_id) REFERENCES clients,
  FOREIGN KEY (org_id, client_id, job_id) REFERENCES jobs (org_id, client_id, id)
);
CREATE UNIQUE INDEX estimates_public_token_index ON estimates (public_token) WHERE public_token IS NOT NULL;
CREATE UNIQUE INDEX estimates_converted_job_index ON estimates (org_id, job_id) WHERE is_converted;
CREATE INDEX estimates_job_index ON estimates (org_id, job_id);
CREATE INDEX estimates_client_index ON estimates (org_id, client_id);
SELECT enable_tenant_isolation('estimates');
SELECT enable_sync('estimates');
SELECT enable_field_edits('estimates', 'title', 'expiry_date', 'tax_rate', 'discount_cents', 'message');
GRANT SELECT, INSERT, UPDATE (job_id, is_converted, title, status, issue_date, expiry_date, tax_rate, subtotal_cents,
  discount_cents, tax_cents, total_cents, message, signer_name, signature_path, decided_at, parties, public_token,
  added_to_job_at, updated_at, synced_at) ON estimates TO app_member;
CREATE POLICY member_access ON estimates TO app_member
  USING ((SELECT is_manager()) OR EXISTS (SELECT FROM jobs WHERE jobs.id = estimates.job_id OFFSET 0));

-- Moving an estimate to another job takes it from the first job's assignee. Only a manager may insert the tombstone.
CREATE FUNCTION insert_estimate_tombstone() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO sync_tombstones (org_id, member_id, table_name, record_id)
    SELECT org_id, assignee_id, 'estimates', OLD.id FROM jobs
    WHERE org_id = OLD.org_id AND id = OLD.job_id AND assignee_id IS NOT NULL;
  RETURN NULL;
END $$;
CREATE TRIGGER insert_estimate_tombstone AFTER UPDATE OF job_id ON estimates
  FOR EACH ROW EXECUTE FUNCTION insert_estimate_tombstone();
CREATE TRIGGER touch_job AFTER UPDATE OF job_id ON estimates FOR EACH ROW EXECUTE FUNCTION touch_parent('jobs', 'job_id');

CREATE TABLE price_book_items (
  org_id uuid NOT NULL DEFAULT get_org_id() REFERENCES organisations,
  id uuid NOT NULL,
  description text NOT NULL,
  unit_price_cents bigint NOT NULL CHECK (unit_price_cents >= 0),
  taxable boolean NOT NULL DEFAULT true,
  updated_at timestamptz NOT NULL DEFAULT now(),
  synced_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id)
);
SELECT enable_tenant_isolation('price_book_items');
SELECT enable_sync('price_book_items');
SELECT enable_field_edits('price_book_items', 'description', 'unit_price_cents', 'taxable');
GRANT SELECT, INSERT, UPDATE, DELETE ON price_book_items TO app_member;
CREATE POLICY member_select ON price_book_items FOR SELECT TO app_member USING (true);
CREATE POLICY manager_access ON price_book_items TO app_member USING ((SELECT is_manager()));
CREATE POLICY price_book_select ON sync_tombstones FOR SELECT TO app_member USING (table_name = 'price_book_items');
