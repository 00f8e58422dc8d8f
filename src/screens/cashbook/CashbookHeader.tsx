import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { Shortcut, Shortcuts } from '../../components/Shortcuts';
import { Strip } from '../../components/Strip';
import { Text, type Tone } from '../../components/Text';
import { active, type CashbookFigures } from '../../database';
import { MAIN_CASH_ID } from '../../domain/records/builtIns';
import { useCatalog } from '../../hooks/useBook';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { nameOf } from '../../i18n/bookWords';
import { showToast } from '../../store/toast';
import { type CashFilterProps, CashFilters } from './CashFilters';
import { ScopeFigure } from './ScopeFigure';

interface Props extends CashFilterProps {
  /** Absent while they load. */
  figures?: CashbookFigures;
}

export function CashbookHeader({ figures, ...filters }: Props): ReactNode {
  const { scope, setScope, account } = filters;
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { money } = useMoney();
  const { accounts } = useCatalog();
  const usable = account?.archived ? undefined : account;
  const drawer = usable?.kind === 'cash' ? usable : undefined;
  const accountId = drawer?.id ?? MAIN_CASH_ID;
  const isNegative = figures !== undefined && figures.balanceMinor < 0;
  // A bank account or a card can be overdrawn, but a drawer cannot.
  const isImpossible = isNegative && (scope === 'cash' || drawer !== undefined);

  const formatFigure = (amountMinor?: number): string =>
    amountMinor === undefined ? '–' : money(amountMinor);
  const renderToday = (
    label: string,
    tone: Tone,
    amountMinor?: number,
  ): ReactNode => (
    <Text variant="detail" tone="secondary">
      {label}{' '}
      <Text variant="label" tone={tone}>
        {formatFigure(amountMinor)}
      </Text>
    </Text>
  );

  const startTransfer = (): void =>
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
        <ScopeFigure
          scope={scope}
          onChange={setScope}
          label={
            account
              ? t('cashbook.balanceIn', { account: nameOf(t, account) })
              : t(scope === 'cash' ? 'cashbook.cashInHand' : 'accounts.total')
          }
          figure={formatFigure(figures?.balanceMinor)}
          tone={isNegative ? 'out' : 'plain'}
        >
          {renderToday(t('cashbook.todayIn'), 'in', figures?.today.inMinor)}
          {renderToday(t('cashbook.todayOut'), 'out', figures?.today.outMinor)}
        </ScopeFigure>
        <CashFilters {...filters} balances={figures} />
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
          inline
          icon="swap-horizontal"
          label={t('common.kinds.transfer')}
          onPress={startTransfer}
        />
        <Shortcut
          inline
          icon="calculator-variant-outline"
          label={t('cashbook.close.title')}
          onPress={() => navigate('CloseDay', { accountId })}
        />
      </Shortcuts>
    </>
  );
}
