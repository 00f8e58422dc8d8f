import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Chip } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { usePictureShare } from '../../components/papers/usePictureShare';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/layout';
import { active, getPartySummary } from '../../database';
import type { PartySummary } from '../../domain/ledger/partyList';
import {
  isUpiAccountOffered,
  OFFERED_UPI_ACCOUNT,
  upiIdOf,
} from '../../domain/money/upi';
import { useAction } from '../../hooks/useAction';
import { useBusiness, useCatalog } from '../../hooks/useBook';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { AmountSheet } from './AmountSheet';
import { UpiQrCard } from './UpiQrCard';

type Props = ScreenProps<'UpiQr'>;

interface RequestProps extends Pick<Props, 'navigation'> {
  party: PartySummary;
  upiId: string;
}

function PaymentRequest({ party, upiId, navigation }: RequestProps): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const business = useBusiness();
  const { accounts } = useCatalog();
  const action = useAction(t('common.shareFailed'));
  const { pictureRef, sharePicture } = usePictureShare([
    t('party.upiQr'),
    business.name,
  ]);
  const owedMinor = party.balanceMinor > 0 ? party.balanceMinor : undefined;
  const [amountMinor, setAmountMinor] = useState(owedMinor);
  const [isTyping, setIsTyping] = useState(false);

  // Money paid by UPI is not in the drawer, so with no other account the owner is sent to add one.
  const account = isUpiAccountOffered(accounts, business.currency)
    ? OFFERED_UPI_ACCOUNT
    : (active(accounts).find(({ kind }) => kind === 'upi') ??
      active(accounts).find(({ kind }) => kind !== 'cash'));
  const recordPayment = (): void =>
    account
      ? navigation.replace('EntryForm', {
          kind: 'payment',
          partyId: party.id,
          accountId: account.id,
          amountMinor,
        })
      : navigation.navigate('Accounts');

  return (
    <Screen
      title={party.name}
      body="rows"
      footer={
        <>
          <Notice kind="error" message={action.error} />
          <ButtonRow>
            <Button
              look="outline"
              icon="share-variant"
              label={t('upi.share')}
              busy={action.busy}
              onPress={() => action.run(sharePicture)}
            />
            <Button
              look="in"
              label={t(account ? 'upi.recordPayment' : 'upi.addUpiAccount')}
              onPress={recordPayment}
            />
          </ButtonRow>
        </>
      }
    >
      <UpiQrCard
        ref={pictureRef}
        payeeName={business.name}
        upiId={upiId}
        amountMinor={amountMinor}
      />
      <View style={styles.choices}>
        <Chip
          icon="pencil-outline"
          label={t(amountMinor ? 'upi.changeAmount' : 'upi.setAmount')}
          onPress={() => setIsTyping(true)}
        />
        {amountMinor !== undefined && (
          <Chip
            look="outline"
            label={t('upi.noAmount')}
            onPress={() => setAmountMinor(undefined)}
          />
        )}
        {owedMinor !== undefined && amountMinor !== owedMinor && (
          <Chip
            look="outline"
            label={t('entry.fullBalance', { amount: money(owedMinor) })}
            onPress={() => setAmountMinor(owedMinor)}
          />
        )}
      </View>
      <Text variant="detail" tone="secondary" centered style={styles.advice}>
        {t('upi.checkArrived')}
      </Text>
      {isTyping && (
        <AmountSheet
          onSubmit={setAmountMinor}
          onClose={() => setIsTyping(false)}
        />
      )}
    </Screen>
  );
}

export function UpiQrScreen({ route, navigation }: Props): ReactNode {
  const { partyId } = route.params;
  const { t } = useTranslation();
  const upiId = upiIdOf(useBusiness());
  const query = useBookQuery(tx => getPartySummary(tx, partyId), [partyId]);
  if (query.data && upiId)
    return (
      <PaymentRequest
        party={query.data}
        upiId={upiId}
        navigation={navigation}
      />
    );
  return (
    <Screen title={t('party.upiQr')}>
      <Notice
        inset
        message={!upiId && t('upi.noUpiId')}
        action={{
          label: t('upi.addUpiId'),
          onPress: () => navigation.navigate('BusinessProfile'),
        }}
      />
      <QueryState query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  advice: { margin: spacing.gutter },
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
  },
});
