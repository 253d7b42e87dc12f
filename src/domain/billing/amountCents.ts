/** Quantities and prices are at most 1,000,000, so nine decimals fit in a safe integer. */
const SCALE = 1_000_000_000;
const PRODUCT_UNITS_PER_CENT = (BigInt(SCALE) * BigInt(SCALE)) / 100n;

function toScaledInteger(value: number): bigint {
  return BigInt(Math.round(value * SCALE));
}

/**
 * Returns `quantity × price / quantityPerPrice` in cents, rounded half up, for non-negative
 * arguments. The arithmetic is in integers, because 1.005 × 100 is 100.4999… in floating point.
 */
export function calculateAmountCents(
  quantity: number,
  price: number,
  quantityPerPrice = 1,
): number {
  const product = toScaledInteger(quantity) * toScaledInteger(price);
  const divisor = PRODUCT_UNITS_PER_CENT * BigInt(quantityPerPrice);
  return Number((product + divisor / 2n) / divisor);
}
