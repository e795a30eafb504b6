import { usePositionTracking } from '../hooks/usePositionTracking';
import { useProfileSync } from '../hooks/useProfileSync';

/** What goes on for as long as someone is signed in, whichever screen is open. */
export function BackgroundWork() {
  useProfileSync();
  usePositionTracking();
  return null;
}
