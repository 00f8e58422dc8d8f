import { useEffect, useRef, useState } from 'react';
import { JobCancelledError, type JobControls } from '../../database/job';
import { type Action, useAction } from '../../hooks/useAction';

export interface CancellableJob extends Pick<
  Action,
  'busy' | 'error' | 'isRunning'
> {
  /** From 0 to 1, once the job has reported it. */
  fraction?: number;
  wasCancelled: boolean;
  start(work: (options: JobControls) => Promise<void>): Promise<boolean>;
  cancel(): void;
}

/** Runs one long job at a time. Leaving the screen cancels it. */
export function useCancellableJob(failureMessage: string): CancellableJob {
  const action = useAction(failureMessage);
  const controller = useRef<AbortController>(undefined);
  const [state, setState] = useState<{
    fraction?: number;
    wasCancelled?: boolean;
    hasFailed?: boolean;
  }>({});
  useEffect(() => () => controller.current?.abort(), []);
  return {
    busy: action.busy,
    isRunning: action.isRunning,
    error: state.hasFailed ? (action.error ?? failureMessage) : undefined,
    fraction: state.fraction,
    wasCancelled: Boolean(state.wasCancelled),
    cancel: () => controller.current?.abort(),
    start: work =>
      action.run(async () => {
        controller.current = new AbortController();
        setState({});
        try {
          await work({
            signal: controller.current.signal,
            onProgress: fraction => setState({ fraction }),
          });
        } catch (error) {
          const wasCancelled = error instanceof JobCancelledError;
          setState({ wasCancelled, hasFailed: !wasCancelled });
          if (!wasCancelled) throw error;
        }
      }),
  };
}
