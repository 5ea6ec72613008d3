-- name: GetSyncHeader :one
SELECT sync_state.sync_epoch, organisation_counters.last_synced_at, organisation_documents.document AS organisation,
  ARRAY(SELECT members.document FROM member_documents members ORDER BY members.name, members.id)::json[] AS members
FROM sync_state, organisation_counters, organisation_documents
WHERE organisation_counters.org_id = (SELECT get_org_id()) AND organisation_documents.id = (SELECT get_org_id());

-- name: EstimateSyncRecordCount :one
-- Leaves out the open jobs and invoices from before window_start, because finding them means reading the whole history.
SELECT ((SELECT count(*) FROM clients) + (SELECT count(*) FROM estimates) + (SELECT count(*) FROM price_book_items)
  + (SELECT count(*) FROM jobs WHERE start_at >= sqlc.arg(window_start)::timestamptz)
  + (SELECT count(*) FROM invoices WHERE issue_date >= (SELECT sqlc.arg(window_start)::timestamptz::date)))::bigint;
