import { useEffect, useState } from 'react';
import { useBook } from '../../hooks/useBook';
import { useAmountFormat } from '../../hooks/useMoney';
import { usePlan } from '../../hooks/usePlan';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import type { ImportSource } from '../../import/files/source';
import { ImportFileError } from '../../import/limits';
import type { ImportPlan } from '../../import/planImport';
import type { ImportChoices } from '../../import/questions';
import { createPause } from '../../import/steps';
import { describeRefusal } from '../../import/texts';

export interface PlanState {
  /** The latest plan, which stays while the next one is worked out. */
  plan?: ImportPlan;
  error?: string;
  /** Whether `plan` reflects the current choices. */
  isCurrent: boolean;
}

export function useImportPlan(
  source: ImportSource,
  choices: ImportChoices,
): PlanState {
  const {
    t,
    i18n: { language },
  } = useTranslation();
  const book = useBook();
  const tier = usePlan();
  const { locale, crashes } = useServices();
  const { decimalSign } = useAmountFormat();
  const [result, setResult] = useState<{
    plan?: ImportPlan;
    error?: string;
    choices?: ImportChoices;
  }>({});

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    import('../../import')
      .then(({ planImport }) =>
        planImport(
          book,
          source,
          { locale, decimalSign, language, tier },
          choices,
          createPause(signal),
        ),
      )
      .then(
        plan => !signal.aborted && setResult({ plan, choices }),
        (error: unknown) => {
          if (signal.aborted) return;
          if (error instanceof ImportFileError)
            return setResult({ error: describeRefusal(t, error) });
          crashes.report(error);
          setResult({ error: t('importBook.readFailed') });
        },
      );
    return () => controller.abort();
  }, [book, source, choices, locale, decimalSign, language, tier, crashes, t]);

  return {
    plan: result.plan,
    error: result.error,
    isCurrent: result.choices === choices,
  };
}
