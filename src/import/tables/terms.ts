import { memoizeByText } from '../../utils/memoize';
import {
  matchWhole,
  matchWords,
  normalizeWords,
  type Vocabulary,
} from '../cells/words';

const MONEY_TERMS = [
  'amount',
  'debit',
  'credit',
  'gave',
  'got',
  'sale',
  'creditSale',
  'purchase',
  'received',
  'paid',
  'payment',
  'in',
  'out',
  'expense',
  'discount',
  'receivable',
  'payable',
  'advance',
  'due',
  'balance',
  'opening',
  'openingCredit',
] as const;

/** What a heading says. Its role depends on the table: `received` is money in, or the part of a bill that was paid. */
export type Term =
  | (typeof MONEY_TERMS)[number]
  | 'date'
  | 'dueDate'
  | 'name'
  | 'phone'
  | 'partyType'
  | 'details'
  | 'note'
  | 'item'
  | 'billNumber'
  | 'type'
  | 'status'
  | 'category'
  | 'account'
  | 'mode'
  | 'currency'
  | 'unused';

const NUMBER = '(?:no|num|number|id|नं|नंबर|संख्या)';
const BILL =
  '(?:bill|invoice|inv|vch|voucher|receipt|doc|document|बिल|रसीद|पर्ची)';
const PARTY =
  '(?:party|partys|parties|customers?|cust|clients?|suppliers?|vendors?|debtors?|creditors?|buyer|grahak|ग्राहक|पार्टी|सप्लायर|व्यापारी)';
const OPENING =
  '(?:opening|op|previous|prev|old|b f|शुरुआती|प्रारंभिक|पिछल[ाीे]|पुरान[ाीे])';
const BALANCE = '(?:closing|balance|bal|outstanding|pending)';

