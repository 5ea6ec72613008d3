-- name: RotateSyncEpoch :exec
UPDATE sync_state SET sync_epoch = gen_random_uuid();

-- name: AdvanceDocumentNumbers :many
UPDATE organisation_counters SET
  last_invoice_number = last_invoice_number + sqlc.arg(skipped_count)::integer,
  last_estimate_number = last_estimate_number + sqlc.arg(skipped_count)::integer
RETURNING org_id,
  format_document_number('INV', last_invoice_number + 1)::text AS next_invoice_number,
  format_document_number('EST', last_estimate_number + 1)::text AS next_estimate_number;

-- name: DeleteSessionsAndLinks :exec
WITH deleted_device_sessions AS (DELETE FROM device_sessions),
  deleted_website_sessions AS (DELETE FROM website_sessions),
  deleted_reset_tokens AS (DELETE FROM password_reset_tokens),
  deleted_setup_tokens AS (DELETE FROM setup_tokens)
DELETE FROM invitations;
