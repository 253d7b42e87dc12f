import { listReportProblems } from '../../functions/src/reports/reportProblems';
import { storedReportSchema } from '../../functions/src/reports/storedReport';
import { previewStatements, selectPendingRows } from '../../src/domain/billing/billingPreview';
import { buildCompany } from '../../tests/support/builders';
import { generateDemoHistory } from './demoHistory';
import { toHostDate } from './hostTime';

// The pixels do not matter here, and drawing them takes most of the time.
jest.mock('./images/machinePhoto', () => ({
  PHOTO_SCENE_COUNT: 1,
  drawMachinePhotoJpeg: () => Buffer.from('photo'),
}));
jest.mock('./images/signatureImage', () => ({
  drawSignaturePng: (name: string) => Buffer.from(name),
}));

const NOW = Date.parse('2027-01-08T11:00');
const history = generateDemoHistory(buildCompany({ id: 'company-1' }), NOW);

it('seals only reports that verifyReport accepts', () => {
  const problems = history.reports.flatMap(report =>
    listReportProblems(storedReportSchema.parse(report), new Map()),
  );

  expect(problems).toEqual([]);
});

it('leaves faults, a reset and a missing file that need attention', () => {
  expect(new Set(history.summaries.flatMap(summary => summary.openFlags))).toEqual(
    new Set(['powerFault', 'lightingFault', 'counterReset', 'fileMissing']),
  );
});

it('leaves a credit and one missing price for billing', () => {
  const rows = history.summaries;
  const sources = { ...history, rows, customers: [], referencedStatements: history.statements };

  const previews = previewStatements(selectPendingRows(rows, { to: toHostDate(NOW) }), sources);

  expect(previews.flatMap(preview => preview.unpricedReports)).toHaveLength(1);
  expect(previews.flatMap(({ content }) => content.lines.map(line => line.kind))).toContain(
    'credit',
  );
});
