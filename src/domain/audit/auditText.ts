import { formatCents, formatCount, formatNumber } from '../common/numberFormat';
import { REPORT_FLAG_NAMES } from '../reports/reportStatus';
import type { AuditEntry } from './auditEntry';

/** Returns the entry as one plain sentence. */
export function describeAuditEntry({ action, details, userName }: AuditEntry): string {
  switch (action) {
    case 'reportVerified':
      return `Report ${details.reportNumber} by ${userName} for ${details.customerName} was verified.`;
    case 'reportFileMissing': {
      const fileNames = details.missingFilePaths.map(path => path.split('/').at(-1));
      return `Report ${details.reportNumber} by ${userName} arrived without ${formatCount(fileNames.length, 'file')}: ${fileNames.join(', ')}.`;
    }
    case 'reportMismatch':
      return `Report ${details.reportNumber} by ${userName} does not match its seal.`;
    case 'reportVoided':
      return `${userName} voided report ${details.reportNumber}: “${details.reason}”`;
    case 'reportFlagResolved': {
      const sentence = `${userName} resolved “${REPORT_FLAG_NAMES[details.flag]}” on report ${details.reportNumber}`;
      return details.note ? `${sentence}: “${details.note}”` : `${sentence}.`;
    }
    case 'machineReassigned':
      return `${userName} moved ${details.machineQr} from ${details.previousCustomerName} to ${details.customerName}.`;
    case 'statementCreated':
      return `${userName} created statement ${details.statementNumber} for ${details.customerName} (${formatCents(details.totalCents, details.currency)}).`;
    case 'masterDataImported':
      return `${userName} imported ${details.fileName}: ${formatNumber(details.createdCount)} new, ${formatNumber(details.updatedCount)} changed.`;
    case 'userInvited':
      return `${userName} invited ${details.displayName} as a ${details.role}.`;
    case 'userRoleChanged':
      return `${userName} made ${details.displayName} a ${details.role}.`;
    case 'userRenamed':
      return `${userName} renamed ${details.previousDisplayName} to ${details.displayName}.`;
    case 'userDeactivated':
      return `${userName} deactivated ${details.displayName}.`;
    case 'userReactivated':
      return `${userName} reactivated ${details.displayName}.`;
    case 'subscriptionChanged':
      return `${userName} ${details.subscriptionActive ? 'activated' : 'deactivated'} the subscription.`;
  }
}
