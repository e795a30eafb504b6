-- What the search reads. All of it is derived from the catalogue, by 012_search_refresh.sql.
-- See docs/ordering.md.

-- Each visible product, and at seq 0 the business itself.
CREATE TABLE listings (
  business_id uuid NOT NULL,
  seq bigint NOT NULL,
  product_id uuid,
  price bigint,
  -- How many branches sell it.
  branch_count smallint NOT NULL,
  verified boolean NOT NULL,
  category text,
  sold_at varbit,
  few_slots smallint[],
  boosts tstzmultirange,
  -- A box and a ball that each hold all the business's branches, and its slot if it has only one.
  area cube NOT NULL,
  middle cube NOT NULL,
  spread_m integer NOT NULL,
  only_slot smallint,
  words tsvector NOT NULL,
  -- Those of the words that come only from the business's name or description.
  seller_words tsvector NOT NULL,
  -- Place and filters in a form that the text index can intersect (see src/search/tags.js).
  tags tsvector NOT NULL,
  -- Its fields in a search result, as the members of a JSON object without the braces.
  result_json text NOT NULL,
  PRIMARY KEY (business_id, seq)
);
CREATE INDEX listings_boosted ON listings (business_id, seq) WHERE boosts IS NOT NULL;
CREATE INDEX listings_text ON listings USING gin (words, tags);
CREATE INDEX listings_boosted_text ON listings USING gin (words, tags) WHERE boosts IS NOT NULL;

-- Expecting one row per business, the planner reads them in index order and can stop early.
-- Otherwise it fetches and sorts them all, which is slow for the one shop that has 10,000.
ALTER TABLE listings ALTER business_id SET (n_distinct = -1);

-- The index in `slots` of the first branch that sells a listing, or null.
CREATE FUNCTION find_selling_branch(sold_at varbit, slots smallint[]) RETURNS integer
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
BEGIN
  FOR slot_index IN 1 .. cardinality(slots) LOOP
    IF is_sold_at(sold_at, slots[slot_index]) THEN RETURN slot_index; END IF;
  END LOOP;
  RETURN NULL;
END $$;

-- Maps each of `slots` to its index, for `find_min_index`.
CREATE FUNCTION map_slots_to_indexes(slots smallint[]) RETURNS jsonb
LANGUAGE sql STABLE PARALLEL SAFE
RETURN (
  SELECT jsonb_object_agg(slot, slot_index)
  FROM unnest(slots) WITH ORDINALITY AS indexed (slot, slot_index)
);

-- The same result as `find_selling_branch` for a listing with `few_slots`, in one step per slot.
CREATE FUNCTION find_min_index(few_slots smallint[], index_by_slot jsonb) RETURNS integer
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
DECLARE
  slot text;
  min_index integer;
BEGIN
  FOREACH slot IN ARRAY few_slots LOOP
    min_index := least(min_index, (index_by_slot -> slot)::int);
  END LOOP;
  RETURN min_index;
END $$;

-- The stereographic projection of a position, in metres from the North Pole. Latitudes below -89
-- are clamped (see src/search/sql/branchPoints.js). Each layer has its own large offset, so that a
-- nearest-neighbour scan of one layer reads no point of another.
CREATE FUNCTION project_position(layer text, lat double precision, lng double precision)
RETURNS point LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN point(cosd(lng), sind(lng)) * point(2 * 6371008.8 * tand(least(90 - lat, 179) / 2), 0)
  + point(hashtext(layer) & 255, hashtext(layer) >> 24) * point(1e10, 0);

-- One row per branch and layer. A business is in the layer 'all' and in those of its categories.
-- With a boost, it is also in '+all' and in '+' followed by the boosted product's category.
CREATE TABLE branch_points (
  business_id uuid NOT NULL,
  slot smallint NOT NULL,
  layer text COLLATE "C" NOT NULL,
  -- Whether the layer applies to one of the business's items, and whether to the business itself.
  has_items boolean NOT NULL,
  has_business boolean NOT NULL,
  point cube NOT NULL,
  projected point NOT NULL,
  PRIMARY KEY (business_id, slot, layer)
);
CREATE INDEX branch_points_nearest ON branch_points USING spgist (projected)
INCLUDE (business_id, slot, has_items, has_business, point);

-- What is left of a word's first seven letters with one or two taken out. Words that are a small
-- typo apart have one of these in common.
CREATE FUNCTION typo_keys(word text) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ARRAY(
  SELECT DISTINCT key
  FROM generate_series(1, 7) AS early, generate_series(early + 1, 8) AS late,
    overlay(overlay(left(word, 7) PLACING '' FROM late FOR 1) PLACING '' FROM early FOR 1) AS key
  WHERE word !~ '\d' AND (length(key) = 5 OR length(key) = 4 AND length(word) <= 5)
);

-- Every term in use, with the number of listings that have it.
CREATE TABLE vocabulary (
  term text COLLATE "C" PRIMARY KEY,
  uses integer NOT NULL,
  -- How many of them are products that have it in their own text.
  item_uses integer NOT NULL,
  typo_keys text[] COLLATE "C" NOT NULL GENERATED ALWAYS AS (typo_keys(term)) STORED
) WITH (fillfactor = 80);
CREATE INDEX vocabulary_typos ON vocabulary USING gin (typo_keys);
