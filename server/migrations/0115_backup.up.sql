-- Row-level security hides tenant rows from the owner, so pg_dump runs as app_system, which must read every table.
-- A later migration that adds a table or sequence grants the same.
GRANT SELECT ON ALL TABLES IN SCHEMA public TO app_system;
GRANT SELECT ON ALL SEQUENCES IN SCHEMA public TO app_system;
