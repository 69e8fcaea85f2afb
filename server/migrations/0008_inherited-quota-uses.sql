-- Up Migration
-- The uses of a deleted account belong to the hash of its Google subject, until they expire or it signs up again.
ALTER TABLE quota_uses
  ALTER user_id DROP NOT NULL,
  ADD subject_hash bytea,
  ADD CHECK (num_nonnulls(user_id, subject_hash) = 1);
CREATE INDEX quota_uses_subject_idx ON quota_uses (subject_hash) WHERE subject_hash IS NOT NULL;

-- Down Migration
DELETE FROM quota_uses WHERE user_id IS NULL;
ALTER TABLE quota_uses ALTER user_id SET NOT NULL, DROP subject_hash;
