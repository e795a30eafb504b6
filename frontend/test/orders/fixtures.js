const BUSINESS = { id: 'b1', name: 'Ember Kitchen', verified: true };
export const BRANCH = { id: 'br1', name: 'Sabo branch', address: '7 Herbert Way', hours: '' };
export const ITEM = {
  title: 'Jollof tray',
  category: 'food',
  currency: 'NGN',
  business: BUSINESS,
  branch: BRANCH,
};

/** An order that passes through `holders` in turn, of which "me" is the reader. */
export function createOrder(holders, confirmed = 0) {
  const legs = holders.slice(1).map((toUserId, index) => ({
    id: `leg${index + 1}`,
    seq: index + 1,
    fromUserId: holders[index],
    toUserId,
    toName: toUserId,
    confirmedAt: index < confirmed ? '2027-03-01T12:00:00Z' : null,
  }));
  const status = { 0: 'placed', [legs.length]: 'delivered' }[confirmed] ?? 'in_transit';
  return {
    ...ITEM,
    id: 'o1',
    number: 1042,
    role: { 0: 'owner', [legs.length]: 'buyer' }[holders.indexOf('me')] ?? 'courier',
    status,
    isOpen: status !== 'delivered',
    buyerCanCancelAt: status === 'in_transit' ? '2099-03-02T12:00:00Z' : null,
    note: '',
    businessId: BUSINESS.id,
    buyerId: holders.at(-1),
    buyer: { id: holders.at(-1) },
    quantity: 1,
    total: 150_000,
    createdAt: '2027-03-01T10:00:00Z',
    legs,
  };
}

export const createMember = (name) => ({
  id: name,
  userId: name,
  name,
  email: `${name}@example.test`,
  status: 'accepted',
  businessId: BUSINESS.id,
  businessName: BUSINESS.name,
});
