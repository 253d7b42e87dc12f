import type { Role } from '../company/user';
import type { EntityType } from '../masterData/entityTypes';
import type { ReportFlag } from '../reports/reportSummary';

interface ReportDetails {
  reportNumber: string;
  customerName: string;
}

/** The details hold names as they were at the time, so an entry reads the same after a rename. */
export type AuditEvent =
  | { action: 'reportVerified'; details: ReportDetails }
  | { action: 'reportFileMissing'; details: ReportDetails & { missingFilePaths: string[] } }
  | { action: 'reportMismatch'; details: ReportDetails & { problems: string[] } }
  | { action: 'reportVoided'; details: ReportDetails & { reason: string } }
  | {
      action: 'reportFlagResolved';
      details: ReportDetails & { flag: ReportFlag; note: string | null };
    }
  | {
      action: 'machineReassigned';
      details: {
        machineQr: string;
        previousCustomerId: string;
        previousCustomerName: string;
        customerId: string;
        customerName: string;
      };
    }
  | {
      action: 'statementCreated';
      details: {
        statementNumber: string;
        customerName: string;
        totalCents: number;
        currency: string;
      };
    }
  | {
      action: 'masterDataImported';
      details: {
        entityType: EntityType;
        fileName: string;
        createdCount: number;
        updatedCount: number;
      };
    }
  | { action: 'userInvited' | 'userRoleChanged'; details: { displayName: string; role: Role } }
  | { action: 'userRenamed'; details: { displayName: string; previousDisplayName: string } }
  | { action: 'userDeactivated' | 'userReactivated'; details: { displayName: string } }
  | { action: 'subscriptionChanged'; details: { subscriptionActive: boolean } };

export type AuditEntry = AuditEvent & {
  id: string;
  companyId: string;
  userId: string;
  userName: string;
  /** The id of the report, machine, statement, user or company that the action concerns. */
  targetId: string;
  at: number;
};
