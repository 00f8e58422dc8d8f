import type { ReactNode } from 'react';
import { ACCOUNT_ICONS } from '../../components/accountIcons';
import { IconDisc } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import type { ListRowProps } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Strip, StripFigure } from '../../components/Strip';
import { accountBalances, type AccountBalances, active } from '../../database';
import { useCatalog } from '../../hooks/useBook';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { nameOf } from '../../i18n/bookWords';
import type { ScreenProps } from '../../navigation/types';
import { CatalogRows } from './CatalogRows';

export function AccountsScreen({
  navigation: { navigate },
}: ScreenProps<'Accounts'>): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const hasSeveral = active(useCatalog().accounts).length > 1;
  const query = useBookQuery(tx => accountBalances(tx), []);

  const getRowProps = (
    account: AccountBalances['accounts'][number],
  ): Omit<ListRowProps, 'title'> => {
    const { id, kind, balanceMinor } = account;
    const kindName = t(`accounts.kinds.${kind}`);
    return {
      leading: <IconDisc icon={ACCOUNT_ICONS[kind]} />,
      details: [kindName !== nameOf(t, account) && kindName],
      figure: money(balanceMinor),
      figureTone: balanceMinor < 0 ? 'out' : 'plain',
      onPress: () => navigate('AccountForm', { accountId: id }),
    };
  };

  return (
    <Screen
      title={t('settings.accounts')}
      body="rows"
      footer={
        <ButtonRow>
          {hasSeveral && (
            <Button
              look="outline"
              icon="swap-horizontal"
              label={t('common.kinds.transfer')}
              onPress={() => navigate('EntryForm', { kind: 'transfer' })}
            />
          )}
          <Button
            icon="plus"
            label={t('accounts.add')}
            onPress={() => navigate('AccountForm')}
          />
        </ButtonRow>
      }
    >
      <QueryState query={query} />
      {query.data && (
        <>
          <Strip>
            <StripFigure
              label={t('accounts.total')}
              figure={money(query.data.totalMinor)}
            />
          </Strip>
          <CatalogRows items={query.data.accounts} rowOf={getRowProps} />
          <Notice inset message={!hasSeveral && t('accounts.onlyOne')} />
        </>
      )}
    </Screen>
  );
}
