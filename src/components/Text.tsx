import type { ReactNode } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps,
  type TextStyle,
} from 'react-native';
import { colors } from '../constants/colors';
import { typography } from '../constants/typography';

export type Tone = keyof typeof tones;

interface Props extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  centered?: boolean;
}

/** Large figures grow only this far with the phone's text size, so that the largest amount still fits on a line. */
const LARGEST_FONT_SIZE = 36;

const baseStyles: Record<string, Record<string, TextStyle>> = {};

/** React Native walks a style array twice for each Text, so the common part is flattened once. */
function getBaseStyle(variant: keyof typeof typography, tone: Tone): TextStyle {
  const stylesByTone = (baseStyles[variant] ??= {});
  return (stylesByTone[tone] ??= {
    ...styles.text,
    ...typography[variant],
    ...tones[tone],
  });
}

export function Text({
  variant = 'body',
  tone = 'plain',
  centered,
  style,
  ...rest
}: Props): ReactNode {
  const baseStyle = getBaseStyle(variant, tone);
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_FONT_SIZE / typography[variant].fontSize}
      style={
        centered || style
          ? [baseStyle, centered && styles.centered, style]
          : baseStyle
      }
      {...rest}
    />
  );
}

export const tones = StyleSheet.create({
  plain: { color: colors.text },
  secondary: { color: colors.secondaryText },
  primary: { color: colors.primary },
  in: { color: colors.moneyIn },
  out: { color: colors.moneyOut },
  inverse: { color: colors.surface },
  /** Only on navy. */
  accent: { color: colors.accent },
});

const styles = StyleSheet.create({
  // A name in a right-to-left script still lines up with the rows around it.
  text: { flexShrink: 1, fontVariant: ['tabular-nums'], textAlign: 'left' },
  centered: { textAlign: 'center' },
});
