import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { PeriodRow } from '../../components/PeriodRow';
import { Strip, StripRow } from '../../components/Strip';
import type { AccountScope } from '../../database';
import type { Period } from '../../domain/days';
import { REPORT_KINDS, type ReportKind } from '../../reports';

export interface ReportChoices {
  kind: ReportKind;
  period: Period;
  partyId?: string;
  scope: AccountScope;
}

interface Props {
  choices: ReportChoices;
  onChange(change: Partial<ReportChoices>): void;
  kindFixed: boolean;
  partyName?: string;
  onPickParty(): void;
}

export function ReportFilters({
  choices,
  onChange,
  kindFixed,
  partyName,
  onPickParty,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  return (
    <Strip>
      {!kindFixed && (
        <StripRow
          icon="file-document-outline"
          name={t('reports.report')}
          value={t(`reports.titles.${choices.kind}`)}
          onPress={() => setPicking(true)}
        />
      )}
      {choices.kind === 'statement' && (
        <StripRow
          icon="account-outline"
          name={t('reports.party')}
          value={partyName ?? t('common.party.choose')}
          onPress={onPickParty}
        />
      )}
      <PeriodRow
        period={choices.period}
        onChange={period => onChange({ period })}
      />
      {picking && (
        <ChoiceSheet
          title={t('reports.report')}
          choices={REPORT_KINDS.map(value => ({
            value,
            label: t(`reports.titles.${value}`),
            detail: t(`reports.about.${value}`),
          }))}
          value={choices.kind}
          onChoose={kind => onChange({ kind })}
          onClose={() => setPicking(false)}
        />
      )}
    </Strip>
  );
}
