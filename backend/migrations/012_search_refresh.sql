-- Updates the tables of 007_search.sql inside each transaction that changes the catalogue.

-- The cells of three grids that hold a business's branches. One that is spread over many cells is
-- tagged as such, so that no listing grows with the number of its branches.
CREATE FUNCTION place_tags(business uuid) RETURNS TABLE (tag text)
LANGUAGE sql STABLE
BEGIN ATOMIC
  SELECT unnest(CASE WHEN count(*) > 12 THEN ARRAY['@' || km] ELSE array_agg(cell) END)
  FROM (
    SELECT DISTINCT km, concat_ws(':', '@' || km, floor((point -> 1) / km / 1000)::int,
      floor((point -> 2) / km / 1000)::int, floor((point -> 3) / km / 1000)::int) AS cell
    FROM branches, (VALUES (2), (8), (64)) AS grid (km)
    WHERE business_id = business
  ) AS cells
  GROUP BY km;
END;

-- A price's number of digits: alone, and with its first one, two and three digits.
CREATE FUNCTION price_tags(price text) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ARRAY[
  '$' || length(price)::text || ':',
  '$' || length(price)::text || ':' || left(price, 1),
  '$' || length(price)::text || ':' || left(price, 2),
  '$' || length(price)::text || ':' || left(price, 3)
];

-- A run of one business's listings that may be out of date.
CREATE TYPE listing_run AS (business_id uuid, first_seq bigint, last_seq bigint);

-- Where a business's branches are. `slots` has a bit set for each, as `sold_at` does.
CREATE FUNCTION branch_layout(business uuid)
RETURNS TABLE (area cube, middle cube, spread_m integer, only_slot smallint, slots varbit)
LANGUAGE sql STABLE
BEGIN ATOMIC
  SELECT cube(ARRAY[min(point -> 1), min(point -> 2), min(point -> 3)],
              ARRAY[max(point -> 1), max(point -> 2), max(point -> 3)]),
    middle, ceil(max(point <-> middle))::int, CASE WHEN count(*) = 1 THEN min(slot) END,
    string_agg(lpad('1', step, '0'), '' ORDER BY slot)::varbit
  FROM (
    SELECT slot, point, slot - lag(slot, 1, -1) OVER own AS step,
      point_at((min(lat) OVER own + max(lat) OVER own) / 2,
               (min(lng) OVER own + max(lng) OVER own) / 2) AS middle
    FROM branches WHERE business_id = business
    WINDOW own AS (ORDER BY slot ROWS BETWEEN UNBOUNDED PRECEDING AND UNBOUNDED FOLLOWING)
  ) AS branch
  GROUP BY middle;
END;

CREATE FUNCTION fresh_listings(runs listing_run[]) RETURNS SETOF listings
LANGUAGE sql STABLE
BEGIN ATOMIC
  WITH seller AS MATERIALIZED (
    SELECT run.*, business, layout.*,
      format('"id":"%s","name":%s,"verified":%s', business.id, to_json(business.name),
        to_json(business.verification = 'verified')) AS json,
      ARRAY(SELECT tag FROM place_tags(business.id) ORDER BY tag DESC)
        || CASE WHEN business.verification = 'verified' THEN ARRAY['verified'] END AS tags
    FROM unnest(runs) AS run
    JOIN businesses AS business ON business.id = run.business_id,
    branch_layout(business.id) AS layout
    -- Neighbours that are loaded together are then stored together.
    ORDER BY tags
  )
  SELECT seller.business_id, seq, id, price,
    bit_count(coalesce(
      substring(sold_at FOR length(slots)) & substring(slots FOR length(sold_at)), slots
    ))::smallint,
    (business).verification = 'verified', category, sold_at, few_slots(sold_at), boosts,
    area, middle, spread_m, only_slot, array_to_tsvector(terms || (business).name_terms),
    CASE WHEN seq = 0 THEN array_to_tsvector(terms || (business).name_terms)
      ELSE ts_delete(array_to_tsvector((business).name_terms), terms) END,
    array_to_tsvector(seller.tags || listed.tags), listed.json
  FROM seller, LATERAL (
    SELECT seq, id, price, category, sold_at, terms, category || price_tags(price::text) AS tags,
      (SELECT range_agg(tstzrange(starts_at, ends_at)) FROM boosts
       WHERE product_id = products.id AND ends_at > boosts_kept_since()) AS boosts,
      format(
        '"id":"%s","title":%s,"price":%s,"currency":%s,"category":%s,"photo":%s,"business":{%s}',
        id, to_json(title), price, to_json(currency), to_json(category),
        coalesce(to_json(photos[1]), 'null'), seller.json) AS json
    FROM products
    WHERE business_id = seller.business_id AND seq BETWEEN first_seq AND last_seq
      AND hidden_because(products, business) IS NULL
    UNION ALL
    SELECT 0, NULL, NULL, NULL, NULL, (business).description_terms,
      (business).categories, NULL,
      format('"id":"%s","business":{%s,"logoUrl":%s,"categories":%s}', (business).id, seller.json,
        coalesce(to_json((business).logo_url), 'null'), to_json((business).categories))
    WHERE first_seq = 0
  ) AS listed;
