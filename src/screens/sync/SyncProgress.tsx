import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Progress } from '../../components/Progress';
import { spacing } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';
import { useSyncStatus } from '../../store/syncStatus';

interface Props {
  /** Shows a bar even before the length of the work is known. */
  always?: boolean;
}

export function SyncProgress({ always }: Props): ReactNode {
  const { t } = useTranslation();
  const progress = useSyncStatus(status => status.progress);
  if (!progress && !always) return null;
  const fraction = progress && progress.done / progress.total;
  const label = t(`sync.progress.${progress?.direction ?? 'checking'}`, {
    ...progress,
    percent: Math.floor((fraction ?? 0) * 100),
  });
  return (
    <View style={styles.progress}>
      <Progress label={label} fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { padding: spacing.gutter },
});
