import type { Book } from '../../database';
import type { ImportChanges } from '../../database/commands/imports';
import {
  getAccountEffectMinor,
  partyEffectMinor,
} from '../../domain/ledger/postings';
import { sumOf } from '../../domain/money/amounts';
import {
  type EntryInput,
  MAX_NOTE,
  type PartyInput,
  type PartyType,
} from '../../domain/records';
import { MAIN_CASH_ID } from '../../domain/records/builtIns';
import { groupBy } from '../../utils/groupBy';
import { truncateText } from '../../utils/text';
import { getUnpaidMinor, type Movement } from '../movements/movement';
import { type KnownParty, type Reading, recordCheck } from '../reading';
import { forEachInSteps } from '../steps';
import { CatalogMapper } from './catalog';
import { compareWithBook } from './duplicates';
import { EntryBuilder } from './entries';
import { deriveId } from './ids';
import {
  type HolderChanges,
  findFirstDate,
  planCounts,
  planOpenings,
  type StatedBalance,
} from './openings';
import { type FileParty, resolveParties } from './parties';

export interface PlannedChanges {
  changes: ImportChanges;
  /** The file's parties, each with its balance after the import. */
  parties: (KnownParty & { isNew: boolean; balanceMinor: number })[];
  /** What the new entries bring into and take out of all accounts. */
  moneyInMinor: number;
  moneyOutMinor: number;
  knownCount: number;
}

/** Finds the balance that the file states for a party. Beside the party's entries, a current balance is only a check. */
function findStatedBalance(
  reading: Reading,
  { movements, type }: FileParty,
): StatedBalance | undefined {
  const ownSign = type === 'customer' ? 1 : -1;
  const openings = movements.filter(({ states }) => states === 'opening');
  const opening =
    openings.find(({ signedMinor }) => signedMinor !== 0) ?? openings[0];
  // Another table states the same balance again, and another row of this table adds to it.
  const openingMinor = sumOf(
    openings.filter(({ row }) => row.table === opening?.row.table),
    ({ signedMinor }) => signedMinor,
  );
  const currents = movements.filter(({ states }) => states === 'current');
  const entries = movements.filter(({ states }) => !states);
  const currentMinor = sumOf(currents, ({ signedMinor }) => signedMinor);
  if (currents[0]) {
    const { row, date } = currents[0];
    if (entries.length === 0)
      return { amountMinor: ownSign * currentMinor, date, isCurrent: true };
    const movedMinor = sumOf(entries, getUnpaidMinor);
    if (Object.keys(row.amounts).length > 0)
      recordCheck(reading, {
        sheetName: row.table.sheet.name,
        rowNumber: row.number,
        statedMinor: currentMinor,
        computedMinor: openingMinor + movedMinor,
      });
  }
  return (
    opening && {
      amountMinor: ownSign * openingMinor,
      date: findFirstDate(movements, opening.date),
      isCurrent: false,
    }
  );
}

function buildPartyInput({
  id,
  type,
  name,
  phone,
  movements,
}: FileParty): PartyInput {
  const note = movements.find(({ states }) => states === 'current')?.row.note;
  return { id, type, name, phone, notes: note && truncateText(note, MAX_NOTE) };
}

function buildOpeningEntry(
  { id, movements }: FileParty,
  { amountMinor, date }: StatedBalance,
): EntryInput {
  const dueDate = movements.find(({ states }) => states === 'current')?.row
    .dueDate;
  return {
    id: deriveId('opening', id),
    kind: amountMinor > 0 ? 'credit' : 'payment',
    reason: 'opening',
    amountMinor: Math.abs(amountMinor),
    date,
    partyId: id,
    accountId: MAIN_CASH_ID,
    dueDate:
      amountMinor > 0 && dueDate && dueDate >= date ? dueDate : undefined,
  };
}

function listAccountChanges(
  { context }: Reading,
  catalog: CatalogMapper,
  openings: Movement[],
  added: EntryInput[],
  getEffect: (entry: EntryInput) => number,
): HolderChanges[] {
  const openingsByAccount = groupBy(openings, ({ account }) =>
    catalog.getAccountId(account),
  );
  const accounts = [
    ...context.accounts.map(({ id, names }) => ({ id, name: names[0] ?? '' })),
    ...catalog.newAccounts,
  ];
  return accounts.map(({ id, name }) => {
    const own = openingsByAccount.get(id);
    return {
      holder: { accountId: id },
      name,
      stated: own && {
        amountMinor: sumOf(own, ({ signedMinor }) => signedMinor),
        date: own[0].date,
        isCurrent: false,
      },
      effects: added.flatMap(entry => {
        const amountMinor =
          entry.toAccountId === id
            ? entry.amountMinor
            : entry.accountId === id
              ? getEffect(entry)
              : 0;
        return amountMinor === 0 ? [] : { date: entry.date, amountMinor };
      }),
    };
  });
}

