SELECT jobs.start_at, jobs.id,
  jobs.title AS "Title", clients.name AS "Client", jobs.status AS "Status", jobs.service_type AS "Service type",
  members.name AS "Assignee",
  format_export_time(jobs.start_at, @timezone) AS "Start", format_export_time(jobs.end_at, @timezone) AS "End",
  format_export_time(jobs.started_at, @timezone) AS "Started",
  format_export_time(jobs.completed_at, @timezone) AS "Completed",
  jobs.address AS "Address", jobs.access_notes AS "Access notes", jobs.lat AS "Latitude", jobs.lng AS "Longitude",
  jobs.description AS "Description",
  (SELECT format_document_number('INV', number) FROM invoices
    WHERE invoices.org_id = jobs.org_id AND job_id = jobs.id AND invoice_type = 'standard' AND status <> 'void') AS "Invoice",
  format_export_flag(jobs.invoice_waived) AS "No invoice needed",
  jobs.id AS "Job ID", jobs.client_id AS "Client ID", jobs.series_id AS "Series ID"
FROM jobs
JOIN LATERAL (SELECT name FROM clients WHERE (org_id, id) = (jobs.org_id, jobs.client_id) OFFSET 0) clients ON true
LEFT JOIN LATERAL (SELECT name FROM members WHERE (org_id, id) = (jobs.org_id, jobs.assignee_id) OFFSET 0) members ON true
WHERE jobs.org_id = (SELECT get_org_id())
  AND (jobs.start_at, jobs.id) > (coalesce(@after_key::timestamptz, @from), @after_id::uuid) AND jobs.start_at < @to
ORDER BY jobs.start_at, jobs.id LIMIT (SELECT @page_size::integer)
