import { type ReactNode, useState } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { currencyOf } from '../../domain/money/currencies';
import { useAction } from '../../hooks/useAction';
import { useBookSession } from '../../hooks/useBook';
import { useConfirmPin } from '../../hooks/useConfirmPin';
import { useTranslation } from '../../hooks/useTranslation';
import { formatMoney } from '../../i18n/money';
import { Heading } from './Heading';

const EXAMPLE_AMOUNT = 500;

function formatExample(currency: string): string {
  return formatMoney(
    EXAMPLE_AMOUNT * 10 ** currencyOf(currency).decimals,
    currency,
  );
}

/** Asks which of the currencies that entries were made in is the book's. */
export function CurrencyQuestion({
  currencies,
}: {
  currencies: string[];
}): ReactNode {
  const { t } = useTranslation();
  const { linker } = useBookSession();
  const action = useAction();
  const confirmPin = useConfirmPin();
  const [selected, setSelected] = useState<string>();
  const closeDialog = (): void => setSelected(undefined);

  const describeEffect = (currency: string): string =>
    t('sync.currency.effect', {
      from: currencies
        .filter(other => other !== currency)
        .map(formatExample)
        .join(', '),
      to: formatExample(currency),
    });
  const confirmChoice = async (currency: string): Promise<void> => {
    closeDialog();
    if (await confirmPin()) await linker.chooseCurrency(currency);
  };

  return (
    <Screen title={t('sync.title')} body="rows">
      <Heading
        icon="cash-multiple"
        title={t('sync.currency.title')}
        help={t('sync.currency.help')}
      />
      <Notice inset kind="error" message={action.error} />
      {currencies.map(currency => (
        <ListRow
          key={currency}
          title={t('sync.currency.use', { currency })}
          details={[describeEffect(currency)]}
          trailingIcon="chevron-right"
          onPress={() => setSelected(currency)}
        />
      ))}
      {selected !== undefined && (
        <ConfirmDialog
          title={describeEffect(selected)}
          message={t('sync.currency.warning')}
          confirmLabel={t('sync.currency.confirm', { currency: selected })}
          onConfirm={() => action.run(() => confirmChoice(selected))}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}
