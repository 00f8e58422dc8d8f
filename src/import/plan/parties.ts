import type { Book } from '../../database';
import { findRecords } from '../../database/queries/imports';
import { findMergeTarget } from '../../database/queries/partyRecords';
import { sumOf } from '../../domain/money/amounts';
import type { Party, PartyType } from '../../domain/records';
import { loadPhoneticEncoder } from '../../domain/search/phonetics';
import { groupBy } from '../../utils/groupBy';
import { getPartyKey, normalizeWords } from '../cells/words';
import { getUnpaidMinor, type Movement } from '../movements/movement';
import { joinExamples } from '../questions';
import type { KnownParty, Reading } from '../reading';
import { forEachInSteps } from '../steps';
import { deriveId } from './ids';

/** A party of the file, with its movements. */
export interface FileParty extends KnownParty {
  isNew: boolean;
  movements: Movement[];
}

interface NameGroup {
  name: string;
  phone?: string;
  /** Tells apart the file's parties that share a name. */
  qualifier: string;
  movements: Movement[];
}

const HONORIFICS =
  /^(?:m s|messrs|mrs?|shri|sri|smt|श्री|श्रीमती) | (?:ji|bhai|जी|भाई)$/g;
const getPhoneKey = (phone = ''): string => phone.replace(/\D/g, '').slice(-10);

function splitNamesakes(
  { questions }: Reading,
  movements: [Movement, ...Movement[]],
): NameGroup[] {
  const name = movements[0].party?.name ?? '';
  const byPhone = groupBy(movements, ({ row }) => getPhoneKey(row.phone));
  const hasSeveralPhones = byPhone.size - Number(byPhone.has('')) > 1;
  const isListedTwice =
    movements.length > 1 &&
    movements.every(({ states }) => states === 'current');
  const hasBothTypes =
    new Set(movements.map(({ party }) => party?.type)).size > 1;
  const areSeparate =
    (hasSeveralPhones || isListedTwice) &&
    questions.ask({
      kind: 'repeatedName',
      key: getPartyKey(name),
      subject: name,
      options: ['onePerson', 'differentPeople'],
      suggested: (
        isListedTwice ? hasSeveralPhones || hasBothTypes : !byPhone.has('')
      )
        ? 'differentPeople'
        : 'onePerson',
    }) === 'differentPeople';
  const groups = !areSeparate
    ? [movements]
    : isListedTwice
      ? movements.map(movement => [movement])
      : [...byPhone.values()];
  return groups.map((own, index) => {
    const phone = own.find(({ row }) => row.phone)?.row.phone;
    return {
      name,
      phone,
      qualifier: areSeparate
        ? `${getPhoneKey(phone)}/${hasSeveralPhones && byPhone.size === groups.length ? '' : index}`
        : '',
      movements: own,
    };
  });
}

/** Entries whose own rows call one name both a customer and a supplier are two ledgers. */
function splitByRowType(
  movements: [Movement, ...Movement[]],
): [Movement, ...Movement[]][] {
  const areTypedEntries = movements.every(
    ({ row, states }) => row.partyType && states !== 'current',
  );
  return areTypedEntries
    ? [...groupBy(movements, ({ party }) => party?.type).values()]
    : [movements];
}

const findStatedType = ({ movements }: NameGroup): PartyType | undefined =>
  movements.find(({ party }) => party?.type)?.party?.type;

/** Returns a function that gives the book's parties that a name may be, and the one that it is. */
async function createMatcher(
  { context: { parties }, questions }: Reading,
  groups: NameGroup[],
) {
  const encode = parties.length > 0 ? await loadPhoneticEncoder() : undefined;
  const getSoundKey = (name: string): string =>
    normalizeWords(name)
      .replace(HONORIFICS, '')
      .split(' ')
      .map(word => encode?.(word).crossScript)
      .join('');
  const fileKeys = new Set(groups.map(({ name }) => getPartyKey(name)));
  const unnamed = parties.filter(
    ({ name }) => !fileKeys.has(getPartyKey(name)),
  );
  const byName = groupBy(parties, ({ name }) => getPartyKey(name));
  const byPhone = groupBy(unnamed, ({ phone }) => getPhoneKey(phone));
  const bySound = groupBy(unnamed, ({ name }) => getSoundKey(name));
  for (const index of [byPhone, bySound]) index.delete('');

  return (
    group: NameGroup,
  ): { match?: KnownParty; candidates: KnownParty[] } => {
    const { name, phone, qualifier } = group;
    const type = findStatedType(group);
    const hasSamePhone = (party: KnownParty): boolean =>
      Boolean(phone) && getPhoneKey(party.phone) === getPhoneKey(phone);
    const isCompatible = (party: KnownParty): boolean =>
      (!phone || !party.phone || hasSamePhone(party)) &&
      (!type || type === party.type);
    const namesakes: KnownParty[] = byName.get(getPartyKey(name)) ?? [];
    const agreeing = namesakes.filter(
      party => isCompatible(party) && (!qualifier || hasSamePhone(party)),
    );
    const sure =
      namesakes.find(
        party =>
          party.id === derivePartyId(group, type ?? party.type, 0) &&
          isCompatible(party),
      ) ?? (agreeing.length === 1 ? agreeing[0] : undefined);
    if (sure || parties.length === 0) return { match: sure, candidates: [] };

    const candidates = [
      ...new Set([
        ...namesakes,
        ...(byPhone.get(getPhoneKey(phone)) ?? []),
        ...(bySound.get(getSoundKey(name)) ?? []),
      ]),
    ];
    if (candidates.length === 0) return { candidates };
    const answer = questions.ask({
      kind: 'sameParty',
      key: `${getPartyKey(name)}/${qualifier}`,
      subject: name,
      options: [...candidates.map(({ id }) => id), 'newParty'],
      optionNames: Object.fromEntries(
        candidates.map(party => [
          party.id,
          [party.name, party.phone].filter(Boolean).join(' · '),
        ]),
      ),
      suggested:
        (
          candidates.find(
            party => hasSamePhone(party) && isCompatible(party),
          ) ?? agreeing[0]
        )?.id ?? 'newParty',
    });
    return { match: candidates.find(({ id }) => id === answer), candidates };
  };
}

