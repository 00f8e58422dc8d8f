import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/layout';
import { Chip, Chips } from './Chip';
import { DayCalendar, type DayCalendarProps } from './DayCalendar';
import { Sheet } from './Sheet';

interface Props extends DayCalendarProps {
  title: string;
  /** One-tap answers above the calendar. */
  shortcuts?: readonly { label: string; onPress(): void }[];
  onClose(): void;
}

/** Picks a day, and closes. */
export function DaySheet({
  title,
  shortcuts = [],
  onClose,
  onChoose,
  ...calendar
}: Props): ReactNode {
  const answer = (give: () => void): void => {
    onClose();
    give();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.shortcuts}>
        <Chips>
          {shortcuts.map(({ label, onPress }) => (
            <Chip key={label} label={label} onPress={() => answer(onPress)} />
          ))}
        </Chips>
      </View>
      <DayCalendar
        {...calendar}
        onChoose={day => answer(() => onChoose(day))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  shortcuts: { paddingHorizontal: spacing.gutter },
});
