import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';
import { CompactSign } from 'jose';

const hex = (text) => Buffer.from(text, 'hex');

function der(tag, ...parts) {
  const content = Buffer.concat(parts.map((part) => Buffer.from(part)));
  const size = content.length;
  const long = size < 0x100 ? [0x81, size] : [0x82, size >> 8, size & 0xff];
  return Buffer.concat([Buffer.from([tag, ...(size < 0x80 ? [size] : long)]), content]);
}

const sequence = (...parts) => der(0x30, ...parts);
const commonName = (name) => sequence(der(0x31, sequence(hex('0603550403'), der(0x0c, name))));
const newYear = (year) => der(0x17, `${year % 100}0101000000Z`);

const ECDSA_SHA256 = sequence(hex('06082a8648ce3d040302'));
const IS_AUTHORITY = sequence(hex('0603551d13'), der(0x04, sequence(hex('0101ff'))));
const extension = (id, content = '0500') => sequence(hex(id), der(0x04, hex(content)));

const SIGNER_MARK = extension('060a2a864886f76364060b01');
export const INTERMEDIATE_MARK = extension('060a2a864886f76364060201');
/** Holds the bytes of the signer's mark without being it. */
export const LOOKALIKE_MARK = extension('06032a0304', '060a2a864886f76364060b01');
export const AUTHORITY = [IS_AUTHORITY];

function issue(name, { issuer, extensions, years = [2020, 2040], curve = 'P-256' }) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: curve });
  const signer = issuer ?? { name, privateKey };
  const body = sequence(
    hex('a003020102020101'),
    ECDSA_SHA256,
    commonName(signer.name),
    sequence(...years.map(newYear)),
    commonName(name),
    publicKey.export({ type: 'spki', format: 'der' }),
    der(0xa3, sequence(...extensions)),
  );
  const signature = der(0x03, [0], sign('sha256', body, signer.privateKey));
  const certificate = new X509Certificate(sequence(body, ECDSA_SHA256, signature));
  return { name, privateKey, certificate };
}

/** A chain shaped like the App Store's. `changes` alter how its certificates are issued. */
export function createChain(root = issue('Root', { extensions: AUTHORITY }), changes = {}) {
  const intermediate = issue('Intermediate', {
    issuer: root,
    extensions: [...AUTHORITY, INTERMEDIATE_MARK],
    ...changes.intermediate,
  });
  const leaf = issue('Leaf', { issuer: intermediate, extensions: [SIGNER_MARK], ...changes.leaf });
  return [leaf, intermediate, root];
}

export const signTransaction = (chain, transaction, alg = 'ES256') =>
  new CompactSign(Buffer.from(JSON.stringify(transaction)))
    .setProtectedHeader({
      alg,
      x5c: chain.map(({ certificate }) => certificate.raw.toString('base64')),
    })
    .sign(chain[0].privateKey);
