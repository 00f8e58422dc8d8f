import { DefaultTheme, type Theme } from '@react-navigation/native';
import { colors } from './colors';
import { radii } from './layout';

const { primary, surface, text } = colors;

/**
 * Any theme keeps Paper light. Its components take their colours as props, because importing
 * `MD3LightTheme` to extend it would evaluate the whole library at launch.
 */
export const paperTheme = { roundness: radii.control };

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary,
    background: surface,
    card: surface,
    text,
    border: colors.rule,
    notification: colors.moneyOut,
  },
};
