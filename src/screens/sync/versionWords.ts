import type { TFunction } from 'i18next';
import type { ListRowProps } from '../../components/ListRow';
import { NATIVE_LANGUAGE_NAMES } from '../../constants/strings/messages/nativeNames';
import type { Catalog } from '../../database';
import type { NamedVersion } from '../../database/editLog';
import { getYearStartMonth } from '../../domain/calendar/financialYear';
import { isArchived } from '../../domain/records/archive';
import { getSkipPeriod } from '../../domain/repeats/schedule';
import { formatMoney } from '../../i18n/money';
import { entryName, kindName, nameIn, nameOf } from '../../i18n/bookWords';
import { dayName, listMonthNames, periodName } from '../../i18n/dayWords';
import { getRepeatFacts, getRepeatName } from '../../i18n/repeatWords';
import { entryFacts } from '../entry/entryFacts';

/** Any record as a row of a list. */
export function versionRow(
  t: TFunction,
  { collection, record, partyName }: NamedVersion,
  catalog: Catalog,
): ListRowProps {
  const row = (title: string, detail?: string): ListRowProps => ({
    title,
    details: [detail, record.deleted && t('sync.facts.deleted')],
  });
  switch (collection) {
    case 'entries':
      return {
        ...row(
          partyName ?? entryName(t, record, catalog),
          dayName(t, record.date),
        ),
        figure: formatMoney(record.amountMinor, record.currency),
        caption: kindName(t, record),
      };
    case 'counts':
      return row(t('sync.records.counts'), dayName(t, record.date));
    case 'repeats':
      return row(
        partyName ?? getRepeatName(t, record, catalog),
        t('repeats.one'),
      );
    case 'parties':
      return row(record.name, t(`common.party.${record.type}`));
    case 'business':
      return row(record.name, t('settings.profile'));
    case 'accounts':
    case 'categories':
      return row(nameOf(t, record), t(`bin.${collection}`));
    default:
      return row(t(`sync.records.${collection}`));
  }
}

/** Values by their labels. */
type Facts = Record<string, string | undefined>;

function ownFacts(
  t: TFunction,
  { collection, record, partyName }: NamedVersion,
  catalog: Catalog,
  currency: string,
): Facts {
  switch (collection) {
    case 'entries':
      return {
        [t('entry.amount')]: formatMoney(record.amountMinor, record.currency),
        [t('sync.facts.kind')]: kindName(t, record),
        [t('party.name')]: partyName,
        ...Object.fromEntries(
          entryFacts(t, record, catalog).map(fact => [fact.label, fact.value]),
        ),
      };
    case 'parties':
      return {
        [t('party.name')]: record.name,
        [t('sync.facts.kind')]: t(`common.party.${record.type}`),
        [t('sync.facts.phone')]: record.phone,
        [t('entry.note')]: record.notes,
        [t('wording.language')]:
          record.language && NATIVE_LANGUAGE_NAMES[record.language],
        [t('sync.facts.creditDays')]: record.creditDays?.toString(),
        [t('sync.facts.creditLimit')]: record.creditLimitMinor
          ? formatMoney(record.creditLimitMinor, currency)
          : undefined,
      };
    case 'business':
      return {
        [t('settings.businessName')]: record.name,
        [t('settings.ownerName')]: record.ownerName,
        [t('sync.facts.phone')]: record.phone,
        [t('sync.facts.address')]: record.address,
        [t('sync.facts.upiId')]: record.upiId,
        [t('reports.year.start')]:
          listMonthNames(t)[getYearStartMonth(record) - 1],
        [t('wording.placeholders.payment')]: record.paymentLine,
        [t('messages.taxId')]: record.taxId,
      };
    case 'settings':
      return {
        [t('settings.language')]:
          record.reminderLanguage &&
          NATIVE_LANGUAGE_NAMES[record.reminderLanguage],
        [t('reminder.tone')]: t(`wording.kinds.${record.reminderTone}`),
      };
    case 'accounts':
      return {
        [t('party.name')]: nameOf(t, record),
        [t('sync.facts.kind')]: t(`accounts.kinds.${record.kind}`),
      };
    case 'categories':
      return { [t('party.name')]: nameOf(t, record) };
    case 'counts':
      return {
        [t('accounts.account')]: nameIn(t, catalog.accounts, record.accountId),
        [t('cashbook.close.day')]: dayName(t, record.date),
        [t('cashbook.close.counted')]: formatMoney(
          record.countedMinor,
          currency,
        ),
      };
    case 'repeats':
      return {
        [t('party.name')]: partyName,
        [t('entry.note')]: record.note,
        ...getRepeatFacts(t, record, catalog),
      };
    case 'templates':
      return { [t('reminder.message')]: record.text };
    case 'logos':
      return {
        [t('settings.logo.title')]:
          record.dataUri &&
          t('sync.facts.logoSize', {
            kilobytes: (record.dataUri.length / 1000).toFixed(1),
          }),
      };
    case 'skips': {
      const period = getSkipPeriod(record);
      return { [t('repeats.round.skipped')]: period && periodName(t, period) };
    }
    case 'attachments':
      return {};
  }
}

/** All that a version says, in words. */
export function versionFacts(
  t: TFunction,
  version: NamedVersion,
  catalog: Catalog,
  currency: string,
): Facts {
  const { record } = version;
  const standing = t(
    isArchived(version) ? 'common.archived' : 'sync.facts.inBook',
  );
  return {
    ...ownFacts(t, version, catalog, currency),
    [t('entry.status')]: record.deleted ? t('sync.facts.deleted') : standing,
  };
}
