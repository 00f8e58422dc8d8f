import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Band } from '../../components/Band';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { PartyTypeSegments } from '../../components/PartyTypeSegments';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { Strip, StripFigure } from '../../components/Strip';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/layout';
import { listAgedParties, listParties } from '../../database';
import {
  type AgeingBand,
  findOldestBand,
  getAgeing,
  listPartiesInBand,
} from '../../domain/ledger/ageing';
import { summariseOverdue } from '../../domain/ledger/followUps';
import { sumOf } from '../../domain/money/amounts';
import type { PartyType } from '../../domain/records';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { useToday } from '../../store/today';
import { AgeingBars } from './AgeingBars';

/** The rows that fit below the chart on a tall phone. With fewer, the list fills up in a second commit. */
const VISIBLE_ROW_COUNT = 7;

export function AgeingScreen({
  route,
  navigation,
}: ScreenProps<'Ageing'>): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const today = useToday();
  const [{ type, chosen }, setView] = useState<{
    type: PartyType;
    chosen?: AgeingBand;
  }>(route.params);
  const query = useBookQuery(
    async tx => ({
      type,
      parties: await listAgedParties(tx, type),
      lateMinor: summariseOverdue(await listParties(tx), type, today).lateMinor,
    }),
    [type, today],
  );
  if (!query.data)
    return <QueryScreen title={t('dues.ageing')} query={query} />;

  const { type: shownType, parties, lateMinor } = query.data;
  const bands = getAgeing(parties, today);
  const band = chosen && bands[chosen] > 0 ? chosen : findOldestBand(bands);
  return (
    <Screen title={t('dues.ageing')}>
      <List
        initialNumToRender={VISIBLE_ROW_COUNT}
        data={band ? listPartiesInBand(parties, band, today) : []}
        keyExtractor={({ party }) => party.id}
        renderItem={({ item: { party, amountMinor } }) => (
          <ListRow
            leading={<Avatar name={party.name} />}
            title={party.name}
            figure={money(amountMinor)}
            caption={
              amountMinor < party.balanceMinor
                ? t('dues.ofBill', { amount: money(party.balanceMinor) })
                : undefined
            }
            trailingIcon="chevron-right"
            onPress={() =>
              navigation.navigate('OpenBills', { partyId: party.id })
            }
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="check-all"
            title={t('dues.nothingOwed')}
            help={t('dues.ageingEmptyHelp')}
          />
        }
        ListHeaderComponent={
          <>
            <Strip>
              <PartyTypeSegments
                value={type}
                onChange={each => setView({ type: each })}
              />
              <StripFigure
                label={t(`common.standingTitle.${shownType}`)}
                figure={money(sumOf(Object.values(bands), Number))}
              >
                {lateMinor > 0 && (
                  <Text variant="label" tone="out">
                    {t('dues.amountOverdue', { amount: money(lateMinor) })}
                  </Text>
                )}
              </StripFigure>
            </Strip>
            {band && (
              <>
                <AgeingBars
                  bands={bands}
                  chosen={band}
                  onChoose={each => setView({ type, chosen: each })}
                />
                <Text variant="detail" tone="secondary" style={styles.help}>
                  {t('dues.ageingHelp')}
                </Text>
                <Band
                  title={t(`dues.bands.${band}`)}
                  aside={money(bands[band])}
                />
              </>
            )}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  help: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.small },
});
