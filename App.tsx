import { type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, StatusBar, StyleSheet } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  SafeAreaView,
} from 'react-native-safe-area-context';
import { OverlayHost } from './src/components/OverlayHost';
import { colors } from './src/constants/colors';
import { sizes } from './src/constants/layout';
import { ServicesContext } from './src/hooks/useServices';
import { TranslationProvider } from './src/hooks/useTranslation';
import { RootNavigator } from './src/navigation/RootNavigator';
import { LockGate } from './src/screens/lock/LockGate';
import { BookGate } from './src/screens/startup/BookGate';
import { CrashBoundary } from './src/screens/startup/CrashBoundary';
import type { Services } from './src/services';
import { openBook, useBookStore } from './src/store/book';
import { loadLanguage } from './src/store/language';

interface Props {
  services: Services;
}

/** Opens the book and runs its background work, whether or not the app is locked. */
function Startup({ services }: Props): ReactNode {
  const session = useBookStore(state => state.session);
  useEffect(() => {
    void loadLanguage(services);
    void openBook(services);
  }, [services]);
  useEffect(() => session?.start(), [session]);
  return null;
}

export default function App({ services }: Props): ReactNode {
  return (
    <ServicesContext value={services}>
      <TranslationProvider>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar barStyle="light-content" />
          <SafeAreaView edges={['left', 'right']} style={styles.window}>
            <KeyboardAvoidingView behavior="padding" style={styles.column}>
              <OverlayHost>
                <Startup services={services} />
                <LockGate>
                  <BookGate>
                    <CrashBoundary onCrash={services.crashes.report}>
                      <RootNavigator />
                    </CrashBoundary>
                  </BookGate>
                </LockGate>
              </OverlayHost>
            </KeyboardAvoidingView>
          </SafeAreaView>
        </SafeAreaProvider>
      </TranslationProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.primary },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.column,
    backgroundColor: colors.surface,
  },
});
