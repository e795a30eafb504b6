import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { createClient } from '@askaround/test/helpers/client.js';
import { restoreRelease } from '@askaround/test/helpers/releaseFixture.js';
import { createSandbox } from '@askaround/test/helpers/sandbox.js';
import { openDatabase } from '../../src/core/database.js';
import { findCellCentre } from '../../src/demand/reach.js';

const sandbox = await createSandbox();
const release = await restoreRelease('1.0.0', sandbox.env);
const releasedDb = openDatabase(sandbox.env.DATABASE_URL);
const releasedPositions = await releasedDb.rows('SELECT lat, lng FROM requests ORDER BY seq');
const cancelledOrder = await releasedDb.row(
  `UPDATE orders SET status = 'cancelled' FROM offers WHERE offers.id = offer_id RETURNING request_id`,
);
await releasedDb.close();

const api = await startTestApi({ sandbox });
after(api.close);
const [buyer, owner] = ['buyer', 'owner'].map((role) =>
  createClient(api.url, release.tokens[role]),
);

test('a request from release 1.0.0 is measured from the centre of its cell', async () => {
  const centres = await Promise.all(
    releasedPositions.map((position) => findCellCentre(api.db, position)),
  );
  assert.notDeepEqual(centres, releasedPositions);
  assert.deepEqual(await api.db.rows('SELECT lat, lng FROM requests ORDER BY seq'), centres);
});

test('a request whose order was cancelled in release 1.0.0 can be reopened', async () => {
  const { status } = await buyer.post(`/requests/${cancelledOrder.requestId}/reopen`);
  assert.equal(status, 'open');
});

test('waiting orders and unread matches from release 1.0.0 become notifications', async () => {
  const { items } = await owner.get('/notifications');
  const carriedOver = items.filter(({ subjectId }) => subjectId !== release.unmatchedRequestId);
  assert.deepEqual(
    new Set(carriedOver.map(({ kind }) => kind)),
    new Set(['order_placed', 'request_matched']),
  );
});
