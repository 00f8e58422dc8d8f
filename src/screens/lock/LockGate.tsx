import { type ReactNode, useEffect, useMemo } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { QueryState } from '../../components/QueryState';
import { useDeviceStore } from '../../hooks/useDeviceSetting';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { createLockStore } from '../../store/lock';
import { LaunchScreen, WholeScreen } from '../../components/WholeScreen';
import { AskPin } from './AskPin';
import { Cover } from './Cover';
import { LockScreen } from './LockScreen';
import { RecoveryCodeCover } from './RecoveryCodeCover';
import { LockContext } from '../../hooks/useLock';
import { RoleContext } from '../../hooks/useRole';

/**
 * Mounts the app once it is first unlocked. After that the lock only hides it, so that a half-filled
 * form is kept. Unlocking as the other role remounts it, so that no screen or sheet carries over.
 */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const deviceStore = useDeviceStore();
  const services = useServices();
  const store = useMemo(
    () => createLockStore(deviceStore, services),
    [deviceStore, services],
  );
  const lock = useStore(store);
  const { status, role, answer, load, watch } = lock;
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

  if (status === 'loading') return <LaunchScreen />;
  if (status === 'failed')
    return (
      <WholeScreen>
        <QueryState query={{ status, retry: load }} />
      </WholeScreen>
    );

  const asksForPin = status === 'locked' || Boolean(answer);
  const showsCode =
    !asksForPin && role === 'owner' && Boolean(lock.unconfirmedCode);
  const covered = asksForPin || showsCode;
  return (
    <LockContext value={store}>
      <View style={styles.fill}>
        <View
          collapsable={false}
          aria-hidden={covered}
          style={[styles.fill, covered && styles.hidden]}
        >
          {role && (
            <RoleContext key={role} value={role}>
              {children}
            </RoleContext>
          )}
        </View>
        {showsCode && <RecoveryCodeCover />}
        {answer && (
          <Cover title={t('lock.title')} onBack={() => answer(false)}>
            <AskPin
              title={t('lock.confirm')}
              checkPin={lock.checkPin}
              onRight={() => answer(true)}
            />
          </Cover>
        )}
        {status === 'locked' && <LockScreen key={lock.lockings} />}
        {/* The phone shows the app's last frame before it says that the app is back. */}
        {lock.hasPin && lock.away && !asksForPin && (
          <Cover title={t('common.appName')} />
        )}
      </View>
    </LockContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // On iOS `display: none` would tear down the native screens.
  hidden: Platform.OS === 'ios' ? { opacity: 0 } : { display: 'none' },
});
