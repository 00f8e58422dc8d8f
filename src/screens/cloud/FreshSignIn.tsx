import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { checkPasswordOf } from '../../api/auth';
import { Notice } from '../../components/Notice';
import { useCloud } from '../../hooks/useCloud';
import { signIn } from '../../store/cloud/session';
import { CredentialsForm, type SubmitButton } from './CredentialsForm';

interface Props {
  /** The one account that is accepted. Its e-mail, if given, is filled in. */
  account: { uid: string; email?: string };
  /** The form stays busy until this settles, and shows its failure. */
  onSignedIn(): unknown;
  submitButton?: SubmitButton;
}

/** Has the owner prove an account by its password. It needs no navigator around it. */
export function FreshSignIn({
  account,
  onSignedIn,
  submitButton,
}: Props): ReactNode {
  const { t } = useTranslation();
  const cloud = useCloud();
  if (!cloud) return <Notice message={t('cloud.localOnlyHint')} />;
  return (
    <CredentialsForm
      use="signIn"
      initialEmail={account.email}
      submitButton={submitButton}
      ask={(credentials, signal) =>
        checkPasswordOf(cloud.firebase, account.uid, credentials, signal)
      }
      onAnswer={user => signIn(cloud, user).then(() => onSignedIn())}
    />
  );
}
