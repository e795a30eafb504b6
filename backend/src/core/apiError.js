import { isOutage } from './database.js';
import { API_ERRORS } from './errors/index.js';

const FOREIGN_KEY_VIOLATION = '23503';

/**
 * An error that the caller sees. `values` fill the `{placeholders}` in the message of `code`, and
 * `field` names the form field that shows it.
 */
export class ApiError extends Error {
  constructor(code, values = {}, { field, fields, retryAfter, cause } = {}) {
    super(code, { cause });
    const { status } = API_ERRORS[code];
    Object.assign(this, { code, status, values, field, fields, retryAfter });
  }
}

function getErrorCode(error) {
  if (isOutage(error)) return 'unavailable';
  // A row that the write references was deleted concurrently.
  return error.code === FOREIGN_KEY_VIOLATION ? 'not_found' : 'server_fault';
}

/** Converts any error to `{status, retryAfter, error}`, and logs those that the server caused. */
export function toErrorResponse(thrown, language, log) {
  const apiError =
    thrown instanceof ApiError ? thrown : new ApiError(getErrorCode(thrown), {}, { cause: thrown });
  const { code, status, values, field, retryAfter, cause } = apiError;
  if (cause) log[status === 500 ? 'error' : 'warn']({ err: cause }, code);

  const message = API_ERRORS[code][language].replace(/\{(\w+)\}/g, (_, name) =>
    values[name].toLocaleString(language),
  );
  const fields = field ? { [field]: message } : apiError.fields;
  return { status, retryAfter, error: { code, message, fields } };
}
