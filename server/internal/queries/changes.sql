-- name: ListAppliedChanges :many
-- One lookup for each id. With "= ANY" the planner expects few rows for a member, and reads all of them.
SELECT applied.change_id, applied.result FROM unnest((SELECT @change_ids::uuid[])) requested_id, LATERAL (
  SELECT change_id, result FROM applied_changes
  WHERE org_id = (SELECT get_org_id()) AND member_id = (SELECT get_member_id()) AND change_id = requested_id OFFSET 0) applied;

-- name: InsertAppliedChanges :exec
INSERT INTO applied_changes (change_id, result, created_at)
SELECT unnest(@change_ids::uuid[]), unnest(@results::json[]), @now;
