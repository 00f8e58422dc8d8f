import assert from 'node:assert/strict';
import { createPhone, test } from '../support/scenario';
import { addEntry, addParty, startBook } from '../support/steps';

/** Each of these takes long to evaluate on a cheap phone, so it is loaded on first use. */
const LAZY_PACKAGES = [
  '@exodus',
  '@firebase',
  '@react-native-documents',
  '@sentry',
  'chardet',
  'fflate',
  'papaparse',
  'qrcode',
  'react-native-gifted-charts',
  'react-native-notify-kit',
  'react-native-reanimated',
  'react-native-share',
  'react-native-vision-camera',
  'react-native-zip-archive',
  'transliteration',
  'xlsx',
];

test('the launch and a first entry evaluate no lazily loaded package', async () => {
  const config = { firebase: { projectId: 'demo-gallabahi' } };
  const phone = await startBook(createPhone({ config }));
  await addParty(phone, 'Ramesh');
  await addEntry(phone, 'Gave', '500', { withPhoto: true });

  const paths = phone.listEvaluatedModules();
  const isEvaluated = (name: string) =>
    paths.some(path => path.startsWith(`node_modules/${name}/`));

  assert.equal(isEvaluated('react-native-image-picker'), true);
  assert.deepEqual(LAZY_PACKAGES.filter(isEvaluated), []);
});

test('a launch to Home evaluates neither Paper nor the record schemas', async () => {
  const phone = await startBook();
  await addParty(phone, 'Ramesh');

  await phone.launchApp();
  await phone.waitForText(/^Ramesh/);

  const unexpectedPaths = phone
    .listEvaluatedModules()
    .filter(path => /react-native-paper|records\/fields/.test(path));
  assert.deepEqual(unexpectedPaths, []);
});
