import { DefaultTheme, type Theme } from '@react-navigation/native';
import { colors } from './colors';

const { primary, surface, text } = colors;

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
