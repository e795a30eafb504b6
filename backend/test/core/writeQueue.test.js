import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { waitUntil } from '@askaround/test/helpers/waitUntil.js';
import fc from 'fast-check';
import { createWriteQueue } from '../../src/core/writeQueue.js';

test('every write runs, and no user holds more than a quarter of the pool', async () => {
  const write = fc.record({
    userId: fc.constantFrom('a', 'b'),
    ticks: fc.nat(3),
    fails: fc.boolean(),
  });
  const property = fc.asyncProperty(
    fc.array(write, { minLength: 1, maxLength: 40, size: 'max' }),
    async (writes) => {
      const queueWrite = createWriteQueue(8);
      const runningCounts = { a: 0, b: 0 };
      let peakCount = 0;
      const outcomes = await Promise.allSettled(
        writes.map(({ userId, ticks, fails }) =>
          queueWrite(userId, async () => {
            peakCount = Math.max(peakCount, ++runningCounts[userId]);
            for (let tick = 0; tick < ticks; tick++) await setImmediate();
            runningCounts[userId]--;
            if (fails) throw new Error('injected');
          }),
        ),
      );
      assert.ok(peakCount <= 2);
      assert.deepEqual(
        outcomes.map(({ status }) => status === 'rejected'),
        writes.map(({ fails }) => fails),
      );
    },
  );
  await fc.assert(property, { seed: 1 });
});

test('a write that has waited too long is refused without running', async (t) => {
  t.mock.timers.enable({ apis: ['Date'] });
  const queueWrite = createWriteQueue(2);
  const lateWrite = t.mock.fn();
  queueWrite('a', () => t.mock.timers.tick(9001));
  await assert.rejects(queueWrite('a', lateWrite), { code: 'write_queue_timeout', status: 429 });
  assert.equal(lateWrite.mock.callCount(), 0);
});

test('others are served while one user has more blocked writes than the pool has connections', async (t) => {
  const queueWrite = t.mock.fn(createWriteQueue(10));
  const api = await startTestApi({ queueWrite });
  t.after(api.close);
  const [busy, other] = await Promise.all([api.signIn(), api.signIn()]);

  let blockedWrites;
  await api.db.transaction(async (db) => {
    await db.rows('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [busy.user.id]);
    blockedWrites = Promise.all(
      Array.from({ length: 30 }, () => busy.patch('/me', { name: 'Ada' })),
    );
    await waitUntil(() => assert.equal(queueWrite.mock.callCount(), 30));
    assert.equal((await other.patch('/me', { name: 'Tunde' })).name, 'Tunde');
  });
  assert.equal((await blockedWrites).length, 30);
});
