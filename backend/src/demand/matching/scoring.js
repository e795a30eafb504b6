import { scoreByMeaning } from './meaning.js';
import { buildShortlist } from './shortlist.js';
import { findWordMatches, scoreByWords } from './words.js';

/**
 * Scores `businesses`, given nearest first, against a request: a map from business id to score.
 * With an AI, at most `maxTexts` listings are compared. Without one, or if it fails, words decide.
 */
export async function scoreBusinesses(services, request, businesses, maxTexts) {
  const { db, ai, log, settings } = services;
  if (businesses.length === 0) return new Map();
  const wordMatches = await findWordMatches(db, request, businesses, settings);
  const wordScores = scoreByWords(wordMatches, settings.MATCH_THRESHOLD);
  if (!ai?.embed) return wordScores;
  try {
    const { category } = request;
    const texts = await buildShortlist(db, { category, businesses, wordMatches, maxTexts });
    const meaningScores = await scoreByMeaning(services, request, texts);
    // A word match that was not embedded in time still counts, with the lowest passing score.
    const fallbackScores = [...wordScores.keys()].map((id) => [id, settings.MATCH_THRESHOLD]);
    return new Map([...fallbackScores, ...meaningScores]);
  } catch (err) {
    log.warn({ err }, 'matching by words instead');
    return wordScores;
  }
}
