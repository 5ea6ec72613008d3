SELECT NULL, id,
  id AS "Series ID", to_char(first_date, 'YYYY-MM-DD') AS "First date", recurrence AS "Recurrence (JSON)",
  format_export_flag(ended) AS "Ended"
FROM job_series WHERE org_id = (SELECT get_org_id()) AND id > @after_id
ORDER BY id LIMIT (SELECT @page_size::integer)
