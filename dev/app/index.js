import App from '@askaround/frontend/App';
import { createServer } from '@askaround/frontend/src/services/server';
import { registerRootComponent } from 'expo';
import { billingStandIn } from './standIns/billing';
import { positionStandIn } from './standIns/position';
import { TestLogins } from './TestLogins';

// Browser tests serve one export against many APIs, so they name theirs before the page loads.
const { apiUrl = process.env.EXPO_PUBLIC_API_URL, ...services } =
  globalThis.askaroundSettings ?? {};

const server = createServer(apiUrl);

registerRootComponent(() => (
  <App
    server={server}
    position={positionStandIn}
    billing={billingStandIn}
    SignInExtras={TestLogins}
    {...services}
  />
));
