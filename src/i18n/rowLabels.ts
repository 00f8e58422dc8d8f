import type { TFunction } from 'i18next';
import type { Catalog } from '../database';
import { movesOf } from '../domain/cash/cashflow';
import type { Posting } from '../domain/ledger/postings';
import { ENTRY_KINDS, PARTY_TYPES, REASONS_BY_KIND } from '../domain/records';
import { FLAG_TAGS, type RowLabels } from '../domain/search/entrySearch';
import { splitWords } from '../domain/search/partyKeys';
import { searchKey } from '../utils/text';
import { kindName, nameOf, reasonName } from './bookWords';

type EntryType = Pick<Posting, 'kind' | 'reason' | 'partyType'>;

const getTypeKey = ({
  kind,
  reason,
  partyType = 'customer',
}: EntryType): string => `${kind} ${reason} ${partyType}`;

function listEntryTypes(): EntryType[] {
  return ENTRY_KINDS.flatMap(kind =>
    [undefined, ...REASONS_BY_KIND[kind]].flatMap(reason =>
      PARTY_TYPES.map(partyType => ({ kind, reason, partyType })),
    ),
  );
}

/** Translates every kind, reason, account and category once, for a search to match. */
export function createRowLabels(t: TFunction, catalog: Catalog): RowLabels {
  const typeNames = new Map(
    listEntryTypes().map(type => [
      getTypeKey(type),
      `${kindName(t, type)} ${reasonName(t, type)}`,
    ]),
  );
  const catalogNames = new Map<string | undefined, string>(
    [...catalog.accounts, ...catalog.categories].map(record => [
      record.id,
      nameOf(t, record),
    ]),
  );
  const paidNow = t('entry.paidNow');
  const discount = t('common.reasons.customer.discount');
  const edited = t('entry.edited');
  const disputed = t('dues.bands.disputed');
  return {
    all: [
      ...typeNames.values(),
      ...catalogNames.values(),
      paidNow,
      discount,
      edited,
      disputed,
    ],
    numberWordKeys: [
      t('bills.numbered', { number: '' }),
      t('bills.referenced', { number: '' }),
      t('bills.forNumbers', { count: 2, numbers: '' }),
    ]
      .flatMap(splitWords)
      .map(searchKey),
    getFor: (posting, tags) =>
      [
        typeNames.get(getTypeKey(posting)),
        posting.paidNowMinor ? paidNow : undefined,
        posting.discountMinor ? discount : undefined,
        tags.includes(FLAG_TAGS.edited) ? edited : undefined,
        tags.includes(FLAG_TAGS.disputed) ? disputed : undefined,
        catalogNames.get(posting.categoryId),
        ...movesOf(posting).map(move => catalogNames.get(move.accountId)),
      ].filter(label => label !== undefined),
  };
}
