import { skipToken } from '@reduxjs/toolkit/query';
import { useUnreadDemandQuery } from '../services/demandApi';
import { useBusinessId, useMe } from './useSession';

/** How many matches the current business has not looked at. */
export function useUnreadDemand() {
  const businessId = useBusinessId();
  const { badge } = useMe().notifications;
  const { currentData } = useUnreadDemandQuery(businessId && badge ? businessId : skipToken);
  return currentData?.unread ?? 0;
}
