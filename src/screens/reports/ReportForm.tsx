import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Band } from '../../components/Band';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Labelled } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { PartySheet } from '../../components/PartySheet';
import { Progress } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { spacing } from '../../constants/layout';
import { getPartySummary } from '../../database';
import { planAllows } from '../../domain/limits';
import { presetPeriod } from '../../domain/periods';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useMoney } from '../../hooks/useMoney';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import {
  REPORT_FORMATS,
  type ReportFormat,
  type ReportRequest,
} from '../../reports';
import { useCloudStore } from '../../store/cloud/state';
import { useToday } from '../../store/today';
import { ReportFigures } from './ReportFigures';
import { type ReportChoices, ReportFilters } from './ReportFilters';
import { useReportExport } from './useReportExport';

interface Props {
  /** A party's id. With it, the form is for statements only. */
  statementOf?: string;
}

const XLSX = { feature: 'xlsx' } as const;

export function ReportForm({ statementOf }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { currency } = useMoney();
  const allows = usePremiumGate();
  const hasXlsx = useCloudStore(({ tier }) => planAllows(tier, XLSX));
  const [format, setFormat] = useState<ReportFormat>('pdf');
  const [pickingParty, setPickingParty] = useState(false);
  const [choices, setChoices] = useState<ReportChoices>(() => ({
    kind: statementOf ? 'statement' : 'customers',
    partyId: statementOf,
    period: presetPeriod(
      statementOf ? 'thisYear' : 'thisMonth',
      today,
      currency,
    ),
    scope: 'cash',
  }));
  const choose = (change: Partial<ReportChoices>): void =>
    setChoices({ ...choices, ...change });

  const party = useBookQuery(
    tx => getPartySummary(tx, choices.partyId),
    [choices.partyId],
  );
  const partyId = party.data?.id;
  const request = useMemo((): ReportRequest | undefined => {
    const { kind, period, scope } = choices;
    if (kind !== 'statement') return { kind, period, scope };
    return partyId ? { kind, period, partyId } : undefined;
  }, [choices, partyId]);
  const { progress, waiting, error, share, cancel } = useReportExport(
    request,
    format,
  );

  const footer =
    progress === undefined ? (
      <>
        <Notice kind="error" message={error} />
        <Notice
          message={waiting && t('reports.ready')}
          action={{
            label: t('reports.shareReady'),
            onPress: () => share(waiting),
          }}
        />
        <Button
          icon="share-variant"
          label={t('reports.share', { format: t(`reports.formats.${format}`) })}
          onPress={() => (format !== 'xlsx' || allows(XLSX)) && share()}
        />
      </>
    ) : (
      <>
        <Progress label={t('reports.making')} fraction={progress} />
        <Button look="outline" label={t('common.cancel')} onPress={cancel} />
      </>
    );

  return (
    <Screen
      title={t(
        statementOf ? 'reports.titles.statement' : 'common.tabs.Reports',
      )}
      body="rows"
      footer={request && footer}
    >
      <ReportFilters
        choices={choices}
        onChange={choose}
        kindFixed={Boolean(statementOf)}
        partyName={party.data?.name}
        onPickParty={() => setPickingParty(true)}
      />
      {request && (
        <>
          <View style={styles.format}>
            <Labelled
              hint={t(
                format === 'xlsx' && !hasXlsx
                  ? 'reports.needsPremium'
                  : `reports.formatHelp.${format}`,
              )}
            >
              <Segments<ReportFormat>
                name={t('reports.format')}
                values={REPORT_FORMATS}
                labelOf={each => t(`reports.formats.${each}`)}
                value={format}
                onChange={setFormat}
              />
            </Labelled>
          </View>
          <Band title={t('reports.totals')} />
          <ReportFigures request={request} />
        </>
      )}
      {!request && party.status !== 'loading' && (
        <EmptyState
          icon="account-search-outline"
          title={t('reports.partyNeeded')}
          action={{
            label: t('common.party.choose'),
            onPress: () => setPickingParty(true),
          }}
        />
      )}
      {pickingParty && (
        <PartySheet
          onChoose={({ id }) => choose({ partyId: id })}
          onClose={() => setPickingParty(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  format: { padding: spacing.gutter, paddingVertical: spacing.medium },
});
