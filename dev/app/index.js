import App from '@askaround/frontend/App';
import { OPERATOR } from '@askaround/frontend/src/constants/operator';
import { createServer } from '@askaround/frontend/src/services/server';
import { registerRootComponent } from 'expo';
import { billingStandIn } from './standIns/billing';
import { positionStandIn } from './standIns/position';
import { TestLogins } from './TestLogins';

// Browser tests serve one export against many APIs, so they name theirs before the page loads.
const { apiUrl = process.env.EXPO_PUBLIC_API_URL, ...services } =
  globalThis.askaroundSettings ?? {};

const server = createServer(apiUrl);
const operator = {
  privacyUrl: OPERATOR.privacyUrl ?? 'https://example.test/privacy',
  termsUrl: OPERATOR.termsUrl ?? 'https://example.test/terms',
  supportEmail: OPERATOR.supportEmail ?? 'support@example.test',
};

registerRootComponent(() => (
  <App
    server={server}
    position={positionStandIn}
    billing={billingStandIn}
    operator={operator}
    SignInExtras={TestLogins}
    {...services}
  />
));
