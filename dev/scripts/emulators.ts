import { build } from 'esbuild';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { askEmulator, PROJECT_ID } from '../cloud/emulatorAddress';
import { TEST_LOGINS } from '../cloud/testLogins';
import {
  CONFIG_FILE,
  type EmulatorConfig,
  FUNCTIONS_SOURCE,
} from './emulatorConfig';
import { firebasePath } from './prerequisites';
import { atEnd, ROOT, scratchFolder } from './script';

const LOG_FILE = 'emulators-debug.log';

/** The emulators live as long as this command, which ends with its input. So they stop even if this script is killed. */
const HOLD_OPEN = 'echo READY && cat';

function bundleFunctions(folder: string): Promise<unknown> {
  return build({
    entryPoints: [join(ROOT, FUNCTIONS_SOURCE, 'index.ts')],
    outfile: join(folder, FUNCTIONS_SOURCE, 'lib/index.js'),
    bundle: true,
    platform: 'node',
    external: ['firebase-admin', 'firebase-functions'],
  });
}

async function prepareAuth(port: number): Promise<void> {
  // As in production, a failed sign-in does not tell whether the e-mail has an account.
  await askEmulator(
    port,
    'PATCH',
    `/emulator/v1/projects/${PROJECT_ID}/config`,
    {
      emailPrivacyConfig: { enableImprovedEmailPrivacy: true },
    },
  );
  for (const login of TEST_LOGINS)
    await askEmulator(
      port,
      'POST',
      `/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts`,
      login,
    );
}

/** Starts Auth, Firestore and Functions until the script ends, and settles once they answer. */
async function startEmulators({
  folder,
  ports,
  env,
  dataFolder,
}: EmulatorConfig): Promise<void> {
  const firebase = firebasePath();
  await bundleFunctions(folder);

  const logPath = join(folder, LOG_FILE);
  const log = openSync(logPath, 'w');
  const cli = spawn(
    firebase,
    [
      ...['emulators:exec', HOLD_OPEN, '--only', 'auth,firestore,functions'],
      ...['--project', PROJECT_ID, '--config', CONFIG_FILE],
      ...(dataFolder ? ['--import', dataFolder, '--export-on-exit'] : []),
    ],
    {
      cwd: folder,
      env: {
        ...process.env,
        ...env,
        // The hub's locator file is named after the project, so two runs cannot share a temp folder.
        TMPDIR: scratchFolder('gallabahi', tmpdir()),
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
      stdio: ['pipe', log, log],
      // Out of Ctrl-C's reach: on a second signal the CLI quits and leaves Java running.
      detached: true,
    },
  );
  const exited = once(cli, 'exit');
  let ready = false;
  atEnd(() => {
    if (!ready) cli.kill('SIGINT');
    cli.stdin?.end();
    return exited;
  });

  while (!ready) {
    await sleep(200);
    const output = readFileSync(logPath, 'utf8');
    const ended = (cli.exitCode ?? cli.signalCode) !== null;
    if (ended || output.includes('Failed to load function definition'))
      throw new Error(`The Firebase emulators did not start:\n${output}`);
    ready = /^READY$/m.test(output);
  }
  await prepareAuth(ports.auth);
}

export async function startEmulatorsUnlessSkipped(
  config: EmulatorConfig,
): Promise<void> {
  if (process.env.NO_EMULATORS === '1') return;
  console.error('Starting the Firebase emulators…');
  await startEmulators(config);
  console.error(
    `The emulators are ready. Their log: ${join(config.folder, LOG_FILE)}`,
  );
}
