import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { colors } from '../constants/colors';
import { sizes } from '../constants/layout';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const ripple = { color: colors.pressed, alpha: 0.4, foreground: true };

/** Anything that can be tapped: large enough for a thumb, and shows that it was pressed. */
export function Touchable({ style, ...rest }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      android_ripple={ripple}
      // Android draws the ripple natively. A style function would add two commits to every press.
      style={
        Platform.OS === 'android'
          ? [styles.target, style]
          : ({ pressed }) => [styles.target, style, pressed && styles.pressed]
      }
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch, overflow: 'hidden' },
  pressed: { opacity: 0.65 },
});
