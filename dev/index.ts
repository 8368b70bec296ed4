import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createApp } from '@/root/createApp';
import type { Session } from '@/services/api/types';
import { deviceServices } from '@/services/device/deviceServices';
import { createFakeBilling } from './billing/fakeBilling';
import { withFakeStoreControl } from './billing/withFakeStoreControl';
import { browserServices } from './browser/browserServices';

const isBrowser = Platform.OS === 'web';
const platformServices = { ...deviceServices, ...(isBrowser ? browserServices : {}) };

/** The server runs on the computer that serves the bundle, which a phone has reached already. */
function getApiUrl(): string {
  const host = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${host ?? 'localhost'}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
}

async function getSignedInEmail(): Promise<string> {
  const session = await platformServices.secureStore.getItemAsync('session');
  return session ? (JSON.parse(session) as Session).user.email : '';
}

const billing = createFakeBilling(getSignedInEmail);
const App = createApp({ ...platformServices, http: { baseURL: getApiUrl() }, billing });

registerRootComponent(withFakeStoreControl(App, billing));
