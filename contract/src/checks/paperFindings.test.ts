import { expect, test } from 'vitest';
import type { Weekend } from '../plan/weekends';
import { paperFindings, type PaperOnFile } from './paperFindings';

const TRIP = { userIds: ['Ana'], setsOffOn: '2027-08-25', leavesOn: '2027-08-30', homeOn: '2027-08-31' };
const passport = (expiresOn: string | null, country = 'Portugal'): PaperOnFile => ({
  type: 'passport',
  country,
  expiresOn,
});
const visa = (country: string, expiresOn: string): PaperOnFile => ({ type: 'visa', country, expiresOn });

function messages(papers: PaperOnFile[], { country = 'US', passportMonths = 0, isInland = false } = {}) {
  const weekend = { country, passportMonths } as Weekend;
  return paperFindings(weekend, [{ ...TRIP, isInland }], new Map([['Ana', papers]]), String).map(
    ({ message }) => message,
  );
}

test('a passport must last the trip, and the months that the weekend asks for', () => {
  expect(messages([passport('2027-08-21')])).toEqual([
    'Ana’s passport expires on 21 Aug 2027, before the trip starts on 25 Aug 2027.',
  ]);
  expect(messages([passport('2027-08-30')])[0]).toContain('before the trip ends on 31 Aug 2027');
  expect(messages([passport('2027-08-31')])).toEqual([]);
  expect(messages([passport('2028-02-28')], { passportMonths: 6 })[0]).toContain(
    'must last until 29 Feb 2028',
  );
  expect(messages([passport('2028-02-29')], { passportMonths: 6 })).toEqual([]);
});

test.each(['US', 'USA', 'U.S.A.', 'united states'])(
  'a visa from "%s" must last until they leave',
  (country) => {
    expect(messages([visa(country, '2027-08-29')])[0]).toContain(
      'visa for United States expires on 29 Aug 2027',
    );
    expect(messages([visa(country, '2027-08-30')], { passportMonths: 6 })).toEqual([]);
  },
);

test('a Schengen visa counts in each of its states', () => {
  expect(messages([visa('Schengen', '2027-01-01')], { country: 'BE' })).toHaveLength(1);
  expect(messages([visa('Belgium', '2027-01-01'), visa('France', '2028-01-01')], { country: 'BE' })).toEqual(
    [],
  );
});

test.each([
  ['a second, valid passport', [passport('2026-01-01'), passport('2035-01-01', 'Brazil')], {}],
  ['an old visa for another country', [visa('China', '2025-04-30')], {}],
  ['a renewed visa', [visa('USA', '2025-04-30'), visa('United States', '2030-04-30')], {}],
  ['a passport with no date', [passport(null)], {}],
  ['a race in their own country', [passport('2026-01-01')], { country: 'PT', isInland: true }],
])('no alarm for %s', (_name, papers, weekend) => {
  expect(messages(papers, weekend)).toEqual([]);
});
