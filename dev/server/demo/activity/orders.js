async function handOver(order, holder, next) {
  const { token } = await holder.post(`/orders/${order.id}/code`);
  await next.post('/handoffs/scan', { orderId: order.id, token });
}

/** Three orders from Ember Kitchen: delivered, just placed, and with the courier, with a chat. */
export async function addOrders({ buyer, neighbour, courier, ember }) {
  const { id: businessId, owner, branches, item } = ember;
  function place(person, title, quantity, note) {
    const { id: productId, price: unitPrice } = item(title);
    return person.post('/orders', {
      productId,
      branchId: branches[0].id,
      quantity,
      unitPrice,
      note,
    });
  }

  await owner.post(`/businesses/${businessId}/members`, { email: courier.email });
  await courier.post(`/businesses/${businessId}/members/accept`);

  await handOver(await place(buyer, 'Egusi soup and pounded yam', 2), owner, buyer);
  await place(neighbour, 'Small chops platter', 3, 'I will collect at four.');
  const tray = await place(buyer, 'Party jollof tray', 1, 'Deliver to 18 Market Road, green gate.');
  await owner.put(`/orders/${tray.id}/couriers`, { userIds: [courier.id] });
  await handOver(tray, owner, courier);

  const thread = await buyer.post('/conversations', { businessId });
  await buyer.say(thread, 'Good afternoon. Can the jollof tray be mild? It is for children.');
  await buyer.read(
    await owner.say(thread, 'Of course. We will pack the pepper sauce on the side.'),
  );
  await owner.read(await buyer.say(thread, 'Perfect, I have just ordered. Thank you!'));
  await owner.say(thread, 'Sani has left with it. He should reach you in 15 minutes.');
}
