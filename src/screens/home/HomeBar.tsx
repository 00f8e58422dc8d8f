import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { DetailRow } from '../../components/DetailRow';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../constants/colors';
import { radii, sizes, spacing } from '../../constants/layout';
import type { PartySummary } from '../../domain/ledger/partyList';
import { netOwedMinor, outstanding } from '../../domain/ledger/postings';
import type { PartyType } from '../../domain/records';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';

interface Props {
  parties: readonly PartySummary[];
  type: PartyType;
}

/** The navy bar under Home's list: the advances, or else the number of parties, and the Add button. */
export const HomeBar = memo(function HomeBar({
  parties,
  type,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { money } = useMoney();
  const [isOpen, setIsOpen] = useState(false);
  if (useKeyboardShown()) return null;

  const totals = outstanding(parties, type);
  const hasAdvances = totals.advancesMinor > 0;
  const summary = hasAdvances
    ? t('home.advances', { amount: money(totals.advancesMinor) })
    : t(`home.${type}.count`, {
        count: parties.filter(party => party.type === type && !party.archived)
          .length,
      });
  const summaryText = (
    <Text variant="label" tone="inverse">
      {summary}
    </Text>
  );
  return (
    <View style={styles.details}>
      <View style={styles.bar}>
        {hasAdvances ? (
          <Touchable
            aria-label={summary}
            aria-expanded={isOpen}
            onPress={() => setIsOpen(!isOpen)}
            style={styles.summary}
          >
            {summaryText}
            <Icon
              name={isOpen ? 'chevron-down' : 'chevron-up'}
              tone="inverse"
            />
          </Touchable>
        ) : (
          summaryText
        )}
        <Button
          look="accent"
          icon="account-plus"
          label={t(`party.${type}.add`)}
          onPress={() => navigate('PartyForm', { type })}
          style={styles.add}
        />
      </View>
      {isOpen && hasAdvances && (
        <>
          <DetailRow
            label={t(`common.standingTitle.${type}`)}
            value={money(totals.owedMinor)}
          />
          <DetailRow
            label={t(`home.${type}.advances`)}
            value={money(totals.advancesMinor)}
          />
          <DetailRow
            label={t('home.net')}
            value={money(netOwedMinor(totals))}
          />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  details: { backgroundColor: colors.band },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.medium,
    paddingVertical: spacing.tiny,
    backgroundColor: colors.primary,
  },
  summary: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.tiny,
  },
  add: {
    minHeight: sizes.touch,
    flexShrink: 1,
    marginLeft: 'auto',
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.round,
  },
});
