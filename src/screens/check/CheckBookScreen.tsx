import { type ReactNode, useState } from 'react';
import { Band } from '../../components/Band';
import { FormFooter } from '../../components/FormFooter';
import { Intro } from '../../components/Intro';
import { List } from '../../components/List';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import {
  type BookCheck,
  checkBook,
  type Correction,
  hasUnresolvedDamage,
} from '../../database';
import { useAction } from '../../hooks/useAction';
import { useBook, useBusiness } from '../../hooks/useBook';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { balanceFigure, nameOf } from '../../i18n/bookWords';
import { LostRecords } from './LostRecords';

function Outcome({
  result,
  hasLoss,
}: {
  result?: BookCheck;
  hasLoss?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const checked = result
    ? t('check.checked', { count: result.entryCount })
    : '';
  if (hasLoss)
    return (
      <Intro
        headline={t('check.lost')}
        detail={`${t('check.lostHelp')} ${checked}`}
      />
    );
  if (!result)
    return <Intro headline={t('check.intro')} detail={t('check.introHelp')} />;
  if (result.wasRepaired)
    return (
      <Intro
        headline={t('check.repaired')}
        detail={`${checked} ${t('check.repairedHelp')}`}
      />
    );
  return <Intro headline={t('check.allRight')} detail={checked} />;
}

export function CheckBookScreen(): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const { currency } = useBusiness();
  const book = useBook();
  const action = useAction(t('check.failed'));
  const [result, setResult] = useState<BookCheck>();
  const hasLoss = useBookQuery(tx => hasUnresolvedDamage(tx), []).data;

  const toRow = (
    {
      subject,
      beforeMinor,
      afterMinor,
    }: Correction<{ id: string; name: string }>,
    format: (amountMinor: number) => string,
  ): ListRowProps & { id: string } => ({
    id: subject.id,
    title: nameOf(t, subject),
    details: [
      beforeMinor === undefined
        ? t('check.wasMissing')
        : t('check.was', { amount: format(beforeMinor) }),
    ],
    figure: format(afterMinor),
  });
  const rows = [
    ...(result?.accounts ?? []).map(correction => toRow(correction, money)),
    ...(result?.parties ?? []).map(correction =>
      toRow(correction, amountMinor => balanceFigure(t, amountMinor, currency)),
    ),
  ];

  return (
    <Screen
      title={t('check.title')}
      footer={
        <FormFooter
          action={action}
          label={t(result ? 'check.again' : 'check.start')}
          onSubmit={async () => setResult(await checkBook(book))}
        />
      }
    >
      <List
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ListRow {...item} />}
        ListHeaderComponent={
          <>
            <Outcome result={result} hasLoss={hasLoss} />
            {hasLoss && <LostRecords />}
            {rows.length > 0 && <Band title={t('check.corrected')} />}
          </>
        }
      />
    </Screen>
  );
}
