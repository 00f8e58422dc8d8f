import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  checkPassword,
  createAccount,
  sendPasswordReset,
} from '../../api/auth';
import { CloudError } from '../../api/cloudError';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { spacing } from '../../constants/layout';
import type {
  Credentials,
  CredentialsUse,
} from '../../domain/cloud/credentials';
import { useCloud } from '../../hooks/useCloud';
import { useCloudUser } from '../../hooks/useCloudUser';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { signIn } from '../../store/cloud/session';
import { useCloudStore } from '../../store/cloud/state';
import { useConfirmPin } from '../../hooks/useConfirmPin';
import { CredentialsForm } from './CredentialsForm';
import { Intro } from '../../components/Intro';
import { useLeaveWhen } from '../../hooks/useLeaveWhen';

const LINKS = {
  signIn: [
    ['reset', 'cloud.forgot'],
    ['create', 'cloud.toCreate'],
  ],
  create: [['signIn', 'cloud.toSignIn']],
  reset: [['signIn', 'cloud.backToSignIn']],
} as const;

export function SignInScreen({ route }: ScreenProps<'SignIn'>): ReactNode {
  const { t, i18n } = useTranslation();
  const cloud = useCloud();
  const confirmPin = useConfirmPin();
  const pinConfirmed = useRef(false);
  const lostEmail = useCloudStore(state => state.account?.lost?.email);
  const [use, setUse] = useState<CredentialsUse>('signIn');
  const [resetSentTo, setResetSentTo] = useState<string>();
  useLeaveWhen(Boolean(useCloudUser()));

  if (!cloud)
    return (
      <Screen title={t('cloud.title')} body="rows">
        <EmptyState
          icon="cloud-off-outline"
          title={t('cloud.localOnly')}
          help={t('cloud.localOnlyHint')}
        />
      </Screen>
    );

  const ask = async (credentials: Credentials, signal: AbortSignal) => {
    if (use === 'reset')
      return sendPasswordReset(
        cloud.firebase,
        { email: credentials.email, language: i18n.language },
        signal,
      );
    // Whoever signs in gets a copy of the book, and a way round the PIN.
    pinConfirmed.current ||= await confirmPin();
    if (!pinConfirmed.current) throw new CloudError('cancelled');
    const prove = use === 'create' ? createAccount : checkPassword;
    return prove(cloud.firebase, credentials, signal);
  };

  const intro = route.params?.forBook && use === 'signIn' ? 'forBook' : use;
  return (
    <Screen title={t(`cloud.${use}.title`)} body="rows">
      <Intro
        headline={t(
          route.params?.forPremium && use !== 'reset'
            ? 'plans.signInFirst'
            : `cloud.${intro}.headline`,
        )}
        detail={t(`cloud.${intro}.hint`)}
      />
      <View style={styles.body}>
        {use === 'signIn' && resetSentTo !== undefined && (
          <Notice message={t('cloud.resetSent', { email: resetSentTo })} />
        )}
        <CredentialsForm
          use={use}
          initialEmail={lostEmail}
          ask={ask}
          onAnswer={(user, email) => {
            if (user) return signIn(cloud, user);
            setResetSentTo(email);
            setUse('signIn');
          }}
        />
        <View>
          {LINKS[use].map(([to, label]) => (
            <Button
              key={to}
              look="link"
              label={t(label)}
              onPress={() => setUse(to)}
            />
          ))}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.gutter, gap: spacing.medium },
});
