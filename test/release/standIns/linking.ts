import { EMITTER_METHODS } from '../runtime/device';

export default function createLinking() {
  const openedUrls: string[] = [];
  const linking = {
    ...EMITTER_METHODS,
    /** For tests: the URLs that other apps received, oldest first. */
    openedUrls,
    getInitialURL: async (): Promise<string | null> => null,
    canOpenURL: async (_url: string) => true,
    async openURL(url: string) {
      openedUrls.push(url);
      return true;
    },
    async openSettings() {},
  };
  // Each platform reads only its own name.
  return { IntentAndroid: linking, LinkingManager: linking };
}
