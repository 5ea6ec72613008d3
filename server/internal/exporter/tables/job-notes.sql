SELECT NULL, note.id,
  format_export_time(note.created_at, @timezone) AS "Written", members.name AS "Author", note.body AS "Note",
  note.job_id AS "Job ID"
FROM job_notes note
JOIN members ON members.org_id = note.org_id AND members.id = note.author_id
WHERE note.org_id = (SELECT get_org_id()) AND note.id > @after_id
ORDER BY note.id LIMIT @page_size
