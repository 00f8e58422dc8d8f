// The preset reports React Native 1000.0.0, so libraries that check the version would take another branch than on a phone.
const { NativeModules, ReactNativeVersion } = require('react-native');

const { major, minor, patch, prerelease } = ReactNativeVersion;

NativeModules.PlatformConstants.getConstants = () => ({
  reactNativeVersion: { major, minor, patch, prerelease },
});
