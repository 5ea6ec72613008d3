-- CONCURRENTLY blocks no request, and must be the only statement of its migration.
DROP INDEX CONCURRENTLY unapplied_payments_sync_index;
