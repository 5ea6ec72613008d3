-- CONCURRENTLY blocks no request, and must be the only statement of its migration.
DROP INDEX CONCURRENTLY estimates_sync_index;
