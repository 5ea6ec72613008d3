SELECT NULL, id,
  description AS "Description", format_export_amount(unit_price_cents, @digits) AS "Unit price",
  format_export_flag(taxable) AS "Taxable"
FROM price_book_items WHERE org_id = (SELECT get_org_id()) AND id > @after_id
ORDER BY id LIMIT (SELECT @page_size::integer)
