import { useEffect, useEffectEvent, useState } from 'react';
import { findPosition } from '../services/findPosition';
import { useServices } from './useServices';

/** For a "use my position" button. Nothing is reported after `cancel` or unmounting. */
export function useLocate(onReport, { precise = false } = {}) {
  const { position: service } = useServices();
  const [attempt, setAttempt] = useState(null);
  const [settledAttempt, setSettledAttempt] = useState(null);

  const handleReport = useEffectEvent((report) => {
    setSettledAttempt(attempt);
    onReport(report);
  });

  useEffect(() => {
    if (!attempt) return;
    const options = { ask: true, isUserAction: true, precise };
    return findPosition(service, options, (report) => handleReport(report));
  }, [service, attempt, precise]);

  return {
    busy: attempt !== null && attempt !== settledAttempt,
    start: () => setAttempt(Symbol()),
    cancel: () => setAttempt(null),
  };
}
