import { privateEmulatorConfig } from './emulatorConfig';
import { startEmulatorsUnlessSkipped } from './emulators';
import { chromiumPath } from './prerequisites';
import { runScript, runTool } from './script';
import { serveBuild } from './webServer';

runScript(async () => {
  chromiumPath();
  const emulators = await privateEmulatorConfig();
  const [APP_URL] = await Promise.all([
    serveBuild(emulators.ports),
    startEmulatorsUnlessSkipped(emulators),
  ]);
  return runTool('playwright', ['test', ...process.argv.slice(2)], {
    ...emulators.env,
    APP_URL,
  });
});
