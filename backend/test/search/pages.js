/** Every page of a search. `between(pageNumber)` runs after each, and may return changed parameters. */
export async function readPages(readPage, query, between = () => {}) {
  const pages = [await readPage(query)];
  while (pages.at(-1).nextCursor) {
    const changes = await between(pages.length);
    pages.push(await readPage({ ...query, ...changes, cursor: pages.at(-1).nextCursor }));
  }
  return pages;
}

export const rowsOf = (pages) => pages.flatMap((page) => page.items);

let placesUsed = 0;

/** A position far from every other test's, so that tests can share a database. */
export function newPlace() {
  placesUsed += 1;
  return { lat: 10 + 3 * (placesUsed % 12), lng: -170 + 5 * Math.floor(placesUsed / 12) };
}
