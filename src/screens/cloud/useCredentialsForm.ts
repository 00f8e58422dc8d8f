import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { asCloudError } from '../../api/cloudError';
import {
  credentialProblems,
  type Credentials,
  type CredentialsUse,
  MIN_PASSWORD,
  tidyEmail,
} from '../../domain/cloud/credentials';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { type SignInProblems, signInProblemsOf } from './signInProblems';

export interface CredentialsJob<Answer> {
  use: CredentialsUse;
  initialEmail?: string;
  /** The form is on the lock screen. */
  isLocked?: boolean;
  /** The part that waits for the cloud. It can be cancelled, so it must change nothing on the phone. */
  ask(credentials: Credentials, signal: AbortSignal): Promise<Answer>;
  onAnswer(answer: Answer, email: string): unknown;
}

interface CredentialsFormState {
  phase: 'typing' | 'asking' | 'finishing';
  error?: string;
  bind(field: keyof Credentials): {
    value: string;
    error?: string;
    onChangeText(text: string): void;
  };
  submit(): void;
  cancel(): void;
}

export function useCredentialsForm<Answer>({
  use,
  initialEmail = '',
  isLocked,
  ask,
  onAnswer,
}: CredentialsJob<Answer>): CredentialsFormState {
  const { t } = useTranslation();
  const { crashes } = useServices();
  const [typed, setTyped] = useState({ email: initialEmail, password: '' });
  const [problems, setProblems] = useState<SignInProblems>({});
  const [phase, setPhase] = useState<CredentialsFormState['phase']>('typing');
  const attempt = useRef<AbortController>(undefined);

  // Leaving the form, or putting it to another use, cancels.
  useEffect(
    () => () => {
      attempt.current?.abort();
      setProblems({});
    },
    [use],
  );

  async function submit() {
    if (attempt.current) return;
    const credentials = { ...typed, email: tidyEmail(typed.email) };
    const found = credentialProblems(credentials, use);
    setProblems(found);
    if (found.email || found.password) return;

    Keyboard.dismiss();
    attempt.current = new AbortController();
    setPhase('asking');
    try {
      const answer = await ask(credentials, attempt.current.signal);
      setPhase('finishing');
      await onAnswer(answer, credentials.email);
    } catch (error) {
      const refused = signInProblemsOf(asCloudError(error));
      if (refused.form === 'failed') crashes.report(error);
      setProblems(refused);
    } finally {
      attempt.current = undefined;
      setPhase('typing');
    }
  }

  function errorAt(place: keyof SignInProblems) {
    const problem = problems[place];
    if (!problem) return undefined;
    const message = t(`cloud.problems.${problem}`, { count: MIN_PASSWORD });
    const isOutage = problem === 'unreachable' || problem === 'failed';
    return isOutage && !isLocked
      ? `${message} ${t('cloud.bookStillWorks')}`
      : message;
  }

  return {
    phase,
    error: errorAt('form'),
    bind: field => ({
      value: typed[field],
      error: errorAt(field),
      onChangeText(text) {
        setTyped(before => ({ ...before, [field]: text }));
        setProblems(before => ({
          ...before,
          [field]: undefined,
          form: undefined,
        }));
      },
    }),
    submit,
    cancel: () => attempt.current?.abort(),
  };
}
