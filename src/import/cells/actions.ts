import type { AccountKind, PartyType, Reason } from '../../domain/records';
import type { Side } from './amounts';
import { MONTH_NAMES } from './dates';
import { createLookup, matchWhole, matchWords, normalizeWords } from './words';

interface ActionRule {
  /** The effect on a party. `settles` lowers the balance of either party type. */
  side?: Side | 'settles';
  /** The effect on an account, where the row is read as a cashbook row. */
  cashSign?: 1 | -1;
  /** Whether money moves when the row is a party's entry. */
  movesMoney?: boolean;
  partyType?: PartyType;
  reason?: Reason;
}

const RULES = {
  sale: { side: 1, cashSign: 1, movesMoney: false, partyType: 'customer' },
  purchase: {
    side: -1,
    cashSign: -1,
    movesMoney: false,
    partyType: 'supplier',
  },
  bill: { movesMoney: false },
  paymentIn: { side: -1, cashSign: 1, movesMoney: true },
  paymentOut: { side: 1, cashSign: -1, movesMoney: true },
  payment: { side: 'settles', cashSign: -1, movesMoney: true },
  saleReturn: { side: -1, cashSign: -1, movesMoney: false, reason: 'return' },
  purchaseReturn: { side: 1, cashSign: 1, movesMoney: false, reason: 'return' },
  return: { side: 'settles', movesMoney: false, reason: 'return' },
  discount: { side: 'settles', movesMoney: false, reason: 'discount' },
  writeOff: { side: 'settles', movesMoney: false, reason: 'write_off' },
  adjustment: { movesMoney: false, reason: 'discount' },
  loan: { movesMoney: true, reason: 'loan' },
  refund: { movesMoney: true, reason: 'refund' },
  openBill: { movesMoney: false },
  opening: { movesMoney: false, reason: 'opening' },
  gave: { side: 1, cashSign: -1 },
  debit: { side: 1 },
  credit: { side: -1 },
  moneyIn: { side: -1, cashSign: 1, movesMoney: true },
  moneyOut: { side: 1, cashSign: -1, movesMoney: true },
  expense: { side: 1, cashSign: -1, movesMoney: true },
  transfer: { movesMoney: true },
  skip: {},
} satisfies Record<string, ActionRule>;

/** What a row's type says happened. */
export type Action = keyof typeof RULES;
export const ACTIONS: Record<Action, ActionRule> = RULES;

const VOID_WORDS =
  '(?<!not )cancell?ed|void(?:ed)?|deleted|(?<!demand |bank )draft|failed|rejected|estimates?|quotations?|quote|pro ?forma|रद्द|कैंसिल|अनुमान|कोटेशन';

export const findStatus = createLookup<'void' | 'paid' | 'partial' | 'unpaid'>([
  ['void', matchWords(VOID_WORDS)],
  [
    'paid',
    matchWhole(
      '(?:fully )?paid|paid (?:by|via|in full|in cash).*|closed|settled|cleared|received|चुकता|जमा',
    ),
  ],
  ['partial', matchWords('partial(?:ly)?|partly|part')],
  [
    'unpaid',
    matchWords(
      'un ?paid|not|^no?$|false|pending|(?:over)?due|outstanding|open|sent|credit|udhaa?r|baa?ki|नहीं|उधार|बाकी|बकाया',
    ),
  ],
]);

const OWN_MONEY_PATTERN = matchWords(
  'owners (?:money|capital|drawings?)|मालिक ने पैसा',
);

/** Whether `text` says that the owner put money in or took it out. */
export function isOwnMoney(text = ''): boolean {
  return OWN_MONEY_PATTERN.test(normalizeWords(text));
}

const NEGATIVE_OPENING_PATTERN = matchWords('advance|owed|एडवांस|देनदारी');

/** Whether the type of an opening balance says that it is an advance, or an account's debt. */
export function isNegativeOpening(text: string): boolean {
  return NEGATIVE_OPENING_PATTERN.test(normalizeWords(text));
}

