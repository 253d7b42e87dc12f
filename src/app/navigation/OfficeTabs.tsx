import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import type { OfficeTabName, OfficeTabParams } from '../../core/navigation/routes';
import { AnalysisScreen } from '../../features/analysis/screens/AnalysisScreen';
import { useOpenFlags } from '../../features/attention/data/useOpenFlags';
import { AttentionScreen } from '../../features/attention/screens/AttentionScreen';
import { BillingOverviewScreen } from '../../features/billing/screens/BillingOverviewScreen';
import { HoursScreen } from '../../features/hours/screens/HoursScreen';
import { ActivityTypeListScreen } from '../../features/masterData/screens/ActivityTypeListScreen';
import { ArticleListScreen } from '../../features/masterData/screens/ArticleListScreen';
import { CustomerListScreen } from '../../features/masterData/screens/CustomerListScreen';
import { MachineListScreen } from '../../features/masterData/screens/MachineListScreen';
import { OverviewScreen } from '../../features/overview/screens/OverviewScreen';
import { PlanningScreen } from '../../features/planning/screens/PlanningScreen';
import { ReportListScreen } from '../../features/reports/screens/ReportListScreen';
import { AccountScreen } from '../../features/session/screens/AccountScreen';
import { SettingsScreen } from '../../features/settings/screens/SettingsScreen';
import { UserListScreen } from '../../features/users/screens/UserListScreen';
import { useWindowSize } from '../../shared/design/windowSize';
import { getDestinationLabel, PHONE_TAB_DESTINATIONS } from './officeDestinations';
import { OfficeMenuScreen } from './OfficeMenuScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<OfficeTabParams>();

function OfficeTabBar({ state, navigation }: BottomTabBarProps) {
  const badgeCount = useOpenFlags().openFlags?.length;
  const routeName = state.routeNames[state.index];
  return (
    <TabBar
      tabs={[...PHONE_TAB_DESTINATIONS, { name: 'Menu', label: 'Menu', icon: 'menu', badgeCount }]}
      activeName={
        PHONE_TAB_DESTINATIONS.some(({ name }) => name === routeName) ? routeName : 'Menu'
      }
      onSelect={name => navigation.navigate(name, undefined, { merge: true })}
    />
  );
}

/**
 * Unmounts a tab while another one is selected, so that it neither listens nor recomputes. Its
 * route parameters survive. Settings stays mounted to keep typed text.
 */
function SelectedTabContent({ name, children }: PropsWithChildren<{ name: OfficeTabName }>) {
  const isSelected = useNavigationState(state => state.routeNames[state.index] === name);
  return isSelected || name === 'Settings' ? children : null;
}

export function OfficeTabs() {
  const { isWide } = useWindowSize();
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenOptions={({ route }) => ({
        headerShown: false,
        title: getDestinationLabel(route.name),
      })}
      screenLayout={({ route, children }) => (
        <SelectedTabContent name={route.name}>{children}</SelectedTabContent>
      )}
      tabBar={props => !isWide && <OfficeTabBar {...props} />}
    >
      <Tab.Screen name="Overview" component={OverviewScreen} />
      <Tab.Screen name="Reports" component={ReportListScreen} />
      <Tab.Screen name="Attention" component={AttentionScreen} />
      <Tab.Screen name="Planning" component={PlanningScreen} />
      <Tab.Screen name="Analysis" component={AnalysisScreen} />
      <Tab.Screen name="Billing" component={BillingOverviewScreen} />
      <Tab.Screen name="Hours" component={HoursScreen} />
      <Tab.Screen name="Customers" component={CustomerListScreen} />
      <Tab.Screen name="Machines" component={MachineListScreen} />
      <Tab.Screen name="Articles" component={ArticleListScreen} />
      <Tab.Screen name="ActivityTypes" component={ActivityTypeListScreen} />
      <Tab.Screen name="Users" component={UserListScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
      <Tab.Screen name="Menu" component={OfficeMenuScreen} />
    </Tab.Navigator>
  );
}
