import { digest } from '../../core/secrets.js';
import { embedTexts } from '../ai.js';

const toBytes = (vector) => Buffer.from(vector.buffer);
// Copied, because a pooled buffer need not start on a multiple of four bytes.
const fromBytes = (bytes) => new Float32Array(new Uint8Array(bytes).buffer);

/** The cached vectors of `texts`, by text. With `dimension`, other sizes count as cache misses. */
export async function findCachedVectors({ db, ai }, texts, { dimension } = {}) {
  const byDigest = new Map(texts.map((text) => [digest(text), text]));
  const rows = await db.rows(
    `SELECT text_digest, vector FROM embeddings
     WHERE model = $1 AND text_digest = ANY ($2) AND ($3::integer IS NULL OR length(vector) = 4 * $3)`,
    [ai.embeddingModel, [...byDigest.keys()], dimension],
  );
  return new Map(rows.map((row) => [byDigest.get(row.textDigest), fromBytes(row.vector)]));
}

/**
 * A vector for every text, by text. Cache misses are embedded and stored, replacing any cached
 * vector of another `dimension`. A vector stored with `requestId` is deleted with that request.
 */
export async function getOrCreateVectors(services, texts, { dimension, requestId } = {}) {
  const { db, ai } = services;
  const vectors = await findCachedVectors(services, texts, { dimension });
  const missing = [...new Set(texts)].filter((text) => !vectors.has(text));
  if (missing.length === 0) return vectors;

  const created = await embedTexts(ai, missing);
  // In digest order, so that two jobs storing the same texts can't deadlock.
  await db.rows(
    `INSERT INTO embeddings (model, request_id, text_digest, vector)
     SELECT $1, $2, * FROM unnest($3::text[], $4::bytea[]) AS created (text_digest, vector)
     ORDER BY text_digest
     ON CONFLICT (model, text_digest) DO UPDATE SET vector = excluded.vector, created_at = now()`,
    [ai.embeddingModel, requestId, missing.map(digest), created.map(toBytes)],
  );
  missing.forEach((text, index) => vectors.set(text, created[index]));
  return vectors;
}

export const evictVector = ({ db, ai }, text) =>
  db.rows('DELETE FROM embeddings WHERE model = $1 AND text_digest = $2', [
    ai.embeddingModel,
    digest(text),
  ]);

/** Drops vectors of edited texts and former models. One that is still needed is embedded again. */
export const deleteExpiredVectors = (db) =>
  db.rows(
    `DELETE FROM embeddings WHERE (model, text_digest) IN (
       SELECT model, text_digest FROM embeddings
       WHERE created_at < now() - interval '90 days' LIMIT 5000)`,
  );
