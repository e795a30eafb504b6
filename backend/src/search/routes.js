import { searchSchema } from '@askaround/common/schemas/search';
import { z } from 'zod';
import { searchPage } from './page.js';

export const routes = [
  // Items, sellers or both, closest first. docs/ordering.md has the rules.
  {
    method: 'get',
    path: '/search',
    query: z.compile(searchSchema),
    rate: 'too_many_searches',
    handle: ({ searchDb, query, user, language, settings }) =>
      searchPage(searchDb, {
        ...query,
        userId: user.id,
        language,
        currency: settings.CURRENCY,
        localWordsFile: settings.LOCAL_WORDS_FILE,
      }),
  },
];
