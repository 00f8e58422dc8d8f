import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../constants/colors';
import { radii, sizes, spacing } from '../../constants/layout';
import type { PlanId } from '../../domain/plans/entitlement';
import { formatMoney } from '../../i18n/money';
import {
  perMonthMinor,
  yearlySavingPercent,
} from '../../domain/plans/planPrices';
import { usePlan } from '../../hooks/usePlan';
import type { Plan } from '../../services/billing';

interface Props {
  plans: Plan[];
  chosenId?: PlanId;
  onChoose(planId: PlanId): void;
  disabled: boolean;
}

export function PlanChoice({
  plans,
  chosenId,
  onChoose,
  disabled,
}: Props): ReactNode {
  const { t } = useTranslation();
  const tier = usePlan();
  const monthly = plans.find(({ id }) => id === 'monthly');
  const yearly = plans.find(({ id }) => id === 'yearly');
  const percent =
    monthly && yearly
      ? yearlySavingPercent(monthly.priceMinor, yearly.priceMinor)
      : 0;

  function card({ id, priceMinor, currency }: Plan) {
    const chosen = id === chosenId;
    const details = [
      id === tier && t('plans.yourPlan'),
      id === 'yearly' &&
        t('plans.monthly.price', {
          price: formatMoney(perMonthMinor(priceMinor), currency),
        }),
    ].filter(Boolean);
    return (
      <Touchable
        role="radio"
        aria-checked={chosen}
        disabled={disabled}
        onPress={() => onChoose(id)}
        style={[styles.card, chosen && styles.chosen]}
      >
        <Icon
          name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
          size={sizes.headerIcon}
          tone="primary"
        />
        <View style={[styles.line, styles.columns]}>
          <View style={styles.words}>
            <View style={styles.line}>
              <Text variant="title">{t(`plans.${id}.name`)}</Text>
              {id === 'yearly' && percent > 0 && (
                <Text variant="label" style={styles.saving}>
                  {t('plans.saving', { percent })}
                </Text>
              )}
            </View>
            {details.length > 0 && (
              <Text variant="detail" tone="secondary">
                {details.join(' · ')}
              </Text>
            )}
          </View>
          <Text variant="title">{formatMoney(priceMinor, currency)}</Text>
        </View>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('plans.choose')} style={styles.cards}>
      {yearly && card(yearly)}
      {monthly && card(monthly)}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.small },
  card: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    borderWidth: 2,
    borderColor: colors.stripRule,
    borderRadius: radii.card,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.strip },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
  },
  columns: { flex: 1, justifyContent: 'space-between' },
  words: { flexShrink: 1, gap: 2 },
  saving: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.control,
    backgroundColor: colors.accent,
  },
});
