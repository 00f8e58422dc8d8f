import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StripFigure } from '../../components/Strip';
import { Text, type Tone } from '../../components/Text';
import type { CashbookFigures } from '../../database';
import { useMoney } from '../../hooks/useMoney';
import { nameOf } from '../../i18n/bookWords';
import type { ChosenScope } from '../accounts/useAccountScope';

interface Props extends Pick<ChosenScope, 'scope' | 'account'> {
  /** Absent while they load. */
  figures?: CashbookFigures;
}

/** Cash in hand, or an account's balance, with today's in and out. */
export function BalanceFigure({ scope, account, figures }: Props): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const shown = (amountMinor?: number): string =>
    amountMinor === undefined ? '–' : money(amountMinor);
  const today = (label: string, tone: Tone, amountMinor?: number) => (
    <Text variant="detail" tone="secondary">
      {label}{' '}
      <Text variant="label" tone={tone}>
        {shown(amountMinor)}
      </Text>
    </Text>
  );
  return (
    <StripFigure
      label={
        account
          ? t('cashbook.balanceIn', { account: nameOf(t, account) })
          : t(scope === 'cash' ? 'cashbook.cashInHand' : 'accounts.total')
      }
      figure={shown(figures?.balanceMinor)}
      tone={figures && figures.balanceMinor < 0 ? 'out' : 'plain'}
    >
      {today(t('cashbook.todayIn'), 'in', figures?.today.inMinor)}
      {today(t('cashbook.todayOut'), 'out', figures?.today.outMinor)}
    </StripFigure>
  );
}
