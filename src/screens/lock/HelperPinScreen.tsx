import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BenefitRow } from '../../components/BenefitRow';
import { Button } from '../../components/Button';
import { Intro } from '../../components/Intro';
import { ListRow, MenuRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { spacing } from '../../constants/layout';
import { useAction } from '../../hooks/useAction';
import { useLock, useLockStore } from '../../hooks/useLock';
import { usePlan } from '../../hooks/usePlan';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { useTranslation } from '../../hooks/useTranslation';
import { useVisit } from '../../hooks/useVisit';
import type { ScreenProps } from '../../navigation/types';

const RULES = [
  { name: 'can', icon: 'check' },
  { name: 'cannot', icon: 'cancel' },
  { name: 'marked', icon: 'account-key-outline' },
] as const;

/** Explains the helper's PIN to the owner, who sets, changes or removes it here. */
export function HelperPinScreen({
  navigation: { navigate },
}: ScreenProps<'HelperPin'>): ReactNode {
  const { t } = useTranslation();
  const lockStore = useLockStore();
  const lock = useLock();
  const tier = usePlan();
  const runWithPremium = usePremiumGate();
  const visit = useVisit();
  const action = useAction();
  const { hasPin, hasHelperPin, confirmPin } = lock;
  const state = hasHelperPin ? 'on' : 'off';

  const choosePin = async (): Promise<void> => {
    if (!(await confirmPin())) return;
    if (!hasPin) await visit(() => navigate('SetPin'));
    if (lockStore.getState().hasPin) navigate('SetHelperPin');
  };
  const removePin = async (): Promise<void> => {
    if (await confirmPin()) await action.run(lock.removeHelperPin);
  };

  return (
    <Screen
      title={t('helper.title')}
      body="rows"
      footer={
        hasHelperPin ? (
          <>
            <Notice kind="error" message={action.error} />
            <Button
              icon="lock-outline"
              label={t('lock.lockNow')}
              onPress={lock.lockNow}
            />
          </>
        ) : (
          <Button
            label={t(hasPin ? 'helper.set' : 'helper.setOwnPin')}
            onPress={() => runWithPremium({ feature: 'helper' }, choosePin)}
          />
        )
      }
    >
      <Intro
        headline={t(`helper.${state}.headline`)}
        detail={t(`helper.${state}.detail`)}
      />
      {hasHelperPin && (
        <>
          <MenuRow
            icon="format-list-text"
            title={t('helper.seeEntries')}
            detail={t('helper.seeEntriesDetail')}
            onPress={() => navigate('AllEntries', { filter: 'helper' })}
          />
          <MenuRow
            icon="lock-reset"
            title={t('helper.change')}
            onPress={choosePin}
          />
          <ListRow
            icon="account-remove-outline"
            title={t('helper.remove')}
            details={[tier === 'free' && t('helper.removeOnFree')]}
            onPress={removePin}
          />
        </>
      )}
      <View tabIndex={0} style={styles.rules}>
        {RULES.map(({ name, icon }) => (
          <BenefitRow
            key={name}
            icon={icon}
            title={t(`helper.rules.${name}.title`)}
            detail={t(`helper.rules.${name}.detail`)}
          />
        ))}
      </View>
      <Notice inset message={!hasPin && t('helper.ownPinFirst')} />
      <Notice
        inset
        message={!hasHelperPin && lock.biometric && t('helper.biometricOff')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  rules: { gap: spacing.gutter, padding: spacing.gutter },
});
