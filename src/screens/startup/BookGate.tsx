import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Progress } from '../../components/Progress';
import { LaunchScreen, WholeScreen } from '../../components/WholeScreen';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { openBook, useBookStore } from '../../store/book';

function Rebuilding(): ReactNode {
  const { t } = useTranslation();
  const progress = useBookStore(state => state.rebuildProgress);
  if (progress === undefined) return null;
  return (
    <View style={StyleSheet.absoluteFill}>
      <WholeScreen>
        <Progress label={t('common.startup.rebuilding')} fraction={progress} />
      </WholeScreen>
    </View>
  );
}

/** The screen while the book opens, or after it failed to. */
function Opening(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const failure = useBookStore(state => state.failure);
  if (!failure) return <LaunchScreen />;
  return (
    <WholeScreen>
      <EmptyState
        icon="book-alert-outline"
        title={t(`common.startup.${failure}`)}
        help={t(`common.startup.${failure}Help`)}
        action={{ label: t('common.retry'), onPress: () => openBook(services) }}
      />
    </WholeScreen>
  );
}

/** Shows its children once the book is open. */
export function BookGate({ children }: { children: ReactNode }): ReactNode {
  const isOpen = useBookStore(state => Boolean(state.book));
  return (
    <>
      {isOpen ? children : <Opening />}
      <Rebuilding />
    </>
  );
}
