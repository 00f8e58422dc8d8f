import { z } from 'zod';
import { TimeoutError } from '../utils/timeout';

export type CloudErrorKind =
  /** No answer came. The request may have been carried out all the same. */
  | 'unreachable'
  /** The server said no, and will say so again. */
  | 'refused'
  | 'signedOut'
  /** The caller gave up. */
  | 'cancelled'
  /** A fault on either side. Worth a crash report and a later try. */
  | 'failed';

const KINDS: [CloudErrorKind, RegExp][] = [
  [
    'unreachable',
    /^(auth\/(network-request-failed|timeout)|(functions\/)?(unavailable|deadline-exceeded))$/,
  ],
  [
    'signedOut',
    /^(auth\/(user-token-expired|invalid-(user|refresh)-token)|(functions\/)?unauthenticated)$/,
  ],
  [
    'refused',
    /^(auth\/(?!internal-error).+|(functions\/)?(permission-denied|invalid-argument|failed-precondition|not-found|already-exists|out-of-range))$/,
  ],
];

/** A fetch of any other URL fails with any connection, which is a fault of the app. */
const ABSOLUTE_URL = /^https?:\/\/[\w.-]+(:\d+)?\//;

/** What React Native, a browser and Node say when a fetch gets no response. */
const FETCH_FAILURE = /network ?(request|error)|fetch|load failed/i;

const sdkErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.object({ reason: z.string() }).optional().catch(undefined),
  customData: z.object({ url: z.string() }).optional().catch(undefined),
});

/** The one error that src/api rejects with. */
export class CloudError extends Error {
  readonly kind: CloudErrorKind;
  /** The SDK's code, such as `permission-denied`, `functions/not-found` or `auth/weak-password`. */
  readonly code?: string;
  /** What a function gave as `{ reason }` in its error's details. */
  readonly reason?: string;

  constructor(kind: CloudErrorKind, cause?: unknown) {
    super(cause instanceof Error ? `${kind}: ${cause.message}` : kind, {
      cause,
    });
    const sdkError = sdkErrorSchema.safeParse(cause).data;
    this.name = 'CloudError';
    this.kind = kind;
    this.code = sdkError?.code;
    this.reason = sdkError?.details?.reason;
  }
}

function kindOf(error: unknown): CloudErrorKind {
  if (error instanceof TimeoutError) return 'unreachable';
  const {
    code = '',
    message = '',
    customData,
  } = sdkErrorSchema.safeParse(error).data ?? {};
  // A failed fetch and a crashed function share a code. The message ends with the HTTP status.
  if (code === 'functions/internal' && message.endsWith('[0]'))
    return ABSOLUTE_URL.test(customData?.url ?? '') ? 'unreachable' : 'failed';
  // In Firestore Lite, a failed fetch and HTTP 500 share a code.
  if (code === 'unknown' && FETCH_FAILURE.test(message)) return 'unreachable';
  return KINDS.find(([, codes]) => codes.test(code))?.[0] ?? 'failed';
}

export function asCloudError(error: unknown): CloudError {
  return error instanceof CloudError
    ? error
    : new CloudError(kindOf(error), error);
}
