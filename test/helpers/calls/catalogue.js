import { ORIGIN } from '../catalogue.js';
import { owner, signedIn, targetEntity } from './rules.js';

export default {
  'GET /businesses': signedIn(),
  'POST /businesses': signedIn(() => ({ name: 'Stall', categories: ['food'] })),
  'GET /businesses/:id': signedIn(targetEntity('seller', ORIGIN)),
  'PATCH /businesses/:id': owner(targetEntity('seller', { name: 'Renamed' })),
  'DELETE /businesses/:id': owner(targetEntity('seller')),
  'GET /businesses/:id/branches': signedIn(targetEntity('seller', ORIGIN)),
  'GET /businesses/:id/branch-ids': owner(targetEntity('seller')),
  'POST /businesses/:id/branches': owner(targetEntity('seller', { name: 'Second', ...ORIGIN })),
  'GET /branches/:id': signedIn(targetEntity('branch')),
  'PATCH /branches/:id': owner(targetEntity('branch', { name: 'Moved', ...ORIGIN })),
  'GET /branches/:id/removal': owner(targetEntity('branch')),
  'DELETE /branches/:id': owner(targetEntity('branch')),
  'GET /businesses/:id/products': owner(targetEntity('seller')),
  'POST /businesses/:id/products': owner(
    targetEntity('seller', { title: 'Soup', category: 'food', price: 100 }),
  ),
  'GET /products/:id': signedIn(targetEntity('product', ORIGIN)),
  'PATCH /products/:id': owner(targetEntity('product', { price: 1 })),
  'PUT /products/:id/sold-out': owner(({ seller }) => ({
    id: seller.product.id,
    branchId: seller.branch.id,
    soldOut: true,
  })),
  'DELETE /products/:id': owner(targetEntity('product')),
};
