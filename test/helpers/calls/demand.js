import { ORIGIN } from '../catalogue.js';
import { buyer, owner, signedIn, targetBusiness, targetEntity } from './rules.js';

export default {
  'POST /photo-description': buyer(({ photoUrl }) => ({ photoUrl })),
  'POST /requests': signedIn(() => ({ ...ORIGIN, category: 'swap', text: 'A bicycle for a desk' })),
  'GET /requests': signedIn(),
  'GET /requests/reach': signedIn(() => ({ ...ORIGIN, category: 'food' })),
  'GET /requests/feed': owner(targetBusiness),
  'GET /requests/feed/unread': owner(targetBusiness),
  'POST /requests/feed/read': owner(targetBusiness),
  'GET /requests/:id': buyer(targetEntity('request')),
  'POST /requests/:id/close': buyer(targetEntity('request')),
  'POST /requests/:id/cancel': buyer(targetEntity('request')),
  'POST /requests/:id/reopen': buyer(targetEntity('request')),
  'GET /offers': owner(targetBusiness),
  'POST /offers': owner(({ seller, request }) => ({
    businessId: seller.id,
    requestId: request.id,
    price: 1,
  })),
  'GET /offers/products': owner(({ seller }) => ({ businessId: seller.id, category: 'food' })),
  'GET /offers/:id': buyer(targetEntity('offer')),
  'POST /offers/:id/withdraw': owner(targetEntity('offer')),
  'POST /offers/:id/accept': buyer(targetEntity('offer')),
  'GET /offers/:id/order': buyer(targetEntity('acceptedOffer')),
};
