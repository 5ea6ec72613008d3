-- name: GetSyncHeader :one
SELECT sync_state.sync_epoch, organisation_counters.last_synced_at, organisation_documents.document AS organisation,
  ARRAY(SELECT members.document FROM member_documents members ORDER BY members.name, members.id)::json[] AS members
FROM sync_state, organisation_counters, organisation_documents
WHERE organisation_counters.org_id = (SELECT get_org_id()) AND organisation_documents.id = (SELECT get_org_id());

-- name: CountSyncRecords :one
SELECT count(*) FROM list_sync_keys('-infinity', NULL, 0, NULL, 'infinity', @window_start::timestamptz);
