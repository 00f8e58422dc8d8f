import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTranslation } from '../hooks/useTranslation';
import { Header } from './Header';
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

const styles = StyleSheet.create({
  body: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.gutter,
    backgroundColor: colors.surface,
  },
});
