import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

export const SETTLE_DELAY_MS = 2500;

/**
 * Whether `query` is what the buyer meant, as opposed to a pause in typing: it is blank, the one
 * that the screen opened with, the latest in the search history, or unchanged for SETTLE_DELAY_MS.
 */
export function useIsQuerySettled(query) {
  const [settledQuery, setSettledQuery] = useState(query);
  const isLatestInHistory = useSelector(({ searchHistory }) => searchHistory.recent[0] === query);
  useEffect(() => {
    const timer = setTimeout(() => setSettledQuery(query), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query]);
  return !query || query === settledQuery || isLatestInHistory;
}
