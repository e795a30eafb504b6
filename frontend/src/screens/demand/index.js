import { DemandScreen } from './DemandScreen';
import { MakeOfferScreen } from './MakeOfferScreen';

export const screens = {
  Demand: { component: DemandScreen, path: 'demand' },
  MakeOffer: { component: MakeOfferScreen, path: 'demand/:requestId' },
};
