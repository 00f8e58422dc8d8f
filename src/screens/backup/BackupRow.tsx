import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../constants/colors';
import { spacing } from '../../constants/layout';
import { type Backup, SUMMARY_TOTALS } from '../../domain/backup/protocol';
import { useTranslation } from '../../hooks/useTranslation';
import { formatMoney } from '../../i18n/money';
import { timeName } from '../../i18n/dayWords';

interface Props {
  backup: Backup;
}

export function BackupRow({ backup }: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { id, kind, takenAtMs, summary } = backup;
  const title = `${timeName(t, takenAtMs)} · ${t(`backup.kinds.${kind}`)}`;
  const counts = [
    t('backup.counts.parties', { count: summary.parties }),
    t('backup.counts.entries', { count: summary.entries }),
    t('backup.counts.attachments', { count: summary.photos }),
  ];
  const totals = SUMMARY_TOTALS.map(total => ({
    name: t(`backup.totals.${total}`),
    figure: formatMoney(summary[total], summary.currency),
  }));
  const spoken = totals.map(({ name, figure }) => `${name} ${figure}`);
  return (
    <Touchable
      aria-label={[title, ...counts, ...spoken].join(', ')}
      onPress={() => navigate('Restore', { id, takenAtMs })}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text variant="row">{title}</Text>
        <Text variant="detail" tone="secondary">
          {counts.join(' · ')}
        </Text>
        <View style={styles.totals}>
          {totals.map(({ name, figure }) => (
            <View key={name} style={styles.total}>
              <Text variant="detail" tone="secondary">
                {name}
              </Text>
              <Text variant="label">{figure}</Text>
            </View>
          ))}
        </View>
      </View>
      <Icon name="chevron-right" tone="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.gutter,
    paddingVertical: spacing.medium,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  words: { flex: 1, gap: spacing.tiny },
  totals: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.tiny },
  total: { minWidth: '33%', paddingRight: spacing.small },
});
