import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { colors } from '../../constants/colors';
import { spacing } from '../../constants/layout';
import { FREE_ACCOUNTS, planAllows } from '../../domain/plans/limits';

/** Free beside Premium. */
export function Comparison(): ReactNode {
  const { t } = useTranslation();
  const tiers = [t('plans.free'), t('plans.premium')];
  const features = [
    ['ledgers', true, true],
    ['reports', true, true],
    ['accounts', String(FREE_ACCOUNTS), t('plans.noLimit')],
    ['xlsx', planAllows('free', { feature: 'xlsx' }), true],
    ['backup', planAllows('free', { feature: 'backup' }), true],
  ] as const;
  const spoken = (value: string | boolean) =>
    typeof value === 'string'
      ? value
      : t(value ? 'plans.included' : 'plans.notIncluded');
  const columns = [styles.free, styles.premium];

  return (
    <View>
      <View aria-hidden style={styles.row}>
        <View style={styles.feature} />
        {tiers.map((tier, column) => (
          <View key={tier} style={columns[column]}>
            <Text variant="label" tone="primary" maxFontSizeMultiplier={1.5}>
              {tier}
            </Text>
          </View>
        ))}
      </View>
      {features.map(([feature, ...values]) => (
        <View
          key={feature}
          accessible
          role="group"
          aria-label={[
            t(`plans.features.${feature}`),
            ...values.map(
              (value, column) => `${tiers[column]}: ${spoken(value)}`,
            ),
          ].join('. ')}
          style={styles.row}
        >
          <Text style={styles.feature}>{t(`plans.features.${feature}`)}</Text>
          {values.map((value, column) => (
            <View key={column} style={[columns[column], styles.value]}>
              {value === true ? (
                <Icon name="check" tone="in" />
              ) : (
                <Text centered>{value || '–'}</Text>
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.tiny,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  feature: { flex: 1 },
  free: { minWidth: '17%', alignItems: 'center' },
  premium: { minWidth: '28%', alignItems: 'center', paddingLeft: spacing.tiny },
  // A value keeps to its column's least width; only a heading may grow past it.
  value: { width: 0 },
});
