import { storeBilling } from '@askaround/app-providers/storeBilling';
import { registerRootComponent } from 'expo';
import App from './App';
import { devicePosition } from './src/services/devicePosition';
import { createServer } from './src/services/server';

const server = createServer(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => (
  <App server={server} position={devicePosition} billing={storeBilling} />
));
