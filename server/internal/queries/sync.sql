-- name: GetSyncHeader :one
SELECT (SELECT sync_epoch FROM sync_state) AS sync_epoch, last_synced_at, organisation, members
FROM organisation_counters JOIN stored_sync_headers USING (org_id) WHERE organisation_counters.org_id = (SELECT get_org_id());

-- name: EstimateSyncRecordCount :one
-- Leaves out the open jobs and invoices from before window_start, because finding them means reading the whole history.
SELECT ((SELECT count(*) FROM clients) + (SELECT count(*) FROM estimates) + (SELECT count(*) FROM price_book_items)
  + (SELECT count(*) FROM jobs WHERE start_at >= sqlc.arg(window_start)::timestamptz)
  + (SELECT count(*) FROM invoices WHERE issue_date >= (SELECT sqlc.arg(window_start)::timestamptz::date)))::bigint;

-- name: ListRetainedRecords :many
-- The records of a full sync, as far as the organisation's last_synced_at when it began.
SELECT synced_at, id, table_index, document FROM stored_documents
WHERE org_id = (SELECT get_org_id())
  AND (synced_at, id, table_index) >
      ((SELECT @after_synced_at::timestamptz), (SELECT @after_id::uuid), (SELECT @after_table_index::integer))
  AND synced_at <= (SELECT @full_sync_at::timestamptz) AND retained_until >= (SELECT @window_start::timestamptz)
ORDER BY synced_at, id, table_index LIMIT (SELECT @row_limit::integer);

-- name: ListChangedRecords :many
-- A tombstone is omitted while its record is visible: the client has another job, or the job was assigned back.
(SELECT changed.synced_at, changed.id, changed.table_index, changed.document FROM stored_documents changed
  WHERE changed.org_id = (SELECT get_org_id())
    AND (changed.synced_at, changed.id, changed.table_index) >
      ((SELECT @after_synced_at::timestamptz), (SELECT @after_id::uuid), (SELECT @after_table_index::integer))
  ORDER BY changed.synced_at, changed.id, changed.table_index LIMIT (SELECT @row_limit::integer))
UNION ALL
(SELECT tombstone.synced_at, tombstone.id, 7, json_build_object('table', tombstone.table_name, 'id', tombstone.record_id)
  FROM sync_tombstones tombstone
  WHERE tombstone.org_id = (SELECT get_org_id())
    AND (tombstone.synced_at, tombstone.id, 7) >
      ((SELECT @after_synced_at::timestamptz), (SELECT @after_id::uuid), (SELECT @after_table_index::integer))
    AND NOT EXISTS (SELECT FROM stored_documents visible
      WHERE (visible.org_id, visible.id, visible.table_name) = (tombstone.org_id, tombstone.record_id, tombstone.table_name) OFFSET 0)
  ORDER BY tombstone.synced_at, tombstone.id LIMIT (SELECT @row_limit::integer))
ORDER BY 1, 2, 3 LIMIT (SELECT @row_limit::integer);
