import { bookValue, type LocalValue } from '../database';

/** When a reminder to the party was last handed to another app from this phone. Whether it was then sent, nobody tells us. */
export function remindedAtMs(partyId: string): LocalValue<number> {
  return bookValue(`reminded/${partyId}`);
}
