import {
  buyer,
  courier,
  getIdFromUrl,
  owner,
  signedIn,
  targetBusiness,
  targetEntity,
} from './rules.js';

export default {
  'POST /orders': signedIn(({ seller: { product, branch } }) => ({
    productId: product.id,
    branchId: branch.id,
    quantity: 1,
    unitPrice: product.price,
  })),
  'GET /orders': owner(targetBusiness),
  'GET /orders/:id': buyer(targetEntity('order')),
  'POST /orders/:id/cancel': buyer(targetEntity('order')),
  'PATCH /orders/:id': buyer(targetEntity('order', { note: '4 Palm Close' })),
  'POST /orders/:id/take-back': owner(targetEntity('order')),
  'PUT /orders/:id/couriers': owner(targetEntity('order', { userIds: [] })),
  'POST /orders/:id/code': owner(targetEntity('order')),
  'POST /handoffs/scan': buyer(({ order, token }) => ({ orderId: order.id, token })),
  'POST /businesses/:id/members': owner(targetEntity('seller', { email: 'rider@example.test' })),
  'GET /businesses/:id/members': owner(targetEntity('seller')),
  'POST /businesses/:id/members/accept': courier(targetEntity('seller')),
  'DELETE /businesses/:id/members/:memberId': owner(({ seller, courier: { memberPath } }) => ({
    id: seller.id,
    memberId: getIdFromUrl(memberPath),
  })),
  'GET /me/memberships': signedIn(),
};
