SELECT NULL, note.id,
  format_export_time(note.created_at, @timezone) AS "Written", members.name AS "Author", note.body AS "Note",
  note.job_id AS "Job ID"
FROM job_notes note
JOIN LATERAL (SELECT name FROM members WHERE (org_id, id) = (note.org_id, note.author_id) OFFSET 0) members ON true
WHERE note.org_id = (SELECT get_org_id()) AND note.id > @after_id
ORDER BY note.id LIMIT (SELECT @page_size::integer)
