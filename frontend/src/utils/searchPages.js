const isRelatedPage = (page) => Boolean(page.items[0]?.related);

/** The loaded rows that match the search, without the related ones that follow them. */
export const getMatches = (data) =>
  data?.pages.flatMap((page) => (isRelatedPage(page) ? [] : page.items)) ?? [];

export const hasRelatedRows = (data) => Boolean(data?.pages.some(isRelatedPage));

/** Whether the next page holds more matches, as opposed to related rows. */
export function hasMoreMatches({ pages }) {
  const lastPage = pages.at(-1);
  return !isRelatedPage(lastPage) && Boolean(lastPage.nextCursor);
}

/** `{distanceM, radiusKm}` of the nearest match beyond the radius, once all matches are loaded. */
export const getWiderMatch = (data) => data?.pages.find((page) => page.wider)?.wider;
