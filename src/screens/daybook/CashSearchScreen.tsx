import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodRow } from '../../components/PeriodRow';
import { StripColumns } from '../../components/StripColumns';
import { presetPeriod } from '../../domain/calendar/periods';
import { useMoney } from '../../hooks/useMoney';
import type { ScreenProps } from '../../navigation/types';
import { useToday } from '../../store/today';
import { ScopeRow } from '../accounts/ScopeRow';
import { useAccountScope } from '../accounts/useAccountScope';
import { DaybookScreen } from './DaybookScreen';

export function CashSearchScreen({
  route: { params },
}: ScreenProps<'CashSearch'>): ReactNode {
  const { t } = useTranslation();
  const { scope, setScope } = useAccountScope(params.scope);
  const [period, setPeriod] = useState(params.period);
  const allTime = presetPeriod('allTime', useToday(), useMoney().currency);
  const isNarrowed = scope !== 'all' || period.from !== allTime.from;
  const searchEverywhere = (): void => {
    setScope('all');
    setPeriod(allTime);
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
        <PeriodRow period={period} onChange={setPeriod} />
        <ScopeRow scope={scope} onChange={setScope} />
      </StripColumns>
    </DaybookScreen>
  );
}
