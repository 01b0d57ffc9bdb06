import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLayout} from '../hooks/useLayout';
import {AdminScreen} from '../screens/admin/AdminScreen';
import {CashierScreen} from '../screens/cashier/CashierScreen';
import {DashboardScreen} from '../screens/dashboard/DashboardScreen';
import {HistoryScreen} from '../screens/history/HistoryScreen';
import type {TabRoutes} from './routes';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

/** A phone in landscape has no height to spare for a bottom bar. */
function useHasRail(): boolean {
  const {isWide, isPhoneLandscape} = useLayout();
  return isWide || isPhoneLandscape;
}

/** Removes the inset that the tab bar already covers. */
function TabSceneInsets({children}: {children: ReactNode}): ReactElement {
  const insets = useSafeAreaInsets();
  const hasRail = useHasRail();
  const sceneInsets = useMemo(
    () => (hasRail ? {...insets, left: 0} : {...insets, bottom: 0}),
    [hasRail, insets],
  );
  return <SafeAreaInsetsContext value={sceneInsets}>{children}</SafeAreaInsetsContext>;
}

export function MainTabs(): ReactElement {
  const hasRail = useHasRail();
  return (
    <Tabs.Navigator
      screenOptions={{headerShown: false, tabBarPosition: hasRail ? 'left' : 'bottom'}}
      screenLayout={({children}) => <TabSceneInsets>{children}</TabSceneInsets>}
      tabBar={props => <TabBar {...props} isRail={hasRail} />}>
      <Tabs.Screen name="Dashboard" component={DashboardScreen} />
      <Tabs.Screen name="Cashier" component={CashierScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Admin" component={AdminScreen} />
    </Tabs.Navigator>
  );
}
