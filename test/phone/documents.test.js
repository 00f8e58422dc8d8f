import { NativeModules } from 'react-native';
import { documents } from '../../src/services/phone/documents';

const { RNDocumentPicker, ReactNativeFs } = NativeModules;

function pickFile(file, maxBytes = 100) {
  RNDocumentPicker.nextFiles.push({
    name: 'बही #1.csv',
    content: 'a,1',
    ...file,
  });
  return documents.pick({ maxBytes });
}

beforeEach(() => ReactNativeFs.disk.clear());

test('a picked file is read from its copy in the cache', async () => {
  const { document } = await pickFile();
  expect(Buffer.from(await documents.readBytes(document)).toString()).toBe(
    'a,1',
  );
});

test('discarding a document deletes its copy', async () => {
  await documents.discard((await pickFile()).document);
  expect(ReactNativeFs.disk.size).toBe(0);
});

test('closing the picker is not an error', async () => {
  expect(await documents.pick({ maxBytes: 100 })).toEqual({
    status: 'cancelled',
  });
});

test.each([true, false])(
  'a file over maxBytes leaves no copy, with hasSize=%s',
  async hasSize => {
    expect(await pickFile({ hasSize }, 2)).toEqual({ status: 'tooLarge' });
    expect(ReactNativeFs.disk.size).toBe(0);
  },
);
