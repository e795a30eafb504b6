import { ACTIONS, GOODS, GRAMMAR, SERVICES, STOP_WORDS } from './wordLists.js';

const collectTerms = (language, markers) =>
  new Set([
    ...markers,
    ...[...GOODS, ...SERVICES, ...ACTIONS]
      .flatMap((group) => group[language].flat())
      .filter((term) => !STOP_WORDS.has(term)),
  ]);

const ENGLISH_TERMS = collectTerms('english', GRAMMAR.englishMarkers);
const FRENCH_TERMS = collectTerms('french', GRAMMAR.frenchMarkers);

/** 'en' or 'fr', whichever has more of `tokens` in its word lists. A tie gives `fallback`. */
export function detectLanguage(tokens, fallback) {
  let frenchLead = 0;
  for (const { term, hasFrenchSpelling } of tokens) {
    frenchLead += (hasFrenchSpelling || FRENCH_TERMS.has(term)) - ENGLISH_TERMS.has(term);
  }
  if (frenchLead === 0) return fallback;
  return frenchLead > 0 ? 'fr' : 'en';
}
