SELECT NULL, id,
  name AS "Name", address AS "Address", phone AS "Phone", email AS "Email", licence_number AS "Licence number",
  country AS "Country", currency AS "Currency", timezone AS "Time zone", trim_scale(default_tax_rate) AS "Tax rate",
  payment_terms_days AS "Payment terms (days)", payment_instructions AS "Payment instructions",
  array_to_string(service_types, E'\n') AS "Service types"
FROM organisations WHERE id = (SELECT get_org_id()) AND id > @after_id
