-- name: GetInvoiceEmailTarget :one
SELECT clients.email,
  EXISTS (SELECT FROM invoice_emails WHERE invoice_emails.org_id = invoices.org_id AND invoice_emails.id = @email_id) AS is_repeated,
  (SELECT count(*) FROM invoice_emails WHERE invoice_emails.org_id = invoices.org_id AND invoice_id = invoices.id
    AND reminder_day IS NULL) AS email_count
FROM invoices JOIN clients ON clients.org_id = invoices.org_id AND clients.id = invoices.client_id
WHERE invoices.org_id = (SELECT get_org_id()) AND invoices.id = @invoice_id;

-- name: InsertInvoiceEmail :exec
INSERT INTO invoice_emails (id, invoice_id, recipient, created_at) VALUES (@id, @invoice_id, @recipient, @now);

-- name: GetQueuedInvoiceEmail :one
SELECT invoice_id, reminder_day, coalesce(clients.email, '')::text AS recipient, organisations.overdue_reminders_enabled
FROM invoice_emails
JOIN invoices ON invoices.org_id = invoice_emails.org_id AND invoices.id = invoice_emails.invoice_id
JOIN clients ON clients.org_id = invoices.org_id AND clients.id = invoices.client_id
JOIN organisations ON organisations.id = invoices.org_id
WHERE invoice_emails.org_id = (SELECT get_org_id()) AND invoice_emails.id = @id AND invoice_emails.status = 'queued';

-- name: FinishInvoiceEmail :exec
UPDATE invoice_emails SET status = @status, sent_at = @sent_at, recipient = coalesce(nullif(sqlc.arg(recipient)::text, ''), recipient)
WHERE org_id = (SELECT get_org_id()) AND id = @id;

-- name: DeleteInvoiceEmail :exec
DELETE FROM invoice_emails WHERE org_id = (SELECT get_org_id()) AND id = @id;

-- name: ListReminderOrganisations :many
SELECT id, overdue_reminders_enabled, visit_reminders_enabled, timezone,
  (sqlc.arg(now)::timestamptz AT TIME ZONE timezone)::date AS today,
  extract(hour FROM sqlc.arg(now)::timestamptz AT TIME ZONE timezone)::integer AS local_hour
FROM organisations WHERE overdue_reminders_enabled OR visit_reminders_enabled;

-- name: InsertOverdueReminders :many
-- Takes only the latest step that each invoice has reached, so missed steps never arrive together.
INSERT INTO invoice_emails (id, invoice_id, reminder_day, recipient, created_at)
SELECT gen_random_uuid(), invoices.id, step.reminder_day, clients.email, sqlc.arg(now)::timestamptz
FROM invoices
JOIN clients ON clients.org_id = invoices.org_id AND clients.id = invoices.client_id
CROSS JOIN LATERAL (
  SELECT max(day) AS reminder_day FROM unnest(sqlc.arg(reminder_days)::integer[]) day
  WHERE day <= sqlc.arg(today)::date - invoices.due_date
) step
WHERE invoices.org_id = (SELECT get_org_id()) AND invoices.status IN ('sent', 'partially_paid')
  AND step.reminder_day IS NOT NULL AND clients.email <> ''
  AND NOT EXISTS (SELECT FROM invoice_emails queued
    WHERE queued.org_id = invoices.org_id AND queued.invoice_id = invoices.id AND queued.status = 'queued')
ON CONFLICT (org_id, invoice_id, reminder_day) DO NOTHING
RETURNING id;

-- name: InsertVisitReminders :many
INSERT INTO visit_reminders (job_id, visit_date)
SELECT jobs.id, sqlc.arg(visit_date)::date
FROM jobs JOIN clients ON clients.org_id = jobs.org_id AND clients.id = jobs.client_id
WHERE jobs.org_id = (SELECT get_org_id()) AND jobs.status = 'scheduled' AND clients.email <> ''
  AND start_at >= (SELECT sqlc.arg(visit_date)::date::timestamp AT TIME ZONE sqlc.arg(timezone)::text)
  AND start_at < (SELECT (sqlc.arg(visit_date)::date + 1)::timestamp AT TIME ZONE sqlc.arg(timezone)::text)
ON CONFLICT (org_id, job_id, visit_date) DO NOTHING
RETURNING id;

-- name: GetUnsentVisitReminder :one
SELECT build_document_parties(jobs.client_id, jobs.id)::jsonb AS parties, coalesce(clients.email, '')::text AS recipient,
  organisations.country,
  (start_at AT TIME ZONE timezone AT TIME ZONE 'UTC')::timestamptz AS local_start_at,
  (end_at AT TIME ZONE timezone AT TIME ZONE 'UTC')::timestamptz AS local_end_at,
  (visit_reminders_enabled AND jobs.status = 'scheduled' AND start_at > sqlc.arg(now)::timestamptz
    AND (start_at AT TIME ZONE timezone)::date = visit_date)::boolean AS is_current
FROM visit_reminders
JOIN jobs ON jobs.org_id = visit_reminders.org_id AND jobs.id = visit_reminders.job_id
JOIN clients ON clients.org_id = jobs.org_id AND clients.id = jobs.client_id
JOIN organisations ON organisations.id = jobs.org_id
WHERE visit_reminders.org_id = (SELECT get_org_id()) AND visit_reminders.id = @id AND sent_at IS NULL;

-- name: MarkVisitReminderSent :exec
UPDATE visit_reminders SET sent_at = @now WHERE org_id = (SELECT get_org_id()) AND id = @id;

-- name: DeleteVisitReminder :exec
DELETE FROM visit_reminders WHERE org_id = (SELECT get_org_id()) AND id = @id;
