-- name: InsertImport :exec
INSERT INTO imports (org_id, id, file_name, content, encoding, created_at)
VALUES (@org_id, @id, @file_name, @content, @encoding, @now);

-- name: DeleteImportDrafts :exec
DELETE FROM imports WHERE org_id = @org_id AND status = 'draft' AND created_at < @created_before;

-- name: DeleteImportDraft :exec
DELETE FROM imports WHERE org_id = (SELECT get_org_id()) AND id = @id AND status = 'draft';

-- name: GetImport :one
SELECT * FROM imports WHERE org_id = (SELECT get_org_id()) AND id = @id;

-- name: GetImportSummary :one
SELECT id, file_name, status, total_count, processed_count, remarks, created_at FROM imports WHERE org_id = (SELECT get_org_id()) AND id = @id;

-- name: ListImports :many
SELECT id, file_name, status, processed_count, created_at FROM imports
WHERE org_id = (SELECT get_org_id()) ORDER BY created_at DESC, id LIMIT 50;

-- name: UpdateImportSettings :exec
UPDATE imports SET encoding = @encoding, mapping = @mapping WHERE org_id = (SELECT get_org_id()) AND id = @id AND status = 'draft';

-- name: StartImport :execrows
UPDATE imports SET status = 'running', total_count = @total_count
WHERE org_id = (SELECT get_org_id()) AND id = @id AND status = 'draft';

-- name: UpdateImportProgress :execrows
UPDATE imports SET processed_count = @processed_count, total_count = @total_count
WHERE org_id = (SELECT get_org_id()) AND id = @id AND status = 'running';

-- name: EndImport :exec
UPDATE imports SET status = @status, remarks = @remarks, content = NULL
WHERE org_id = (SELECT get_org_id()) AND id = @id AND status = 'running';

-- name: MarkImportUndone :exec
UPDATE imports SET status = 'undone' WHERE org_id = (SELECT get_org_id()) AND id = @id;

-- name: ListClientsToMatch :many
SELECT id, name, coalesce(phone, '') AS phone, coalesce(email, '') AS email, coalesce(address, '') AS address,
  ARRAY(SELECT additional.address FROM client_addresses additional
    WHERE additional.org_id = clients.org_id AND additional.client_id = clients.id)::text[] AS additional_addresses
FROM clients
WHERE clients.org_id = (SELECT get_org_id()) AND NOT EXISTS (
  SELECT FROM imported_clients imported
  WHERE imported.org_id = clients.org_id AND imported.client_id = clients.id AND imported.import_id = @excluded_import_id);

-- COPY is refused under row-level security, so the rows arrive as JSON. An id that exists is from an earlier attempt.
-- name: InsertImportedClients :many
WITH inserted AS (
  INSERT INTO clients (id, name, phone, email, address, access_notes, lat, lng, tags, notes, tax_exempt, archived,
    created_at, updated_at)
  SELECT id, name, phone, email, address, access_notes, lat, lng, tags, notes, tax_exempt, archived,
    @now::timestamptz, @now::timestamptz
  FROM json_populate_recordset(NULL::clients, @client_rows::json)
  ON CONFLICT DO NOTHING
  RETURNING id
)
INSERT INTO imported_clients (client_id, import_id) SELECT inserted.id, @import_id::uuid FROM inserted
RETURNING client_id;

-- name: InsertImportedAddresses :exec
INSERT INTO client_addresses (id, client_id, label, address, access_notes, lat, lng)
SELECT gen_random_uuid(), client_id, label, address, access_notes, lat, lng
FROM json_populate_recordset(NULL::client_addresses, @address_rows::json);

-- name: ListImportedClientIDs :many
SELECT client_id FROM imported_clients
WHERE org_id = (SELECT get_org_id()) AND import_id = @import_id AND client_id > @after_id ORDER BY client_id LIMIT @page_size;

-- name: CountImportedClients :one
SELECT count(*) FROM imported_clients WHERE org_id = (SELECT get_org_id()) AND import_id = @import_id;

-- name: DeleteUnusedImportedClients :exec
DELETE FROM clients
WHERE clients.org_id = (SELECT get_org_id()) AND clients.id = ANY (@ids::uuid[])
  AND clients.synced_at = (SELECT imported.client_synced_at FROM imported_clients imported
    WHERE imported.org_id = clients.org_id AND imported.client_id = clients.id)
  AND NOT EXISTS (SELECT FROM jobs WHERE jobs.org_id = clients.org_id AND jobs.client_id = clients.id)
  AND NOT EXISTS (SELECT FROM invoices WHERE invoices.org_id = clients.org_id AND invoices.client_id = clients.id)
  AND NOT EXISTS (SELECT FROM estimates WHERE estimates.org_id = clients.org_id AND estimates.client_id = clients.id);
