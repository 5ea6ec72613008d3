-- name: UpsertUser :one
INSERT INTO users (id, email, password_hash, created_at) VALUES (@id, @email, @password_hash, @now)
ON CONFLICT (email) DO UPDATE SET password_hash = excluded.password_hash
RETURNING id;

-- name: GetUserByEmail :one
SELECT * FROM users WHERE email = @email;

-- name: UpdateUserPassword :exec
UPDATE users SET password_hash = @password_hash WHERE id = @id;

-- name: GetMemberByLoginEmail :one
SELECT members.* FROM members JOIN users ON users.id = members.auth_user_id WHERE users.email = @email;

-- name: RecordSignInAttempt :one
INSERT INTO sign_in_attempts AS attempts (email, client_address, attempt_count, expires_at)
VALUES (@email, @client_address, 1, @expires_at)
ON CONFLICT (email, client_address) DO UPDATE SET
  attempt_count = CASE WHEN attempts.expires_at <= @now::timestamptz THEN 1 ELSE attempts.attempt_count + 1 END,
  expires_at = CASE WHEN attempts.expires_at <= @now::timestamptz THEN excluded.expires_at ELSE attempts.expires_at END
RETURNING attempt_count;

-- name: DeleteSignInAttempts :exec
DELETE FROM sign_in_attempts WHERE email = @email AND client_address = @client_address;

-- name: InsertDeviceSession :exec
INSERT INTO device_sessions (id, org_id, member_id, token_version, expires_at)
VALUES (@id, @org_id, @member_id, @token_version, @expires_at);

-- name: InsertRefreshToken :exec
INSERT INTO refresh_tokens (token_hash, session_id, parent_token_hash, created_at)
VALUES (@token_hash, @session_id, @parent_token_hash, @now);

-- name: LockDeviceSession :one
SELECT sqlc.embed(device_sessions), refresh_tokens.parent_token_hash,
  members.active AS is_member_active, members.token_version AS member_token_version
FROM refresh_tokens
JOIN device_sessions ON device_sessions.id = refresh_tokens.session_id
JOIN members ON members.org_id = device_sessions.org_id AND members.id = device_sessions.member_id
WHERE refresh_tokens.token_hash = @token_hash
FOR UPDATE OF device_sessions;

-- name: AdvanceDeviceSession :exec
UPDATE device_sessions SET current_token_hash = @current_token_hash, expires_at = @expires_at WHERE id = @id;

-- name: DeleteDeviceSessionByToken :exec
DELETE FROM device_sessions WHERE id = (SELECT session_id FROM refresh_tokens WHERE token_hash = @token_hash);
