import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Strip } from '../../components/Strip';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/layout';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import type { ImportPlan } from '../../import/planImport';

const VERDICTS = {
  agrees: { icon: 'check-circle', tone: 'in' },
  disagrees: { icon: 'alert-circle', tone: 'out' },
  noTotals: { icon: 'information-outline', tone: 'secondary' },
} as const;

export function PlanSummary({
  plan,
  fileName,
}: {
  plan: ImportPlan;
  fileName: string;
}): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const { owedToShop, owedByShop, knownCount, skippedCount } = plan;
  const figures = [
    {
      label: t('importBook.owedToShop', { count: owedToShop.count }),
      amountMinor: owedToShop.totalMinor,
    },
    {
      label: t('importBook.owedByShop', { count: owedByShop.count }),
      amountMinor: owedByShop.totalMinor,
    },
    { label: t('importBook.moneyIn'), amountMinor: plan.moneyInMinor },
    { label: t('importBook.moneyOut'), amountMinor: plan.moneyOutMinor },
  ].filter(({ amountMinor }) => amountMinor > 0);
  const verdict =
    plan.mismatches.length > 0
      ? 'disagrees'
      : plan.checkCount > 0
        ? 'agrees'
        : 'noTotals';
  const { icon, tone } = VERDICTS[verdict];
  return (
    <>
      <Strip>
        <View testID="import-summary" style={styles.summary}>
          <View style={styles.line}>
            <Icon name="file-table-outline" size={16} tone="secondary" />
            <Text variant="detail" tone="secondary">
              {fileName || t('importBook.pasted')}
            </Text>
          </View>
          <View style={styles.figures}>
            {figures.map(({ label, amountMinor }) => (
              <View key={label} accessible style={styles.figure}>
                <Text variant="detail" tone="secondary">
                  {label}
                </Text>
                <Text variant="headline">{money(amountMinor)}</Text>
              </View>
            ))}
          </View>
          {(figures.length > 0 || verdict !== 'noTotals') && (
            <View style={styles.line}>
              <Icon name={icon} size={16} tone={tone} />
              <Text variant="label" tone={tone}>
                {t(`importBook.${verdict}`)}
              </Text>
            </View>
          )}
        </View>
      </Strip>
      <Notice
        inset
        message={knownCount > 0 && t('importBook.known', { count: knownCount })}
      />
      <Notice
        inset
        message={
          skippedCount > 0 && t('importBook.skipped', { count: skippedCount })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.tiny,
    paddingVertical: spacing.small,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.gutter,
  },
  figure: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
