SELECT payments.received_at, payments.id,
  format_export_time(payments.received_at, @timezone) AS "Received",
  format_document_number('INV', invoices.number) AS "Invoice", clients.name AS "Client",
  format_export_amount(payments.amount_cents, @digits) AS "Amount", @currency::text AS "Currency",
  payments.method AS "Method", payments.status AS "Status",
  format_export_amount(payments.amount_cents * (payments.status = 'succeeded')::integer, @digits) AS "Collected",
  coalesce(payments.reference, payments.processor_ref) AS "Reference", members.name AS "Recorded by",
  format_export_time(payments.reversed_at, @timezone) AS "Reversed", payments.reversal_reason AS "Reversal reason",
  payments.id AS "Payment ID", invoices.client_id AS "Client ID"
FROM payments
JOIN LATERAL (SELECT org_id, number, client_id FROM invoices WHERE (org_id, id) = (payments.org_id, payments.invoice_id) OFFSET 0) invoices ON true
JOIN LATERAL (SELECT name FROM clients WHERE (org_id, id) = (invoices.org_id, invoices.client_id) OFFSET 0) clients ON true
JOIN LATERAL (SELECT name FROM members WHERE (org_id, id) = (payments.org_id, payments.recorded_by) OFFSET 0) members ON true
WHERE payments.org_id = (SELECT get_org_id()) AND payments.received_at < @to
  AND (payments.received_at, payments.id) > (coalesce(@after_key::timestamptz, @from), @after_id::uuid)
ORDER BY payments.received_at, payments.id LIMIT (SELECT @page_size::integer)
