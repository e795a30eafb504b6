import { id } from '@askaround/common/schemas/fields';
import { inLanguage } from '@askaround/common/schemas/problems';
import { describeAttempt, findStoredResponse, writeOnce } from './idempotency.js';
import { ApiError } from './apiError.js';
import { digest } from './secrets.js';

const DEFAULT_WRITE_RATE = 'too_many_writes';

/** Parses `value` with `schema`, or throws `invalid_input` with a message for each invalid field. */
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

function parsePathIds(params = {}) {
  const ids = Object.entries(params).map(([name, value]) => [name, id.safeParse(value).data]);
  if (ids.some(([, value]) => !value)) throw new ApiError('not_found');
  return Object.fromEntries(ids);
}

const parseInput = (action, { params, query, body, language }) => ({
  params: parsePathIds(params),
  query: action.query && validate(action.query, query, language),
  body: action.body && validate(action.body, body ?? {}, language),
});

/** The error code of the per-user rate limit that applies to `action`, if any. */
export function getRateLimitCode({ rate, method, isPublic, rateLimitExemption }) {
  if (rate || method === 'get' || isPublic || rateLimitExemption) return rate;
  return DEFAULT_WRITE_RATE;
}

/** Authenticates `token` for `action`, and returns the `{user, usage}` for `executeAction`. */
export async function authenticateCall(action, { db, authenticate }, token) {
  const caller = await authenticate(db, token, getRateLimitCode(action));
  const { isSuspended, suspensionReason } = caller.user;
  if (isSuspended && !action.allowSuspended) {
    throw new ApiError('account_suspended', { reason: suspensionReason });
  }
  return caller;
}

/**
 * Runs one route or socket event. An action is plain data:
 *
 * - `method`, `path`: routes only. Every `:name` in a path is a UUID.
 * - `isPublic`: needs no session.
 * - `allowSuspended`: a suspended account may call it.
 * - `query`, `body`: zod schemas. The handler sees only their output.
 * - `rate`: the code of an error that declares a `rateLimit`, counted per user. A write defaults to
 *   `too_many_writes`. Invalid input and idempotent replays are not counted.
 * - `rateLimitExemption`: a sentence that says why a write has no per-user rate limit.
 * - `prepare(ctx)`: slow external work, done before any transaction; its result is `ctx.prepared`.
 * - `handle(ctx)`: returns the response body. In a write, `ctx.db` is one transaction.
 * - `skipIdempotency`: the response is never stored for retries.
 * - `transaction: false`: a write that must keep its changes even when it throws, or makes none.
 */
export async function executeAction(action, services, { idempotencyKey, usage, ...call }) {
  const { db, rateLimits, queueWrite } = services;
  const refundCall = () => usage && rateLimits.refundQuota(usage.code, call.user.id);

  let ctx;
  try {
    ctx = { ...services, ...call, ...parseInput(action, call) };
  } catch (error) {
    await refundCall();
    throw error;
  }
  const isWrite = action.transaction ?? action.method !== 'get';

  let attempt;
  if (isWrite && idempotencyKey && ctx.user && !action.skipIdempotency) {
    const file = call.file && digest(call.file.buffer);
    const content = [action.method, action.path, ctx.params, ctx.body, file];
    attempt = describeAttempt(ctx.user.id, idempotencyKey, content);
    const stored = await findStoredResponse(db, attempt);
    if (stored) {
      await refundCall();
      return stored.reply;
    }
  }

  if (usage) rateLimits.assertWithinLimit(usage);
  if (action.prepare) ctx.prepared = await action.prepare(ctx);
  if (!isWrite) return action.handle(ctx);

  const runTransaction = () =>
    db.transaction((transaction) => {
      const write = () => action.handle({ ...ctx, db: transaction });
      return attempt ? writeOnce(transaction, attempt, write) : write();
    });
  return queueWrite(ctx.user?.id ?? ctx.ip, runTransaction);
}
