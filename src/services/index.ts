import type { CloudServices } from './cloudServices';
import type { DeviceServices } from './deviceServices';

/** Everything outside the app. An entry point builds it and hands it to App. */
export type Services = DeviceServices & CloudServices;
