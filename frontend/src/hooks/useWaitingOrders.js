import { LIMITS } from '@askaround/common/limits';
import { skipToken } from '@reduxjs/toolkit/query';
import { useOrdersInfiniteQuery } from '../services/ordersApi';
import { itemsOf } from '../utils/pages';
import { useMemberships } from './useMemberships';
import { useBusinessId, useMe } from './useSession';

/** How many orders the person has yet to hand on as a courier. */
export function useDueDeliveries() {
  const { id } = useMe();
  const { isCourier } = useMemberships();
  const { currentData } = useOrdersInfiniteQuery(isCourier ? { role: 'courier' } : skipToken);
  const isAhead = (leg) => leg.fromUserId === id && !leg.confirmedAt;
  return itemsOf(currentData).filter(({ isOpen, legs }) => isOpen && legs.some(isAhead)).length;
}

/** What waits under Orders: invitations, deliveries, and the business's orders not yet sent off. */
export function useWaitingOrders() {
  const businessId = useBusinessId();
  const { invitations } = useMemberships();
  const deliveries = useDueDeliveries();
  const { currentData } = useOrdersInfiniteQuery(
    businessId ? { businessId, status: 'placed', limit: LIMITS.pageRows } : skipToken,
  );
  return invitations.length + deliveries + itemsOf(currentData).length;
}
