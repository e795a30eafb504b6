ALTER TABLE credit_lines
  -- Copied when the line is written, so that they outlive the product, request or business.
  ADD title text,
  ADD business_name text,
  -- Set on a line that the account's holder did not cause.
  ADD reason text CHECK (reason IN ('store_refund', 'store_refund_reversed', 'staff_grant')),
  ADD note text,
  DROP CONSTRAINT credit_lines_check,
  ADD CONSTRAINT credit_lines_sign CHECK (
    (amount < 0) = (kind IN ('boost', 'raise') OR reason IS NOT DISTINCT FROM 'store_refund')
  );

UPDATE credit_lines SET title = products.title, business_name = businesses.name
FROM products JOIN businesses ON businesses.id = products.business_id
WHERE kind IN ('boost', 'refund') AND ref_id = products.id::text;

UPDATE credit_lines SET title = requests.text
FROM requests WHERE kind = 'raise' AND ref_id = requests.id::text;

-- A store's latest refund status for a transaction, which may not have been credited yet.
-- Outlives the account, since a refunded Apple receipt still verifies.
CREATE TABLE store_refunds (
  store text,
  transaction_digest text,
  is_refunded boolean NOT NULL,
  -- The store's own timestamp, which orders notifications that arrive late or twice.
  changed_at timestamptz NOT NULL,
  -- What a reversal gives back. Less than the pack if some of it had been spent.
  credits_taken integer NOT NULL CHECK (credits_taken >= 0),
  PRIMARY KEY (store, transaction_digest)
);

-- Before this moment, a day without counts is unknown rather than zero.
ALTER TABLE products ADD tracked_since timestamptz NOT NULL DEFAULT now();

-- A day on which a boost starts or ends has a row for each part, so a boost's totals are exact.
CREATE TABLE product_stats (
  product_id uuid NOT NULL REFERENCES products ON DELETE CASCADE,
  -- In the time zone of the business's first branch.
  date date NOT NULL,
  boost_id uuid REFERENCES boosts ON DELETE CASCADE,
  impressions integer NOT NULL,
  opens integer NOT NULL,
  orders integer NOT NULL,
  UNIQUE NULLS NOT DISTINCT (product_id, date, boost_id)
);
CREATE INDEX ON product_stats (boost_id) WHERE boost_id IS NOT NULL;
CREATE INDEX ON product_stats (date);

-- Deduplicates events until their day ends. `digest` is keyed with APP_SECRET, and covers the
-- person, the product and the kind of event. Unlogged, so that no backup or WAL archive holds it.
CREATE UNLOGGED TABLE counted_product_events (
  expires_at timestamptz,
  digest text,
  PRIMARY KEY (expires_at, digest)
);
