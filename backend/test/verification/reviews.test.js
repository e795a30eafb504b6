import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { loadShops, shop } from '@askaround/test/helpers/catalogue.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import { jpeg } from '@askaround/test/helpers/pictures.js';
import { waitUntil } from '@askaround/test/helpers/waitUntil.js';
import { setReviewer } from '../../src/accounts/users.js';
import { newSeller } from '../catalogue/seller.js';

const api = await startTestApi();
after(api.close);
const reviewer = await api.signIn();
await setReviewer(api.db, reviewer.user.email, true);

const PDF = Buffer.from('%PDF-1.4\n%%EOF\n');

async function newApplicant() {
  const seller = await newSeller(api);
  const files = [
    await seller.upload('document', PDF),
    await seller.upload('document', await jpeg()),
  ];
  const docUrls = files.map(({ url }) => url);
  const docKinds = ['registration', 'identity'];
  const apply = () => seller.post(`${seller.path}/verification`, { docUrls, docKinds });
  return { ...seller, docUrls, apply, application: await apply() };
}

const decide = ({ id }, decision = { approve: true }, by = reviewer) =>
  by.post(`/verifications/${id}/decision`, decision);
const getStatus = async (seller) => (await seller.get(seller.path)).verification;

async function listQueued({ id }, by = reviewer) {
  const { items } = await by.get('/verifications', { limit: 50 });
  return items.filter(({ businessId }) => businessId === id);
}

test('acceptance 11: approval puts the verified tag on results, and shows Cash products', async () => {
  const seller = await newApplicant();
  await seller.addBranch(100);
  await seller.addProduct('Rice');
  await seller.addProduct('Loan', { category: 'cash' });
  const tags = async () => (await seller.search()).map((row) => row.business.verified);

  assert.deepEqual(await tags(), [false]);
  const { status, reviewerId } = await decide(seller.application);
  assert.deepEqual([status, reviewerId], ['verified', reviewer.user.id]);
  assert.deepEqual(await tags(), [true, true]);
  await seller.patch(seller.path, { name: 'Central Bank' });
  assert.deepEqual(await tags(), [false]);
});

test('a rejection needs a reason, which the owner sees until they apply again', async () => {
  const seller = await newApplicant();
  const blank = decide(seller.application, { approve: false, reason: ' ' });
  assert.match((await assertApiError(blank, 'invalid_input')).fields.reason, /Say why/);

  await decide(seller.application, { approve: false, reason: 'The ID is blurred.' });
  const renamed = await seller.patch(seller.path, { name: 'Lagoon' });
  assert.deepEqual(
    [renamed.verification, renamed.rejectReason],
    ['rejected', 'The ID is blurred.'],
  );
  await seller.apply();
  const { verification, rejectReason } = await seller.get(seller.path);
  assert.deepEqual([verification, rejectReason], ['pending', null]);
});

test('only a new name sends a verified business back to the queue, with its documents', async () => {
  const seller = await newApplicant();
  await decide(seller.application);
  await assertApiError(seller.apply(), 'already_verified');
  await seller.patch(seller.path, { name: ' Ember ', description: 'Open late' });
  assert.equal(await getStatus(seller), 'verified');

  await seller.patch(seller.path, { name: 'Ember Grill' });
  assert.equal((await seller.patch(seller.path, { name: 'Lagoon' })).verification, 'pending');
  const [queued, ...others] = await listQueued(seller.business);
  assert.deepEqual(
    [queued.businessName, queued.previousName, queued.docUrls, others],
    ['Lagoon', 'Ember', seller.docUrls, []],
  );
  await decide(queued);
  assert.equal(await getStatus(seller), 'verified');
});

test('a business that was loaded as verified is reviewed when it is renamed', async () => {
  const [loaded] = await loadShops(api, shop('Ember', { verification: 'verified' }));
  const owner = await api.signIn(loaded.ownerEmail);
  await owner.patch(`/businesses/${loaded.id}`, { name: 'Lagoon' });
  const [{ previousName, docUrls }] = await listQueued(loaded);
  assert.deepEqual([previousName, docUrls], ['Ember', []]);
});

