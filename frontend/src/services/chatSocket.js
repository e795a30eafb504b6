import { TIMEOUT_MS } from '@askaround/common/limits';
import { i18n } from './i18n';

const RETRY_SECONDS = 3;

// An ended session is among these, because the same person may sign in again.
const mayPass = ({ status }) => status >= 500 || status === 429 || status === 401;

/** Emits an event and returns its answer. It fails as a call does: `{code, message, canRetry}`. */
export async function ask(socket, event, payload) {
  const unreachable = { code: 'unreachable', message: i18n.t('common.unreachable'), status: 503 };
  const unanswered = () => ({ error: unreachable });
  // While offline, Socket.IO would hold the event and send it later by itself.
  const { error, ...answer } = socket.connected
    ? await socket.timeout(TIMEOUT_MS.api).emitWithAck(event, payload).catch(unanswered)
    : unanswered();
  if (error) throw Object.assign(new Error(), error, { canRetry: mayPass(error) });
  return answer;
}

/**
 * Repeats an event until the server takes it or refuses it for good, then calls `onOutcome` with
 * the answer or `{error}`. Returns a function that stops it.
 */
export function insist(socket, event, payload, onOutcome) {
  let timer;
  let isOver = false;

  function stop() {
    isOver = true;
    clearTimeout(timer);
    socket.off('connect', attempt);
  }

  async function attempt() {
    const outcome = await ask(socket, event, payload).catch((error) => ({ error }));
    if (isOver) return;
    if (outcome.error?.canRetry) {
      clearTimeout(timer);
      timer = setTimeout(attempt, (outcome.error.retryAfter || RETRY_SECONDS) * 1000);
    } else {
      stop();
      onOutcome(outcome);
    }
  }

  socket.on('connect', attempt);
  attempt();
  return stop;
}
