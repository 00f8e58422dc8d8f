import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  /** Puts the label beside the icon, for a row of two. */
  inline?: boolean;
}

/** The row of icon actions under a strip. */
export function Shortcuts({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

export function Shortcut({ icon, label, onPress, inline }: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.shortcut, inline && styles.inline]}
    >
      <Icon name={icon} size={22} tone="primary" />
      <Text variant="label" tone="primary" centered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  inline: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.small,
  },
  shortcut: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '22%',
    alignItems: 'center',
    paddingHorizontal: spacing.tiny,
    paddingVertical: 6,
  },
});
