import { constants, createContext, Script } from 'node:vm';
import type { Device } from './device';

export type Callback = (...args: unknown[]) => unknown;

/** The global object of a separate JavaScript runtime. */
export type Realm = typeof globalThis;

/** Built-ins of V8 that Hermes 250829098 lacks, by the object that holds them. */
function listUnsupportedBuiltIns(realm: Realm): [object, string[]][] {
  const TypedArray = Object.getPrototypeOf(realm.Uint8Array);
  return [
    [realm, ['console', 'WebAssembly', 'SharedArrayBuffer', 'Atomics']],
    [realm, ['FinalizationRegistry', 'Iterator']],
    [realm.Array, ['fromAsync']],
    [realm.Array.prototype, ['toSorted']],
    [TypedArray.prototype, ['toSorted', 'toReversed', 'with']],
    [realm.ArrayBuffer.prototype, ['resize', 'resizable', 'transfer']],
    [realm.Object, ['groupBy']],
    [realm.Map, ['groupBy']],
    [realm.RegExp.prototype, ['compile', 'unicodeSets']],
    [realm.Intl, ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Locale']],
    [realm.Intl, ['DisplayNames', 'Segmenter', 'DurationFormat']],
    [realm.Intl, ['supportedValuesOf']],
  ];
}

function createDateClass(realm: Realm, device: Device): DateConstructor {
  realm.Date.now = () => device.nowMs;
  return new Proxy(realm.Date, {
    construct: (target, args, subclass) =>
      Reflect.construct(target, args.length ? args : [device.nowMs], subclass),
  });
}

/** Creates a runtime with the built-ins of Hermes, the clock of `device` and its own microtask queue. */
export function createRealm(device: Device): Realm {
  const realm = createContext(constants.DONT_CONTEXTIFY, {
    microtaskMode: 'afterEvaluate',
  }) as Realm;
  for (const [holder, names] of listUnsupportedBuiltIns(realm))
    for (const name of names) Reflect.deleteProperty(holder, name);
  return Object.assign(realm, {
    HermesInternal: {
      hasPromise: () => true,
      // Node tracks the rejections. Without this method, Sentry replaces the global Promise.
      enablePromiseRejectionTracker() {},
      enqueueJob: createMicrotaskScheduler(realm),
    },
    Date: createDateClass(realm, device),
    atob,
    btoa,
    TextEncoder: class {
      encode(text = '') {
        return new realm.Uint8Array(Buffer.from(text));
      }
    },
  });
}

/** V8 picks a microtask's queue by the realm of its handler, so this function is compiled in `realm`. */
export function createMicrotaskScheduler(
  realm: Realm,
): (job: Callback) => void {
  return realm.eval('job => void Promise.resolve().then(() => void job())');
}

const EMPTY_SCRIPT = new Script('');

/** With `afterEvaluate`, a realm runs its microtasks only at the end of a script. */
export function drainMicrotasks(realm: Realm): void {
  EMPTY_SCRIPT.runInContext(realm);
}
