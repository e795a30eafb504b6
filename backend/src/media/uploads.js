import { ApiError } from '../core/apiError.js';
import { prepared } from '../core/database.js';
import { writeSizes } from './fileStorage.js';
import { IS_PUBLICLY_REFERENCED, UPLOAD_URL } from './references.js';

export const DAILY_QUOTA_BYTES = 250 * 2 ** 20;

const URL_PATTERN = /^\/media\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;
const FILE_COLUMNS = `id, owner_id, purpose, content_type, ${UPLOAD_URL} AS url`;

const SELECT_WITH_VISIBILITY = prepared(`
  SELECT ${FILE_COLUMNS},
         purpose = 'listing' AND (NOT was_attached OR ${IS_PUBLICLY_REFERENCED}) AS is_public
  FROM uploads WHERE id = $1`);

const parseIds = (urls) => urls.map((url) => URL_PATTERN.exec(url)?.[1]);

async function assertWithinQuota(db, ownerId, byteCount) {
  // Concurrent uploads by one owner are counted one after another.
  await db.rows(`SELECT pg_advisory_xact_lock(hashtextextended('uploads ' || $1, 0))`, [ownerId]);
  const { usedBytes } = await db.row(
    `SELECT coalesce(sum(byte_count), 0) AS used_bytes FROM uploads
     WHERE owner_id = $1 AND created_at > now() - interval '24 hours'`,
    [ownerId],
  );
  if (usedBytes + byteCount > DAILY_QUOTA_BYTES) {
    throw new ApiError('upload_quota_exceeded', { limit: DAILY_QUOTA_BYTES / 2 ** 20 });
  }
}

export async function storeUpload({ db, settings, user }, purpose, { contentType, sizes }) {
  const byteCount = Object.values(sizes).reduce((total, bytes) => total + bytes.length, 0);
  await assertWithinQuota(db, user.id, byteCount);
  const file = await db.row(
    `INSERT INTO uploads (owner_id, purpose, content_type, byte_count) VALUES ($1, $2, $3, $4)
     RETURNING ${FILE_COLUMNS}`,
    [user.id, purpose, contentType, byteCount],
  );
  await writeSizes(settings, file, sizes);
  return { url: file.url, contentType };
}

/** The uploads behind these URLs: `{id, ownerId, purpose, contentType, url}`. */
export const findUploads = (db, urls) =>
  db.rows(`SELECT ${FILE_COLUMNS} FROM uploads WHERE id = ANY ($1)`, [parseIds(urls)]);

/**
 * One upload with `isPublic`, which a listing picture loses once it is removed from its listings.
 */
export async function requireUpload(db, uploadId) {
  const file = await db.row(SELECT_WITH_VISIBILITY, [uploadId]);
  if (!file) throw new ApiError('not_found');
  return file;
}

/**
 * Throws `not_your_upload` at `field` unless the caller uploaded all of `urls` for `purpose`. Call
 * it in the transaction that stores the URLs: it locks the uploads against the cleanup job.
 */
export async function requireOwnUploads({ db, user }, urls, purpose, field) {
  if (urls.length === 0) return [];
  const files = await db.rows(
    `UPDATE uploads SET was_attached = true, unused_since = NULL
     WHERE id = ANY ($1) AND owner_id = $2 AND purpose = $3 RETURNING ${FILE_COLUMNS}`,
    [parseIds(urls), user.id, purpose],
  );
  if (files.length < new Set(urls).size) throw new ApiError('not_your_upload', {}, { field });
  return files;
}
