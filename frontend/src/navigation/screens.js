/**
 * Every signed-in screen, with its link. Tabs.js says which of them are tabs. `getComponent` defers
 * evaluating a screen's module, and the libraries that it imports, until the screen first opens.
 */
export const SCREENS = {
  // Finding
  Home: { path: '', getComponent: () => require('../screens/browse/home/HomeScreen').HomeScreen },
  Results: {
    path: 'search',
    getComponent: () => require('../screens/browse/results/ResultsScreen').ResultsScreen,
  },
  Product: {
    path: 'products/:productId',
    getComponent: () => require('../screens/browse/seller/ProductScreen').ProductScreen,
  },
  Business: {
    path: 'businesses/:businessId',
    getComponent: () => require('../screens/browse/seller/BusinessScreen').BusinessScreen,
  },
  Flow: { path: 'flow', getComponent: () => require('../screens/flow/FlowScreen').FlowScreen },
  Saved: { path: 'saved', getComponent: () => require('../screens/flow/SavedScreen').SavedScreen },

  // Asking and answering
  Requests: {
    path: 'requests',
    getComponent: () => require('../screens/requests/RequestsScreen').RequestsScreen,
  },
  NewRequest: {
    path: 'requests/new',
    getComponent: () => require('../screens/requests/NewRequestScreen').NewRequestScreen,
  },
  Request: {
    path: 'requests/:requestId',
    getComponent: () => require('../screens/requests/RequestScreen').RequestScreen,
  },
  Offer: {
    path: 'offers/:offerId',
    getComponent: () => require('../screens/requests/OfferScreen').OfferScreen,
  },
  PhotoSearch: {
    path: 'photo-search',
    getComponent: () => require('../screens/requests/PhotoSearchScreen').PhotoSearchScreen,
  },
  Demand: {
    path: 'demand',
    getComponent: () => require('../screens/demand/DemandScreen').DemandScreen,
  },
  MakeOffer: {
    path: 'demand/:requestId',
    getComponent: () => require('../screens/demand/MakeOfferScreen').MakeOfferScreen,
  },

  // Orders and chat
  Orders: {
    path: 'orders',
    getComponent: () => require('../screens/orders/OrdersScreen').OrdersScreen,
  },
  Memberships: {
    path: 'orders/businesses',
    getComponent: () => require('../screens/orders/MembershipsScreen').MembershipsScreen,
  },
  Checkout: {
    path: 'checkout',
    getComponent: () => require('../screens/orders/CheckoutScreen').CheckoutScreen,
  },
  // An accepted offer opens its order by `offerId` instead.
  Order: {
    path: 'order/:orderId?',
    getComponent: () => require('../screens/orders/OrderScreen').OrderScreen,
  },
  Scan: {
    path: 'order/:orderId/scan',
    getComponent: () => require('../screens/orders/ScanScreen').ScanScreen,
  },
  Couriers: {
    path: 'businesses/:businessId/couriers',
    getComponent: () => require('../screens/orders/CouriersScreen').CouriersScreen,
  },
  Chats: { path: 'chats', getComponent: () => require('../screens/chat/ChatsScreen').ChatsScreen },
  Chat: {
    path: 'chat/:conversationId?',
    getComponent: () => require('../screens/chat/ChatScreen').ChatScreen,
  },

  // Running a business
  Products: {
    path: 'selling',
    getComponent: () => require('../screens/business/ProductsScreen').ProductsScreen,
  },
  BusinessForm: {
    path: 'selling/details',
    getComponent: () => require('../screens/business/BusinessFormScreen').BusinessFormScreen,
  },
  ManageBusiness: {
    path: 'selling/:businessId/manage',
    getComponent: () => require('../screens/business/ManageBusinessScreen').ManageBusinessScreen,
  },
  Branches: {
    path: 'selling/:businessId/branches',
    getComponent: () => require('../screens/business/BranchesScreen').BranchesScreen,
  },
  BranchForm: {
    path: 'selling/:businessId/branch',
    getComponent: () => require('../screens/business/BranchFormScreen').BranchFormScreen,
  },
  ProductForm: {
    path: 'selling/:businessId/product',
    getComponent: () => require('../screens/business/ProductFormScreen').ProductFormScreen,
  },
  Verification: {
    path: 'selling/:businessId/verification',
    getComponent: () => require('../screens/verification/VerificationScreen').VerificationScreen,
  },
  Reviews: {
    path: 'reviews',
    getComponent: () => require('../screens/verification/ReviewsScreen').ReviewsScreen,
  },
  Review: {
    path: 'reviews/:applicationId',
    getComponent: () => require('../screens/verification/ReviewScreen').ReviewScreen,
  },
  Report: {
    path: 'reports/:reportId',
    getComponent: () => require('../screens/moderation/ReportScreen').ReportScreen,
  },
  ModerationNotices: {
    path: 'account/staff-decisions',
    getComponent: () =>
      require('../screens/moderation/ModerationNoticesScreen').ModerationNoticesScreen,
  },

  // The account
  Account: {
    path: 'account',
    getComponent: () => require('../screens/account/AccountScreen').AccountScreen,
  },
  Profile: {
    path: 'account/profile',
    getComponent: () => require('../screens/account/ProfileScreen').ProfileScreen,
  },
  Notifications: {
    path: 'account/notifications',
    getComponent: () => require('../screens/account/NotificationsScreen').NotificationsScreen,
  },
  Settings: {
    path: 'account/settings',
    getComponent: () => require('../screens/account/SettingsScreen').SettingsScreen,
  },
  BlockedUsers: {
    path: 'account/blocked',
    getComponent: () => require('../screens/chat/BlockedUsersScreen').BlockedUsersScreen,
  },
  DataCredits: {
    path: 'account/data-credits',
    getComponent: () => require('../screens/account/DataCreditsScreen').DataCreditsScreen,
  },
  Wallet: {
    path: 'wallet',
    getComponent: () => require('../screens/credits/WalletScreen').WalletScreen,
  },
  Boost: {
    path: 'products/:productId/boost',
    getComponent: () => require('../screens/credits/BoostScreen').BoostScreen,
  },
};