/** The first match wins. Of two columns with one term, the one that matches the earlier rule is used. */
const HEADINGS: Vocabulary<Term> = [
  [
    'unused',
    matchWhole(
      `(?:s|sr|sl|si|serial|क्र|क्रम) ?(?:${NUMBER}|n|सं|स)?|no|id|क्रमांक|time|समय|year|age|(?:sub|item) ?total`,
    ),
  ],
  [
    'amount',
    matchWords('(?:total|amount) (?:with|incl|including|after) (?:tax|gst)'),
  ],
  [
    'unused',
    matchWords(
      'e ?mail|gstin|[csi]?gst|pan|tax|taxable|tds|tcs|vat|cess|hsn|limit|not (?:yet )?due|days|terms|period|rate|price|round|pin ?code',
      `(?:entry|entered|created|added|updated|received|paid) by|modified|sales ?(?:person|man)|(?:order|po|way bill) (?:date|${NUMBER})`,
      `(?:${PARTY}|account|a c) (?:id|code)|(?:account|a c) ${NUMBER}|(?:contact|invoice|bill) id|shipping|fax|state|country|qty|quantity|unit|मात्रा|दर|भाव`,
    ),
  ],
  [
    'dueDate',
    matchWords(
      'due (?:date|dt|on|by)|(?:collection|promised?|reminder) date|भुगतान की तारीख|देय (?:तिथि|तारीख)',
    ),
  ],
  [
    'date',
    matchWhole(
      `(?:(?:${BILL}|txn|tran|transaction|entry) )?(?:date|dated|dt)|तारीख|दिनांक|तिथि|मिति|taa?ri?e*kh|dinank`,
    ),
  ],
  [
    'date',
    matchWords('date|dt|datetime|timestamp|created (?:at|on)|तारीख|दिनांक'),
  ],
  ['phone', matchWords('mobile|mob|cell|whats ?app|मोबाइल|मोबाईल|मो')],
  ['phone', matchWords(`phone|ph|tel|telephone|contact ${NUMBER}|फोन`)],
  [
    'partyType',
    matchWords(
      `(?:${PARTY}|contact) (?:type|group|category|का प्रकार)|group|under`,
    ),
  ],
  ['status', matchWords('status|cancell?ed|स्थिति')],
  ['currency', matchWhole('currency(?: code)?')],
  [
    'mode',
    matchWords(
      'mode|method|payment (?:type|account)|paid (?:through|via|from)|deposit to|wallet|माध्यम',
    ),
  ],
  [
    'category',
    matchWords('category|head|expense (?:type|account|name)|श्रेणी|मद'),
  ],
  [
    'type',
    matchWords(
      'type|प्रकार|dr cr|cr dr|d c|debit credit|credit debit|in out|gave got|income expense',
    ),
  ],
  ['billNumber', matchWords(`${BILL} (?:no|num|number|नं|नंबर|संख्या)`)],
  [
    'billNumber',
    matchWords(
      `ref|reference|utr|(?:chq|cheque|txn|transaction|payment|note) ${NUMBER}|संदर्भ|रेफरेंस`,
    ),
  ],
  ['type', matchWhole('transactions?|txn|voucher|entry|kind|लेन ?देन')],
  ['item', matchWords('items?|products?|goods|सामान|वस्तु|माल')],
  [
    'name',
    matchWhole(
      `(?:${PARTY} ?)+(?:(?:का )?(?:name|naam|नाम))?|display name|name of (?:the )?${PARTY}`,
    ),
  ],
  [
    'name',
    matchWhole(
      'names?|naam|नाम|नाव|(?:ledger|account|a c|contact)s? name|ledger|person|खातेदार|paid to|received from|payee',
    ),
  ],
  ['account', matchWhole('accounts?|a c|bank (?:name|account)|खाता|khata')],
  ['name', matchWords('name|naam|नाम')],
  ['discount', matchWords('discounts?|disc|returns?|returned|छूट|वापसी')],
  ['openingCredit', matchWords(`${OPENING} (?:.* )?(?:cr|credit)`)],
  ['opening', matchWords(OPENING)],
  ['balance', matchWords('receivable payable|running')],
  [
    'receivable',
    matchWords(
      `receivables?|to (?:receive|collect|get)|(?:youll|will) (?:get|receive)|owes?(?: me| you)|they owe|len[ae]|लेना|लेने|लेनदारी|${BALANCE} (?:dr|debit)|(?:dr|debit) ${BALANCE}`,
    ),
  ],
  [
    'payable',
    matchWords(
      `payables?|to (?:pay|give)|(?:youll|will) (?:give|pay)|(?:i|we|you) owe|den[ae]|देना|देने|देनदारी|${BALANCE} (?:cr|credit)|(?:cr|credit) ${BALANCE}`,
    ),
  ],
  [
    'advance',
    matchWords('advances?|adv|(?:unused|available) credits?|एडवांस|अग्रिम|पेशगी'),
  ],
  [
    'balance',
    matchWords(
      'closing|(?:net|current|final|total) (?:balance|bal)|आखिरी बाकी',
    ),
  ],
  [
    'due',
    matchWords('(?:total|net) (?:dues?|outstanding|pending)|कुल (?:बकाया|बाकी)'),
  ],
  [
    'due',
    matchWords(
      'dues?|out ?standing|o s|pending|unpaid|remaining|owed|owes|bakaya|बकाया',
    ),
  ],
  ['balance', matchWhole('balance|bal')],
  ['balance', matchWords('balance|bal|in hand|baa?ki|बाकी|शेष|बैलेंस')],
  ['payment', matchWords('received paid|paid received')],
  [
    'in',
    matchWords(
      '(?:cash|money|amount|total|payment|paid) in$|^in$|^in amount|cashin|inflow|income|deposits?|aa?ya|आया|आय|आमद|आमदनी|आवक',
    ),
  ],
  [
    'out',
    matchWords(
      'out|cashout|outflow|withdrawals?|withdrawn?|gaya|गया|जावक|निकासी',
    ),
  ],
  [
    'expense',
    matchWords(
      'expenses?|expences?|exp|expenditure|spent|cost|kharcha?|खर्च|खर्चा|व्यय',
    ),
  ],
  ['creditSale', matchWords('(?:credit|udhaa?r) sales?|उधार बिक्री')],
  [
    'gave',
    matchWords('gave|given|udhaa?ri?|diya|diye|दिया|दिए|दिये|उधार|उधारी'),
  ],
  ['got', matchWords('got|mila|liya|मिला|मिले|लिया|लिए')],
  ['debit', matchWords('debits?|dr|नामे')],
  ['credit', matchWords('credits?|cr')],
  [
    'received',
    matchWords(
      'received|recieved|recd|rcvd|receipts?|collection|collected|jama|जमा|प्राप्त|प्राप्ति|वसूली',
    ),
  ],
  ['paid', matchWords('paid|चुकाया')],
  ['payment', matchWords('payments?|भुगतान')],
  ['sale', matchWords('sales?|sold|invoiced|billed|bikri|बिक्री')],
  ['purchase', matchWords('purchases?|bought|खरीद|खरीदा')],
  [
    'amount',
    matchWords(
      `(?:grand|gross|net|${BILL}) (?:total|amount|amt|value)|total (?:amount|amt)|कुल (?:रकम|राशि)`,
    ),
  ],
  ['amount', matchWhole('total|कुल')],
  ['amount', matchWhole('amount|amt')],
  [
    'amount',
    matchWords('amount|amt|total|value|rakam|rupees|^rs|^inr|रकम|राशि|रुपये|रुपए'),
  ],
  ['billNumber', matchWhole(BILL)],
  [
    'name',
    matchWhole(
      `${PARTY} (?:details?|account|a c)|sundry ${PARTY}|company|firm|shop|दुकान`,
    ),
  ],
  ['details', matchWords('particulars?|details?|vivaran|विवरण|ब्योरा|ब्यौरा')],
  [
    'note',
    matchWords(
      'notes?|remarks?|narration|description|desc|comments?|memo|purpose|reason|नोट|टिप्पणी',
    ),
  ],
  ['unused', matchWords('address|city|village|area|पता|गांव')],
];

export interface HeadingMatch {
  term: Term;
  /** The index of the matching rule. */
  rank: number;
}

const MAX_HEADING_WORDS = 6;

export const matchHeading = memoizeByText(
  (heading): HeadingMatch | undefined => {
    const words = normalizeWords(
      heading
        .replace(/(\w) ?#/, '$1 no')
        .replace(/^\p{Sc}$/u, 'amount')
        .replace(/ in \p{Sc}/u, ''),
    ).replace(/(?:(?<=amount|balance) in)? (?:rs|inr|rupees|[bf]cy|रु)$/, '');
    if (words.split(' ').length > MAX_HEADING_WORDS) return undefined;
    const rank = HEADINGS.findIndex(([, pattern]) => pattern.test(words));
    const term = HEADINGS[rank]?.[0];
    return term && { term, rank };
  },
);

export function isMoneyTerm(term: Term | undefined): boolean {
  return MONEY_TERMS.some(moneyTerm => moneyTerm === term);
}

/** Whether a column with `term` says whom or what a row is about. */
export function isSubjectTerm(term: Term | undefined): boolean {
  return (
    term === 'date' ||
    term === 'name' ||
    term === 'details' ||
    term === 'account'
  );
}
