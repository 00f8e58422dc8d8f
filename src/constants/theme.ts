import { DefaultTheme, type Theme } from '@react-navigation/native';
import { MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { colors } from './colors';
import { radii } from './layout';

const { primary, strip, surface, text } = colors;

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  roundness: radii.control,
  colors: {
    ...MD3LightTheme.colors,
    primary,
    primaryContainer: strip,
    onPrimaryContainer: primary,
    secondary: primary,
    secondaryContainer: strip,
    onSecondaryContainer: primary,
    tertiary: primary,
    tertiaryContainer: colors.accent,
    onTertiaryContainer: text,
    background: surface,
    onBackground: text,
    surface,
    onSurface: text,
    surfaceVariant: strip,
    onSurfaceVariant: colors.secondaryText,
    outline: colors.fieldBorder,
    outlineVariant: colors.rule,
    inverseSurface: text,
    inverseOnSurface: surface,
    inversePrimary: colors.accent,
    error: colors.moneyOut,
    backdrop: colors.backdrop,
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  },
};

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
