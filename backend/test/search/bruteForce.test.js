import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { pointAt } from '@askaround/common/distance';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { bruteForce, findClosest, summarizeRow } from '@askaround/test/helpers/bruteForce.js';
import { readMatchLevels } from '@askaround/test/helpers/matchLevels.js';
import { searchPage } from '../../src/search/page.js';
import { readPages, listRows } from './pages.js';
import { checkRandomMarkets } from './randomMarkets.js';

const api = await startTestApi();
after(api.close);

const readPage = (query) => searchPage(api.searchDb, { language: 'en', currency: 'NGN', ...query });

/** The pages of each level that has rows, following `nextCursor` and then `relatedCursor`. */
async function readLevels(query, betweenPages) {
  const pages = await readPages(readPage, query, betweenPages);
  const cursor = pages.at(-1).relatedCursor;
  const laterLevels = cursor ? await readLevels({ ...query, cursor }) : [];
  return [pages, ...laterLevels.filter((levelPages) => listRows(levelPages).length > 0)];
}

async function assertBruteForceAgrees(levels, shops, query) {
  const { levels: matchLevels, levelById } = await readMatchLevels(api.db, query);
  const expected = matchLevels.map((_, level) =>
    bruteForce(shops, { ...query, levelById, level }).map((row) => ({
      ...row,
      related: level > 0,
    })),
  );
  const summarize = (row) => row && { ...summarizeRow(row), related: row.related };
  const firstLevel = expected.findIndex((rows) => rows.length > 0);
  const withRows = expected.filter(
    (rows, level) => rows.length > 0 && (!matchLevels[level].isFallback || level === firstLevel),
  );
  assert.deepEqual(
    levels.map((pages) => listRows(pages).map(summarize)),
    withRows.length > 0 ? withRows : [[]],
  );
  for (const pages of levels) {
    assert.equal(pages.length, Math.max(1, Math.ceil(listRows(pages).length / query.limit)));
  }

  const [matches] = expected;
  const [firstPages] = levels;
  assert.deepEqual(summarize(firstPages[0].closest), findClosest(withRows[0] ?? []));

  const outOfRange = bruteForce(shops, { ...query, levelById, radiusKm: 100 }).filter(
    (row) => row.distanceM > query.radiusKm * 1000,
  );
  const { wider } = firstPages.at(matches.length > 0 ? -1 : 0);
  assert.equal(wider?.distanceM, findClosest(outOfRange)?.distanceM);
}

for (const [path, textPathLimit] of Object.entries({ location: 0, text: 1e9 })) {
  test(`on the ${path} path, every page of every level agrees with brute force`, async () => {
    let searchesWithRelatedRows = 0;
    await checkRandomMarkets(
      api,
      { seed: 1, numRuns: 15, searchCount: 20 },
      async (shops, query) => {
        const levels = await readLevels({ ...query, textPathLimit });
        await assertBruteForceAgrees(levels, shops, query);
        if (levels.length > 1) searchesWithRelatedRows += 1;
      },
    );
    assert.ok(searchesWithRelatedRows > 20);
  });
}

test('pages do not change while the buyer moves and boosts end or start', () =>
  checkRandomMarkets(api, { seed: 2, numRuns: 25, searchCount: 1 }, async (shops, plan) => {
    const query = { ...plan, limit: 7, radiusKm: 25, businessId: undefined };
    const levels = await readLevels(query, async (page) => {
      await api.db.rows(
        `UPDATE boosts SET ends_at = now()
         WHERE ends_at > now() AND product_id IN (SELECT id FROM products WHERE seq % 5 = $1)`,
        [page],
      );
      await api.db.rows(
        `INSERT INTO boosts (product_id, starts_at, ends_at)
         SELECT id, now(), now() + interval '1 day' FROM products WHERE seq % 7 = $1`,
        [page],
      );
      return pointAt(query, 300 * page, 90);
    });
    await assertBruteForceAgrees(levels, shops, query);
  }));
