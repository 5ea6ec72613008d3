-- name: GetPayment :one
SELECT * FROM payments WHERE org_id = (SELECT get_org_id()) AND id = @id;

-- name: ListPaymentsOfInvoice :many
SELECT * FROM payments WHERE org_id = (SELECT get_org_id()) AND invoice_id = @invoice_id ORDER BY received_at, id;

-- name: SumPayments :one
SELECT coalesce(sum(amount_cents) FILTER (WHERE status = 'succeeded'), 0)::bigint AS paid_cents,
  coalesce(sum(amount_cents) FILTER (WHERE status = 'pending'), 0)::bigint AS reserved_cents
FROM payments WHERE org_id = (SELECT get_org_id()) AND invoice_id = @invoice_id;

-- name: LocatePayment :one
SELECT EXISTS (SELECT FROM payments WHERE payments.org_id = (SELECT get_org_id()) AND payments.id = @id) AS is_applied,
  EXISTS (SELECT FROM unapplied_payments unapplied WHERE unapplied.org_id = (SELECT get_org_id()) AND unapplied.id = @id) AS was_unapplied;

-- name: InsertPayment :exec
INSERT INTO payments (id, invoice_id, amount_cents, method, reference, status, received_at, recorded_by, recorded_at)
VALUES (@id, @invoice_id, @amount_cents, @method, @reference, @status, @received_at, @recorded_by, @recorded_at);

-- name: WasRecordedOnEditDate :one
SELECT ((sqlc.arg(recorded_at)::timestamptz AT TIME ZONE timezone)::date
  >= (current_setting('app.edited_at')::timestamptz AT TIME ZONE timezone)::date)::boolean
FROM organisations WHERE id = (SELECT get_org_id());

-- name: ReversePayment :exec
UPDATE payments SET status = 'refunded', reversal_reason = @reversal_reason, reversed_at = @reversed_at, reversed_by = @reversed_by
WHERE org_id = (SELECT get_org_id()) AND id = @id;

-- name: SettlePayment :exec
UPDATE payments SET status = @status, processor_ref = @processor_ref, received_at = @now
WHERE org_id = (SELECT get_org_id()) AND id = @id;

-- name: DeletePendingPayment :exec
DELETE FROM payments WHERE org_id = (SELECT get_org_id()) AND id = @id AND status = 'pending';

-- name: GetUnappliedPayment :one
SELECT * FROM unapplied_payments WHERE org_id = (SELECT get_org_id()) AND id = @id;

-- name: InsertUnappliedPayment :exec
INSERT INTO unapplied_payments (id, invoice_id, client_id, amount_cents, method, reference, received_at, recorded_by,
  recorded_at, reason, updated_at)
VALUES (@id, @invoice_id,
  coalesce((SELECT invoices.client_id FROM invoices WHERE invoices.org_id = (SELECT get_org_id()) AND invoices.id = @invoice_id),
    sqlc.narg(client_id)::uuid),
  @amount_cents, @method, @reference, @received_at, @recorded_by, @recorded_at, @reason, @now);

-- name: ResolveUnappliedPayment :exec
UPDATE unapplied_payments SET status = @status, dismissal_reason = @dismissal_reason, resolved_by = @resolved_by, updated_at = @now
WHERE org_id = (SELECT get_org_id()) AND id = @id;
