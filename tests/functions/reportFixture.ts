import { randomUUID } from 'node:crypto';
import type { AuditEntry } from '../../src/domain/audit/auditEntry';
import type { Machine } from '../../src/domain/masterData/machine';
import type { ReportContent } from '../../src/domain/reports/report';
import type { ReportSummary } from '../../src/domain/reports/reportSummary';
import { listEffectiveVisits } from '../../src/domain/summaries/visitOrder';
import { decodeWeeklySummary } from '../../src/domain/summaries/weeklySummary';
import { createSignedInClient } from '../support/emulatorAccounts';
import { listDocuments, readDocument } from '../support/emulatorDatabase';
import { buildMachineReport, submitReport } from '../support/submitReport';
import { createTestCompany } from '../support/testCompany';

export function readSummary(reportId: string): Promise<ReportSummary | null> {
  return readDocument('reportSummaries', reportId);
}

/** A company with signed-in clients. Tests share it and stay independent by adding a machine each. */
export async function createReportFixture() {
  const company = await createTestCompany();
  const [customer, technicianClient, managerClient] = await Promise.all([
    company.addCustomer(),
    createSignedInClient(company.technician),
    createSignedInClient(company.manager),
  ]);

  async function addMachine(fields: Partial<Machine> = {}) {
    const machine = await company.addMachine({
      qrCode: randomUUID(),
      customerId: customer.id,
      ...fields,
    });
    const buildReport = (overrides?: Partial<ReportContent>) =>
      buildMachineReport({ company, customer, machine }, overrides);
    return {
      ...machine,
      buildReport,
      submitVisit: (overrides?: Partial<ReportContent>) =>
        submitReport(technicianClient, buildReport(overrides)),
      readFields: () => readDocument<Machine>('machines', machine.id),
      /** Returns the machine's effective visits as the office loads them. */
      async listVisitRows() {
        const weeklySummaries = await listDocuments('weeklySummaries', company.id);
        const rows = weeklySummaries.flatMap(decodeWeeklySummary);
        return listEffectiveVisits(rows.filter(row => row.machineId === machine.id));
      },
    };
  }

  async function listAuditEntries(targetId: string): Promise<AuditEntry[]> {
    const entries = await listDocuments<AuditEntry>('auditEntries', company.id);
    return entries
      .filter(entry => entry.targetId === targetId)
      .sort((first, second) => first.at - second.at);
  }

  return { company, customer, technicianClient, managerClient, addMachine, listAuditEntries };
}

export type ReportFixture = Awaited<ReturnType<typeof createReportFixture>>;
export type TestMachine = Awaited<ReturnType<ReportFixture['addMachine']>>;
