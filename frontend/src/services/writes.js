import {
  selectUnconfirmedWrite,
  writeSettled,
  writeStarted,
} from '../store/unconfirmedWritesSlice';
import { sendRequest } from './httpClient';
import { i18n } from './i18n';
import { randomUUID } from './randomUuid';

// The Idempotency-Keys used since the user last changed screens.
const keysOnCurrentScreen = new Set();

/** After navigation, sending the same request again is a new write instead of a retry. */
export const endRetryWindow = () => keysOnCurrentScreen.clear();

/** The error of a write that the server may have committed has `isUnconfirmed` set. */
async function sendWithKey(request, key, queryApi) {
  const headers = { ...request.headers, 'Idempotency-Key': key };
  const { data, error } = await sendRequest({ ...request, headers }, queryApi);
  if (!error) return { data };
  return {
    error: { ...error, isUnconfirmed: error.code === 'unreachable' || error.status >= 500 },
  };
}

async function sendNewWrite({ request, subject, content }, queryApi) {
  const key = randomUUID();
  keysOnCurrentScreen.add(key);
  // Stored before it is sent, since the app may be closed before the response arrives.
  queryApi.dispatch(
    writeStarted({ subject, key, method: request.method, content, startedAt: Date.now() }),
  );
  const result = await sendWithKey(request, key, queryApi);
  if (!result.error?.isUnconfirmed) queryApi.dispatch(writeSettled(subject));
  return result;
}

async function retryWrite({ request, subject }, previous, queryApi) {
  const result = await sendWithKey(request, previous.key, queryApi);
  // After any error, the first attempt can still reach the server.
  if (!result.error) queryApi.dispatch(writeSettled(subject));
  return result;
}

async function replaceWrite(write, previous, queryApi) {
  // Settling may cancel the key even if its own response is lost.
  keysOnCurrentScreen.delete(previous.key);
  const body = { idempotencyKey: previous.key };
  const { data, error } = await sendRequest(
    { method: 'post', url: '/writes/settle', body },
    queryApi,
  );
  if (error) return { error };
  queryApi.dispatch(writeSettled(write.subject));

  // Other methods overwrite the previous write, but a second POST would add to it.
  if (data.committed && write.request.method === 'post') {
    const message = i18n.t('common.alreadyDone');
    return { error: { code: 'already_done', message, reply: data.reply } };
  }
  return sendNewWrite(write, queryApi);
}

function sendAfterPreviousWrite(write, queryApi) {
  const previous = selectUnconfirmedWrite(queryApi.getState(), write.subject);
  if (!previous) return sendNewWrite(write, queryApi);
  const isRetry = previous.content === write.content && keysOnCurrentScreen.has(previous.key);
  return (isRetry ? retryWrite : replaceWrite)(write, previous, queryApi);
}

/**
 * Sends a write so that a lost response neither duplicates nor drops it. Writes with the same
 * `subject` are alternatives to each other, and go out one at a time. After one whose outcome is
 * unknown, a retry reuses its Idempotency-Key, and any other write first settles that outcome.
 */
export async function sendWrite({ subject, ...request }, queryApi) {
  const write = {
    request,
    subject: subject ?? request.url,
    content: JSON.stringify([request.method, request.url, request.body]),
  };
  const { activeWrites } = queryApi.extra;
  while (activeWrites.has(write.subject)) await activeWrites.get(write.subject);

  const result = sendAfterPreviousWrite(write, queryApi).finally(() =>
    activeWrites.delete(write.subject),
  );
  activeWrites.set(write.subject, result);
  return result;
}
