import { prepared } from '../../core/database.js';

const MAX_PREFIX_ROWS = 200;
const MAX_FORMS = 6;

// In the "C" collation, U+10FFFF follows every letter.
const FIND_TERMS = prepared(`
  SELECT 'family' AS relation, key, term, source, weight, row_count
  FROM unnest($1::text[]) AS key, LATERAL (
    SELECT * FROM term_counts WHERE stem = stem_term(key) OFFSET 0
  ) AS family
  UNION ALL
  SELECT 'completion', key, term, source, weight, row_count
  FROM unnest($2::text[]) AS key, LATERAL (
    SELECT * FROM term_counts WHERE term > key AND term < key || U&'\\+10FFFF'
      AND term !~ '[ :]'
      AND NOT EXISTS (SELECT FROM term_counts WHERE term = key AND term !~ '[ :]')
    ORDER BY term LIMIT ${MAX_PREFIX_ROWS}
  ) AS completions`);

function appendValue(map, key, value) {
  if (!map.has(key)) map.set(key, []);
  map.get(key).push(value);
}

/** How many rows have a term, by where they have it. */
function sumCounts(rows) {
  const sum = (source, weights) =>
    rows
      .filter((row) => row.source === source && weights.includes(row.weight))
      .reduce((total, row) => total + row.rowCount, 0);
  return {
    head: sum('title', 'A'),
    mainClause: sum('title', 'AB'),
    title: sum('title', 'ABC'),
    product: sum('description', 'D'),
    sellerName: sum('seller', 'A'),
    seller: sum('seller', 'ABC'),
    branch: sum('branch', 'AB'),
  };
}

/** Keeps the key itself and the most frequent other terms, which bounds the size of a cursor. */
function toTermSet(rows) {
  const sorted = rows.toSorted(
    (a, b) => (b.term === b.key) - (a.term === a.key) || b.rowCount - a.rowCount,
  );
  const terms = [...new Set(sorted.map((row) => row.term))].slice(0, MAX_FORMS);
  return { terms, counts: sumCounts(rows) };
}

/**
 * Reads the part of the vocabulary that one text needs. Each of its getters takes a key that was
 * passed here, and returns the `terms` in use with their summed `counts`.
 */
export async function readVocabulary(db, { terms, prefixes }) {
  const keyLists = [terms, prefixes].map((keys) => [...new Set(keys)]);
  const rowsByKey = new Map();
  for (const row of await db.rows(FIND_TERMS, keyLists)) {
    appendValue(rowsByKey, `${row.relation}/${row.key}`, row);
  }
  const getRows = (relation, key) => rowsByKey.get(`${relation}/${key}`) ?? [];
  return {
    /** The terms with the same stem that pass `isAccepted`. */
    getFamily: (term, isAccepted = () => true) =>
      toTermSet(getRows('family', term).filter((row) => isAccepted(row.term))),
    /** The first terms that start with a prefix, unless it is a term itself. */
    getCompletions: (prefix) => toTermSet(getRows('completion', prefix)),
  };
}
