import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Progress, Spinner } from '../../components/Progress';
import { useServices } from '../../hooks/useServices';
import { openBook, useBookStore } from '../../store/book';
import { requestDraftResume } from '../../store/entryDraft';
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

/** Opens the book, and shows its children once that has worked. */
export function BookGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const isOpen = useBookStore(state => Boolean(state.book));
  const failure = useBookStore(state => state.failure);
  useEffect(() => {
    requestDraftResume();
    void openBook(services);
  }, [services]);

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
