-- One row per line. Only an invoice's first row has its totals, so that a column's sum is right.
SELECT invoice.number, invoice.id,
  format_document_number('INV', invoice.number) AS "Invoice",
  coalesce(invoice.parties ->> 'clientName', clients.name) AS "Client",
  invoice.invoice_type AS "Type", invoice.status AS "Status",
  to_char(invoice.issue_date, 'YYYY-MM-DD') AS "Issue date", to_char(invoice.due_date, 'YYYY-MM-DD') AS "Due date",
  line.description AS "Line description", trim_scale(line.quantity) AS "Quantity",
  format_export_amount(line.unit_price_cents, @digits) AS "Unit price",
  format_export_amount(line.quantity * line.unit_price_cents, @digits) AS "Line amount",
  format_export_flag(line.taxable) AS "Taxable",
  trim_scale(invoice.tax_rate) AS "Tax rate",
  format_export_amount(totals.subtotal_cents, @digits) AS "Subtotal",
  format_export_amount(totals.discount_cents, @digits) AS "Discount",
  format_export_amount(totals.tax_cents, @digits) AS "Tax",
  format_export_amount(totals.deposit_credit_cents, @digits) AS "Deposit credit",
  format_export_amount(totals.total_cents, @digits) AS "Total",
  format_export_amount(totals.paid_cents, @digits) AS "Paid",
  format_export_amount((totals.total_cents - totals.paid_cents) * (invoice.status <> 'void')::integer, @digits) AS "Balance",
  @currency::text AS "Currency", totals.message AS "Message",
  invoice.client_id AS "Client ID", invoice.job_id AS "Job ID"
FROM (
  SELECT * FROM invoices
  WHERE org_id = (SELECT get_org_id()) AND number > coalesce(@after_key::integer, 0)
    AND (SELECT coalesce((issue_date + time '12:00') AT TIME ZONE @timezone, created_at) <@ tstzrange(@from, @to))
  ORDER BY number LIMIT (SELECT @page_size::integer)
) invoice
JOIN LATERAL (SELECT name FROM clients WHERE (org_id, id) = (invoice.org_id, invoice.client_id) OFFSET 0) clients ON true
LEFT JOIN LATERAL (
  SELECT *, row_number() OVER (ORDER BY sort, id) AS position FROM line_items
  WHERE line_items.org_id = invoice.org_id AND line_items.invoice_id = invoice.id
) line ON true
LEFT JOIN LATERAL (SELECT invoice.*) totals ON coalesce(line.position, 1) = 1
ORDER BY invoice.number, line.position
