import { useRef, useState } from 'react';

/**
 * Tracks something that the person asked for. `run` ignores a second tap and never rejects;
 * `retry` runs it again with the same arguments.
 */
export function useAction(perform) {
  const [state, setState] = useState({ busy: false, error: null, args: [] });
  const isRunning = useRef(false);

  async function run(...args) {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ busy: true, error: null, args });
    let error = null;
    try {
      await perform(...args);
    } catch (thrown) {
      error = thrown;
    }
    isRunning.current = false;
    setState({ busy: false, error, args });
  }

  return { busy: state.busy, error: state.error, run, retry: () => run(...state.args) };
}
