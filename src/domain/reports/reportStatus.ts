import type { ReportFlag, ReportState } from './reportSummary';

export const REPORT_STATUS_NAMES = {
  voided: 'Voided',
  mismatch: 'Mismatch',
  replaced: 'Replaced',
  fault: 'Fault',
  fileMissing: 'File missing',
  billed: 'Billed',
  verified: 'Verified',
} as const;

export type ReportStatus = keyof typeof REPORT_STATUS_NAMES;

export const REPORT_FLAG_NAMES: Record<ReportFlag, string> = {
  powerFault: 'Power fault',
  lightingFault: 'Lighting fault',
  fileMissing: 'File missing',
  mismatch: 'Does not match its seal',
  counterReset: 'Counter reset',
  counterBackwards: 'Counter runs backwards',
};

/** Returns the one fact about a report that matters most to the office. */
export function getReportStatus(state: ReportState): ReportStatus {
  if (state.voidedAt !== null) {
    return 'voided';
  }
  if (state.supersededByReportId !== null) {
    return 'replaced';
  }
  if (state.verificationStatus !== 'verified') {
    return state.verificationStatus;
  }
  if (state.openFlags.includes('powerFault') || state.openFlags.includes('lightingFault')) {
    return 'fault';
  }
  return state.statementId === null ? 'verified' : 'billed';
}
