import { pointAt } from '@askaround/common/distance';

export const IKEJA = { lat: 6.6018, lng: 3.3515 };

export const naira = (amount) => amount * 100;

/** A branch that lies `metres` from the middle of Ikeja along a compass bearing. */
export const at = (name, metres, bearing, address) => ({
  name,
  address,
  ...pointAt(IKEJA, metres, bearing),
});

/**
 * A product, priced in naira. `drawing` names its picture, or is null. `more` may hold
 * `boosted`, `stock`, `category` and `only`, the names of the branches that sell it.
 */
export const item = (title, price, drawing, description, more) => ({
  title,
  price: naira(price),
  drawing,
  description,
  ...more,
});

export const BOOSTED = { boosted: true };
