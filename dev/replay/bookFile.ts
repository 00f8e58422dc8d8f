import type {
  AccountInput,
  BusinessInput,
  CategoryInput,
  EntryInput,
  PartyInput,
} from '../../src/database';
import type { Day, Period } from '../../src/domain/calendar/days';
import type { Schedule } from '../../src/domain/repeats/schedule';

export type StepEntry = EntryInput & { amountText?: string };

export interface FileRepeat extends Schedule {
  id: string;
  quantityMilli?: number;
  entry: Omit<StepEntry, 'id' | 'date'>;
}

export type Step =
  | { op: 'recordRepeats'; through: Day }
  | { op: 'add' | 'edit'; entry: StepEntry }
  | { op: 'delete' | 'restore' | 'deleteParty' | 'restoreParty'; id: string };

/** The format is described in docs/development.md. */
export interface BookFile {
  /** The path of a JSON object of storage keys and values to start from. */
  store?: string;
  /** Absent with `store`. */
  business?: BusinessInput & { locale?: string };
  today: Day;
  accounts?: AccountInput[];
  categories?: CategoryInput[];
  parties?: PartyInput[];
  repeats?: FileRepeat[];
  steps: Step[];
  searches?: string[];
  statement?: Period & { partyId: string };
}
