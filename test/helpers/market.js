import { randomUUID } from 'node:crypto';
import { setBlocked } from '@askaround/backend/src/accounts/blocks.js';
import { setReviewer } from '@askaround/backend/src/accounts/users.js';
import { joinThread } from './chat.js';
import { topUp } from './credits.js';
import { askFor, hire, offerOn, openShop, orderFrom, showCode } from './orders.js';
import { jpeg } from './pictures.js';

/** Free text in a market that only the people concerned may read. */
export const PRIVATE = 'Private between us';

const picture = await jpeg();

/** One of everything: a business with its courier, and a buyer who is dealing with it. */
export async function openMarket(api) {
  const [seller, buyer, rider, reviewer] = await Promise.all([
    openShop(api),
    api.signIn(),
    api.signIn(),
    api.signIn(),
  ]);
  const { owner } = seller;
  const upload = async (client, purpose) => (await client.upload(purpose, picture)).url;
  await Promise.all([topUp(owner), topUp(buyer), setReviewer(api.db, reviewer.user.email, true)]);

  const photoUrl = await upload(buyer, 'request');
  const request = await askFor(buyer, { text: PRIVATE, photos: [photoUrl] });
  const acceptedOffer = await offerOn(await askFor(buyer), seller);
  const offerOrder = await buyer.post(`/offers/${acceptedOffer.id}/accept`);
  const order = await orderFrom(seller, buyer, { note: PRIVATE });

  const docUrls = [await upload(owner, 'document')];
  const conversation = await buyer.post('/conversations', { businessId: seller.id });
  const thread = await joinThread(buyer, conversation.id);
  const message = await thread.say(PRIVATE, { photoUrl: await upload(buyer, 'chat') });
  thread.socket.close();

  await setBlocked(api.db, buyer.user.id, reviewer.user.id, true);
  const [block] = (await buyer.get('/me/blocks')).items;

  return {
    seller,
    owner,
    buyer,
    reviewer,
    photoUrl,
    docUrls,
    request,
    acceptedOffer,
    offerOrder,
    order,
    conversation,
    message,
    block,
    courier: await hire(seller, rider),
    offer: await offerOn(request, seller, { note: PRIVATE }),
    token: await showCode(order, owner),
    report: await buyer.post('/reports', {
      subject: 'product',
      subjectId: seller.product.id,
      reason: 'scam',
      note: PRIVATE,
    }),
    application: await owner.post(
      `/businesses/${seller.id}/verification`,
      { docUrls },
      { 'Idempotency-Key': randomUUID() },
    ),
  };
}
