import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DetailRow } from '../../components/DetailRow';
import { Text } from '../../components/Text';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import { moneyDirection } from '../../domain/ledger/postings';
import { isPartyKind } from '../../domain/records';
import { useBusiness, useCatalog } from '../../hooks/useBook';
import { useMoney } from '../../hooks/useMoney';
import { entryName, nameIn, standingOf } from '../../i18n/bookWords';
import { dayName } from '../../i18n/dayWords';
import { useToday } from '../../store/today';
import type { Receipt } from './readReceipt';

/** Worded for whoever receives it, who would misread Gave and Got. */
export function ReceiptCard({
  entry,
  party,
  balanceAfterMinor = 0,
}: Receipt): ReactNode {
  const { t } = useTranslation();
  const business = useBusiness();
  const catalog = useCatalog();
  const today = useToday();
  const { money } = useMoney();

  const heading =
    party && isPartyKind(entry.kind) && !entry.reason
      ? t(`receipt.headings.${party.type}.${entry.kind}`)
      : entryName(t, entry, catalog);
  const contact = [business.address, business.phone].filter(Boolean).join('\n');
  const standing = (balanceMinor: number): string | undefined =>
    party &&
    t(`receipt.standing.${standingOf(party.type, balanceMinor)}`, {
      amount: money(Math.abs(balanceMinor)),
    });
  const movedSince = party && party.balanceMinor !== balanceAfterMinor;
  const detail = (
    label: string,
    value: string | false | undefined,
  ): ReactNode => (value ? <DetailRow label={label} value={value} /> : null);

  return (
    <View style={styles.card}>
      <View style={[styles.block, styles.shop]}>
        <Text variant="title" tone="inverse" centered>
          {business.name}
        </Text>
        {contact ? (
          <Text variant="detail" tone="inverse" centered>
            {contact}
          </Text>
        ) : null}
      </View>
      <View style={[styles.block, styles.amount]}>
        <Text variant="label" tone="secondary" centered>
          {heading}
        </Text>
        <Text variant="headline" centered maxFontSizeMultiplier={1}>
          {money(entry.amountMinor)}
        </Text>
        {party && (
          <Text variant="row" centered>
            {party.name}
          </Text>
        )}
      </View>
      {detail(t('receipt.date'), dayName(t, entry.date))}
      {detail(t('receipt.dueDate'), entry.dueDate && dayName(t, entry.dueDate))}
      {detail(
        t('receipt.account'),
        moneyDirection(entry) !== 0 &&
          nameIn(t, catalog.accounts, entry.accountId),
      )}
      {detail(t('receipt.note'), entry.note)}
      {detail(
        t(movedSince ? 'receipt.balanceAfter' : 'receipt.balance'),
        standing(balanceAfterMinor),
      )}
      {detail(
        t('receipt.balanceOn', { day: dayName(t, today) }),
        movedSince && standing(party.balanceMinor),
      )}
      <Text variant="detail" tone="secondary" centered style={styles.block}>
        {party ? t('receipt.thanks') : t('common.appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.stripRule,
    borderRadius: radii.card,
  },
  block: { gap: spacing.tiny, padding: spacing.medium },
  shop: { backgroundColor: colors.primary },
  amount: { paddingVertical: spacing.gutter, backgroundColor: colors.strip },
});
