import fc from 'fast-check';
import { expect, test } from 'vitest';
import { amountText, hundredthsOf, readAmount, totalsByCurrency } from './amounts';
import { moneyText, readMoney, searchCurrencies } from './currencies';

test.each([
  ['18,40', 1840],
  ['19.99', 1999],
  ['1.284,50', 128450],
  ['1,284.50', 128450],
  ['1 284,50', 128450],
  ['1\u202f284,50', 128450],
  ["1'284.50", 128450],
  [' 18,4 ', 1840],
  ['.5', 50],
  ['１８．４０', 1840],
  ['100000', 10_000_000],
])('%s is read as %i hundredths', (typed, hundredths) => expect(readAmount(typed)).toEqual({ hundredths }));

test.each([
  ['12.375', 'two decimals and no thousands mark'],
  ['1,284', 'two decimals and no thousands mark'],
  ['1.284.50', 'two decimals'],
  ['18 40', 'two decimals'],
  ['0', 'above 0'],
  ['0,00', 'above 0'],
  ['-5', 'above 0'],
  ['100000.01', 'at most 100000'],
  ['', 'Enter an amount'],
  ['1e3', 'Enter an amount'],
])('"%s" is refused', (typed, words) => expect(readAmount(typed).problem).toContain(words));

test('every allowed amount survives being written and read', () => {
  const survives = (hundredths) =>
    readAmount(amountText(hundredths)).hundredths === hundredths &&
    hundredthsOf(amountText(hundredths)) === hundredths;
  expect(fc.check(fc.property(fc.integer({ min: 1, max: 10_000_000 }), survives), { seed: 7 }).failed).toBe(
    false,
  );
});

test('totals are exact, and never cross currencies', () => {
  const claims = [
    { amount: '0.10', currency: 'GBP' },
    { amount: '5.00', currency: 'EUR' },
    { amount: '0.20', currency: 'GBP' },
  ];
  expect(totalsByCurrency(claims)).toEqual([
    { amount: '5.00', currency: 'EUR' },
    { amount: '0.30', currency: 'GBP' },
  ]);
});

test.each(['1,200', '1.200', '1 200', '1200.00', '1,200.00', '１，２００'])('%s yen are 1200', (amount) => {
  const money = readMoney({ amount, currency: 'JPY' });
  expect([money.amount, moneyText(money)]).toEqual(['1200.00', '1200 JPY']);
});

test.each([
  ['12.50', 'JPY', 'no decimals'],
  ['1,20', 'KRW', 'no decimals'],
  ['100,001', 'JPY', 'at most 100000'],
  ['1,200', 'EUR', 'two decimals'],
  ['12.375', 'BHD', 'two decimals'],
  ['5', 'YEN', 'YEN is not a currency'],
  ['5', 'EUO', 'EUO is not a currency'],
])('%s %s is refused', (amount, currency, words) =>
  expect(() => readMoney({ amount, currency })).toThrow(words),
);

test('a currency is found by its name', () => expect(searchCurrencies('yen')[0].code).toBe('JPY'));
