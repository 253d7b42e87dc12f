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
  AccountTab: undefined;
};

export type OfficeTabParams = {
  Overview: undefined;
  Reports: ReportListParams | undefined;
  Analysis: (PeriodSelection & { view?: 'technicians' | 'machines' }) | undefined;
  Menu: undefined;
};

export type StackParams = {
  SignIn: undefined;
  PasswordReset: { email?: string } | undefined;

  ReportDetail: { reportId: string };

  TechnicianTabs: NavigatorScreenParams<TechnicianTabParams> | undefined;
  /** With `qrCode`, the chosen customer continues to RegisterMachine instead of ScanMachine. */
  CustomerPicker: { qrCode?: string } | undefined;
  AddCustomer: { name?: string; qrCode?: string } | undefined;
  ScanMachine: { customerId?: string } | undefined;
  RegisterMachine: { qrCode: string; customerId: string };
  ReportForm: { draftId: string };
  Signatures: { draftId: string };
  Outbox: undefined;

  OfficeTabs: NavigatorScreenParams<OfficeTabParams> | undefined;
  Account: undefined;
  TechnicianAnalysis: PeriodSelection & { userId: string };
  Attention: { view?: 'items' | 'audit' } | undefined;
  Planning: undefined;
  Hours: (PeriodSelection & { userId?: string }) | undefined;
  Billing: { to?: LocalDate; view?: 'unbilled' | 'statements' } | undefined;
  StatementPreview: { customerId: string; to?: LocalDate; reportId?: string };
  Statement: { statementId: string };
  Customers: undefined;
  Customer: { customerId: string };
  CustomerForm: { customerId?: string } | undefined;
  Machines: undefined;
  Machine: PeriodSelection & { machineId: string };
  MachineForm: { machineId?: string; customerId?: string } | undefined;
  Labels: { machineId?: string; customerId?: string } | undefined;
  Articles: undefined;
  ArticleForm: { articleId?: string } | undefined;
  ActivityTypes: undefined;
  ActivityTypeForm: { activityTypeId?: string } | undefined;
  Import: { entityType?: EntityType } | undefined;
  Users: undefined;
  UserForm: { userId?: string } | undefined;
  Settings: undefined;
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
