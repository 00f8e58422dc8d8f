import config from '../../firebase.dev.json';

/** Firebase never takes a `demo-` project to its real servers. */
export const PROJECT_ID = 'demo-gallabahi';
export const EMULATOR_HOST = '127.0.0.1';

export interface EmulatorPorts {
  auth: number;
  firestore: number;
  functions: number;
}

/** The fixed ports of `npm run dev`. Tests take free ones. */
export const DEV_PORTS: EmulatorPorts = {
  auth: config.emulators.auth.port,
  firestore: config.emulators.firestore.port,
  functions: config.emulators.functions.port,
};

/** A request that an emulator takes as the project owner's, past all rules. */
export function askEmulator(
  port: number,
  method: string,
  path: string,
  body?: unknown,
): Promise<Response> {
  return fetch(`http://${EMULATOR_HOST}:${port}${path}`, {
    method,
    headers: {
      Authorization: 'Bearer owner',
      'Content-Type': 'application/json',
    },
    body: JSON.stringify(body),
  });
}
