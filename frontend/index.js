import { storeBilling } from '@askaround/app-providers/storeBilling';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import App from './App';
import { OPERATOR } from './src/constants/operator';
import { devicePosition } from './src/services/devicePosition';
import { createServer } from './src/services/server';

const clientId = Platform.select({
  android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  web: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
});

const services = {
  server: createServer(process.env.EXPO_PUBLIC_API_URL),
  position: devicePosition,
  billing: storeBilling,
  operator: OPERATOR,
  google: clientId ? { clientId } : undefined,
};

registerRootComponent(() => <App {...services} />);
