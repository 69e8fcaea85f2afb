-- Up Migration
CREATE TABLE follows (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  rest_area_id text NOT NULL REFERENCES rest_areas,
  -- Orders a member's follows from the oldest, without the ties of created_at.
  sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  notify_full boolean NOT NULL,
  notify_open boolean NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, rest_area_id)
);
CREATE INDEX follows_rest_area_idx ON follows (rest_area_id);

-- A member without a row has alerts enabled and no quiet hours.
CREATE TABLE notification_prefs (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  enabled boolean NOT NULL,
  quiet_start time,
  quiet_end time,
  CHECK ((quiet_start IS NULL) = (quiet_end IS NULL))
);

CREATE TABLE push_tokens (
  token text PRIMARY KEY,
  session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE
);

-- The latest change of each rest area to Unknown.
CREATE TABLE unknown_periods (
  rest_area_id text PRIMARY KEY REFERENCES rest_areas,
  last_known_status text NOT NULL,
  unknown_since timestamptz(3) NOT NULL
);

-- Status changes that have not been fanned out to the followers yet.
CREATE TABLE alert_outbox (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  rest_area_id text NOT NULL REFERENCES rest_areas,
  changed_at timestamptz(3) NOT NULL
);

-- Separate from follows, so that following again does not reset the cooldown.
CREATE TABLE alert_states (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  rest_area_id text NOT NULL REFERENCES rest_areas,
  changed_at timestamptz(3) NOT NULL,
  -- When to send the alert about the change at changed_at; NULL once it is sent or dropped.
  due_at timestamptz(3),
  last_sent_at timestamptz(3),
  last_sent_status text,
  PRIMARY KEY (user_id, rest_area_id)
);
CREATE INDEX alert_states_due_idx ON alert_states (due_at) WHERE due_at IS NOT NULL;

-- Down Migration
DROP TABLE alert_states, alert_outbox, unknown_periods, push_tokens, notification_prefs, follows;
