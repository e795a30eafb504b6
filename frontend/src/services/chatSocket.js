import { TIMEOUT_MS } from '@askaround/common/limits';
import { i18n } from './i18n';

const RETRY_DELAY_SECONDS = 3;

// 401 is included, because the same user may sign in again.
const isRetryable = ({ status }) => status >= 500 || status === 429 || status === 401;

/** Emits an event and resolves to its acknowledgement. Rejects with `{code, message, canRetry}`. */
export async function emitWithAck(socket, event, payload) {
  const unreachable = {
    error: { code: 'unreachable', message: i18n.t('common.unreachable'), status: 503 },
  };
  // While disconnected, Socket.IO would buffer the event and send it later by itself.
  const { error, ...response } = socket.connected
    ? await socket
        .timeout(TIMEOUT_MS.api)
        .emitWithAck(event, payload)
        .catch(() => unreachable)
    : unreachable;
  if (error) throw Object.assign(new Error(), error, { canRetry: isRetryable(error) });
  return response;
}

/**
 * Repeats `sendRequest` while `socket` is connected, until it resolves or rejects
 * without `canRetry`. Then calls `onSettled` with the response or `{error}`. Returns `cancel`.
 */
export function retryUntilSettled(socket, sendRequest, onSettled) {
  let timer;
  let isInFlight = false;
  let isCancelled = false;

  function cancel() {
    isCancelled = true;
    clearTimeout(timer);
    socket.off('connect', attemptRequest);
  }

  async function attemptRequest() {
    if (isInFlight || !socket.connected) return;
    clearTimeout(timer);
    isInFlight = true;
    const result = await sendRequest().catch((error) => ({ error }));
    isInFlight = false;
    if (isCancelled) return;
    if (result.error?.canRetry) {
      timer = setTimeout(attemptRequest, (result.error.retryAfter || RETRY_DELAY_SECONDS) * 1000);
    } else {
      cancel();
      onSettled(result);
    }
  }

  socket.on('connect', attemptRequest);
  attemptRequest();
  return cancel;
}

/** `emitWithAck` under `retryUntilSettled`. */
export const emitWithRetry = (socket, event, payload, onSettled) =>
  retryUntilSettled(socket, () => emitWithAck(socket, event, payload), onSettled);
