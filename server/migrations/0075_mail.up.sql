-- A composed message that awaits delivery. It may hold a sign-in link, so only app_system reads it,
-- and the row is deleted once the message is sent or given up.
CREATE TABLE mails (
  id uuid PRIMARY KEY,
  message jsonb NOT NULL
);
GRANT SELECT, INSERT, DELETE ON mails TO app_system;
GRANT INSERT ON mails TO app_member;

-- The text is composed at delivery, so that it shows the balance at that time.
CREATE TABLE invoice_emails (
  org_id uuid NOT NULL DEFAULT get_org_id(),
  id uuid NOT NULL,
  invoice_id uuid NOT NULL,
  -- The reminder step, in days past the due date; NULL for the invoice itself.
  reminder_day integer,
  recipient text NOT NULL,
  status text NOT NULL DEFAULT 'queued' CHECK (status IN ('queued', 'sent', 'failed')),
  created_at timestamptz NOT NULL DEFAULT now(),
  sent_at timestamptz,
  PRIMARY KEY (org_id, id),
  UNIQUE (org_id, invoice_id, reminder_day),
  FOREIGN KEY (org_id, invoice_id) REFERENCES invoices
);
SELECT enable_tenant_isolation('invoice_emails');
SELECT enable_parent_sync('invoice_emails', 'invoices', 'invoice_id');
GRANT SELECT, INSERT ON invoice_emails TO app_member;
CREATE POLICY member_access ON invoice_emails TO app_member
  USING ((SELECT is_manager()) OR EXISTS (SELECT FROM invoices WHERE invoices.id = invoice_emails.invoice_id OFFSET 0));

-- One row for each local date on which a job was announced to its client.
CREATE TABLE visit_reminders (
  org_id uuid NOT NULL DEFAULT get_org_id(),
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  job_id uuid NOT NULL,
  visit_date date NOT NULL,
  sent_at timestamptz,
  PRIMARY KEY (org_id, id),
  UNIQUE (org_id, job_id, visit_date),
  FOREIGN KEY (org_id, job_id) REFERENCES jobs
);
SELECT enable_tenant_isolation('visit_reminders');
