-- name: InsertMail :exec
INSERT INTO mails (id, message) VALUES (@id, @message);

-- name: GetMail :one
SELECT message FROM mails WHERE id = @id;

-- name: DeleteMail :exec
DELETE FROM mails WHERE id = @id;
