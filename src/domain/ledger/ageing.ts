import { type Day, dayNumber, daysBetween } from '../calendar/days';
import type { Dues, Standing } from './bills';

export interface AgedStanding extends Standing {
  /** The undisputed bills that have no due date, by the bill's date. */
  undatedDues: Dues;
}

export const AGEING_BANDS = [
  'notDue',
  'upTo30',
  'upTo60',
  'upTo90',
  'over90',
  'disputed',
] as const;
export type AgeingBand = (typeof AGEING_BANDS)[number];
export type Ageing = Record<AgeingBand, number>;

/** An older bill is in the band `over90`. */
const MAX_RECENT_AGE_DAYS = 90;

function getAgeBand(ageDays: number): AgeingBand {
  if (ageDays <= 30) return 'upTo30';
  if (ageDays <= 60) return 'upTo60';
  return ageDays <= MAX_RECENT_AGE_DAYS ? 'upTo90' : 'over90';
}

/** Returns an open bill's band on `day`, and its age in days unless its due date has yet to pass. */
export function getBillAge(
  bill: { date: Day; dueDate?: Day; isDisputed: boolean },
  day: Day,
): { band: AgeingBand; ageDays?: number } {
  if (bill.dueDate && bill.dueDate >= day)
    return { band: bill.isDisputed ? 'disputed' : 'notDue' };
  const ageDays = Math.max(0, daysBetween(bill.dueDate ?? bill.date, day));
  return { band: bill.isDisputed ? 'disputed' : getAgeBand(ageDays), ageDays };
}

function createAgeing(): Ageing {
  return { notDue: 0, upTo30: 0, upTo60: 0, upTo90: 0, over90: 0, disputed: 0 };
}

/** Adds the amounts that are not in `over90`, and returns their sum. `currentBand` takes those of today and later. */
function addRecentDues(
  bands: Ageing,
  { days, amountsMinor }: Dues,
  todayNumber: number,
  currentBand: AgeingBand,
): number {
  let recentMinor = 0;
  for (let index = days.length - 1; index >= 0; index--) {
    const ageDays = todayNumber - (days[index] ?? 0);
    if (ageDays > MAX_RECENT_AGE_DAYS) break;
    const amountMinor = amountsMinor[index] ?? 0;
    bands[ageDays > 0 ? getAgeBand(ageDays) : currentBand] += amountMinor;
    recentMinor += amountMinor;
  }
  return recentMinor;
}

/** `over90` is the rest of what the party owes, so its older bills are never visited. */
function addParty(
  bands: Ageing,
  party: AgedStanding,
  todayNumber: number,
): void {
  const { balanceMinor, disputedMinor = 0 } = party;
  if (balanceMinor <= 0) return;
  const recentMinor =
    addRecentDues(bands, party.dues, todayNumber, 'notDue') +
    addRecentDues(bands, party.undatedDues, todayNumber, 'upTo30');
  bands.disputed += disputedMinor;
  bands.over90 += balanceMinor - disputedMinor - recentMinor;
}

/** Counts each open bill from its due date or, if it has none, from its own date. The bands add up to what the parties owe. */
export function getAgeing(
  parties: readonly AgedStanding[],
  today: Day,
): Ageing {
  const bands = createAgeing();
  const todayNumber = dayNumber(today);
  parties.forEach(party => addParty(bands, party, todayNumber));
  return bands;
}

/** Returns the band to look at first: the oldest that holds anything, or else the disputed bills. */
export function findOldestBand(bands: Ageing): AgeingBand | undefined {
  const filledBands = AGEING_BANDS.filter(band => bands[band] > 0);
  return (
    filledBands.filter(band => band !== 'disputed').at(-1) ?? filledBands[0]
  );
}

/** Returns the parties behind one band's figure, largest first. */
export function listPartiesInBand<Party extends AgedStanding>(
  parties: readonly Party[],
  band: AgeingBand,
  today: Day,
): { party: Party; amountMinor: number }[] {
  const runningTotals = createAgeing();
  const todayNumber = dayNumber(today);
  const lines: { party: Party; amountMinor: number }[] = [];
  parties.forEach(party => {
    const previousMinor = runningTotals[band];
    addParty(runningTotals, party, todayNumber);
    const amountMinor = runningTotals[band] - previousMinor;
    if (amountMinor > 0) lines.push({ party, amountMinor });
  });
  return lines.sort((a, b) => b.amountMinor - a.amountMinor);
}
