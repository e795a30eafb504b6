import { useDispatch } from 'react-redux';
import { useEndSessionMutation } from '../services/accountApi';
import { signedOut } from '../store/sessionSlice';
import { useAction } from './useAction';

/** The device forgets the session even when the server can't be told. */
export function useSignOut() {
  const dispatch = useDispatch();
  const [endSession] = useEndSessionMutation();
  return useAction(() => endSession().then(() => dispatch(signedOut())));
}
