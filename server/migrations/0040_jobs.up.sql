CREATE TABLE job_series (
  org_id uuid NOT NULL DEFAULT get_org_id() REFERENCES organisations,
  id uuid NOT NULL,
  recurrence jsonb NOT NULL,
  -- The local date from which the recurrence is counted.
  first_date date NOT NULL,
  -- The fields and line items that a new visit receives, in the JobUpdate schema.
  template jsonb NOT NULL,
  -- The visit of the occurrence on anchor_date was moved by day_offset days, and new visits follow it.
  anchor_date date NOT NULL,
  day_offset integer NOT NULL DEFAULT 0,
  -- A visit starts when the local clock shows start_second after midnight.
  start_second integer NOT NULL,
  duration_ms bigint NOT NULL,
  -- Every occurrence on or before this date has a job.
  generated_through date NOT NULL,
  -- True once the series was cancelled or has no further occurrence.
  ended boolean NOT NULL DEFAULT false,
  PRIMARY KEY (org_id, id)
);
CREATE INDEX job_series_open_index ON job_series (generated_through) WHERE NOT ended;
SELECT enable_tenant_isolation('job_series');
GRANT SELECT, INSERT, UPDATE ON job_series TO app_member;
CREATE POLICY manager_access ON job_series TO app_member USING ((SELECT is_manager()));

CREATE TABLE jobs (
  org_id uuid NOT NULL DEFAULT get_org_id(),
  id uuid NOT NULL,
  client_id uuid NOT NULL,
  assignee_id uuid,
  title text NOT NULL,
  description text NOT NULL DEFAULT '',
  service_type text NOT NULL DEFAULT '',
  address text NOT NULL DEFAULT '',
  access_notes text NOT NULL DEFAULT '',
  lat double precision,
  lng double precision,
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL,
  status text NOT NULL DEFAULT 'scheduled' CHECK (status IN ('scheduled', 'in_progress', 'completed', 'cancelled')),
  started_at timestamptz,
  completed_at timestamptz,
  status_changed_at timestamptz,
  status_changed_by uuid,
  invoice_waived boolean NOT NULL DEFAULT false,
  series_id uuid,
  -- The series' recurrence as it describes this visit, with its weekdays moved by any reschedule of the series.
  recurrence jsonb,
  -- The date that the recurrence gave this visit. It does not follow a reschedule.
  occurrence_date date,
  individually_moved boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  synced_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id),
  -- The target of the foreign keys that keep a document's client equal to its job's.
  UNIQUE (org_id, client_id, id),
  CHECK (end_at > start_at AND end_at - start_at <= interval '24 hours'),
  CHECK ((lat IS NULL) = (lng IS NULL)),
  FOREIGN KEY (org_id, client_id) REFERENCES clients,
  FOREIGN KEY (org_id, assignee_id) REFERENCES members,
  FOREIGN KEY (org_id, status_changed_by) REFERENCES members,
  FOREIGN KEY (org_id, series_id) REFERENCES job_series
);
CREATE UNIQUE INDEX jobs_occurrence_index ON jobs (org_id, series_id, occurrence_date) WHERE series_id IS NOT NULL;
CREATE INDEX jobs_assignee_client_index ON jobs (org_id, assignee_id, client_id);
CREATE INDEX jobs_start_index ON jobs (org_id, start_at, id);
CREATE INDEX jobs_completed_index ON jobs (org_id, completed_at) WHERE status = 'completed';
SELECT enable_tenant_isolation('jobs');
SELECT enable_sync('jobs');
SELECT enable_field_edits('jobs', 'client_id', 'assignee_id', 'title', 'description', 'service_type', 'address',
  'access_notes', 'lat', 'lng', 'start_at', 'end_at', 'status', 'invoice_waived');
GRANT SELECT, INSERT, UPDATE ON jobs TO app_member;
-- jobs is the root of the policy graph: its policies must not query another table.
CREATE POLICY member_access ON jobs TO app_member
  USING ((SELECT is_manager()) OR assignee_id = (SELECT get_member_id()));
CREATE POLICY manager_insert ON jobs AS RESTRICTIVE FOR INSERT TO app_member WITH CHECK ((SELECT is_manager()));

CREATE POLICY member_access ON clients TO app_member
  USING ((SELECT is_manager()) OR EXISTS (
    SELECT FROM jobs WHERE jobs.client_id = clients.id AND jobs.assignee_id = (SELECT get_member_id()) OFFSET 0));

CREATE TABLE job_notes (
  org_id uuid NOT NULL DEFAULT get_org_id(),
  id uuid NOT NULL,
  job_id uuid NOT NULL,
  author_id uuid NOT NULL,
  body text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, job_id) REFERENCES jobs,
  FOREIGN KEY (org_id, author_id) REFERENCES members
);
CREATE INDEX job_notes_job_index ON job_notes (org_id, job_id);
SELECT enable_tenant_isolation('job_notes');
SELECT enable_parent_sync('job_notes', 'jobs', 'job_id');
GRANT SELECT, INSERT ON job_notes TO app_member;
CREATE POLICY member_access ON job_notes TO app_member
  USING ((SELECT is_manager()) OR EXISTS (SELECT FROM jobs WHERE jobs.id = job_notes.job_id OFFSET 0));
CREATE POLICY author_insert ON job_notes AS RESTRICTIVE FOR INSERT TO app_member
  WITH CHECK (author_id = (SELECT get_member_id()));

CREATE TABLE job_photos (
  org_id uuid NOT NULL DEFAULT get_org_id(),
  id uuid NOT NULL,
  job_id uuid NOT NULL,
  uploaded_by uuid NOT NULL,
  content_type text NOT NULL CHECK (content_type IN ('image/jpeg', 'image/png')),
  width integer NOT NULL,
  height integer NOT NULL,
  byte_count bigint NOT NULL,
  -- Paths relative to the upload directory.
  file_path text NOT NULL,
  thumbnail_path text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, job_id) REFERENCES jobs,
  FOREIGN KEY (org_id, uploaded_by) REFERENCES members
);
CREATE INDEX job_photos_job_index ON job_photos (org_id, job_id);
SELECT enable_tenant_isolation('job_photos');
SELECT enable_parent_sync('job_photos', 'jobs', 'job_id');
GRANT SELECT, INSERT ON job_photos TO app_member;
CREATE POLICY member_access ON job_photos TO app_member
  USING ((SELECT is_manager()) OR EXISTS (SELECT FROM jobs WHERE jobs.id = job_photos.job_id OFFSET 0));
CREATE POLICY uploader_insert ON job_photos AS RESTRICTIVE FOR INSERT TO app_member
  WITH CHECK (uploaded_by = (SELECT get_member_id()));
