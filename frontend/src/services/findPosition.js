import { TIMEOUT_MS } from '@askaround/common/limits';

const LAST_KNOWN_WAIT_MS = 250;

const within = (ms, promise) =>
  Promise.race([promise, new Promise((resolve) => setTimeout(resolve, ms))]);

/**
 * Asks the position service where the device is, and reports `{fix, problem}` within the waiting
 * limit. A report with both holds the last known fix. A slow answer is reported too when it comes,
 * unless the returned function has been called.
 */
export function findPosition(service, options, onReport) {
  let isWanted = true;
  const report = (outcome) => isWanted && onReport(outcome);

  async function fallBack(problem) {
    report({ problem, fix: await within(LAST_KNOWN_WAIT_MS, service.lastKnown()) });
  }

  async function find() {
    const answer = service.locate(options);
    if (!(await within(TIMEOUT_MS.position, answer))) await fallBack('slow');
    const outcome = await answer;
    if (outcome.problem === 'unavailable') await fallBack(outcome.problem);
    else report(outcome);
  }

  find();
  return () => {
    isWanted = false;
  };
}
