import { useState } from 'react';

/** True from the first render in which `condition` is true. */
export function useLatch(condition) {
  const [isLatched, setLatched] = useState(condition);
  if (condition && !isLatched) setLatched(true);
  return isLatched;
}
