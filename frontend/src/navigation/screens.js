import { AccountScreen } from '../screens/account/AccountScreen';
import { DataCreditsScreen } from '../screens/account/DataCreditsScreen';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { SettingsScreen } from '../screens/account/SettingsScreen';
import { HomeScreen } from '../screens/browse/home/HomeScreen';
import { ResultsScreen } from '../screens/browse/results/ResultsScreen';
import { BusinessScreen } from '../screens/browse/seller/BusinessScreen';
import { ProductScreen } from '../screens/browse/seller/ProductScreen';
import { BranchFormScreen } from '../screens/business/BranchFormScreen';
import { BranchesScreen } from '../screens/business/BranchesScreen';
import { BusinessFormScreen } from '../screens/business/BusinessFormScreen';
import { ManageBusinessScreen } from '../screens/business/ManageBusinessScreen';
import { ProductFormScreen } from '../screens/business/ProductFormScreen';
import { ProductsScreen } from '../screens/business/ProductsScreen';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { ChatsScreen } from '../screens/chat/ChatsScreen';
import { BoostScreen } from '../screens/credits/BoostScreen';
import { WalletScreen } from '../screens/credits/WalletScreen';
import { DemandScreen } from '../screens/demand/DemandScreen';
import { MakeOfferScreen } from '../screens/demand/MakeOfferScreen';
import { FlowScreen } from '../screens/flow/FlowScreen';
import { SavedScreen } from '../screens/flow/SavedScreen';
import { CheckoutScreen } from '../screens/orders/CheckoutScreen';
import { CouriersScreen } from '../screens/orders/CouriersScreen';
import { MembershipsScreen } from '../screens/orders/MembershipsScreen';
import { OrderScreen } from '../screens/orders/OrderScreen';
import { OrdersScreen } from '../screens/orders/OrdersScreen';
import { ScanScreen } from '../screens/orders/ScanScreen';
import { NewRequestScreen } from '../screens/requests/NewRequestScreen';
import { OfferScreen } from '../screens/requests/OfferScreen';
import { PhotoSearchScreen } from '../screens/requests/PhotoSearchScreen';
import { RequestScreen } from '../screens/requests/RequestScreen';
import { RequestsScreen } from '../screens/requests/RequestsScreen';
import { ReviewScreen } from '../screens/verification/ReviewScreen';
import { ReviewsScreen } from '../screens/verification/ReviewsScreen';
import { VerificationScreen } from '../screens/verification/VerificationScreen';

/** Every signed-in screen, with its link. Tabs.js says which of them are tabs. */
export const SCREENS = {
  // Finding
  Home: { component: HomeScreen, path: '' },
  Results: { component: ResultsScreen, path: 'search' },
  Product: { component: ProductScreen, path: 'products/:productId' },
  Business: { component: BusinessScreen, path: 'businesses/:businessId' },
  Flow: { component: FlowScreen, path: 'flow' },
  Saved: { component: SavedScreen, path: 'saved' },

  // Asking and answering
  Requests: { component: RequestsScreen, path: 'requests' },
  NewRequest: { component: NewRequestScreen, path: 'requests/new' },
  Request: { component: RequestScreen, path: 'requests/:requestId' },
  Offer: { component: OfferScreen, path: 'offers/:offerId' },
  PhotoSearch: { component: PhotoSearchScreen, path: 'photo-search' },
  Demand: { component: DemandScreen, path: 'demand' },
  MakeOffer: { component: MakeOfferScreen, path: 'demand/:requestId' },

  // Orders and chat
  Orders: { component: OrdersScreen, path: 'orders' },
  Memberships: { component: MembershipsScreen, path: 'orders/businesses' },
  Checkout: { component: CheckoutScreen, path: 'checkout' },
  // An accepted offer opens its order by `offerId` instead.
  Order: { component: OrderScreen, path: 'order/:orderId?' },
  Scan: { component: ScanScreen, path: 'order/:orderId/scan' },
  Couriers: { component: CouriersScreen, path: 'businesses/:businessId/couriers' },
  Chats: { component: ChatsScreen, path: 'chats' },
  Chat: { component: ChatScreen, path: 'chat/:conversationId?' },

  // Running a business
  Products: { component: ProductsScreen, path: 'selling' },
  BusinessForm: { component: BusinessFormScreen, path: 'selling/details' },
  ManageBusiness: { component: ManageBusinessScreen, path: 'selling/:businessId/manage' },
  Branches: { component: BranchesScreen, path: 'selling/:businessId/branches' },
  BranchForm: { component: BranchFormScreen, path: 'selling/:businessId/branch' },
  ProductForm: { component: ProductFormScreen, path: 'selling/:businessId/product' },
  Verification: { component: VerificationScreen, path: 'selling/:businessId/verification' },
  Reviews: { component: ReviewsScreen, path: 'reviews' },
  Review: { component: ReviewScreen, path: 'reviews/:applicationId' },

  // The account
  Account: { component: AccountScreen, path: 'account' },
  Profile: { component: ProfileScreen, path: 'account/profile' },
  Settings: { component: SettingsScreen, path: 'account/settings' },
  DataCredits: { component: DataCreditsScreen, path: 'account/data-credits' },
  Wallet: { component: WalletScreen, path: 'wallet' },
  Boost: { component: BoostScreen, path: 'products/:productId/boost' },
};