END;

-- Rewrites the listings that differ, and returns what that changes in the vocabulary.
CREATE FUNCTION refresh_listings(runs listing_run[])
RETURNS TABLE (term text, uses bigint, item_uses bigint)
LANGUAGE sql
BEGIN ATOMIC
  WITH fresh AS (SELECT * FROM fresh_listings(runs)),
  stored AS (
    SELECT listings.business_id, seq, words, seller_words
    FROM unnest(runs) AS run
    JOIN listings ON listings.business_id = run.business_id AND seq BETWEEN first_seq AND last_seq
  ),
  removed AS (
    DELETE FROM listings WHERE (business_id, seq) IN (
      SELECT business_id, seq FROM stored EXCEPT SELECT business_id, seq FROM fresh)
  ),
  written AS (
    INSERT INTO listings SELECT * FROM fresh
    ON CONFLICT (business_id, seq) DO UPDATE
    SET price = excluded.price, verified = excluded.verified, category = excluded.category,
      sold_at = excluded.sold_at, few_slots = excluded.few_slots, boosts = excluded.boosts,
      area = excluded.area, words = excluded.words, seller_words = excluded.seller_words,
      tags = excluded.tags, branch_count = excluded.branch_count, middle = excluded.middle,
      spread_m = excluded.spread_m, only_slot = excluded.only_slot,
      result_json = excluded.result_json
    WHERE listings IS DISTINCT FROM excluded
  )
  SELECT term, sum(change), sum(change * (term <> ALL (seller_terms))::int) FROM (
    SELECT unnest(tsvector_to_array(words)), tsvector_to_array(seller_words), 1 FROM fresh
    UNION ALL
    SELECT unnest(tsvector_to_array(words)), tsvector_to_array(seller_words), -1 FROM stored
  ) AS changes (term, seller_terms, change)
  GROUP BY term;
END;

CREATE FUNCTION refresh_branch_points(runs listing_run[]) RETURNS void
LANGUAGE sql
BEGIN ATOMIC
  WITH layers AS MATERIALIZED (
    SELECT run.business_id, layer, bool_or(has_items) AS has_items,
      bool_or(ltrim(layer, '+') = ANY (categories || 'all'::text)) AS has_business
    FROM unnest(runs) AS run JOIN businesses ON id = run.business_id, LATERAL (
      SELECT unnest(categories || 'all'::text), false
      UNION ALL
      SELECT prefix || unnest(ARRAY[category, 'all']), true
      FROM (
        SELECT '', category FROM listings WHERE business_id = run.business_id AND seq > 0
        UNION
        SELECT '+', category FROM listings
        WHERE business_id = run.business_id AND boosts IS NOT NULL
      ) AS item_layers (prefix, category)
    ) AS all_layers (layer, has_items)
    GROUP BY run.business_id, layer
  ),
  fresh AS (
    SELECT business_id, slot, layer, has_items, has_business, point
    FROM layers JOIN branches USING (business_id)
  ),
  stored AS (
    SELECT business_id, slot, layer, has_items, has_business, point
    FROM unnest(runs) JOIN branch_points USING (business_id)
  ),
  removed AS (
    DELETE FROM branch_points WHERE (business_id, slot, layer) IN (
      SELECT business_id, slot, layer FROM stored EXCEPT SELECT business_id, slot, layer FROM fresh)
  )
  INSERT INTO branch_points
  SELECT changed.*, project_position(layer, lat, lng)
  FROM (TABLE fresh EXCEPT TABLE stored) AS changed JOIN branches USING (business_id, slot)
  ON CONFLICT (business_id, slot, layer) DO UPDATE
  SET has_items = excluded.has_items, has_business = excluded.has_business,
    point = excluded.point, projected = excluded.projected;
