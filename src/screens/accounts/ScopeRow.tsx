import { type ReactNode, useState } from 'react';
import { StripRow } from '../../components/Strip';
import type { AccountScope } from '../../database';
import { useCatalog } from '../../hooks/useBook';
import { useTranslation } from '../../hooks/useTranslation';
import { scopeName } from '../../i18n/cashWords';
import { ScopeSheet } from './ScopeSheet';

interface Props {
  scope: AccountScope;
  onChange(scope: AccountScope): void;
}

/** A row of a Strip that picks the cash accounts, all accounts, or one. */
export function ScopeRow(props: Props): ReactNode {
  const { t } = useTranslation();
  const { accounts } = useCatalog();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <StripRow
        icon="wallet-outline"
        name={t('accounts.account')}
        value={scopeName(t, accounts, props.scope)}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ScopeSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
