import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { Text } from '../../components/Text';
import { currentVersion, type LogLine } from '../../database/editLog';
import { useAction } from '../../hooks/useAction';
import { useBook, useCatalog } from '../../hooks/useBook';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useMoney } from '../../hooks/useMoney';
import { usePlan } from '../../hooks/usePlan';
import { useTranslation } from '../../hooks/useTranslation';
import { showToast } from '../../store/toast';
import { putBack } from '../../sync/conflictRecovery';
import { versionFacts, versionRow } from './versionWords';

interface Props {
  line: LogLine;
  onClose(): void;
}

/** Shows how a version in the edit log differs from the book, and puts it back. */
export function VersionDialog({ line, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { currency } = useMoney();
  const book = useBook();
  const catalog = useCatalog();
  const tier = usePlan();
  const action = useAction();
  const current = useBookQuery(tx => currentVersion(tx, line), [line]);

  const then = versionFacts(t, line, catalog, currency);
  const now = versionFacts(t, current.data ?? line, catalog, currency);
  const labels = Object.keys({ ...then, ...now }).filter(
    label => then[label] !== now[label],
  );
  const restore = async (): Promise<void> => {
    await book.write(tx => putBack(tx, line.id, tier));
    onClose();
    showToast({
      message: t(
        line.record.deleted ? 'sync.facts.deleted' : 'sync.log.wasPutBack',
      ),
    });
  };

  return (
    <Dialog
      title={versionRow(t, line, catalog).title}
      message={current.data && !labels[0] ? t('sync.log.same') : undefined}
      onClose={onClose}
    >
      <QueryState query={current} />
      {labels.map(label => (
        <View key={label} accessible>
          <Text variant="label" tone="secondary">
            {label}
          </Text>
          <Text variant="row">
            {t('sync.log.thisVersion')}: {then[label] ?? t('sync.log.blank')}
          </Text>
          <Text>
            {t('sync.log.now')}: {now[label] ?? t('sync.log.blank')}
          </Text>
        </View>
      ))}
      <Notice kind="error" message={action.error} />
      {labels.length > 0 && (
        <Button
          label={t(
            line.record.deleted ? 'sync.log.deleteAgain' : 'sync.log.putBack',
          )}
          busy={action.busy}
          onPress={() => action.run(restore)}
        />
      )}
      <Button look="outline" label={t('common.close')} onPress={onClose} />
    </Dialog>
  );
}
