import { prepared } from '../../core/database.js';

const INPUTS = {
  origin: 'cube($::float8[])',
  lat: '$::float8',
  clock: `coalesce(timestamptz 'epoch' + $::bigint * interval '1 microsecond', now())`,
  type: '$::text',
  radiusM: '$::int',
  category: '$::text',
  verified: '$::boolean',
  minPrice: '$::bigint',
  maxPrice: '$::bigint',
  businessId: '$::uuid',
  perSeller: '$::int',
  skipPerSeller: 'coalesce($::int, 0)',
  assumedId: '$::uuid',
  assumedBoosted: '$::boolean',
  wordQuery: '$::tsquery',
  secondQuery: '$::tsquery',
  wordQueries: '$::tsquery[]',
  tagQuery: '$::tsquery',
  shelf: '$::text',
  fromM: '$::int',
  toM: '$::int',
  plainMetres: '$::int',
  plainId: '$::uuid',
  plainSlot: '$::int',
  plainSeq: '$::bigint',
  boostedMetres: '$::int',
  boostedId: '$::uuid',
  boostedSlot: '$::int',
  boostedSeq: '$::bigint',
  batch: '$::int',
  wanted: '$::int',
  shown: '$::json',
  terms: '$::text[]',
  prefixes: '$::text[]',
};

/**
 * Makes a function `(db, inputs) => rows` from SQL that reads its inputs as `ask.name`.
 *
 * `OFFSET 0` hides the values from the planner. It then plans each statement once per connection,
 * which matters because planning these takes longer than running them.
 */
export function statement(body) {
  const names = [...new Set(body.match(/(?<=\bask\.)\w+/g))];
  const inputs = names.map(
    (name, at) => `${INPUTS[name].replace('$', () => `$${at + 1}`)} AS ${name}`,
  );
  const sql = prepared(`
    SELECT answer.* FROM (SELECT ${inputs.join(', ')} OFFSET 0) AS ask, LATERAL (${body}) AS answer`);
  return (db, given) =>
    db.rows(
      sql,
      names.map((name) => given[name]),
    );
}
