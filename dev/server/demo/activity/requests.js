import { pointAt } from '@askaround/common/distance';
import { draw } from '../drawings/index.js';
import { IKEJA, naira } from '../market/builders.js';

const PLUMBERS = [
  ['Fixwell Repairs', 'Emergency plumber', 8500, 'We can be there by two. Washers included.'],
  ['Pipeworks Plumbing', 'Leaking tap repair', 6500, 'Tomorrow morning. Parts are extra.'],
  ['Handy Musa', 'Handyman, half a day', 7000, 'I can check your other taps while I am there.'],
];

const ask = (person, category, text, more) =>
  person.post('/requests', { category, text, ...IKEJA, ...more });

const raise = (person, { id }) => person.post('/credits/spend', { kind: 'raise', requestId: id });

/** The buyer's requests, one with offers to compare, and some demand for Ember Kitchen's feed. */
export async function addRequests({ buyer, neighbour, seller }) {
  const [office, school] = [pointAt(IKEJA, 2600, 20), pointAt(IKEJA, 4200, 210)];
  await ask(neighbour, 'food', 'Weekday lunch for an office of twelve, delivered by one', {
    ...office,
    expiryDays: 30,
  });
  await ask(neighbour, 'food', 'Small chops platter with samosas', {
    ...school,
    budget: naira(10_000),
    expiryDays: 14,
  });
  const party = await ask(buyer, 'food', 'Party jollof rice and chicken for forty', {
    budget: naira(95_000),
    expiryDays: 30,
  });
  await raise(buyer, party);
  await raise(buyer, await ask(buyer, 'bulk', '20 bags of cement, delivered', { expiryDays: 21 }));

  const tap = await ask(buyer, 'services', 'Plumber for a leaking tap', {
    budget: naira(9000),
    photos: [await buyer.upload('request', await draw('tap', 2))],
  });
  for (const [name, title, price, note] of PLUMBERS) {
    const { id, owner, item } = await seller(name);
    const offer = { productId: item(title).id, price: naira(price), note };
    await owner.post('/offers', { requestId: tap.id, businessId: id, ...offer });
  }
}
