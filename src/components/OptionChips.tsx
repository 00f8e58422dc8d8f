import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/colors';
import { radii, spacing } from '../constants/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option {
  id: string;
  label: string;
  icon?: IconName;
}

interface Props {
  /** What is being chosen, for a screen reader. */
  name: string;
  options: readonly Option[];
  selectedId: string | undefined;
  onSelect(id: string): void;
  /** A last control, such as one that adds an option. */
  children?: ReactNode;
}

/** A few options side by side, each one tap away. They fill the row, and wrap. */
export function OptionChips({
  name,
  options,
  selectedId,
  onSelect,
  children,
}: Props): ReactNode {
  return (
    <View role="radiogroup" aria-label={name} style={styles.row}>
      {options.map(({ id, label, icon }) => {
        const isSelected = id === selectedId;
        const tone = isSelected ? 'inverse' : 'plain';
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isSelected}
            aria-label={label}
            onPress={() => onSelect(id)}
            style={[styles.option, isSelected && styles.selected]}
          >
            {icon && (
              <Icon name={isSelected ? 'check' : icon} size={18} tone={tone} />
            )}
            <Text variant="label" tone={tone}>
              {label}
            </Text>
          </Touchable>
        );
      })}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 80,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    paddingHorizontal: 10,
    borderRadius: radii.control,
    backgroundColor: colors.strip,
  },
  selected: { backgroundColor: colors.primary },
});
