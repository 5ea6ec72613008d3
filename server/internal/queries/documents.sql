-- name: GetDocumentHeading :one
-- stored_parties is NULL while the document still follows its client, job and organisation.
SELECT format_document_number(sqlc.arg(prefix)::text, sqlc.arg(number)::integer)::text AS number,
  coalesce(sqlc.narg(stored_parties)::jsonb, build_document_parties(sqlc.arg(client_id)::uuid, sqlc.narg(job_id)::uuid))::jsonb AS parties,
  currency, country, timezone, logo_file_name, (sqlc.arg(now)::timestamptz AT TIME ZONE timezone)::date AS today
FROM organisations WHERE id = (SELECT get_org_id());

-- name: FindDocumentByToken :one
SELECT org_id, id, false AS is_estimate FROM invoices WHERE invoices.public_token = sqlc.arg(token)::text
UNION ALL
SELECT org_id, id, true FROM estimates WHERE estimates.public_token = sqlc.arg(token)::text;

-- name: GetInvoiceFile :one
SELECT * FROM invoice_files WHERE org_id = (SELECT get_org_id()) AND invoice_id = @invoice_id;

-- name: InsertInvoiceFile :exec
INSERT INTO invoice_files (invoice_id, file_path, byte_count, missing_glyph_count, due_date, created_at)
VALUES (@invoice_id, @file_path, @byte_count, @missing_glyph_count, @due_date, @now)
ON CONFLICT (org_id, invoice_id) DO NOTHING;
