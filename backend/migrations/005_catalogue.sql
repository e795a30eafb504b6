CREATE TABLE businesses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  description text NOT NULL DEFAULT '',
  categories text[] NOT NULL,
  logo_url text,
  verification text NOT NULL DEFAULT 'none'
    CHECK (verification IN ('none', 'pending', 'verified', 'rejected')),
  reject_reason text,
  -- Search terms, written with the text that they come from (see common/src/words.js).
  name_terms text[] NOT NULL,
  description_terms text[] NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON businesses (owner_id);

CREATE TABLE branches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  -- Which bit of products.sold_at stands for this branch.
  slot smallint NOT NULL CHECK (slot >= 0),
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  name text NOT NULL,
  address text NOT NULL DEFAULT '',
  hours text NOT NULL DEFAULT '',
  UNIQUE (business_id, slot)
);

CREATE TABLE products (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  price bigint NOT NULL CHECK (price >= 0),
  -- Null when the seller doesn't track it.
  stock integer CHECK (stock >= 0),
  active boolean NOT NULL DEFAULT true,
  category text NOT NULL,
  -- One bit for each branch slot, or null for every branch, present and future. A join table
  -- would need 50 million rows for one business at its limits.
  sold_at varbit,
  -- Search terms of the title and description.
  terms text[] NOT NULL,
  currency text NOT NULL,
  title text NOT NULL,
  description text NOT NULL DEFAULT '',
  photos text[] NOT NULL DEFAULT '{}'
);
CREATE INDEX ON products (business_id, seq);

CREATE FUNCTION is_sold_at(sold_at varbit, slot integer) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE
  WHEN sold_at IS NULL THEN true
  WHEN slot >= length(sold_at) THEN false
  ELSE get_bit(sold_at, slot) = 1
END;

CREATE TABLE boosts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  product_id uuid NOT NULL REFERENCES products ON DELETE CASCADE,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  -- What each day cost, which is what a refund gives back.
  credits_per_day integer NOT NULL DEFAULT 0,
  CHECK (starts_at < ends_at)
);
CREATE INDEX ON boosts (product_id, ends_at);
