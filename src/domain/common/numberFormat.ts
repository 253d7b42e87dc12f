// Intl output varies with the OS version, so screens and PDFs share these fixed formats.

function groupThousands(decimalText: string): string {
  return decimalText.replace(/\d+/, digits => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** Formats 1450 as "1,450" and 2.5 as "2.5". */
export function formatNumber(value: number, maxFractionDigits = 3): string {
  return groupThousands(String(Number(value.toFixed(maxFractionDigits))));
}

/** Formats as "2.5 kg". */
export function formatQuantity({ quantity, unit }: { quantity: number; unit: string }): string {
  return `${formatNumber(quantity)} ${unit}`;
}

/** Formats as "1 report" or "1,200 reports". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

const CURRENCY_SYMBOLS: Record<string, string> = { EUR: '€', GBP: '£', USD: '$' };

/** Formats with two to four decimals, because a unit price can be a fraction of a cent. */
export function formatMoney(amount: number, currency: string): string {
  const digits = groupThousands(
    Math.abs(amount)
      .toFixed(4)
      .replace(/0{1,2}$/, ''),
  );
  const sign = amount < 0 ? '−' : '';
  return `${sign}${CURRENCY_SYMBOLS[currency] ?? `${currency} `}${digits}`;
}

export function formatCents(amountCents: number, currency: string): string {
  return formatMoney(amountCents / 100, currency);
}
