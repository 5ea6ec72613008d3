-- Day bounds are converted to timestamptz in scalar subqueries. Under row-level security, only then do the
-- predicates on received_at and completed_at use their indexes.

-- name: GetLocalToday :one
SELECT timezone, (sqlc.arg(now)::timestamptz AT TIME ZONE timezone)::date AS today FROM organisations WHERE id = (SELECT get_org_id());

-- name: GetPeriodFigures :one
WITH bounds AS MATERIALIZED (
  SELECT sqlc.arg(first_day)::date::timestamp AT TIME ZONE sqlc.arg(timezone)::text AS start_at,
    (sqlc.arg(last_day)::date + 1)::timestamp AT TIME ZONE sqlc.arg(timezone)::text AS end_at
)
SELECT
  (SELECT coalesce(sum(amount_cents), 0) FROM payments WHERE payments.org_id = (SELECT get_org_id()) AND payments.status = 'succeeded'
    AND received_at >= (SELECT bounds.start_at FROM bounds) AND received_at < (SELECT bounds.end_at FROM bounds))::bigint AS revenue_cents,
  (SELECT count(*) FROM jobs WHERE jobs.org_id = (SELECT get_org_id()) AND jobs.status = 'completed'
    AND completed_at >= (SELECT bounds.start_at FROM bounds) AND completed_at < (SELECT bounds.end_at FROM bounds))::bigint AS jobs_completed,
  coalesce(sum(total_cents), 0)::bigint AS invoiced_cents,
  coalesce(div(2 * sum(total_cents) + count(*), 2 * count(*)), 0)::bigint AS average_invoice_cents,
  coalesce(sum(tax_cents), 0)::bigint AS tax_invoiced_cents
FROM invoices
WHERE invoices.org_id = (SELECT get_org_id()) AND invoices.status IN ('sent', 'partially_paid', 'paid')
  AND issue_date >= sqlc.arg(first_day)::date AND issue_date <= sqlc.arg(last_day)::date;

-- name: ListRevenueByDay :many
SELECT (received_at AT TIME ZONE sqlc.arg(timezone)::text)::date AS day, sum(amount_cents)::bigint AS revenue_cents
FROM payments
WHERE org_id = (SELECT get_org_id()) AND status = 'succeeded'
  AND received_at >= (SELECT sqlc.arg(first_day)::date::timestamp AT TIME ZONE sqlc.arg(timezone)::text)
  AND received_at < (SELECT (sqlc.arg(last_day)::date + 1)::timestamp AT TIME ZONE sqlc.arg(timezone)::text)
GROUP BY 1;

-- name: ListTopClients :many
SELECT clients.id, clients.name, ranked.revenue_cents FROM (
  SELECT invoices.client_id, sum(amount_cents)::bigint AS revenue_cents
  FROM payments JOIN invoices ON invoices.org_id = payments.org_id AND invoices.id = payments.invoice_id
  WHERE payments.org_id = (SELECT get_org_id()) AND payments.status = 'succeeded'
    AND received_at >= (SELECT sqlc.arg(first_day)::date::timestamp AT TIME ZONE sqlc.arg(timezone)::text)
    AND received_at < (SELECT (sqlc.arg(last_day)::date + 1)::timestamp AT TIME ZONE sqlc.arg(timezone)::text)
  GROUP BY 1 ORDER BY 2 DESC, 1 LIMIT 5
) ranked JOIN clients ON clients.org_id = (SELECT get_org_id()) AND clients.id = ranked.client_id
ORDER BY ranked.revenue_cents DESC, clients.id;

-- name: ListUnpaidByAge :many
-- bucket_index is 0 up to the due date, then grows by one every 30 days, up to 4.
SELECT width_bucket(sqlc.arg(today)::date - due_date, ARRAY[1, 31, 61, 91])::integer AS bucket_index,
  count(*) AS invoice_count, sum(total_cents - paid_cents)::bigint AS balance_cents
FROM invoices WHERE org_id = (SELECT get_org_id()) AND status IN ('sent', 'partially_paid')
GROUP BY 1;
