-- Phones cached these visits without occurrenceDate and individuallyMoved. A new synced_at sends them again.
DO $$
DECLARE request_org_id uuid;
BEGIN
  PERFORM begin_system_transaction(NULL, NULL);
  FOREACH request_org_id IN ARRAY ARRAY(SELECT DISTINCT org_id FROM jobs WHERE series_id IS NOT NULL AND status = 'scheduled') LOOP
    PERFORM begin_system_transaction(request_org_id, now());
    UPDATE jobs SET synced_at = get_synced_at() WHERE org_id = request_org_id AND series_id IS NOT NULL AND status = 'scheduled';
  END LOOP;
END $$;
