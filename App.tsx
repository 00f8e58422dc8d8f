import { type ReactNode, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { KeyboardAvoidingView, StatusBar, StyleSheet } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  SafeAreaView,
} from 'react-native-safe-area-context';
import { paperSettings } from './src/components/paperSettings';
import { colors } from './src/constants/colors';
import { sizes } from './src/constants/layout';
import { paperTheme } from './src/constants/theme';
import { ServicesContext, useServices } from './src/hooks/useServices';
import { i18n } from './src/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import { usePhotoSync } from './src/screens/attachments/usePhotoSync';
import { useDailyBackup } from './src/screens/backup/useDailyBackup';
import { useCloudSession } from './src/screens/cloud/useCloudSession';
import { LockGate } from './src/screens/lock/LockGate';
import { BookGate } from './src/screens/startup/BookGate';
import { CrashBoundary } from './src/screens/startup/CrashBoundary';
import { useSyncRunner } from './src/screens/sync/useSyncRunner';
import type { Services } from './src/services';
import { keepTodayCurrent } from './src/store/today';

interface Props {
  services: Services;
}

/** What runs for as long as the book is open, whichever screen is in front. */
function BackgroundWork(): ReactNode {
  const { appState } = useServices();
  useEffect(() => keepTodayCurrent(appState), [appState]);
  useCloudSession();
  useSyncRunner();
  usePhotoSync();
  useDailyBackup();
  return null;
}

export default function App({ services }: Props): ReactNode {
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar barStyle="light-content" />
          <SafeAreaView edges={['left', 'right']} style={styles.window}>
            <KeyboardAvoidingView behavior="padding" style={styles.column}>
              <PaperProvider theme={paperTheme} settings={paperSettings}>
                <BookGate>
                  <BackgroundWork />
                  <LockGate>
                    <CrashBoundary onCrash={services.crashes.report}>
                      <RootNavigator />
                    </CrashBoundary>
                  </LockGate>
                </BookGate>
              </PaperProvider>
            </KeyboardAvoidingView>
          </SafeAreaView>
        </SafeAreaProvider>
      </I18nextProvider>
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