function derivePartyId(
  { name, qualifier }: NameGroup,
  type: PartyType,
  generation: number,
): string {
  return deriveId('party', type, getPartyKey(name), qualifier, generation);
}

const isUntypedCreditor = (group: NameGroup): boolean =>
  !findStatedType(group) && sumOf(group.movements, getUnpaidMinor) < 0;

function chooseCreditorType(
  { questions, source }: Reading,
  groups: NameGroup[],
): PartyType {
  const creditors = groups.filter(isUntypedCreditor);
  if (creditors.length === 0) return 'customer';
  const startsWithDebit = creditors.every(
    ({ movements }) =>
      (movements.find(({ signedMinor }) => signedMinor)?.signedMinor ?? 0) > 0,
  );
  const answer = questions.ask({
    kind: 'creditors',
    key: '',
    count: creditors.length,
    subject: joinExamples(creditors.map(({ name }) => name)),
    options: ['suppliers', 'advances'],
    suggested:
      source.format === 'lines' || startsWithDebit ? 'advances' : 'suppliers',
  });
  return answer === 'suppliers' ? 'supplier' : 'customer';
}

/** Returns the stored parties among `items` by id, with each merged one replaced by the party that it was merged into. */
async function findParties(
  book: Book,
  items: readonly { id: string }[],
): Promise<Map<string, Party>> {
  const parties = await findRecords(book, 'parties', items);
  await book.read(tx =>
    Promise.all(
      [...parties].map(async ([id, { deleted }]) => {
        const target = deleted && (await findMergeTarget(tx, id));
        if (target) parties.set(id, target);
      }),
    ),
  );
  return parties;
}

/** Matches the file's names to the book's parties, and gives each other name a type and an id. */
export async function resolveParties(
  reading: Reading,
  book: Book,
  movements: readonly Movement[],
): Promise<FileParty[]> {
  const byName = groupBy(
    movements.filter(({ party }) => party),
    ({ party }) => getPartyKey(party?.name ?? ''),
  );
  const groups = [...byName.values()]
    .flatMap(splitByRowType)
    .flatMap(own => splitNamesakes(reading, own));
  const findMatch = await createMatcher(reading, groups);
  const resolved = new Map<NameGroup, Omit<FileParty, 'movements'>>();
  let pending: { group: NameGroup; candidates: KnownParty[] }[] = [];
  await forEachInSteps(groups, reading.pause, group => {
    const { match, candidates } = findMatch(group);
    if (match) resolved.set(group, { ...match, isNew: false });
    else pending.push({ group, candidates });
  });

  const creditorType = chooseCreditorType(
    reading,
    pending.map(({ group }) => group),
  );
  // An id may belong to a party that was imported and then renamed or merged, which is the same party, or deleted, which is not.
  for (let generation = 0; pending.length > 0; generation++) {
    const attempts = pending.map(item => {
      const type = isUntypedCreditor(item.group)
        ? creditorType
        : (findStatedType(item.group) ?? 'customer');
      return { ...item, type, id: derivePartyId(item.group, type, generation) };
    });
    const records = await findParties(book, attempts);
    pending = attempts.filter(({ group, candidates, type, id }) => {
      const record = records.get(id);
      if (record?.deleted || candidates.some(candidate => candidate.id === id))
        return true;
      resolved.set(group, {
        id: record?.id ?? id,
        type: record?.type ?? type,
        name: record?.name ?? group.name,
        phone: group.phone,
        isNew: !record,
      });
      return false;
    });
  }

  const parties = new Map<string, FileParty>();
  for (const group of groups) {
    const party = resolved.get(group);
    if (party)
      parties.set(party.id, {
        ...party,
        movements:
          parties.get(party.id)?.movements.concat(group.movements) ??
          group.movements,
      });
  }
  return [...parties.values()];
}
