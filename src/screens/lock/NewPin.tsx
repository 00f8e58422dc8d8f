import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import { useAction } from '../../hooks/useAction';
import { PinPad } from './PinPad';
import { useLock } from '../../hooks/useLock';

interface Props {
  onDone(): void;
}

/** Takes a PIN twice, sets it, and shows its recovery code. Only for someone who has proved to be the owner. */
export function NewPin({ onDone }: Props): ReactNode {
  const { t } = useTranslation();
  const lock = useLock();
  const action = useAction(t('lock.notSet'));
  const [step, setStep] = useState<{
    first?: string;
    mismatch?: boolean;
    recoveryCode?: string;
  }>({});

  const take = async (pin: string): Promise<void> => {
    action.clear();
    if (!step.first) return setStep({ first: pin });
    if (pin !== step.first) return setStep({ mismatch: true });
    const set = async () => setStep({ recoveryCode: await lock.setPin(pin) });
    if (!(await action.run(set))) setStep({});
  };

  if (step.recoveryCode)
    return (
      <ScrollView contentContainerStyle={styles.body}>
        <EmptyState
          icon="lock-check-outline"
          title={t('lock.isSet')}
          help={t('lock.writeDown')}
        />
        <View accessible style={styles.code}>
          <Text variant="label" centered>
            {t('lock.recoveryCode')}
          </Text>
          <Text testID="recovery-code" variant="headline" centered>
            {step.recoveryCode}
          </Text>
        </View>
        <Button label={t('lock.written')} onPress={onDone} />
      </ScrollView>
    );

  return (
    <PinPad
      title={t(step.first ? 'lock.repeat' : 'lock.choose')}
      error={step.mismatch ? t('lock.mismatch') : action.error}
      onPin={take}
    >
      {/* Otherwise a broken keychain would keep the owner out for good. */}
      {action.error && lock.status === 'locked' ? (
        <Button
          look="link"
          label={t('lock.goWithout')}
          onPress={() => action.run(() => lock.removePin().then(onDone))}
        />
      ) : null}
    </PinPad>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, justifyContent: 'center', padding: spacing.gutter },
  code: {
    gap: spacing.tiny,
    marginBottom: spacing.large,
    padding: spacing.gutter,
    borderRadius: radii.card,
    backgroundColor: colors.warningFill,
  },
});
