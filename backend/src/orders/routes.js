import {
  acceptOfferSchema,
  cancellationSchema,
  couriersSchema,
  invitationSchema,
  memberListSchema,
  orderListSchema,
  orderNoteSchema,
  orderSchema,
  scanSchema,
} from '@askaround/common/schemas/orders';
import { cancelOrder } from './cancelling.js';
import { setCouriers } from './couriers.js';
import { createHandoffCode, confirmHandoff } from './handoffs.js';
import {
  acceptInvitation,
  inviteCourier,
  listMembers,
  listMemberships,
  removeMember,
} from './members.js';
import { updateOrderNote } from './note.js';
import { placeOfferOrder, placeProductOrder } from './placing.js';
import { listOrders, readOrder, readOrderByOffer } from './reading.js';
import { takeBackOrder } from './takeBack.js';

export const routes = [
  // The buyer turns an offer into an order, which declines the other offers.
  {
    method: 'post',
    path: '/offers/:id/accept',
    body: acceptOfferSchema,
    handle: (ctx) => placeOfferOrder(ctx, ctx.params.id, ctx.body),
  },
  // The order that an accepted offer became.
  {
    method: 'get',
    path: '/offers/:id/order',
    handle: (ctx) => readOrderByOffer(ctx, ctx.params.id),
  },
  // Orders a product at the price that the buyer saw.
  {
    method: 'post',
    path: '/orders',
    body: orderSchema,
    rate: 'too_many_orders',
    handle: (ctx) => placeProductOrder(ctx, ctx.body),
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
  // The buyer adds or corrects the delivery address of an open order.
  {
    method: 'patch',
    path: '/orders/:id',
    body: orderNoteSchema,
    handle: (ctx) => updateOrderNote(ctx, ctx.params.id, ctx.body.note),
  },
  // For the owner while it is open; for the buyer while it is placed or its handoff is overdue.
  {
    method: 'post',
    path: '/orders/:id/cancel',
    body: cancellationSchema,
    handle: (ctx) => cancelOrder(ctx, ctx.params.id, ctx.body),
  },
  // The owner holds an order in transit again, to deliver or reassign it.
  {
    method: 'post',
    path: '/orders/:id/take-back',
    handle: (ctx) => takeBackOrder(ctx, ctx.params.id),
  },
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
    handle: (ctx) => createHandoffCode(ctx, ctx.params.id),
  },
  // The next holder confirms receiving it. The buyer's scan delivers it.
  {
    method: 'post',
    path: '/handoffs/scan',
    body: scanSchema,
    handle: (ctx) => confirmHandoff(ctx, ctx.body),
  },
  // Invites a courier, or mails a pending invitation again.
  // The reply is the same whether or not the address has an account.
  {
    method: 'post',
    path: '/businesses/:id/members',
    body: invitationSchema,
    rate: 'too_many_invitations',
    handle: (ctx) => inviteCourier(ctx, ctx.params.id, ctx.body.email),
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
