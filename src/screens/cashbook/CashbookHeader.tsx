import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Shortcut, Shortcuts } from '../../components/Shortcuts';
import { Strip } from '../../components/Strip';
import { active, type CashbookFigures } from '../../database';
import { MAIN_CASH_ID } from '../../domain/records/builtIns';
import type { Month } from '../../domain/calendar/days';
import { useCatalog } from '../../hooks/useBook';
import { showToast } from '../../store/toast';
import { ScopeRow } from '../accounts/ScopeRow';
import type { ChosenScope } from '../accounts/useAccountScope';
import { BalanceFigure } from './BalanceFigure';
import { MonthRow } from './MonthRow';

interface Props extends ChosenScope {
  month: Month;
  setMonth(month: Month): void;
  figures?: CashbookFigures;
}

export function CashbookHeader({
  scope,
  setScope,
  account,
  month,
  setMonth,
  figures,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { accounts } = useCatalog();
  const usable = account?.archived ? undefined : account;
  const drawer = usable?.kind === 'cash' ? usable : undefined;
  const accountId = drawer?.id ?? MAIN_CASH_ID;
  // A bank account or a card can be overdrawn, but a drawer cannot.
  const isImpossible =
    (scope === 'cash' || drawer) && figures && figures.balanceMinor < 0;

  const transfer = (): void =>
    active(accounts).length > 1
      ? navigate('EntryForm', { kind: 'transfer', accountId: usable?.id })
      : showToast({
          message: t('accounts.transferNeedsTwo'),
          action: {
            label: t('accounts.add'),
            onPress: () => navigate('AccountForm'),
          },
        });

  return (
    <>
      <Strip>
        <BalanceFigure scope={scope} account={account} figures={figures} />
        <MonthRow month={month} onChange={setMonth} />
        <ScopeRow scope={scope} onChange={setScope} />
      </Strip>
      <Notice
        inset
        kind="warning"
        message={isImpossible && t('cashbook.belowZero')}
        action={{
          label: t('cashbook.setOpening'),
          onPress: () => navigate('AccountForm', { accountId }),
        }}
      />
      <Shortcuts>
        <Shortcut
          icon="chart-bar"
          label={t('cashbook.chart.title')}
          onPress={() => navigate('MonthChart', { scope, month })}
        />
        <Shortcut
          icon="swap-horizontal"
          label={t('common.kinds.transfer')}
          onPress={transfer}
        />
        <Shortcut
          icon="calculator-variant-outline"
          label={t('cashbook.close.title')}
          onPress={() => navigate('CloseDay', { accountId })}
        />
      </Shortcuts>
    </>
  );
}
