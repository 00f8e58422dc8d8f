import { devEmulatorConfig } from './emulatorConfig';
import { startEmulatorsUnlessSkipped } from './emulators';
import { printFailure, runScript } from './script';
import { serveSource } from './webServer';

runScript(async () => {
  console.log(`Gallabahi is at ${await serveSource()} (Ctrl-C stops it)`);
  try {
    await startEmulatorsUnlessSkipped(await devEmulatorConfig());
  } catch (error) {
    printFailure(error);
    console.log('The app keeps running, without sign-in, sync or Premium.');
  }
  await new Promise(() => {});
});
