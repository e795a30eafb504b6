-- The search reads the catalogue's own tables, through the columns and indexes below.
-- See docs/ordering.md.

DROP FUNCTION note_search_changes, refresh_search CASCADE;
DROP FUNCTION refresh_branch_points, refresh_listings, fresh_listings, branch_layout, price_tags,
  place_tags;
DROP TYPE listing_run;
DROP TABLE search_changes, listings, branch_points, vocabulary;
DROP FUNCTION find_selling_branch, map_slots_to_indexes, find_min_index, project_position,
  typo_keys;
ALTER TABLE branches DROP COLUMN result_json;
DROP FUNCTION branch_json;

ALTER TABLE products
  -- When the product is boosted, for any clock that a cursor can hold. Null means never.
  ADD COLUMN boost_periods tstzmultirange,
  ADD COLUMN few_slots smallint[] GENERATED ALWAYS AS (few_slots(sold_at)) STORED;

-- True on every branch of a business that has a product with `boost_periods`.
ALTER TABLE branches ADD COLUMN has_boost boolean NOT NULL DEFAULT false;

CREATE FUNCTION get_boost_periods(product uuid) RETURNS tstzmultirange
LANGUAGE sql STABLE
RETURN (
  SELECT range_agg(tstzrange(starts_at, ends_at)) FROM boosts
  WHERE product_id = product AND ends_at > boosts_kept_since()
);

UPDATE products SET boost_periods = get_boost_periods(id)
WHERE id IN (SELECT product_id FROM boosts WHERE ends_at > boosts_kept_since());

UPDATE branches SET has_boost = true
WHERE business_id IN (SELECT business_id FROM products WHERE boost_periods IS NOT NULL);

CREATE INDEX branches_by_point ON branches USING gist (point);
CREATE INDEX branches_boosted_by_point ON branches USING gist (point) WHERE has_boost;
CREATE INDEX products_boosted ON products (business_id, seq) WHERE boost_periods IS NOT NULL;
CREATE INDEX products_by_category ON products (business_id, category, seq);
CREATE INDEX products_by_price ON products (category, price) INCLUDE (business_id);
CREATE INDEX businesses_by_category ON businesses USING gin (categories) WITH (fastupdate = off);

-- The lock serializes a boost with a concurrent new branch, so that one of them sees the other.
CREATE FUNCTION lock_and_check_boost(business uuid) RETURNS boolean
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM businesses WHERE id = business FOR NO KEY UPDATE;
  RETURN EXISTS (SELECT FROM products WHERE business_id = business AND boost_periods IS NOT NULL);
END $$;

CREATE FUNCTION refresh_boost_columns(product uuid) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  business uuid;
  is_boosted boolean;
BEGIN
  UPDATE products SET boost_periods = get_boost_periods(id) WHERE id = product
  RETURNING business_id INTO business;
  is_boosted := lock_and_check_boost(business);
  UPDATE branches SET has_boost = is_boosted
  WHERE business_id = business AND has_boost <> is_boosted;
END $$;

CREATE FUNCTION handle_boost_change() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refresh_boost_columns(coalesce(NEW.product_id, OLD.product_id));
  RETURN NULL;
END $$;

CREATE TRIGGER handle_boost_change AFTER INSERT OR UPDATE OR DELETE ON boosts
FOR EACH ROW EXECUTE FUNCTION handle_boost_change();

CREATE FUNCTION initialize_has_boost() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  NEW.has_boost := lock_and_check_boost(NEW.business_id);
  RETURN NEW;
END $$;

CREATE TRIGGER initialize_has_boost BEFORE INSERT ON branches
FOR EACH ROW EXECUTE FUNCTION initialize_has_boost();

-- The index in `slots` of the first branch where a product is available, or null. A product with
-- `few_slots` is looked up by those, since a chain's `slots` can number thousands.
CREATE FUNCTION find_branch_index(
  slots smallint[], sold_at varbit, sold_out_at varbit, few_slots smallint[]
) RETURNS integer
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
DECLARE
  slot smallint;
  min_index integer;
BEGIN
  IF few_slots IS NULL THEN
    FOR slot_index IN 1 .. cardinality(slots) LOOP
      IF is_available_at(sold_at, sold_out_at, slots[slot_index]) THEN RETURN slot_index; END IF;
    END LOOP;
    RETURN NULL;
  END IF;

  FOREACH slot IN ARRAY few_slots LOOP
    IF is_available_at(sold_at, sold_out_at, slot) THEN
      min_index := least(min_index, array_position(slots, slot));
    END IF;
  END LOOP;
  RETURN min_index;
END $$;
