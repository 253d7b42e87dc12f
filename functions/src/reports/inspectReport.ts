import { listMediaPaths } from '../../../src/domain/reports/mediaPaths';
import type { Report } from '../../../src/domain/reports/report';
import type { ReportSummary } from '../../../src/domain/reports/reportSummary';
import {
  createReportSummary,
  type SummarizedFields,
} from '../../../src/domain/summaries/createReportSummary';
import { getDatabase } from '../common/database';
import { readStoredDigests } from '../media/mediaFiles';
import { listReportProblems } from './reportProblems';
import { recoverSummarizedFields, storedReportSchema } from './storedReport';

// Problems quote the client's values, so these limits keep the audit entry storable.
const MAX_PROBLEM_COUNT = 20;
const MAX_PROBLEM_LENGTH = 400;

export interface ReportInspection {
  summary: ReportSummary;
  /** The reasons for a `mismatch`. Empty for any other status. */
  problems: string[];
}

function createMismatch(fields: SummarizedFields, problems: string[]): ReportInspection {
  return {
    summary: createReportSummary(fields, { verificationStatus: 'mismatch', missingFilePaths: [] }),
    problems: problems.slice(0, MAX_PROBLEM_COUNT).map(text => text.slice(0, MAX_PROBLEM_LENGTH)),
  };
}

/** A customer that never arrived is no problem: the report holds the name that was signed for. */
async function listCustomerProblems({ customerId, companyId }: Report): Promise<string[]> {
  const customer = await getDatabase().collection('customers').doc(customerId).get();
  return customer.exists && customer.get('companyId') !== companyId
    ? [`customerId ${customerId} does not belong to companyId ${companyId}`]
    : [];
}

/** Classifies the decoded `fields` of a report document, whatever their shape. */
export async function inspectReport(
  fields: unknown,
  receivedAt: number,
): Promise<ReportInspection> {
  const { data: report, error } = storedReportSchema.safeParse(fields);
  if (error) {
    return createMismatch(
      recoverSummarizedFields(fields, receivedAt),
      error.issues.map(issue => `${issue.path.join('.') || 'report'}: ${issue.message}`),
    );
  }

  const paths = listMediaPaths(report);
  const [storedDigests, customerProblems] = await Promise.all([
    readStoredDigests(paths),
    listCustomerProblems(report),
  ]);
  const problems = [...listReportProblems(report, storedDigests), ...customerProblems];
  if (problems.length > 0) {
    return createMismatch(report, problems);
  }

  const missingFilePaths = paths.filter(path => !storedDigests.has(path));
  const verificationStatus = missingFilePaths.length > 0 ? 'fileMissing' : 'verified';
  return {
    summary: createReportSummary(report, { verificationStatus, missingFilePaths }),
    problems,
  };
}
