import accounts from './accounts.js';
import catalogue from './catalogue.js';
import chat from './chat.js';
import core from './core.js';
import credits from './credits.js';
import demand from './demand.js';
import media from './media.js';
import orders from './orders.js';
import search from './search.js';

/** Every refusal that the API can give: its code, HTTP status and sentence in each language. */
export const REFUSALS = {
  ...core,
  ...accounts,
  ...media,
  ...credits,
  ...catalogue,
  ...search,
  ...demand,
  ...orders,
  ...chat,
};
