import { passportWarning } from './passportWarning';

const passport = (expiresOn: string, status = 'accepted') => ({ type: 'passport', expiresOn, status });
const urgency = (...papers) => passportWarning(papers, '2027-03-01', '2027-03-15')?.isUrgent;

test('a passport is judged by the day of coming home, and a new one ends the warning', () => {
  expect(urgency(passport('2027-02-01'))).toBe(true);
  expect(urgency(passport('2027-03-14'))).toBe(true);
  expect(urgency(passport('2027-09-01'))).toBe(false);
  expect(urgency(passport('2027-10-01'))).toBeUndefined();
  expect(urgency(passport('2027-03-14'), passport('2037-01-01', 'submitted'))).toBeUndefined();
  expect(urgency(passport('2027-03-14'), passport('2037-01-01', 'rejected'))).toBe(true);
});
