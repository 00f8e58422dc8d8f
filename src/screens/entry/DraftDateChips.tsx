import { memo, type ReactNode } from 'react';
import type { Day } from '../../domain/calendar/days';
import { DateChip, DueDateChip } from './DateChips';
import type { UpdateDraft } from './useEntryForm';

interface Props {
  date: Day;
  dueDate: Day | undefined;
  isBill: boolean;
  isDueDateRefused: boolean;
  update: UpdateDraft;
}

export const DraftDateChips = memo(function DraftDateChips({
  date,
  dueDate,
  isBill,
  isDueDateRefused,
  update,
}: Props): ReactNode {
  return (
    <>
      <DateChip date={date} onChange={day => update({ date: day })} />
      {isBill && (
        <DueDateChip
          date={date}
          dueDate={dueDate}
          refused={isDueDateRefused}
          onChange={day => update({ dueDate: day, dueInDays: undefined })}
          onChooseDays={dueInDays => update({ dueDate: undefined, dueInDays })}
        />
      )}
    </>
  );
});
