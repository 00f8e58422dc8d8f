import { useNavigation } from '@react-navigation/native';

/** Returns a function that calls `openScreen`, and resolves when this screen has the focus again. */
export function useVisit(): (openScreen: () => void) => Promise<void> {
  const navigation = useNavigation();
  return openScreen =>
    new Promise(resolve => {
      const removeListener = navigation.addListener('focus', () => {
        removeListener();
        resolve();
      });
      openScreen();
    });
}
