CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;

-- With fastupdate, every search would also scan a list of pending entries.
CREATE INDEX products_title_terms ON products USING gin (title_terms) WITH (fastupdate = off);
CREATE INDEX businesses_terms ON businesses USING gin (terms) WITH (fastupdate = off);
CREATE INDEX branches_terms ON branches USING gin (terms) WITH (fastupdate = off);
-- This one keeps a short pending list, for `runWithBatchedIndexing`.
CREATE INDEX products_description_terms ON products USING gin (description_terms);

-- The Snowball stem that a word shares with its other forms. The English stemmer also removes the
-- French -s and -e. The French one would conflate English words ("dresser" and "dress"), so it
-- only gets the plurals in -aux.
CREATE FUNCTION stem_term(term text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN coalesce((CASE
  WHEN term ~ '[:0-9]' THEN NULL
  WHEN term ~ '^[\u0400-\u04ff]' THEN ts_lexize('russian_stem', term)
  WHEN term ~ '^[\u0600-\u06ff]' THEN ts_lexize('arabic_stem', term)
  WHEN term ~ 'aux$' THEN ts_lexize('english_stem', (ts_lexize('french_stem', term))[1])
  WHEN term ~ '[eo]ux$' THEN ts_lexize('english_stem', left(term, -1))
  ELSE ts_lexize('english_stem', term)
END)[1], term);

-- The vocabulary: how many rows have each lexeme, by column and highest weight. A key may have
-- several rows, whose sum is its count (see `update_term_counts`).
CREATE TABLE term_counts (
  row_count integer NOT NULL,
  source text NOT NULL CHECK (source IN ('title', 'description', 'seller', 'branch')),
  weight text NOT NULL,
  term text COLLATE "C" NOT NULL,
  stem text COLLATE "C" NOT NULL GENERATED ALWAYS AS (stem_term(term)) STORED
);
CREATE INDEX term_counts_by_stem ON term_counts (stem);
CREATE INDEX term_counts_words ON term_counts (term) WHERE term !~ '[ :]';
CREATE INDEX term_counts_trigrams ON term_counts USING gin (term gin_trgm_ops)
WITH (fastupdate = off) WHERE source <> 'description' AND term !~ '[ :0-9]';

-- Loads pg_trgm. Until then, only a superuser may name its setting in a function.
SELECT show_trgm('');

-- The default threshold, 0.3, misses two typos in a word of nine letters.
CREATE FUNCTION find_similar_terms(typed text) RETURNS SETOF term_counts
LANGUAGE sql STABLE SET pg_trgm.similarity_threshold = 0.24
BEGIN ATOMIC
  SELECT * FROM term_counts
  WHERE term % typed AND source <> 'description' AND term !~ '[ :0-9]'
    AND levenshtein_less_equal(term, typed, 2) <= 2;
END;

CREATE FUNCTION list_weighted_terms(terms tsvector) RETURNS TABLE (term text, weight text)
LANGUAGE sql IMMUTABLE PARALLEL SAFE
BEGIN ATOMIC
  SELECT lexeme, coalesce(weights[1], 'D') FROM unnest(terms);
END;

-- Replaces the rows of each changed key with their new sum. Rows that another transaction has
-- locked are skipped and left for a later writer to merge, so no writer waits for another.
CREATE FUNCTION update_term_counts(changed_source text, added tsvector[], removed tsvector[])
RETURNS void LANGUAGE sql
BEGIN ATOMIC
  WITH changes AS (
    SELECT term COLLATE "C", weight, sum(change) AS row_count
    FROM (SELECT unnest(added), 1 UNION ALL SELECT unnest(removed), -1) AS changed (terms, change),
      list_weighted_terms(terms)
    GROUP BY 1, 2 HAVING sum(change) <> 0
  ),
  replaced AS (
    DELETE FROM term_counts WHERE ctid = ANY (ARRAY(
      SELECT unlocked.ctid FROM changes, LATERAL (
        SELECT ctid FROM term_counts
        WHERE stem = stem_term(changes.term) AND term = changes.term
          AND weight = changes.weight AND source = changed_source
        FOR UPDATE SKIP LOCKED
      ) AS unlocked))
    RETURNING term, weight, row_count
  )
  INSERT INTO term_counts (source, term, weight, row_count)
  SELECT changed_source, term, weight, sum(row_count)
  FROM (TABLE changes UNION ALL TABLE replaced) AS counts
  GROUP BY term, weight HAVING sum(row_count) <> 0;
END;

-- The arguments are the source and its tsvector column.
CREATE FUNCTION count_changed_terms() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  added tsvector[];
  removed tsvector[];
BEGIN
  CASE TG_OP
    WHEN 'INSERT' THEN EXECUTE format('SELECT array_agg(%I) FROM new_rows', TG_ARGV[1]) INTO added;
    WHEN 'DELETE' THEN EXECUTE format('SELECT array_agg(%I) FROM old_rows', TG_ARGV[1]) INTO removed;
    ELSE EXECUTE format('SELECT ARRAY[$1.%1$I], ARRAY[$2.%1$I]', TG_ARGV[1])
      INTO added, removed USING NEW, OLD;
  END CASE;
  PERFORM update_term_counts(TG_ARGV[0], added, removed);
  RETURN NULL;
END $$;

DO $$
DECLARE
  counted record;
BEGIN
  FOR counted IN SELECT * FROM (VALUES
    ('title', 'products', 'title_terms'),
    ('description', 'products', 'description_terms'),
    ('seller', 'businesses', 'terms'),
    ('branch', 'branches', 'terms')
  ) AS sources (source, table_name, column_name)
  LOOP
    EXECUTE format('
      CREATE TRIGGER count_inserted_%1$s_terms AFTER INSERT ON %2$I REFERENCING NEW TABLE new_rows
      EXECUTE FUNCTION count_changed_terms(%1$L, %3$L);
      CREATE TRIGGER count_deleted_%1$s_terms AFTER DELETE ON %2$I REFERENCING OLD TABLE old_rows
      EXECUTE FUNCTION count_changed_terms(%1$L, %3$L);
      CREATE TRIGGER count_updated_%1$s_terms AFTER UPDATE OF %3$I ON %2$I
      FOR EACH ROW WHEN (OLD.%3$I <> NEW.%3$I) EXECUTE FUNCTION count_changed_terms(%1$L, %3$L)',
      counted.source, counted.table_name, counted.column_name);
  END LOOP;
END $$;

CREATE FUNCTION rebuild_term_counts() RETURNS void
LANGUAGE sql SET work_mem = '64MB' AS $$
  TRUNCATE term_counts;
  INSERT INTO term_counts (source, term, weight, row_count)
  SELECT source, term COLLATE "C", weight, count(*)
  FROM (
    SELECT 'title', title_terms FROM products
    UNION ALL SELECT 'description', description_terms FROM products
    UNION ALL SELECT 'seller', terms FROM businesses
    UNION ALL SELECT 'branch', terms FROM branches
  ) AS vectors (source, terms), list_weighted_terms(terms)
  GROUP BY 1, 2, 3;
$$;

SELECT rebuild_term_counts();