test('a reviewer who saw an earlier name or earlier documents can’t approve', async () => {
  const seller = await newApplicant();
  const second = await seller.apply();
  await assertApiError(decide(seller.application), 'application_replaced');
  await seller.patch(seller.path, { name: 'Central Bank' });
  await assertApiError(decide(second), 'application_replaced');
  assert.equal(await getStatus(seller), 'pending');
});

test('approval racing a rename never verifies an unseen name', async () => {
  const seller = await newApplicant();
  for (let round = 0; round < 20; round += 1) {
    const [seen] = await listQueued(seller.business);
    const calls = [() => decide(seen), () => seller.patch(seller.path, { name: `Bank ${round}` })];
    if (round % 2) calls.reverse();
    for (const { reason } of await Promise.allSettled(calls.map((call) => call()))) {
      if (reason) assert.equal(reason.code, 'application_replaced');
    }
    assert.equal(await getStatus(seller), 'pending');
    const names = (await listQueued(seller.business)).map(({ businessName }) => businessName);
    assert.deepEqual(names, [`Bank ${round}`]);
  }
});

test('of two decisions at once, one stands', async () => {
  const seller = await newApplicant();
  const outcomes = await Promise.allSettled([
    decide(seller.application),
    decide(seller.application, { approve: false, reason: 'Expired ID' }),
  ]);
  assert.equal(outcomes.find(({ reason }) => reason).reason.code, 'already_decided');
  assert.equal(await getStatus(seller), outcomes.find(({ value }) => value).value.status);
});

test('only reviewers decide, and never on their own business', async () => {
  const seller = await newApplicant();
  const approveOwn = () => decide(seller.application, { approve: true }, seller);
  await assertApiError(approveOwn(), 'forbidden');
  await assertApiError(seller.get('/verifications'), 'forbidden');
  await assertApiError(seller.get(`/verifications/${seller.application.id}`), 'forbidden');

  await setReviewer(api.db, seller.user.email, true);
  assert.deepEqual(await listQueued(seller.business, seller), []);
  await assertApiError(approveOwn(), 'own_application');
  await assertApiError(decide({ id: randomUUID() }), 'not_found');
});

test('documents are read only by the applicant and, once sent, by reviewers', async () => {
  const [seller, other] = [await newApplicant(), await newSeller(api)];
  const statuses = (url) =>
    Promise.all(
      [seller, reviewer, other, api.stranger].map(
        async (who) => (await who.send('get', url)).status,
      ),
    );
  assert.deepEqual(await statuses(seller.docUrls[0]), [200, 200, 404, 401]);
  const unsent = await seller.upload('document', PDF);
  assert.deepEqual(await statuses(unsent.url), [200, 404, 404, 401]);

  const { documents } = await reviewer.get(`/verifications/${seller.application.id}`);
  assert.deepEqual(
    documents.map((file) => file.contentType),
    ['application/pdf', 'image/jpeg'],
  );
  const borrowing = other.post(`${other.path}/verification`, { docUrls: seller.docUrls });
  await assertApiError(borrowing, 'not_your_upload');
});

const readApplication = ({ id }) => reviewer.get(`/verifications/${id}`);

test('each file keeps the name of its document, also through a rename', async () => {
  const seller = await newApplicant();
  await seller.patch(seller.path, { name: 'Lagoon' });
  const [queued] = await listQueued(seller.business);
  const { documents } = await readApplication(queued);
  assert.deepEqual(
    documents.map(({ kind }) => kind),
    ['registration', 'identity'],
  );
});

test('the reviewer sees why the previous application was rejected', async () => {
  const seller = await newApplicant();
  await decide(seller.application, { approve: false, reason: 'The ID is blurred.' });
  await seller.apply();
  assert.equal((await readApplication(await seller.apply())).previousReason, 'The ID is blurred.');
  assert.equal((await readApplication(seller.application)).previousReason, null);
});

for (const [decision, expected] of [
  [{ approve: true }, /is verified/],
  [{ approve: false, reason: 'The ID is blurred.' }, /rejected.*The ID is blurred/s],
]) {
  test(`an owner who is away is mailed the ${decision.approve ? 'approval' : 'rejection'}`, async () => {
    const seller = await newApplicant();
    await decide(seller.application, decision);
    await waitUntil(async () => {
      const { items } = await api.stranger.get('/dev/mail', { to: seller.user.email });
      assert.match(items[0].text, expected);
    });
  });
}
