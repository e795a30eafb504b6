import { createHash } from 'node:crypto';
import { TIMEOUT_MS } from '@askaround/common/limits';
import pg from 'pg';

const DEADLOCK = '40P01';
const DEADLOCK_TRIES = 3;

// Amounts stop at 10¹², so every bigint here fits a JavaScript number.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

const camelCase = (name) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

/** Marks SQL on a hot path, so that each connection parses it once. */
export const prepared = (text) => ({ text, name: createHash('sha1').update(text).digest('hex') });

function queriesOn(client) {
  /** Runs SQL and returns its rows, with column names in camelCase. */
  async function rows(sql, values) {
    const { name, text } = typeof sql === 'string' ? { text: sql } : sql;
    const result = await client.query({ name, text, values, types, rowMode: 'array' });
    const names = result.fields.map((field) => camelCase(field.name));
    return result.rows.map((cells) => {
      const row = {};
      names.forEach((name, index) => (row[name] = cells[index]));
      return row;
    });
  }
  return { rows, row: async (sql, values) => (await rows(sql, values))[0] };
}

async function transact(pool, work, log, triesLeft = DEADLOCK_TRIES) {
  const client = await pool.connect();
  const effects = [];
  const db = {
    ...queriesOn(client),
    transaction: (inner) => inner(db),
    afterCommit: (effect) => void effects.push(effect),
  };
  let result;
  try {
    await client.query('BEGIN');
    result = await work(db);
    await client.query('COMMIT');
    client.release();
  } catch (error) {
    await client.query('ROLLBACK').then(() => client.release(), client.release);
    if (error.code !== DEADLOCK || triesLeft === 1) throw error;
    return transact(pool, work, log, triesLeft - 1);
  }
  for (const effect of effects) await runEffect(effect, log);
  return result;
}

// The write already stands, so a failed effect must not turn it into a refusal.
async function runEffect(effect, log) {
  try {
    await effect();
  } catch (err) {
    log?.error({ err }, 'effect failed after commit');
  }
}

export function openDatabase(connectionString, { log, ...options } = {}) {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: TIMEOUT_MS.sql,
    statement_timeout: TIMEOUT_MS.sql,
    // Idle connections stay, since each holds prepared plans that are slow to make again.
    idleTimeoutMillis: 10 * 60_000,
    // So that each side notices when the other has gone silent, and lets go of what it holds.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    idle_in_transaction_session_timeout: 120_000,
    // Compiling costs more than any query here takes to run.
    options: '-c jit=off',
    ...options,
  });
  // Without listeners, a cut connection would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => {
    client.on('error', (err) => log?.warn({ err }, 'database connection lost'));
  });

  return {
    ...queriesOn(pool),
    pool,
    transaction: (work) => transact(pool, work, log),
    afterCommit: (effect) => runEffect(effect, log),
    close: () => pool.end(),
  };
}

/** Whether an error means that the database is away or too busy, and not that our SQL is wrong. */
export const isOutage = (error) =>
  /^(08|53|57|40)...$|^E(CONN|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOST|NET)/.test(error.code ?? '') ||
  /Connection terminated|connection error|trying to connect/.test(error.message);
