import { currencies } from 'countries-list/currencies';
import { FieldError } from '../common/fieldError';
import { bestMatches } from '../text/matching';
import { amountText, readAmount, type Money } from './amounts';

/** ISO 4217 */
const CURRENCIES = new Map(
  Object.entries(currencies).map(([code, { name, decimals }]) => [
    code,
    { code, name, isWhole: decimals === 0 },
  ]),
);

export const isCurrency = (code: string): boolean => CURRENCIES.has(code);

export function searchCurrencies(search: string): { code: string; name: string }[] {
  return bestMatches([...CURRENCIES.values()], search, ({ code, name }) => [code, name]);
}

/** A claim that is already `stored` with a code that is no currency may keep it. Throws a `FieldError`. */
export function readMoney({ amount, currency }: Money, stored?: Money): Money {
  if (!isCurrency(currency) && currency !== stored?.currency)
    throw new FieldError(
      'currency',
      `${currency} is not a currency code. Choose one such as EUR, USD or JPY.`,
    );
  const { hundredths, problem } = readAmount(amount, CURRENCIES.get(currency)?.isWhole);
  if (hundredths === undefined) throw new FieldError('amount', problem);
  return { amount: amountText(hundredths), currency };
}

/** The amount as people write it in its currency: "18.40", but "1200" of yen. */
export function figureOf({ amount, currency }: Money): string {
  return CURRENCIES.get(currency)?.isWhole ? amount.replace(/\.00$/, '') : amount;
}

export const moneyText = (money: Money): string => `${figureOf(money)} ${money.currency}`;
