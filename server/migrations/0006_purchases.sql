-- Up Migration
-- A purchase is active until ends_at unless it is refunded.
CREATE TABLE purchases (
  type text NOT NULL CHECK (type IN ('subscription', 'rewardPass')),
  -- The vendor's id of the subscription or of the watched ad.
  provider_ref text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL,
  is_refunded boolean NOT NULL DEFAULT false,
  -- Kept to verify renewals and refunds with the store.
  receipt text CHECK ((receipt IS NOT NULL) = (type = 'subscription')),
  next_verification_at timestamptz(3),
  PRIMARY KEY (type, provider_ref)
);
CREATE INDEX purchases_user_idx ON purchases (user_id);
CREATE INDEX purchases_verification_idx ON purchases (next_verification_at) WHERE next_verification_at IS NOT NULL;

-- Down Migration
DROP TABLE purchases;
