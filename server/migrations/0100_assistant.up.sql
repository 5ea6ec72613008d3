CREATE TABLE assistant_messages (
  org_id uuid NOT NULL DEFAULT get_org_id(),
  id uuid NOT NULL,
  member_id uuid NOT NULL DEFAULT get_member_id(),
  -- The message's index in its member's thread, from 1. It orders a question before its reply.
  thread_index bigint NOT NULL,
  role text NOT NULL CHECK (role IN ('user', 'assistant')),
  content text NOT NULL,
  -- No foreign key: the thread outlives a deleted client.
  context_type text CHECK (context_type IN ('job', 'client', 'invoice')),
  context_id uuid,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id),
  UNIQUE (org_id, member_id, thread_index),
  CHECK ((context_type IS NULL) = (context_id IS NULL)),
  FOREIGN KEY (org_id, member_id) REFERENCES members
);
SELECT enable_tenant_isolation('assistant_messages');
GRANT SELECT, INSERT ON assistant_messages TO app_member;
-- A thread is private even from owners.
CREATE POLICY author_access ON assistant_messages TO app_member USING (member_id = (SELECT get_member_id()));

-- One row for each recent call to the model, answered or not.
CREATE TABLE assistant_requests (
  org_id uuid NOT NULL DEFAULT get_org_id(),
  member_id uuid NOT NULL DEFAULT get_member_id(),
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  requested_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, member_id, id),
  FOREIGN KEY (org_id, member_id) REFERENCES members
);
SELECT enable_tenant_isolation('assistant_requests');
GRANT SELECT, INSERT, DELETE ON assistant_requests TO app_member;
CREATE POLICY author_access ON assistant_requests TO app_member USING (member_id = (SELECT get_member_id()));
