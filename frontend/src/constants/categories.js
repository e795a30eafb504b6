/** How each category is drawn: an Ionicons name and one of the theme's tints. */
export const CATEGORY_LOOK = {
  stuffs: { icon: 'bag-handle', tint: 'teal' },
  services: { icon: 'construct', tint: 'orange' },
  stay: { icon: 'bed', tint: 'indigo' },
  bulk: { icon: 'cube', tint: 'gold' },
  move: { icon: 'car', tint: 'blue' },
  cash: { icon: 'cash', tint: 'green' },
  food: { icon: 'restaurant', tint: 'red' },
  swap: { icon: 'swap-horizontal', tint: 'purple' },
};
