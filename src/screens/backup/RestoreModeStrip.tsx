import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Segments } from '../../components/Segments';
import { Strip } from '../../components/Strip';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/layout';
import { RESTORE_MODES, type RestoreMode } from '../../domain/backup/protocol';
import { useTranslation } from '../../hooks/useTranslation';
import { timeName } from '../../i18n/dayWords';

interface Props {
  takenAtMs: number;
  mode: RestoreMode;
  onChange(mode: RestoreMode): void;
}

/** Names a backup, and offers to merge or to replace. */
export function RestoreModeStrip({
  takenAtMs,
  mode,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Strip>
      <View style={styles.choice}>
        <Text variant="row">
          {t('backup.restore.of', { when: timeName(t, takenAtMs) })}
        </Text>
        <Segments
          name={t('backup.restore.how')}
          values={RESTORE_MODES}
          labelOf={each => t(`backup.restore.modes.${each}`)}
          value={mode}
          onChange={onChange}
        />
        <Text variant="detail">{t(`backup.restore.meaning.${mode}`)}</Text>
      </View>
    </Strip>
  );
}

const styles = StyleSheet.create({
  choice: { gap: spacing.small, paddingVertical: spacing.medium },
});
