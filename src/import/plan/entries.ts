import { moneyDirection } from '../../domain/ledger/postings';
import {
  type EntryInput,
  MAX_REFERENCE,
  MAX_NOTE,
  type Reason,
} from '../../domain/records';
import { MAIN_CASH_ID } from '../../domain/records/builtIns';
import { truncateText } from '../../utils/text';
import { ACTIONS, isOwnMoney } from '../cells/actions';
import { getCellKey } from '../cells/words';
import type { Movement } from '../movements/movement';
import type { KnownParty } from '../reading';
import type { CatalogMapper } from './catalog';
import { deriveId } from './ids';

const OTHER_CATEGORY_ID = 'other';

function joinNote(...parts: (string | false)[]): string {
  return truncateText(parts.filter(Boolean).join(' · '), MAX_NOTE);
}

/** Chooses the reason under which the entry moves money only if the row's type says that money moved. */
function getReason(
  { action }: Movement,
  kind: 'credit' | 'payment',
): Reason | undefined {
  const { movesMoney, reason } = action ? ACTIONS[action] : {};
  if (kind === 'credit') return movesMoney ? (reason ?? 'refund') : undefined;
  return movesMoney === false ? (reason ?? 'return') : undefined;
}

/** Turns movements into entries whose ids follow from their content and their occurrence in the file. */
export class EntryBuilder {
  readonly entries: EntryInput[] = [];
  private readonly occurrences = new Map<string, number>();

  constructor(private readonly catalog: CatalogMapper) {}

  addPartyMovement(movement: Movement, party: KnownParty): void {
    const { row, date, signedMinor, paidMinor = 0, action } = movement;
    const kind =
      signedMinor > 0 === (party.type === 'customer') ? 'credit' : 'payment';
    const reason = getReason(movement, kind);
    const amountMinor = Math.abs(signedMinor);
    const isPaidWithBill = kind === 'credit' && !reason && paidMinor > 0;
    const movesMoney =
      isPaidWithBill ||
      moneyDirection({ kind, reason, partyType: party.type }) !== 0;
    const number = truncateText(row.billNumber, MAX_REFERENCE);
    const entry: EntryInput = {
      // A numbered bill stays the same bill when a later export changes its amount.
      id: this.takeId(
        party.id,
        row.date,
        number
          ? `${Math.sign(signedMinor)}#${number}`
          : `${signedMinor} ${row.note.toLowerCase()}`,
      ),
      kind,
      amountMinor,
      date,
      partyId: party.id,
      accountId: movesMoney
        ? this.catalog.getAccountId(movement.account)
        : MAIN_CASH_ID,
      note: joinNote(
        (!action ||
          action === 'adjustment' ||
          reason !== ACTIONS[action].reason) &&
          row.typeText,
        row.note,
      ),
    };
    if (reason) entry.reason = reason;
    if (number) entry[kind === 'credit' ? 'billNumber' : 'reference'] = number;
    if (isPaidWithBill) entry.paidNowMinor = paidMinor;
    if (kind === 'credit' && row.dueDate)
      entry.dueDate = row.dueDate < date ? date : row.dueDate;
    this.entries.push(entry);
    if (paidMinor > 0 && !isPaidWithBill)
      this.addPartyMovement(
        {
          ...movement,
          action: 'payment',
          signedMinor: -Math.sign(signedMinor) * paidMinor,
          paidMinor: 0,
        },
        party,
      );
  }

  addCashMovement({
    row,
    date,
    signedMinor,
    action,
    account,
    toAccount,
  }: Movement): void {
    const isExpense =
      signedMinor < 0 && (action === 'expense' || row.category !== '');
    const categoryId = isExpense
      ? this.catalog.getCategoryId(row.category)
      : undefined;
    const entry: EntryInput = {
      id: this.takeId(
        getCellKey(account),
        row.date,
        signedMinor,
        row.note.toLowerCase(),
      ),
      kind: toAccount
        ? 'transfer'
        : isExpense
          ? 'expense'
          : signedMinor > 0
            ? 'cash_in'
            : 'cash_out',
      amountMinor: Math.abs(signedMinor),
      date,
      accountId: this.catalog.getAccountId(account),
      note: joinNote(row.note, !categoryId && row.category),
    };
    if (isExpense) entry.categoryId = categoryId ?? OTHER_CATEGORY_ID;
    if (
      !isExpense &&
      !toAccount &&
      [row.typeText, row.details].some(isOwnMoney)
    )
      entry.reason = 'owner';
    if (toAccount) entry.toAccountId = this.catalog.getAccountId(toAccount);
    if (entry.toAccountId !== entry.accountId && entry.amountMinor > 0)
      this.entries.push(entry);
  }

  private takeId(...content: (string | number | undefined)[]): string {
    const firstId = deriveId('entry', ...content);
    const occurrence = this.occurrences.get(firstId) ?? 0;
    this.occurrences.set(firstId, occurrence + 1);
    return occurrence === 0 ? firstId : `${firstId}-${occurrence}`;
  }
}
