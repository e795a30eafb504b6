import { screens as account } from '../screens/account';
import { screens as browse } from '../screens/browse';
import { screens as business } from '../screens/business';
import { screens as chat } from '../screens/chat';
import { screens as credits } from '../screens/credits';
import { screens as demand } from '../screens/demand';
import { screens as flow } from '../screens/flow';
import { screens as orders } from '../screens/orders';
import { screens as requests } from '../screens/requests';
import { screens as verification } from '../screens/verification';

/** Every signed-in screen, by name: `{component, path}`. */
export const SCREENS = {
  ...account,
  ...browse,
  ...business,
  ...chat,
  ...credits,
  ...demand,
  ...flow,
  ...orders,
  ...requests,
  ...verification,
};
