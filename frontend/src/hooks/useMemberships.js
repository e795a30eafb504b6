import partition from 'lodash/partition';
import { useMembershipsInfiniteQuery } from '../services/ordersApi';
import { itemsOf } from '../utils/pages';

/** The `invitations` that await the person's answer, and whether they carry for any business. */
export function useMemberships() {
  const { data } = useMembershipsInfiniteQuery();
  const [invitations, accepted] = partition(itemsOf(data), { status: 'invited' });
  return { invitations, isCourier: accepted.length > 0 };
}
