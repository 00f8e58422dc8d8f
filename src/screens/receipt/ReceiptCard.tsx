import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DetailRow } from '../../components/DetailRow';
import { Text } from '../../components/Text';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import { useBusiness, useCatalog } from '../../hooks/useBook';
import { useMoney } from '../../hooks/useMoney';
import type { Receipt } from './readReceipt';
import { formatReceiptHeading, listReceiptDetails } from './receiptWords';

export function ReceiptCard(receipt: Receipt): ReactNode {
  const { t } = useTranslation();
  const business = useBusiness();
  const catalog = useCatalog();
  const { money } = useMoney();
  const { entry, party } = receipt;
  const contact = [business.address, business.phone].filter(Boolean).join('\n');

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
          {formatReceiptHeading(t, receipt, catalog)}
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
      {listReceiptDetails(t, receipt, catalog).map(detail => (
        <DetailRow key={detail.label} {...detail} />
      ))}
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
