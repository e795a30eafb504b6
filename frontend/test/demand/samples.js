export const NOW = new Date(2027, 2, 1, 12);
const NEXT_WEEK = new Date(2027, 2, 8, 12).toISOString();

export const inMinutes = (minutes) => new Date(NOW.getTime() + minutes * 60_000).toISOString();

export const request = (given) => ({
  id: 'r1',
  category: 'food',
  text: 'Party jollof rice',
  photos: [],
  budget: null,
  currency: 'NGN',
  extras: {},
  status: 'open',
  raised: false,
  createdAt: NOW.toISOString(),
  expiresAt: NEXT_WEEK,
  offers: [],
  ...given,
});

/** A request as a business sees it. */
export const demand = (given) =>
  request({ businessId: 'b1', score: 0, distanceM: 1500, inReach: true, offer: null, ...given });

export const offer = (name, given) => ({
  id: name,
  category: 'food',
  title: '',
  note: '',
  price: 500_000,
  currency: 'NGN',
  termMonths: null,
  totalRepayable: null,
  status: 'sent',
  validUntil: NEXT_WEEK,
  distanceM: 1200,
  business: { id: name, name, verified: false },
  branch: { id: name, name: 'Main', address: '', hours: '', schedule: null, closedUntil: null },
  ...given,
});
