import './src/services/phone/polyfills';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { version } from './package.json';
import { firebase, sentryDsn } from './release.config.json';
import { createPhoneCloud } from './src/services/phone/cloud';
import { createCrashReports } from './src/services/phone/crashes';
import { createPhoneDevice } from './src/services/phone/device';

const services = {
  ...createPhoneDevice(createCrashReports(sentryDsn, `${name}@${version}`)),
  ...createPhoneCloud(firebase),
};

AppRegistry.registerComponent(name, () => () => <App services={services} />);
