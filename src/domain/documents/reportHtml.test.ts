import { buildDeliveryLine, buildSealedReport } from '../../../tests/support/builders';
import { buildReportSummary } from '../../../tests/support/summaryBuilders';
import type { Report } from '../reports/report';
import type { ReportSummary } from '../reports/reportSummary';
import { renderReportHtml } from './reportHtml';

function renderText(report: Report, state?: ReportSummary): string {
  return renderReportHtml({ report, imageUris: {}, state })
    .replace(/<style>[^<]*|<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
}

it('shows the visit in the local time at which it took place', () => {
  const report = buildSealedReport({
    startAt: Date.parse('2026-10-31T23:30Z'),
    utcOffsetMinutes: 60,
  });

  expect(renderText(report)).toContain('1 Nov 2026 00:30–01:00 · 30 min');
});

it('shows both time stamps and the hash', () => {
  const report = { ...buildSealedReport(), serverCreatedAt: Date.parse('2026-11-02T11:05Z') };

  expect(renderText(report)).toContain(
    `Device time 2 Nov 2026, 10:00 Server time 2 Nov 2026, 12:05 SHA-256 hash ${report.contentHash}`,
  );
});

it('says that a pending report is not yet uploaded', () => {
  expect(renderText(buildSealedReport())).toContain('Server time not yet uploaded');
});

it('lists goods without their prices', () => {
  const text = renderText(buildSealedReport({ deliveryLines: [buildDeliveryLine()] }));

  expect(text).toContain('Espresso beans 2.5 kg');
  expect(text).not.toMatch(/18\.9|€/);
});

it('shows a fault with its note', () => {
  const report = buildSealedReport({ lightingOk: false, lightingNote: 'Tube flickers' });

  expect(renderText(report)).toContain('Power supply OK Lighting Fault Tube flickers');
});

it('names an image that is not available', () => {
  expect(renderText(buildSealedReport())).toContain('Signature not available');
});

it.each<[string, Partial<ReportSummary>]>([
  ['Replaced. The report whose number ends in 00000G', { supersededByReportId: '00000010' }],
  ['Voided. Entered twice', { voidedAt: 1, voidReason: 'Entered twice' }],
  ['Verification failed.', { verificationStatus: 'mismatch' }],
  ['File missing.', { verificationStatus: 'fileMissing' }],
])('shows the notice "%s" only in that state', (expectedNotice, state) => {
  const report = buildSealedReport();

  expect(renderText(report, buildReportSummary(state))).toContain(expectedNotice);
  expect(renderText(report, buildReportSummary())).not.toContain(expectedNotice);
});
