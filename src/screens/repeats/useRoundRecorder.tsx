import { type ReactNode, useState } from 'react';
import { Notice } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import {
  findRoundQuestions,
  type InclusionQuestion,
  planRound,
  type RecordedRound,
  recordRound,
  type RoundQuestion,
  undoRound,
} from '../../database';
import type { RoundChoice } from '../../domain/repeats/round';
import { useAction } from '../../hooks/useAction';
import { useBook } from '../../hooks/useBook';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useAmountFormat } from '../../hooks/useMoney';
import { useIsHelper } from '../../hooks/useRole';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { showToast } from '../../store/toast';
import { InclusionDialog } from '../entry/InclusionDialog';

interface RoundRecorder {
  record(choices: readonly RoundChoice[]): void;
  busy: boolean;
  /** The progress, the failure or an open question. Render it above the button. */
  status: ReactNode;
}

/** A smaller round is stored before a progress bar could be read. */
const MIN_PROGRESS_COUNT = 250;

/** Records a round, and offers to undo it. */
export function useRoundRecorder(onRecorded: () => void): RoundRecorder {
  const { t } = useTranslation();
  const book = useBook();
  const isHelper = useIsHelper();
  const { crashes } = useServices();
  const { decimalSign } = useAmountFormat();
  const action = useAction(t('repeats.round.failed'));
  const guardTap = useDoubleTapGuard();
  const [progress, setProgress] = useState<number>();
  const [prompt, setPrompt] = useState<{
    choices: readonly RoundChoice[];
    questions: RoundQuestion[];
  }>();

  const undo = async (round: RecordedRound): Promise<void> => {
    try {
      await undoRound(book, round);
      showToast({ message: t('repeats.round.undone') });
    } catch (error) {
      crashes.report(error);
      showToast({
        message: t('common.saveFailed'),
        action: { label: t('common.retry'), onPress: () => undo(round) },
      });
    }
  };

  const save = async (
    choices: readonly RoundChoice[],
    inclusions: InclusionQuestion[],
  ): Promise<void> => {
    const round = await recordRound(book, choices, {
      decimalSign,
      inclusions,
      onProgress: choices.length > MIN_PROGRESS_COUNT ? setProgress : undefined,
    }).finally(() => setProgress(undefined));
    const count = round.entries.length;
    onRecorded();
    showToast({
      message:
        count > 0
          ? t('repeats.round.done', { count })
          : t('repeats.round.skipped'),
      action: isHelper
        ? undefined
        : { label: t('common.undo'), onPress: () => undo(round) },
    });
  };

  const askOrSave = async (choices: readonly RoundChoice[]): Promise<void> => {
    const questions = await book.read(async tx =>
      findRoundQuestions(tx, await planRound(tx, choices)),
    );
    if (questions.length > 0 && !isHelper) setPrompt({ choices, questions });
    else await save(choices, []);
  };

  return {
    record: choices => guardTap(() => action.run(() => askOrSave(choices))),
    busy: action.busy,
    status: (
      <>
        <Notice kind="error" message={action.error} />
        {progress !== undefined && (
          <Progress label={t('repeats.round.recording')} fraction={progress} />
        )}
        {prompt && (
          <InclusionDialog
            questions={prompt.questions}
            onAnswered={inclusions =>
              action.run(() => save(prompt.choices, inclusions))
            }
            onClose={() => setPrompt(undefined)}
          />
        )}
      </>
    ),
  };
}
