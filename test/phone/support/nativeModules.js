// The native halves of the phone's libraries, answering in the shapes of their Kotlin and
// Objective-C sources. Their JavaScript halves run for real.
const { NativeModules, Platform } = require('react-native');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const emitter = () => ({ addListener: jest.fn(), removeListeners: jest.fn() });

function fileSystem() {
  const disk = new Map();
  const folders = new Set(['/app/cache', '/app/documents']);
  const read = path => {
    if (!disk.has(path)) throw new Error(`ENOENT: ${path}`);
    return disk.get(path);
  };
  const write = (path, bytes) => {
    if (!folders.has(path.slice(0, path.lastIndexOf('/'))))
      throw new Error(`ENOENT: ${path}`);
    disk.set(path, bytes);
  };
  const copy = (from, to) => {
    if (Platform.OS === 'ios' && disk.has(to)) throw new Error(`EEXIST: ${to}`);
    write(to, read(from));
  };
  return {
    ...emitter(),
    disk,
    getConstants: () => ({
      CachesDirectoryPath: '/app/cache',
      DocumentDirectoryPath: '/app/documents',
    }),
    exists: async path => disk.has(path),
    mkdir: async path => void folders.add(path),
    writeFile: async (path, base64) =>
      write(path, Buffer.from(base64, 'base64')),
    copyFile: jest.fn(async (from, to) => copy(from, to)),
    async moveFile(from, to) {
      copy(from, to);
      disk.delete(from);
    },
    async unlink(path) {
      read(path);
      disk.delete(path);
    },
  };
}

function asyncStorage() {
  const databases = {};
  const rows = name => (databases[name] ??= new Map());
  return {
    getValues: async (name, keys) =>
      keys.map(key => ({ key, value: rows(name).get(key) ?? null })),
    async setValues(name, values) {
      values.forEach(({ key, value }) => rows(name).set(key, value));
      return values;
    },
    removeValues: async (name, keys) =>
      keys.forEach(key => rows(name).delete(key)),
    getKeys: async name => [...rows(name).keys()],
  };
}

function keychain() {
  const items = new Map();
  return {
    getConstants: () => ({}),
    getSupportedBiometryType: jest.fn(async () => null),
    setGenericPasswordForOptions: jest.fn(
      async ({ service }, username, password) => {
        items.set(service, { service, username, password });
        return { service };
      },
    ),
    getGenericPasswordForOptions: jest.fn(
      async ({ service }) => items.get(service) ?? false,
    ),
    async resetGenericPasswordForOptions({ service }) {
      items.delete(service);
      return true;
    },
  };
}

Object.assign(NativeModules, {
  ReactNativeFs: fileSystem(),
  RNAsyncStorage: asyncStorage(),
  RNKeychainManager: keychain(),
  RNCNetInfo: {
    ...emitter(),
    configure: jest.fn(),
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(async () => ({ success: true, message: 'OK' })),
  },
  RNLocalize: {
    getNumberFormatSettings: jest.fn(() => ({
      decimalSeparator: '.',
      groupingSeparator: ',',
    })),
  },
  RNPermissions: { request: jest.fn(async () => 'granted') },
  RNViewShot: { captureRef: jest.fn() },
  HtmlToPdf: { convert: jest.fn() },
  ImagePicker: { launchImageLibrary: jest.fn() },
  ImageResizer: { createResizedImage: jest.fn() },
  SelectContact: { openContactSelection: jest.fn() },
  ...Platform.select({
    android: { AppSwitcher: { setHidden: jest.fn() } },
    ios: {
      SettingsManager: {
        getConstants: () => ({ settings: {} }),
        setValues: jest.fn(),
      },
    },
  }),
});
