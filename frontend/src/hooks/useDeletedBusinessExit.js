import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useBusinessNearQuery } from '../services/searchApi';
import { switchedTo } from '../store/sessionSlice';
import { useBusinessId } from './useSession';

/** Switches back to buying when the current business has been deleted, as on another device. */
export function useDeletedBusinessExit() {
  const dispatch = useDispatch();
  const businessId = useBusinessId();
  const { error } = useBusinessNearQuery({ businessId }, { skip: !businessId });
  const isDeleted = error?.code === 'not_found';
  useEffect(() => {
    if (isDeleted) dispatch(switchedTo(null));
  }, [dispatch, isDeleted]);
}
