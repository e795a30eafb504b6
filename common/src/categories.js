export const CATEGORIES = ['stuffs', 'services', 'stay', 'bulk', 'move', 'cash', 'food', 'swap'];

// The others need dates, places or terms agreed first, so they start with a request.
export const DIRECT_ORDER_CATEGORIES = ['stuffs', 'bulk', 'food'];
