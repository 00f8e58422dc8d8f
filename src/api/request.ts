import { withTimeout } from '../utils/timeout';
import type { Firebase, LoadFirebase } from '../services/cloudServices';
import { asCloudError, CloudError } from './cloudError';

export const DEFAULT_TIMEOUT_MS = 30_000;

export interface RequestOptions {
  timeoutMs?: number;
  signal?: AbortSignal;
}

const TOKEN_REJECTED_CODES = ['unauthenticated', 'functions/unauthenticated'];

/**
 * Runs `work`, and once more with a new ID token if the server rejects the cached one.
 * The SDK judges expiry by the phone's clock, so it keeps an expired token after the clock is set back.
 */
async function runWithTokenRefresh<Result>(
  firebase: Firebase,
  work: (firebase: Firebase) => Promise<Result>,
): Promise<Result> {
  try {
    return await work(firebase);
  } catch (error) {
    const user = firebase.auth.currentUser;
    const { code = '' } = asCloudError(error);
    if (!user || !TOKEN_REJECTED_CODES.includes(code)) throw error;
    await user.getIdToken(true);
    return work(firebase);
  }
}

/**
 * Runs SDK calls under a timeout, and rejects only with a CloudError.
 * Take the SDK's functions by `import()` inside `work`, so that launch does not evaluate them.
 */
export function request<Result>(
  load: LoadFirebase,
  work: (firebase: Firebase) => Promise<Result>,
  { timeoutMs = DEFAULT_TIMEOUT_MS, signal }: RequestOptions = {},
): Promise<Result> {
  let cancel: () => void;
  const response = new Promise<Result>((resolve, reject) => {
    cancel = () => reject(new CloudError('cancelled'));
    if (signal?.aborted) return cancel();
    signal?.addEventListener('abort', cancel);
    load()
      .then(firebase => runWithTokenRefresh(firebase, work))
      .then(resolve, reject);
  });
  return withTimeout(response, timeoutMs, 'Cloud request')
    .catch(error => Promise.reject(asCloudError(error)))
    .finally(() => signal?.removeEventListener('abort', cancel));
}
