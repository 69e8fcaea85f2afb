-- Up Migration
CREATE TABLE posts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  rest_area_id text NOT NULL REFERENCES rest_areas,
  -- NULL once the author has deleted the account.
  user_id uuid REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('status', 'chat')),
  congestion text CHECK (congestion IN ('empty', 'normal', 'crowded', 'full')),
  open_state text CHECK (open_state IN ('open', 'closed')),
  text text NOT NULL DEFAULT '',
  photo_id uuid REFERENCES media ON DELETE SET NULL,
  like_count integer NOT NULL DEFAULT 0,
  comment_count integer NOT NULL DEFAULT 0,
  state text NOT NULL DEFAULT 'visible' CHECK (state IN ('visible', 'underReview', 'deleted')),
  is_edited boolean NOT NULL DEFAULT false,
  idempotency_key text NOT NULL,
  -- Both are change timestamps of the rest area, and therefore unique within it.
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  CHECK (num_nonnulls(congestion, open_state) = CASE kind WHEN 'status' THEN 1 ELSE 0 END)
);
CREATE UNIQUE INDEX posts_idempotency_idx ON posts (user_id, idempotency_key) WHERE user_id IS NOT NULL;
CREATE INDEX posts_page_idx ON posts (rest_area_id, created_at);
CREATE INDEX posts_sync_idx ON posts (rest_area_id, updated_at);
CREATE INDEX posts_user_idx ON posts (user_id, created_at);
CREATE INDEX posts_status_idx ON posts (rest_area_id, created_at) WHERE kind = 'status' AND state = 'visible';
CREATE INDEX posts_closure_idx ON posts (rest_area_id, created_at) WHERE open_state = 'closed' AND state = 'visible';
CREATE INDEX posts_photo_strip_idx ON posts (rest_area_id, created_at) WHERE photo_id IS NOT NULL AND state = 'visible';
CREATE INDEX posts_photo_idx ON posts (photo_id) WHERE photo_id IS NOT NULL;

CREATE TABLE comments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  post_id uuid NOT NULL REFERENCES posts,
  user_id uuid REFERENCES users,
  text text NOT NULL,
  state text NOT NULL DEFAULT 'visible' CHECK (state IN ('visible', 'deleted')),
  idempotency_key text NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE UNIQUE INDEX comments_idempotency_idx ON comments (user_id, idempotency_key) WHERE user_id IS NOT NULL;
CREATE INDEX comments_page_idx ON comments (post_id, created_at);

CREATE TABLE likes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  post_id uuid NOT NULL REFERENCES posts,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, post_id)
);

CREATE TABLE hides (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  post_id uuid NOT NULL REFERENCES posts,
  PRIMARY KEY (user_id, post_id)
);

-- Down Migration
DROP TABLE hides, likes, comments, posts;
