import accounts from './accounts.js';
import catalogue from './catalogue.js';
import chat from './chat.js';
import core from './core.js';
import credits from './credits.js';
import demand from './demand.js';
import media from './media.js';
import moderation from './moderation.js';
import orders from './orders.js';
import search from './search.js';

/** Every API error: its code, HTTP status and message in each language. */
export const API_ERRORS = {
  ...core,
  ...accounts,
  ...media,
  ...credits,
  ...catalogue,
  ...search,
  ...demand,
  ...orders,
  ...chat,
  ...moderation,
};
