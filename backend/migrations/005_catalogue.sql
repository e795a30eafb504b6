CREATE EXTENSION IF NOT EXISTS cube;

-- A position as a point in space, in metres from the Earth's centre. Straight lines between such
-- points rank as distances over the ground do, with no special case at the poles or the date line.
CREATE FUNCTION point_at(lat double precision, lng double precision) RETURNS cube
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN cube(ARRAY[
  6371008.8 * cosd(lat) * cosd(lng), 6371008.8 * cosd(lat) * sind(lng), 6371008.8 * sind(lat)
]);

-- The haversine distance in whole metres: half the chord is the sine of half the angle.
CREATE FUNCTION metres_between(one cube, other cube) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN 2 * 6371008.8 * asin(float8smaller(1, cube_distance(one, other) / (2 * 6371008.8)));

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

-- A branch as search results show it. JSON of these types depends on no locale or time zone.
CREATE FUNCTION branch_json(id uuid, name text, address text, hours text, lat float8, lng float8)
RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (SELECT to_json(branch) FROM (SELECT id, name, address, hours, lat, lng) AS branch);

CREATE TABLE branches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  -- Which bit of products.sold_at stands for this branch.
  slot smallint NOT NULL CHECK (slot >= 0),
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  point cube NOT NULL GENERATED ALWAYS AS (point_at(lat, lng)) STORED,
  name text NOT NULL,
  address text NOT NULL DEFAULT '',
  hours text NOT NULL DEFAULT '',
  result_json text NOT NULL
    GENERATED ALWAYS AS (branch_json(id, name, address, hours, lat, lng)) STORED,
  UNIQUE (business_id, slot)
);
-- Finds the branches of a chain that are near a point without reading the rest. The condition is
-- always true; it keeps the planner from taking this index for a look-up by slot.
CREATE INDEX branches_near ON branches (business_id, lat, lng) INCLUDE (slot, point)
WHERE lat IS NOT NULL;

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

-- The slots that sell a product, if they are few among many, and otherwise null. Trying a chain's
-- branches in turn would be a slow way to find one of those.
CREATE FUNCTION few_slots(sold_at varbit) RETURNS smallint[]
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN CASE WHEN length(sold_at) > 16 AND bit_count(sold_at) <= 16 THEN ARRAY(
  SELECT sum(length(zeros) + 1) OVER (ORDER BY nth) - 1
  FROM string_to_table(sold_at::text, '1') WITH ORDINALITY AS gap (zeros, nth)
  ORDER BY nth LIMIT bit_count(sold_at)
) END;

-- Why buyers don't see a product, or null if they do.
CREATE FUNCTION hidden_because(product products, business businesses) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE
  WHEN NOT product.active THEN 'inactive'
  WHEN product.stock = 0 THEN 'out_of_stock'
  WHEN product.category = 'cash' AND business.verification <> 'verified' THEN 'unverified'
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
CREATE INDEX ON boosts (starts_at);
CREATE INDEX ON boosts (ends_at);

-- The search keeps a boost for a day after it ends, for cursors whose clock is from before then.
CREATE FUNCTION boosts_kept_since() RETURNS timestamptz
LANGUAGE sql STABLE PARALLEL SAFE
RETURN now() - interval '24 hours';
