import {
  useNavigation,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { EntityType } from '../../domain/masterData/entityTypes';
import type { LocalDate } from '../../domain/time/localTime';
import type { PeriodSelection } from '../../domain/time/period';

// Office route parameters are strings, because the web app keeps them in the URL.

export interface ReportListParams extends PeriodSelection {
  userId?: string;
  customerId?: string;
  machineId?: string;
  activityId?: string;
  search?: string;
  sort?: string;
  direction?: 'asc' | 'desc';
}

export type TechnicianTabParams = {
  Home: { finishedReportId?: string } | undefined;
  Due: undefined;
  MyReports: PeriodSelection | undefined;
  Account: undefined;
};

/** Every sidebar destination is a tab. On a phone, the Menu tab opens those without a tab button. */
export type OfficeTabParams = {
  Overview: undefined;
  Reports: ReportListParams | undefined;
  Attention: { view?: 'items' | 'audit' } | undefined;
  Planning: undefined;
  Analysis: (PeriodSelection & { view?: 'technicians' | 'machines' }) | undefined;
  /** `until` is the last visit date to bill. The period and `search` select past statements. */
  Billing:
    | (PeriodSelection & { until?: LocalDate; search?: string; view?: 'unbilled' | 'statements' })
    | undefined;
  Hours: (PeriodSelection & { userId?: string; view?: 'days' | 'months' }) | undefined;
  Customers: undefined;
  Machines: undefined;
  Articles: undefined;
  ActivityTypes: undefined;
  Users: undefined;
  Settings: undefined;
  Account: undefined;
  Menu: undefined;
};

export type OfficeTabName = keyof OfficeTabParams;

export type StackParams = {
  SignIn: undefined;
  PasswordReset: { email?: string } | undefined;

  ReportDetail: { reportId: string };

  TechnicianTabs: NavigatorScreenParams<TechnicianTabParams> | undefined;
  /** `qrCode` is a code that was scanned before the customer was chosen. */
  CustomerPicker: { qrCode?: string } | undefined;
  NewCustomer: { name?: string; qrCode?: string } | undefined;
  ScanMachine: { customerId?: string; qrCode?: string } | undefined;
  RegisterMachine: { qrCode: string; customerId: string };
  ReportForm: { draftId: string };
  Signatures: { draftId: string };
  Outbox: undefined;

  OfficeTabs: NavigatorScreenParams<OfficeTabParams> | undefined;
  TechnicianAnalysis: PeriodSelection & { userId: string };
  StatementPreview: { customerId: string; to?: LocalDate; reportId?: string };
  Statement: { statementId: string };
  Customer: { customerId: string };
  CustomerForm: { customerId?: string } | undefined;
  Machine: PeriodSelection & { machineId: string };
  MachineForm: { machineId?: string; customerId?: string } | undefined;
  ArticleForm: { articleId?: string } | undefined;
  ActivityTypeForm: { activityTypeId?: string } | undefined;
  Import: { entityType: EntityType };
  UserForm: { userId?: string } | undefined;
};

type AllRouteParams = StackParams & TechnicianTabParams & OfficeTabParams;

export interface ScreenProps<RouteName extends keyof AllRouteParams> {
  route: RouteProp<AllRouteParams, RouteName>;
  navigation: { setParams(params: Partial<AllRouteParams[RouteName]>): void };
}

/** Stack actions from a tab screen propagate to the stack that contains the tabs. */
export function useStackNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}

export function useOfficeTabNavigation() {
  const navigation = useStackNavigation();
  return function openOfficeTab<Name extends OfficeTabName>(
    screen: Name,
    params?: OfficeTabParams[Name],
  ) {
    navigation.navigate(
      'OfficeTabs',
      { screen, params } as NavigatorScreenParams<OfficeTabParams>,
      { pop: true },
    );
  };
}
