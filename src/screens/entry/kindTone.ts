import type { Tone } from '../../components/Text';
import type { EntryKind } from '../../domain/records';

/** Red for what adds to a debt or leaves the drawer, and green for what clears one or comes in. */
export function kindTone(kind: EntryKind): Tone {
  if (kind === 'transfer') return 'plain';
  return kind === 'payment' || kind === 'cash_in' ? 'in' : 'out';
}
