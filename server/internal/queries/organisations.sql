-- name: InsertOrganisation :exec
WITH organisation AS (
  INSERT INTO organisations (id, name, currency, currency_digits, timezone, country, created_at, updated_at)
  VALUES (@id, @name, @currency, @currency_digits, @timezone, @country, @now, @now)
  RETURNING organisations.id
)
INSERT INTO organisation_counters (org_id) SELECT organisation.id FROM organisation;

-- name: GetOrganisation :one
SELECT * FROM organisations WHERE id = (SELECT get_org_id());

-- name: UpdateOrganisation :exec
UPDATE organisations SET
  name = @name, currency = @currency, currency_digits = @currency_digits, timezone = @timezone, country = @country,
  default_tax_rate = @default_tax_rate,
  card_acceptance_enabled = @card_acceptance_enabled, payment_account_id = @payment_account_id,
  address = @address, phone = @phone, email = @email, licence_number = @licence_number,
  payment_terms_days = @payment_terms_days, payment_instructions = @payment_instructions, service_types = @service_types,
  overdue_reminders_enabled = @overdue_reminders_enabled, visit_reminders_enabled = @visit_reminders_enabled,
  updated_at = @now
WHERE id = (SELECT get_org_id());

-- name: HasNumberedDocuments :one
SELECT (EXISTS (SELECT FROM invoices WHERE org_id = (SELECT get_org_id()))
  OR EXISTS (SELECT FROM estimates WHERE org_id = (SELECT get_org_id())))::boolean;

-- name: ListOrganisationIDs :many
SELECT id FROM organisations ORDER BY id;
