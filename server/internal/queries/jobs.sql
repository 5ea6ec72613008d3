-- name: InsertJob :execrows
INSERT INTO jobs (id, client_id, assignee_id, title, description, service_type, address, access_notes, lat, lng,
  start_at, end_at, series_id, recurrence, occurrence_date, created_at, updated_at)
VALUES (@id, @client_id, @assignee_id, @title, @description, @service_type, @address, @access_notes, @lat, @lng,
  @start_at, @end_at, @series_id, @recurrence, @occurrence_date, @created_at, @now)
ON CONFLICT DO NOTHING;

-- name: GetJob :one
SELECT * FROM jobs WHERE org_id = (SELECT get_org_id()) AND id = @id;

-- name: ListJobsWithJSON :many
SELECT sqlc.embed(jobs), to_json(jobs) AS row_json FROM jobs
WHERE org_id = (SELECT get_org_id()) AND id = ANY ((SELECT @ids::uuid[])::uuid[]);

-- name: UpdateJob :exec
UPDATE jobs SET
  client_id = @client_id, assignee_id = @assignee_id, title = @title, description = @description,
  service_type = @service_type, address = @address, access_notes = @access_notes, lat = @lat, lng = @lng,
  start_at = @start_at, end_at = @end_at, status = @status, started_at = @started_at, completed_at = @completed_at,
  status_changed_at = @status_changed_at, status_changed_by = @status_changed_by, invoice_waived = @invoice_waived,
  recurrence = @recurrence, individually_moved = @individually_moved, updated_at = @now
WHERE org_id = (SELECT get_org_id()) AND id = @id;

-- name: GetJobAccess :one
SELECT EXISTS (SELECT FROM jobs WHERE jobs.org_id = (SELECT get_org_id()) AND jobs.id = @job_id)::boolean AS is_visible,
  EXISTS (SELECT FROM sync_tombstones WHERE sync_tombstones.org_id = (SELECT get_org_id()) AND record_id = @job_id
    AND table_name = 'jobs' AND member_id = get_member_id())::boolean AS was_assigned;

-- name: InsertJobNote :exec
INSERT INTO job_notes (id, job_id, author_id, body, created_at) VALUES (@id, @job_id, get_member_id(), @body, @created_at)
ON CONFLICT DO NOTHING;

-- name: InsertJobPhoto :execrows
INSERT INTO job_photos (id, job_id, uploaded_by, content_type, width, height, byte_count, file_path, thumbnail_path, created_at)
VALUES (@id, @job_id, get_member_id(), @content_type, @width, @height, @byte_count, @file_path, @thumbnail_path, @created_at)
ON CONFLICT DO NOTHING;

-- name: GetJobPhoto :one
SELECT * FROM job_photos WHERE org_id = (SELECT get_org_id()) AND id = @id;
