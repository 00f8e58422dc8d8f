import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { DetailRow } from '../../components/DetailRow';
import { Notice } from '../../components/Notice';
import { Spinner } from '../../components/Spinner';
import { entriesByMonth } from '../../database';
import { useBook } from '../../hooks/useBook';
import { useMoney } from '../../hooks/useMoney';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { type Figure, readFigures, type ReportRequest } from '../../reports';

interface Props {
  request: ReportRequest;
}

/** The totals that the file will have. They are read only while in view, so that they cost a save elsewhere nothing. */
export function ReportFigures({ request }: Props): ReactNode {
  const { t } = useTranslation();
  const { crashes } = useServices();
  const { money } = useMoney();
  const book = useBook();
  const [read, setRead] = useState<Props & { figures?: Figure[] }>();

  useFocusEffect(
    useCallback(() => {
      let reading: AbortController | undefined;
      const readAgain = async (): Promise<void> => {
        reading?.abort();
        const { signal } = (reading = new AbortController());
        const figures = await readFigures(request, { book, t, signal }).catch(
          error => void (signal.aborted || crashes.report(error)),
        );
        if (!signal.aborted) setRead({ request, figures });
      };
      // Every change to an entry touches what this query reads.
      const stopWatching = book.watch(entriesByMonth, readAgain, readAgain);
      return () => {
        stopWatching();
        reading?.abort();
      };
    }, [book, crashes, request, t]),
  );

  if (read?.request !== request) return <Spinner />;
  if (!read.figures)
    return <Notice inset kind="error" message={t('common.readFailed')} />;
  return read.figures.map(({ label, amountMinor }) => (
    <DetailRow key={label} label={label} value={money(amountMinor)} />
  ));
}
