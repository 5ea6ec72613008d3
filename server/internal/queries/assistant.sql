-- name: DeleteExpiredAssistantRequests :exec
DELETE FROM assistant_requests WHERE org_id = (SELECT get_org_id()) AND member_id = (SELECT get_member_id()) AND requested_at <= @window_start;

-- name: ListAssistantRequestTimes :many
SELECT requested_at FROM assistant_requests WHERE org_id = (SELECT get_org_id()) AND member_id = (SELECT get_member_id()) ORDER BY requested_at;

-- name: InsertAssistantRequest :exec
INSERT INTO assistant_requests (requested_at) VALUES (@now);

-- name: InsertAssistantMessage :one
INSERT INTO assistant_messages (id, thread_index, role, content, context_type, context_id, created_at)
VALUES (@id, (
  SELECT coalesce(max(earlier.thread_index), 0) + 1 FROM assistant_messages earlier
  WHERE earlier.org_id = (SELECT get_org_id()) AND earlier.member_id = (SELECT get_member_id())
), @role, @content, @context_type, @context_id, @now)
RETURNING *;

-- name: ListAssistantMessages :many
SELECT * FROM assistant_messages
WHERE org_id = (SELECT get_org_id()) AND member_id = (SELECT get_member_id()) AND thread_index < @before_index
ORDER BY thread_index DESC LIMIT @row_limit;

-- name: GetAssistantJob :one
SELECT sqlc.embed(jobs), members.name AS assignee_name
FROM jobs LEFT JOIN members ON members.org_id = jobs.org_id AND members.id = jobs.assignee_id
WHERE jobs.org_id = (SELECT get_org_id()) AND jobs.id = @id;

-- name: ListAssistantJobs :many
SELECT sqlc.embed(jobs), clients.name AS client_name, members.name AS assignee_name
FROM jobs
JOIN clients ON clients.org_id = jobs.org_id AND clients.id = jobs.client_id
LEFT JOIN members ON members.org_id = jobs.org_id AND members.id = jobs.assignee_id
WHERE jobs.org_id = (SELECT get_org_id()) AND jobs.start_at >= @earliest_start_at AND jobs.start_at < @range_end
  AND jobs.end_at > @range_start AND jobs.status <> 'cancelled'
ORDER BY jobs.start_at, jobs.id LIMIT @row_limit;

-- name: ListAssistantClientJobs :many
(SELECT * FROM jobs WHERE jobs.org_id = (SELECT get_org_id()) AND jobs.client_id = @client_id AND jobs.start_at > @now
  AND jobs.status <> 'cancelled' ORDER BY jobs.start_at LIMIT 3)
UNION ALL
(SELECT * FROM jobs WHERE jobs.org_id = (SELECT get_org_id()) AND jobs.client_id = @client_id AND jobs.start_at <= @now
  AND jobs.status <> 'cancelled' ORDER BY jobs.start_at DESC LIMIT 10);

-- name: GetAssistantClient :one
SELECT sqlc.embed(clients), (
  SELECT coalesce(sum(total_cents - paid_cents), 0) FROM invoices
  WHERE invoices.org_id = clients.org_id AND invoices.client_id = clients.id AND status IN ('sent', 'partially_paid')
)::bigint AS balance_cents
FROM clients WHERE clients.org_id = (SELECT get_org_id()) AND clients.id = @id;

-- name: GetAssistantInvoice :one
SELECT sqlc.embed(invoices), format_document_number('INV', number)::text AS formatted_number
FROM invoices WHERE org_id = (SELECT get_org_id()) AND id = @id;

-- name: ListAssistantUnpaidInvoices :many
SELECT sqlc.embed(invoices), format_document_number('INV', invoices.number)::text AS formatted_number,
  clients.name AS client_name, count(*) OVER () AS unpaid_count,
  (sum(invoices.total_cents - invoices.paid_cents) OVER ())::bigint AS unpaid_cents
FROM invoices JOIN clients ON clients.org_id = invoices.org_id AND clients.id = invoices.client_id
WHERE invoices.org_id = (SELECT get_org_id()) AND invoices.status IN ('sent', 'partially_paid')
  AND (sqlc.narg(client_id)::uuid IS NULL OR invoices.client_id = sqlc.narg(client_id))
ORDER BY invoices.due_date, invoices.number LIMIT @row_limit;

-- name: ListAssistantNotes :many
SELECT job_notes.body, job_notes.created_at, members.name AS author_name, jobs.title AS job_title
FROM job_notes
JOIN jobs ON jobs.org_id = job_notes.org_id AND jobs.id = job_notes.job_id
JOIN members ON members.org_id = job_notes.org_id AND members.id = job_notes.author_id
WHERE job_notes.org_id = (SELECT get_org_id()) AND job_notes.job_id = ANY(@job_ids::uuid[])
ORDER BY job_notes.created_at DESC, job_notes.id LIMIT @row_limit;

-- name: ListAssistantLineItems :many
SELECT description, quantity, unit_price_cents FROM line_items
WHERE org_id = (SELECT get_org_id()) AND (job_id = @parent_id::uuid OR invoice_id = @parent_id::uuid)
ORDER BY sort, id LIMIT @row_limit;

-- The price book and the latest invoiced price of every other line, most used for the service type first.
-- name: ListAssistantPrices :many
WITH recent_invoices AS (
  SELECT invoices.id, invoices.number, invoices.job_id FROM invoices
  WHERE invoices.org_id = (SELECT get_org_id()) AND invoices.invoice_type = 'standard' AND invoices.status NOT IN ('draft', 'void')
  ORDER BY invoices.number DESC LIMIT 300
), prices AS (
  SELECT line_items.description, line_items.unit_price_cents, recent_invoices.number,
    jobs.service_type = @service_type::text AS is_same_service
  FROM recent_invoices
  JOIN line_items ON line_items.org_id = (SELECT get_org_id()) AND line_items.invoice_id = recent_invoices.id
  LEFT JOIN jobs ON jobs.org_id = (SELECT get_org_id()) AND jobs.id = recent_invoices.job_id
  UNION ALL
  SELECT price_book_items.description, price_book_items.unit_price_cents, NULL, false
  FROM price_book_items WHERE price_book_items.org_id = (SELECT get_org_id())
)
SELECT description::text, (array_agg(unit_price_cents ORDER BY number DESC NULLS FIRST))[1]::bigint AS unit_price_cents
FROM prices GROUP BY description
ORDER BY count(*) FILTER (WHERE is_same_service) DESC, count(*) DESC, description LIMIT @row_limit;
