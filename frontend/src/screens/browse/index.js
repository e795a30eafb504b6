import { HomeScreen } from './home/HomeScreen';
import { ResultsScreen } from './results/ResultsScreen';
import { BusinessScreen } from './seller/BusinessScreen';
import { ProductScreen } from './seller/ProductScreen';

export const screens = {
  Home: { component: HomeScreen, path: '' },
  Results: { component: ResultsScreen, path: 'search' },
  Product: { component: ProductScreen, path: 'products/:productId' },
  Business: { component: BusinessScreen, path: 'businesses/:businessId' },
};
