import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { PROJECT_ROOT } from './projectFiles';

let projectDirectory;

beforeEach(() => {
  projectDirectory = mkdtempSync(join(tmpdir(), 'bundle phase '));
});
afterEach(() => rmSync(projectDirectory, { recursive: true }));

/** Runs the phase in a project whose bundling scripts only print their name and SOURCEMAP_FILE. */
function runBundlePhase(releaseConfig) {
  const files = {
    'release.config.json': JSON.stringify(releaseConfig),
    'node_modules/react-native/scripts/react-native-xcode.sh':
      'echo "react-native $SOURCEMAP_FILE"',
    'node_modules/@sentry/react-native/scripts/sentry-xcode.sh':
      'echo "sentry $SOURCEMAP_FILE"',
  };
  for (const [relativePath, content] of Object.entries(files)) {
    const path = join(projectDirectory, relativePath);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, content);
  }
  return execFileSync(join(PROJECT_ROOT, 'ios/bundle-js.sh'), {
    encoding: 'utf8',
    env: {
      PATH: process.env.PATH,
      CONFIGURATION: 'Release',
      NODE_BINARY: process.execPath,
      SRCROOT: join(projectDirectory, 'ios'),
      REACT_NATIVE_PATH: join(projectDirectory, 'node_modules/react-native'),
    },
  }).trim();
}

test('a release without a DSN asks React Native for a source map', () => {
  expect(runBundlePhase({ sentryDsn: null })).toBe(
    `react-native ${projectDirectory}/ios/build/main.jsbundle.map`,
  );
});

test("a release with a DSN is bundled by Sentry's upload script", () => {
  expect(runBundlePhase({ sentryDsn: 'https://key@example.com/1' })).toBe(
    `sentry ${projectDirectory}/ios/build/main.jsbundle.map`,
  );
});
