import type { TextStyle } from 'react-native';

export const typography = {
  amount: { fontSize: 36, fontWeight: '700' },
  headline: { fontSize: 28, fontWeight: '700' },
  key: { fontSize: 22 },
  title: { fontSize: 17, fontWeight: '500' },
  row: { fontSize: 15, fontWeight: '500' },
  body: { fontSize: 15 },
  label: { fontSize: 13, fontWeight: '500' },
  detail: { fontSize: 13 },
  tab: { fontSize: 11, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;

/** Multiples of the default text size. */
export const fontScales = {
  /** Above this, side-by-side and pinned parts of a screen stack. */
  large: 1.3,
  /** The maximum for a header or a total bar, so that the list between them keeps its room. */
  maxBar: 1.4,
  /** The maximum at which five tab labels fit on a line 320 wide. */
  maxTab: 1.2,
} as const;
