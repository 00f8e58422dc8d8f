import type { PartyType } from '../../domain/records';
import { looksLikeAmount } from '../cells/amounts';
import { MONTH_NAMES } from '../cells/dates';
import {
  createLookup,
  matchWhole,
  matchWords,
  normalizeWords,
} from '../cells/words';
import type { Table } from './findTables';
import { isMoneyTerm, matchHeading, type Term } from './terms';

const CUSTOMER_WORDS = matchWords(
  'customers?|clients?|debtors?|buyers?|receivables?|sales?|to (?:receive|collect|get)|len[ae]|लेना|लेने|grahak|ग्राहक|ग्राहकों|बिक्री',
);
const SUPPLIER_WORDS = matchWords(
  'suppliers?|vendors?|creditors?|payables?|purchases?|to (?:pay|give)|den[ae]|देना|देने|सप्लायर|सप्लायरों|व्यापारी|खरीद',
);

/** Returns the party type of the first text that names exactly one. */
export function findPartyType(texts: readonly string[]): PartyType | undefined {
  for (const words of texts.map(normalizeWords)) {
    const isCustomer = CUSTOMER_WORDS.test(words);
    if (isCustomer !== SUPPLIER_WORDS.test(words))
      return isCustomer ? 'customer' : 'supplier';
  }
  return undefined;
}

const REPORT_WORD = matchWhole(
  'ledgers?|accounts?|a c|statements?|reports?|summary|list|register|book|sheet ?\\d*|table ?\\d*|page|data|export(?:ed)?|copy|untitled',
  'party|parties|customers?|clients?|suppliers?|vendors?|sundry|debtors?|creditors?|receivables?|payables?|sales?|purchases?',
  'bills?|invoices?|amount|outstandings?|balances?|transactions?|entries|vouchers?|details?|history|group|ag(?:e)?ing|wise|khata|hisaa?b|udhaa?ri?|dues?|pending',
  'expenses?|cash(?:book)?|day|खर्च|रोकड|name|pay|give|receive|collect|get|[ld]en[ae]|hai|नाम|लेना|लेने|देना|देने|हैं?',
  'all|my|of|for|from|to|as|on|at|the|and|period|date|fy|csv|xlsx?|txt|[\\d ]*',
  'स्टेटमेंट|उधार|बकाया|बाकी|बिल|तक|खाता|हिसाब|बही|सूची|सभी|का|की|ग्राहक|ग्राहकों|सप्लायर|सप्लायरों|बिक्री|खरीद',
  ...MONTH_NAMES,
);

const REPORT_PHRASES = /\b(?:open bills|up to)\b/gi;

/** Whether `text` has only the words of a report's title, and so names nobody. */
export const isReportTitle = (text: string): boolean =>
  normalizeWords(text)
    .replace(REPORT_PHRASES, '')
    .split(' ')
    .every(part => REPORT_WORD.test(part));

/** The table's titles from the nearest to the farthest, then the sheet's name and the file's. */
export function listTitles(table: Table, fileName: string): string[] {
  return [
    ...table.titleRows.flat().reverse(),
    table.sheet.name,
    fileName,
  ].filter(Boolean);
}

/** Reads report titles only, so that a shop called `Gupta Suppliers` decides nothing. */
export function findTitlePartyType(
  table: Table,
  fileName: string,
): PartyType | undefined {
  const labels = listTitles(table, '').flatMap(title =>
    /: ?\D{0,4}\d/.test(title) ? [] : title.split(':'),
  );
  const figureLabels = listTitleFigures(table).map(({ label }) => label);
  return findPartyType([
    ...labels.filter(
      label => isReportTitle(label) && !figureLabels.includes(label),
    ),
    isReportTitle(fileName)
      ? fileName
      : (normalizeWords(fileName).split(' ')[0] ?? ''),
  ]);
}

export type Topic = 'cash' | 'expenses' | 'journal' | 'ledger' | 'outstanding';

export const findTopic = createLookup<Topic>([
  [
    'cash',
    matchWords(
      'cash ?(?:book|flow|in hand|account|a c|register)|petty cash|^(?:ledger |account )?cash$|bank (?:book|statement|account$|a c$)|^(?!.*(?:near|opp|behind|road)).*bank$|pass ?book|ifsc|^(?:account|a c) (?:no|number)|rokad|galla|रोकड|गल्ला',
    ),
  ],
  ['expenses', matchWords('expenses?|expenditure|kharcha?|खर्च|खर्चा')],
  ['journal', matchWords('day ?book|register|journal')],
  [
    'outstanding',
    matchWords(
      'outstandings?|pending|unpaid|receivables?|payables?|open bills|ag(?:e)?ing|बाकी बिल|बकाया',
    ),
  ],
  [
    'ledger',
    matchWords(
      'ledger|(?:party|customer|supplier|vendor) (?:statement|name)|khata|खाता',
    ),
  ],
]);

