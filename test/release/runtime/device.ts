import { readdirSync } from 'node:fs';
import { join } from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const WINDOW = { width: 360, height: 740, scale: 2, fontScale: 1 };
export const CACHE_DIRECTORY = '/app/cache';
export const DOCUMENT_DIRECTORY = '/app/documents';

const STAND_IN_DIRECTORY = join(__dirname, '../standIns');

export interface Counters {
  /** CPU time of the JavaScript thread, without the time spent in stand-ins and layout. */
  jsMs: number;
  longestTaskMs: number;
  commits: number;
  viewsCreated: number;
  /** Calls to AsyncStorage, each of which is a round trip to SQLite on a phone. */
  storageReads: number;
  storageWrites: number;
}

/** The state that stand-ins share. It outlasts a restart of the app. */
export interface Device {
  readonly platform: Platform;
  /** File contents by absolute path. */
  readonly files: Map<string, Buffer>;
  /** The HTTP requests that the app has made, oldest first. */
  readonly requests: { url: string; body: string }[];
  counters: Counters;
  nowMs: number;
  online: boolean;
  /** Sends an event to the app's `NativeEventEmitter` listeners. */
  emitEvent(name: string, payload?: unknown): void;
}

/** Native modules by their registered names. */
export type NativeModules = Record<string, object>;

/** The default export of each file in standIns/. */
export type StandIn<Modules = NativeModules> = (device: Device) => Modules;

export function createCounters(): Counters {
  return {
    jsMs: 0,
    longestTaskMs: 0,
    commits: 0,
    viewsCreated: 0,
    storageReads: 0,
    storageWrites: 0,
  };
}

export function createDevice(platform: Platform): Device {
  return {
    platform,
    files: new Map(),
    requests: [],
    counters: createCounters(),
    nowMs: Date.now(),
    online: true,
    emitEvent() {},
  };
}

export function loadStandIns(): StandIn[] {
  return readdirSync(STAND_IN_DIRECTORY).map(
    fileName => require(join(STAND_IN_DIRECTORY, fileName)).default,
  );
}

/** Returns the path of a new file in the cache directory. */
export function writeCacheFile(
  device: Device,
  extension: string,
  content: string | Buffer,
): string {
  const path = `${CACHE_DIRECTORY}/${crypto.randomUUID()}.${extension}`;
  device.files.set(path, Buffer.from(content));
  return path;
}

export function readFile(device: Device, pathOrUri: string): Buffer {
  const path = pathOrUri.startsWith('file://')
    ? decodeURIComponent(pathOrUri.slice('file://'.length))
    : pathOrUri;
  const content = device.files.get(path);
  if (content === undefined) throw new Error(`ENOENT: ${path}`);
  return content;
}

/** Methods that have no effect which JavaScript can observe. */
export function createNoOps(...names: string[]): Record<string, () => void> {
  return Object.fromEntries(names.map(name => [name, () => {}]));
}

/** The methods that `NativeEventEmitter` requires of a module. */
export const EMITTER_METHODS = createNoOps('addListener', 'removeListeners');
