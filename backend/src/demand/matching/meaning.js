import { storedVectors, vectorsFor } from './embeddings.js';

const BATCH = 64;
// After this, only stored vectors are compared. Later requests embed what this one left out.
const EMBED_FOR_MS = 5000;

/** The cosine of two vectors of length 1, to four decimals. */
function cosine(one, other) {
  if (one.length !== other.length) throw new Error('The AI gave vectors of different sizes');
  let sum = 0;
  for (let index = 0; index < one.length; index += 1) sum += one[index] * other[index];
  return Math.round(sum * 10_000) / 10_000;
}

/** Each business's best cosine with the request, by business id. Holds one batch at a time. */
export async function scoreByMeaning(services, request, candidates) {
  const stopEmbeddingAt = performance.now() + EMBED_FOR_MS;
  const wanted = (await vectorsFor(services, [request.text], request.id)).get(request.text);

  const scores = new Map();
  for (let start = 0; start < candidates.length; start += BATCH) {
    const batch = candidates.slice(start, start + BATCH);
    const read = start === 0 || performance.now() < stopEmbeddingAt ? vectorsFor : storedVectors;
    const texts = batch.map(({ text }) => text);
    const vectors = await read(services, texts);
    for (const { businessId, text } of batch.filter((each) => vectors.has(each.text))) {
      const score = cosine(wanted, vectors.get(text));
      scores.set(businessId, Math.max(score, scores.get(businessId) ?? 0));
    }
  }
  return scores;
}
