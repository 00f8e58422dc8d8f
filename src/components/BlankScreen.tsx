import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/colors';
import { useTranslation } from '../hooks/useTranslation';
import { HeaderBar } from './Header';

interface Props {
  /** The screen with a spinner, for a wait that is long enough to notice. */
  children: ReactNode;
}

const SPINNER_DELAY_MS = 300;

/** Stands in for a screen that is loading. Most load within a few frames, in which a title or a spinner would only flash. */
export function BlankScreen({ children }: Props): ReactNode {
  const { t } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (isSlow) return children;
  return (
    <View
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.screen}
    >
      <HeaderBar />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
});
