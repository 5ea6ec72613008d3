-- name: GetPriceBookItem :one
SELECT * FROM price_book_items WHERE org_id = (SELECT get_org_id()) AND id = @id;

-- name: InsertPriceBookItem :exec
INSERT INTO price_book_items (id, description, unit_price_cents, taxable, updated_at)
VALUES (@id, @description, @unit_price_cents, @taxable, @now)
ON CONFLICT (org_id, id) DO NOTHING;

-- name: UpdatePriceBookItem :exec
UPDATE price_book_items SET description = @description, unit_price_cents = @unit_price_cents, taxable = @taxable, updated_at = @now
WHERE org_id = (SELECT get_org_id()) AND id = @id;

-- name: DeletePriceBookItem :exec
DELETE FROM price_book_items WHERE org_id = (SELECT get_org_id()) AND id = @id;
