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
