SELECT NULL, id,
  name AS "Name", email AS "Email", phone AS "Phone", role AS "Role",
  format_export_flag(tap_to_pay_eligible) AS "Takes cards", format_export_flag(active) AS "Active"
FROM members WHERE org_id = (SELECT get_org_id()) AND id > @after_id
ORDER BY id LIMIT (SELECT @page_size::integer)
