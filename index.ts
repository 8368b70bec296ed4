import NetInfo from '@react-native-community/netinfo';
import { registerRootComponent } from 'expo';
import { parseAppConfig } from '@/config/appConfig';
import { createApp } from '@/root/createApp';
import { createStoreBilling } from '@/services/billing/storeBilling';
import { startSentry } from '@/services/crashReporting/sentryReporter';
import { deviceServices } from '@/services/device/deviceServices';
import { storeBillingModule } from './modules/store-billing';

// The bundler inlines a variable only where it is written out in full.
const { apiUrl, sentryDsn, operator } = parseAppConfig({
  NODE_ENV: process.env.NODE_ENV,
  EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
  EXPO_PUBLIC_SENTRY_DSN: process.env.EXPO_PUBLIC_SENTRY_DSN,
  EXPO_PUBLIC_OPERATOR_NAME: process.env.EXPO_PUBLIC_OPERATOR_NAME,
  EXPO_PUBLIC_OPERATOR_EMAIL: process.env.EXPO_PUBLIC_OPERATOR_EMAIL,
});

const crashReporter = sentryDsn ? startSentry({ dsn: sentryDsn }) : undefined;

// On iOS, NetInfo would poll a Google server for isInternetReachable, which the app does not read.
NetInfo.configure({ reachabilityShouldRun: () => false });

registerRootComponent(
  createApp({
    ...deviceServices,
    http: { baseURL: apiUrl },
    billing: createStoreBilling(storeBillingModule, deviceServices.getCurrentTime),
    crashReporter,
    operator,
  }),
);
