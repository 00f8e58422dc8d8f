import type { Day } from '../calendar/days';
import type { Entry } from '../records/entry';

/** One repeat on one day. */
export interface Occurrence {
  repeatId: string;
  day: Day;
}

const ID_PATTERN = /^repeat-(.+)-(\d{4}-\d\d-\d\d)$/;

/** Returns the id of the occurrence's entry. It is the same on every phone, so the entry exists once. */
export function getOccurrenceId({ repeatId, day }: Occurrence): string {
  return `repeat-${repeatId}-${day}`;
}

/** Returns the occurrence that an entry was recorded for, whatever its date is now. */
export function parseOccurrenceId(entryId: string): Occurrence | undefined {
  const match = ID_PATTERN.exec(entryId);
  return match
    ? { repeatId: match[1] as string, day: match[2] as Day }
    : undefined;
}

/** Takes an entry out of the book without putting it in the bin. */
export const UNDONE_FIELDS = {
  recording: 'undone',
  deleted: true,
  deletedAt: 0,
} as const;

/** An undone entry, unlike a deleted one, leaves its occurrence waiting again. */
export function isUndone({ deleted, recording }: Entry): boolean {
  return deleted && recording === 'undone';
}