END;

-- What the open transaction has changed. It is emptied before the commit, so no other transaction
-- ever sees a row. A null seq stands for the whole business.
CREATE UNLOGGED TABLE search_changes (business_ids uuid[] NOT NULL, seqs bigint[]);

-- Runs at commit, when the writer has every other lock that it needs, and takes its own in a fixed
-- order, so it can't deadlock. Each statement after the lock sees all earlier writers' work.
CREATE FUNCTION refresh_search() RETURNS trigger
LANGUAGE plpgsql SET jit = off SET work_mem = '64MB' SET gin_pending_list_limit = '64MB' AS $$
DECLARE
  runs listing_run[];
  unused text[];
BEGIN
  WITH taken AS (DELETE FROM search_changes RETURNING *)
  SELECT array_agg(run) INTO runs FROM (
    SELECT (business_id, min(coalesce(seq, 0)), max(coalesce(seq, 1e18)))::listing_run AS run
    FROM taken, unnest(business_ids, seqs) AS change (business_id, seq)
    GROUP BY business_id
  ) AS changed;
  IF runs IS NULL THEN RETURN NULL; END IF;

  -- Businesses share 1,024 locks, because a bulk load can't hold one for each.
  PERFORM pg_advisory_xact_lock('listings'::regclass::int, stripe)
  FROM (SELECT DISTINCT uuid_hash(business_id) & 1023 AS stripe FROM unnest(runs) ORDER BY 1) AS s;

  WITH counted AS (
    INSERT INTO vocabulary
    SELECT * FROM refresh_listings(runs) WHERE (uses, item_uses) <> (0, 0) ORDER BY term
    ON CONFLICT (term) DO UPDATE SET uses = vocabulary.uses + excluded.uses,
      item_uses = vocabulary.item_uses + excluded.item_uses
    RETURNING term, uses
  )
  SELECT array_agg(term) INTO unused FROM counted WHERE uses = 0;
  DELETE FROM vocabulary WHERE term = ANY (unused);
  PERFORM refresh_branch_points(runs);

  -- New entries wait in a list so as to go in together, but every search would read that list.
  PERFORM gin_clean_pending_list(name)
  FROM unnest('{listings_text, listings_boosted_text, vocabulary_typos}'::regclass[]) AS name;
  RETURN NULL;
END $$;

CREATE CONSTRAINT TRIGGER refresh_search AFTER INSERT ON search_changes
INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION refresh_search();

-- Notes the rows that a statement changed. Its argument is a query for what the search uses of
-- such rows, so that an update of anything else, such as most changes of stock, costs nothing more.
CREATE FUNCTION note_search_changes() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  earlier text := format(TG_ARGV[0], 'old_rows');
  later text := format(TG_ARGV[0], 'new_rows');
BEGIN
  EXECUTE format(
    'INSERT INTO search_changes
     SELECT array_agg(business_id), array_agg(seq) FROM (%s) AS changed HAVING count(*) > 0',
    CASE TG_OP
      WHEN 'INSERT' THEN later
      WHEN 'DELETE' THEN earlier
      ELSE format('(%1$s EXCEPT %2$s) UNION ALL (%2$s EXCEPT %1$s)', earlier, later)
    END);
  RETURN NULL;
END $$;

DO $$
DECLARE
  definition text;
BEGIN
  FOR definition IN
    SELECT format(
      'CREATE TRIGGER search_%1$s AFTER %1$s ON %2$s REFERENCING %3$s
       EXECUTE FUNCTION note_search_changes(%4$L)', event, name, tables, used)
    FROM (VALUES
      ('businesses', 'SELECT id AS business_id, NULL::bigint AS seq, categories, verification,
                      name, logo_url, name_terms, description_terms FROM %s'),
      ('branches', 'SELECT business_id, NULL::bigint AS seq, slot, lat, lng FROM %s'),
      ('products', 'SELECT business_id, seq, price, stock = 0, active, category, sold_at, terms,
                    title, currency, photos[1] FROM %s'),
      ('boosts', 'SELECT business_id, seq, starts_at, ends_at
                  FROM %s JOIN products ON products.id = product_id')
    ) AS watched (name, used), (VALUES
      ('insert', 'NEW TABLE new_rows'),
      ('update', 'OLD TABLE old_rows NEW TABLE new_rows'),
      ('delete', 'OLD TABLE old_rows')
    ) AS events (event, tables)
  LOOP
    EXECUTE definition;
  END LOOP;
END $$;
