import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Band } from '../../components/Band';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { PartySheet } from '../../components/PartySheet';
import { PeriodRow } from '../../components/PeriodRow';
import { Screen } from '../../components/Screen';
import { Strip, StripRow } from '../../components/Strip';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/layout';
import { getPartySummary } from '../../database';
import type { PeriodChoice } from '../../domain/calendar/periods';
import type { PartyType } from '../../domain/records';
import { useBookQuery } from '../../hooks/useBookQuery';
import { usePeriod } from '../../hooks/usePeriod';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import type { ReportFormat, ReportKind, ReportRequest } from '../../reports';
import { CategoryRow } from '../accounts/CategoryRow';
import { ScopeRow } from '../accounts/ScopeRow';
import { useAccountScope } from '../accounts/useAccountScope';
import { EntryFilterRow } from '../daybook/EntryFilterRow';
import { useStableEntrySearch } from '../daybook/useEntrySearch';
import { FormatChoice } from './FormatChoice';
import { OpenBillsFilters } from './OpenBillsFilters';
import { ReportFigures } from './ReportFigures';
import { ShareReport } from './ShareReport';

/** Every other report starts on this month. */
const DEFAULT_PERIODS: Partial<Record<ReportKind, PeriodChoice>> = {
  statement: 'thisYear',
  openBills: 'allTime',
};

/** One report's filters, file type and totals. */
export function ReportScreen({
  route: { params },
}: ScreenProps<'Report'>): ReactNode {
  const { t } = useTranslation();
  const { kind } = params;
  const [periodChoice, setPeriodChoice] = useState<PeriodChoice>(
    params.period ?? DEFAULT_PERIODS[kind] ?? 'thisMonth',
  );
  const period = usePeriod(periodChoice);
  const { scope, setScope } = useAccountScope(
    params.scope ?? (kind === 'cashbook' ? 'cash' : 'all'),
  );
  const [categoryId, setCategoryId] = useState(params.categoryId);
  const [filter, setFilter] = useState(params.filter);
  const [searchText, setSearchText] = useState(params.search ?? '');
  // A new `request` cancels an export, which a synced entry must not do.
  const search = useStableEntrySearch(searchText);
  const [partyType, setPartyType] = useState<PartyType>('customer');
  const [format, setFormat] = useState<ReportFormat>('pdf');
  const [chosenPartyId, setChosenPartyId] = useState(params.partyId);
  const [isPickingParty, setIsPickingParty] = useState(
    kind === 'statement' && !params.partyId,
  );
  const pickParty = (): void => setIsPickingParty(true);

  const party = useBookQuery(
    tx => getPartySummary(tx, chosenPartyId),
    [chosenPartyId],
  );
  const partyId = party.data?.id;
  const request = useMemo((): ReportRequest | undefined => {
    if (kind === 'statement')
      return partyId ? { kind, period, partyId } : undefined;
    return { kind, period, scope, categoryId, filter, search, partyType };
  }, [kind, period, partyId, scope, categoryId, filter, search, partyType]);

  return (
    <Screen
      title={t(`reports.titles.${kind}`)}
      body="rows"
      footer={request && <ShareReport request={request} format={format} />}
    >
      <Strip>
        <Text variant="detail" tone="secondary" style={styles.about}>
          {t(`reports.about.${kind}`)}
        </Text>
        {kind === 'statement' && (
          <StripRow
            icon="account-outline"
            name={t('reports.party')}
            value={party.data?.name ?? t('common.party.choose')}
            onPress={pickParty}
          />
        )}
        {kind === 'expenses' && (
          <CategoryRow categoryId={categoryId} onChange={setCategoryId} />
        )}
        {(kind === 'cashbook' || kind === 'expenses') && (
          <ScopeRow scope={scope} onChange={setScope} />
        )}
        {kind === 'entries' && (
          <EntryFilterRow
            filter={filter}
            initialFilter={params.filter}
            onChange={setFilter}
          />
        )}
        {kind === 'openBills' ? (
          <OpenBillsFilters
            partyType={partyType}
            onPartyTypeChange={setPartyType}
            day={period.to}
            onPeriodChange={setPeriodChoice}
          />
        ) : (
          <PeriodRow choice={periodChoice} onChange={setPeriodChoice} />
        )}
      </Strip>
      <Notice
        inset
        message={
          search && t('reports.onlyMatching', { text: search.typedText })
        }
        action={{
          label: t('reports.clearSearch'),
          onPress: () => setSearchText(''),
        }}
      />
      {request && (
        <>
          <FormatChoice format={format} onChange={setFormat} />
          <Band title={t('reports.totals')} />
          <ReportFigures request={request} />
        </>
      )}
      {!request && party.status !== 'loading' && (
        <EmptyState
          icon="account-search-outline"
          title={t('reports.partyNeeded')}
          action={{ label: t('common.party.choose'), onPress: pickParty }}
        />
      )}
      {isPickingParty && (
        <PartySheet
          onChoose={({ id }) => setChosenPartyId(id)}
          onClose={() => setIsPickingParty(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  about: { paddingVertical: spacing.medium },
});
