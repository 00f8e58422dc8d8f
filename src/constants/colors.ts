export const colors = {
  primary: '#1f3a89',
  strip: '#e6ecfd',
  stripRule: '#c4d4ff',
  /** A fill only: it is too pale for text. */
  accent: '#f1c74b',
  text: '#0e172b',
  secondaryText: '#545e64',
  moneyIn: '#17734a',
  moneyOut: '#c4161c',
  surface: '#ffffff',
  band: '#f4f6fb',
  rule: '#e3e8f5',
  /** Behind the Gave or Out column of a list. */
  outColumn: '#fdf5f5',
  fieldBorder: '#7f8fc0',
  warningFill: '#fdf4d7',
  errorFill: '#fdecec',
  /** Android's ripple. It shows on white and on navy. */
  pressed: '#7f8fc0',
  backdrop: 'rgba(14, 23, 43, 0.5)',
} as const;

/** For a chart's parts, in order. Neighbours differ in lightness as well as hue. */
export const chartColors = {
  categories: [colors.primary, '#e69f00', '#00896a', '#f08fb5', '#7a3b12'],
  in: [colors.moneyIn, '#56b4e9', colors.primary, '#a6c93f', '#00a3a3'],
  out: [colors.moneyOut, '#f0b323', '#6a3d9a', '#f08fb5', '#4d2c10'],
  /** For every part beyond a list's length. */
  rest: '#8a949b',
} as const;

/** Fill and text colours for initials. Each pair has a contrast of at least 4.5. */
export const avatarColors = [
  { fill: colors.strip, text: colors.primary },
  { fill: '#fdf4d7', text: '#6b4e00' },
  { fill: '#dff3ee', text: '#0f5f52' },
  { fill: '#fde7df', text: '#8f2f0f' },
  { fill: '#efe6fa', text: '#55308d' },
] as const;
