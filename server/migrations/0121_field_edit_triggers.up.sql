-- Keeps the time of the last edit of each listed column, which decides conflicts in POST /changes.
-- A column's name must be the snake_case form of its JSON field. Calling it again replaces the list.
-- Each table gets a trigger function of its own, because record_field_edits converts both rows to JSON to compare them.
-- That function remains for the trigger of a single column that is added later.
CREATE OR REPLACE FUNCTION enable_field_edits(table_name text, VARIADIC column_names text[]) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  function_name text := 'record_field_edits_of_' || table_name;
  comparisons text := (
    SELECT string_agg(format($sql$
      IF NEW.%1$I IS DISTINCT FROM OLD.%1$I THEN
        NEW.field_edited_at := NEW.field_edited_at || jsonb_build_object(%1$L, edited_at);
      END IF;$sql$, name), '')
    FROM unnest(column_names) name);
BEGIN
  -- ADD IF NOT EXISTS would lock out readers even when the column exists.
  IF NOT EXISTS (SELECT FROM pg_attribute WHERE attrelid = table_name::regclass AND attname = 'field_edited_at') THEN
    EXECUTE format($sql$ALTER TABLE %I ADD field_edited_at jsonb NOT NULL DEFAULT '{}'$sql$, table_name);
  END IF;
  EXECUTE format($sql$CREATE OR REPLACE FUNCTION %I() RETURNS trigger LANGUAGE plpgsql AS $body$
    DECLARE edited_at timestamptz := nullif(current_setting('app.edited_at', true), '');
    BEGIN %s
      RETURN NEW;
    END $body$ $sql$, function_name, comparisons);
  EXECUTE format('CREATE OR REPLACE TRIGGER record_field_edits BEFORE UPDATE OF %s ON %I FOR EACH ROW EXECUTE FUNCTION %I()',
    (SELECT string_agg(quote_ident(name), ', ') FROM unnest(column_names) name), table_name, function_name);
END $$;

-- Writers take their organisation's lock first, so waiting for them here cannot deadlock with the table locks below.
LOCK TABLE organisation_counters IN EXCLUSIVE MODE;
DO $$
DECLARE tracked record;
BEGIN
  FOR tracked IN SELECT tgrelid::regclass::text AS table_name, array_agg(attname::text ORDER BY attnum) AS column_names
    FROM pg_trigger JOIN pg_attribute ON attrelid = tgrelid AND attnum = ANY (tgattr)
    WHERE tgname = 'record_field_edits' GROUP BY tgrelid
  LOOP
    PERFORM enable_field_edits(tracked.table_name, VARIADIC tracked.column_names);
  END LOOP;
END $$;
