import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** iOS also reports a "keyboard", of little or no height, for a field that shows none. */
const LEAST_HEIGHT = 100;

export function useKeyboardShown(): boolean {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
        setShown(endCoordinates.height > LEAST_HEIGHT),
      ),
      Keyboard.addListener('keyboardDidHide', () => setShown(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return shown;
}
