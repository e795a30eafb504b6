import { TIMEOUT_MS } from '@askaround/common/limits';
import { withTimeout } from '../utils/withTimeout';

const LAST_KNOWN_TIMEOUT_MS = 250;

/**
 * Calls `service.locate(options)` and reports `{fix, problem}` within `TIMEOUT_MS.position`. A
 * report with both holds the last known fix. A late result is reported too, unless the returned
 * function has been called.
 */
export function findPosition(service, options, onReport) {
  let isCancelled = false;

  function sendReport(report) {
    if (!isCancelled) onReport(report);
  }

  async function reportLastKnown(problem) {
    sendReport({ problem, fix: await withTimeout(service.lastKnown(), LAST_KNOWN_TIMEOUT_MS) });
  }

  async function requestFix() {
    const pending = service.locate(options);
    if (!(await withTimeout(pending, TIMEOUT_MS.position))) await reportLastKnown('slow');
    const result = await pending;
    if (result.problem === 'unavailable') await reportLastKnown(result.problem);
    else sendReport(result);
  }

  requestFix();
  return () => {
    isCancelled = true;
  };
}
