import { inspect } from 'node:util';
import { name as appName } from '../../../app.json';
import {
  type EmulatorPorts,
  PROJECT_ID,
} from '../../../dev/cloud/emulatorAddress';
import { loadBundle } from './bundle';
import { createCoreModules } from './coreModules';
import type { Device, NativeModules } from './device';
import { EventLoop } from './eventLoop';
import { Fabric, ROOT_TAG } from './fabric';
import { bridgeModule, copyValue, type Host } from './host';
import { createNetworkModules } from './network';
import { type Callback, createRealm, type Realm } from './realm';
import { createSchedulingGlobals, createSchedulingModules } from './scheduling';
import { createWorkletModules } from './worklets';

export interface BuildOptions {
  /** Gives the app a Firebase project, which the emulators on these ports serve. */
  emulatorPorts?: EmulatorPorts;
  /** Overrides values of release.config.json. */
  config?: Record<string, unknown>;
  /** Services to pass to `App` besides those of index.js. They run outside the bundle. */
  services?: Record<string, object>;
}

export interface AppProcess {
  loop: EventLoop;
  fabric: Fabric;
  realm: Realm;
  evaluatedModuleIds: Set<number>;
}

const LOG_LEVEL_WARNING = 2;
const LOG_LEVEL_ERROR = 3;

function bridgeModules(host: Host, modules: NativeModules): NativeModules {
  return Object.fromEntries(
    Object.entries(modules).map(([name, standIn]) => [
      name,
      bridgeModule(host, standIn),
    ]),
  );
}

/** Wraps `__d`, with which a Metro bundle defines each module, to collect the ids of those that are evaluated. */
function trackModules(realm: Realm): Set<number> {
  const moduleIds = new Set<number>();
  let defineModule: Callback;
  function defineTrackedModule(
    factory: Callback,
    moduleId: number,
    dependencies: unknown,
  ): void {
    const trackedFactory: Callback = (...args) => {
      moduleIds.add(moduleId);
      return factory(...args);
    };
    defineModule(trackedFactory, moduleId, dependencies);
  }
  Object.defineProperty(realm, '__d', {
    get: () => defineTrackedModule,
    set: value => (defineModule = value),
  });
  return moduleIds;
}

/** The global that test/release/entry.js reads. */
function createEntryOptions(host: Host, options: BuildOptions) {
  const firebase = options.emulatorPorts
    ? { projectId: PROJECT_ID, apiKey: 'any-key' }
    : null;
  const config = { firebase, sentryDsn: null, ...options.config };
  return {
    config: copyValue(config, host.realm.JSON),
    services: bridgeModules(host, options.services ?? {}),
    onCrashReport: (error: unknown) =>
      host.reportFault(`Crash report: ${inspect(error)}`),
  };
}

/** Installs the globals of React Native's C++ host in a new realm, and queues the launch of the bundle. */
export function startAppProcess(
  device: Device,
  libraryModules: NativeModules,
  options: BuildOptions,
  reportFault: Host['reportFault'],
): AppProcess {
  const realm = createRealm(device);
  const loop = new EventLoop(realm, device);
  const host = { device, realm, loop, reportFault };
  const fabric = new Fabric(host);
  const callableModules = new Map<string, () => Record<string, Callback>>();

  loop.afterTask = () => fabric.mountViews();
  device.emitEvent = (name, payload) =>
    loop.postTask(() => {
      const emitter = callableModules.get('RCTDeviceEventEmitter')!();
      emitter.emit!(name, copyValue(payload, realm.JSON));
    });

  Object.assign(realm, {
    ...createSchedulingGlobals(host),
    RN$Bridgeless: true,
    RN$registerCallableModule: callableModules.set.bind(callableModules),
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: fabric.createUiManager(),
    nativeLoggingHook(message: string, level: number) {
      if (level >= LOG_LEVEL_ERROR) reportFault(`console.error: ${message}`);
      else if (level === LOG_LEVEL_WARNING)
        console.warn(`console.warn: ${message}`);
    },
    nativeModuleProxy: {
      ...bridgeModules(host, {
        ...createCoreModules(host),
        ...createNetworkModules(host, options.emulatorPorts),
        ...libraryModules,
      }),
      // These C++ modules take JavaScript values by reference.
      ...createSchedulingModules(host),
      ...createWorkletModules(host),
      NativeDOMCxx: fabric.createDomModule(),
      // A flag whose getter returns undefined takes its default value.
      NativeReactNativeFeatureFlagsCxx: new Proxy({}, { get: () => () => {} }),
    },
    releaseTest: createEntryOptions(host, options),
  });

  const bundle = loadBundle(device.platform);
  loop.postTask(() => bundle.runInContext(realm, { displayErrors: false }));
  loop.postTask(() =>
    Reflect.get(realm, 'RN$AppRegistry').runApplication(appName, {
      rootTag: ROOT_TAG,
      initialProps: {},
      fabric: true,
    }),
  );
  return { loop, fabric, realm, evaluatedModuleIds: trackModules(realm) };
}
