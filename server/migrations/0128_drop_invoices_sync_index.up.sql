-- CONCURRENTLY blocks no request, and must be the only statement of its migration.
DROP INDEX CONCURRENTLY invoices_sync_index;
