import { useProfileQuery } from '../services/accountApi';

/** What goes on for as long as someone is signed in, whichever screen is open. */
export function BackgroundWork() {
  useProfileQuery();
  return null;
}
