import { expect, test } from 'vitest';
import { readTypedDate } from './typedDate';
import { readTypedTime } from './typedClock';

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
  ['noon', '12:00'],
  ['9', '09:00'],
  [' 6p ', '18:00'],
  ['13am', null],
  ['9-1', null],
  ['0.5', null],
  ['17:40 +1', null],
  ['02:30 UTC+11', null],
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
  ['18 nov', '2027-11-18'],
  ['2 jan', '2028-01-02'],
  ['2/7/2027', null],
  ['2/7', null],
  ['30 Feb 2027', null],
  ['2 Jul 27', '2027-07-02'],
  ['2nd juillet', '2028-07-02'],
  ['2 Jul 202', null],
  ['2 jul 06:20', null],
  ['Thu 21 Oct 2027', '2027-10-21'],
  ['Thu 22 Oct 2027', '2027-10-22'],
  ['soon', null],
])('the date %j reads as %j', (typed, date) => {
  expect(readTypedDate(typed, { today: '2027-11-20' })).toBe(date);
});

test.each([
  ['3 sep', {}, '2027-09-03'],
  ['5 dec', {}, '2027-12-05'],
  ['3 sep', { max: '2027-01-09' }, '2026-09-03'],
  ['3 mar', { max: '2027-01-09' }, '2026-03-03'],
  ['28 dec', { near: '2028-01-05' }, '2027-12-28'],
])('in January, %j with %j is %j', (typed, setting, date) => {
  expect(readTypedDate(typed, { today: '2027-01-09', ...setting })).toBe(date);
});
