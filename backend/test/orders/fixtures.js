import {
  handOver,
  hire,
  openShop,
  orderFrom,
  routeThrough,
} from '@askaround/test/helpers/orders.js';

/** A seller with one product, a buyer, and two couriers. `product` overrides the product's fields. */
export async function createParties(api, product) {
  const seller = await openShop(api, product);
  return {
    seller,
    owner: seller.owner,
    buyer: await api.signIn(),
    courier: await hire(seller, await api.signIn()),
    secondCourier: await hire(seller, await api.signIn()),
  };
}

/** Places an order and hands it to `courier`. */
export async function createOrderInTransit({ seller, owner, buyer, courier }, fields) {
  const order = await routeThrough(seller, await orderFrom(seller, buyer, fields), courier);
  return handOver(order, owner, courier);
}

export const fetchOrder = (client, order) => client.get(`/orders/${order.id}`);

export const cancelOrder = (client, order, body) => client.post(`/orders/${order.id}/cancel`, body);

export const takeBackOrder = (client, order) => client.post(`/orders/${order.id}/take-back`);

/** The kinds of `client`'s notifications about `subject`, newest first. */
export async function listNotificationKinds(client, subject) {
  const { items } = await client.get('/notifications');
  return items.filter(({ subjectId }) => subjectId === subject.id).map(({ kind }) => kind);
}
