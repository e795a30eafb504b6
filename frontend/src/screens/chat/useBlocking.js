import { useAction } from '../../hooks/useAction';
import { useSetBlockedMutation } from '../../services/chatApi';

/**
 * `action.run({blocked, cancelOrders})` blocks or unblocks the other participant.
 * `cancellableOrderCount` is the number of orders that `cancelOrders` would cancel.
 */
export function useBlocking({ id, side, placedOrderCount = 0 }, onDone) {
  const [setBlocked] = useSetBlockedMutation();
  const action = useAction(async (options) => {
    await setBlocked({ id, ...options }).unwrap();
    onDone?.();
  });
  return { action, cancellableOrderCount: side === 'business' ? placedOrderCount : 0 };
}
