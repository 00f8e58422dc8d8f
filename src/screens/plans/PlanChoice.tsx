import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import type { PlanId } from '../../domain/plans/entitlement';
import { useTranslation } from '../../hooks/useTranslation';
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

  function renderCard({ id, priceMinor, currency }: Plan) {
    const isChosen = id === chosenId;
    const saving =
      id === 'yearly' && percent > 0 && t('plans.saving', { percent });
    const badge = id === tier ? t('plans.yourPlan') : saving;
    return (
      <Touchable
        role="radio"
        aria-checked={isChosen}
        disabled={disabled}
        onPress={() => onChoose(id)}
        style={[styles.card, isChosen && styles.chosen]}
      >
        <View style={styles.heading}>
          <Text variant="row">{t(`plans.${id}.name`)}</Text>
          {badge ? (
            <Text variant="tab" style={styles.badge}>
              {badge}
            </Text>
          ) : null}
        </View>
        <Text variant="key" style={styles.price}>
          {formatMoney(priceMinor, currency)}
        </Text>
        <Text variant="detail" tone="secondary">
          {id === 'yearly'
            ? t('plans.monthly.price', {
                price: formatMoney(perMonthMinor(priceMinor), currency),
              })
            : t('plans.monthly.period')}
        </Text>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('plans.choose')} style={styles.cards}>
      {yearly && renderCard(yearly)}
      {monthly && renderCard(monthly)}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', gap: spacing.small },
  card: {
    flex: 1,
    padding: spacing.small + 1,
    borderWidth: 1,
    borderColor: colors.stripRule,
    borderRadius: radii.card,
  },
  chosen: {
    padding: spacing.small,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.strip,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.tiny,
  },
  price: { fontWeight: '700' },
  badge: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.control,
    backgroundColor: colors.accent,
    fontWeight: '700',
  },
});
