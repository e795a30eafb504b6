import { newReferralCode } from '@askaround/backend/src/accounts/users.js';
import { runWithBatchedIndexing } from '@askaround/backend/src/catalogue/batchedIndexing.js';
import { toAvailabilityColumns } from '@askaround/backend/src/catalogue/branchAvailability.js';
import { toBranchColumns } from '@askaround/backend/src/catalogue/branchColumns.js';
import {
  buildBusinessTerms,
  buildProductTerms,
} from '@askaround/backend/src/catalogue/terms/index.js';

const BATCH_ROWS = 20_000;
const STATEMENT_TIMEOUT_MS = 3_600_000;

const INSERT_OWNERS = `
  INSERT INTO users (email, referral_code) SELECT * FROM unnest($1::text[], $2::text[])
  ON CONFLICT DO NOTHING`;

const INSERT_BUSINESSES = `
  INSERT INTO businesses
    (id, owner_id, name, description, categories, logo_url, verification, terms)
  SELECT * FROM json_to_recordset($1) AS given
    (id uuid, "ownerId" uuid, name text, description text, categories text[], "logoUrl" text,
     verification text, terms tsvector)`;

const INSERT_BRANCHES = `
  INSERT INTO branches
    (id, business_id, slot, lat, lng, name, address, phone, hours, schedule, open_minutes,
     time_zone, closed_until, terms)
  SELECT * FROM json_to_recordset($1) AS given
    (id uuid, "businessId" uuid, slot smallint, lat float8, lng float8, name text, address text,
     phone text, hours text, schedule jsonb, open_minutes int4multirange, time_zone text,
     closed_until date, terms tsvector)`;

const INSERT_PRODUCTS = `
  INSERT INTO products
    (id, business_id, price, stock, active, category, sold_at, sold_out_at, title, description,
     photos, title_terms, description_terms, currency)
  SELECT *, $2 FROM json_to_recordset($1) AS given
    (id uuid, "businessId" uuid, price bigint, stock integer, active boolean, category text,
     sold_at varbit, sold_out_at varbit, title text, description text, photos text[],
     "titleTerms" tsvector, "descriptionTerms" tsvector)`;

const INSERT_BOOSTS = `
  INSERT INTO boosts (product_id, starts_at, ends_at)
  SELECT id, least(now(), "boostedUntil") - interval '1 day', "boostedUntil"
  FROM json_to_recordset($1) AS given (id uuid, "boostedUntil" timestamptz)`;

const countRows = (business) => 1 + business.branches.length + business.products.length;

async function* splitIntoBatches(businesses) {
  let [batch, rows] = [[], 0];
  for await (const business of businesses) {
    batch.push(business);
    rows += countRows(business);
    if (rows < BATCH_ROWS) continue;
    yield batch;
    [batch, rows] = [[], 0];
  }
  if (batch.length > 0) yield batch;
}

function toBranchBits(branches, branchIds) {
  if (!branchIds) return null;
  const chosenIds = new Set(branchIds);
  return branches.map((branch) => Number(chosenIds.has(branch.id))).join('');
}

async function findOrCreateOwners(db, emails) {
  await db.rows(INSERT_OWNERS, [emails, emails.map(newReferralCode)]);
  const owners = await db.rows('SELECT email, id FROM users WHERE email = ANY ($1)', [emails]);
  // Anyone still missing drew a referral code that was taken.
  if (owners.length < emails.length) return findOrCreateOwners(db, emails);
  return new Map(owners.map(({ email, id }) => [email, id]));
}

async function insertBatch(db, batch, currency) {
  const ownerIds = await findOrCreateOwners(db, [...new Set(batch.map((line) => line.ownerEmail))]);
  const businesses = batch.map(({ branches: _branches, products: _products, ...business }) => ({
    ...business,
    ownerId: ownerIds.get(business.ownerEmail),
    terms: buildBusinessTerms(business),
  }));
  const branches = batch.flatMap((business) =>
    business.branches.map((branch, slot) => ({
      ...toBranchColumns(branch),
      id: branch.id,
      slot,
      businessId: business.id,
    })),
  );
  const products = batch.flatMap((business) =>
    business.products.map(({ branchIds, soldOutBranchIds, ...product }) => ({
      photos: [],
      ...product,
      businessId: business.id,
      ...toAvailabilityColumns(
        toBranchBits(business.branches, branchIds),
        toBranchBits(business.branches, soldOutBranchIds),
      ),
      ...buildProductTerms(product),
    })),
  );
  const boosts = products.filter((product) => product.boostedUntil);

  await db.rows(INSERT_BUSINESSES, [JSON.stringify(businesses)]);
  await db.rows(INSERT_BRANCHES, [JSON.stringify(branches)]);
  await runWithBatchedIndexing(db, () =>
    db.rows(INSERT_PRODUCTS, [JSON.stringify(products), currency]),
  );
  await db.rows(INSERT_BOOSTS, [JSON.stringify(boosts)]);
  return { businesses: batch.length, branches: branches.length, products: products.length };
}

/**
 * Stores catalogue lines, given as any iterable or stream, in one transaction. Owners are found or
 * created by email. `onProgress` receives the counts so far, and `onStored` is called after the last
 * insert. Returns the totals.
 */
export const loadCatalogue = (database, businesses, { currency, onProgress, onStored }) =>
  database.transaction(async (db) => {
    await db.setStatementTimeout(STATEMENT_TIMEOUT_MS);
    const totals = { businesses: 0, branches: 0, products: 0 };
    for await (const batch of splitIntoBatches(businesses)) {
      const added = await insertBatch(db, batch, currency);
      for (const kind of Object.keys(totals)) totals[kind] += added[kind];
      onProgress?.(totals);
    }
    onStored?.();
    return totals;
  });
