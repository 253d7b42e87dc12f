import { calculateAmountCents } from './amountCents';

it.each([
  [1, 1.005, 101],
  [1.15, 0.1, 12],
  [2.5, 0.246, 62],
  [0.5, 8.03, 402],
])('rounds the half cent of %d × %d up to %d', (quantity, price, expectedCents) => {
  expect(calculateAmountCents(quantity, price)).toBe(expectedCents);
});

it('rounds less than half a cent down', () => {
  expect(calculateAmountCents(1, 1.004999)).toBe(100);
});

it('divides by the quantity per price before it rounds', () => {
  expect(calculateAmountCents(7, 58.5, 60)).toBe(683);
});

it('is exact near the largest quantity and price', () => {
  expect(calculateAmountCents(999_999.5, 999_999.99)).toBe(99_999_949_000_001);
});