export const findAction = createLookup<Action>([
  [
    'skip',
    matchWords(
      VOID_WORDS,
      'orders?|challan|(?:delivery|receipt) note|stock journal|memorandum',
    ),
  ],
  ['opening', matchWords('opening|beginning|opbl|शुरुआती')],
  [
    'saleReturn',
    matchWords(
      'sales? returns?|credit (?:note|memo)|cr note|crnt|slrt|^cn$|बिक्री वापसी',
    ),
  ],
  [
    'purchaseReturn',
    matchWords(
      'purchases? returns?|debit note|dr note|drnt|prrt|^dn$|खरीद वापसी',
    ),
  ],
  ['refund', matchWords('refund|पैसे लौटाए|पैसे वापस मिले')],
  ['return', matchWords('return(?:ed|s)?|वापसी|वापस')],
  ['discount', matchWords('discount|छूट')],
  ['writeOff', matchWords('writ(?:e|ten) off|bad debts?|waived|बट्टे खाते|माफ')],
  ['loan', matchWords('loan|नकद उधार')],
  [
    'paymentOut',
    matchWords('payments? (?:out|made|given)|(?:vendor|supplier) payment|pymt'),
  ],
  [
    'paymentIn',
    matchWords(
      'payment in|customer payment|receipts?|rcpt|received|recd|rcvd|got|taken|liya|लिया|jama|mila|जमा|मिला|मिले|प्राप्त',
    ),
  ],
  ['payment', matchWords('payments?|paid|भुगतान|चुकाया')],
  ['purchase', matchWords('purchases?|purc|pur|supi|bought|खरीद|खरीदा')],
  ['sale', matchWords('sales?|supo|sold|bikri|बिक्री')],
  ['bill', matchWords('invoice|inv|bill|बिल')],
  ['expense', matchWords('expenses?|kharcha?|खर्च|खर्चा|व्यय')],
  [
    'moneyIn',
    matchWhole(
      '(?:cash |money )?in|(?:other )?income|deposit|(?:पैसा )?आया|आय|आमदनी',
    ),
  ],
  ['moneyOut', matchWhole('(?:cash |money )?out|withdraw(?:al)?|(?:पैसा )?गया')],
  ['transfer', matchWhole('transfer|contra|cntr|ट्रांसफर')],
  ['adjustment', matchWords('journal|jrnl|jv|adjustment')],
  ['gave', matchWords('gave|given|udhaa?r|diya|उधार|दिया|दिए')],
  ['debit', matchWhole('debit|dr|db|d|नामे')],
  ['credit', matchWhole('credit|cr|c')],
]);

export const findAccountKind = createLookup<AccountKind>([
  [
    'cash',
    matchWhole(
      '(?:petty )?cash(?: in hand| a c| account| sales?| customer)?|walk in(?: customer)?|na[kg]ad|नकद|नगद|कैश|रोकड',
    ),
  ],
  [
    'upi',
    matchWords(
      'upi|online|g ?pay|google pay|phone ?pe|paytm|bhim|ऑनलाइन|यूपीआई',
    ),
  ],
  ['card', matchWords('card|कार्ड')],
  ['bank', matchWords('bank|cheque|chq|neft|rtgs|imps|बैंक|चेक')],
]);

const BALANCE = '(?:balance|bal|cash|बाकी|शेष|बकाया|बैलेंस)';
const TOTAL =
  '(?:(?:grand|sub|net|page|day|daily|monthly|current) ?)?totals?|कुल|योग|जोड|टोटल|महायोग';
const LABEL_FILLER = `(?:to|by|rs|inr|as|on|at|of|for|the|today|dr|cr|amount|\\d+|${MONTH_NAMES.join('|')})`;
const TOTAL_FILLER = `(?:${BALANCE}|in|out|dues?|outstanding|receivables?|payables?|debit|credit|entries|month|योग|जोड|रकम|राशि)`;
const matchLabel = (...alternatives: string[]): RegExp =>
  matchWhole(
    `(?:${LABEL_FILLER} )*(?:${alternatives.join('|')})(?: ${LABEL_FILLER})*`,
  );

/** `possibleTotal` also matches a name such as `Total Gas Agency`, so the row's figures decide. */
export type RowLabel = 'opening' | 'closing' | 'total' | 'possibleTotal';

export const findRowLabel = createLookup<RowLabel>([
  [
    'opening',
    matchLabel(
      `(?:receivable |payable )?(?:opening|op|beginning|previous|prev|old|pichh?l[aie]|puran[aie]|शुरुआती|प्रारंभिक|पिछल[ाीे]|पुरान[ाीे]) (?:${BALANCE}|advance|due|baa?ki|एडवांस)(?: balance| b [fd])?`,
      `opening|(?:${BALANCE} )?(?:b [fd]|bf|b fwd|brought (?:forward|down))|balance forward`,
    ),
  ],
  [
    'closing',
    matchLabel(
      `(?:closing|cl|final|net|ending|current|debit|credit|आखिरी|अंतिम) ${BALANCE}(?: balance| c [fd])?|closing|balance(?: due)?|cash in hand|शेष|बाकी`,
      `(?:${BALANCE} )?(?:c [fd]|cf|carried (?:forward|down|over))`,
    ),
  ],
  [
    'total',
    matchLabel(`(?:${TOTAL})(?: ${TOTAL_FILLER})*`, 'totals? [bc] [fdo]'),
  ],
  ['possibleTotal', matchWords(TOTAL)],
]);
