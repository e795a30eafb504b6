import { Platform } from 'react-native';
import { createStoreBilling } from './src/createStoreBilling';

const store = Platform.select({ ios: 'apple', android: 'google' });

/** Purchases through the phone's app store. A browser has none, and so no billing. */
export const storeBilling = store && createStoreBilling(store);
