import { join } from 'node:path';
import { Platform } from 'react-native';
import { dependencies } from '../../package.json';

test('Platform reports the installed React Native version', () => {
  const { major, minor, patch } = Platform.constants.reactNativeVersion;
  expect(`${major}.${minor}.${patch}`).toBe(dependencies['react-native']);
});

test.each([
  ['react-native-gifted-charts', 'src/index.tsx'],
  ['react-native-svg', 'src/index.ts'],
  ['@firebase/auth', 'dist/rn/index.js'],
])('%s resolves to %s, which Metro bundles', (name, expectedEntry) => {
  expect(require.resolve(name)).toBe(
    join(process.cwd(), 'node_modules', name, expectedEntry),
  );
});
