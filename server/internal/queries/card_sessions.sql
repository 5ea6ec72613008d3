-- name: GetCardSession :one
SELECT * FROM card_sessions WHERE org_id = (SELECT get_org_id()) AND id = @id;

-- name: InsertCardSession :one
INSERT INTO card_sessions (id, invoice_id, member_id, amount_cents, currency, account_id, reader_type, expires_at,
  created_at, updated_at)
VALUES (@id, @invoice_id, @member_id, @amount_cents, @currency, @account_id, @reader_type, @expires_at, @now, @now)
RETURNING *;

-- name: UpdateCardSession :one
UPDATE card_sessions SET
  state = @state, decline_reason = @decline_reason, reversal_status = @reversal_status, refund_status = @refund_status,
  refund_reason = @refund_reason, refund_requested_by = @refund_requested_by, expires_at = @expires_at, updated_at = @now
WHERE org_id = (SELECT get_org_id()) AND id = @id
RETURNING *;

-- name: SetPaymentRefundStatus :exec
UPDATE payments SET refund_status = sqlc.narg(refund_status)::text
WHERE org_id = (SELECT get_org_id()) AND id = @id AND refund_status IS DISTINCT FROM sqlc.narg(refund_status)::text;
