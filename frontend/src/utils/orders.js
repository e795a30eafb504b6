/** Every holder of an order in route order, as `{userId, name, role, receivedAt}`. */
export function getStops({ legs, business }) {
  const receivers = legs.map((leg) => ({
    userId: leg.toUserId,
    name: leg.toName,
    role: leg === legs.at(-1) ? 'buyer' : 'courier',
    receivedAt: leg.confirmedAt,
  }));
  return [{ userId: legs[0].fromUserId, name: business?.name, role: 'owner' }, ...receivers];
}

const findUnconfirmedLeg = ({ legs }) => legs.find((leg) => !leg.confirmedAt);

/** The next leg, whose sender holds the order. A finished order has none. */
export const getCurrentLeg = (order) => (order.isOpen ? findUnconfirmedLeg(order) : undefined);

/** The part of `userId` in the next handoff: "show" a code, "scan" one, or undefined. */
export function getHandoffAction(order, userId) {
  const leg = getCurrentLeg(order);
  return leg && { [leg.fromUserId]: 'show', [leg.toUserId]: 'scan' }[userId];
}

/** Whether `userId` is the courier who held the order when it was cancelled. */
export const isHoldingCancelledOrder = (order, userId) =>
  order.status === 'cancelled' &&
  order.role === 'courier' &&
  findUnconfirmedLeg(order).fromUserId === userId;
