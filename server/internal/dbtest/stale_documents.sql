-- One row for each difference between what is stored for the current organisation and what would be stored now.
WITH built AS (
  SELECT * FROM build_stored_documents('clients', ARRAY(SELECT id FROM clients))
  UNION ALL SELECT * FROM build_stored_documents('jobs', ARRAY(SELECT id FROM jobs))
  UNION ALL SELECT * FROM build_stored_documents('invoices', ARRAY(SELECT id FROM invoices))
  UNION ALL SELECT * FROM build_stored_documents('estimates', ARRAY(SELECT id FROM estimates))
  UNION ALL SELECT * FROM build_stored_documents('price_book_items', ARRAY(SELECT id FROM price_book_items))
  UNION ALL SELECT * FROM build_stored_documents('unapplied_payments', ARRAY(SELECT id FROM unapplied_payments))
), expected (row_text) AS (
  SELECT built::text FROM built
  UNION ALL SELECT (org_id, assignee_id, table_name, position, id)::text FROM built, unnest(assignee_ids) assignee_id
  UNION ALL SELECT (id, document, (SELECT array_to_json(array_agg(document ORDER BY name, id)) FROM member_documents))::text
    FROM organisation_documents
), actual (row_text) AS (
  SELECT stored_documents::text FROM stored_documents
  UNION ALL SELECT record_assignees::text FROM record_assignees
  UNION ALL SELECT stored_sync_headers::text FROM stored_sync_headers
)
SELECT 'missing: ' || row_text AS difference FROM (TABLE expected EXCEPT TABLE actual) missing
UNION ALL SELECT 'stale: ' || row_text FROM (TABLE actual EXCEPT TABLE expected) stale
