import { ApiError } from '../core/apiError.js';
import { writeSizes } from './fileStorage.js';

const URL_FORM = /^\/media\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;
const FILE = `id, owner_id, purpose, content_type, '/media/' || id AS url`;

export async function storeUpload({ db, settings, user }, purpose, { contentType, sizes }) {
  const file = await db.row(
    `INSERT INTO uploads (owner_id, purpose, content_type) VALUES ($1, $2, $3) RETURNING ${FILE}`,
    [user.id, purpose, contentType],
  );
  await writeSizes(settings, file, sizes);
  return { url: file.url, contentType };
}

/** The uploads behind these addresses: `{id, ownerId, purpose, contentType, url}`. */
export const findUploads = (db, urls) =>
  db.rows(`SELECT ${FILE} FROM uploads WHERE id = ANY ($1)`, [
    urls.map((url) => URL_FORM.exec(url)?.[1]),
  ]);

/** Refuses, beside `field`, unless the caller uploaded every one of these for this purpose. */
export async function requireOwnUploads({ db, user }, urls, purpose, field) {
  if (urls.length === 0) return [];
  const own = (await findUploads(db, urls)).filter(
    (file) => file.ownerId === user.id && file.purpose === purpose,
  );
  if (own.length < new Set(urls).size) throw new ApiError('not_your_upload', {}, { field });
  return own;
}
