-- name: InsertClient :execrows
INSERT INTO clients (id, name, phone, email, address, access_notes, lat, lng, tags, notes, tax_exempt, archived,
  created_at, updated_at)
VALUES (@id, @name, @phone, @email, @address, @access_notes, @lat, @lng, @tags, @notes, @tax_exempt, @archived,
  @created_at, @now)
ON CONFLICT (org_id, id) DO NOTHING;

-- name: GetClient :one
SELECT * FROM clients WHERE org_id = (SELECT get_org_id()) AND id = @id;

-- name: UpdateClient :exec
UPDATE clients SET
  name = @name, phone = @phone, email = @email, address = @address, access_notes = @access_notes, lat = @lat, lng = @lng,
  tags = @tags, notes = @notes, tax_exempt = @tax_exempt, archived = @archived, updated_at = @now
WHERE org_id = (SELECT get_org_id()) AND id = @id;

-- name: DeleteClient :execrows
DELETE FROM clients WHERE org_id = (SELECT get_org_id()) AND id = @id;

-- name: InsertClientAddress :execrows
INSERT INTO client_addresses (id, client_id, label, address, access_notes, lat, lng)
VALUES (@id, @client_id, @label, @address, @access_notes, @lat, @lng)
ON CONFLICT DO NOTHING;

-- name: CountOtherClientAddresses :one
SELECT count(*) FROM client_addresses WHERE org_id = (SELECT get_org_id()) AND client_id = @client_id AND id <> @id;

-- name: GetClientAddress :one
SELECT * FROM client_addresses WHERE org_id = (SELECT get_org_id()) AND id = @id;

-- name: UpdateClientAddress :exec
UPDATE client_addresses SET label = @label, address = @address, access_notes = @access_notes, lat = @lat, lng = @lng
WHERE org_id = (SELECT get_org_id()) AND id = @id;

-- name: DeleteClientAddress :execrows
DELETE FROM client_addresses WHERE org_id = (SELECT get_org_id()) AND id = @id;
