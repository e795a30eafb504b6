/**
 * Runs `write`, which may insert or update thousands of products, in the caller's transaction.
 * Each new row version adds an index entry for every word of its description. Collecting those in
 * GIN's pending list is several times faster, and it is then emptied because searches scan it.
 */
export async function runWithBatchedIndexing(db, write) {
  await db.rows(`SET LOCAL gin_pending_list_limit = '8MB'`);
  await write();
  await db.rows(`SELECT gin_clean_pending_list(to_regclass('products_description_terms'))`);
}
