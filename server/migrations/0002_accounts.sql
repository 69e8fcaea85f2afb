-- Up Migration
CREATE TABLE users (
  id uuid PRIMARY KEY,
  -- NULL from the deletion of the account until the row is erased.
  google_subject text,
  nickname text NOT NULL,
  avatar_id uuid,
  role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'admin')),
  language text NOT NULL CHECK (language IN ('en', 'ja')),
  restricted_until timestamptz(3),
  is_permanently_restricted boolean NOT NULL DEFAULT false,
  premium_until timestamptz(3),
  subscription_ends_at timestamptz(3),
  next_reward_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3)
);
-- Partial, so that clearing the subject is not a key update, which would block foreign key checks and could deadlock.
CREATE UNIQUE INDEX users_google_subject_idx ON users (google_subject) WHERE google_subject IS NOT NULL;
CREATE INDEX users_avatar_idx ON users (avatar_id) WHERE avatar_id IS NOT NULL;
CREATE INDEX users_restricted_idx ON users (restricted_until)
  WHERE restricted_until IS NOT NULL OR is_permanently_restricted;
CREATE INDEX users_deleted_idx ON users (deleted_at) WHERE deleted_at IS NOT NULL;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX sessions_user_idx ON sessions (user_id);

-- Carries a restriction and the reward cooldown over to a new account of the same Google subject.
CREATE TABLE deleted_accounts (
  subject_hash bytea PRIMARY KEY,
  restricted_until timestamptz(3),
  is_permanently_restricted boolean NOT NULL,
  next_reward_at timestamptz(3),
  -- NULL for a permanent restriction.
  expires_at timestamptz(3)
);

CREATE TABLE blocks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, blocked_user_id)
);
CREATE INDEX blocks_blocked_user_idx ON blocks (blocked_user_id);

-- One row per rate-limited action of a member.
CREATE TABLE quota_uses (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  -- Replaces user_id when the account is deleted, until the use expires or the same Google subject signs up again.
  subject_hash bytea,
  quota_name text NOT NULL,
  used_at timestamptz(3) NOT NULL,
  CHECK (num_nonnulls(user_id, subject_hash) = 1)
);
CREATE INDEX quota_uses_user_idx ON quota_uses (user_id, quota_name, used_at);
CREATE INDEX quota_uses_subject_idx ON quota_uses (subject_hash) WHERE subject_hash IS NOT NULL;

CREATE TABLE media (
  id uuid PRIMARY KEY,
  -- No cascade: the files must be deleted before the row.
  owner_id uuid NOT NULL REFERENCES users,
  was_attached boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX media_owner_idx ON media (owner_id);

ALTER TABLE users ADD FOREIGN KEY (avatar_id) REFERENCES media ON DELETE SET NULL;

-- Down Migration
DROP TABLE media, quota_uses, blocks, deleted_accounts, sessions, users;
