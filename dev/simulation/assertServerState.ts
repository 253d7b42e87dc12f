import assert from 'node:assert/strict';
import type { AuditEntry } from '../../src/domain/audit/auditEntry';
import { groupBy } from '../../src/domain/common/groupBy';
import { sumBy } from '../../src/domain/common/sumBy';
import type { Machine } from '../../src/domain/masterData/machine';
import type { Report } from '../../src/domain/reports/report';
import { decodeWeeklySummary } from '../../src/domain/summaries/weeklySummary';
import { listCompanyDocuments, waitForSummaries } from './simulatedCompany';

/** What the technician entered for a report whose Finish succeeded. */
export interface FinishedVisit {
  report: Report;
  counter: number;
  minutes: number;
  quantity: number;
}

async function assertStoredOnce(companyId: string, visits: FinishedVisit[]): Promise<void> {
  const summaries = await waitForSummaries(companyId);
  const reports = await listCompanyDocuments<Report>('reports', companyId);
  const auditEntries = await listCompanyDocuments<AuditEntry>('auditEntries', companyId);
  for (const { id, contentHash } of visits.map(visit => visit.report)) {
    assert.deepEqual(
      {
        id,
        contentHash: reports.find(report => report.id === id)?.contentHash,
        status: summaries.find(summary => summary.id === id)?.verificationStatus,
        auditEntryCount: auditEntries.filter(entry => entry.targetId === id).length,
      },
      { id, contentHash, status: 'verified', auditEntryCount: 1 },
    );
  }
  assert.deepEqual({ reportCount: reports.length }, { reportCount: visits.length });
}

/** Each counter only rises, so a machine's units sold are its last reading minus its first. */
async function assertMachineTotals(companyId: string, visits: FinishedVisit[]): Promise<void> {
  const machines = await listCompanyDocuments<Machine>('machines', companyId);
  const weeklySummaries = await listCompanyDocuments('weeklySummaries', companyId);
  const companyRows = weeklySummaries.flatMap(decodeWeeklySummary);
  for (const [machineId, machineVisits] of groupBy(visits, visit => visit.report.machineId)) {
    const rows = companyRows.filter(row => row.machineId === machineId);
    const counters = machineVisits.map(visit => visit.counter);
    assert.deepEqual(
      {
        machineId,
        lastCounter: machines.find(machine => machine.id === machineId)?.lastCounter,
        unitsSold: sumBy(rows, row => row.effectiveUnitsSold ?? 0),
        minutes: sumBy(rows, row => row.minutes),
        quantity: sumBy(rows, row => sumBy(row.deliveryLines, line => line.quantity)),
      },
      {
        machineId,
        lastCounter: Math.max(...counters),
        unitsSold: Math.max(...counters) - Math.min(...counters),
        minutes: sumBy(machineVisits, visit => visit.minutes),
        quantity: sumBy(machineVisits, visit => visit.quantity),
      },
    );
  }
}

/** Throws unless the server has each of `visits` exactly once, verified, and in every total. */
export async function assertServerState(companyId: string, visits: FinishedVisit[]): Promise<void> {
  await assertStoredOnce(companyId, visits);
  await assertMachineTotals(companyId, visits);
}
