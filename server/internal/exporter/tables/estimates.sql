-- One row per line. Only an estimate's first row has its totals, so that a column's sum is right.
SELECT estimate.number, estimate.id,
  format_document_number('EST', estimate.number) AS "Estimate", clients.name AS "Client", estimate.title AS "Title",
  estimate.status AS "Status",
  to_char(estimate.issue_date, 'YYYY-MM-DD') AS "Issue date", to_char(estimate.expiry_date, 'YYYY-MM-DD') AS "Expiry date",
  line.description AS "Line description", trim_scale(line.quantity) AS "Quantity",
  format_export_amount(line.unit_price_cents, @digits) AS "Unit price",
  format_export_amount(line.quantity * line.unit_price_cents, @digits) AS "Line amount",
  format_export_flag(line.taxable) AS "Taxable",
  trim_scale(estimate.tax_rate) AS "Tax rate",
  format_export_amount(totals.subtotal_cents, @digits) AS "Subtotal",
  format_export_amount(totals.discount_cents, @digits) AS "Discount",
  format_export_amount(totals.tax_cents, @digits) AS "Tax",
  format_export_amount(totals.total_cents, @digits) AS "Total",
  @currency::text AS "Currency", totals.message AS "Message", totals.signer_name AS "Signed by",
  totals.signature_path AS "Signature (SVG path)", format_export_time(totals.decided_at, @timezone) AS "Decided",
  estimate.client_id AS "Client ID", estimate.job_id AS "Job ID"
FROM (
  SELECT * FROM estimates WHERE org_id = (SELECT get_org_id()) AND number > coalesce(@after_key::integer, 0)
  ORDER BY number LIMIT (SELECT @page_size::integer)
) estimate
JOIN LATERAL (SELECT name FROM clients WHERE (org_id, id) = (estimate.org_id, estimate.client_id) OFFSET 0) clients ON true
LEFT JOIN LATERAL (
  SELECT *, row_number() OVER (ORDER BY sort, id) AS position FROM line_items
  WHERE line_items.org_id = estimate.org_id AND line_items.estimate_id = estimate.id
) line ON true
LEFT JOIN LATERAL (SELECT estimate.*) totals ON coalesce(line.position, 1) = 1
ORDER BY estimate.number, line.position
