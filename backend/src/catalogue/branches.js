import { LIMITS } from '@askaround/common/limits';
import { ApiError } from '../core/apiError.js';
import { BRANCH } from './nearest.js';
import { lockBusinessOf, requireOwner } from './owners.js';
import { sellEverythingAt, sellNothingAt } from './branchAvailability.js';
import { updateRow } from './sql.js';

export async function readBranch(db, branchId) {
  const branch = await db.row(`SELECT ${BRANCH} FROM branches WHERE id = $1`, [branchId]);
  if (!branch) throw new ApiError('not_found');
  return branch;
}

// The lowest free slot, which keeps each product's bits short.
async function freeSlot(db, businessId) {
  const limit = LIMITS.branchesPerBusiness;
  const { slots } = await db.row(
    'SELECT ARRAY(SELECT slot FROM branches WHERE business_id = $1 ORDER BY slot) AS slots',
    [businessId],
  );
  if (slots.length >= limit) throw new ApiError('too_many_branches', { limit });
  const gap = slots.findIndex((slot, index) => slot !== index);
  return gap === -1 ? slots.length : gap;
}

export async function addBranch(ctx, businessId, { name, lat, lng, address, hours, wholeRange }) {
  const { db } = ctx;
  await requireOwner(ctx, businessId, { lock: true });
  const slot = await freeSlot(db, businessId);
  const branch = await db.row(
    `INSERT INTO branches (business_id, slot, name, lat, lng, address, hours)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING ${BRANCH}`,
    [businessId, slot, name, lat, lng, address, hours],
  );
  if (wholeRange) await sellEverythingAt(db, { businessId, slot });
  return branch;
}

export async function updateBranch(ctx, branchId, { name, lat, lng, address, hours }) {
  await lockBusinessOf(ctx, 'branches', branchId);
  await updateRow(ctx.db, 'branches', branchId, { name, lat, lng, address, hours });
  return readBranch(ctx.db, branchId);
}

export async function removeBranch(ctx, branchId) {
  const { db } = ctx;
  await lockBusinessOf(ctx, 'branches', branchId);
  const branch = await db.row('SELECT business_id, slot FROM branches WHERE id = $1', [branchId]);
  if (!branch) throw new ApiError('not_found');
  await sellNothingAt(db, branch);
  return db.row(`DELETE FROM branches WHERE id = $1 RETURNING ${BRANCH}`, [branchId]);
}
