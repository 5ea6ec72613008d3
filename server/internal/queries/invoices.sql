-- name: GetBillingSettings :one
-- edited_at is when the user made the current edit, which is earlier than @now for a queued change.
SELECT currency, currency_digits, country, payment_terms_days,
  (sqlc.arg(now)::timestamptz AT TIME ZONE timezone)::date AS today,
  current_setting('app.edited_at')::timestamptz AS edited_at,
  (current_setting('app.edited_at')::timestamptz AT TIME ZONE timezone)::date AS edit_date
FROM organisations WHERE id = (SELECT get_org_id());

-- name: GetDocumentDefaults :one
-- is_job_visible and is_job_of_client are false when job_id is NULL.
SELECT (jobs.id IS NOT NULL)::boolean AS is_job_visible,
  coalesce(jobs.client_id = clients.id, false)::boolean AS is_job_of_client,
  (CASE WHEN clients.tax_exempt THEN 0 ELSE organisations.default_tax_rate END)::numeric AS tax_rate
FROM clients
JOIN organisations ON organisations.id = clients.org_id
LEFT JOIN jobs ON jobs.org_id = clients.org_id AND jobs.id = sqlc.narg(job_id)::uuid
WHERE clients.org_id = (SELECT get_org_id()) AND clients.id = sqlc.arg(client_id)::uuid;

-- name: GetInvoice :one
SELECT * FROM invoices WHERE org_id = (SELECT get_org_id()) AND id = @id;

-- name: HasInvoice :one
SELECT EXISTS (SELECT FROM invoices WHERE org_id = (SELECT get_org_id()) AND id = @id);

-- name: GetStandardInvoiceOfJob :one
SELECT * FROM invoices WHERE org_id = (SELECT get_org_id()) AND job_id = @job_id AND invoice_type = 'standard' AND status <> 'void';

-- name: SumIssuedDeposits :one
SELECT coalesce(sum(total_cents), 0)::bigint FROM invoices
WHERE org_id = (SELECT get_org_id()) AND job_id = @job_id AND invoice_type = 'deposit' AND status NOT IN ('draft', 'void');

-- name: ListIssuedDeposits :many
SELECT * FROM invoices
WHERE org_id = (SELECT get_org_id()) AND job_id = @job_id AND invoice_type = 'deposit' AND status NOT IN ('draft', 'void')
ORDER BY number DESC;

-- name: InsertInvoice :one
WITH counter AS (
  UPDATE organisation_counters SET last_invoice_number = last_invoice_number + 1
  WHERE org_id = (SELECT get_org_id()) RETURNING last_invoice_number
)
INSERT INTO invoices (id, number, client_id, job_id, invoice_type, due_date, tax_rate, discount_cents, message, created_at, updated_at)
VALUES (@id, (SELECT last_invoice_number FROM counter), @client_id, @job_id, @invoice_type, @due_date, @tax_rate,
  @discount_cents, @message, @now, @now)
RETURNING *;

-- name: UpdateInvoice :exec
-- Setting public_token issues the invoice, which copies its parties.
UPDATE invoices SET
  status = @status, issue_date = @issue_date, due_date = @due_date, tax_rate = @tax_rate, subtotal_cents = @subtotal_cents,
  discount_cents = @discount_cents, tax_cents = @tax_cents, deposit_credit_cents = @deposit_credit_cents,
  deposit_excess_cents = @deposit_excess_cents, total_cents = @total_cents, paid_cents = @paid_cents, message = @message,
  public_token = sqlc.narg(public_token)::text,
  parties = CASE WHEN sqlc.narg(public_token)::text IS NOT NULL THEN coalesce(parties, build_document_parties(client_id, job_id)) END,
  updated_at = @now
WHERE org_id = (SELECT get_org_id()) AND id = @id;
