/** Everyone who holds an order in turn, as `{userId, name, role, receivedAt}`. */
export function stopsOf({ legs, business }) {
  const receivers = legs.map((leg) => ({
    userId: leg.toUserId,
    name: leg.toName,
    role: leg === legs.at(-1) ? 'buyer' : 'courier',
    receivedAt: leg.confirmedAt,
  }));
  return [{ userId: legs[0].fromUserId, name: business?.name, role: 'owner' }, ...receivers];
}

/** The leg that is due, whose sender has the order now. A finished order has none. */
export const currentLegOf = (order) =>
  order.isOpen ? order.legs.find((leg) => !leg.confirmedAt) : undefined;

/** What this person does to move the order on: "show" their code, "scan" one, or nothing. */
export function turnOf(order, userId) {
  const leg = currentLegOf(order);
  return leg && { [leg.fromUserId]: 'show', [leg.toUserId]: 'scan' }[userId];
}

export const mayCancel = ({ role, status, isOpen }) =>
  (role === 'owner' && isOpen) || (role === 'buyer' && status === 'placed');
