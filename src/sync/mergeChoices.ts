import type { CatalogJoin, MergeStep } from '../database/syncValues';
import { getSignedMinor } from '../domain/cash/balanceEntries';
import type { PartySummary } from '../domain/ledger/partyList';
import type { Posting } from '../domain/ledger/postings';
import { sumOf } from '../domain/money/amounts';
import type { UnionFigures } from './mergePreview';

export interface Pair<Item> {
  phone: Item;
  cloud: Item;
}

/** `joined` puts two parties' entries in one ledger. What is not kept goes to the bin. */
export type Keep = 'both' | 'joined' | 'cloud' | 'phone';

/** The opening balances that two books have for one account or ledger. One side may have none, and entries instead. */
export interface OpeningPair extends Pair<Posting[]> {
  id: string;
  defaultChoice: Keep;
}

export interface PartyPair extends Pair<PartySummary> {
  /** What to ask about if the two are joined. */
  openings?: OpeningPair;
}

/** What two books seem to hold twice. */
export interface Doubles {
  parties: PartyPair[];
  /** Of accounts. */
  openings: OpeningPair[];
  /** These need no choice: a book does not allow two accounts or categories of one name. */
  catalogJoins: CatalogJoin[];
  union: UnionFigures;
}

/** By the id of a pair's party on the phone, or of an OpeningPair. */
export type Choices = Partial<Record<string, Keep>>;

/** Two people can share a name, so both are kept by default. A customer and a supplier cannot be joined. */
export function getPartyChoice(
  { phone, cloud }: PartyPair,
  choices: Choices,
): Keep {
  const choice = choices[phone.id] ?? 'both';
  return choice === 'joined' && phone.type !== cloud.type ? 'both' : choice;
}

export function getOpeningChoice(pair: OpeningPair, choices: Choices): Keep {
  return choices[pair.id] ?? pair.defaultChoice;
}

export function splitOpenings(
  pair: OpeningPair | undefined,
  choices: Choices,
): { kept: Posting[]; dropped: Posting[] } {
  if (!pair) return { kept: [], dropped: [] };
  switch (getOpeningChoice(pair, choices)) {
    case 'cloud':
      return { kept: pair.cloud, dropped: pair.phone };
    case 'phone':
      return { kept: pair.phone, dropped: pair.cloud };
    default:
      return { kept: [...pair.cloud, ...pair.phone], dropped: [] };
  }
}

function createDeletionStep({ id }: Posting): MergeStep {
  return { bin: 'entries', id };
}

function getPartySteps(pair: PartyPair, choices: Choices): MergeStep[] {
  const { phone, cloud, openings } = pair;
  switch (getPartyChoice(pair, choices)) {
    case 'both':
      return [];
    case 'cloud':
      return [{ bin: 'parties', id: phone.id }];
    case 'phone':
      return [{ bin: 'parties', id: cloud.id }];
    case 'joined':
      return [
        { joinPartyId: phone.id, intoPartyId: cloud.id },
        ...splitOpenings(openings, choices).dropped.map(createDeletionStep),
      ];
  }
}

/** Leaves one entry, with the sum of those kept. The two books' entries may share an id, so the amount is set as well. */
function getAccountOpeningSteps(
  pair: OpeningPair,
  choices: Choices,
): MergeStep[] {
  const { kept, dropped } = splitOpenings(pair, choices);
  const [survivor] = kept;
  const steps = [...kept, ...dropped]
    .filter(({ id }) => id !== survivor?.id)
    .map(createDeletionStep);
  if (survivor)
    steps.push({
      openingAccountId: survivor.accountId,
      amountMinor: sumOf(kept, getSignedMinor),
      date: survivor.date,
    });
  return steps;
}

export function stepsFor(doubles: Doubles, choices: Choices): MergeStep[] {
  return [
    ...doubles.parties.flatMap(pair => getPartySteps(pair, choices)),
    ...doubles.openings.flatMap(pair => getAccountOpeningSteps(pair, choices)),
    ...doubles.catalogJoins,
  ];
}
