import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import { useLock } from '../../hooks/useLock';
import { useTranslation } from '../../hooks/useTranslation';
import { Cover } from './Cover';

/** Shows the new recovery code. Only confirming it closes this. */
export function RecoveryCodeCover(): ReactNode {
  const { t } = useTranslation();
  const { unconfirmedCode, confirmRecoveryCode } = useLock();
  return (
    <Cover title={t('lock.title')}>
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
            {unconfirmedCode}
          </Text>
        </View>
        <Button label={t('lock.written')} onPress={confirmRecoveryCode} />
      </ScrollView>
    </Cover>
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
