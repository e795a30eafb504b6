import { useDispatch } from 'react-redux';
import { signedOut } from '../store/sessionSlice';
import { revocationQueued, revokeQueuedTokens } from '../store/tokensToRevokeSlice';
import { useAction } from './useAction';
import { useToken } from './useSession';

/** Signs out on the device at once, and on the server when it is reachable. */
export function useSignOut() {
  const dispatch = useDispatch();
  const token = useToken();
  return useAction(() => {
    dispatch(revocationQueued(token));
    dispatch(signedOut());
    dispatch(revokeQueuedTokens());
  });
}
