-- Adds occurrenceDate and individuallyMoved, with which a phone applies a queued series edit as the server will.
CREATE OR REPLACE VIEW job_documents WITH (security_invoker = true) AS
  SELECT org_id, id, client_id, start_at, (SELECT row_to_json(fields) FROM (SELECT
    id, org_id AS "orgId", client_id AS "clientId", assignee_id AS "assigneeId", title, description,
    service_type AS "serviceType", address, access_notes AS "accessNotes", lat, lng,
    format_timestamp(start_at) AS "startAt", format_timestamp(end_at) AS "endAt", status,
    format_timestamp(started_at) AS "startedAt", format_timestamp(completed_at) AS "completedAt",
    format_timestamp(status_changed_at) AS "statusChangedAt", status_changed_by AS "statusChangedBy",
    invoice_waived AS "invoiceWaived", series_id AS "seriesId", recurrence,
    occurrence_date AS "occurrenceDate", individually_moved AS "individuallyMoved",
    format_timestamp(created_at) AS "createdAt", format_timestamp(updated_at) AS "updatedAt",
    (SELECT invoices.id FROM invoices WHERE invoices.org_id = jobs.org_id AND invoices.job_id = jobs.id
      AND invoices.invoice_type = 'standard' AND invoices.status <> 'void') AS "invoiceId",
    (SELECT estimates.id FROM estimates WHERE estimates.org_id = jobs.org_id AND estimates.job_id = jobs.id
      AND estimates.is_converted) AS "estimateId",
    ARRAY(SELECT child.document FROM line_item_documents child
      WHERE child.org_id = jobs.org_id AND child.job_id = jobs.id ORDER BY child.sort, child.id) AS "lineItems",
    ARRAY(SELECT child.document FROM job_note_documents child
      WHERE child.org_id = jobs.org_id AND child.job_id = jobs.id ORDER BY child.created_at, child.id) AS notes,
    ARRAY(SELECT child.document FROM job_photo_documents child
      WHERE child.org_id = jobs.org_id AND child.job_id = jobs.id ORDER BY child.created_at, child.id) AS photos
  ) fields)::json AS document FROM jobs;
