import { captureException, init } from '@sentry/react-native';
import type { CrashReporter } from '../crashReporter';

/** Without a `dsn`, Sentry has no client and sends nothing. */
export function createSentryCrashReporter(
  dsn: string | undefined,
): CrashReporter {
  if (dsn) {
    init({
      dsn,
      sendDefaultPii: false,
      // Breadcrumbs record request URLs, console output and the labels of pressed controls.
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      beforeSend: event => ({ ...event, user: undefined, request: undefined }),
    });
  }
  return {
    reportError: error => {
      captureException(error);
    },
  };
}
