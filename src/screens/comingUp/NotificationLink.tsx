import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';
import { useLockStore } from '../../hooks/useLock';
import { isAppVisible } from '../../store/lock';
import { useNotificationPressed } from '../../store/morningNotification';

/** Opens Coming up after a press on the morning notification, once the app is unlocked. Render it after the root navigator. */
export function NotificationLink(): ReactNode {
  const navigation = useNavigation();
  const wasPressed = useNotificationPressed();
  const isVisible = useStore(useLockStore(), isAppVisible);
  useEffect(() => {
    if (!wasPressed || !isVisible) return;
    useNotificationPressed.setState(false);
    navigation.navigate('ComingUp');
  }, [wasPressed, isVisible, navigation]);
  return null;
}
