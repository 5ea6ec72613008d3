CREATE TABLE payments (
  org_id uuid NOT NULL DEFAULT get_org_id(),
  id uuid NOT NULL,
  invoice_id uuid NOT NULL,
  amount_cents bigint NOT NULL CHECK (amount_cents > 0),
  method text NOT NULL CHECK (method IN ('card_present', 'cash', 'check', 'other')),
  reference text,
  processor_ref text,
  -- A pending payment is a live card session, which reserves its amount.
  status text NOT NULL CHECK (status IN ('pending', 'succeeded', 'failed', 'refunded')),
  received_at timestamptz NOT NULL DEFAULT now(),
  recorded_by uuid NOT NULL,
  -- When the member saved the payment; received_at may be backdated.
  recorded_at timestamptz NOT NULL DEFAULT now(),
  reversal_reason text,
  reversed_at timestamptz,
  reversed_by uuid,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, invoice_id) REFERENCES invoices,
  FOREIGN KEY (org_id, recorded_by) REFERENCES members,
  FOREIGN KEY (org_id, reversed_by) REFERENCES members
);
CREATE INDEX payments_invoice_index ON payments (org_id, invoice_id);
CREATE INDEX payments_received_index ON payments (org_id, received_at) INCLUDE (invoice_id, amount_cents) WHERE status = 'succeeded';
CREATE UNIQUE INDEX payments_pending_index ON payments (org_id, invoice_id) WHERE status = 'pending';
SELECT enable_tenant_isolation('payments');
SELECT enable_parent_sync('payments', 'invoices', 'invoice_id');
GRANT SELECT, INSERT, UPDATE (status, reversal_reason, reversed_at, reversed_by) ON payments TO app_member;
CREATE POLICY member_access ON payments TO app_member
  USING ((SELECT is_manager()) OR EXISTS (SELECT FROM invoices WHERE invoices.id = payments.invoice_id OFFSET 0));

-- A queued payment that could not be applied. A resolved row stays, so that a resent payment is recognised.
CREATE TABLE unapplied_payments (
  org_id uuid NOT NULL DEFAULT get_org_id(),
  id uuid NOT NULL,
  -- No foreign keys: the invoice's insert may have been rejected, and the client may be deleted.
  invoice_id uuid,
  client_id uuid,
  amount_cents bigint NOT NULL CHECK (amount_cents > 0),
  method text NOT NULL CHECK (method IN ('cash', 'check', 'other')),
  reference text,
  received_at timestamptz NOT NULL,
  recorded_by uuid NOT NULL,
  recorded_at timestamptz NOT NULL,
  reason text NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'applied', 'dismissed')),
  dismissal_reason text,
  resolved_by uuid,
  updated_at timestamptz NOT NULL DEFAULT now(),
  synced_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, recorded_by) REFERENCES members,
  FOREIGN KEY (org_id, resolved_by) REFERENCES members
);
SELECT enable_tenant_isolation('unapplied_payments');
SELECT enable_sync('unapplied_payments');
CREATE TRIGGER insert_resolution_tombstone AFTER UPDATE OF status ON unapplied_payments
  FOR EACH ROW EXECUTE FUNCTION insert_deletion_tombstone();
-- Writes run under the system role, because a technician causes rows that only managers see.
GRANT SELECT ON unapplied_payments TO app_member;
CREATE POLICY manager_select ON unapplied_payments FOR SELECT TO app_member USING ((SELECT is_manager()) AND status = 'open');
