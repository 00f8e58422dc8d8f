/// <reference types="vite/client" />
import { DEV_PORTS, type EmulatorPorts } from '../cloud/emulatorAddress';

/** A build made for tests is told the ports of its own emulators. */
export const emulatorPorts: EmulatorPorts =
  import.meta.env.EMULATOR_PORTS ?? DEV_PORTS;
