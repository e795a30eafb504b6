import { COUNT_CAP } from '@askaround/common/searchConstants';

export const isItem = (row) => 'title' in row;

export const countText = (count) => (count >= COUNT_CAP ? `${COUNT_CAP}+` : String(count));

/** Where a row is sold. A branch that is named like its business is told apart by its address. */
export const placeOf = ({ branch, business }) =>
  branch.name.toLowerCase() === business.name.toLowerCase() ? branch.address : branch.name;

/** Short facts on one line, leaving out those that are missing. */
export const dotted = (...facts) => facts.filter(Boolean).join(' · ');

/** The screen and params that a search row opens, on the branch that the row shows. */
export const destinationOf = (row) =>
  isItem(row)
    ? ['Product', { productId: row.id, branchId: row.branch.id }]
    : ['Business', { businessId: row.id, branchId: row.branch.id }];
