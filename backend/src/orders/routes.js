import {
  acceptOfferSchema,
  couriersSchema,
  invitationSchema,
  memberListSchema,
  orderListSchema,
  orderSchema,
  scanSchema,
} from '@askaround/common/schemas/orders';
import { cancelOrder } from './cancelling.js';
import { setCouriers } from './couriers.js';
import { makeCode, scanCode } from './handoffs.js';
import { acceptInvitation, invite, listMembers, listMemberships, removeMember } from './members.js';
import { orderFromOffer, orderProduct } from './placing.js';
import { listOrders, readOrder, readOrderOfOffer } from './reading.js';

export const routes = [
  // The buyer turns an offer into an order, which declines the other offers.
  {
    method: 'post',
    path: '/offers/:id/accept',
    body: acceptOfferSchema,
    handle: (ctx) => orderFromOffer(ctx, ctx.params.id, ctx.body),
  },
  // The order that an accepted offer became.
  {
    method: 'get',
    path: '/offers/:id/order',
    handle: (ctx) => readOrderOfOffer(ctx, ctx.params.id),
  },
  // Orders a product at the price that the buyer saw.
  {
    method: 'post',
    path: '/orders',
    body: orderSchema,
    handle: (ctx) => orderProduct(ctx, ctx.body),
  },
  // What the caller bought, sold or carries.
  {
    method: 'get',
    path: '/orders',
    query: orderListSchema,
    handle: (ctx) => listOrders(ctx, ctx.query),
  },
  // One order with its legs, for its buyer, owner and couriers.
  { method: 'get', path: '/orders/:id', handle: (ctx) => readOrder(ctx, ctx.params.id) },
  // For either side while it is placed, and only for the owner in transit.
  { method: 'post', path: '/orders/:id/cancel', handle: (ctx) => cancelOrder(ctx, ctx.params.id) },
  // The owner chooses who carries it, in carrying order.
  {
    method: 'put',
    path: '/orders/:id/couriers',
    body: couriersSchema,
    handle: (ctx) => setCouriers(ctx, ctx.params.id, ctx.body.userIds),
  },
  // Whoever has the order gets a code to show.
  {
    method: 'post',
    path: '/orders/:id/code',
    skipIdempotency: true,
    handle: (ctx) => makeCode(ctx, ctx.params.id),
  },
  // The next holder confirms receiving it. The buyer's scan delivers it.
  {
    method: 'post',
    path: '/handoffs/scan',
    body: scanSchema,
    handle: (ctx) => scanCode(ctx, ctx.body),
  },
  // Invites a courier. The reply is the same whether or not the address has an account.
  {
    method: 'post',
    path: '/businesses/:id/members',
    body: invitationSchema,
    rate: 'too_many_invitations',
    handle: (ctx) => invite(ctx, ctx.params.id, ctx.body.email),
  },
  // A business's couriers and invitations, for its owner.
  {
    method: 'get',
    path: '/businesses/:id/members',
    query: memberListSchema,
    handle: (ctx) => listMembers(ctx, ctx.params.id, ctx.query),
  },
  // The person invited agrees to carry.
  {
    method: 'post',
    path: '/businesses/:id/members/accept',
    handle: (ctx) => acceptInvitation(ctx, ctx.params.id),
  },
  // Either side ends an invitation or a membership.
  {
    method: 'delete',
    path: '/businesses/:id/members/:memberId',
    handle: (ctx) => removeMember(ctx, ctx.params.id, ctx.params.memberId),
  },
  // The businesses that have invited the caller, or that the caller carries for.
  {
    method: 'get',
    path: '/me/memberships',
    query: memberListSchema,
    handle: (ctx) => listMemberships(ctx, ctx.query),
  },
];
