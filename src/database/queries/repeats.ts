import type { Day, Period } from '../../domain/calendar/days';
import { isHelperKind } from '../../domain/lock/helperLimits';
import { type PartySummary, sortParties } from '../../domain/ledger/partyList';
import { BUSINESS_ID } from '../../domain/records';
import { getOccurrenceId, isUndone } from '../../domain/repeats/occurrences';
import {
  type Adjustments,
  findRepeatProblem,
  isStopped,
  type RepeatProblem,
} from '../../domain/repeats/round';
import type { RoundItem } from '../../domain/repeats/roundSummary';
import { isScheduledOn } from '../../domain/repeats/schedule';
import { groupBy } from '../../utils/groupBy';
import {
  listUnsettledDays,
  type RepeatRow,
  repeatRows,
} from '../derived/repeatDays';
import { listSkipsFrom } from '../derived/skipList';
import { bookValue } from '../localValues';
import { getManyStored, requireRecord } from '../stored';
import type { Transaction } from '../transaction';
import { getCatalog } from './catalog';
import { getPartySummary } from './parties';

export interface RepeatLine extends RepeatRow {
  party?: PartySummary;
  problem?: RepeatProblem;
}

export interface RepeatDetail extends RepeatLine {
  /** The skips that have not ended yet. */
  pauses: Period[];
}

export interface WaitingRepeat extends RepeatLine {
  /** In order, and never empty. */
  days: Day[];
}

export type RoundLine = RepeatLine & RoundItem;

/** The ticks and quantities of rounds that are not recorded yet, so that a restart keeps them. */
export const roundAdjustments = bookValue<Adjustments>('roundAdjustments');

async function describeRows(
  tx: Transaction,
  rows: readonly RepeatRow[],
): Promise<RepeatLine[]> {
  if (rows.length === 0) return [];
  const [{ currency }, catalog, parties] = await Promise.all([
    requireRecord(tx, 'business', BUSINESS_ID),
    getCatalog(tx),
    Promise.all(rows.map(row => getPartySummary(tx, row.repeat.partyId))),
  ]);
  return rows.map(({ repeat, nextDay }, index) => {
    const party = parties[index];
    const problem = findRepeatProblem(repeat, { ...catalog, currency, party });
    return { repeat, nextDay, party, problem };
  });
}

/** Orders by the party's name, with the repeats that have no party last, and then by age. */
function sortLines<Line extends RepeatLine>(lines: readonly Line[]): Line[] {
  const parties = sortParties(
    lines.flatMap(({ party }) => party ?? []),
    'name',
  );
  const indexByPartyId = new Map(parties.map(({ id }, index) => [id, index]));
  const getIndex = ({ party }: Line): number =>
    (party && indexByPartyId.get(party.id)) ?? parties.length;
  return [...lines].sort(
    (a, b) =>
      getIndex(a) - getIndex(b) ||
      a.repeat.createdAt - b.repeat.createdAt ||
      (a.repeat.id < b.repeat.id ? -1 : 1),
  );
}

async function getDetails(
  tx: Transaction,
  rows: readonly RepeatRow[],
  today: Day,
): Promise<RepeatDetail[]> {
  const [lines, skips] = await Promise.all([
    describeRows(tx, rows),
    listSkipsFrom(tx, today),
  ]);
  const skipsByRepeatId = groupBy(skips, ({ repeatId }) => repeatId);
  return lines
    .filter(({ problem }) => problem !== 'partyDeleted')
    .map(line => ({
      ...line,
      pauses: skipsByRepeatId.get(line.repeat.id) ?? [],
    }));
}

/** Returns the repeats that are not in the bin, by themselves or with their party. */
export async function listRepeats(
  tx: Transaction,
  today: Day,
  partyId?: string,
): Promise<RepeatDetail[]> {
  const rows = (await repeatRows.getAll(tx)).filter(
    ({ repeat }) => !partyId || repeat.partyId === partyId,
  );
  return sortLines(await getDetails(tx, rows, today));
}

/** Absent while the repeat is in the bin. */
export async function getRepeatDetail(
  tx: Transaction,
  repeatId: string,
  today: Day,
): Promise<RepeatDetail | undefined> {
  const [row] = await repeatRows.getMany(tx, [repeatId]);
  return row && (await getDetails(tx, [row], today))[0];
}

/** Returns the repeats that have days left and are not stopped, in no order. */
export async function listRunningRepeats(
  tx: Transaction,
  nextDayAtMost: Day,
): Promise<RepeatLine[]> {
  const rows = (await repeatRows.getAll(tx)).filter(
    ({ nextDay }) => nextDay && nextDay <= nextDayAtMost,
  );
  const lines = await describeRows(tx, rows);
  return lines.filter(({ problem }) => !isStopped(problem));
}

/** Returns the repeats that are neither recorded nor skipped on some day up to `through`, in no order. */
export async function listWaitingRepeats(
  tx: Transaction,
  through: Day,
): Promise<WaitingRepeat[]> {
  const lines = await listRunningRepeats(tx, through);
  return Promise.all(
    lines.map(async line => ({
      ...line,
      days: await listUnsettledDays(tx, line.repeat, {
        from: line.nextDay ?? through,
        to: through,
      }),
    })),
  );
}

/** Returns the repeats that fall on `day`, or have an entry for it. */
export async function getRound(
  tx: Transaction,
  day: Day,
): Promise<RoundLine[]> {
  const details = (await listRepeats(tx, day)).filter(
    ({ repeat, problem }) =>
      !isStopped(problem) && (tx.role === 'owner' || isHelperKind(repeat)),
  );
  const occurrenceIds = details.map(({ repeat }) =>
    getOccurrenceId({ repeatId: repeat.id, day }),
  );
  const stored = await getManyStored(tx, 'entries', occurrenceIds);
  return details
    .map(({ pauses, ...line }, index): RoundLine => {
      const entry = stored[index]?.record;
      return {
        ...line,
        day,
        occurrenceId: occurrenceIds[index] as string,
        entry: entry && !isUndone(entry) ? entry : undefined,
        skip: pauses.filter(({ from }) => from <= day).at(-1),
      };
    })
    .filter(({ repeat, entry }) => entry || isScheduledOn(repeat, day));
}
