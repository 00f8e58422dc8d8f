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
import { TabBar } from './TabBar';
import type { TabRoutes } from './types';

const Tab = createBottomTabNavigator<TabRoutes>();
const tabBar = (props: BottomTabBarProps): ReactNode => <TabBar {...props} />;

/** The bottom of the stack: the welcome screen until the book has a business, from onboarding or from the cloud, and then the tabs. */
export function Tabs(): ReactNode {
  const started = useBookStore(state => Boolean(state.business));
  if (!started) return <WelcomeScreen />;
  return (
    <Tab.Navigator tabBar={tabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Cashbook" component={CashbookScreen} />
      <Tab.Screen name="Expenses" component={ExpensesScreen} />
      <Tab.Screen name="Reports" component={ReportsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
