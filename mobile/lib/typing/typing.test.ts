import { readTypedDate, spellDate } from './typedDate';
import { readTypedTime } from './typedTime';

test.each([
  ['640', '06:40'],
  ['0640', '06:40'],
  ['6.40', '06:40'],
  ['6', '06:00'],
  ['18', '18:00'],
  ['18h', '18:00'],
  ['18h30', '18:30'],
  ['130', '01:30'],
  ['6:40 PM', '18:40'],
  ['12am', '00:00'],
  ['12:15pm', '12:15'],
  ['24:00', null],
  ['6:4', null],
  ['6:60', null],
  ['13pm', null],
  ['', null],
])('the time %j reads as %j', (typed, time) => {
  expect(readTypedTime(typed)).toBe(time);
});

test.each([
  ['2027-07-02', '2027-07-02'],
  ['2 Jul 2027', '2027-07-02'],
  ['july 2, 2027', '2027-07-02'],
  ['13/7/2027', '2027-07-13'],
  ['7/13/2027', '2027-07-13'],
  ['7.7.2027', '2027-07-07'],
  ['2 jul', '2027-07-02'],
  ['2 jan', '2028-01-02'],
  ['2/7/2027', null],
  ['2/7', null],
  ['30 Feb 2027', null],
  ['2 Jul 20', null],
  ['soon', null],
])('the date %j reads as %j', (typed, date) => {
  expect(readTypedDate(typed, '2027-11-20')).toBe(date);
});

test('a date reads back as it is shown', () => {
  expect(spellDate('2027-10-21')).toBe('Thu 21 Oct 2027');
  expect(readTypedDate('Thu 21 Oct 2027', '2020-01-01')).toBe('2027-10-21');
});
