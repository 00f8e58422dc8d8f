import { sumOf } from '../../domain/money/amounts';
import { type Column, findTermIndex, getShare, hasTerm } from './columns';
import {
  estimateMagnitude,
  type Evidence,
  hasNamesInDetails,
  mixesBillsAndCash,
  type Shape,
} from './shapes';
import type { Term } from './terms';
import { isMoneyRole, type Role, ROLES_BY_SHAPE } from './roles';

/** Several columns may have one of these roles. Their amounts are added, and their texts joined. */
const REPEATABLE_ROLES: readonly Role[] = [
  'unused',
  'note',
  'type',
  'status',
  'partyType',
  'billNumber',
  'discount',
  'paid',
  'debit',
  'credit',
  'moneyIn',
  'moneyOut',
  'expense',
];

type RoleByTerm = Partial<Record<Term, Role>>;

const COMMON_ROLES: RoleByTerm = {
  date: 'date',
  dueDate: 'dueDate',
  name: 'name',
  phone: 'phone',
  partyType: 'partyType',
  details: 'note',
  note: 'note',
  item: 'note',
  billNumber: 'billNumber',
  type: 'type',
  status: 'status',
  category: 'category',
  account: 'account',
  mode: 'account',
  currency: 'currency',
  amount: 'amount',
  debit: 'debit',
  credit: 'credit',
  opening: 'opening',
  balance: 'balance',
  due: 'balance',
  receivable: 'receivable',
  payable: 'payable',
};

const DAYBOOK_ROLES: RoleByTerm = {
  creditSale: 'debit',
  purchase: 'credit',
  in: 'moneyIn',
  out: 'moneyOut',
  expense: 'expense',
  discount: 'discount',
};

const OTHER_AMOUNT_HEADING = /^(?:others?|अन्य)$/i;

function mapCashTerms({ columns }: Evidence): RoleByTerm {
  const hasDirections = hasTerm(
    columns,
    'in',
    'out',
    'received',
    'paid',
    'debit',
    'credit',
    'expense',
    'sale',
  );
  const isExpenseBill =
    hasTerm(columns, 'amount') && hasTerm(columns, 'payment', 'paid', 'due');
  return {
    name: 'note',
    billNumber: 'note',
    due: 'unused',
    in: 'moneyIn',
    received: 'moneyIn',
    got: 'moneyIn',
    sale: 'moneyIn',
    out: 'moneyOut',
    paid: 'moneyOut',
    payment: 'moneyOut',
    gave: 'moneyOut',
    purchase: mixesBillsAndCash(columns) ? 'unused' : 'moneyOut',
    expense: 'expense',
    debit: hasTerm(columns, 'received') ? 'moneyOut' : 'debit',
    amount: hasDirections || hasTerm(columns, 'payment') ? 'unused' : 'amount',
    balance: isExpenseBill ? 'unused' : 'balance',
  };
}

/** Whether the column holds what is left of each row's own bill, as opposed to a running balance. */
function holdsUnpaidParts(
  { columns, sampleRows }: Evidence,
  term: Term,
): boolean {
  const balanceIndex = findTermIndex(columns, term);
  const paidIndex = findTermIndex(columns, 'received', 'paid', 'payment');
  const billIndexes = columns
    .filter(column => column.term === 'amount')
    .map(({ index }) => index);
  const rows = sampleRows.filter(
    row =>
      row[balanceIndex] &&
      (row[paidIndex] || billIndexes.some(index => row[index])),
  );
  return (
    getShare(rows, row =>
      billIndexes.some(
        index =>
          estimateMagnitude(row[balanceIndex]) <= estimateMagnitude(row[index]),
      ),
    ) > 0.95 &&
    (paidIndex >= 0 || hasTerm(columns, 'name'))
  );
}

