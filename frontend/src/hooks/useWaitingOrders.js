import { LIMITS } from '@askaround/common/limits';
import { skipToken } from '@reduxjs/toolkit/query';
import { useOrdersInfiniteQuery } from '../services/ordersApi';
import { itemsOf } from '../utils/pages';
import { useMemberships } from './useMemberships';
import { useBusinessId } from './useSession';

/** How many things wait under Orders: invitations, and the business's orders not yet sent off. */
export function useWaitingOrders() {
  const businessId = useBusinessId();
  const { invitations } = useMemberships();
  const { currentData } = useOrdersInfiniteQuery(
    businessId ? { businessId, status: 'placed', limit: LIMITS.pageRows } : skipToken,
  );
  return invitations.length + itemsOf(currentData).length;
}
