import { NewRequestScreen } from './NewRequestScreen';
import { OfferScreen } from './OfferScreen';
import { PhotoSearchScreen } from './PhotoSearchScreen';
import { RequestScreen } from './RequestScreen';
import { RequestsScreen } from './RequestsScreen';

export const screens = {
  Requests: { component: RequestsScreen, path: 'requests' },
  NewRequest: { component: NewRequestScreen, path: 'requests/new' },
  Request: { component: RequestScreen, path: 'requests/:requestId' },
  Offer: { component: OfferScreen, path: 'offers/:offerId' },
  PhotoSearch: { component: PhotoSearchScreen, path: 'photo-search' },
};
