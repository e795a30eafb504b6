import { BoostScreen } from './BoostScreen';
import { WalletScreen } from './WalletScreen';

export const screens = {
  Wallet: { component: WalletScreen, path: 'wallet' },
  Boost: { component: BoostScreen, path: 'products/:productId/boost' },
};
