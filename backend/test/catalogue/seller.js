import { pointAt } from '@askaround/common/distance';
import { ORIGIN } from '@askaround/test/helpers/catalogue.js';

/** A new account with a business, which adds branches and products through the API. */
export async function newSeller(api, details) {
  const owner = await api.signIn();
  const business = await owner.post('/businesses', {
    name: 'Ember',
    categories: ['food'],
    ...details,
  });
  const path = `/businesses/${business.id}`;
  return {
    ...owner,
    business,
    path,
    addBranch: (metres, given) =>
      owner.post(`${path}/branches`, {
        name: `${metres} m`,
        ...pointAt(ORIGIN, metres, 0),
        ...given,
      }),
    addProduct: (title, given) =>
      owner.post(`${path}/products`, { title, category: 'food', price: 1000, ...given }),
    /** This business's rows in a search from the origin. */
    async search(query) {
      const { items } = await owner.get('/search', {
        ...ORIGIN,
        businessId: business.id,
        ...query,
      });
      return items;
    },
  };
}
