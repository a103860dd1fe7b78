// Money is held as whole hundredths, and travels as text with two decimals.

const MAX_HUNDREDTHS = 100_000 * 100;

const PLAIN = /^(\d*)(?:[.,](\d{0,2}))?$/;
// A dot or a comma is a thousands mark only when the other one follows as the decimal mark.
const GROUPED = [
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/,
  /^([1-9]\d{0,2}(?:,\d{2,3})*,\d{3})\.(\d{1,2})$/,
];
// With no decimals in the currency, any mark before three digits is a thousands mark.
const GROUPED_WHOLE = /^([1-9]\d{0,2}(?:[.,]\d{3})+)$/;
const WHOLE_HINT = 'This currency has no decimals. Enter a whole amount, such as 1200.';

export type AmountReading = { hundredths: number; problem?: never } | { hundredths?: never; problem: string };

/** Reads an amount as people type it. It never rounds, and takes "1,284" only in a currency that `isWhole`. */
export function readAmount(typed: string, isWhole = false): AmountReading {
  const text = typed.normalize('NFKC').trim();
  if (!/\d/.test(text) || /[^\d.,'’ -]/.test(text)) return { problem: 'Enter an amount such as 18.40.' };
  const parts = [PLAIN, ...GROUPED, ...(isWhole ? [GROUPED_WHOLE] : [])]
    .map((form) => form.exec(text.replace(/^-/, '')))
    .find(Boolean);
  if (isWhole && (!parts || Number(parts[2] ?? 0) > 0)) return { problem: WHOLE_HINT };
  if (!parts) return { problem: 'Use at most two decimals and no thousands mark, such as 1284.50.' };

  const [, whole = '', decimals = ''] = parts;
  const hundredths = Number(whole.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  if (hundredths === 0 || text.startsWith('-')) return { problem: 'Enter an amount above 0.' };
  if (hundredths > MAX_HUNDREDTHS) return { problem: 'Enter at most 100000.' };
  return { hundredths };
}

/** "1284.50" */
export function amountText(hundredths: number): string {
  return `${Math.trunc(hundredths / 100)}.${String(hundredths % 100).padStart(2, '0')}`;
}

/** The reverse of `amountText`. */
export function hundredthsOf(amount: string): number {
  return Number(amount.replace('.', ''));
}

export interface Money {
  amount: string;
  currency: string;
}

/** One total for each currency, in the order of their codes. Currencies are never added together. */
export function totalsByCurrency(claims: readonly Money[]): Money[] {
  const totals = new Map<string, number>();
  for (const { amount, currency } of claims)
    totals.set(currency, (totals.get(currency) ?? 0) + hundredthsOf(amount));
  return [...totals.keys()]
    .sort()
    .map((currency) => ({ currency, amount: amountText(totals.get(currency) ?? 0) }));
}
