import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { openFirebase } from '../../src/api/openFirebase';
import { FUNCTIONS_REGION } from '../../src/domain/cloud/region';
import type { Firebase } from '../../src/services/cloudServices';
import {
  EMULATOR_HOST,
  type EmulatorPorts,
  PROJECT_ID,
} from './emulatorAddress';

/** The app's own Firebase handles, pointed at the emulators. Each `name` is a separate client. */
export function openEmulatedFirebase(
  ports: EmulatorPorts,
  persistence: Persistence,
  name?: string,
): Firebase {
  const config = { projectId: PROJECT_ID, apiKey: 'any-key' };
  const firebase = openFirebase(config, persistence, {
    name,
    // `connectFunctionsEmulator` would request us-central1, since `openFirebase` gives the SDK no region.
    functionsUrl: `http://${EMULATOR_HOST}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`,
  });
  for (const auth of [firebase.auth, firebase.trialAuth])
    connectAuthEmulator(auth, `http://${EMULATOR_HOST}:${ports.auth}`, {
      disableWarnings: true,
    });
  connectFirestoreEmulator(firebase.firestore, EMULATOR_HOST, ports.firestore);
  return firebase;
}
