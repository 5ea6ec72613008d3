-- Each record's JSON is built here once, for REST and sync alike. security_invoker applies the caller's policies.

CREATE VIEW organisation_documents WITH (security_invoker = true) AS
  SELECT id AS org_id, id, (SELECT row_to_json(fields) FROM (SELECT
    id, name, currency, currency_digits AS "currencyDigits", timezone, country,
    trim_scale(default_tax_rate) AS "defaultTaxRate", card_acceptance_enabled AS "cardAcceptanceEnabled",
    payment_account_id AS "paymentAccountId", address, phone, email, licence_number AS "licenceNumber",
    payment_terms_days AS "paymentTermsDays", payment_instructions AS "paymentInstructions",
    service_types AS "serviceTypes", overdue_reminders_enabled AS "overdueRemindersEnabled",
    visit_reminders_enabled AS "visitRemindersEnabled", format_timestamp(updated_at) AS "updatedAt"
  ) fields)::json AS document FROM organisations;

CREATE VIEW member_documents WITH (security_invoker = true) AS
  SELECT org_id, id, name, (SELECT row_to_json(fields) FROM (SELECT
    id, org_id AS "orgId", auth_user_id AS "authUserId", name, email, phone, role,
    tap_to_pay_eligible AS "tapToPayEligible", active, format_timestamp(updated_at) AS "updatedAt"
  ) fields)::json AS document FROM members;

CREATE VIEW client_address_documents WITH (security_invoker = true) AS
  SELECT org_id, id, client_id, created_at, (SELECT row_to_json(fields) FROM (SELECT
    id, label, address, access_notes AS "accessNotes", lat, lng
  ) fields)::json AS document FROM client_addresses;

CREATE VIEW client_documents WITH (security_invoker = true) AS
  SELECT org_id, id, created_at, (SELECT row_to_json(fields) FROM (SELECT
    id, org_id AS "orgId", name, phone, email, address, access_notes AS "accessNotes", lat, lng, tags, notes,
    tax_exempt AS "taxExempt", archived,
    format_timestamp(created_at) AS "createdAt", format_timestamp(updated_at) AS "updatedAt",
    ARRAY(SELECT child.document FROM client_address_documents child
      WHERE child.org_id = clients.org_id AND child.client_id = clients.id
      ORDER BY child.created_at, child.id) AS "additionalAddresses"
  ) fields)::json AS document FROM clients;

CREATE VIEW job_note_documents WITH (security_invoker = true) AS
  SELECT org_id, id, job_id, created_at, (SELECT row_to_json(fields) FROM (SELECT
    id, job_id AS "jobId", author_id AS "authorId", body, format_timestamp(created_at) AS "createdAt"
  ) fields)::json AS document FROM job_notes;

CREATE VIEW job_photo_documents WITH (security_invoker = true) AS
  SELECT org_id, id, job_id, created_at, (SELECT row_to_json(fields) FROM (SELECT
    id, job_id AS "jobId", uploaded_by AS "uploadedBy", content_type AS "contentType", width, height,
    format_timestamp(created_at) AS "createdAt"
  ) fields)::json AS document FROM job_photos;

CREATE VIEW job_documents WITH (security_invoker = true) AS
  SELECT org_id, id, client_id, start_at, (SELECT row_to_json(fields) FROM (SELECT
    id, org_id AS "orgId", client_id AS "clientId", assignee_id AS "assigneeId", title, description,
    service_type AS "serviceType", address, access_notes AS "accessNotes", lat, lng,
    format_timestamp(start_at) AS "startAt", format_timestamp(end_at) AS "endAt", status,
    format_timestamp(started_at) AS "startedAt", format_timestamp(completed_at) AS "completedAt",
    format_timestamp(status_changed_at) AS "statusChangedAt", status_changed_by AS "statusChangedBy",
    invoice_waived AS "invoiceWaived", series_id AS "seriesId", recurrence,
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

GRANT SELECT ON organisation_documents, member_documents, client_address_documents, client_documents,
  job_note_documents, job_photo_documents, job_documents TO app_member, app_system;
