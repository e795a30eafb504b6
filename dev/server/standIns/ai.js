import { createHash } from 'node:crypto';
import { listKeywords } from '@askaround/backend/src/search/words/sentences.js';

const DIMENSIONS = 384;

// Each keyword adds to one dimension, so the cosine of two texts grows with the words they share.
function buildKeywordVector(text) {
  // Without its ending, so that a plural counts as its singular.
  const keywords = listKeywords(text).map((keyword) => keyword.replace(/e?s?$/, ''));
  const vector = Array(DIMENSIONS).fill(0);
  for (const keyword of keywords.length > 0 ? keywords : [text]) {
    vector[createHash('sha1').update(keyword).digest().readUInt32BE() % DIMENSIONS] += 1;
  }
  return vector;
}

/** Stands in for the AI: every photo shows shoes, and vectors are made from keywords. */
export const aiStandIn = {
  embeddingModel: 'keywords',
  embed: async (texts) => texts.map(buildKeywordVector),
  describePhoto: async () => ({ text: 'White running shoes', category: 'stuffs' }),
};
