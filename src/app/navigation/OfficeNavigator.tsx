import { useNavigationContainerRef } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OfficeTabName, StackParams } from '../../core/navigation/routes';
import { TechnicianAnalysisScreen } from '../../features/analysis/screens/TechnicianAnalysisScreen';
import { StatementPreviewScreen } from '../../features/billing/screens/StatementPreviewScreen';
import { StatementScreen } from '../../features/billing/screens/StatementScreen';
import { ImportScreen } from '../../features/import/screens/ImportScreen';
import { ActivityTypeFormScreen } from '../../features/masterData/screens/ActivityTypeFormScreen';
import { ArticleFormScreen } from '../../features/masterData/screens/ArticleFormScreen';
import { CustomerFormScreen } from '../../features/masterData/screens/CustomerFormScreen';
import { CustomerScreen } from '../../features/masterData/screens/CustomerScreen';
import { MachineFormScreen } from '../../features/masterData/screens/MachineFormScreen';
import { MachineScreen } from '../../features/masterData/screens/MachineScreen';
import { ReportDetailScreen } from '../../features/reports/screens/ReportDetailScreen';
import { UserFormScreen } from '../../features/users/screens/UserFormScreen';
import { Column } from '../../shared/components/layout/Flex';
import { useWindowSize } from '../../shared/design/windowSize';
import { OFFICE_LINKING } from './officeLinking';
import { OfficeTabs } from './OfficeTabs';
import { Sidebar } from './Sidebar';
import { Stack, STACK_OPTIONS, ThemedNavigationContainer } from './ThemedNavigationContainer';

/** The sidebar entry to highlight while a stack screen is open. */
const PARENT_TAB_NAMES: Record<string, OfficeTabName> = {
  ReportDetail: 'Reports',
  TechnicianAnalysis: 'Analysis',
  StatementPreview: 'Billing',
  Statement: 'Billing',
  Customer: 'Customers',
  CustomerForm: 'Customers',
  Machine: 'Machines',
  MachineForm: 'Machines',
  ArticleForm: 'Articles',
  ActivityTypeForm: 'ActivityTypes',
  UserForm: 'Users',
};

function OfficeStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="OfficeTabs" component={OfficeTabs} />
      <Stack.Screen name="ReportDetail" component={ReportDetailScreen} />
      <Stack.Screen name="TechnicianAnalysis" component={TechnicianAnalysisScreen} />
      <Stack.Screen name="StatementPreview" component={StatementPreviewScreen} />
      <Stack.Screen name="Statement" component={StatementScreen} />
      <Stack.Screen name="Customer" component={CustomerScreen} />
      <Stack.Screen name="CustomerForm" component={CustomerFormScreen} />
      <Stack.Screen name="Machine" component={MachineScreen} />
      <Stack.Screen name="MachineForm" component={MachineFormScreen} />
      <Stack.Screen name="ArticleForm" component={ArticleFormScreen} />
      <Stack.Screen name="ActivityTypeForm" component={ActivityTypeFormScreen} />
      <Stack.Screen name="UserForm" component={UserFormScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
    </Stack.Navigator>
  );
}

export function OfficeNavigator() {
  const navigationRef = useNavigationContainerRef<StackParams>();
  const { isWide } = useWindowSize();
  const [routeName, setRouteName] = useState('');
  const trackRouteName = () => setRouteName(navigationRef.getCurrentRoute()?.name ?? '');

  return (
    <View style={styles.shell}>
      {isWide && (
        <Sidebar
          activeName={PARENT_TAB_NAMES[routeName] ?? routeName}
          onSelect={screen => navigationRef.navigate('OfficeTabs', { screen }, { pop: true })}
        />
      )}
      <Column role="main" flex={1}>
        <ThemedNavigationContainer
          ref={navigationRef}
          linking={OFFICE_LINKING}
          onReady={trackRouteName}
          onStateChange={trackRouteName}
        >
          <OfficeStack />
        </ThemedNavigationContainer>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row' },
});
