// The native halves of Worklets and Reanimated. As on a phone, worklets run in a second runtime.
import { createNoOps, type NativeModules } from './device';
import type { Host } from './host';
import { type Callback, createRealm } from './realm';
import { FRAME_MS } from './scheduling';
import {
  copyNativeState,
  createHandle,
  createRetainedHandle,
  createSerializers,
  deserializeItems,
  deserializeValue,
  type Fields,
  nativeStates,
  type Runtime,
} from './workletValues';

const RUNTIME_KIND = { reactNative: 1, ui: 2 };

const prefixKeys = (prefix: string, fields: Fields): Fields =>
  Object.fromEntries(
    Object.entries(fields).map(([key, value]) => [prefix + key, value]),
  );

/** Makes every method that `methods` lacks a no-op. */
const addNoOpFallback = (methods: Fields) =>
  new Proxy(methods, { get: (_, name: string) => methods[name] ?? (() => {}) });

export function createWorkletModules(host: Host): NativeModules {
  const { device, loop } = host;
  const main = host.realm as Runtime;
  const ui = createRealm(device) as Runtime;
  const microtasks: Callback[] = [];
  const getTimestamp = () => main.performance.now();

  function drainUiMicrotasks(): void {
    while (microtasks.length > 0) microtasks.shift()!();
  }

  const createUiTask = (work: () => unknown) => () =>
    loop.runNative(() => {
      work();
      drainUiMicrotasks();
    });
  const runWorklet = (worklet: unknown) =>
    deserializeValue<Callback>(worklet, ui)();
  const postToMain = (callback: unknown, args: unknown[] = []) =>
    loop.postTask(() => deserializeValue<Callback>(callback, main)(...args));

  /** The global `__workletsModuleProxy` of the runtime `origin`. */
  function createModuleProxy(origin: Runtime) {
    const getValue = (handle: object) =>
      deserializeValue(nativeStates.get(handle)!.value, origin);
    const setValue = (handle: object, value: unknown) => {
      nativeStates.get(handle)!.value = value;
    };
    const runSync = (worklet: unknown) =>
      deserializeValue(runWorklet(worklet), origin);
    return addNoOpFallback({
      ...prefixKeys('createSerializable', createSerializers(origin)),
      createShareable: (
        hostId: number,
        initial: unknown,
        _initSynchronously: boolean,
        decorateHost: unknown,
        decorateGuest: unknown,
      ) =>
        createRetainedHandle((runtime, handle) =>
          runtime === ui
            ? copyNativeState(
                ui.__shareableHostUnpacker(
                  ...deserializeItems([initial, decorateHost], ui),
                ),
                handle,
              )
            : runtime.__shareableGuestUnpacker(
                hostId,
                copyNativeState({}, handle),
                deserializeValue(decorateGuest, runtime),
              ),
        ),
      createSynchronizable: (value: unknown, isFixed: boolean) =>
        createHandle((runtime, handle) => {
          const reference = copyNativeState(new runtime.Object(), handle);
          return runtime.__synchronizableUnpacker(reference, isFixed);
        }, value),
      synchronizableGetDirty: getValue,
      synchronizableGetBlocking: getValue,
      synchronizableSetDirty: setValue,
      synchronizableSetBlocking: setValue,
      scheduleOnUI: (worklets: unknown, argumentLists: unknown) =>
        loop.postTask(
          createUiTask(() => {
            const lists = deserializeValue<unknown[][]>(argumentLists, ui);
            deserializeValue<Callback[]>(worklets, ui).forEach(
              (worklet, index) => worklet(...lists[index]!),
            );
          }),
        ),
      scheduleOnRuntimeWithId: (_id: number, worklet: unknown) =>
        loop.postTask(createUiTask(() => runWorklet(worklet))),
      runOnUISync: runSync,
      runOnRuntimeSyncWithId: (_id: number, worklet: unknown) =>
        runSync(worklet),
      scheduleOnRN: (callback: unknown, args: unknown) =>
        postToMain(callback, deserializeValue(args, main)),
      handlePromise: (settle: unknown, value: unknown) =>
        postToMain(settle, [deserializeValue(value, main)]),
      reportFatalErrorOnJS: (message: string, stack: string) =>
        host.reportFault(`Error in a worklet: ${message}\n${stack}`),
      // The arguments are triples of code, location and source map.
      loadUnpackersWithCode(...args: string[]) {
        for (let index = 0; index < args.length; index += 3)
          ui.eval(`(${args[index]})`)();
      },
    });
  }

  function installWorklets(): boolean {
    Object.assign(main, {
      __workletsModuleProxy: createModuleProxy(main),
      __RUNTIME_KIND: RUNTIME_KIND.reactNative,
      _WORKLET: false,
    });
    Object.assign(ui, {
      ...prefixKeys('_createSerializable', createSerializers(ui)),
      ...createNoOps('_updateProps', '_maybeFlushUIUpdatesQueue'),
      ...createNoOps(
        '_dispatchCommand',
        '_notifyAboutProgress',
        '_notifyAboutEnd',
      ),
      global: ui,
      performance: { now: getTimestamp },
      HermesInternal: { enqueueJob: (job: Callback) => microtasks.push(job) },
      __workletsModuleProxy: createModuleProxy(ui),
      __RUNTIME_KIND: RUNTIME_KIND.ui,
      __RUNTIME_NAME: 'UI',
      __drainMicrotasks: drainUiMicrotasks,
      __nativeRequestAnimationFrame: (callback: Callback) =>
        loop.setTimer(
          createUiTask(() => callback(getTimestamp())),
          FRAME_MS,
        ),
      _WORKLET: true,
      _toString: String,
      _getAnimationTimestamp: getTimestamp,
      _createSerializableSynchronizable: (handle: object) => handle,
    });
    return true;
  }

  function installReanimated(): boolean {
    Object.assign(main, {
      __reanimatedModuleProxy: addNoOpFallback({ getSettledUpdates: () => [] }),
      _getAnimationTimestamp: getTimestamp,
    });
    return true;
  }

  return {
    WorkletsModule: { installTurboModule: installWorklets, start() {} },
    ReanimatedModule: { installTurboModule: installReanimated },
  };
}
