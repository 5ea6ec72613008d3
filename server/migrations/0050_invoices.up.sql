-- lpad(number, 4) alone truncates 10000 to '1000'.
CREATE FUNCTION format_document_number(prefix text, number integer) RETURNS text LANGUAGE sql IMMUTABLE
  RETURN prefix || '-' || lpad(number::text, greatest(4, length(number::text)), '0');

-- The names, addresses and terms that a document prints. An issued document keeps a copy.
CREATE FUNCTION build_document_parties(document_client_id uuid, document_job_id uuid) RETURNS jsonb LANGUAGE sql STABLE
  RETURN (
    SELECT jsonb_build_object(
      'businessName', organisations.name, 'businessAddress', organisations.address, 'businessPhone', organisations.phone,
      'businessEmail', organisations.email, 'licenceNumber', organisations.licence_number,
      'paymentInstructions', organisations.payment_instructions,
      'clientName', clients.name, 'clientAddress', clients.address, 'jobTitle', jobs.title, 'jobAddress', jobs.address)
    FROM organisations
    JOIN clients ON clients.org_id = organisations.id AND clients.id = document_client_id
    LEFT JOIN jobs ON jobs.org_id = organisations.id AND jobs.id = document_job_id
    WHERE organisations.id = (SELECT get_org_id()));

CREATE TABLE invoices (
  org_id uuid NOT NULL DEFAULT get_org_id(),
  id uuid NOT NULL,
  number integer NOT NULL,
  client_id uuid NOT NULL,
  job_id uuid,
  invoice_type text NOT NULL DEFAULT 'standard' CHECK (invoice_type IN ('standard', 'deposit')),
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'sent', 'partially_paid', 'paid', 'void')),
  issue_date date,
  due_date date,
  tax_rate numeric(5, 3) NOT NULL DEFAULT 0 CHECK (tax_rate BETWEEN 0 AND 30),
  subtotal_cents bigint NOT NULL DEFAULT 0,
  discount_cents bigint NOT NULL DEFAULT 0,
  tax_cents bigint NOT NULL DEFAULT 0,
  deposit_credit_cents bigint NOT NULL DEFAULT 0,
  deposit_excess_cents bigint NOT NULL DEFAULT 0,
  total_cents bigint NOT NULL DEFAULT 0,
  paid_cents bigint NOT NULL DEFAULT 0,
  message text NOT NULL DEFAULT '',
  -- Both are NULL until the invoice is issued.
  parties jsonb,
  public_token text,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  synced_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id),
  UNIQUE (org_id, number),
  CHECK (paid_cents BETWEEN 0 AND total_cents),
  CHECK (status IN ('draft', 'void') OR (issue_date IS NOT NULL AND due_date IS NOT NULL)),
  CHECK (invoice_type = 'standard' OR job_id IS NOT NULL),
  FOREIGN KEY (org_id, client_id) REFERENCES clients,
  -- Keeps client_id equal to the job's, so a visible invoice always has a visible client.
  FOREIGN KEY (org_id, client_id, job_id) REFERENCES jobs (org_id, client_id, id)
);
CREATE UNIQUE INDEX invoices_standard_job_index ON invoices (org_id, job_id) WHERE invoice_type = 'standard' AND status <> 'void';
CREATE UNIQUE INDEX invoices_public_token_index ON invoices (public_token) WHERE public_token IS NOT NULL;
CREATE INDEX invoices_job_index ON invoices (org_id, job_id);
CREATE INDEX invoices_client_index ON invoices (org_id, client_id, number);
CREATE INDEX invoices_issue_date_index ON invoices (org_id, issue_date);
CREATE INDEX invoices_unpaid_index ON invoices (org_id, due_date) WHERE status IN ('sent', 'partially_paid');
SELECT enable_tenant_isolation('invoices');
SELECT enable_sync('invoices');
SELECT enable_field_edits('invoices', 'due_date', 'tax_rate', 'discount_cents', 'message');
-- A job's document holds the id of its non-void standard invoice.
CREATE TRIGGER touch_job_on_insert AFTER INSERT ON invoices
  FOR EACH ROW EXECUTE FUNCTION touch_parent('jobs', 'job_id');
CREATE TRIGGER touch_job_on_void AFTER UPDATE OF status ON invoices
  FOR EACH ROW WHEN (NEW.status = 'void') EXECUTE FUNCTION touch_parent('jobs', 'job_id');
-- client_id and job_id are immutable: changing one would change visibility without writing a tombstone.
GRANT SELECT, INSERT, UPDATE (status, issue_date, due_date, tax_rate, subtotal_cents, discount_cents, tax_cents,
  deposit_credit_cents, deposit_excess_cents, total_cents, paid_cents, message, parties, public_token, updated_at, synced_at)
  ON invoices TO app_member;
CREATE POLICY member_access ON invoices TO app_member
  USING ((SELECT is_manager()) OR EXISTS (SELECT FROM jobs WHERE jobs.id = invoices.job_id OFFSET 0));

-- The PDF of an invoice as it was issued.
CREATE TABLE invoice_files (
  org_id uuid NOT NULL DEFAULT get_org_id(),
  invoice_id uuid NOT NULL,
  -- Relative to the upload directory.
  file_path text NOT NULL,
  byte_count bigint NOT NULL,
  missing_glyph_count bigint NOT NULL,
  -- The due date that the file shows; the invoice's own stays editable.
  due_date date NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (org_id, invoice_id),
  FOREIGN KEY (org_id, invoice_id) REFERENCES invoices
);
SELECT enable_tenant_isolation('invoice_files');
GRANT SELECT ON invoice_files TO app_member;
CREATE POLICY member_select ON invoice_files FOR SELECT TO app_member
  USING ((SELECT is_manager()) OR EXISTS (SELECT FROM invoices WHERE invoices.id = invoice_files.invoice_id OFFSET 0));
