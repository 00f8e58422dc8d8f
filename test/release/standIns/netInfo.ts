import { type Device, EMITTER_METHODS } from '../runtime/device';

export default function createNetInfo(device: Device) {
  return {
    RNCNetInfo: {
      ...EMITTER_METHODS,
      configure() {},
      getCurrentState: async () => ({
        type: device.online ? 'wifi' : 'none',
        isConnected: device.online,
      }),
    },
  };
}
