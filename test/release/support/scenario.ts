import { createFakeBilling } from '../../../dev/cloud/fakeBilling';
import { FakeStore } from '../../../dev/cloud/fakeStore';
import { runningEmulatorPorts } from '../../../dev/scripts/emulatorConfig';
import type { MediaStore } from '../../../src/services/media';
import type { BuildOptions } from '../runtime/appProcess';
import { type Platform, readFile, writeCacheFile } from '../runtime/device';
import { Phone } from '../runtime/phone';

interface Test {
  title: string;
  run(): Promise<void>;
}

/** The clock of a phone without a cloud starts here, so that a scenario can name dates. */
const START_TIME = '2027-03-20T10:00:00+05:30';

export const platform = process.env.RELEASE_PLATFORM as Platform;

/** The tests that the scenario file has declared. */
export const tests: Test[] = [];

/** The phones that the running test has created. */
export const phones: Phone[] = [];

const uploadedFiles = new Map<string, Buffer>();

/** Declares a test. A `title` that starts with `check N:` covers that acceptance check. */
export function test(title: string, run: Test['run']): void {
  tests.push({ title, run });
}

/** Creates a phone whose build has no Firebase project, billing or media store. The app is not yet launched. */
export function createPhone(options?: BuildOptions): Phone {
  const phone = new Phone(platform, options);
  phone.device.nowMs = Date.parse(START_TIME);
  phones.push(phone);
  return phone;
}

/** Creates a phone with the emulators, the fake store, a shared media store and today's date. For `*.cloud.ts` files. */
export function createCloudPhone(options: BuildOptions = {}): Phone {
  const emulatorPorts = runningEmulatorPorts();
  const shopper = crypto.randomUUID();
  const billing = createFakeBilling(
    new FakeStore(emulatorPorts.firestore),
    () => ({ shopper, behaviour: 'working' }),
  );
  const media: MediaStore = {
    async put(localUri) {
      const remoteKey = crypto.randomUUID();
      uploadedFiles.set(remoteKey, readFile(phone.device, localUri));
      return remoteKey;
    },
    async get(remoteKey) {
      const content = uploadedFiles.get(remoteKey);
      if (!content) throw new Error(`No file has the remoteKey ${remoteKey}.`);
      return `file://${writeCacheFile(phone.device, 'jpg', content)}`;
    },
    remove: async remoteKey => void uploadedFiles.delete(remoteKey),
  };
  const services = { billing, media, ...options.services };
  const phone = createPhone({ ...options, emulatorPorts, services });
  phone.device.nowMs = Date.now();
  return phone;
}
