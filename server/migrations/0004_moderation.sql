-- Up Migration
CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The reported post, or the post that the reported comment belongs to.
  post_id uuid NOT NULL REFERENCES posts,
  comment_id uuid REFERENCES comments,
  target_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(comment_id, post_id)) STORED,
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  reason text NOT NULL CHECK (reason IN ('spam', 'offensive', 'falseInformation', 'personalInfo', 'other')),
  note text NOT NULL DEFAULT '',
  -- The text at the time of the report; NULL once its author's account is erased.
  reported_text text,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'dismissed', 'actioned')),
  created_at timestamptz(3) NOT NULL
);
CREATE UNIQUE INDEX reports_reporter_idx ON reports (reporter_id, target_id) WHERE reporter_id IS NOT NULL;
CREATE INDEX reports_author_idx ON reports (author_id);
CREATE INDEX reports_open_idx ON reports (target_id, created_at) WHERE status = 'open';

CREATE TABLE audit_log (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  -- NULL for a server command, and once the administrator's account is erased.
  actor_id uuid REFERENCES users ON DELETE SET NULL,
  action text NOT NULL,
  target_id text NOT NULL,
  details jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX audit_log_actor_idx ON audit_log (actor_id);

-- Down Migration
DROP TABLE audit_log, reports;
