import { createHash, createHmac, randomBytes } from 'node:crypto';

export const randomToken = (bytes) => randomBytes(bytes).toString('hex');

/** For values too random to guess. */
export const digest = (value) => createHash('sha256').update(value).digest('base64url');

/** For guessable values, such as codes and emails: a copy of the database alone can't test them. */
export const keyedDigest = ({ APP_SECRET }, ...parts) =>
  createHmac('sha256', APP_SECRET).update(JSON.stringify(parts)).digest('base64url');
