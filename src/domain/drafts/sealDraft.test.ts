import {
  buildCompany,
  buildDeliveryLine,
  buildSealedReport,
  buildUser,
} from '../../../tests/support/builders';
import type { Report } from '../reports/report';
import { getReportNumber } from '../reports/reportNumber';
import { createCorrectionDraft } from './createDraft';
import type { DraftValues } from './draft';
import { sealDraft } from './sealDraft';

function sealCorrection(report: Report, id: string, changes: Partial<DraftValues> = {}): Report {
  const draft = createCorrectionDraft(
    { id, deviceCreatedAt: report.endAt + 1, utcOffsetMinutes: -300 },
    report,
    [],
  );
  return sealDraft(
    { ...draft, values: { ...draft.values, ...changes } },
    {
      user: buildUser({ id: report.userId }),
      company: buildCompany({ id: report.companyId, hourlyRate: 99 }),
      customerSignerName: 'Mia Petersen',
      customerSignature: { path: 'customer.png', digest: 'a'.repeat(64) },
      employeeSignature: { path: 'employee.png', digest: 'b'.repeat(64) },
    },
  );
}

describe('a sealed correction', () => {
  const original = buildSealedReport({
    remarks: 'Descaled',
    counterPrev: 1200,
    counterNow: 1450,
    deliveryLines: [buildDeliveryLine({ unitPrice: 18.9 })],
  });

  it('names the report that it corrects', () => {
    expect(sealCorrection(original, 'aaaaaaaa').remarks).toBe(
      `Descaled\nCorrects report ${getReportNumber(original)}.`,
    );
  });

  it('keeps the prices, the rate and the time zone of the visit', () => {
    expect(sealCorrection(original, 'aaaaaaaa')).toMatchObject({
      hourlyRate: 60,
      utcOffsetMinutes: 60,
      deliveryLines: [{ unitPrice: 18.9 }],
    });
  });

  it('compares the new reading with the original previous one', () => {
    expect(sealCorrection(original, 'aaaaaaaa', { counter: '1405' }).unitsSold).toBe(205);
  });

  it('of a correction belongs to the first version', () => {
    const secondCorrection = sealCorrection(sealCorrection(original, 'aaaaaaaa'), 'bbbbbbbb');

    expect(secondCorrection).toMatchObject({ originalReportId: original.id, revision: 2 });
  });

  it('drops the reset remark together with the reset', () => {
    const resetReport = sealCorrection(original, 'aaaaaaaa', { counter: '30' });

    expect(sealCorrection(resetReport, 'bbbbbbbb', { counter: '1300' }).remarks).not.toContain(
      'reset',
    );
  });
});
