import { type ReactNode, useState } from 'react';
import { PeriodRow } from '../../components/PeriodRow';
import { StripColumns } from '../../components/StripColumns';
import type { PeriodChoice } from '../../domain/calendar/periods';
import { usePeriod } from '../../hooks/usePeriod';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { ScopeRow } from '../accounts/ScopeRow';
import { useAccountScope } from '../accounts/useAccountScope';
import { DaybookScreen } from './DaybookScreen';

export function CashSearchScreen({
  route: { params },
}: ScreenProps<'CashSearch'>): ReactNode {
  const { t } = useTranslation();
  const { scope, setScope } = useAccountScope(params.scope);
  const [periodChoice, setPeriodChoice] = useState<PeriodChoice>(params.period);
  const period = usePeriod(periodChoice);
  const isNarrowed = scope !== 'all' || periodChoice !== 'allTime';
  const searchEverywhere = (): void => {
    setScope('all');
    setPeriodChoice('allTime');
  };
  return (
    <DaybookScreen
      isSearchOnly
      title={t('cashbook.search.title')}
      period={period}
      scope={scope}
      widen={
        isNarrowed
          ? {
              label: t('cashbook.search.everywhere'),
              onPress: searchEverywhere,
            }
          : undefined
      }
    >
      <StripColumns>
        <PeriodRow choice={periodChoice} onChange={setPeriodChoice} />
        <ScopeRow scope={scope} onChange={setScope} />
      </StripColumns>
    </DaybookScreen>
  );
}
