ALTER TABLE branches
  -- Weekly opening hours in local time, as the API shows them. Null when unknown.
  ADD COLUMN schedule jsonb,
  -- IANA time zone of the branch's position.
  ADD COLUMN time_zone text NOT NULL DEFAULT 'UTC',
  -- `schedule` as minutes since Monday 00:00, local time.
  ADD COLUMN open_minutes int4multirange,
  -- The local date on which a temporarily closed branch opens again.
  ADD COLUMN closed_until date,
  ADD COLUMN phone text,
  ADD CHECK ((schedule IS NULL) = (open_minutes IS NULL));

-- A zone that is newer than this server's tzdata would fail every query that reads the branch, so
-- it is replaced by the whole-hour zone of its longitude. Etc/GMT names have the sign inverted.
CREATE FUNCTION replace_unknown_time_zone() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM now() AT TIME ZONE NEW.time_zone;
  RETURN NEW;
EXCEPTION WHEN invalid_parameter_value THEN
  NEW.time_zone := 'Etc/GMT' || to_char(round(-NEW.lng / 15)::integer, 'FMS90');
  RETURN NEW;
END $$;

CREATE TRIGGER replace_unknown_time_zone BEFORE INSERT OR UPDATE OF time_zone ON branches
FOR EACH ROW EXECUTE FUNCTION replace_unknown_time_zone();

-- Minutes since Monday 00:00 on the zone's wall clock. The epoch is a Thursday, three days in.
CREATE FUNCTION get_minute_of_week(time_zone text, instant timestamptz) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (floor(date_part('epoch', instant AT TIME ZONE time_zone) / 60)::integer + 3 * 1440) % 10080;

-- False when the hours are unknown. Does not consider `closed_until`.
CREATE FUNCTION is_open_at(open_minutes int4multirange, time_zone text, instant timestamptz)
RETURNS boolean LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN open_minutes IS NOT NULL AND open_minutes @> get_minute_of_week(time_zone, instant);

CREATE FUNCTION is_always_open(open_minutes int4multirange) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN open_minutes IS NOT NULL AND open_minutes = '{[0,10080)}';

CREATE FUNCTION is_temporarily_closed(closed_until date, time_zone text, instant timestamptz)
RETURNS boolean LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN closed_until IS NOT NULL AND closed_until > (instant AT TIME ZONE time_zone)::date;

-- Releases the function's dependency on both row types. It is defined again below.
CREATE OR REPLACE FUNCTION hidden_because(product products, business businesses) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS 'SELECT NULL::text';

ALTER TABLE products
  -- One bit for each branch slot where the product is sold out, or null for none.
  ADD COLUMN sold_out_at varbit,
  ADD COLUMN hidden_by_staff boolean NOT NULL DEFAULT false,
  -- The reason given by staff, shown to the owner while `hidden_by_staff` is set.
  ADD COLUMN hidden_reason text;

ALTER TABLE businesses
  -- Also set while the owner is suspended.
  ADD COLUMN hidden_by_staff boolean NOT NULL DEFAULT false,
  ADD COLUMN hidden_reason text;

CREATE FUNCTION is_available_at(sold_at varbit, sold_out_at varbit, slot integer) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN is_sold_at(sold_at, slot) AND (sold_out_at IS NULL OR NOT is_sold_at(sold_out_at, slot));

-- Why buyers don't see a product, or null if they do. The body is a string because a parsed body
-- depends on both row types, which prevents later changes to the tables. It is still inlined.
CREATE OR REPLACE FUNCTION hidden_because(product products, business businesses) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT CASE
    WHEN product.hidden_by_staff OR business.hidden_by_staff THEN 'hidden_by_staff'
    WHEN NOT product.active THEN 'inactive'
    WHEN product.category = 'cash' AND business.verification <> 'verified' THEN 'unverified'
    WHEN product.stock = 0 THEN 'out_of_stock'
  END
$$;

-- Small indexes that keep a change to one branch or product from reading the whole business.
CREATE INDEX branches_closed ON branches (business_id, closed_until) WHERE closed_until IS NOT NULL;
CREATE INDEX products_limited ON products (business_id) WHERE sold_at IS NOT NULL;
CREATE INDEX products_sold_out ON products (business_id) WHERE sold_out_at IS NOT NULL;

-- A business is listed in the category of each of its products.
UPDATE businesses SET categories = businesses.categories || missing.categories
FROM (
  SELECT business_id, array_agg(DISTINCT category) AS categories
  FROM products JOIN businesses ON businesses.id = business_id
  WHERE category <> ALL (businesses.categories)
  GROUP BY business_id
) AS missing
WHERE businesses.id = missing.business_id;
