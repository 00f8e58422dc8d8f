import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryRow } from '../../components/EntryRow';
import type { AccountScope, CashLine } from '../../database';
import { cashAccountIds } from '../../domain/ledger/postings';
import { useCatalog } from '../../hooks/useBook';
import { useMoney } from '../../hooks/useMoney';
import { entryName, kindName, nameIn } from '../../i18n/bookWords';

interface Props {
  line: CashLine;
  scope: AccountScope;
  /** For a list that leaves nothing out, where one balance leads to the next. */
  withBalance?: boolean;
}

/** An entry that moved money. It names its account only where the list has several. */
export const CashRow = memo(function CashRow({
  line,
  scope,
  withBalance,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { money, signedMoney } = useMoney();
  const catalog = useCatalog();
  const { accounts } = catalog;
  const { entry, party, effectMinor, balanceMinor } = line;
  const isTransfer = entry.kind === 'transfer';
  const hasSeveral =
    (scope === 'all' && accounts.length > 1) ||
    (scope === 'cash' && cashAccountIds(accounts).size > 1);
  const what =
    party && entry.kind === 'payment'
      ? t(`cashbook.payments.${party.type}`)
      : entryName(t, entry, catalog);
  const [title = '', ...details] = [
    party?.name,
    !party && entry.note,
    what,
    (isTransfer || entry.categoryId) && !entry.note && kindName(t, entry),
    party && entry.note,
    hasSeveral && !isTransfer && nameIn(t, accounts, entry.accountId),
  ].flatMap(words => words || []);
  const tone = effectMinor > 0 ? 'in' : 'out';
  return (
    <EntryRow
      line={line}
      title={title}
      details={details}
      figure={effectMinor ? signedMoney(effectMinor) : money(entry.amountMinor)}
      figureTone={isTransfer || entry.reason === 'opening' ? 'plain' : tone}
      caption={
        withBalance
          ? t('common.runningBalance', { amount: money(balanceMinor) })
          : undefined
      }
    />
  );
});
