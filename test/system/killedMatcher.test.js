import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openDatabase } from '@askaround/backend/src/core/database.js';
import { readDevSettings } from '@askaround/dev-server/settings.js';
import { createClient, signIn } from '../helpers/client.js';
import { newTown, untilScored } from '../helpers/demand.js';
import { waitUntil } from '../helpers/waitUntil.js';
import { startModelServer } from '../helpers/modelServer.js';
import { spawnApi } from '../helpers/processes.js';
import { createSandbox } from '../helpers/sandbox.js';

test('a request whose server is killed while matching is matched by another, once', async (t) => {
  const { env, remove } = await createSandbox();
  const settings = readDevSettings(env);
  const db = openDatabase(env.DATABASE_URL);
  const silentModel = await startModelServer(() => new Promise(() => {}));
  const processes = [];
  const start = async (...given) => processes[processes.push(await spawnApi(...given)) - 1];
  t.after(async () => {
    silentModel.close();
    await Promise.all([db.close(), ...processes.map(({ stop }) => stop('SIGKILL'))]);
    await remove();
  });
  const jobsLeft = () =>
    db.rows(
      `SELECT locked_by FROM graphile_worker.jobs
       WHERE task_identifier IN ('match_request', 'batch_notification_mail', 'send_notification_mail')
         AND attempts < max_attempts`,
    );

  const first = await start(env);
  const town = newTown({ db, settings, signIn: (email) => signIn(first.url, email) });
  const seller = await town.seller('Ember', { products: ['Party jollof rice'] });
  const absent = await town.seller('Ladle', { products: ['Party jollof rice'] });
  const buyer = await signIn(first.url);
  await first.stop();

  const { APP_SECRET, SMTP_URL, MAIL_FROM, CURRENCY, HOST } = settings;
  const doomed = await start(
    {
      ...{ ...env, APP_SECRET, SMTP_URL, MAIL_FROM, CURRENCY, HOST },
      AI_PROVIDER: './providers/server/ai.js',
      AI_EMBEDDING_URL: silentModel.url,
      AI_EMBEDDING_MODEL: 'silent',
    },
    { entry: 'backend/server.js' },
  );
  const request = await town.ask(createClient(doomed.url, buyer.token));
  await waitUntil(() => assert.ok(silentModel.calls.length > 0));

  const survivor = await start(env);
  const owner = createClient(survivor.url, seller.token);
  const events = [];
  (await owner.connect()).on('request:match', ({ requestId }) => events.push(requestId));
  await doomed.stop('SIGKILL');
  await untilScored({ db }, request, 90_000);

  // As if the killed job came back when its lock runs out.
  await db.rows(`SELECT graphile_worker.add_job('match_request', $1)`, [{ requestId: request.id }]);
  await waitUntil(async () => assert.deepEqual(await jobsLeft(), []), 60_000);

  const query = { businessId: seller.business.id };
  assert.equal((await owner.get('/requests/feed', query)).items[0].score, 1);
  assert.deepEqual(await owner.get('/requests/feed/unread', query), { unread: 1 });
  assert.deepEqual(events, [request.id]);
  const { items: mail } = await owner.get('/dev/mail');
  assert.deepEqual(
    mail.map(({ to }) => to),
    [absent.user.email],
  );
});
