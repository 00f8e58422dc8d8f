import type { CloudError } from '../../api/cloudError';
import type { cloud } from '../../constants/strings/en/cloud';

/** What is wrong, by where it is shown. */
export type SignInProblems = Partial<
  Record<'email' | 'password' | 'form', keyof typeof cloud.problems>
>;

const BY_CODE: Record<string, SignInProblems> = {
  'auth/invalid-credential': { form: 'wrongCredentials' },
  'auth/wrong-password': { form: 'wrongCredentials' },
  'auth/user-not-found': { form: 'wrongCredentials' },
  'auth/user-mismatch': { email: 'wrongAccount' },
  'auth/user-disabled': { form: 'disabled' },
  'auth/too-many-requests': { form: 'tooManyTries' },
  'auth/invalid-email': { email: 'emailInvalid' },
  'auth/email-already-in-use': { email: 'emailTaken' },
  'auth/weak-password': { password: 'passwordWeak' },
  'auth/password-does-not-meet-requirements': { password: 'passwordWeak' },
};

export function signInProblemsOf({
  kind,
  code = '',
}: CloudError): SignInProblems {
  if (kind === 'cancelled') return {};
  return BY_CODE[code] ?? { form: kind === 'unreachable' ? kind : 'failed' };
}
