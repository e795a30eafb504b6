import { X509Certificate } from 'node:crypto';
import { compactVerify, decodeProtectedHeader } from 'jose';
import { z } from 'zod';
import { extensionIds } from './extensions.js';

// Apple Root CA - G3, which expires in 2039.
const APPLE_ROOT =
  '63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79';
// 1.2.840.113635.100.6.11.1 and 1.2.840.113635.100.6.2.1. The root also signs developers' own
// certificates, and only these marks tell the App Store's from theirs.
const RECEIPT_SIGNER_MARK = '060a2a864886f76364060b01';
const INTERMEDIATE_MARK = '060a2a864886f76364060201';

const transactionSchema = z.object({
  transactionId: z.string().min(1),
  bundleId: z.string(),
  productId: z.string(),
  environment: z.string(),
  signedDate: z.number(),
  quantity: z.int().min(1).default(1),
  appAccountToken: z.string().toLowerCase().optional(),
  revocationDate: z.number().optional(),
});

const isSignedBy = (certificate, issuer) =>
  certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);

const isValidAt = ({ validFrom, validTo }, time) =>
  Date.parse(validFrom) <= time && time <= Date.parse(validTo);

function isAppStoreChain(chain, rootFingerprint) {
  const [leaf, intermediate, root] = chain;
  return (
    chain.length === 3 &&
    root.fingerprint256 === rootFingerprint &&
    isSignedBy(intermediate, root) &&
    isSignedBy(leaf, intermediate) &&
    intermediate.ca &&
    extensionIds(intermediate).includes(INTERMEDIATE_MARK) &&
    extensionIds(leaf).includes(RECEIPT_SIGNER_MARK)
  );
}

/** The transaction in a JWS. Rejects unless the App Store signed it. */
async function readTransaction(jws, rootFingerprint) {
  const { x5c } = decodeProtectedHeader(jws);
  const chain = x5c.map((der) => new X509Certificate(Buffer.from(String(der), 'base64')));
  if (!isAppStoreChain(chain, rootFingerprint)) throw new Error('Not the App Store’s chain');

  const { payload } = await compactVerify(jws, chain[0].publicKey, { algorithms: ['ES256'] });
  const transaction = transactionSchema.parse(JSON.parse(Buffer.from(payload)));
  if (!chain.every((certificate) => isValidAt(certificate, transaction.signedDate))) {
    throw new Error('Signed outside a certificate’s dates');
  }
  return transaction;
}

/** Checks StoreKit 2 transactions. They carry their own proof, so Apple is never called. */
export function createAppleStore({ bundleId, testAccounts, rootFingerprint = APPLE_ROOT }) {
  // Sandbox purchases are free, but App Review makes them against the production server.
  const counts = ({ environment, appAccountToken }) =>
    environment === 'Production' ||
    (environment === 'Sandbox' && testAccounts.includes(appAccountToken));

  return {
    async verify({ packId, receipt }) {
      const transaction = await readTransaction(receipt, rootFingerprint).catch(() => null);
      const isPaid =
        transaction?.bundleId === bundleId &&
        transaction.productId === packId &&
        transaction.revocationDate === undefined &&
        counts(transaction);
      if (!isPaid) return { status: 'invalid' };

      const { transactionId, quantity, appAccountToken } = transaction;
      return { status: 'paid', transactionId, quantity, accountId: appAccountToken };
    },
  };
}
