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
JOIN invoices ON invoices.org_id = payments.org_id AND invoices.id = payments.invoice_id
JOIN clients ON clients.org_id = invoices.org_id AND clients.id = invoices.client_id
JOIN members ON members.org_id = payments.org_id AND members.id = payments.recorded_by
WHERE payments.org_id = (SELECT get_org_id()) AND payments.received_at < @to
  AND (payments.received_at, payments.id) > (coalesce(@after_key::timestamptz, @from), @after_id::uuid)
ORDER BY payments.received_at, payments.id LIMIT @page_size
