import { type Callables, noInput, signedInCallable } from '../callable';

export function syncFunctions(): Callables {
  return {
    serverTime: signedInCallable(noInput, () => ({ nowMs: Date.now() })),
  };
}
