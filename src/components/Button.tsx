import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { colors } from '../constants/colors';
import { radii, sizes, spacing } from '../constants/layout';
import { Icon, type IconName } from './Icon';
import { Text, type Tone, tones } from './Text';
import { Touchable } from './Touchable';

type Look = keyof typeof looks;

interface Props {
  label: string;
  /** For a screen reader, where `label` is abbreviated. */
  spokenLabel?: string;
  onPress(): void;
  look?: Look;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const TONES: Record<Look, Tone> = {
  primary: 'inverse',
  in: 'inverse',
  out: 'inverse',
  accent: 'plain',
  outline: 'primary',
  link: 'primary',
};

export function Button({
  label,
  spokenLabel = label,
  onPress,
  look = 'primary',
  icon,
  busy,
  disabled,
  style,
}: Props): ReactNode {
  const tone = TONES[look];
  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, looks[look], disabled && styles.disabled, style]}
    >
      {busy ? (
        <View aria-hidden>
          <ActivityIndicator color={tones[tone].color} />
        </View>
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <Text variant="row" tone={tone} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const looks = StyleSheet.create({
  primary: { backgroundColor: colors.primary },
  in: { backgroundColor: colors.moneyIn },
  out: { backgroundColor: colors.moneyOut },
  accent: { backgroundColor: colors.accent },
  outline: { borderWidth: 1, borderColor: colors.primary },
  link: { minHeight: sizes.touch },
});

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.tiny,
    borderRadius: radii.control,
  },
  disabled: { opacity: 0.45 },
});
