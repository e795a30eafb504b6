import { createHash } from 'node:crypto';
import { TIMEOUT_MS } from '@askaround/common/limits';
import pg from 'pg';

const DEADLOCK = '40P01';
const MAX_DEADLOCK_ATTEMPTS = 3;

const DEFAULT_SESSION_SETTINGS = {
  // Releases the locks of an API process that has stopped responding.
  idle_in_transaction_session_timeout: '2min',
  // JIT compilation costs more than any query here takes to run.
  jit: 'off',
  // The minimum, because searches scan a GIN index's pending list. Bulk writes raise it.
  gin_pending_list_limit: 64,
};

// Amounts stop at 10¹², so every bigint here fits a JavaScript number.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

const toCamelCase = (name) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

// A frozen server cannot enforce `statement_timeout`, so the client times out just after it.
const toReadTimeout = (statementTimeoutMs) => statementTimeoutMs && statementTimeoutMs + 250;
const isReadTimeout = (error) => error.message === 'Query read timeout';

/** Marks SQL on a hot path, so that each connection parses it once. */
export const prepared = (text) => ({ text, name: createHash('sha1').update(text).digest('hex') });

function createQueryMethods(query) {
  /** Runs SQL and returns its rows, with column names in camelCase. */
  async function rows(sql, values) {
    const { name, text } = typeof sql === 'string' ? { text: sql } : sql;
    const result = await query({ name, text, values, types, rowMode: 'array' });
    const names = result.fields.map((field) => toCamelCase(field.name));
    return result.rows.map((cells) => {
      const row = {};
      names.forEach((name, index) => (row[name] = cells[index]));
      return row;
    });
  }
  return { rows, row: async (sql, values) => (await rows(sql, values))[0] };
}

async function runTransaction(pool, work, log, attemptsLeft = MAX_DEADLOCK_ATTEMPTS) {
  const client = await pool.connect();
  const effects = [];
  let readTimeoutMs;
  const db = {
    ...createQueryMethods((config) => client.query({ query_timeout: readTimeoutMs, ...config })),
    transaction: (inner) => inner(db),
    afterCommit: (effect) => void effects.push(effect),
    /** Lets each later statement of this transaction run for `timeoutMs`. */
    async setStatementTimeout(timeoutMs) {
      await db.rows(`SELECT set_config('statement_timeout', $1, true)`, [timeoutMs]);
      readTimeoutMs = toReadTimeout(timeoutMs);
    },
  };
  let result;
  try {
    await db.rows('BEGIN');
    result = await work(db);
    await db.rows('COMMIT');
    client.release();
  } catch (error) {
    // Releasing with an error closes the connection, where ROLLBACK would wait behind the query.
    if (isReadTimeout(error)) client.release(error);
    else await client.query('ROLLBACK').then(() => client.release(), client.release);
    if (error.code !== DEADLOCK || attemptsLeft === 1) throw error;
    return runTransaction(pool, work, log, attemptsLeft - 1);
  }
  for (const effect of effects) await runEffect(effect, log);
  return result;
}

// The write has committed, so a failed effect must not turn it into an error response.
async function runEffect(effect, log) {
  try {
    await effect();
  } catch (err) {
    log?.error({ err }, 'effect failed after commit');
  }
}

/**
 * Opens a pool. `sessionSettings` are PostgreSQL settings for each of its connections, and
 * `statement_timeout` is in milliseconds, with 0 for none. Other options go to `pg.Pool`.
 */
export function openDatabase(connectionString, options = {}) {
  const { log, sessionSettings, statement_timeout = TIMEOUT_MS.sql, ...poolOptions } = options;
  const settings = { ...DEFAULT_SESSION_SETTINGS, statement_timeout, ...sessionSettings };

  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: TIMEOUT_MS.sql,
    query_timeout: toReadTimeout(statement_timeout),
    // Idle connections stay open, since each holds prepared plans that are slow to rebuild.
    idleTimeoutMillis: 10 * 60_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // Set after connecting, because PgBouncer rejects them as startup parameters.
    onConnect: (client) =>
      client.query('SELECT set_config(key, value, false) FROM json_each_text($1)', [settings]),
    ...poolOptions,
  });
  // Without these listeners, a lost connection would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => {
    client.on('error', (err) => log?.warn({ err }, 'database connection lost'));
  });

  return {
    ...createQueryMethods((config) => pool.query(config)),
    pool,
    transaction: (work) => runTransaction(pool, work, log),
    afterCommit: (effect) => runEffect(effect, log),
    close: () => pool.end(),
  };
}

/** Whether `error` means that the database is unreachable or overloaded, not that the SQL is wrong. */
export const isOutage = (error) =>
  isReadTimeout(error) ||
  /^(08|53|57|40)...$|^E(CONN|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOST|NET)/.test(error.code ?? '') ||
  /Connection terminated|connection error|trying to connect/.test(error.message);
