import {
  buildBranchTerms,
  buildBusinessTerms,
  buildProductTerms,
} from '../src/catalogue/terms/index.js';

const BATCH_ROWS = 5000;

const BACKFILLS = [
  {
    select: 'SELECT id, title, description, category FROM products',
    buildColumns: buildProductTerms,
    update: `
      UPDATE products SET title_terms = "titleTerms", description_terms = "descriptionTerms"
      FROM json_to_recordset($1)
        AS batch (id uuid, "titleTerms" tsvector, "descriptionTerms" tsvector)
      WHERE products.id = batch.id`,
  },
  {
    select: 'SELECT id, name, description, categories FROM businesses',
    buildColumns: (business) => ({ terms: buildBusinessTerms(business) }),
    update: `
      UPDATE businesses SET terms = batch.terms
      FROM json_to_recordset($1) AS batch (id uuid, terms tsvector) WHERE businesses.id = batch.id`,
  },
  {
    select: 'SELECT id, name, address FROM branches',
    buildColumns: (branch) => ({ terms: buildBranchTerms(branch) }),
    update: `
      UPDATE branches SET terms = batch.terms
      FROM json_to_recordset($1) AS batch (id uuid, terms tsvector) WHERE branches.id = batch.id`,
  },
];

export async function up({ db }) {
  for (const { select, buildColumns, update } of BACKFILLS) {
    await db.query(`DECLARE backfill CURSOR FOR ${select}`);
    let rows;
    do {
      rows = await db.select(`FETCH ${BATCH_ROWS} FROM backfill`);
      const batch = rows.map((row) => ({ id: row.id, ...buildColumns(row) }));
      await db.query(update, [JSON.stringify(batch)]);
    } while (rows.length === BATCH_ROWS);
    await db.query('CLOSE backfill');
  }
}
