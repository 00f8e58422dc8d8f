import '../../src/services/phone/polyfills';
import { AppRegistry } from 'react-native';
import App from '../../App';
import { name } from '../../app.json';
import { createPhoneDevice } from '../../src/services/phone/device';
import { createPhoneDevCloud } from './cloud';
import { localMedia } from './media';

const services = {
  ...createPhoneDevice({ report: console.warn }),
  ...createPhoneDevCloud(),
  media: localMedia,
};

AppRegistry.registerComponent(name, () => () => <App services={services} />);
