export const TEST_PASSWORD = 'galla-1234';

/** Accounts that the Auth emulator has from its start. */
export const TEST_LOGINS = ['owner@example.com', 'other@example.com'].map(
  email => ({ email, password: TEST_PASSWORD }),
);
