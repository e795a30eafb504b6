import { CheckoutScreen } from './CheckoutScreen';
import { CouriersScreen } from './CouriersScreen';
import { MembershipsScreen } from './MembershipsScreen';
import { OrderScreen } from './OrderScreen';
import { OrdersScreen } from './OrdersScreen';
import { ScanScreen } from './ScanScreen';

export const screens = {
  Orders: { component: OrdersScreen, path: 'orders' },
  Memberships: { component: MembershipsScreen, path: 'orders/businesses' },
  Checkout: { component: CheckoutScreen, path: 'checkout' },
  // An accepted offer opens its order by `offerId` instead.
  Order: { component: OrderScreen, path: 'order/:orderId?' },
  Scan: { component: ScanScreen, path: 'order/:orderId/scan' },
  Couriers: { component: CouriersScreen, path: 'businesses/:businessId/couriers' },
};
