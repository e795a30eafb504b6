import { evictVector, findCachedVectors, getOrCreateVectors } from './embeddings.js';

const BATCH_SIZE = 64;
// After this, only cached vectors are compared. Later requests embed what this one left out.
const EMBEDDING_BUDGET_MS = 5000;

/** The cosine of two unit vectors, to four decimals. */
function computeCosine(a, b) {
  let sum = 0;
  for (let index = 0; index < a.length; index += 1) sum += a[index] * b[index];
  return Math.round(sum * 10_000) / 10_000;
}

/** Each business's best cosine with the request, by business id. Holds one batch at a time. */
export async function scoreByMeaning(services, request, candidates) {
  const deadline = performance.now() + EMBEDDING_BUDGET_MS;
  const ownVectors = await getOrCreateVectors(services, [request.text], { requestId: request.id });
  const requestVector = ownVectors.get(request.text);
  const dimension = requestVector.length;

  const scores = new Map();
  for (let start = 0; start < candidates.length; start += BATCH_SIZE) {
    const batch = candidates.slice(start, start + BATCH_SIZE);
    const texts = batch.map(({ text }) => text);
    const canEmbed = start === 0 || performance.now() < deadline;
    const getVectors = canEmbed ? getOrCreateVectors : findCachedVectors;
    const vectors = await getVectors(services, texts, { dimension });
    for (const { businessId, text } of batch) {
      const vector = vectors.get(text);
      if (!vector) continue;
      if (vector.length !== dimension) {
        // Either side may be wrong. A wrong listing vector is a cache miss for the next request.
        await evictVector(services, request.text);
        throw new Error(`Vector dimensions differ: request=${dimension}, listing=${vector.length}`);
      }
      const score = computeCosine(requestVector, vector);
      scores.set(businessId, Math.max(score, scores.get(businessId) ?? 0));
    }
  }
  return scores;
}
