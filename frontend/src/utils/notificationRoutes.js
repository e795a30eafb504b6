// The screen that shows each type of subject. A request has a screen for each party.
const SCREENS_BY_SUBJECT = {
  order: 'Order',
  conversation: 'Chat',
  product: 'ProductForm',
  verification: 'Verification',
  moderation: 'ModerationNotices',
};

// The route param that holds the subject's id.
const SUBJECT_PARAMS = {
  Order: 'orderId',
  Request: 'requestId',
  MakeOffer: 'requestId',
  Chat: 'conversationId',
  ProductForm: 'productId',
  Verification: 'businessId',
};

const SCREENS_WITH_BUSINESS_PARAM = ['MakeOffer', 'ProductForm'];

function getScreenName({ subject, role }) {
  if (subject === 'request') return role === 'owner' ? 'MakeOffer' : 'Request';
  return SCREENS_BY_SUBJECT[subject] ?? 'Notifications';
}

/** The `{name, params}` of the route that a notification opens. */
export function getNotificationRoute(notification) {
  const name = getScreenName(notification);
  const params = {};
  if (SUBJECT_PARAMS[name]) params[SUBJECT_PARAMS[name]] = notification.subjectId;
  if (SCREENS_WITH_BUSINESS_PARAM.includes(name)) params.businessId = notification.businessId;
  return { name, params };
}

/** The id of the notification subject that `route` shows, if it shows one. */
export const getRouteSubjectId = (route) => route?.params?.[SUBJECT_PARAMS[route.name]];
