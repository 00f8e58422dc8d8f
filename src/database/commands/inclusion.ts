import { partyEffectMinor } from '../../domain/ledger/postings';
import { refuse } from '../../domain/records/refusal';
import { getAccountOpening } from '../queries/accountOpenings';
import {
  getStatedDay,
  type InclusionQuestion,
  listPartyOpenings,
} from '../queries/inclusion';
import type { Transaction } from '../transaction';
import { setAccountOpening } from './accountOpenings';
import { moveToBin } from './bin';
import { includeInCount } from './drawer';
import { saveEntry } from './entries';

async function includeInPartyOpening(
  tx: Transaction,
  { ownerId, date, effectMinor }: InclusionQuestion,
): Promise<unknown> {
  const opening =
    (await listPartyOpenings(tx, ownerId)).find(
      entry => getStatedDay(entry) === date,
    ) ?? refuse('record', 'notFound');
  const signedMinor = partyEffectMinor(opening) - effectMinor;
  if (signedMinor === 0) return moveToBin(tx, 'entries', opening.id);
  return saveEntry(tx, {
    id: opening.id,
    kind: signedMinor > 0 ? 'credit' : 'payment',
    amountMinor: Math.abs(signedMinor),
  });
}

async function includeInAccountOpening(
  tx: Transaction,
  { ownerId, effectMinor }: InclusionQuestion,
): Promise<unknown> {
  const { amountMinor } = await getAccountOpening(tx, ownerId);
  return setAccountOpening(tx, ownerId, {
    amountMinor: amountMinor - effectMinor,
  });
}

function includeInDifference(
  tx: Transaction,
  { ownerId, date, effectMinor }: InclusionQuestion,
): Promise<unknown> {
  return includeInCount(tx, { accountId: ownerId, date }, effectMinor);
}

const COMMANDS_BY_FIGURE = {
  partyOpening: includeInPartyOpening,
  accountOpening: includeInAccountOpening,
  difference: includeInDifference,
};

/** Answers Yes: takes the entry's effect out of the figure, so that today's balance stays. Run it in the transaction that saves the entry. */
export async function includeInFigure(
  tx: Transaction,
  question: InclusionQuestion,
): Promise<void> {
  await COMMANDS_BY_FIGURE[question.figure](tx, question);
}
