import { EARTH_RADIUS_M } from '@askaround/common/distance';
import { prepared } from '../../core/database.js';

/**
 * When a first page judges boosts: as at the last moment that one started or ended, which gives the
 * same rows as now. A boost that is being bought, and so can't be seen yet, then starts after this
 * clock, and later pages leave it out too.
 */
export const FIRST_PAGE_CLOCK = `greatest(now() - interval '1 minute',
  (SELECT max(starts_at) FROM boosts WHERE starts_at <= now()),
  (SELECT max(ends_at) FROM boosts WHERE ends_at <= now()))`;

const DEGREES_PER_METRE = `degrees(1 / ${EARTH_RADIUS_M}::float8)`;

const given = (type, names) =>
  Object.fromEntries(names.split(/\s+/).map((name) => [name, `$${name}::${type}`]));

const INPUTS = {
  ...given('float8', 'lat lng'),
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
  latPerMetre: DEGREES_PER_METRE,
  // The most within a search's reach. Near a pole or the date line, any longitude may be close.
  lngPerMetre: `CASE WHEN abs($lat::float8) < 80 AND abs($lng::float8) < 170
    THEN ${DEGREES_PER_METRE} / cosd(abs($lat) + 1) ELSE 360 END`,
  plainCentre: `map_point(coalesce($category::text, 'all'), $lat, $lng)`,
  boostedCentre: `map_point('+' || coalesce($category::text, 'all'), $lat, $lng)`,
  clock: `coalesce(timestamptz 'epoch' + $clock::bigint * interval '1 microsecond',
    ${FIRST_PAGE_CLOCK})`,
  skipPerSeller: 'coalesce($skipPerSeller::int, 0)',
};

const FILTERS = ['wordQuery', 'category', 'verified', 'minPrice', 'maxPrice'];
const FIELD = /\bask\.(\w+)/g;
const PARAMETER = /\$(\w+)/g;

const namesIn = (text, pattern) => [
  ...new Set(Array.from(text.matchAll(pattern), ([, name]) => name)),
];

// `OFFSET 0` hides the values from the planner. It then settles on one plan for each statement,
// which matters because planning these takes longer than running them. It does see which filters
// are not set, and leaves their conditions out of the plan.
function compile(template, unset) {
  const body = template.replace(FIELD, (field, name) =>
    unset.includes(name) ? `(${INPUTS[name].replace(PARAMETER, 'NULL')})` : field,
  );
  const ask = namesIn(body, FIELD)
    .map((field) => `${INPUTS[field]} AS ${field}`)
    .join(', ');
  const names = namesIn(ask, PARAMETER);
  const numbered = ask.replace(PARAMETER, (_, name) => `$${names.indexOf(name) + 1}`);
  const text = `SELECT answer.*
    FROM (SELECT ${numbered} OFFSET 0) AS ask, LATERAL (${body}) AS answer`;
  return { sql: prepared(text), names };
}

function remembered(cache, key, make) {
  if (!cache.has(key)) cache.set(key, make());
  return cache.get(key);
}

/**
 * Makes a function `(db, ...objects) => rows` from SQL that reads its inputs as `ask.name`. Each
 * value comes from the first of the objects that has it, and is otherwise null.
 */
export function statement(template) {
  const compiled = new Map();
  return (db, ...objects) => {
    const valueOf = (name) => objects.find((each) => name in each)?.[name];
    const unset = FILTERS.filter((name) => valueOf(name) == null);
    const { sql, names } = remembered(compiled, unset.join(), () => compile(template, unset));
    return db.rows(sql, names.map(valueOf));
  };
}

/** A family of statements, each built when its `shape`, a few plain values, is first asked for. */
export function statementsBy(build) {
  const built = new Map();
  return (shape) => remembered(built, Object.values(shape).join(), () => statement(build(shape)));
}
