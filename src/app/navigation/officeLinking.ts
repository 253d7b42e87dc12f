import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from '../../core/navigation/routes';

/** The URLs of the web app. Route parameters that a path does not name become query parameters. */
export const OFFICE_LINKING: LinkingOptions<StackParams> = {
  prefixes: [],
  config: {
    initialRouteName: 'OfficeTabs',
    screens: {
      OfficeTabs: {
        screens: {
          Overview: '',
          Reports: 'reports',
          Attention: 'attention',
          Planning: 'planning',
          Analysis: 'analysis',
          Billing: 'billing',
          Hours: 'hours',
          Customers: 'customers',
          Machines: 'machines',
          Articles: 'articles',
          ActivityTypes: 'activity-types',
          Users: 'users',
          Settings: 'settings',
          Account: 'account',
          Menu: 'menu',
        },
      },
      ReportDetail: 'reports/:reportId',
      TechnicianAnalysis: 'analysis/technicians/:userId',
      StatementPreview: 'billing/preview/:customerId',
      Statement: 'billing/statements/:statementId',
      CustomerForm: 'customers/form',
      Customer: 'customers/:customerId',
      MachineForm: 'machines/form',
      Machine: 'machines/:machineId',
      ArticleForm: 'articles/form',
      ActivityTypeForm: 'activity-types/form',
      UserForm: 'users/form',
      Import: 'import/:entityType',
    },
  },
};
