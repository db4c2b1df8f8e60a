import { SENTRY_DSN } from '@env';
import once from 'lodash/once';

const reported = new Set();

/** From here on Sentry reports unhandled errors. Without a DSN it is never loaded. */
export const startCrashReports = once(async () =>
  SENTRY_DSN ? (await import('./sentry')).openSentry(SENTRY_DSN) : null,
);

/** For an error that was caught. One that recurs at every retry is reported once. */
export const reportError = async error => {
  if (reported.has(String(error))) return;
  reported.add(String(error));
  console.warn(error);
  (await startCrashReports())?.(error);
};
