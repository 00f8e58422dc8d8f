import {
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactNode, useRef } from 'react';
import { OverlayHost } from '../components/OverlayHost';
import { navigationTheme } from '../constants/theme';
import { useIsHelper } from '../hooks/useRole';
import { NotificationLink } from '../screens/comingUp/NotificationLink';
import { showToast } from '../store/toast';
import { helperScreens } from './helperScreens';
import { renderScreenLayout } from './screenLayout';
import { screens } from './screens';

const Stack = createNativeStackNavigator();

export function RootNavigator(): ReactNode {
  const isHelper = useIsHelper();
  // A toast follows the owner back from the screen that raised it, but not on into another task.
  const depth = useRef(0);
  const onMove = (state?: NavigationState): void => {
    const index = state?.index ?? 0;
    if (index > depth.current) showToast(undefined);
    depth.current = index;
  };
  return (
    <NavigationContainer
      theme={navigationTheme}
      onStateChange={onMove}
      documentTitle={{ enabled: false }}
    >
      <OverlayHost>
        {/* No transition: at a counter the next tap comes before one would end. */}
        <Stack.Navigator
          screenLayout={renderScreenLayout}
          screenOptions={{ headerShown: false, animation: 'none' }}
        >
          {Object.entries(isHelper ? helperScreens : screens).map(
            ([name, getScreen]) => (
              <Stack.Screen
                key={name}
                name={name}
                getComponent={getScreen as () => ComponentType}
              />
            ),
          )}
        </Stack.Navigator>
      </OverlayHost>
      {!isHelper && <NotificationLink />}
    </NavigationContainer>
  );
}
