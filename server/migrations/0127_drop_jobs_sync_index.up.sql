-- CONCURRENTLY blocks no request, and must be the only statement of its migration.
DROP INDEX CONCURRENTLY jobs_sync_index;
