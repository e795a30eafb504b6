import { prepared } from '../../core/database.js';

const INPUTS = {
  lat: '$lat::float8',
  origin: 'point_at($lat, $lng)',
  onMap: 'map_point($lat, $lng)',
  clock: `coalesce(timestamptz 'epoch' + $clock::bigint * interval '1 microsecond', now())`,
  type: '$type::text',
  radiusM: '$radiusM::int',
  category: '$category::text',
  verified: '$verified::boolean',
  minPrice: '$minPrice::bigint',
  maxPrice: '$maxPrice::bigint',
  businessId: '$businessId::uuid',
  perSeller: '$perSeller::int',
  skipPerSeller: 'coalesce($skipPerSeller::int, 0)',
  businessIds: '$businessIds::uuid[]',
  assumedId: '$assumedId::uuid',
  assumedBusinessId: '$assumedBusinessId::uuid',
  assumedBoosted: '$assumedBoosted::boolean',
  wordQuery: '$wordQuery::tsquery',
  indexQueries: '$indexQueries::tsquery[]',
  wordQueries: '$wordQueries::tsquery[]',
  tagQueries: '$tagQueries::tsquery[]',
  shelf: `coalesce($category::text, 'all')`,
  siftM: '$siftM::int',
  widestM: '$widestM::int',
  placeQueries: '$placeQueries::tsquery[]',
  placeReaches: '$placeReaches::int[]',
  uses: `(SELECT coalesce(sum(uses), 0) FROM (
    SELECT uses FROM vocabulary WHERE term = ANY ($leadTerms::text[])
    UNION ALL
    SELECT uses FROM vocabulary WHERE term > $leadPrefix::text AND term < $leadPrefix || chr(1114111)
    LIMIT 300) AS counted)`,
  plainMetres: '$plainMetres::int',
  plainId: '$plainId::uuid',
  plainSlot: '$plainSlot::int',
  plainSeq: '$plainSeq::bigint',
  boostedMetres: '$boostedMetres::int',
  boostedId: '$boostedId::uuid',
  boostedSlot: '$boostedSlot::int',
  boostedSeq: '$boostedSeq::bigint',
  plainBatch: '$plainBatch::int',
  boostedBatch: '$boostedBatch::int',
  needsClosest: '$needsClosest::boolean',
  wanted: '$wanted::int',
  shown: '$shown::json',
  terms: '$terms::text[]',
  prefixes: '$prefixes::text[]',
};

/**
 * Makes a function `(db, ...objects) => rows` from SQL that reads its inputs as `ask.name`. Each
 * value comes from the first of the objects that has it, and is otherwise null.
 *
 * `OFFSET 0` hides the values from the planner. It then plans each statement once per connection,
 * which matters because planning these takes longer than running them.
 */
export function statement(body) {
  const fields = [...new Set(body.match(/(?<=\bask\.)\w+/g))];
  const ask = fields.map((field) => `${INPUTS[field]} AS ${field}`).join(', ');
  const names = [...new Set(ask.match(/(?<=\$)\w+/g))];
  const numbered = ask.replace(/(?<=\$)\w+/g, (name) => names.indexOf(name) + 1);
  const sql = prepared(
    `SELECT answer.* FROM (SELECT ${numbered} OFFSET 0) AS ask, LATERAL (${body}) AS answer`,
  );
  const valuesOf = (given) => names.map((name) => given.find((each) => name in each)?.[name]);
  return (db, ...given) => db.rows(sql, valuesOf(given));
}

/** A family of statements, each built when its `shape`, a few plain values, is first asked for. */
export function statementsBy(build) {
  const built = new Map();
  return (shape) => {
    const key = Object.values(shape).join();
    if (!built.has(key)) built.set(key, statement(build(shape)));
    return built.get(key);
  };
}
