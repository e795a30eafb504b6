import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { getBalance, boost, topUp } from '@askaround/test/helpers/credits.js';
import { openShop } from '@askaround/test/helpers/orders.js';
import { PROJECT_ROOT } from '@askaround/test/helpers/processes.js';

const api = await startTestApi();
after(api.close);

const runStaff = (...args) =>
  promisify(execFile)(process.execPath, ['backend/staff.js', ...args], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, DATABASE_URL: api.env.DATABASE_URL },
  });

test('grant adds credits with a note that the user sees', async () => {
  const buyer = await api.signIn();
  await runStaff('grant', buyer.user.email, '30', 'Sorry for the outage');

  const {
    balance,
    items: [{ reason, note }],
  } = await buyer.get('/credits');
  assert.deepEqual([balance, reason, note], [30, 'staff_grant', 'Sorry for the outage']);
});

test('grant needs a positive amount and a note', async () => {
  const buyer = await api.signIn();
  for (const args of [['30'], ['-5', 'Penalty']]) {
    await assert.rejects(runStaff('grant', buyer.user.email, ...args), {
      code: 1,
      stderr: /^Usage/,
    });
  }
  assert.equal(await getBalance(buyer), 0);
});

test('ledger prints the balance, then each line with what it was for', async () => {
  const { owner, product } = await openShop(api);
  await topUp(owner);
  await boost(owner, product.id, 3);

  const lines = (await runStaff('ledger', owner.user.email)).stdout.split('\n');
  assert.match(lines[0], /has 20 credits/);
  assert.match(lines[1], /-30 +boost +"Jollof tray" +"Ember Kitchen"$/);
  assert.match(lines[2], /\+50 +topup +"credits_50"$/);
});

test('an unknown address is named', async () => {
  await assert.rejects(runStaff('ledger', 'nobody@example.test'), {
    stderr: /No account uses nobody@example.test/,
  });
});
