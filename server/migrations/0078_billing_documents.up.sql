-- Each record's JSON is built here once, for REST and sync alike. security_invoker applies the caller's policies.

CREATE VIEW line_item_documents WITH (security_invoker = true) AS
  SELECT org_id, id, job_id, invoice_id, estimate_id, sort, (SELECT row_to_json(fields) FROM (SELECT
    id, CASE WHEN job_id IS NOT NULL THEN 'job' WHEN invoice_id IS NOT NULL THEN 'invoice' ELSE 'estimate' END AS "parentType",
    coalesce(job_id, invoice_id, estimate_id) AS "parentId", description, trim_scale(quantity) AS quantity,
    unit_price_cents AS "unitPriceCents", taxable, sort
  ) fields)::json AS document FROM line_items;

CREATE VIEW payment_documents WITH (security_invoker = true) AS
  SELECT org_id, id, invoice_id, received_at, (SELECT row_to_json(fields) FROM (SELECT
    id, invoice_id AS "invoiceId", amount_cents AS "amountCents", method, reference, processor_ref AS "processorRef", status,
    format_timestamp(received_at) AS "receivedAt", recorded_by AS "recordedBy",
    format_timestamp(recorded_at) AS "recordedAt", reversal_reason AS "reversalReason",
    format_timestamp(reversed_at) AS "reversedAt", reversed_by AS "reversedBy"
  ) fields)::json AS document FROM payments;

CREATE VIEW unapplied_payment_documents WITH (security_invoker = true) AS
  SELECT org_id, id, (SELECT row_to_json(fields) FROM (SELECT
    id, invoice_id AS "invoiceId", client_id AS "clientId", amount_cents AS "amountCents", method, reference,
    format_timestamp(received_at) AS "receivedAt", recorded_by AS "recordedBy", reason
  ) fields)::json AS document FROM unapplied_payments;

CREATE VIEW invoice_email_documents WITH (security_invoker = true) AS
  SELECT org_id, id, invoice_id, created_at, (SELECT row_to_json(fields) FROM (SELECT
    id, invoice_id AS "invoiceId", CASE WHEN reminder_day IS NULL THEN 'invoice' ELSE 'reminder' END AS kind, recipient, status,
    format_timestamp(created_at) AS "createdAt", format_timestamp(sent_at) AS "sentAt"
  ) fields)::json AS document FROM invoice_emails;

CREATE VIEW invoice_documents WITH (security_invoker = true) AS
  SELECT org_id, id, number, client_id, (SELECT row_to_json(fields) FROM (SELECT
    id, org_id AS "orgId", format_document_number('INV', number) AS number, client_id AS "clientId", job_id AS "jobId",
    invoice_type AS "invoiceType", status, issue_date AS "issueDate", due_date AS "dueDate", trim_scale(tax_rate) AS "taxRate",
    subtotal_cents AS "subtotalCents", discount_cents AS "discountCents", tax_cents AS "taxCents",
    deposit_credit_cents AS "depositCreditCents", deposit_excess_cents AS "depositExcessCents",
    total_cents AS "totalCents", paid_cents AS "paidCents", message, public_token AS "publicToken",
    format_timestamp(created_at) AS "createdAt", format_timestamp(updated_at) AS "updatedAt",
    ARRAY(SELECT child.document FROM line_item_documents child
      WHERE child.org_id = invoices.org_id AND child.invoice_id = invoices.id ORDER BY child.sort, child.id) AS "lineItems",
    ARRAY(SELECT child.document FROM payment_documents child
      WHERE child.org_id = invoices.org_id AND child.invoice_id = invoices.id ORDER BY child.received_at, child.id) AS payments,
    ARRAY(SELECT child.document FROM invoice_email_documents child
      WHERE child.org_id = invoices.org_id AND child.invoice_id = invoices.id ORDER BY child.created_at, child.id) AS emails
  ) fields)::json AS document FROM invoices;

CREATE VIEW estimate_documents WITH (security_invoker = true) AS
  SELECT org_id, id, number, client_id, (SELECT row_to_json(fields) FROM (SELECT
    id, org_id AS "orgId", format_document_number('EST', number) AS number, client_id AS "clientId", job_id AS "jobId",
    format_timestamp(added_to_job_at) AS "addedToJobAt",
    title, status, issue_date AS "issueDate", expiry_date AS "expiryDate", trim_scale(tax_rate) AS "taxRate",
    subtotal_cents AS "subtotalCents", discount_cents AS "discountCents", tax_cents AS "taxCents", total_cents AS "totalCents",
    message, signer_name AS "signerName", signature_path AS "signaturePath", format_timestamp(decided_at) AS "decidedAt",
    public_token AS "publicToken", format_timestamp(created_at) AS "createdAt", format_timestamp(updated_at) AS "updatedAt",
    ARRAY(SELECT child.document FROM line_item_documents child
      WHERE child.org_id = estimates.org_id AND child.estimate_id = estimates.id ORDER BY child.sort, child.id) AS "lineItems"
  ) fields)::json AS document FROM estimates;

CREATE VIEW price_book_item_documents WITH (security_invoker = true) AS
  SELECT org_id, id, (SELECT row_to_json(fields) FROM (SELECT
    id, description, unit_price_cents AS "unitPriceCents", taxable, format_timestamp(updated_at) AS "updatedAt"
  ) fields)::json AS document FROM price_book_items;

GRANT SELECT ON line_item_documents, payment_documents, unapplied_payment_documents, invoice_email_documents,
  invoice_documents, estimate_documents, price_book_item_documents TO app_member, app_system;
