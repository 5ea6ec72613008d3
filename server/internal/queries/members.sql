-- name: InsertMember :exec
INSERT INTO members (id, auth_user_id, name, email, phone, role, created_at, updated_at)
VALUES (@id, @auth_user_id, @name, @email, @phone, @role, @now, @now);

-- name: GetMember :one
SELECT * FROM members WHERE org_id = (SELECT get_org_id()) AND id = @id;

-- name: ListMemberDocuments :many
SELECT document FROM member_documents WHERE org_id = (SELECT get_org_id()) ORDER BY name, id;

-- name: CountActiveOwners :one
SELECT count(*) FROM members WHERE org_id = (SELECT get_org_id()) AND role = 'owner' AND active;

-- name: UpdateMember :exec
UPDATE members SET
  name = @name, phone = @phone, role = @role, tap_to_pay_eligible = @tap_to_pay_eligible, active = @active, updated_at = @now
WHERE org_id = (SELECT get_org_id()) AND id = @id;

-- name: IncrementTokenVersion :exec
UPDATE members SET token_version = token_version + 1 WHERE org_id = (SELECT get_org_id()) AND id = @id;
