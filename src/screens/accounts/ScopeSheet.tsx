import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type Choice, ChoiceSheet } from '../../components/ChoiceSheet';
import { MenuRow } from '../../components/ListRow';
import type { AccountScope } from '../../database';
import { useCatalog } from '../../hooks/useBook';
import { useTranslation } from '../../hooks/useTranslation';
import { nameOf } from '../../i18n/bookWords';

interface Props {
  scope: AccountScope;
  onChange(scope: AccountScope): void;
  onClose(): void;
}

const GROUPS = ['cash', 'all'] as const;

/** Picks the cash accounts, all accounts, or one. */
export function ScopeSheet({ scope, onChange, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const choices: Choice<AccountScope>[] = [
    ...GROUPS.map(value => ({ value, label: t(`accounts.scopes.${value}`) })),
    ...useCatalog().accounts.map(account => ({
      value:
        typeof scope === 'object' && scope.accountId === account.id
          ? scope
          : { accountId: account.id },
      label: nameOf(t, account),
      detail: account.archived ? t('common.archived') : undefined,
    })),
  ];
  const openAccounts = (): void => {
    onClose();
    navigate('Accounts');
  };
  return (
    <ChoiceSheet
      title={t('accounts.account')}
      choices={choices}
      value={scope}
      onChoose={onChange}
      onClose={onClose}
    >
      <MenuRow
        icon="plus"
        title={t('entry.manage.accounts')}
        onPress={openAccounts}
      />
    </ChoiceSheet>
  );
}