function mapPartyTerms(evidence: Evidence, shape: Shape): RoleByTerm {
  const { columns, partyType } = evidence;
  const has = (...terms: Term[]): boolean => hasTerm(columns, ...terms);
  const [raises, lowers]: [Role, Role] =
    partyType === 'supplier' ? ['credit', 'debit'] : ['debit', 'credit'];
  const paidRole = has('received', 'got') ? 'debit' : lowers;
  const detailsAreNames =
    shape === 'entries' ? hasNamesInDetails(evidence) : !has('name');
  const roles: RoleByTerm = {
    gave: 'debit',
    sale: 'debit',
    creditSale: 'debit',
    out: 'debit',
    got: 'credit',
    purchase: 'credit',
    received: 'credit',
    in: 'credit',
    paid: paidRole,
    payment: paidRole,
    openingCredit: 'credit',
    // Opposite Payment, Credit is goods given on credit. Opposite Debit, it is the accountant's credit.
    credit:
      !has('debit', 'gave') && has('payment', 'paid', 'received', 'got')
        ? raises
        : 'credit',
    advance: partyType === 'supplier' ? 'receivable' : 'payable',
    details: detailsAreNames && !has('account') ? 'name' : 'note',
    account: detailsAreNames ? 'name' : has('debit') ? 'note' : 'account',
  };
  if (shape !== 'entries') {
    const hasBalance = has('balance', 'due', 'receivable', 'payable');
    const isBillTotal = hasBalance || has('received', 'paid', 'payment', 'got');
    // Beside an amount and a balance, Advance is the part already paid.
    return {
      ...roles,
      discount: lowers,
      amount: isBillTotal ? raises : 'balance',
      ...(has('amount') && hasBalance && { advance: lowers }),
    };
  }
  if (
    !has('amount') ||
    (has('debit', 'gave') && has('credit', 'got', 'received'))
  )
    return {
      ...roles,
      discount: 'discount',
      amount: 'unused',
      advance: has('due', 'receivable') ? roles.advance : lowers,
    };
  return {
    ...roles,
    received: 'paid',
    paid: 'paid',
    payment: 'paid',
    got: 'paid',
    in: 'paid',
    out: 'paid',
    advance: 'paid',
    sale: 'unused',
    purchase: 'unused',
    debit: 'unused',
    credit: 'unused',
    gave: 'unpaid',
    balance: holdsUnpaidParts(evidence, 'balance') ? 'unpaid' : 'balance',
    due: holdsUnpaidParts(evidence, 'due') ? 'unpaid' : 'balance',
  };
}

/** Of the columns that share a role, returns either the parts or their Total column, so that nothing is added twice. */
function selectAddends(
  { columns, sampleRows }: Evidence,
  candidates: Column[],
): Column[] {
  const total = candidates.find(({ heading }) =>
    /total|cumulative|कुल/i.test(heading),
  );
  const parts = candidates.filter(column => column !== total);
  const row =
    total &&
    sampleRows.find(cells => estimateMagnitude(cells[total.index]) > 0);
  if (!total || !row || parts.length === 0) return candidates;
  const gap =
    estimateMagnitude(row[total.index]) -
    sumOf(parts, ({ index }) => estimateMagnitude(row[index]));
  return gap < 0.005 || hasTerm(columns, 'creditSale') ? parts : [total];
}

function mapTerms(evidence: Evidence, shape: Shape): RoleByTerm {
  if (shape === 'daybook') return DAYBOOK_ROLES;
  return shape === 'cash'
    ? mapCashTerms(evidence)
    : mapPartyTerms(evidence, shape);
}

/** Returns the suggested role of each column. */
export function suggestRoles(evidence: Evidence, shape: Shape): Role[] {
  const roleByTerm = { ...COMMON_ROLES, ...mapTerms(evidence, shape) };
  const getRole = ({ term, heading }: Column): Role => {
    if (shape === 'daybook' && OTHER_AMOUNT_HEADING.test(heading))
      return 'discount';
    const role = term && roleByTerm[term];
    return role && ROLES_BY_SHAPE[shape].includes(role) ? role : 'unused';
  };
  const isEmpty = (column: Column): number =>
    Number(column.samples.length === 0);
  const byPreference = [...evidence.columns].sort(
    (a, b) => isEmpty(a) - isEmpty(b) || a.rank - b.rank,
  );
  return evidence.columns.map(column => {
    const role = getRole(column);
    if (isMoneyRole(role) && REPEATABLE_ROLES.includes(role))
      return selectAddends(
        evidence,
        evidence.columns.filter(other => getRole(other) === role),
      ).includes(column)
        ? role
        : 'unused';
    const isPreferred =
      byPreference.find(other => getRole(other) === role) === column;
    return isPreferred || REPEATABLE_ROLES.includes(role) ? role : 'unused';
  });
}
