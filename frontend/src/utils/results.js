import { COUNT_CAP } from '@askaround/common/searchConstants';

// Rows that release 1.0.0 saved on the device have no `kind`.
export const isItem = (row) => 'title' in row;

export const formatCappedCount = (count) => (count >= COUNT_CAP ? `${COUNT_CAP}+` : String(count));

/** A row's branch name, or its address when the branch has the same name as its business. */
export const getBranchLabel = ({ branch, business }) =>
  branch.name.toLowerCase() === business.name.toLowerCase() ? branch.address : branch.name;

/** Joins the truthy `facts` with a middle dot. */
export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');

/** The screen name and params that a search row opens, on the branch that the row shows. */
export const getRowRoute = (row) =>
  isItem(row)
    ? ['Product', { productId: row.id, branchId: row.branch.id }]
    : ['Business', { businessId: row.id, branchId: row.branch.id }];
