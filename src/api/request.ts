import type { Firebase, LoadFirebase } from '../services/cloudServices';
import { asCloudError, CloudError } from './cloudError';

export const DEFAULT_TIMEOUT_MS = 30_000;

export interface RequestOptions {
  timeoutMs?: number;
  signal?: AbortSignal;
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
  let timer: ReturnType<typeof setTimeout>;
  let cancel: () => void;
  return new Promise<Result>((resolve, reject) => {
    cancel = () => reject(new CloudError('cancelled'));
    if (signal?.aborted) return cancel();
    signal?.addEventListener('abort', cancel);
    timer = setTimeout(() => reject(new CloudError('unreachable')), timeoutMs);
    load()
      .then(work)
      .then(resolve, error => reject(asCloudError(error)));
  }).finally(() => {
    clearTimeout(timer);
    signal?.removeEventListener('abort', cancel);
  });
}
