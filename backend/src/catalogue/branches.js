import { LIMITS } from '@askaround/common/limits';
import { ApiError } from '../core/apiError.js';
import { addSlotToProducts, removeSlotFromProducts } from './branchAvailability.js';
import { toBranchColumns } from './branchColumns.js';
import { BRANCH_COLUMNS, toBranchView } from './branchView.js';
import { lockBusinessOf, requireOwner } from './owners.js';
import { insertRow, updateRow } from './sql.js';

export async function readBranch({ db, user }, branchId) {
  const row = await db.row(
    `SELECT ${BRANCH_COLUMNS}, business_id
     FROM branches JOIN businesses ON businesses.id = business_id
     WHERE branches.id = $1 AND (owner_id = $2 OR NOT businesses.hidden_by_staff)`,
    [branchId, user.id],
  );
  if (!row) throw new ApiError('not_found');
  return { ...toBranchView(row), businessId: row.businessId };
}

// The lowest free slot, which keeps each product's bit strings short.
async function findFreeSlot(db, businessId) {
  const limit = LIMITS.branchesPerBusiness;
  const { slots } = await db.row(
    'SELECT to_json(ARRAY(SELECT slot FROM branches WHERE business_id = $1 ORDER BY slot)) AS slots',
    [businessId],
  );
  if (slots.length >= limit) throw new ApiError('too_many_branches', { limit });
  const gap = slots.findIndex((slot, index) => slot !== index);
  return gap === -1 ? slots.length : gap;
}

const copyScheduleToOtherBranches = (db, branchId) =>
  db.rows(
    `UPDATE branches SET schedule = source.schedule, open_minutes = source.open_minutes
     FROM branches AS source
     WHERE source.id = $1 AND branches.business_id = source.business_id
       AND branches.schedule IS DISTINCT FROM source.schedule`,
    [branchId],
  );

export async function addBranch(ctx, businessId, { wholeRange, scheduleForAll, ...branch }) {
  const { db } = ctx;
  await requireOwner(ctx, businessId, { lock: true });
  const slot = await findFreeSlot(db, businessId);
  const columns = { business_id: businessId, slot, ...toBranchColumns(branch) };
  const branchId = await insertRow(db, 'branches', columns);
  if (wholeRange) await addSlotToProducts(db, { businessId, slot });
  if (scheduleForAll) await copyScheduleToOtherBranches(db, branchId);
  return readBranch(ctx, branchId);
}

export async function updateBranch(ctx, branchId, { scheduleForAll, ...changes }) {
  const { db } = ctx;
  await lockBusinessOf(ctx, 'branches', branchId);
  const { schedule, ...current } = await readBranch(ctx, branchId);
  // New `hours` replace the stored schedule, unless the change brings a schedule of its own.
  const branch = { ...current, ...(changes.hours === undefined && { schedule }), ...changes };
  await updateRow(db, 'branches', branchId, toBranchColumns(branch));
  if (scheduleForAll) await copyScheduleToOtherBranches(db, branchId);
  return readBranch(ctx, branchId);
}

export async function removeBranch(ctx, branchId) {
  const { db } = ctx;
  await lockBusinessOf(ctx, 'branches', branchId);
  const branch = await readBranch(ctx, branchId);
  const { slot } = await db.row('SELECT slot FROM branches WHERE id = $1', [branchId]);
  await removeSlotFromProducts(db, { businessId: branch.businessId, slot });
  await db.rows('DELETE FROM branches WHERE id = $1', [branchId]);
  return branch;
}
