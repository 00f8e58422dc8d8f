import { memo, type ReactNode } from 'react';
import { Text } from 'react-native';
import { GLYPHS } from '../constants/glyphs';
import { sizes } from '../constants/layout';
import { type Tone, tones } from './Text';

export type IconName = keyof typeof GLYPHS;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: whatever holds it carries the label. */
export const Icon = memo(function Icon({
  name,
  size = sizes.icon,
  tone = 'plain',
}: Props): ReactNode {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={{
        // The font is linked by @react-native-vector-icons/material-design-icons, and has one weight.
        fontFamily: 'MaterialDesignIcons',
        fontWeight: 'normal',
        fontSize: size,
        color: tones[tone].color,
      }}
    >
      {String.fromCodePoint(GLYPHS[name])}
    </Text>
  );
});
