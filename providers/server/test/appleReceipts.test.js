import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createAppleStore } from '../src/billing/apple.js';
import {
  AUTHORITY,
  createChain,
  INTERMEDIATE_MARK,
  LOOKALIKE_MARK,
  signTransaction,
} from './helpers/appleSigner.js';

const [buyer, tester] = [randomUUID(), randomUUID()];
const chain = createChain();
const [leaf, intermediate, root] = chain;
const foreign = createChain();
const settings = { bundleId: 'test.askaround', testAccounts: [tester, 'review@example.test'] };
const store = createAppleStore({ ...settings, rootFingerprint: root.certificate.fingerprint256 });

const TRANSACTION = {
  transactionId: '2000000123',
  bundleId: 'test.askaround',
  productId: 'credits_50',
  environment: 'Production',
  signedDate: Date.parse('2025-06-01'),
  quantity: 2,
  appAccountToken: buyer.toUpperCase(),
};

const signReceipt = (changes) => signTransaction(chain, { ...TRANSACTION, ...changes });
const signWithChain = (changes, alg) =>
  signTransaction(createChain(root, changes), TRANSACTION, alg);
const verify = async (receipt, by = store) =>
  by.verify({ packId: 'credits_50', receipt: await receipt });

test('a signed transaction gives its id, quantity and account', async () => {
  assert.deepEqual(await verify(signReceipt({})), {
    status: 'paid',
    transactionId: '2000000123',
    quantity: 2,
    accountId: buyer,
  });
});

test('a certificate that has expired since the signing still counts', async () => {
  const old = createChain(root, { leaf: { years: [2021, 2023] } });
  const receipt = signTransaction(old, { ...TRANSACTION, signedDate: Date.parse('2022-06-01') });
  assert.equal((await verify(receipt)).status, 'paid');
});

test('a sandbox purchase counts for a listed account', async () => {
  const receipt = signReceipt({ environment: 'Sandbox', appAccountToken: tester });
  assert.equal((await verify(receipt)).status, 'paid');
});

test('a listed email makes only its own account’s sandbox purchases count', async () => {
  const purchase = { packId: 'credits_50', receipt: await signReceipt({ environment: 'Sandbox' }) };
  const verifyAs = (id) =>
    store.verify({ ...purchase, account: { id, email: 'review@example.test' } });
  assert.equal((await verifyAs(buyer)).status, 'paid');
  assert.equal((await verifyAs(randomUUID())).status, 'invalid');
});

test('by default only Apple’s root is trusted', async () => {
  assert.equal((await verify(signReceipt({}), createAppleStore(settings))).status, 'invalid');
});

const INVALID = {
  'another app’s purchase': () => signReceipt({ bundleId: 'test.other' }),
  'a purchase of another pack': () => signReceipt({ productId: 'credits_150' }),
  'a revoked purchase': () => signReceipt({ revocationDate: Date.parse('2025-06-02') }),
  'a sandbox purchase by an unlisted account': () => signReceipt({ environment: 'Sandbox' }),
  'an Xcode purchase': () => signReceipt({ environment: 'Xcode', appAccountToken: tester }),
  'a payload that is no transaction': () => signReceipt({ transactionId: undefined }),
  'a chain to another root': () => signTransaction(foreign, TRANSACTION),
  'an intermediate that the root never signed': () =>
    signTransaction([foreign[0], foreign[1], root], TRANSACTION),
  'a leaf that the intermediate never signed': () =>
    signTransaction([foreign[0], intermediate, root], TRANSACTION),
  'a chain of two': () => signTransaction([leaf, intermediate], TRANSACTION),
  'a chain of four': () => signTransaction([...chain, root], TRANSACTION),
  'an intermediate that is no authority': () =>
    signWithChain({ intermediate: { extensions: [INTERMEDIATE_MARK] } }),
  'an intermediate without Apple’s mark': () =>
    signWithChain({ intermediate: { extensions: AUTHORITY } }),
  'a leaf that only quotes Apple’s mark': () =>
    signWithChain({ leaf: { extensions: [LOOKALIKE_MARK] } }),
  'a leaf that had expired': () => signWithChain({ leaf: { years: [2020, 2024] } }),
  'an intermediate that was not valid yet': () =>
    signWithChain({ intermediate: { years: [2026, 2040] } }),
  'a signature other than ES256': () => signWithChain({ leaf: { curve: 'P-384' } }, 'ES384'),
  'a payload changed after signing': async () => {
    const [header, , signature] = (await signReceipt({})).split('.');
    const [, payload] = (await signReceipt({ quantity: 9 })).split('.');
    return [header, payload, signature].join('.');
  },
  'text that is no JWS': () => 'not a receipt',
};

for (const [name, makeReceipt] of Object.entries(INVALID)) {
  test(`${name} is refused`, async () => {
    assert.deepEqual(await verify(makeReceipt()), { status: 'invalid' });
  });
}

async function readNotification(
  notificationType,
  { receipt = signReceipt({}), signer = chain } = {},
) {
  const data = { bundleId: TRANSACTION.bundleId, signedTransactionInfo: await receipt };
  const payload = { notificationType, data, signedDate: Date.parse('2025-07-01') };
  return store.readNotification({ signedPayload: await signTransaction(signer, payload) });
}

for (const [notificationType, isRefunded] of [
  ['REFUND', true],
  ['REFUND_REVERSED', false],
]) {
  test(`a ${notificationType} notification gives its transaction and time`, async () => {
    assert.deepEqual(await readNotification(notificationType), [
      { transactionId: '2000000123', isRefunded, changedAt: new Date('2025-07-01') },
    ]);
  });
}

test('any other signed notification is accepted, and holds no refund', async () => {
  assert.deepEqual(await readNotification('CONSUMPTION_REQUEST'), []);
});

const UNAUTHENTIC = {
  'signed under another root': () => readNotification('REFUND', { signer: foreign }),
  'whose transaction is signed under another root': () =>
    readNotification('REFUND', { receipt: signTransaction(foreign, TRANSACTION) }),
  'for another app': () =>
    readNotification('REFUND', { receipt: signReceipt({ bundleId: 'test.other' }) }),
  'that is a buyer’s own receipt': async () =>
    store.readNotification({ signedPayload: await signReceipt({}) }),
  'without a payload': () => store.readNotification({}),
};

for (const [description, read] of Object.entries(UNAUTHENTIC)) {
  test(`a notification ${description} is refused`, async () => {
    assert.equal(await read(), null);
  });
}
