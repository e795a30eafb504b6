import { digest } from '../../core/secrets.js';
import { embed } from '../ai.js';

const toBytes = (vector) => Buffer.from(vector.buffer);
// Copied, because a pooled buffer need not start on a multiple of four bytes.
const fromBytes = (bytes) => new Float32Array(new Uint8Array(bytes).buffer);

/** The vectors that this model has already made for any of these texts, by text. */
export async function storedVectors({ db, ai }, texts) {
  const byDigest = new Map(texts.map((text) => [digest(text), text]));
  const rows = await db.rows(
    'SELECT text_digest, vector FROM embeddings WHERE model = $1 AND text_digest = ANY ($2)',
    [ai.embeddingModel, [...byDigest.keys()]],
  );
  return new Map(rows.map((row) => [byDigest.get(row.textDigest), fromBytes(row.vector)]));
}

/** A vector for every text, by text. Those that the AI has to make are stored. */
export async function vectorsFor(services, texts, requestId) {
  const { db, ai } = services;
  const vectors = await storedVectors(services, texts);
  const missing = [...new Set(texts)].filter((text) => !vectors.has(text));
  if (missing.length === 0) return vectors;

  const made = await embed(ai, missing);
  // In digest order, so that two jobs storing the same texts can't deadlock.
  await db.rows(
    `INSERT INTO embeddings (model, request_id, text_digest, vector)
     SELECT $1, $2, * FROM unnest($3::text[], $4::bytea[]) AS made (text_digest, vector)
     ORDER BY text_digest ON CONFLICT DO NOTHING`,
    [ai.embeddingModel, requestId, missing.map(digest), made.map(toBytes)],
  );
  missing.forEach((text, index) => vectors.set(text, made[index]));
  return vectors;
}

/** Drops vectors of edited texts and former models. One that is still wanted is made again. */
export const deleteExpiredVectors = (db) =>
  db.rows(
    `DELETE FROM embeddings WHERE (model, text_digest) IN (
       SELECT model, text_digest FROM embeddings
       WHERE created_at < now() - interval '90 days' LIMIT 5000)`,
  );
