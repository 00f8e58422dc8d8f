import type { ErrorEvent } from '@sentry/react-native';
import type { DeviceServices } from '../deviceServices';

/** Such as `permission-denied`, `auth/network-request-failed` or `ENOSPC`. */
const ERROR_CODE = /^([a-z/-]+|[A-Z_]+)$/;

/**
 * Any message, breadcrumb or thrown value may quote a name, a phone, a note or an amount.
 * So a report is built anew from what cannot: the error's class, its code and where it was thrown.
 */
function withoutTheBook(
  event: ErrorEvent,
  { originalException }: { originalException?: unknown },
): ErrorEvent {
  const code = String(Object(originalException).code ?? '');
  const { type, event_id, timestamp, platform, level } = event;
  const { release, environment, sdk, debug_meta } = event;
  const values = event.exception?.values?.map(thrown => ({
    type: thrown.type,
    value: ERROR_CODE.test(code) ? code : '',
    mechanism: thrown.mechanism && {
      type: thrown.mechanism.type,
      handled: thrown.mechanism.handled,
    },
    stacktrace: {
      // A stack starts with the message, whose later lines can be mistaken for frames.
      frames: thrown.stacktrace?.frames?.filter(({ colno }) => colno),
    },
  }));
  return {
    type,
    event_id,
    timestamp,
    platform,
    level,
    release,
    environment,
    sdk,
    debug_meta,
    exception: { values },
  };
}

/** Without a DSN, Sentry is not even loaded. */
export function createCrashReports(
  dsn: string | null,
  release: string,
): DeviceServices['crashes'] {
  if (!dsn) return { report() {} };
  const started = import('@sentry/react-native').then(sentry => {
    sentry.init({
      dsn,
      release,
      // The native SDKs send reports of their own, which `beforeSend` never sees.
      enableNative: false,
      enableNativeNagger: false,
      sendClientReports: false,
      maxBreadcrumbs: 0,
      beforeSend: withoutTheBook,
    });
    return sentry;
  });
  return {
    report: error =>
      void started.then(sentry => sentry.captureException(error)),
  };
}
