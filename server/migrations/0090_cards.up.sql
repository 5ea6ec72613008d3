-- A session shares its id with its payment, whose pending row reserves the amount. No column holds card data.
CREATE TABLE card_sessions (
  org_id uuid NOT NULL DEFAULT get_org_id(),
  id uuid NOT NULL,
  invoice_id uuid NOT NULL,
  member_id uuid NOT NULL,
  amount_cents bigint NOT NULL CHECK (amount_cents > 0),
  currency text NOT NULL,
  account_id text NOT NULL,
  reader_type text NOT NULL CHECK (reader_type IN ('proximity_reader', 'provider_app')),
  state text NOT NULL DEFAULT 'preparing' CHECK (state IN ('preparing', 'tap', 'processing', 'approved', 'declined')),
  decline_reason text CHECK ((decline_reason IS NOT NULL) = (state = 'declined')),
  -- NULL when the card cannot have been charged.
  reversal_status text CHECK (reversal_status IN ('pending', 'reversed')),
  refund_status text CHECK (refund_status IN ('pending', 'refunded', 'refused')),
  refund_reason text,
  refund_requested_by uuid,
  expires_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, invoice_id) REFERENCES invoices,
  FOREIGN KEY (org_id, member_id) REFERENCES members,
  FOREIGN KEY (org_id, refund_requested_by) REFERENCES members
);
SELECT enable_tenant_isolation('card_sessions');
-- Writes run under the system role, so that a session ends even if its member loses the invoice meanwhile.
GRANT SELECT ON card_sessions TO app_member;
CREATE POLICY member_select ON card_sessions FOR SELECT TO app_member USING (member_id = (SELECT get_member_id()));

-- Sessions do not sync, so the payment tells the owner about money that the gateway has not returned.
ALTER TABLE payments ADD refund_status text CHECK (refund_status IN ('pending', 'refused'));
CREATE OR REPLACE VIEW payment_documents WITH (security_invoker = true) AS
  SELECT org_id, id, invoice_id, received_at, (SELECT row_to_json(fields) FROM (SELECT
    id, invoice_id AS "invoiceId", amount_cents AS "amountCents", method, reference, processor_ref AS "processorRef", status,
    format_timestamp(received_at) AS "receivedAt", recorded_by AS "recordedBy",
    format_timestamp(recorded_at) AS "recordedAt", reversal_reason AS "reversalReason",
    format_timestamp(reversed_at) AS "reversedAt", reversed_by AS "reversedBy", refund_status AS "refundStatus"
  ) fields)::json AS document FROM payments;
