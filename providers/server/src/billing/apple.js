import { X509Certificate } from 'node:crypto';
import { compactVerify, decodeProtectedHeader } from 'jose';
import { z } from 'zod';
import { extensionIds } from './extensions.js';
import { isTestAccount } from './testAccounts.js';

// Apple Root CA - G3, which expires in 2039.
const APPLE_ROOT =
  '63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79';
// 1.2.840.113635.100.6.11.1 and 1.2.840.113635.100.6.2.1. The root also signs developers' own
// certificates, and only these extensions distinguish the App Store's from theirs.
const RECEIPT_SIGNER_OID = '060a2a864886f76364060b01';
const INTERMEDIATE_OID = '060a2a864886f76364060201';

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

const notificationSchema = z.object({
  notificationType: z.string(),
  signedDate: z.number(),
  data: z.object({ signedTransactionInfo: z.string().optional() }).optional(),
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
    extensionIds(intermediate).includes(INTERMEDIATE_OID) &&
    extensionIds(leaf).includes(RECEIPT_SIGNER_OID)
  );
}

/** The payload of a JWS, parsed with `schema`. Rejects unless the App Store signed it. */
async function readSignedPayload(jws, schema, rootFingerprint) {
  const { x5c } = decodeProtectedHeader(jws);
  const chain = x5c.map((der) => new X509Certificate(Buffer.from(String(der), 'base64')));
  if (!isAppStoreChain(chain, rootFingerprint)) throw new Error('x5c is not an App Store chain');

  const verified = await compactVerify(jws, chain[0].publicKey, { algorithms: ['ES256'] });
  const payload = schema.parse(JSON.parse(Buffer.from(verified.payload)));
  if (!chain.every((certificate) => isValidAt(certificate, payload.signedDate))) {
    throw new Error('signedDate is outside the validity period of a certificate');
  }
  return payload;
}

/** Checks StoreKit 2 transactions and notifications. Both are signed, so Apple is never called. */
export function createAppleStore({ bundleId, testAccounts, rootFingerprint = APPLE_ROOT }) {
  const readPayload = (jws, schema) =>
    readSignedPayload(jws, schema, rootFingerprint).catch(() => null);

  // Sandbox purchases are free, but App Review makes them against the production server.
  const isAllowedEnvironment = ({ environment, appAccountToken }, account) =>
    environment === 'Production' ||
    (environment === 'Sandbox' && isTestAccount(testAccounts, appAccountToken, account));

  return {
    async verify({ packId, receipt, account }) {
      const transaction = await readPayload(receipt, transactionSchema);
      const isPaid =
        transaction?.bundleId === bundleId &&
        transaction.productId === packId &&
        transaction.revocationDate === undefined &&
        isAllowedEnvironment(transaction, account);
      if (!isPaid) return { status: 'invalid' };

      const { transactionId, quantity, appAccountToken } = transaction;
      return { status: 'paid', transactionId, quantity, accountId: appAccountToken };
    },

    /** Reads an App Store Server Notification, version 2. */
    async readNotification({ signedPayload }) {
      const notification = await readPayload(signedPayload, notificationSchema);
      if (!notification) return null;
      const { notificationType, signedDate, data } = notification;
      if (!['REFUND', 'REFUND_REVERSED'].includes(notificationType)) return [];

      const transaction = await readPayload(data?.signedTransactionInfo, transactionSchema);
      if (transaction?.bundleId !== bundleId) return null;
      return [
        {
          transactionId: transaction.transactionId,
          isRefunded: notificationType === 'REFUND',
          changedAt: new Date(signedDate),
        },
      ];
    },
  };
}
