import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../components/ChoiceRow';
import type { Choice } from '../../components/ChoiceSheet';
import type { AccountScope } from '../../database';
import { useCatalog } from '../../hooks/useBook';
import { nameOf } from '../../i18n/bookWords';

interface Props {
  scope: AccountScope;
  onChange(scope: AccountScope): void;
}

const GROUPS = ['cash', 'all'] as const;

/** A row of a Strip that picks the cash accounts, all accounts, or one. */
export function ScopeRow({ scope, onChange }: Props): ReactNode {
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
  return (
    <ChoiceRow
      icon="wallet-outline"
      name={t('accounts.account')}
      choices={choices}
      value={scope}
      onChange={onChange}
      manage={{
        title: t('entry.manage.accounts'),
        onPress: () => navigate('Accounts'),
      }}
    />
  );
}