const AGE_HEADING = matchWhole(
  'age(?: in)? days|overdue(?: by)? days|days overdue|कितने दिन',
);

/** Only a list of unpaid bills gives each row's age. */
export function findHeadingTopic(
  headings: readonly string[],
): Topic | undefined {
  return headings.some(heading => AGE_HEADING.test(normalizeWords(heading)))
    ? 'outstanding'
    : undefined;
}

/** Drops the report words around a name: `Statement of Ramesh Tea Stall 2027` gives `Ramesh Tea Stall`. */
function trimReportWords(text: string): string {
  const words = text.replace(REPORT_PHRASES, '').split(' ');
  const isName = words.map(word => !isReportTitle(word));
  if (!isName.includes(true)) return '';
  const end = isName.lastIndexOf(true) + 1;
  // A short number directly after a name is part of it, as in `Flat 12`.
  const hasNumber = /^\d{1,3}$/.test(words[end] ?? '');
  return words
    .slice(isName.indexOf(true), hasNumber ? end + 1 : end)
    .join(' ')
    .replace(/['’]s$/, '');
}

const NAME_LABEL = matchWhole(
  '(?:party|customer|supplier|vendor|client|account|ledger|a c)(?: name| account| ledger| statement)?',
  'name|to|statement|नाम|खाता|स्टेटमेंट|(?:ग्राहक|पार्टी|सप्लायर)(?: का नाम)?',
);

function findLabelledName({ titleRows }: Table): string | undefined {
  for (const [rowIndex, row] of titleRows.entries()) {
    const parts = row
      .flatMap(cell => cell.split(/ ?:-? ?(.*)/))
      .filter(Boolean);
    const name = parts.find(
      (part, index) =>
        NAME_LABEL.test(normalizeWords(parts[index - 1] ?? '')) &&
        !isReportTitle(part),
    );
    const [first = ''] = parts;
    const phrase =
      /^(?:ledger|statement|account)(?: of accounts?)? (?:of|for|-) (.+)/i.exec(
        first,
      )?.[1];
    if (name || (phrase && !isReportTitle(phrase))) return name ?? phrase;
    if (normalizeWords(first) === 'ledger account' && rowIndex > 1)
      return titleRows[rowIndex - 1]?.find(Boolean);
    if (normalizeWords(first) === 'to')
      return titleRows[rowIndex + 1]?.find(Boolean);
  }
  return undefined;
}

export interface LedgerName {
  name: string;
  isGuess: boolean;
}

/** Finds whose ledger a table without a name column is. `tables` are all the tables with its layout. */
export function findLedgerName(
  table: Table,
  tables: readonly Table[],
  fileName: string,
): LedgerName {
  const labelled = findLabelledName(table);
  if (labelled) return { name: labelled, isGuess: isReportTitle(labelled) };
  const titles = table.titleRows
    .map(row => row.find(Boolean) ?? '')
    .filter(title => !title.includes(':'))
    .map(trimReportWords)
    .filter(Boolean);
  const sharesSheet = tables.some(
    other => other !== table && other.sheet === table.sheet,
  );
  const sheetName = trimReportWords(table.sheet.name);
  if (sheetName && !(sharesSheet && titles.length > 0))
    return {
      name: sheetName,
      isGuess: tables.length === 1 && !titles.includes(sheetName),
    };
  const nameInFileName = trimReportWords(
    fileName.replace(/\.\w+$|\d+-\d+-\d+|\(\d+\)/g, '').replace(/[-_ ]+/g, ' '),
  );
  return { name: titles.at(-1) ?? nameInFileName, isGuess: true };
}

export interface TitleFigure {
  label: string;
  term: Term;
  cell: string;
}

/** Lists figures above the header, such as `To Pay: 4200`. The value follows its label, or is beside or below it. */
export function listTitleFigures({ titleRows }: Table): TitleFigure[] {
  return titleRows.flatMap((row, rowIndex) =>
    row.flatMap((text, index) => {
      const [label = '', inline] = text.split(/ ?[:=] ?/);
      const term = looksLikeAmount(label)
        ? undefined
        : matchHeading(label)?.term;
      const cell = [
        inline,
        row.slice(index + 1).find(Boolean),
        titleRows[rowIndex + 1]?.[index],
      ].find(value => value && looksLikeAmount(value));
      return term && isMoneyTerm(term) && cell ? { label, term, cell } : [];
    }),
  );
}
