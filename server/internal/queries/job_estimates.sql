-- name: ListEstimatesOfJob :many
-- The one last added to the job comes first, then the one that became the job, then the newest.
SELECT * FROM estimates WHERE org_id = (SELECT get_org_id()) AND job_id = @job_id
ORDER BY added_to_job_at DESC NULLS LAST, is_converted DESC, number DESC;
