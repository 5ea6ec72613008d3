-- name: DeleteExpiredWebsiteSessions :exec
DELETE FROM website_sessions WHERE expires_at <= @now::timestamptz;

-- name: InsertWebsiteSession :exec
INSERT INTO website_sessions (token_hash, org_id, member_id, token_version, expires_at)
VALUES (@token_hash, @org_id, @member_id, @token_version, @expires_at);

-- name: GetWebsiteSession :one
SELECT sqlc.embed(members), sqlc.embed(organisations)
FROM website_sessions
JOIN members ON members.org_id = website_sessions.org_id AND members.id = website_sessions.member_id
JOIN organisations ON organisations.id = website_sessions.org_id
WHERE website_sessions.token_hash = @token_hash AND website_sessions.expires_at > @now::timestamptz
  AND members.active AND members.token_version = website_sessions.token_version;

-- name: DeleteWebsiteSession :exec
DELETE FROM website_sessions WHERE token_hash = @token_hash;

-- name: HasOrganisations :one
SELECT EXISTS (SELECT FROM organisations);

-- name: InsertSetupToken :exec
INSERT INTO setup_tokens (token_hash, expires_at) VALUES (@token_hash, @expires_at);

-- name: EnterOrganisation :exec
SELECT begin_system_transaction(sqlc.arg(org_id)::uuid, sqlc.arg(now)::timestamptz);

-- name: IsSetupTokenValid :one
SELECT EXISTS (
  SELECT FROM setup_tokens
  WHERE token_hash = @token_hash AND expires_at > @now::timestamptz AND NOT EXISTS (SELECT FROM organisations));

-- name: DeleteSetupTokens :execrows
DELETE FROM setup_tokens;

-- name: DeleteExpiredPasswordResetTokens :exec
DELETE FROM password_reset_tokens WHERE expires_at <= @now::timestamptz;

-- name: InsertPasswordResetToken :exec
INSERT INTO password_reset_tokens (token_hash, org_id, member_id, issuer_member_id, expires_at)
VALUES (@token_hash, @org_id, @member_id, @issuer_member_id, @expires_at);

-- name: CountMailedResetTokens :one
SELECT count(*) FROM password_reset_tokens
WHERE member_id = @member_id AND issuer_member_id IS NULL AND expires_at > @now::timestamptz;

-- A copied link works only while its issuer may still manage the member, or the issuer could take over the account.
-- name: GetMemberByResetToken :one
SELECT members.* FROM password_reset_tokens token
JOIN members ON members.org_id = token.org_id AND members.id = token.member_id
LEFT JOIN members issuer ON issuer.org_id = token.org_id AND issuer.id = token.issuer_member_id
WHERE token.token_hash = @token_hash AND token.expires_at > @now::timestamptz AND members.active
  AND (issuer.id IS NULL OR can_manage_role(issuer.active, issuer.role, members.role));

-- name: DeleteSignInAttemptsOfEmail :exec
DELETE FROM sign_in_attempts WHERE email = @email;

-- name: DeletePasswordResetTokens :exec
DELETE FROM password_reset_tokens WHERE member_id = @member_id;

-- name: InsertInvitation :exec
INSERT INTO invitations (id, token_hash, name, email, role, issuer_member_id, expires_at)
VALUES (@id, @token_hash, @name, @email, @role, get_member_id(), @expires_at);

-- name: ListInvitations :many
SELECT id, name, email, role, (expires_at <= @now::timestamptz)::boolean AS is_expired FROM invitations
WHERE org_id = (SELECT get_org_id()) ORDER BY name, id;

-- An invitation works only while its issuer may still grant its role.
-- name: GetInvitationByToken :one
SELECT sqlc.embed(invitations), organisations.name AS organisation_name
FROM invitations
JOIN organisations ON organisations.id = invitations.org_id
JOIN members issuer ON issuer.org_id = invitations.org_id AND issuer.id = invitations.issuer_member_id
WHERE invitations.token_hash = @token_hash AND invitations.expires_at > @now::timestamptz
  AND can_manage_role(issuer.active, issuer.role, invitations.role);

-- name: DeleteInvitation :one
DELETE FROM invitations WHERE org_id = (SELECT get_org_id()) AND id = @id RETURNING role;

-- name: DeleteInvitationOfEmail :one
DELETE FROM invitations WHERE org_id = (SELECT get_org_id()) AND email = @email RETURNING role;

-- name: IsMemberEmail :one
SELECT EXISTS (SELECT FROM members WHERE org_id = (SELECT get_org_id()) AND email = @email);

-- name: ListTeamMembers :many
SELECT * FROM members WHERE org_id = (SELECT get_org_id()) ORDER BY active DESC, name, id;

-- name: ListFutureJobsOfMember :many
SELECT jobs.title, jobs.start_at, clients.name AS client_name, count(*) OVER () AS total_count
FROM jobs JOIN clients ON clients.org_id = jobs.org_id AND clients.id = jobs.client_id
WHERE jobs.org_id = (SELECT get_org_id()) AND jobs.assignee_id = @member_id::uuid
  AND (jobs.status = 'in_progress' OR (jobs.status = 'scheduled' AND jobs.end_at > @now::timestamptz))
ORDER BY jobs.start_at, jobs.id LIMIT 50;

-- name: GetBusinessOverview :one
SELECT (SELECT count(*) FROM members WHERE members.org_id = (SELECT get_org_id()) AND members.active) AS member_count,
  (SELECT count(*) FROM clients WHERE clients.org_id = (SELECT get_org_id())) AS client_count;

-- name: GetNextInvoiceNumber :one
SELECT (last_invoice_number + 1)::bigint FROM organisation_counters WHERE org_id = (SELECT get_org_id());

-- name: RaiseNextInvoiceNumber :execrows
UPDATE organisation_counters SET last_invoice_number = sqlc.arg(next_number)::bigint - 1
WHERE org_id = (SELECT get_org_id()) AND last_invoice_number < sqlc.arg(next_number)::bigint;

-- name: UpdateLogoFileName :exec
UPDATE organisations SET logo_file_name = @logo_file_name, updated_at = @now WHERE id = (SELECT get_org_id());

-- name: ListTimezoneNames :many
SELECT name::text FROM pg_catalog.pg_timezone_names
WHERE name ~ '^((Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)/|UTC$)' ORDER BY name;
