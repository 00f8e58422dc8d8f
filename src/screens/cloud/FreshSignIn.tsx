import type { ReactNode } from 'react';
import { checkPasswordOf, type ProvenUser } from '../../api/auth';
import { Notice } from '../../components/Notice';
import { useCloud } from '../../hooks/useCloud';
import { useTranslation } from '../../hooks/useTranslation';
import { signIn } from '../../store/cloud/session';
import { useCloudStore } from '../../store/cloud/state';
import { CredentialsForm, type SubmitButton } from './CredentialsForm';

interface Props {
  /** The one account that is accepted. Its e-mail, if given, is filled in. */
  account: { uid: string; email?: string };
  /** The form stays busy until this settles, and shows its failure. */
  onSignedIn(): unknown;
  submitButton?: SubmitButton;
  isLocked?: boolean;
}

/** False after signing out on purpose, and while another account is signed in. */
function shouldRenewSession({ uid, email }: ProvenUser): boolean {
  const { user, lost } = useCloudStore.getState().account ?? {};
  return user ? user.uid === uid : lost?.email === email;
}

/** Has the owner prove an account by its password. It needs no navigator around it. */
export function FreshSignIn({
  account,
  onSignedIn,
  submitButton,
  isLocked,
}: Props): ReactNode {
  const { t } = useTranslation();
  const cloud = useCloud();
  if (!cloud) return <Notice message={t('cloud.localOnlyHint')} />;
  return (
    <CredentialsForm
      use="signIn"
      initialEmail={account.email}
      submitButton={submitButton}
      isLocked={isLocked}
      ask={(credentials, signal) =>
        checkPasswordOf(cloud.firebase, account.uid, credentials, signal)
      }
      onAnswer={async user => {
        if (shouldRenewSession(user)) await signIn(cloud, user);
        await onSignedIn();
      }}
    />
  );
}
