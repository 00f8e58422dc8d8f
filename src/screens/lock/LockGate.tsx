import { type ReactNode, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { QueryState } from '../../components/QueryState';
import { useDeviceStore } from '../../hooks/useDeviceSetting';
import { useServices } from '../../hooks/useServices';
import { createLockStore } from '../../store/lock';
import { WholeScreen } from '../../components/WholeScreen';
import { AskPin } from './AskPin';
import { Cover } from './Cover';
import { LockScreen } from './LockScreen';
import { LockContext } from '../../hooks/useLock';

/** Mounts the app once it is first unlocked. After that the lock only hides it, so that a half-filled form is kept. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const deviceStore = useDeviceStore();
  const services = useServices();
  const store = useMemo(
    () => createLockStore(deviceStore, services),
    [deviceStore, services],
  );
  const { status, lockings, hasPin, away, answer, load, watch } =
    useStore(store);
  useEffect(() => {
    void load();
    return watch();
  }, [load, watch]);
  // Android keeps the keyboard open when focus moves to the PIN field. A store
  // subscription runs before that field mounts, so it blurs the previous input.
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.lockings > previousState.lockings) Keyboard.dismiss();
      }),
    [store],
  );

  if (status === 'loading' || status === 'failed')
    return (
      <WholeScreen>
        <QueryState query={{ status, retry: load }} />
      </WholeScreen>
    );

  const covered = status === 'locked' || Boolean(answer);
  return (
    <LockContext value={store}>
      <View style={styles.fill}>
        <View
          collapsable={false}
          aria-hidden={covered}
          style={[styles.fill, covered && styles.hidden]}
        >
          {(status === 'open' || lockings > 0) && children}
        </View>
        {answer && (
          <Cover title={t('lock.title')} onBack={() => answer(false)}>
            <AskPin title={t('lock.confirm')} onRight={() => answer(true)} />
          </Cover>
        )}
        {status === 'locked' && <LockScreen key={lockings} />}
        {/* The phone shows the app's last frame before it says that the app is back. */}
        {hasPin && away && !covered && <Cover title={t('common.appName')} />}
      </View>
    </LockContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // On iOS `display: none` would tear down the native screens.
  hidden: Platform.OS === 'ios' ? { opacity: 0 } : { display: 'none' },
});
