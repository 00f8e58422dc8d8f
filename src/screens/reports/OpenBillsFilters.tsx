import { type ReactNode, useState } from 'react';
import { ChoiceRow } from '../../components/ChoiceRow';
import { DaySheet } from '../../components/DaySheet';
import { StripRow } from '../../components/Strip';
import { StripColumns } from '../../components/StripColumns';
import { ALL_TIME, type Day } from '../../domain/calendar/days';
import type { PeriodChoice } from '../../domain/calendar/periods';
import { PARTY_TYPES, type PartyType } from '../../domain/records';
import { useTranslation } from '../../hooks/useTranslation';
import { dayHeading } from '../../i18n/dayWords';
import { useToday } from '../../store/today';

interface Props {
  partyType: PartyType;
  onPartyTypeChange(partyType: PartyType): void;
  /** The day at whose end the bills were open. */
  day: Day;
  onPeriodChange(choice: PeriodChoice): void;
}

export function OpenBillsFilters({
  partyType,
  onPartyTypeChange,
  day,
  onPeriodChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [isPickingDay, setIsPickingDay] = useState(false);
  const chooseDay = (to: Day): void =>
    onPeriodChange(to === today ? 'allTime' : { from: ALL_TIME.from, to });
  return (
    <>
      <StripColumns>
        <ChoiceRow
          icon="account-multiple-outline"
          name={t('home.show')}
          choices={PARTY_TYPES.map(value => ({
            value,
            label: t(`common.parties.${value}`),
          }))}
          value={partyType}
          onChange={onPartyTypeChange}
        />
        <StripRow
          icon="calendar"
          name={t('reports.openOn')}
          value={dayHeading(t, day, today)}
          onPress={() => setIsPickingDay(true)}
        />
      </StripColumns>
      {isPickingDay && (
        <DaySheet
          title={t('reports.openOn')}
          value={day}
          within={{ to: today }}
          shortcuts={[
            { label: t('common.today'), onPress: () => chooseDay(today) },
          ]}
          onChoose={chooseDay}
          onClose={() => setIsPickingDay(false)}
        />
      )}
    </>
  );
}
