import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's Back for as long as the component is mounted. */
export function useBackButton(onBack: () => void): void {
  const handle = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handle();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);
}
