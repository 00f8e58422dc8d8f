import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Chip } from '../../components/Chip';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { SearchSheet } from '../../components/SearchSheet';
import { Strip, StripFigure } from '../../components/Strip';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import { saveBillRun } from '../../database';
import { addMonths, monthOf } from '../../domain/calendar/days';
import type { PartySummary } from '../../domain/ledger/partyList';
import { outstanding } from '../../domain/ledger/postings';
import type { BillProgress, BillRun } from '../../domain/messages/billQueue';
import { searchParties } from '../../domain/search/partySearch';
import { useMoney } from '../../hooks/useMoney';
import { usePhoneticEncoder } from '../../hooks/usePhoneticEncoder';
import { useQuickWrite } from '../../hooks/useQuickWrite';
import { useTranslation } from '../../hooks/useTranslation';
import { formatShortMonth, monthName } from '../../i18n/dayWords';
import { useToday } from '../../store/today';

interface Props {
  debtors: readonly PartySummary[];
  run: BillRun;
  progress: BillProgress;
  onSelect(partyId: string): void;
}

const MONTH_CHOICE_COUNT = 13;

/** The month, what is owed and how far the queue has got, which opens the list of all its bills. */
export function QueueSummary({
  debtors,
  run,
  progress,
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const write = useQuickWrite();
  const thisMonth = useToday(monthOf);
  const [openSheet, setOpenSheet] = useState<'months' | 'bills'>();
  const encode = usePhoneticEncoder(debtors, openSheet === 'bills');
  const closeSheet = (): void => setOpenSheet(undefined);
  const { waitingCount } = progress;
  const doneCount = debtors.length - waitingCount;
  const progressText = t('monthlyBills.progress', { doneCount, waitingCount });

  return (
    <Strip>
      <StripFigure
        label={t('monthlyBills.debtors', { count: debtors.length })}
        figure={money(outstanding(debtors, 'customer').owedMinor)}
      >
        <Chip
          look="outline"
          name={t('monthlyBills.month')}
          label={formatShortMonth(t, run.month)}
          trailingIcon="chevron-down"
          onPress={() => setOpenSheet('months')}
        />
      </StripFigure>
      <Touchable
        aria-label={`${t('monthlyBills.seeAll')}: ${progressText}`}
        onPress={() => setOpenSheet('bills')}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { flex: doneCount }]} />
          <View style={{ flex: waitingCount }} />
        </View>
        <View style={styles.caption}>
          <Text variant="detail" tone="secondary">
            {progressText}
          </Text>
          <Text variant="label" tone="primary">
            {t('monthlyBills.seeAll')}
          </Text>
        </View>
      </Touchable>
      {openSheet === 'months' && (
        <ChoiceSheet
          title={t('monthlyBills.month')}
          choices={Array.from({ length: MONTH_CHOICE_COUNT }, (_, index) => {
            const value = addMonths(thisMonth, -index);
            return { value, label: monthName(t, value) };
          })}
          value={run.month}
          onChoose={month => write(tx => saveBillRun(tx, month))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'bills' && (
        <SearchSheet
          title={progressText}
          searchLabel={t('common.party.search')}
          search={text => searchParties(debtors, text, encode)}
          rowOf={({ id, name, phone, balanceMinor }) => ({
            title: name,
            leading: <Avatar name={name} />,
            details: [
              t(`monthlyBills.outcomes.${run.outcomes[id] ?? 'waiting'}`),
              phone,
            ],
            detailTone: run.outcomes[id] === 'opened' ? 'in' : 'secondary',
            figure: money(balanceMinor),
          })}
          onChoose={({ id }) => onSelect(id)}
          onClose={closeSheet}
        />
      )}
    </Strip>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.stripRule,
  },
  fill: { borderRadius: radii.round, backgroundColor: colors.primary },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.small,
    paddingVertical: spacing.small,
  },
});
