import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { colors } from '../constants/colors';
import { radii, sizes } from '../constants/layout';
import { Icon, type IconName } from './Icon';
import type { Tone } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  /** White, for the header, unless given. */
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'inverse',
  style,
}: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Icon name={icon} size={sizes.headerIcon} tone={tone} />
    </Touchable>
  );
}

/** The round button at the end of a list row. */
export function RowButton(
  props: Pick<Props, 'icon' | 'label' | 'onPress'>,
): ReactNode {
  return <IconButton {...props} tone="primary" style={styles.filled} />;
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  // The border keeps the touch target larger than the disc.
  filled: {
    backgroundColor: colors.strip,
    borderWidth: (sizes.touch - sizes.avatar) / 2,
    borderColor: colors.surface,
  },
});
