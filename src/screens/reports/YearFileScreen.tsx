import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Band } from '../../components/Band';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { QueryScreen } from '../../components/QueryScreen';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Strip } from '../../components/Strip';
import { Text } from '../../components/Text';
import { colors } from '../../constants/colors';
import { spacing } from '../../constants/layout';
import { entriesByMonth, getTradingTotals } from '../../database';
import type { Month } from '../../domain/calendar/days';
import {
  getYearPeriod,
  getYearStartMonth,
  listYearPeriods,
} from '../../domain/calendar/financialYear';
import { planAllows } from '../../domain/plans/limits';
import { useBusiness } from '../../hooks/useBook';
import { useBookQuery, useBookSnapshot } from '../../hooks/useBookQuery';
import { usePeriod } from '../../hooks/usePeriod';
import { usePlan } from '../../hooks/usePlan';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { dayName, periodName } from '../../i18n/dayWords';
import { makeYearWorkbook } from '../../reports';
import { useToday } from '../../store/today';
import { ExportFooter } from './ExportFooter';
import { TradingSummary } from './TradingSummary';
import type { ExportTask } from './useReportExport';
import { YearStartRow } from './YearStartRow';

const PARTS = ['summary', 'entries', 'accounts', 'parties', 'bills'] as const;

/** `earliestMonth` is the first month that has entries. The form starts on the last finished year, if the book has one. */
function YearFileForm({
  earliestMonth,
}: {
  earliestMonth: Month | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const today = useToday();
  const yearStartMonth = getYearStartMonth(useBusiness());
  const hasWorkbook = planAllows(usePlan(), { feature: 'workbook' });
  const years = listYearPeriods(today, yearStartMonth, earliestMonth);
  const [chosenYearsAgo, setChosenYearsAgo] = useState(1);
  const yearsAgo = Math.min(chosenYearsAgo, years.length - 1);
  const period = usePeriod(getYearPeriod(today, yearStartMonth, yearsAgo));
  const totals = useBookQuery(tx => getTradingTotals(tx, period), [period]);
  const task = useMemo(
    (): ExportTask => ({
      makeFile: reading => makeYearWorkbook(period, reading, services),
      describeLimit: () => t('reports.year.tooLong'),
    }),
    [period, services, t],
  );
  return (
    <Screen
      title={t('reports.year.fileTitle')}
      body="rows"
      footer={<ExportFooter task={task} format="xlsx" feature="workbook" />}
    >
      <Strip>
        <TradingSummary period={period} totals={totals.data} />
        <ChoiceRow
          icon="calendar"
          name={t('reports.year.year')}
          choices={years.map((year, index) => ({
            value: index,
            label: periodName(t, year),
          }))}
          value={yearsAgo}
          onChange={setChosenYearsAgo}
        />
      </Strip>
      {totals.status === 'failed' && <QueryState query={totals} />}
      <Band title={t('reports.year.contents')} />
      <View style={styles.parts}>
        {PARTS.map(part => (
          <View key={part} style={styles.part}>
            <Icon name="check" tone="in" />
            <Text style={styles.partText}>
              {t(`reports.year.parts.${part}`, { day: dayName(t, period.to) })}
            </Text>
          </View>
        ))}
      </View>
      <YearStartRow />
      <Notice inset message={!hasWorkbook && t('reports.year.needsPremium')} />
    </Screen>
  );
}

export function YearFileScreen(): ReactNode {
  const { t } = useTranslation();
  const months = useBookSnapshot(entriesByMonth);
  if (months.data)
    return <YearFileForm earliestMonth={months.data[0]?.month} />;
  return <QueryScreen title={t('reports.year.fileTitle')} query={months} />;
}

const styles = StyleSheet.create({
  parts: {
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.medium,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  part: { flexDirection: 'row', gap: spacing.medium },
  partText: { flex: 1 },
});
