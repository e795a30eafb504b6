import { prepared } from '../../core/database.js';

const given = (type, names) =>
  Object.fromEntries(names.split(/\s+/).map((name) => [name, `$${name}::${type}`]));

const INPUTS = {
  ...given('float8', 'lat'),
  ...given('int', 'radiusM widestM siftM wanted perSeller plainBatch boostedBatch'),
  ...given('int', 'plainMetres plainSlot boostedMetres boostedSlot'),
  ...given('int[]', 'placeReaches'),
  ...given('bigint', 'minPrice maxPrice plainSeq boostedSeq'),
  ...given('boolean', 'verified needsClosest assumedBoosted'),
  ...given('uuid', 'businessId plainId boostedId assumedId assumedBusinessId'),
  ...given('uuid[]', 'businessIds'),
  ...given('text', 'category'),
  ...given('text[]', 'terms prefixes'),
  ...given('tsquery', 'wordQuery'),
  ...given('tsquery[]', 'wordQueries indexQueries tagQueries placeQueries'),
  ...given('json', 'clues shown'),
  origin: 'point_at($lat, $lng)',
  onMap: 'map_point($lat, $lng)',
  clock: `coalesce(timestamptz 'epoch' + $clock::bigint * interval '1 microsecond', now())`,
  shelf: `coalesce($category::text, 'all')`,
  skipPerSeller: 'coalesce($skipPerSeller::int, 0)',
};

/**
 * Makes a function `(db, ...objects) => rows` from SQL that reads its inputs as `ask.name`. Each
 * value comes from the first of the objects that has it, and is otherwise null.
 *
 * `OFFSET 0` hides the values from the planner. It then settles on one plan for each statement,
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
  const valuesOf = (objects) => names.map((name) => objects.find((each) => name in each)?.[name]);
  return (db, ...objects) => db.rows(sql, valuesOf(objects));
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
