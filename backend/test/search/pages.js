import { loadShops, shop } from '@askaround/test/helpers/catalogue.js';

/** Every page of a search. `between(pageNumber)` runs after each, and may change parameters. */
export async function readPages(readPage, query, between = () => {}) {
  const pages = [await readPage(query)];
  while (pages.at(-1).nextCursor) {
    const changes = await between(pages.length);
    pages.push(await readPage({ ...query, ...changes, cursor: pages.at(-1).nextCursor }));
  }
  return pages;
}

export const listRows = (pages) => pages.flatMap((page) => page.items);
export const listTitles = (page) => page.items.map((row) => row.title ?? row.business.name);
export const times = (length, make) => Array.from({ length }, (_, index) => make(index));

let townsUsed = 0;

/**
 * Loads shops, each given as the arguments of `shop`, far from every other test's, so that tests
 * can share a database. Returns them with a `search` from the middle of them.
 */
export async function openTown(api, buyer, describe, position) {
  townsUsed += 1;
  const from = position ?? { lat: 20, lng: -170 + 3 * townsUsed };
  const plans = typeof describe === 'function' ? describe(from) : describe;
  const shops = await loadShops(
    api,
    plans.map(([name, given]) => shop(name, { from, ...given })),
  );
  return { from, shops, search: (query) => buyer.get('/search', { ...from, ...query }) };
}
