import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

/** In these stand-ins, a file's URI is its bytes. */
export const archives = {
  create: async (name, members) => ({
    name,
    uri: zipSync(
      Object.fromEntries(
        members.map(member => [
          member.path,
          member.uri ?? strToU8(member.getText()),
        ]),
      ),
    ),
  }),
  async extract(zip) {
    const members = unzipSync(zip);
    return {
      files: new Map(
        Object.entries(members).map(([path, uri]) => [
          path,
          { uri, sizeBytes: uri.length },
        ]),
      ),
      readText: async path => strFromU8(members[path]),
      discard: async () => undefined,
    };
  },
};

export function createContext({ book }, photos = new Map()) {
  const files = {
    findPhoto: async name => photos.get(name),
    keepPhoto: async (name, uri) => void photos.set(name, uri),
  };
  return { book, archives, files, photos };
}
