import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Band } from '../../components/Band';
import { ChoiceRow } from '../../components/ChoiceRow';
import { EmptyState } from '../../components/EmptyState';
import { PartySheet } from '../../components/PartySheet';
import { PeriodRow } from '../../components/PeriodRow';
import { Screen } from '../../components/Screen';
import { Strip, StripRow } from '../../components/Strip';
import { getPartySummary } from '../../database';
import { presetPeriod } from '../../domain/calendar/periods';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useMoney } from '../../hooks/useMoney';
import {
  REPORT_KINDS,
  type ReportFormat,
  type ReportKind,
  type ReportRequest,
} from '../../reports';
import { useToday } from '../../store/today';
import { ScopeRow } from '../accounts/ScopeRow';
import { useAccountScope } from '../accounts/useAccountScope';
import { FormatChoice } from './FormatChoice';
import { ReportFigures } from './ReportFigures';
import { ShareReport } from './ShareReport';

interface Props {
  /** A party's id. With it, the form is for statements only. */
  statementOf?: string;
}

export function ReportForm({ statementOf }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { currency } = useMoney();
  const [kind, setKind] = useState<ReportKind>(
    statementOf ? 'statement' : 'customers',
  );
  const [period, setPeriod] = useState(() =>
    presetPeriod(statementOf ? 'thisYear' : 'thisMonth', today, currency),
  );
  const { scope, setScope } = useAccountScope('cash');
  const [format, setFormat] = useState<ReportFormat>('pdf');
  const [chosenId, setChosenId] = useState(statementOf);
  const [pickingParty, setPickingParty] = useState(false);
  const pickParty = (): void => setPickingParty(true);

  const party = useBookQuery(tx => getPartySummary(tx, chosenId), [chosenId]);
  const partyId = party.data?.id;
  const request = useMemo((): ReportRequest | undefined => {
    if (kind !== 'statement') return { kind, period, scope };
    return partyId ? { kind, period, partyId } : undefined;
  }, [kind, period, scope, partyId]);

  return (
    <Screen
      title={t(
        statementOf ? 'reports.titles.statement' : 'common.tabs.Reports',
      )}
      body="rows"
      footer={request && <ShareReport request={request} format={format} />}
    >
      <Strip>
        {!statementOf && (
          <ChoiceRow<ReportKind>
            icon="file-document-outline"
            name={t('reports.report')}
            choices={REPORT_KINDS.map(value => ({
              value,
              label: t(`reports.titles.${value}`),
              detail: t(`reports.about.${value}`),
            }))}
            value={kind}
            onChange={setKind}
          />
        )}
        {kind === 'statement' && (
          <StripRow
            icon="account-outline"
            name={t('reports.party')}
            value={party.data?.name ?? t('common.party.choose')}
            onPress={pickParty}
          />
        )}
        {kind === 'cashbook' && <ScopeRow scope={scope} onChange={setScope} />}
        <PeriodRow period={period} onChange={setPeriod} />
      </Strip>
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
      {pickingParty && (
        <PartySheet
          onChoose={({ id }) => setChosenId(id)}
          onClose={() => setPickingParty(false)}
        />
      )}
    </Screen>
  );
}
