-- name: ListAppliedChanges :many
SELECT change_id, result FROM applied_changes
WHERE org_id = (SELECT get_org_id()) AND member_id = get_member_id() AND change_id = ANY (@change_ids::uuid[]);

-- name: InsertAppliedChanges :exec
INSERT INTO applied_changes (change_id, result, created_at)
SELECT unnest(@change_ids::uuid[]), unnest(@results::json[]), @now;
