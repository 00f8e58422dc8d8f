import type { MediaStore } from '../../../src/services/media';
import { useDeviceSettings } from './controls';
import { fetchBlob } from './files';

async function ask(remoteKey: string, init?: RequestInit): Promise<Blob> {
  if (useDeviceSettings.getState().mediaFails)
    throw new Error('The media store is down');
  return fetchBlob(`/stand-ins/media/${remoteKey}`, init);
}

export const media: MediaStore = {
  async put(localUri) {
    const body = await fetchBlob(localUri);
    return (await ask('', { method: 'POST', body })).text();
  },
  get: async remoteKey =>
    URL.createObjectURL(
      new Blob([await ask(remoteKey)], { type: 'image/jpeg' }),
    ),
  async remove(remoteKey) {
    await ask(remoteKey, { method: 'DELETE' });
  },
};
