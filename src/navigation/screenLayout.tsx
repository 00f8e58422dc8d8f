import {
  type ParamListBase,
  useIsFocused,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useLayoutEffect,
  useState,
} from 'react';
import {
  createVisibilityStore,
  ScreenVisibilityContext,
} from '../hooks/screenVisibility';

type StackNavigation = NativeStackNavigationProp<ParamListBase>;

interface Props {
  children: ReactNode;
}

function ScreenVisibilityProvider({ children }: Props): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const routeKey = useRoute().key;
  const isFocused = useIsFocused();
  const [store] = useState(createVisibilityStore);

  // A layout effect, so that the screen's held results are rendered before its first frame.
  useLayoutEffect(() => store.setState(isFocused), [store, isFocused]);

  // The back swipe of iOS uncovers a screen before it has the focus.
  useEffect(() => {
    const parentStack = navigation.getParent<StackNavigation | undefined>();
    const stack = parentStack ?? navigation;
    return stack.addListener('transitionStart', ({ data }) => {
      const { routes, index } = navigation.getState();
      const isHiddenTab = parentStack && routes[index]?.key !== routeKey;
      store.setState(navigation.isFocused() || (!data.closing && !isHiddenTab));
    });
  }, [store, navigation, routeKey]);

  return (
    <ScreenVisibilityContext value={store}>{children}</ScreenVisibilityContext>
  );
}

/** The `screenLayout` of every navigator. */
export function renderScreenLayout({ children }: Props): ReactElement {
  return <ScreenVisibilityProvider>{children}</ScreenVisibilityProvider>;
}
