import { z } from 'zod';
import { plainFigures } from '../../utils/text';

export const MIN_PASSWORD = 8;
const MAX_EMAIL = 254;

export interface Credentials {
  email: string;
  password: string;
}

export type CredentialsUse = 'signIn' | 'create' | 'reset';

export interface CredentialProblems {
  email?: 'emailEmpty' | 'emailInvalid';
  password?: 'passwordEmpty' | 'passwordShort';
}

const emailSchema = z.email().max(MAX_EMAIL);

/** Phone keyboards add a capital at the start, and spaces after a dot or a suggestion. */
export function tidyEmail(typed: string): string {
  return plainFigures(typed)
    .replace(/ ?([@.]) ?/g, '$1')
    .toLowerCase();
}

/** A password is taken exactly as typed. Only a new one must be long enough. */
export function credentialProblems(
  { email, password }: Credentials,
  use: CredentialsUse,
): CredentialProblems {
  const problems: CredentialProblems = {};
  if (!emailSchema.safeParse(email).success)
    problems.email = email ? 'emailInvalid' : 'emailEmpty';
  if (use === 'signIn' && !password) problems.password = 'passwordEmpty';
  if (use === 'create' && password.length < MIN_PASSWORD)
    problems.password = 'passwordShort';
  return problems;
}
