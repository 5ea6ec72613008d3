-- The ids of applied changes, so that a change that is sent again is answered without being applied again.
CREATE TABLE applied_changes (
  org_id uuid NOT NULL DEFAULT get_org_id(),
  member_id uuid NOT NULL DEFAULT get_member_id(),
  change_id uuid NOT NULL,
  result json NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, member_id, change_id),
  FOREIGN KEY (org_id, member_id) REFERENCES members
);
CREATE INDEX applied_changes_created_index ON applied_changes (created_at);
SELECT enable_tenant_isolation('applied_changes');
GRANT SELECT, INSERT ON applied_changes TO app_member;
CREATE POLICY member_access ON applied_changes TO app_member USING (member_id = (SELECT get_member_id()));
