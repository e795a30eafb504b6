import { useRef, useState } from 'react';

const IDLE = { busy: false, error: null, args: [] };

/**
 * Tracks an action that the user started. `run` ignores a second tap and never rejects, and
 * `reset` clears the error.
 *
 * `retry` calls the current render's `action` with the arguments of the failed run. So arguments
 * only say which control was used (`run('cancel')`), and `action` reads whatever the user can still
 * change, such as a selected option, from its closure.
 */
export function useAction(action) {
  const [{ busy, error, args: lastArgs }, setState] = useState(IDLE);
  const isRunning = useRef(false);

  async function run(...args) {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ ...IDLE, busy: true });
    try {
      await action(...args);
      setState(IDLE);
    } catch (thrown) {
      // An action is never repeated automatically, even if it only ran a query.
      const failure = thrown.reloadsOnReconnect ? { ...thrown, reloadsOnReconnect: false } : thrown;
      setState({ busy: false, error: failure, args });
    } finally {
      isRunning.current = false;
    }
  }

  const reset = () => setState((state) => ({ ...state, error: null }));
  return { busy, error, run, retry: () => run(...lastArgs), reset };
}
