-- name: ListDocuments :many
SELECT position::bigint, id, document FROM stored_documents
WHERE org_id = (SELECT get_org_id()) AND table_name = (SELECT @table_name::text) AND position IS NOT NULL
  AND (position, id) < ((SELECT @before_position::bigint), (SELECT @before_id::uuid))
ORDER BY position DESC, id DESC LIMIT (SELECT @row_limit::integer);

-- name: ListDocumentsOfClient :many
SELECT position::bigint, id, document FROM stored_documents
WHERE org_id = (SELECT get_org_id()) AND client_id = (SELECT @client_id::uuid) AND table_name = (SELECT @table_name::text)
  AND (position, id) < ((SELECT @before_position::bigint), (SELECT @before_id::uuid))
ORDER BY position DESC, id DESC LIMIT (SELECT @row_limit::integer);

-- name: ListAssignedDocuments :many
SELECT assigned.position, assigned.id, stored.document FROM record_assignees assigned, LATERAL (
  SELECT document FROM stored_documents
  WHERE (org_id, id, table_name) = (assigned.org_id, assigned.id, assigned.table_name) OFFSET 0) stored
WHERE assigned.org_id = (SELECT get_org_id()) AND assigned.assignee_id = (SELECT get_member_id())
  AND assigned.table_name = (SELECT @table_name::text)
  AND (assigned.position, assigned.id) < ((SELECT @before_position::bigint), (SELECT @before_id::uuid))
ORDER BY assigned.position DESC, assigned.id DESC LIMIT (SELECT @row_limit::integer);

-- name: StoreAllDocuments :exec
SELECT store_documents('-infinity', NULL);
