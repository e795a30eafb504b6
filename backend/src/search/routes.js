import { searchSchema } from '@askaround/common/schemas/search';
import { z } from 'zod';
import { sendJsonText } from '../core/http.js';
import { searchPage } from './page.js';

export const routes = [
  // Items or sellers, closest first. docs/ordering.md has the rules.
  {
    method: 'get',
    path: '/search',
    query: z.compile(searchSchema),
    rate: 'too_many_searches',
    shared: true,
    handle: ({ db, query, language }) => searchPage(db, { ...query, language }),
    send: sendJsonText,
  },
];
