import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTranslation } from '../hooks/useTranslation';
import { BlankScreen } from './BlankScreen';
import { Header } from './Header';
import { Spinner } from './Spinner';
import { colors } from '../constants/colors';
import { spacing } from '../constants/layout';

/** A screen for when there is no navigator. */
export function WholeScreen({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Header title={t('common.appName')} />
      <ScrollView contentContainerStyle={styles.body}>{children}</ScrollView>
    </>
  );
}

/** Shown while the lock and the book load. */
export function LaunchScreen(): ReactNode {
  return (
    <BlankScreen>
      <WholeScreen>
        <Spinner />
      </WholeScreen>
    </BlankScreen>
  );
}

const styles = StyleSheet.create({
  body: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.gutter,
    backgroundColor: colors.surface,
  },
});
