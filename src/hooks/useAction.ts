import { useDeferredValue, useRef, useState } from 'react';
import { type Problems, Refusal } from '../domain/records/refusal';
import { useFieldErrorCounts } from './useFieldErrors';
import { useServices } from './useServices';
import { useTranslation } from './useTranslation';

export interface Action {
  /** Says whether the job succeeded. A call made while another is running does nothing. */
  run(job: () => Promise<unknown>): Promise<boolean>;
  busy: boolean;
  /** As `busy`, without waiting for a render. */
  isRunning(): boolean;
  /** The sentence to show at a field. */
  errorAt(field: string): string | undefined;
  /** The sentence for a failure, or for a refusal that no field on the screen shows. Every form must render it. */
  error?: string;
  /** Forgets one field's error, or all. */
  clear(field?: string): void;
}

/** Runs a save, or any other job that a button starts, and turns what it throws into sentences. */
export function useAction(failureMessage?: string): Action {
  const { t } = useTranslation();
  const { crashes } = useServices();
  const running = useRef(false);
  const [state, setState] = useState<{
    busy?: boolean;
    failed?: boolean;
    problems?: Problems;
  }>({});

  const errorAt = (field: string): string | undefined => {
    const code = state.problems?.[field];
    return code && t(`problems.${code}`);
  };

  // Deferred, so that the fields have rendered and registered their errors first.
  const renderedProblems = useDeferredValue(state.problems);
  const unshownRefusal = useFieldErrorCounts(counts =>
    Object.keys(renderedProblems ?? {})
      .map(errorAt)
      .find(message => message && !counts[message]),
  );

  return {
    busy: Boolean(state.busy),
    isRunning: () => running.current,
    errorAt,
    error: state.failed
      ? (failureMessage ?? t('common.saveFailed'))
      : unshownRefusal,
    clear(field) {
      if (state.failed || state.problems)
        setState(({ problems }) =>
          field ? { problems: { ...problems, [field]: undefined } } : {},
        );
    },
    async run(job) {
      if (running.current) return false;
      running.current = true;
      setState({ busy: true });
      try {
        await job();
        setState({});
        return true;
      } catch (error) {
        if (!(error instanceof Refusal)) crashes.report(error);
        setState(
          error instanceof Refusal
            ? { problems: error.problems }
            : { failed: true },
        );
        return false;
      } finally {
        running.current = false;
      }
    },
  };
}
