import { branch, loadShops, ORIGIN, product, shop } from './catalogue.js';

/** A business with one branch and one product, and its owner signed in. */
export async function openShop(api, item = {}, business = {}) {
  const owner = await api.signIn();
  const [{ id, branches, products }] = await loadShops(
    api,
    shop('Ember Kitchen', {
      ownerEmail: owner.user.email,
      branches: [branch(800, { name: 'Sabo branch', address: '7 Herbert Way' })],
      products: [product('Jollof tray', item)],
      ...business,
    }),
  );
  return { id, owner, branch: branches[0], product: products[0] };
}

export const orderFrom = (seller, buyer, changes, headers) =>
  buyer.post(
    '/orders',
    {
      productId: seller.product.id,
      branchId: seller.branch.id,
      quantity: 1,
      unitPrice: seller.product.price,
      ...changes,
    },
    headers,
  );

/** Invites someone, who accepts. Their client gains `memberPath`, the address of the membership. */
export async function hire(seller, courier) {
  const members = `/businesses/${seller.id}/members`;
  await seller.owner.post(members, { email: courier.user.email });
  const { id } = await courier.post(`${members}/accept`);
  return { ...courier, memberPath: `${members}/${id}` };
}

export const routeThrough = (seller, order, ...couriers) =>
  seller.owner.put(`/orders/${order.id}/couriers`, {
    userIds: couriers.map((courier) => courier.user.id),
  });

export const showCode = async (order, holder) =>
  (await holder.post(`/orders/${order.id}/code`)).token;

export const scan = (order, receiver, token) =>
  receiver.post('/handoffs/scan', { orderId: order.id, token });

export const handOver = async (order, holder, receiver) =>
  scan(order, receiver, await showCode(order, holder));

export const askFor = (buyer, changes) =>
  buyer.post('/requests', { category: 'food', text: 'Lunch for twelve', ...ORIGIN, ...changes });

export const offerOn = (request, seller, changes) =>
  seller.owner.post('/offers', {
    requestId: request.id,
    businessId: seller.id,
    price: 5000,
    note: 'Ready by noon',
    ...changes,
  });

export const stockOf = async ({ db }, seller) =>
  (await db.row('SELECT stock FROM products WHERE id = $1', [seller.product.id])).stock;
