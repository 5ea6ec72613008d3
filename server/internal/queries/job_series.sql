-- name: InsertJobSeries :exec
INSERT INTO job_series (id, recurrence, first_date, anchor_date, template, start_second, duration_ms, generated_through)
VALUES (@id, @recurrence, @first_date, @first_date, @template, @start_second, @duration_ms, @first_date);

-- name: GetJobSeries :one
SELECT * FROM job_series WHERE org_id = (SELECT get_org_id()) AND id = @id;

-- name: UpdateJobSeriesTemplate :exec
UPDATE job_series SET
  template = template || @changed_fields::jsonb, anchor_date = @anchor_date, day_offset = @day_offset,
  start_second = @start_second, duration_ms = @duration_ms
WHERE org_id = (SELECT get_org_id()) AND id = @id;

-- name: AdvanceJobSeries :exec
UPDATE job_series SET generated_through = @generated_through, ended = @ended WHERE org_id = (SELECT get_org_id()) AND id = @id;

-- name: EndJobSeries :exec
UPDATE job_series SET ended = true WHERE org_id = (SELECT get_org_id()) AND id = @id;

-- name: ListScheduledVisits :many
SELECT * FROM jobs
WHERE org_id = (SELECT get_org_id()) AND series_id = @series_id AND occurrence_date >= @from_date AND status = 'scheduled'
ORDER BY occurrence_date;

-- name: ListVisitsFromFirstScheduled :many
SELECT * FROM jobs
WHERE jobs.org_id = (SELECT get_org_id()) AND jobs.series_id = @series_id AND jobs.occurrence_date >= (
  SELECT min(scheduled.occurrence_date) FROM jobs scheduled
  WHERE scheduled.org_id = (SELECT get_org_id()) AND scheduled.series_id = @series_id AND scheduled.status = 'scheduled')
ORDER BY jobs.occurrence_date;

-- name: SetJobSeries :exec
UPDATE jobs SET
  series_id = @series_id, recurrence = @recurrence, occurrence_date = @occurrence_date,
  individually_moved = @individually_moved, updated_at = @now
WHERE org_id = (SELECT get_org_id()) AND id = @id;

-- name: GetLastVisit :one
SELECT * FROM jobs WHERE org_id = (SELECT get_org_id()) AND series_id = @series_id ORDER BY occurrence_date DESC LIMIT 1;

-- name: ListSeriesToExtend :many
SELECT org_id, id FROM job_series WHERE NOT ended AND generated_through < @horizon ORDER BY generated_through;
