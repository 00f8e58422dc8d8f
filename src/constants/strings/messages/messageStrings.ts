import type { en } from '../en';

type Strings = typeof en;

/** Every string that a message or a bill uses. */
export interface MessageStrings {
  common: Pick<Strings['common'], 'months' | 'shortMonths'>;
  bills: Pick<Strings['bills'], 'numbered' | 'referenced'>;
  dues: Pick<Strings['dues'], 'daysLate_one' | 'daysLate_other'>;
  messages: Strings['messages'];
}
