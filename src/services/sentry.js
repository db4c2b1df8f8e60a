import { captureException, init } from '@sentry/react-native';
import { withoutPersonalData } from './crashEvent';

export const openSentry = dsn => {
  init({
    dsn,
    beforeSend: withoutPersonalData,
    // Breadcrumbs quote addresses, logs and labels. This setting also reaches the native SDKs.
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableCaptureFailedRequests: false,
  });
  return captureException;
};
