import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { unlockAbandonedJobs } from '@askaround/backend/src/core/jobs.js';
import { startTestApi } from '../helpers/api.js';
import { ORIGIN } from '../helpers/catalogue.js';
import { joinThread } from '../helpers/chat.js';
import { createClient } from '../helpers/client.js';
import { topUp } from '../helpers/credits.js';
import { parseWithShiftedTimes, restoreRelease } from '../helpers/releaseFixture.js';
import { createSandbox } from '../helpers/sandbox.js';
import { waitUntil } from '../helpers/waitUntil.js';

// Withheld on purpose since release 1.0.0, so that other users cannot learn an owner's id.
const REMOVED_FIELDS = ['ownerId'];

let release;
let api;

async function upgradeFromRelease() {
  const sandbox = await createSandbox();
  release = await restoreRelease('1.0.0', sandbox.env);
  api = await startTestApi({ sandbox });
}

// These sessions were started before the upgrade.
const getClient = (role) => createClient(api.url, release.tokens[role]);

/** The fields of `value` that `recorded` has too, since a later release may add some. */
function pickRecordedFields(value, recorded) {
  if (!(value instanceof Object && recorded instanceof Object)) return value;
  if (Array.isArray(value))
    return value.map((item, index) => pickRecordedFields(item, recorded[index]));
  return Object.fromEntries(
    Object.keys(recorded)
      .filter((key) => !REMOVED_FIELDS.includes(key))
      .map((key) => [key, pickRecordedFields(value[key], recorded[key])]),
  );
}

async function searchTitles(query) {
  const { items } = await getClient('reviewer').get('/search', { ...ORIGIN, ...query });
  return items.filter((item) => !item.related).map((item) => item.title);
}

describe('reading the data of release 1.0.0', () => {
  before(upgradeFromRelease);
  after(() => api.close());

  test('each call returns what that release returned', async (t) => {
    for (const { name, role, path, body: expected } of release.responses) {
      await t.test(name, async () => {
        const actual = parseWithShiftedTimes(JSON.stringify(await getClient(role).get(path)), 0);
        assert.deepEqual(
          pickRecordedFields(actual, expected),
          pickRecordedFields(expected, expected),
        );
      });
    }
  });

  test('every kind of upload is served unchanged', async () => {
    for (const url of Object.values(release.uploadUrls)) {
      const response = await getClient('owner').send('get', url);
      const base64 = Buffer.from(await response.arrayBuffer()).toString('base64');
      assert.ok(Object.values(release.files).includes(base64), `${url}: ${response.status}`);
    }
  });

  test('readable typed hours become a schedule', async () => {
    const { schedule } = await getClient('owner').get(`/branches/${release.branchIds.weekdays}`);
    assert.deepEqual([schedule.fri, schedule.sat], [[['08:00', '18:00']], []]);
  });

  test('other typed hours stay as text', async () => {
    const branch = await getClient('owner').get(`/branches/${release.branchIds.unreadable}`);
    assert.deepEqual([branch.hours, branch.schedule], ['Call first', null]);
  });

  test('a product is found by its description', async () => {
    const { items } = await getClient('reviewer').get('/search', { ...ORIGIN, q: 'plantain' });
    assert.equal(items[0].id, release.productId);
  });

  test('every queued job has a handler', async () => {
    const taskNames = api.domains.flatMap((domain) =>
      Object.keys({ ...domain.tasks, ...domain.mailTasks }),
    );
    const orphans = await api.db.rows(
      'SELECT task_identifier FROM graphile_worker.jobs WHERE task_identifier <> ALL ($1)',
      [taskNames],
    );
    assert.deepEqual(orphans, []);
  });
});

describe('continuing the work of release 1.0.0', () => {
  before(upgradeFromRelease);
  after(() => api.close());

  test('a request that was queued for matching is matched', () =>
    waitUntil(async () => {
      const { businessId, unmatchedRequestId } = release;
      const { items } = await getClient('owner').get('/requests/feed', { businessId });
      assert.ok(items.find(({ id }) => id === unmatchedRequestId).score > 0);
    }));

  test('a queued mail is sent', () =>
    waitUntil(() => assert.equal(api.mail.sentTo('invited4@example.test').length, 1)));

  test('a mail that the stopped process had locked is sent', async () => {
    await unlockAbandonedJobs(api.db);
    await waitUntil(() => assert.equal(api.mail.sentTo('invited1@example.test').length, 1));
  });

  test('a retried order is not placed again', async () => {
    const { id, body, idempotencyKey } = release.placedOrder;
    const order = await getClient('buyer').post('/orders', body, {
      'Idempotency-Key': idempotencyKey,
    });
    assert.equal(order.id, id);
  });

  test('a receipt is not credited again', async () => {
    const owner = getClient('owner');
    const { balance } = await owner.get('/credits');
    await topUp(owner, { receipt: release.receipt });
    assert.equal((await owner.get('/credits')).balance, balance);
  });

  test('a handoff code delivers its order', async () => {
    const order = await getClient('buyer').post('/handoffs/scan', release.handoff);
    assert.equal(order.status, 'delivered');
  });

  test('a live offer can be accepted', async () => {
    const order = await getClient('buyer').post(`/offers/${release.liveOfferId}/accept`);
    assert.equal(order.status, 'placed');
  });

  test('a thread continues its numbering', async (t) => {
    const thread = await joinThread(getClient('buyer'), release.conversationId);
    t.after(() => thread.socket.close());
    assert.equal((await thread.say('Thank you')).number, 3);
  });

  test('an edited product is found by its new title', async () => {
    await getClient('owner').patch(`/products/${release.productId}`, { title: 'Ofada platter' });
    assert.deepEqual(await searchTitles({ q: 'ofada' }), ['Ofada platter']);
  });
});
