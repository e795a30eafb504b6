import { holds } from '../../search/words/question.js';

/**
 * Each business's best score without the AI, by business id. A text that has the word which names
 * the thing scores the threshold, and the request's other words take it from there up to 1.
 */
export function scoreByWords({ settings }, { words }, candidates) {
  const [thing, ...others] = words.toSorted((one, other) => one.rank - other.rank);
  const scores = new Map();
  for (const { businessId, terms } of candidates) {
    if (!thing || !holds(terms, thing)) continue;
    const held = others.filter((word) => holds(terms, word));
    const share = others.length > 0 ? held.length / others.length : 1;
    const score = settings.MATCH_THRESHOLD + (1 - settings.MATCH_THRESHOLD) * share;
    scores.set(businessId, Math.max(score, scores.get(businessId) ?? 0));
  }
  return scores;
}
