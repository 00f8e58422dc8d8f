import { randomBytes } from 'node:crypto';

export default function createGetRandomValues() {
  return {
    RNGetRandomValues: {
      getRandomBase64: (byteCount: number) =>
        randomBytes(byteCount).toString('base64'),
    },
  };
}
