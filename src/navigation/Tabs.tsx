import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { CashbookScreen } from '../screens/cashbook/CashbookScreen';
import { ExpensesScreen } from '../screens/expenses/ExpensesScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useBookStore } from '../store/book';
import { renderScreenLayout } from './screenLayout';
import { TabBar } from './TabBar';
import type { TabRoutes } from './types';

const Tab = createBottomTabNavigator<TabRoutes>();
const tabBar = (props: BottomTabBarProps): ReactNode => <TabBar {...props} />;

/** The bottom of the stack: the welcome screen until the book has a business, from onboarding or from the cloud, and then the tabs. */
export function Tabs(): ReactNode {
  const started = useBookStore(state => Boolean(state.business));
  if (!started) return <WelcomeScreen />;
  return (
    <Tab.Navigator
      screenLayout={renderScreenLayout}
      tabBar={tabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" getComponent={() => HomeScreen} />
      <Tab.Screen name="Cashbook" getComponent={() => CashbookScreen} />
      <Tab.Screen name="Expenses" getComponent={() => ExpensesScreen} />
      <Tab.Screen name="Reports" getComponent={() => ReportsScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
