-- users.credit_balance is always the sum of an account's lines (see src/credits/ledger.js).
CREATE TABLE credit_lines (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  amount integer NOT NULL CHECK (amount <> 0),
  kind text NOT NULL CHECK (kind IN ('topup', 'referral', 'boost', 'raise', 'refund')),
  -- The pack, referred account, product or request that the line is about.
  ref_id text,
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK ((amount < 0) = (kind IN ('boost', 'raise')))
);
CREATE INDEX ON credit_lines (user_id, seq);

-- Outlives the account, so that deleting one doesn't make its receipts good again.
CREATE TABLE credited_purchases (
  store text,
  transaction_digest text,
  line_id uuid UNIQUE REFERENCES credit_lines ON DELETE SET NULL,
  PRIMARY KEY (store, transaction_digest)
);

-- Addresses that have made a first top-up or request, and so can't be referred any more.
-- Outlives the account, so that signing up again earns no second award.
CREATE TABLE settled_referrals (
  email_digest text PRIMARY KEY
);
