import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { connect } from '@askaround/backend/src/core/migrate.js';
import { createClient, assertApiError } from '../helpers/client.js';
import { topUp } from '../helpers/credits.js';
import { createDeployment } from '../helpers/deployment.js';
import { waitUntil } from '../helpers/waitUntil.js';
import { jpeg } from '../helpers/pictures.js';
import { PROJECT_ROOT } from '../helpers/processes.js';

const REQUIRED = ['DATABASE_URL', 'APP_SECRET', 'SMTP_URL', 'MAIL_FROM', 'MEDIA_DIR', 'CURRENCY'];
const UNSET = Object.fromEntries(REQUIRED.map((name) => [name, '']));
const HOME = { lat: 6.612345, lng: 3.356789 };

const npm = (args, env) =>
  promisify(execFile)('npm', ['--silent', ...args], {
    cwd: process.env.PRODUCTION_ROOT ?? PROJECT_ROOT,
    env: { ...process.env, ...UNSET, ...env },
  });

test('missing settings stop it, with their names', async () => {
  await assert.rejects(
    npm(['start']),
    ({ code, stderr }) =>
      code === 1 && REQUIRED.every((name) => stderr.includes(`${name} is missing`)),
  );
});

test('an unreachable database is one line that names the address and not the password', async (t) => {
  const { env, mail } = await createDeployment(t);
  await mail.stop();
  const { host } = new URL(mail.url);
  const { stderr } = await npm(['start'], {
    ...env,
    DATABASE_URL: `postgres://ada:hunter2@${host}/shop`,
  }).catch((failure) => failure);
  assert.match(
    stderr,
    new RegExp(`^Cannot reach PostgreSQL at ada@${host}/shop .*set DATABASE_URL.*\n$`),
  );
  assert.doesNotMatch(stderr, /hunter2/);
});

test('it signs in through SMTP, works without plug-ins, and logs nothing private', async (t) => {
  const { env, mail, start } = await createDeployment(t);
  const api = await start({ LOG_LEVEL: 'debug' });
  const [buyer, owner] = [await mail.signIn(api.url), await mail.signIn(api.url)];

  const { id } = await owner.post('/businesses', { name: 'Fixwell', categories: ['services'] });
  await owner.post(`/businesses/${id}/branches`, { name: 'Main', lat: 6.6, lng: 3.35 });
  await owner.post(`/businesses/${id}/products`, {
    title: 'Emergency plumber',
    category: 'services',
    price: 500,
  });
  assert.equal((await buyer.get('/search', { ...HOME, q: 'plumber' })).items.length, 1);
  await buyer.post('/requests', {
    ...HOME,
    category: 'services',
    text: 'I need an emergency plumber',
  });
  await waitUntil(async () =>
    assert.ok((await owner.get('/requests/feed', { businessId: id })).items[0].score >= 0.55),
  );

  const { url: photoUrl } = await buyer.upload('request', await jpeg());
  await assert.rejects(buyer.post('/photo-description', { photoUrl }), { status: 503 });
  await assert.rejects(topUp(buyer), { status: 503 });
  await assertApiError(buyer.get('/dev/mail'), 'not_found');

  for (const [action, isReviewer] of [
    ['add', true],
    ['remove', false],
  ]) {
    await npm(['run', 'staff', '--', action, buyer.user.email.toUpperCase()], {
      DATABASE_URL: env.DATABASE_URL,
    });
    assert.equal((await buyer.get('/me')).isReviewer, isReviewer);
  }

  (await buyer.connect()).close();
  await api.stop();
  const logged = api
    .output()
    .trim()
    .split('\n')
    .map((line) => ({ ...JSON.parse(line), time: 0, pid: 0 }));
  assert.ok(logged.some(({ route }) => route === '/search'));
  for (const secret of [buyer.code, buyer.token, buyer.user.email, '6.612', '3.356', '3.357']) {
    assert.ok(!JSON.stringify(logged).includes(secret), `${secret} was logged`);
  }
});

test('it sends security headers, and lets only listed origins in', async (t) => {
  const api = await (
    await createDeployment(t)
  ).start({ ALLOWED_ORIGINS: 'https://App.example.test/, https://b.example.test' });
  const headersFor = async (Origin) =>
    (await fetch(`${api.url}/health`, { headers: { Origin } })).headers;

  const listed = await headersFor('https://app.example.test');
  assert.equal(listed.get('Access-Control-Allow-Origin'), 'https://app.example.test');
  assert.equal(listed.get('X-Content-Type-Options'), 'nosniff');
  assert.equal(listed.get('X-Powered-By'), null);
  assert.equal(
    (await headersFor('http://localhost:8081')).get('Access-Control-Allow-Origin'),
    null,
  );
});

test('two processes that start together', async (t) => {
  const { mail, start } = await createDeployment(t);
  const apis = await Promise.all([start(), start()]);
  const client = await mail.signIn(apis[0].url);

  await t.test('share files', async () => {
    const { url } = await client.upload('document', await jpeg());
    assert.equal((await createClient(apis[1].url, client.token).send('get', url)).status, 200);
  });

  await t.test('share rate limits', async () => {
    const requestCode = ({ url }) =>
      createClient(url).post('/auth/email-code', { email: client.user.email });
    const outcomes = await Promise.allSettled([1, 2, 3, 4].flatMap(() => apis.map(requestCode)));
    assert.equal(outcomes.filter(({ status }) => status === 'fulfilled').length, 4);
  });
});

test('on SIGTERM it finishes the calls under way, then exits cleanly', async (t) => {
  const { env, mail, start } = await createDeployment(t);
  const api = await start();
  const client = await mail.signIn(api.url);
  await client.connect();

  const db = await connect(env.DATABASE_URL);
  await db.query('BEGIN; SELECT FROM users FOR UPDATE');
  const renaming = client.patch('/me', { name: 'Ada' });
  await waitUntil(async () => {
    const waiting = await db.query(
      'SELECT FROM pg_locks WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid))',
    );
    assert.ok(waiting.rowCount > 0);
  });
  const exitCode = api.stop();
  await waitUntil(() => assert.rejects(fetch(`${api.url}/health`)));
  await db.end();

  assert.equal((await renaming).name, 'Ada');
  assert.equal(await exitCode, 0);
});
