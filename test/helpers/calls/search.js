import { ORIGIN } from '../catalogue.js';
import { signedIn, targetEntity } from './rules.js';

export default {
  'GET /search': signedIn(() => ({ ...ORIGIN, q: 'jollof' })),
  'GET /flow': signedIn(() => ORIGIN),
  'GET /saved': signedIn(),
  'GET /saved/:id': signedIn(targetEntity('product')),
  'PUT /saved/:id': signedIn(targetEntity('product')),
  'DELETE /saved/:id': signedIn(targetEntity('product')),
};
