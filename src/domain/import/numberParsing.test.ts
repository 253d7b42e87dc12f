import { inferDecimalMark, parseNumberCandidates } from './numberParsing';

describe('parseNumberCandidates', () => {
  it.each([
    ['0,246', 0.246],
    ['12,50', 12.5],
    ['1.234,56', 1234.56],
    ['1,234.56', 1234.56],
    ['12,50 €', 12.5],
    ['EUR 12.50', 12.5],
    ['12,-', 12],
    ['1\u00a0234,5', 1234.5],
    ["1'234.50", 1234.5],
    ['1.234.567', 1_234_567],
    ['1234,567', 1234.567],
    ['1.89E+01', 18.9],
    ['.5', 0.5],
    ['−3', -3],
  ])('reads %s as %d', (text, expectedValue) => {
    expect(parseNumberCandidates(text, null)).toEqual([expectedValue]);
  });

  it.each(['n/a', 'ca. 12', '€', '-', 'E5', '1,2,3', '12 50', '1.2.2026', '5 %', '1€50'])(
    'reads no number in %s',
    text => {
      expect(parseNumberCandidates(text, null)).toEqual([]);
    },
  );

  it('returns both meanings of 1,234', () => {
    expect(parseNumberCandidates('1,234', null)).toEqual([1234, 1.234]);
  });

  it('resolves 1,234 by the decimal mark of its column', () => {
    expect(parseNumberCandidates('1,234', ',')).toEqual([1.234]);
  });
});

describe('inferDecimalMark', () => {
  it('takes the mark from an unambiguous value', () => {
    expect(inferDecimalMark(['1,234', '7', '', '12,50'])).toBe(',');
  });

  it('returns null when the values disagree', () => {
    expect(inferDecimalMark(['12,50', '3.20'])).toBeNull();
  });
});
