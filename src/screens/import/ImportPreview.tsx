import {
  StackActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Spinner } from '../../components/Spinner';
import { Screen } from '../../components/Screen';
import {
  countChanges,
  countEntries,
  saveImport,
} from '../../database/commands/imports';
import { useBook } from '../../hooks/useBook';
import { usePlan } from '../../hooks/usePlan';
import { useTranslation } from '../../hooks/useTranslation';
import type { ImportSource } from '../../import/files/source';
import type { ImportPlan } from '../../import/planImport';
import { NO_CHOICES } from '../../import/questions';
import { describeCounts } from '../../import/texts';
import { showToast } from '../../store/toast';
import { JobStatus } from './JobStatus';
import { PlanList } from './PlanList';
import { useCancellableJob } from './useCancellableJob';
import { useImportPlan } from './useImportPlan';

interface Props {
  source: ImportSource;
  /** Returns to choosing a file. */
  onClose(): void;
}

export function ImportPreview({ source, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const book = useBook();
  const tier = usePlan();
  const job = useCancellableJob(t('importBook.addFailed'));
  const [choices, setChoices] = useState(NO_CHOICES);
  const { plan, error, isCurrent } = useImportPlan(source, choices);
  const isSaved = useRef(false);
  usePreventRemove(true, ({ data }) => {
    if (isSaved.current) navigation.dispatch(data.action);
    else if (job.isRunning()) job.cancel();
    else onClose();
  });

  const describeItems = ({ changes }: ImportPlan): string =>
    describeCounts(t, changes.parties.length, countEntries(changes));
  const savePlan = (current: ImportPlan): unknown =>
    job.start(async options => {
      await saveImport(book, current.changes, source.fileName, tier, options);
      isSaved.current = true;
      navigation.dispatch(
        StackActions.popTo('Tabs', {
          screen: current.parties.length > 0 ? 'Home' : 'Cashbook',
        }),
      );
      showToast({
        message: t('importBook.added', { items: describeItems(current) }),
      });
    });

  const hasChanges = plan && countChanges(plan.changes) > 0;
  return (
    <Screen
      title={t('importBook.title')}
      footer={
        plan && (
          <JobStatus job={job} label={t('importBook.adding')}>
            <Button
              label={
                hasChanges
                  ? t('importBook.add', { items: describeItems(plan) })
                  : t('importBook.nothingNew')
              }
              disabled={!hasChanges}
              busy={!isCurrent}
              onPress={() => savePlan(plan)}
            />
          </JobStatus>
        )
      }
    >
      <Notice
        inset
        kind="error"
        message={error}
        action={{ label: t('common.back'), onPress: onClose }}
      />
      {!plan && !error && <Spinner />}
      {plan && (
        <PlanList
          plan={plan}
          fileName={source.fileName}
          onChange={update => !job.isRunning() && setChoices(update)}
        />
      )}
    </Screen>
  );
}
