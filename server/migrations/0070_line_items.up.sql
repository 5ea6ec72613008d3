CREATE TABLE line_items (
  org_id uuid NOT NULL DEFAULT get_org_id(),
  id uuid NOT NULL,
  job_id uuid,
  invoice_id uuid,
  estimate_id uuid,
  description text NOT NULL,
  quantity numeric(7, 3) NOT NULL CHECK (quantity > 0 AND quantity <= 9999),
  unit_price_cents bigint NOT NULL CHECK (unit_price_cents >= 0),
  taxable boolean NOT NULL DEFAULT true,
  sort integer NOT NULL DEFAULT 0,
  PRIMARY KEY (org_id, id),
  CHECK (num_nonnulls(job_id, invoice_id, estimate_id) = 1),
  FOREIGN KEY (org_id, job_id) REFERENCES jobs,
  FOREIGN KEY (org_id, invoice_id) REFERENCES invoices,
  FOREIGN KEY (org_id, estimate_id) REFERENCES estimates
);
CREATE INDEX line_items_job_index ON line_items (org_id, job_id) WHERE job_id IS NOT NULL;
CREATE INDEX line_items_invoice_index ON line_items (org_id, invoice_id) WHERE invoice_id IS NOT NULL;
CREATE INDEX line_items_estimate_index ON line_items (org_id, estimate_id) WHERE estimate_id IS NOT NULL;
SELECT enable_tenant_isolation('line_items');
SELECT enable_parent_sync('line_items', 'jobs', 'job_id');
SELECT enable_parent_sync('line_items', 'invoices', 'invoice_id');
SELECT enable_parent_sync('line_items', 'estimates', 'estimate_id');
SELECT enable_field_edits('line_items', 'description', 'quantity', 'unit_price_cents', 'taxable', 'sort');
GRANT SELECT, INSERT, UPDATE (description, quantity, unit_price_cents, taxable, sort), DELETE ON line_items TO app_member;
CREATE POLICY member_access ON line_items TO app_member
  USING ((SELECT is_manager())
    OR EXISTS (SELECT FROM jobs WHERE jobs.id = line_items.job_id OFFSET 0)
    OR EXISTS (SELECT FROM invoices WHERE invoices.id = line_items.invoice_id OFFSET 0)
    OR EXISTS (SELECT FROM estimates WHERE estimates.id = line_items.estimate_id OFFSET 0));
