import { randomUUID } from 'node:crypto';
import { pointAt } from '@askaround/common/distance';
import { loadCatalogue } from '@askaround/dev-server/catalogue/loadCatalogue.js';

const DAY_MS = 86_400_000;

export const ORIGIN = { lat: 6.6018, lng: 3.3515 };

export const inDays = (days) => new Date(Date.now() + days * DAY_MS).toISOString();

/** A branch that lies `metres` from `from` along `bearing`, unless given its own `lat` and `lng`. */
export const branch = (metres = 100, { from = ORIGIN, bearing = 0, ...given } = {}) => ({
  id: randomUUID(),
  name: `${metres} m branch`,
  ...pointAt(from, metres, bearing),
  address: '1 Market Road',
  hours: '',
  ...given,
});

/** A product, which takes its shop's first category unless given one. */
export const product = (title = 'Item', { boosted = false, at, soldOutAt, ...given } = {}) => ({
  id: randomUUID(),
  title,
  description: '',
  price: 1000,
  stock: null,
  active: true,
  boostedUntil: boosted ? inDays(7) : null,
  ...(at && { branchIds: at.map(({ id }) => id) }),
  ...(soldOutAt && { soldOutBranchIds: soldOutAt.map(({ id }) => id) }),
  ...given,
});

/** A catalogue line. A number in `branches` is metres, and a string in `products` is a title. */
export function shop(
  name = 'Shop',
  { from, branches = [100], products = ['Item'], ...given } = {},
) {
  const { id = randomUUID(), categories = ['food'] } = given;
  return {
    id,
    name,
    description: '',
    categories,
    verification: 'none',
    ownerEmail: `${id}@example.test`,
    ...given,
    branches: branches.map((each) => (typeof each === 'number' ? branch(each, { from }) : each)),
    products: products.map((each) => ({
      category: categories[0],
      ...(typeof each === 'string' ? product(each) : each),
    })),
  };
}

/** Loads shops, given one by one or in lists, into a test API's database and returns them. */
export async function loadShops({ db, settings }, ...given) {
  const shops = given.flat();
  await loadCatalogue(db, shops, { currency: settings.CURRENCY });
  return shops;
}
