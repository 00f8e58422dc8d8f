import type { Device } from './device';
import type { EventLoop } from './eventLoop';
import type { Callback, Realm } from './realm';

/** What the native side of one app process shares. */
export interface Host {
  device: Device;
  realm: Realm;
  loop: EventLoop;
  /** Fails the test after the current task. */
  reportFault(message: string): void;
}

/** Copies `value` into the realm of `json`, as JSI does, so that no prototype crosses over. */
export function copyValue(value: unknown, json: JSON): unknown {
  return value && typeof value === 'object'
    ? json.parse(JSON.stringify(value))
    : value;
}

function convertArgument({ realm, loop }: Host, argument: unknown): unknown {
  if (typeof argument !== 'function') return copyValue(argument, JSON);
  return (...results: unknown[]) =>
    loop.postTask(() =>
      argument(...results.map(result => copyValue(result, realm.JSON))),
    );
}

function convertResult({ realm, loop }: Host, result: unknown): unknown {
  if (!(result instanceof Promise)) return copyValue(result, realm.JSON);
  return new realm.Promise((resolve, reject) =>
    loop.addPendingWork(
      result.then(
        value => {
          const copy = copyValue(value, realm.JSON);
          loop.postTask(() => resolve(copy));
        },
        error => {
          const copy = Object.assign(new realm.Error(error.message), error);
          loop.postTask(() => reject(copy));
        },
      ),
    ),
  );
}

/** Exposes the methods of `standIn` to the app. Values are copied, and callbacks and promises settle in a later task. */
export function bridgeModule(host: Host, standIn: object): object {
  const methods = standIn as Record<string, Callback>;
  const bridgeMethod =
    (name: string): Callback =>
    (...args) =>
      host.loop.runNative(() => {
        const nativeArgs = args.map(each => convertArgument(host, each));
        // Read at each call, so that a scenario can replace the method.
        return convertResult(host, methods[name]!(...nativeArgs));
      });
  return Object.fromEntries(
    Object.keys(methods)
      .filter(name => typeof methods[name] === 'function')
      .map(name => [name, bridgeMethod(name)]),
  );
}
