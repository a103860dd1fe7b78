import { IANAZone } from 'luxon';
import { expect, onTestFinished, test, vi } from 'vitest';
import { deviceOffset } from './deviceZones';

test.each([
  'UTC',
  'Europe/London',
  'America/St_Johns',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Niue',
])('the offset of %s agrees with Luxon at every hour of the day, all year', (zone) => {
  for (let ms = Date.UTC(2027, 0); ms < Date.UTC(2028, 0); ms += 25 * 3_600_000 + 7_000)
    expect(deviceOffset(ms, zone)).toBe(IANAZone.create(zone).offset(ms));
});

test('a zone that the device lacks has no offset', () => {
  expect(deviceOffset(0, 'Mars/Olympus')).toBeUndefined();
});

test('a device that insists on a 12-hour clock gives the same offset all day', () => {
  const { DateTimeFormat } = Intl;
  const insisting = vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
    return new DateTimeFormat(locale, { ...options, hour12: true });
  });
  onTestFinished(() => insisting.mockRestore());
  const hours = Array.from({ length: 24 }, (_, hour) => Date.UTC(2027, 6, 2, hour));
  expect(new Set(hours.map((at) => deviceOffset(at, 'Asia/Kolkata')))).toEqual(new Set([330]));
  expect(insisting).toHaveBeenCalled();
});
