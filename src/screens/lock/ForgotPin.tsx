import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { spacing } from '../../constants/layout';
import { codeDigits, RECOVERY_CODE_LENGTH } from '../../domain/lock/lockCodes';
import { useAction } from '../../hooks/useAction';
import { useTranslation } from '../../hooks/useTranslation';
import type { Verdict } from '../../store/lockVerdicts';
import { useLock } from '../../hooks/useLock';
import { AccountRecovery } from './AccountRecovery';
import { verdictWords } from './verdictWords';

interface Props {
  onProved(): void;
}

function RecoveryCodeForm({ onProved }: Props): ReactNode {
  const { t } = useTranslation();
  const lock = useLock();
  const action = useAction();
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
    <>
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
    </>
  );
}

export function ForgotPin({ onProved }: Props): ReactNode {
  const { t } = useTranslation();
  const { isDamaged } = useLock();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.form}
    >
      {isDamaged ? (
        <Notice kind="warning" message={t('lock.damaged')} />
      ) : (
        <RecoveryCodeForm onProved={onProved} />
      )}
      <AccountRecovery onProved={onProved} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.gutter, padding: spacing.gutter },
});
