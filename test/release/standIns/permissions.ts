export default function createPermissions() {
  return {
    RNPermissions: { request: async (_permission: string) => 'granted' },
  };
}
