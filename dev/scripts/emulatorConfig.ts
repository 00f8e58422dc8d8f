import { once } from 'node:events';
import { cpSync, writeFileSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { join } from 'node:path';
import devConfig from '../../firebase.dev.json';
import {
  DEV_PORTS,
  EMULATOR_HOST,
  type EmulatorPorts,
  PROJECT_ID,
} from '../cloud/emulatorAddress';
import { MissingPrerequisite } from './prerequisites';
import { ROOT, scratchFolder } from './script';

export const CONFIG_FILE = 'firebase.dev.json';
export const FUNCTIONS_SOURCE = devConfig.functions.source;

export interface EmulatorConfig {
  /** Holds the config file, the rules and the functions. */
  folder: string;
  ports: EmulatorPorts;
  /** For any process that talks to these emulators. */
  env: Record<string, string>;
  /** Where accounts and documents are kept from one run to the next. */
  dataFolder?: string;
}

const handedOut = new Set<number>();

async function freePort(): Promise<number> {
  const server = createServer().listen(0, EMULATOR_HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  if (handedOut.has(port)) return freePort();
  handedOut.add(port);
  return port;
}

async function envFor(ports: EmulatorPorts): Promise<Record<string, string>> {
  return {
    EMULATOR_PORTS: JSON.stringify(ports),
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${EMULATOR_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${EMULATOR_HOST}:${ports.firestore}`,
    // Google's libraries otherwise look for a metadata server. The functions' worker heeds only the second.
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${EMULATOR_HOST}:${await freePort()}`,
    NO_UPDATE_NOTIFIER: '1',
  };
}

/** The fixed ports that a phone knows, and data that outlasts a restart, as the phone's does. */
export async function devEmulatorConfig(): Promise<EmulatorConfig> {
  return {
    folder: ROOT,
    ports: DEV_PORTS,
    env: await envFor(DEV_PORTS),
    dataFolder: join(ROOT, '.cache/emulator-data'),
  };
}

/** A private copy of the project on free ports, so that any number of runs can share a machine. */
export async function privateEmulatorConfig(): Promise<EmulatorConfig> {
  const config = structuredClone(devConfig);
  const { auth, firestore, functions } = config.emulators;
  for (const emulator of Object.values(config.emulators))
    if ('port' in emulator) emulator.port = await freePort();
  firestore.websocketPort = await freePort();

  const folder = scratchFolder('emulators');
  writeFileSync(join(folder, CONFIG_FILE), JSON.stringify(config));
  for (const file of [
    config.firestore.rules,
    join(FUNCTIONS_SOURCE, 'package.json'),
  ])
    cpSync(join(ROOT, file), join(folder, file));

  const ports = {
    auth: auth.port,
    firestore: firestore.port,
    functions: functions.port,
  };
  return { folder, ports, env: await envFor(ports) };
}

/** In a test, the ports of the emulators that were started for it. */
export function runningEmulatorPorts(): EmulatorPorts {
  const ports = process.env.EMULATOR_PORTS;
  if (ports) return JSON.parse(ports);
  throw new MissingPrerequisite(
    'These tests need the emulators: run them with `npm test -- PATH` or `npm run e2e`.',
  );
}
