import type { z } from 'zod';
import type { LoadFirebase } from '../services/cloudServices';
import { CloudError } from './cloudError';
import { DEFAULT_TIMEOUT_MS, request, type RequestOptions } from './request';

export interface CallOptions extends RequestOptions {
  /** Makes the call only if this is still the signed-in account. */
  uid?: string;
}

export type Call<Input, Reply> = (
  load: LoadFirebase,
  input: Input,
  options?: CallOptions,
) => Promise<Reply>;

/** Declares a Cloud Function by its name and the shape of its reply. */
export function callable<Input, Reply>(
  name: string,
  replySchema: z.ZodType<Reply>,
  usualTimeoutMs = DEFAULT_TIMEOUT_MS,
): Call<Input, Reply> {
  return (load, input, { timeoutMs = usualTimeoutMs, signal, uid } = {}) =>
    request(
      load,
      async ({ auth, functions }) => {
        const { httpsCallable } = await import('firebase/functions');
        // The SDK hides a failed token refresh and calls as nobody, so poor signal would look like being signed out.
        await auth.authStateReady();
        await auth.currentUser?.getIdToken();
        if (uid && uid !== auth.currentUser?.uid)
          throw new CloudError('signedOut');
        const call = httpsCallable(functions, name, { timeout: timeoutMs });
        return replySchema.parse((await call(input)).data);
      },
      { timeoutMs, signal },
    );
}
