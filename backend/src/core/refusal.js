import { isOutage } from './database.js';
import { REFUSALS } from './refusals/index.js';

const FOREIGN_KEY_VIOLATION = '23503';

class Refusal extends Error {}

/**
 * An error that the caller sees. `values` fill the `{names}` in its sentence, and `field` names
 * the form field that it belongs beside.
 */
export function refusal(code, values = {}, { field, fields, retryAfter, cause } = {}) {
  const { status } = REFUSALS[code];
  const details = { code, status, values, field, fields, retryAfter };
  return Object.assign(new Refusal(code, { cause }), details);
}

function codeOf(error) {
  if (isOutage(error)) return 'unavailable';
  // What the write refers to was deleted while it ran.
  return error.code === FOREIGN_KEY_VIOLATION ? 'not_found' : 'server_fault';
}

/** Turns any error into `{status, retryAfter, error}`, logging the ones that are our fault. */
export function explain(thrown, language, log) {
  const known = thrown instanceof Refusal ? thrown : refusal(codeOf(thrown), {}, { cause: thrown });
  const { code, status, values, field, retryAfter, cause } = known;
  if (cause) log[status === 500 ? 'error' : 'warn']({ err: cause }, code);

  const message = REFUSALS[code][language].replace(/\{(\w+)\}/g, (_, name) =>
    values[name].toLocaleString(language),
  );
  const fields = field ? { [field]: message } : known.fields;
  return { status, retryAfter, error: { code, message, fields } };
}
