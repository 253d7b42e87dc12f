import type { z } from 'zod';
import { reportContentSchema } from '../reports/report';
import { getReportNumber } from '../reports/reportNumber';
import { getReportStatus, REPORT_STATUS_NAMES } from '../reports/reportStatus';
import { isEffectiveReport, type ReportRow } from '../reports/reportSummary';
import { formatCheckResult, formatDeliveryLines } from '../reports/reportText';
import { toWallClockDate } from '../time/localTime';
import { createExportTable, type ExportColumn, type ExportTable } from './exportTable';

/** The sealed texts that a row lacks. They are absent when the report document is malformed. */
export const reportTextsSchema = reportContentSchema
  .pick({
    remarks: true,
    powerNote: true,
    lightingNote: true,
    customerSignerName: true,
    machineSerial: true,
  })
  .partial();

export type ReportTexts = z.infer<typeof reportTextsSchema>;

export interface ExportedReport {
  row: ReportRow;
  texts: ReportTexts;
}

/** A replaced, voided or mismatching report exports no amount, so a sum counts each visit once. */
function getEffectiveAmount(row: ReportRow, amount: number | null): number | null {
  return isEffectiveReport(row) ? amount : null;
}

const IDENTITY_COLUMNS: ExportColumn<{ row: ReportRow }>[] = [
  { header: 'Report number', type: 'text', getValue: ({ row }) => getReportNumber(row) },
  {
    header: 'Status',
    type: 'text',
    getValue: ({ row }) => REPORT_STATUS_NAMES[getReportStatus(row)],
  },
  { header: 'Technician', type: 'text', getValue: ({ row }) => row.userName },
  { header: 'Customer', type: 'text', getValue: ({ row }) => row.customerName },
  { header: 'Machine code', type: 'text', getValue: ({ row }) => row.machineQr },
  {
    header: 'Start',
    type: 'dateTime',
    getValue: ({ row }) => toWallClockDate(row.startAt, row.utcOffsetMinutes),
  },
];

const REPORT_COLUMNS: ExportColumn<ExportedReport>[] = [
  ...IDENTITY_COLUMNS,
  {
    header: 'End',
    type: 'dateTime',
    getValue: ({ row }) => toWallClockDate(row.endAt, row.utcOffsetMinutes),
  },
  {
    header: 'Minutes',
    type: 'number',
    getValue: ({ row }) => getEffectiveAmount(row, row.minutes),
  },
  { header: 'Activities', type: 'text', getValue: ({ row }) => row.activityLabels.join(', ') },
  {
    header: 'Delivered goods',
    type: 'text',
    getValue: ({ row }) => formatDeliveryLines(row.deliveryLines),
  },
  { header: 'Previous counter', type: 'number', getValue: ({ row }) => row.counterPrev },
  { header: 'Counter', type: 'number', getValue: ({ row }) => row.counterNow },
  {
    header: 'Units sold',
    type: 'number',
    getValue: ({ row }) => getEffectiveAmount(row, row.effectiveUnitsSold),
  },
  {
    header: 'Power supply',
    type: 'text',
    getValue: ({ row, texts }) => formatCheckResult(row.powerOk, texts.powerNote ?? null),
  },
  {
    header: 'Lighting',
    type: 'text',
    getValue: ({ row, texts }) => formatCheckResult(row.lightingOk, texts.lightingNote ?? null),
  },
  { header: 'Remarks', type: 'text', getValue: ({ texts }) => texts.remarks ?? null },
  { header: 'Signer', type: 'text', getValue: ({ texts }) => texts.customerSignerName ?? null },
  { header: 'Model', type: 'text', getValue: ({ row }) => row.machineModel },
  { header: 'Serial number', type: 'text', getValue: ({ texts }) => texts.machineSerial ?? null },
];

const DELIVERY_COLUMNS: ExportColumn<{
  row: ReportRow;
  line: ReportRow['deliveryLines'][number];
}>[] = [
  ...IDENTITY_COLUMNS,
  { header: 'Article', type: 'text', getValue: ({ line }) => line.articleName },
  {
    header: 'Quantity',
    type: 'number',
    getValue: ({ row, line }) => getEffectiveAmount(row, line.quantity),
  },
  { header: 'Unit', type: 'text', getValue: ({ line }) => line.unit },
  { header: 'Unit price', type: 'money', getValue: ({ line }) => line.unitPrice },
  { header: 'Currency', type: 'text', getValue: ({ row }) => row.currency },
];

/** Returns one table with a row per report and one with a row per delivery line. */
export function buildReportTables(reports: readonly ExportedReport[]): ExportTable[] {
  const deliveries = reports.flatMap(({ row }) => row.deliveryLines.map(line => ({ row, line })));
  return [
    createExportTable('Reports', REPORT_COLUMNS, reports),
    createExportTable('Deliveries', DELIVERY_COLUMNS, deliveries),
  ];
}
