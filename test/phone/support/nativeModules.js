// Installs the native stand-ins of test/release/standIns, with each method as a mock function.
// The libraries' JavaScript halves run for real.
const { NativeModules, Platform } = require('react-native');
const { createDevice, loadStandIns } = require('../../release/runtime/device');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const device = createDevice(Platform.OS);

for (const createModules of loadStandIns())
  for (const [name, standIn] of Object.entries(createModules(device))) {
    for (const [key, value] of Object.entries(standIn))
      if (typeof value === 'function') standIn[key] = jest.fn(value);
    NativeModules[name] = standIn;
  }