/** Turns the file's movements into changes to this book. */
export async function planChanges(
  reading: Reading,
  book: Book,
  movements: Movement[],
): Promise<PlannedChanges> {
  const parties = await resolveParties(reading, book, movements);
  const partyByMovement = new Map<Movement, FileParty>();
  for (const party of parties)
    for (const movement of party.movements)
      partyByMovement.set(movement, party);
  const catalog = new CatalogMapper(
    reading,
    new Set(movements.map(({ account }) => account)),
  );
  const builder = new EntryBuilder(catalog);
  await forEachInSteps(movements, reading.pause, movement => {
    const party = partyByMovement.get(movement);
    if (movement.states || (party && movement.signedMinor === 0)) return;
    if (party) builder.addPartyMovement(movement, party);
    else builder.addCashMovement(movement);
  });

  const newParties = parties.filter(({ isNew }) => isNew);
  const { added, changed, knownCount } = await compareWithBook(
    reading,
    book,
    builder.entries,
    new Set(newParties.map(({ id }) => id)),
  );
  const addedByParty = groupBy(added, ({ partyId }) => partyId);
  const partyTypes = new Map<string | undefined, PartyType>(
    parties.map(({ id, type }) => [id, type]),
  );
  const getEffect = (entry: EntryInput): number =>
    getAccountEffectMinor({
      ...entry,
      partyType: partyTypes.get(entry.partyId),
    });

  const openingEntries: EntryInput[] = [];
  const holders = listAccountChanges(
    reading,
    catalog,
    movements.filter(({ party, states }) => states && !party),
    added,
    getEffect,
  );
  await forEachInSteps(parties, reading.pause, party => {
    const stated = findStatedBalance(reading, party);
    if (party.isNew) {
      if (stated?.amountMinor)
        openingEntries.push(buildOpeningEntry(party, stated));
      return;
    }
    const effects =
      addedByParty.get(party.id)?.map(entry => ({
        date: entry.date,
        amountMinor: partyEffectMinor(entry),
      })) ?? [];
    holders.push({
      holder: { partyId: party.id, newEntryId: deriveId('opening', party.id) },
      name: party.name,
      stated,
      effects,
    });
  });
  const openings = await planOpenings(reading, book, holders);

  const entries = openingEntries.concat(added);
  const balances = new Map<string | undefined, number>(
    reading.context.parties.map(({ id, balanceMinor }) => [id, balanceMinor]),
  );
  const addToBalance = (
    partyId: string | undefined,
    amountMinor: number,
  ): unknown =>
    balances.set(partyId, (balances.get(partyId) ?? 0) + amountMinor);
  for (const entry of entries)
    addToBalance(entry.partyId, partyEffectMinor(entry));
  for (const { before, after } of changed)
    addToBalance(
      after.partyId,
      partyEffectMinor(after) - partyEffectMinor(before),
    );
  for (const { holder, deltaMinor } of openings)
    if ('partyId' in holder) addToBalance(holder.partyId, deltaMinor);

  const sumMoney = (sign: number): number =>
    sumOf(added, entry =>
      entry.kind === 'transfer' ? 0 : Math.max(0, sign * getEffect(entry)),
    );
  const usedIds = new Set(
    openings.map(({ holder }): string | undefined =>
      'accountId' in holder ? holder.accountId : undefined,
    ),
  );
  for (const { accountId, toAccountId, categoryId } of added)
    usedIds.add(accountId).add(toAccountId).add(categoryId);
  return {
    changes: {
      accounts: catalog.newAccounts.filter(({ id }) => usedIds.has(id)),
      categories: catalog.newCategories.filter(({ id }) => usedIds.has(id)),
      parties: newParties.map(buildPartyInput),
      entries,
      amounts: changed.map(({ after: { id, amountMinor, paidNowMinor } }) => ({
        id,
        amountMinor,
        paidNowMinor,
      })),
      openings,
      counts: await planCounts(reading, book, holders, openings),
    },
    parties: parties.map(({ id, type, name, phone, isNew }) => ({
      id,
      type,
      name,
      phone,
      isNew,
      balanceMinor: balances.get(id) ?? 0,
    })),
    moneyInMinor: sumMoney(1),
    moneyOutMinor: sumMoney(-1),
    knownCount,
  };
}
