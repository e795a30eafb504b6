/** Every row loaded so far by a paged query. */
export const itemsOf = (data) => data?.pages.flatMap((page) => page.items) ?? [];
