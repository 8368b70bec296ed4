import * as Sentry from '@sentry/react-native';
import type { CrashReporter } from './crashReporter';
import { scrubEvent } from './scrubEvent';

export function startSentry(
  connection: Pick<Sentry.ReactNativeOptions, 'dsn' | 'transport'>,
): CrashReporter {
  Sentry.init({
    ...connection,
    sendDefaultPii: false,
    // Breadcrumbs hold request URLs, console output and the labels of touched views. Unlike
    // beforeBreadcrumb, this limit also reaches the native SDKs, whose crashes skip beforeSend.
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableCaptureFailedRequests: false,
    enableAutoSessionTracking: false,
    beforeSend: scrubEvent,
  });
  return {
    setUserId: (id) => Sentry.setUser(id === null ? null : { id }),
    reportError: (error) => void Sentry.captureException(error),
  };
}
