-- The export pages through payments of every status in this order.
CREATE INDEX payments_export_index ON payments (org_id, received_at, id);
