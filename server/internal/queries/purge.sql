-- name: PurgeTombstones :exec
DELETE FROM sync_tombstones WHERE synced_at < @cutoff;

-- name: PurgeAppliedChanges :exec
DELETE FROM applied_changes WHERE created_at < @cutoff;

-- name: PurgeDeviceSessions :exec
DELETE FROM device_sessions WHERE expires_at < @cutoff;

-- Keeps each session's current token and its successors, which are the valid ones.
-- name: PurgeSupersededRefreshTokens :exec
DELETE FROM refresh_tokens USING device_sessions
WHERE device_sessions.id = refresh_tokens.session_id AND refresh_tokens.created_at < @cutoff
  AND refresh_tokens.token_hash <> device_sessions.current_token_hash
  AND refresh_tokens.parent_token_hash IS DISTINCT FROM device_sessions.current_token_hash;

-- name: PurgeSignInAttempts :exec
DELETE FROM sign_in_attempts WHERE expires_at < @cutoff;
