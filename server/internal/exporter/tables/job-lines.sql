SELECT NULL, line.id,
  line.description AS "Line description", trim_scale(line.quantity) AS "Quantity",
  format_export_amount(line.unit_price_cents, @digits) AS "Unit price",
  format_export_amount(line.quantity * line.unit_price_cents, @digits) AS "Line amount",
  format_export_flag(line.taxable) AS "Taxable",
  line.sort AS "Position", line.job_id AS "Job ID"
FROM line_items line
WHERE line.org_id = (SELECT get_org_id()) AND line.job_id IS NOT NULL AND line.id > @after_id
ORDER BY line.id LIMIT (SELECT @page_size::integer)
