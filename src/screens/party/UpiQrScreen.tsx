import { lazy, type ReactNode, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Spinner } from '../../components/Progress';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/layout';
import { active, getPartySummary } from '../../database';
import { owesUs } from '../../domain/messages/reminders';
import { upiIdOf, upiPayLink } from '../../domain/money/upi';
import { useBusiness, useCatalog } from '../../hooks/useBook';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useMoney } from '../../hooks/useMoney';
import type { ScreenProps } from '../../navigation/types';

const QrCode = lazy(() => import('react-native-qrcode-svg'));
const QR_SIZE = 240;

export function UpiQrScreen({
  route,
  navigation,
}: ScreenProps<'UpiQr'>): ReactNode {
  const { partyId } = route.params;
  const { t } = useTranslation();
  const { money } = useMoney();
  const business = useBusiness();
  const accounts = active(useCatalog().accounts);
  const query = useBookQuery(tx => getPartySummary(tx, partyId), [partyId]);
  const party = query.data;
  const upiId = upiIdOf(business);
  if (!party || !owesUs(party) || !upiId) {
    return (
      <Screen title={t('party.upiQr')}>
        {party ? (
          <EmptyState icon="check-all" title={t('dues.nothingOwed')} />
        ) : (
          <QueryState query={query} />
        )}
      </Screen>
    );
  }

  // Money paid by UPI is not in the drawer, so with no other account the owner is sent to add one.
  const account =
    accounts.find(({ kind }) => kind === 'upi') ??
    accounts.find(({ kind }) => kind !== 'cash');
  return (
    <Screen
      title={party.name}
      body="form"
      footer={
        account ? (
          <Button
            look="in"
            label={t('party.recordPayment')}
            onPress={() =>
              navigation.replace('EntryForm', {
                kind: 'payment',
                partyId,
                accountId: account.id,
              })
            }
          />
        ) : (
          <Button
            look="outline"
            label={t('party.addUpiAccount')}
            onPress={() => navigation.navigate('Accounts')}
          />
        )
      }
    >
      <View style={styles.card}>
        <Text tone="secondary" centered>
          {t('party.scanToPay', { business: business.name })}
        </Text>
        <Text variant="amount">{money(party.balanceMinor)}</Text>
        <View
          accessible
          role="img"
          aria-label={t('party.upiQr')}
          style={styles.code}
        >
          <Suspense fallback={<Spinner />}>
            <QrCode
              value={upiPayLink(upiId, business.name, party.balanceMinor)}
              size={QR_SIZE}
            />
          </Suspense>
        </View>
        <Text variant="row" selectable centered style={styles.id}>
          {upiId}
        </Text>
        <Text variant="detail" tone="secondary" centered>
          {t('party.checkArrived')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.small },
  code: { minHeight: QR_SIZE + 2 * spacing.gutter, padding: spacing.gutter },
  id: { maxWidth: '100%' },
});
