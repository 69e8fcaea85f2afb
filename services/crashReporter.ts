import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from './types';

interface SentrySettings {
  /** Without a DSN, Sentry sends nothing. */
  dsn: string | undefined;
  appVersion: string;
}

/** Keeps the error, the app version and the user id. `debug_meta` links the stack trace to its source map. */
function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { type, event_id, timestamp, platform, level, sdk, exception, debug_meta, release, user } = event;
  return {
    type,
    event_id,
    timestamp,
    platform,
    level,
    sdk,
    exception,
    debug_meta,
    release,
    user: user && { id: user.id },
  };
}

export function createSentryCrashReporter({ dsn, appVersion }: SentrySettings): CrashReporter {
  Sentry.init({
    dsn,
    release: appVersion,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    // The native SDKs attach device details to their own events, which do not pass through beforeSend.
    enableNative: false,
    beforeSend: redactEvent,
  });
  return {
    setUserId: (userId) => Sentry.setUser(userId === null ? null : { id: userId }),
    reportError: (error) => void Sentry.captureException(error),
  };
}
