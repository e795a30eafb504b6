import { useEffect, useEffectEvent, useState } from 'react';
import { findPosition } from '../services/findPosition';
import { useServices } from './useServices';

/** For a "use my position" button. Nothing is reported after `cancel` or unmounting. */
export function useLocate(onReport, { precise = false } = {}) {
  const { position: service } = useServices();
  const [attempt, setAttempt] = useState(null);
  const [answered, setAnswered] = useState(null);

  const receive = useEffectEvent((report) => {
    setAnswered(attempt);
    onReport(report);
  });

  useEffect(() => {
    if (attempt) return findPosition(service, { ask: true, precise }, (report) => receive(report));
  }, [service, attempt, precise]);

  return {
    busy: attempt !== null && attempt !== answered,
    start: () => setAttempt(Symbol()),
    cancel: () => setAttempt(null),
  };
}
