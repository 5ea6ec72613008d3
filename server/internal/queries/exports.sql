-- name: GetMaxAdditionalAddressCount :one
SELECT coalesce(max(counts.address_count), 0)::bigint FROM (
  SELECT count(*) AS address_count FROM client_addresses WHERE org_id = (SELECT get_org_id()) GROUP BY client_id
) counts;

-- name: ListClientsToExport :many
SELECT * FROM clients
WHERE org_id = (SELECT get_org_id()) AND (created_at, id) > (@after_created_at::timestamptz, @after_id::uuid)
  AND created_at < @created_before::timestamptz
ORDER BY created_at, id LIMIT (SELECT @page_size::integer);

-- name: ListAddressesToExport :many
SELECT * FROM client_addresses WHERE org_id = (SELECT get_org_id()) AND client_id = ANY (@client_ids::uuid[]) ORDER BY created_at, id;

-- name: ListPhotosToExport :many
SELECT id, job_id, content_type, file_path, created_at FROM job_photos
WHERE org_id = (SELECT get_org_id()) AND id > @after_id ORDER BY id LIMIT (SELECT @page_size::integer);
