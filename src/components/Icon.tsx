import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { memo, type ReactNode } from 'react';
import { sizes } from '../constants/layout';
import { type Tone, tones } from './Text';

export type IconName = MaterialDesignIconsIconName;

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
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={tones[tone].color}
    />
  );
});
