import { after } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { loadShops, ORIGIN, shop } from '@askaround/test/helpers/catalogue.js';

export const getRowName = (row) => row.title ?? row.business.name;

export const listRowNames = (page) => page.items.map(getRowName);

/** A shop of goods, `metres` from the buyer. */
export const createShop = (metres, products, { name = `Seller ${metres}`, ...given } = {}) =>
  shop(name, { branches: [metres], products, categories: ['stuffs'], ...given });

export async function startSearchApi(options) {
  const api = await startTestApi(options);
  after(api.close);
  const buyer = await api.signIn();
  const search = (q, params) => buyer.get('/search', { ...ORIGIN, q, ...params });

  return {
    api,
    search,

    /** The vocabulary spans the whole catalogue, so each test starts from an empty one. */
    async replaceCatalogue(...shops) {
      await api.db.rows('DELETE FROM businesses');
      return loadShops(api, ...shops);
    },

    /** The names of the `matches` and the `related` rows of a search whose levels fit a page. */
    async listResults(q, params) {
      const pages = [await search(q, params)];
      while (pages.at(-1).relatedCursor) {
        pages.push(await search(q, { ...params, cursor: pages.at(-1).relatedCursor }));
      }
      const rows = pages.flatMap((page) => page.items);
      return {
        matches: rows.filter((row) => !row.related).map(getRowName),
        related: rows.filter((row) => row.related).map(getRowName),
      };
    },
  };
}
