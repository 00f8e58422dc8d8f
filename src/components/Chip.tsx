import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/colors';
import { radii, spacing } from '../constants/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  /** What the label is the value of, for a screen reader: Date, Account. */
  name?: string;
  onPress(): void;
  icon?: IconName;
  trailingIcon?: IconName;
  look?: keyof typeof looks;
  /** Makes it a checkbox. */
  checked?: boolean;
}

export function Chip({
  label,
  name,
  onPress,
  icon,
  trailingIcon,
  look = 'plain',
  checked,
}: Props): ReactNode {
  const tone = look === 'alert' ? 'out' : 'plain';
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      aria-label={name ? `${name}: ${label}` : label}
      onPress={() => onPress()}
      style={[styles.chip, looks[look]]}
    >
      {checked !== undefined && (
        <Icon
          name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          tone="primary"
        />
      )}
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Text variant="label" tone={tone}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} tone={tone} />}
    </Touchable>
  );
}

export function Chips({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.chips}>{children}</View>;
}

const looks = StyleSheet.create({
  plain: { backgroundColor: colors.strip },
  accent: { backgroundColor: colors.accent },
  outline: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.stripRule,
  },
  alert: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.moneyOut,
  },
});

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: 10,
    borderRadius: radii.control,
  },
});
