import assert from 'node:assert/strict';
import { ORIGIN } from './catalogue.js';
import { startMailServer } from './mailServer.js';
import { spawnApi } from './processes.js';
import { createSandbox } from './sandbox.js';
import { waitUntil } from './waitUntil.js';

/**
 * Production's surroundings for one test: a database, a media folder and a mail server. `start`
 * runs the production entry there, from PRODUCTION_ROOT if that names a pruned copy of the project.
 */
export async function createDeployment(t) {
  const [sandbox, mail] = await Promise.all([createSandbox(), startMailServer()]);
  const env = {
    ...sandbox.env,
    APP_SECRET: 'a secret for this test alone',
    SMTP_URL: mail.url,
    MAIL_FROM: 'Askaround <hello@example.test>',
    CURRENCY: 'NGN',
    HOST: '127.0.0.1',
    AI_PROVIDER: '',
    BILLING_PROVIDER: '',
  };
  const processes = [];
  t.after(async () => {
    await Promise.all([...processes.map((api) => api.stop('SIGKILL')), mail.stop()]);
    await sandbox.remove();
  });

  async function start(settings) {
    const api = await spawnApi(
      { ...env, ...settings },
      { entry: 'backend/server.js', cwd: process.env.PRODUCTION_ROOT },
    );
    processes.push(api);
    return api;
  }
  return { env, mail, start };
}

/** Has `owner` create a business with one branch and one product, through the API. */
export async function createSeller(owner) {
  const { id } = await owner.post('/businesses', { name: 'Ember', categories: ['food'] });
  const branch = await owner.post(`/businesses/${id}/branches`, { name: 'Sabo', ...ORIGIN });
  const details = { title: 'Rice', category: 'food', price: 100, stock: 1000 };
  return { id, owner, branch, product: await owner.post(`/businesses/${id}/products`, details) };
}

/** Posts a request for the product of `seller`, and resolves once a job has matched the two. */
export async function assertMatchingWorks(seller, buyer) {
  await buyer.post('/requests', { ...ORIGIN, category: 'food', text: 'I need some rice' });
  await waitUntil(async () => {
    const { items } = await seller.owner.get('/requests/feed', { businessId: seller.id });
    assert.ok(items[0].score > 0);
  });
}
