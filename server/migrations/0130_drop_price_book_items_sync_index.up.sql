-- CONCURRENTLY blocks no request, and must be the only statement of its migration.
DROP INDEX CONCURRENTLY price_book_items_sync_index;
