import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { cashPage } from '../../database';
import { expenseFlow } from '../../domain/cash/cashflow';
import type { Account, Category } from '../../domain/records';
import { useBookPages } from '../../hooks/useBookQuery';
import { useTranslation } from '../../hooks/useTranslation';
import { FlowList } from '../cashbook/FlowList';
import { ExpensesHeader } from './ExpensesHeader';
import { useExpenseFilters } from './useExpenseFilters';

const usableId = (record?: Account | Category): string | undefined =>
  record?.archived ? undefined : record?.id;

export function ExpensesScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const filters = useExpenseFilters();
  const { scope, account, period, category } = filters;
  const only = category ? expenseFlow(category.id) : 'expenses';
  const pages = useBookPages(
    (tx, page) => cashPage(tx, { scope, period, only }, page),
    [scope, period, only],
  );
  return (
    <Screen
      title={t('common.tabs.Expenses')}
      actions={
        <>
          <IconButton
            icon="share-variant"
            label={t('daybook.share')}
            onPress={() =>
              navigate('Report', {
                kind: 'expenses',
                period: filters.periodChoice,
                scope,
                categoryId: category?.id,
              })
            }
          />
          <IconButton
            icon="tag-edit-outline"
            label={t('expenses.categories')}
            onPress={() => navigate('Categories')}
          />
          <IconButton
            icon="bank-outline"
            label={t('expenses.accounts')}
            onPress={() => navigate('Accounts')}
          />
        </>
      }
      footer={
        <Button
          icon="plus"
          label={t('expenses.add')}
          onPress={() =>
            navigate('EntryForm', {
              kind: 'expense',
              accountId: usableId(account),
              categoryId: usableId(category),
            })
          }
        />
      }
    >
      <FlowList
        pages={pages}
        scope={scope}
        header={<ExpensesHeader {...filters} />}
        empty={
          <EmptyState
            icon="receipt-text-outline"
            title={t('expenses.empty')}
            help={t('expenses.emptyHelp')}
          />
        }
      />
    </Screen>
  );
}
