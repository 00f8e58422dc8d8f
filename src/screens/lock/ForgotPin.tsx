import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/layout';
import { bookLink } from '../../database/syncValues';
import { codeDigits, RECOVERY_CODE_LENGTH } from '../../domain/lock/lockCodes';
import { useAction } from '../../hooks/useAction';
import { useBookQuery } from '../../hooks/useBookQuery';
import type { Verdict } from '../../store/lock';
import { FreshSignIn } from '../cloud/FreshSignIn';
import { useLock } from '../../hooks/useLock';
import { verdictWords } from './verdictWords';

interface Props {
  onProved(): void;
}

export function ForgotPin({ onProved }: Props): ReactNode {
  const { t } = useTranslation();
  const lock = useLock();
  const action = useAction();
  const link = useBookQuery(tx => bookLink.get(tx), []);
  const [code, setCode] = useState('');
  const [verdict, setVerdict] = useState<Verdict | 'badLength'>();

  const check = async (): Promise<void> => {
    const found =
      codeDigits(code).length === RECOVERY_CODE_LENGTH
        ? await lock.checkRecoveryCode(code)
        : 'badLength';
    setVerdict(found);
    if (found === 'right') onProved();
  };

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.form}
    >
      <Field
        label={t('lock.recoveryCode')}
        hint={t('lock.codeHint')}
        error={
          verdict === 'badLength'
            ? t('lock.codeLength')
            : verdictWords(t, lock, verdict, t('lock.wrongCode'))
        }
        value={code}
        onChangeText={setCode}
        onSubmitEditing={() => action.run(check)}
        inputMode="numeric"
        autoComplete="off"
      />
      <Button
        label={t('lock.useCode')}
        busy={action.busy}
        disabled={lock.waitSeconds > 0}
        onPress={() => action.run(check)}
      />
      {link.data && (
        <>
          <Text role="heading" variant="row" style={styles.other}>
            {t('lock.orSignIn')}
          </Text>
          {/* Without its e-mail, which a stranger at the lock screen has no need to see. */}
          <FreshSignIn account={{ uid: link.data.uid }} onSignedIn={onProved} />
        </>
      )}
      <Notice
        message={link.status === 'ready' && !link.data && t('lock.noAccount')}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.gutter, padding: spacing.gutter },
  other: { marginTop: spacing.gutter },
});
