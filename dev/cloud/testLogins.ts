import type { Credentials } from '../../src/domain/cloud/credentials';

export const TEST_PASSWORD = 'galla-1234';

/** Accounts that the Auth emulator has from its start. */
export const TEST_LOGINS = ['owner@example.com', 'other@example.com'].map(
  email => ({ email, password: TEST_PASSWORD }),
);

/** A login that no account has yet. */
export function newLogin(): Credentials {
  const email = `shop-${crypto.randomUUID().slice(0, 8)}@example.com`;
  return { email, password: TEST_PASSWORD };
}
