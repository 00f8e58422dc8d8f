import type { Entry } from '../records';

/** Returns the time at which the entry was first saved, by the clock of the phone that saved it. */
export function getEnteredAtMs({ enteredAt, createdAt }: Entry): number {
  return enteredAt ?? createdAt;
}
