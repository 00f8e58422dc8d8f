import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** While `isEnabled`, stops each action that would remove the screen and passes it to `onLeave`, which may dispatch it again. */
export function useLeaveGuard(
  isEnabled: boolean,
  onLeave: (action: NavigationAction) => void,
): void {
  const navigation = useNavigation();
  const handleLeave = useEffectEvent(onLeave);
  useEffect(() => {
    if (!isEnabled) return undefined;
    return navigation.addListener('beforeRemove', event => {
      event.preventDefault();
      handleLeave(event.data.action);
    });
  }, [navigation, isEnabled]);

  // Only iOS removes a screen natively, by the back swipe. Preventing that renders every screen of the stack again.
  usePreventRemove(isEnabled && Platform.OS === 'ios', () => undefined);
}
