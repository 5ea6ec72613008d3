SELECT NULL, payment.id,
  format_export_time(payment.received_at, @timezone) AS "Received",
  format_export_amount(payment.amount_cents, @digits) AS "Amount", @currency::text AS "Currency",
  payment.method AS "Method", payment.reference AS "Reference", payment.reason AS "Reason", members.name AS "Recorded by",
  payment.id AS "Payment ID", payment.client_id AS "Client ID"
FROM unapplied_payments payment
JOIN LATERAL (SELECT name FROM members WHERE (org_id, id) = (payment.org_id, payment.recorded_by) OFFSET 0) members ON true
WHERE payment.org_id = (SELECT get_org_id()) AND payment.status = 'open' AND payment.id > @after_id
ORDER BY payment.id LIMIT (SELECT @page_size::integer)
