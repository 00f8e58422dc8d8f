import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DetailRow } from '../../components/DetailRow';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { Strip } from '../../components/Strip';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/layout';
import type { Drawer } from '../../database';
import { type CashSummary, flowMinor } from '../../domain/cash/cashflow';
import { useMoney } from '../../hooks/useMoney';
import { differenceWords } from '../../i18n/cashWords';
import { useMovementDetails } from './useMovementDetails';
import { useShareDay } from './useShareDay';

interface Props {
  drawer: Drawer;
  summary: CashSummary;
  onCountAgain(): void;
  /** Rows for the strip. */
  children: ReactNode;
}

export function DayClosed({
  drawer: { accountId, date },
  summary,
  onCountAgain,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const { money, currency } = useMoney();
  const shareDay = useShareDay();
  const movements = useMovementDetails(summary);
  const bookedMinor =
    flowMinor(summary, 'drawerOver') - flowMinor(summary, 'drawerShort');
  const difference = differenceWords(t, bookedMinor, currency);
  return (
    <Screen
      title={t('cashbook.close.title')}
      body="rows"
      footer={
        <>
          <Button
            look="accent"
            icon="share-variant"
            label={t('cashbook.close.share')}
            onPress={() =>
              shareDay({ scope: { accountId }, day: date, summary })
            }
          />
          <ButtonRow>
            <Button
              look="outline"
              label={t('cashbook.close.again')}
              onPress={onCountAgain}
            />
            <Button label={t('common.done')} onPress={goBack} />
          </ButtonRow>
        </>
      }
    >
      <Strip>{children}</Strip>
      <View accessible role="status" style={styles.outcome}>
        <Icon name="check-circle" size={40} tone="in" />
        <Text variant="detail" tone="secondary">
          {t('cashbook.close.closedWith')}
        </Text>
        <Text variant="amount">{money(summary.closingMinor)}</Text>
        <Text variant="row" tone={bookedMinor < 0 ? 'out' : 'in'} centered>
          {bookedMinor === 0
            ? difference
            : t('cashbook.close.booked', { difference })}
        </Text>
      </View>
      {movements.map(detail => (
        <DetailRow key={detail.label} {...detail} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  outcome: { alignItems: 'center', padding: spacing.gutter },
});
