-- name: GetEstimate :one
SELECT * FROM estimates WHERE org_id = (SELECT get_org_id()) AND id = @id;

-- name: HasEstimate :one
SELECT EXISTS (SELECT FROM estimates WHERE org_id = (SELECT get_org_id()) AND id = @id);

-- name: InsertEstimate :one
WITH counter AS (
  UPDATE organisation_counters SET last_estimate_number = last_estimate_number + 1
  WHERE org_id = (SELECT get_org_id()) RETURNING last_estimate_number
)
INSERT INTO estimates (id, number, client_id, job_id, title, expiry_date, tax_rate, discount_cents, message, created_at, updated_at)
VALUES (@id, (SELECT last_estimate_number FROM counter), @client_id, @job_id, @title, @expiry_date, @tax_rate,
  @discount_cents, @message, @now, @now)
RETURNING *;

-- name: UpdateEstimate :exec
-- An approval copies the parties.
UPDATE estimates SET
  title = @title, status = sqlc.arg(status)::text, issue_date = @issue_date, expiry_date = @expiry_date, tax_rate = @tax_rate,
  subtotal_cents = @subtotal_cents, discount_cents = @discount_cents, tax_cents = @tax_cents, total_cents = @total_cents,
  message = @message, signer_name = @signer_name, signature_path = @signature_path, decided_at = @decided_at,
  public_token = @public_token,
  parties = CASE WHEN sqlc.arg(status)::text = 'approved' THEN build_document_parties(client_id, job_id) END,
  updated_at = @now
WHERE org_id = (SELECT get_org_id()) AND id = @id;

-- name: MarkEstimateAddedToJob :exec
UPDATE estimates SET added_to_job_at = sqlc.arg(added_at)::timestamptz, updated_at = @now
WHERE org_id = (SELECT get_org_id()) AND id = @id;

-- name: ConvertEstimate :execrows
UPDATE estimates SET job_id = jobs.id, is_converted = true, added_to_job_at = NULL, updated_at = @now
FROM jobs
WHERE estimates.org_id = (SELECT get_org_id()) AND estimates.id = @id
  AND jobs.org_id = estimates.org_id AND jobs.id = @job_id AND jobs.client_id = estimates.client_id;
