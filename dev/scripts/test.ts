import { privateEmulatorConfig } from './emulatorConfig';
import { startEmulatorsUnlessSkipped } from './emulators';
import { chromiumPath } from './prerequisites';
import { runScript, runTool } from './script';
import { serveBuild } from './webServer';

runScript(async () => {
  const jestArgs = process.argv.slice(2);
  const jestOnly = jestArgs.length > 0;
  if (!jestOnly) chromiumPath();

  const emulators = await privateEmulatorConfig();
  await startEmulatorsUnlessSkipped(emulators);
  const jestExitCode = await runTool('jest', jestArgs, emulators.env);
  if (jestOnly) return jestExitCode;

  const releaseExitCode = await runTool(
    'tsx',
    ['dev/scripts/testRelease.ts'],
    emulators.env,
  );
  const browserExitCode = await runTool('playwright', ['test'], {
    ...emulators.env,
    APP_URL: await serveBuild(emulators.ports),
  });
  if (jestExitCode !== 0) console.error('Some Jest tests failed: see above.');
  if (releaseExitCode !== 0)
    console.error('Some release tests failed: see above.');
  return jestExitCode || releaseExitCode || browserExitCode;
});
