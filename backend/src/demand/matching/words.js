import { termsOf } from '@askaround/common/words';

/** Each business's best share of the request's words, by business id. */
export function scoreByWords(_services, request, candidates) {
  const words = termsOf(request.text);
  const scores = new Map();
  for (const { businessId, terms } of candidates) {
    const share = words.filter((word) => terms.includes(word)).length / words.length;
    scores.set(businessId, Math.max(share, scores.get(businessId) ?? 0));
  }
  return scores;
}
