export const spacing = {
  tiny: 4,
  small: 8,
  medium: 12,
  gutter: 16,
  large: 24,
} as const;

export const sizes = {
  touch: 44,
  button: 48,
  header: 52,
  row: 52,
  avatar: 36,
  icon: 20,
  headerIcon: 24,
  /** On a tablet the app is a column this wide. */
  column: 720,
} as const;

export const radii = { control: 4, card: 8, round: 999 } as const;
