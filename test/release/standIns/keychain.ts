interface Options {
  service: string;
}

export default function createKeychain() {
  const items = new Map<string, object>();
  return {
    RNKeychainManager: {
      getConstants: () => ({}),
      getSupportedBiometryType: async (): Promise<string | null> => null,
      async setGenericPasswordForOptions(
        { service }: Options,
        username: string,
        password: string,
      ) {
        items.set(service, { service, username, password });
        return { service };
      },
      getGenericPasswordForOptions: async ({ service }: Options) =>
        items.get(service) ?? false,
      async resetGenericPasswordForOptions({ service }: Options) {
        items.delete(service);
        return true;
      },
    },
  };
}
