// How Worklets copies values between runtimes: through opaque handles to native memory.
import type { Callback, Realm } from './realm';

/** A realm with the unpackers that the JavaScript half of Worklets installs. */
export type Runtime = Realm & {
  __valueUnpacker: Callback;
  __remoteFunctionUnpacker(name: string): object;
  __shareableHostUnpacker(...args: unknown[]): object;
  __shareableGuestUnpacker: Callback;
  __synchronizableUnpacker: Callback;
};

export type Fields = Record<string, unknown>;
type Deserializer = (runtime: Runtime, handle: object) => unknown;

/** What a handle holds in C++. A synchronizable also has a mutable `value`. */
interface NativeState {
  deserialize: Deserializer;
  value?: unknown;
}

export const nativeStates = new WeakMap<object, NativeState>();

export function createHandle(
  deserializer: Deserializer,
  value?: unknown,
): object {
  const handle = { __serializableRef: true };
  nativeStates.set(handle, { deserialize: deserializer, value });
  return handle;
}

/** Creates a handle that keeps one identity in each runtime. */
export function createRetainedHandle(deserializer: Deserializer): object {
  const values = new Map<Runtime, unknown>();
  return createHandle((runtime, handle) => {
    if (!values.has(runtime))
      values.set(runtime, deserializer(runtime, handle));
    return values.get(runtime);
  });
}

export function copyNativeState(target: object, handle: object): object {
  nativeStates.set(target, nativeStates.get(handle)!);
  return target;
}

export function deserializeValue<Value>(
  handle: unknown,
  runtime: Runtime,
): Value {
  const state = nativeStates.get(handle as object);
  return (
    state ? state.deserialize(runtime, handle as object) : handle
  ) as Value;
}

function deserializeFields(fields: Fields, runtime: Runtime): Fields {
  return runtime.Object.fromEntries(
    Object.entries(fields).map(([key, handle]) => [
      key,
      deserializeValue(handle, runtime),
    ]),
  );
}

export const deserializeItems = (handles: unknown[], runtime: Runtime) =>
  runtime.Array.from(handles, handle => deserializeValue(handle, runtime));

const deserializeWorklet = (fields: Fields, runtime: Runtime) =>
  runtime.__valueUnpacker(deserializeFields(fields, runtime));

/** The `createSerializable*` functions of the runtime `origin`, by the suffix of their names. */
export function createSerializers(origin: Runtime) {
  const serializeAsIs = (value: unknown) => createHandle(() => value);
  return {
    String: serializeAsIs,
    Number: serializeAsIs,
    Boolean: serializeAsIs,
    BigInt: serializeAsIs,
    Undefined: serializeAsIs,
    HostObject: serializeAsIs,
    Null: () => serializeAsIs(null),
    Object: (fields: Fields, retain: boolean) =>
      (retain ? createRetainedHandle : createHandle)(runtime =>
        deserializeFields(fields, runtime),
      ),
    Array: (items: unknown[], retain: boolean) =>
      (retain ? createRetainedHandle : createHandle)(runtime =>
        deserializeItems(items, runtime),
      ),
    Set: (items: unknown[]) =>
      createHandle(
        runtime => new runtime.Set(deserializeItems(items, runtime)),
      ),
    Map: (keys: unknown[], values: unknown[]) =>
      createHandle(runtime => {
        const items = deserializeItems(values, runtime);
        return new runtime.Map(
          deserializeItems(keys, runtime).map((key, index) => [
            key,
            items[index],
          ]),
        );
      }),
    RegExp: (source: string, flags: string) =>
      createHandle(runtime => new runtime.RegExp(source, flags)),
    Worklet: (fields: Fields) =>
      createRetainedHandle(runtime => deserializeWorklet(fields, runtime)),
    LEGACY: (fields: Fields) =>
      createHandle(runtime =>
        fields.__workletHash
          ? deserializeWorklet(fields, runtime)
          : deserializeFields(fields, runtime),
      ),
    NonWorkletFunction: (callback: Callback) =>
      createHandle((runtime, handle) =>
        runtime === origin
          ? callback
          : copyNativeState(
              runtime.__remoteFunctionUnpacker(callback.name),
              handle,
            ),
      ),
  };
}
