import { getReportNumber } from './reportNumber';

const REPORT = {
  id: '0000003f-0000-4000-8000-000000000000',
  startAt: Date.parse('2026-12-31T23:30:00Z'),
  utcOffsetMinutes: 0,
};

it('joins the visit date and the start of the id in Base32', () => {
  expect(getReportNumber(REPORT)).toBe('261231-00001Z');
});

it('uses the local date of the visit', () => {
  expect(getReportNumber({ ...REPORT, utcOffsetMinutes: 60 })).toBe('270101-00001Z');
});
