import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import type { TechnicianTabParams } from '../../core/navigation/routes';
import { useServices } from '../../core/services/servicesContext';
import { ReportFormScreen } from '../../features/drafts/screens/ReportFormScreen';
import { SignaturesScreen } from '../../features/drafts/screens/SignaturesScreen';
import { HomeScreen } from '../../features/home/screens/HomeScreen';
import { OutboxScreen } from '../../features/outbox/screens/OutboxScreen';
import { DueScreen } from '../../features/planning/screens/DueScreen';
import { MyReportsScreen } from '../../features/reports/screens/MyReportsScreen';
import { ReportDetailScreen } from '../../features/reports/screens/ReportDetailScreen';
import { CustomerPickerScreen } from '../../features/scan/screens/CustomerPickerScreen';
import { NewCustomerScreen } from '../../features/scan/screens/NewCustomerScreen';
import { RegisterMachineScreen } from '../../features/scan/screens/RegisterMachineScreen';
import { ScanMachineScreen } from '../../features/scan/screens/ScanMachineScreen';
import { AccountScreen } from '../../features/session/screens/AccountScreen';
import { MAX_FORM_WIDTH } from '../../shared/design/tokens';
import { useWindowSize, WindowSizeContext } from '../../shared/design/windowSize';
import { TabBar, type Destination } from './TabBar';
import { Stack, STACK_OPTIONS, ThemedNavigationContainer } from './ThemedNavigationContainer';

const Tab = createBottomTabNavigator<TechnicianTabParams>();

const TABS: Destination<keyof TechnicianTabParams>[] = [
  { name: 'Home', label: 'Home', icon: 'home-outline' },
  { name: 'Due', label: 'Due', icon: 'calendar-clock-outline' },
  { name: 'MyReports', label: 'My reports', icon: 'file-document-outline' },
  { name: 'Account', label: 'Account', icon: 'account-circle-outline' },
];

function TechnicianTabs() {
  const canCreateReports = useServices().capture !== null;
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      tabBar={({ state, navigation }) => (
        <TabBar
          tabs={TABS.filter(tab => state.routeNames.includes(tab.name))}
          activeName={state.routeNames[state.index]}
          onSelect={name => navigation.navigate(name, undefined, { merge: true })}
        />
      )}
    >
      {canCreateReports && <Tab.Screen name="Home" component={HomeScreen} />}
      {canCreateReports && <Tab.Screen name="Due" component={DueScreen} />}
      <Tab.Screen name="MyReports" component={MyReportsScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}

/** Keeps the phone layout, centred, on a tablet or in a browser. */
export function TechnicianNavigator() {
  return (
    <WindowSizeContext value={useWindowSize().isNarrow ? 'narrow' : 'compact'}>
      <View role="main" style={styles.column}>
        <ThemedNavigationContainer>
          <Stack.Navigator screenOptions={STACK_OPTIONS}>
            <Stack.Screen name="TechnicianTabs" component={TechnicianTabs} />
            <Stack.Screen name="CustomerPicker" component={CustomerPickerScreen} />
            <Stack.Screen name="NewCustomer" component={NewCustomerScreen} />
            <Stack.Screen name="ScanMachine" component={ScanMachineScreen} />
            <Stack.Screen name="RegisterMachine" component={RegisterMachineScreen} />
            <Stack.Screen name="ReportForm" component={ReportFormScreen} />
            {/* A stroke from left to right must not start the iOS back gesture. */}
            <Stack.Screen
              name="Signatures"
              component={SignaturesScreen}
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen name="ReportDetail" component={ReportDetailScreen} />
            <Stack.Screen name="Outbox" component={OutboxScreen} />
          </Stack.Navigator>
        </ThemedNavigationContainer>
      </View>
    </WindowSizeContext>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: MAX_FORM_WIDTH, alignSelf: 'center' },
});
