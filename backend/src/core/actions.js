import { id } from '@askaround/common/schemas/fields';
import { inLanguage } from '@askaround/common/schemas/problems';
import { describeAttempt, findStoredResponse, writeOnce } from './idempotency.js';
import { ApiError } from './apiError.js';
import { digest } from './secrets.js';

/** Checks a value, or refuses with a sentence for each field that is wrong. */
export function validate(schema, value, language) {
  const { data, error } = schema.safeParse(value, inLanguage(language));
  if (!error) return data;
  const fields = {};
  for (const { path, message } of error.issues.slice(0, 20)) {
    fields[path.join('.') || 'body'] ??= message;
  }
  const [[field, problem]] = Object.entries(fields);
  throw new ApiError('invalid_input', { field, problem }, { fields });
}

function readIds(params = {}) {
  const ids = Object.entries(params).map(([name, value]) => [name, id.safeParse(value).data]);
  if (ids.some(([, value]) => !value)) throw new ApiError('not_found');
  return Object.fromEntries(ids);
}

/**
 * Runs one route or socket event. An action is plain data:
 *
 * - `method`, `path`: routes only. Every `:name` in a path is a UUID.
 * - `isPublic`: needs no sign-in.
 * - `query`, `body`: zod schemas. The handler sees only what they let through.
 * - `rate`: a limit from rateLimits.js, counted per person.
 * - `shared`: a rate-limited read that is the same for everyone (see sharedReads.js).
 * - `prepare(ctx)`: slow outside work, done before any transaction; its result is `ctx.prepared`.
 * - `handle(ctx)`: returns the reply. In a write, `ctx.db` is one transaction.
 * - `skipIdempotency`: the reply is never stored for retries.
 * - `transaction: false`: a write that must keep its changes even when it refuses, or makes none.
 */
export async function executeAction(action, services, { idempotencyKey, ...call }) {
  const { db } = services;
  // An object literal that starts with a spread gets a new hidden class on each call in Node 20.
  const ctx = Object.assign({}, services, call, {
    params: readIds(call.params),
    query: action.query && validate(action.query, call.query, call.language),
    body: action.body && validate(action.body, call.body ?? {}, call.language),
  });
  const isWrite = action.transaction ?? action.method !== 'get';

  let attempt;
  if (isWrite && idempotencyKey && ctx.user && !action.skipIdempotency) {
    const file = call.file && digest(call.file.buffer);
    const content = [action.method, action.path, ctx.params, ctx.body, file];
    attempt = describeAttempt(ctx.user.id, idempotencyKey, content);
    const earlier = await findStoredResponse(db, attempt);
    if (earlier) return earlier.reply;
  }

  if (action.rate) await services.rateLimits.consumeQuota(action.rate, ctx.user.id);
  if (action.prepare) ctx.prepared = await action.prepare(ctx);
  if (!isWrite) return action.handle(ctx);

  return db.transaction((transaction) => {
    const write = () => action.handle({ ...ctx, db: transaction });
    return attempt ? writeOnce(transaction, attempt, write) : write();
  });
}
