import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Progress, Spinner } from '../../components/Progress';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { openBook, useBookStore } from '../../store/book';
import { WholeScreen } from '../../components/WholeScreen';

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

/** Shows its children once the book is open. */
export function BookGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const isOpen = useBookStore(state => Boolean(state.book));
  const failure = useBookStore(state => state.failure);

  const waiting = failure ? (
    <EmptyState
      icon="book-alert-outline"
      title={t(`common.startup.${failure}`)}
      help={t(`common.startup.${failure}Help`)}
      action={{ label: t('common.retry'), onPress: () => openBook(services) }}
    />
  ) : (
    <Spinner />
  );
  return (
    <>
      {isOpen ? children : <WholeScreen>{waiting}</WholeScreen>}
      <Rebuilding />
    </>
  );
}
