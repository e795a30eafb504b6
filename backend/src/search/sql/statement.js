import { EARTH_RADIUS_M } from '@askaround/common/distance';
import { prepared } from '../../core/database.js';

/**
 * The time at which page one evaluates boosts: the last start or end of any boost, which gives the
 * same rows as now(). A boost whose transaction has not committed starts after this clock, so later
 * pages exclude it too.
 */
export const FIRST_PAGE_CLOCK = `greatest(now() - interval '1 minute',
  (SELECT starts_at FROM boosts WHERE starts_at <= now() ORDER BY starts_at DESC LIMIT 1),
  (SELECT ends_at FROM boosts WHERE ends_at <= now() ORDER BY ends_at DESC LIMIT 1))`;

const DEGREES_PER_METRE = `degrees(1 / ${EARTH_RADIUS_M}::float8)`;

const declareParams = (type, names) =>
  Object.fromEntries(names.map((name) => [name, `$${name}::${type}`]));

// The SQL expression behind each `params.name`. `$name` is a value that the caller passes.
const PARAMS = {
  ...declareParams('float8', ['lat', 'lng']),
  ...declareParams('int', ['radiusM', 'rowLimit', 'perSeller', 'afterMetres', 'afterSlot']),
  ...declareParams('int', ['unboostedStartM', 'boostedStartM', 'scanRadiusM']),
  ...declareParams('int', ['unboostedBatchSize', 'boostedBatchSize']),
  ...declareParams('int[]', ['cellRadii']),
  ...declareParams('bigint', ['minPrice', 'maxPrice', 'afterSeq']),
  ...declareParams('boolean', ['verified', 'needsClosest', 'afterBoosted', 'assumedBoosted']),
  ...declareParams('uuid', ['businessId', 'afterBusinessId', 'assumedId', 'assumedBusinessId']),
  ...declareParams('uuid[]', ['businessIds']),
  ...declareParams('text', ['category']),
  ...declareParams('text[]', ['terms', 'prefixes', 'cellQueries']),
  ...declareParams('tsquery', ['wordQuery']),
  ...declareParams('tsquery[]', ['wordQueries', 'indexQueries', 'tagQueries']),
  ...declareParams('json', ['clues']),
  origin: 'point_at($lat, $lng)',
  latPerMetre: DEGREES_PER_METRE,
  // An upper bound within the maximum radius. Near a pole or the date line, any longitude qualifies.
  lngPerMetre: `CASE WHEN abs($lat::float8) < 80 AND abs($lng::float8) < 170
    THEN ${DEGREES_PER_METRE} / cosd(abs($lat) + 1) ELSE 360 END`,
  // The scale of `project_position` one degree south. It is unbounded near the South Pole.
  maxScale: `CASE WHEN $lat::float8 > -88 THEN 2 / (1 + sind($lat - 1)) ELSE 1e10 END`,
  unboostedCentre: `project_position(coalesce($category::text, 'all'), $lat, $lng)`,
  boostedCentre: `project_position('+' || coalesce($category::text, 'all'), $lat, $lng)`,
  clock: `coalesce(timestamptz 'epoch' + $clock::bigint * interval '1 microsecond',
    ${FIRST_PAGE_CLOCK})`,
  skipPerSeller: 'coalesce($skipPerSeller::int, 0)',
};

const OPTIONAL_PARAMS = [
  'wordQuery',
  'category',
  'verified',
  'minPrice',
  'maxPrice',
  'perSeller',
  'afterMetres',
  'assumedId',
];
const PARAM_PATTERN = /\bparams\.(\w+)/g;
const VALUE_PATTERN = /\$(\w+)/g;

const findNames = (text, pattern) => [
  ...new Set(Array.from(text.matchAll(pattern), ([, name]) => name)),
];

// `OFFSET 0` hides the values from the planner, which then keeps one generic plan per statement.
// Planning these takes longer than running them. Params in `nullParams` become constants, so the
// planner removes their conditions.
function compileTemplate(template, nullParams) {
  const body = template.replace(PARAM_PATTERN, (param, name) =>
    nullParams.includes(name) ? `(${PARAMS[name].replace(VALUE_PATTERN, 'NULL')})` : param,
  );
  const columns = findNames(body, PARAM_PATTERN)
    .map((name) => `${PARAMS[name]} AS ${name}`)
    .join(', ');
  const valueNames = findNames(columns, VALUE_PATTERN);
  const numbered = columns.replace(VALUE_PATTERN, (_, name) => `$${valueNames.indexOf(name) + 1}`);
  const text = `SELECT result.*
    FROM (SELECT ${numbered} OFFSET 0) AS params, LATERAL (${body}) AS result`;
  return { sql: prepared(text), valueNames };
}

function getOrCreate(cache, key, create) {
  if (!cache.has(key)) cache.set(key, create());
  return cache.get(key);
}

/**
 * Creates a function `(db, ...sources) => rows` from SQL that reads its inputs as `params.name`.
 * Each value comes from the first object in `sources` that has the name, and is otherwise null.
 */
export function createStatement(template) {
  const variants = new Map();
  return (db, ...sources) => {
    const getValue = (name) => sources.find((source) => name in source)?.[name];
    const nullParams = OPTIONAL_PARAMS.filter((name) => getValue(name) == null);
    const { sql, valueNames } = getOrCreate(variants, nullParams.join(), () =>
      compileTemplate(template, nullParams),
    );
    return db.rows(sql, valueNames.map(getValue));
  };
}

/** Creates a memoized function `(options) => statement`. The option values must be primitives. */
export function createStatementCache(buildTemplate) {
  const statements = new Map();
  return (options) =>
    getOrCreate(statements, Object.values(options).join(), () =>
      createStatement(buildTemplate(options)),
    );
}
