import { type ReactNode, useState } from 'react';
import { type Choice, ChoiceSheet } from './ChoiceSheet';
import type { IconName } from './Icon';
import { MenuRow } from './ListRow';
import { StripRow } from './Strip';

interface Props<Value> {
  icon: IconName;
  name: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** A last row, which leads to where choices are added. */
  manage?: { title: string; onPress(): void };
}

/** A row of a Strip that picks one of a few. */
export function ChoiceRow<Value>({
  icon,
  name,
  choices,
  value,
  onChange,
  manage,
}: Props<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const leave = (): void => {
    setOpen(false);
    manage?.onPress();
  };
  return (
    <>
      <StripRow
        icon={icon}
        name={name}
        value={choices.find(choice => choice.value === value)?.label ?? ''}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          title={name}
          choices={choices}
          value={value}
          onChoose={onChange}
          onClose={() => setOpen(false)}
        >
          {manage && (
            <MenuRow icon="plus" title={manage.title} onPress={leave} />
          )}
        </ChoiceSheet>
      )}
    </>
  );
}
