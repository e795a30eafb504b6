import { randomUUID } from 'node:crypto';
import { draw } from '../drawings/index.js';
import { actAs, sellerNamed } from './actors.js';
import { addBoostResults } from './boostResults.js';
import { addOrders } from './orders.js';
import { addRequests } from './requests.js';

const topUp = (person, packId) =>
  person.post('/credits/topup', { packId, store: 'dev', receipt: randomUUID() });

async function applyForVerification({ id, owner }) {
  await owner.patch('/me', { name: 'Bisi Adeyemi' });
  const docUrls = [
    await owner.upload('document', await draw('certificate', 1)),
    await owner.upload('document', await draw('identityCard', 2)),
  ];
  await owner.post(`/businesses/${id}/verification`, { docUrls });
}

const reportProduct = (reporter, product) =>
  reporter.post('/reports', {
    subject: 'product',
    subjectId: product.id,
    reason: 'other',
    note: 'The listing promises six prawns, and mine came with two.',
  });

/** Work in progress for each test login. It goes through the API, so every rule holds for it. */
export async function addActivity(api, market) {
  const seller = (name) => sellerNamed(api, market, name);
  const cast = {
    seller,
    buyer: await actAs(api, 'buyer@example.test'),
    neighbour: await actAs(api, 'neighbour@example.test'),
    courier: await actAs(api, 'courier@example.test'),
    ember: await seller('Ember Kitchen'),
  };
  await topUp(cast.buyer, 'credits_50');
  await topUp(cast.ember.owner, 'credits_150');
  await addBoostResults(api.db, cast.ember.owner, cast.ember.item('Egusi soup and pounded yam'));
  await addRequests(cast);
  await addOrders(cast);
  await applyForVerification(await seller('Pot & Ladle'));
  await reportProduct(cast.neighbour, (await seller('Lagoon Grill')).item('Prawn jollof rice'));
}
