// The server stops counting here.
const COUNT_CAP = 100;

export const isItem = (row) => 'title' in row;

export const countText = (count) => (count >= COUNT_CAP ? `${COUNT_CAP}+` : String(count));

/** The screen and params that a search row opens, on the branch that the row shows. */
export const destinationOf = (row) =>
  isItem(row)
    ? ['Product', { productId: row.id, branchId: row.branch.id }]
    : ['Business', { businessId: row.id, branchId: row.branch.id }];
