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
const settings = { bundleId: 'test.askaround', testAccounts: [tester] };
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

const receiptWith = (changes) => signTransaction(chain, { ...TRANSACTION, ...changes });
const receiptFrom = (changes, alg) => signTransaction(createChain(root, changes), TRANSACTION, alg);
const verify = async (receipt, by = store) =>
  by.verify({ packId: 'credits_50', receipt: await receipt });

test('a signed transaction gives its id, quantity and account', async () => {
  assert.deepEqual(await verify(receiptWith({})), {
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
  const receipt = receiptWith({ environment: 'Sandbox', appAccountToken: tester });
  assert.equal((await verify(receipt)).status, 'paid');
});

test('by default only Apple’s root is trusted', async () => {
  assert.equal((await verify(receiptWith({}), createAppleStore(settings))).status, 'invalid');
});

const INVALID = {
  'another app’s purchase': () => receiptWith({ bundleId: 'test.other' }),
  'a purchase of another pack': () => receiptWith({ productId: 'credits_150' }),
  'a revoked purchase': () => receiptWith({ revocationDate: Date.parse('2025-06-02') }),
  'a sandbox purchase by an unlisted account': () => receiptWith({ environment: 'Sandbox' }),
  'an Xcode purchase': () => receiptWith({ environment: 'Xcode', appAccountToken: tester }),
  'a payload that is no transaction': () => receiptWith({ transactionId: undefined }),
  'a chain to another root': () => signTransaction(foreign, TRANSACTION),
  'an intermediate that the root never signed': () =>
    signTransaction([foreign[0], foreign[1], root], TRANSACTION),
  'a leaf that the intermediate never signed': () =>
    signTransaction([foreign[0], intermediate, root], TRANSACTION),
  'a chain of two': () => signTransaction([leaf, intermediate], TRANSACTION),
  'a chain of four': () => signTransaction([...chain, root], TRANSACTION),
  'an intermediate that is no authority': () =>
    receiptFrom({ intermediate: { extensions: [INTERMEDIATE_MARK] } }),
  'an intermediate without Apple’s mark': () =>
    receiptFrom({ intermediate: { extensions: AUTHORITY } }),
  'a leaf that only quotes Apple’s mark': () =>
    receiptFrom({ leaf: { extensions: [LOOKALIKE_MARK] } }),
  'a leaf that had expired': () => receiptFrom({ leaf: { years: [2020, 2024] } }),
  'an intermediate that was not valid yet': () =>
    receiptFrom({ intermediate: { years: [2026, 2040] } }),
  'a signature other than ES256': () => receiptFrom({ leaf: { curve: 'P-384' } }, 'ES384'),
  'a payload changed after signing': async () => {
    const [header, , signature] = (await receiptWith({})).split('.');
    const [, payload] = (await receiptWith({ quantity: 9 })).split('.');
    return [header, payload, signature].join('.');
  },
  'text that is no JWS': () => 'not a receipt',
};

for (const [name, makeReceipt] of Object.entries(INVALID)) {
  test(`${name} is refused`, async () => {
    assert.deepEqual(await verify(makeReceipt()), { status: 'invalid' });
  });
}
