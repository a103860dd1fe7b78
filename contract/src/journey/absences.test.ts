import { expect, test } from 'vitest';
import { absencesOf, outlineOf } from './absences';
import { BARCELONA, flight, IMOLA, may, ownJourney, planAt } from './journey.fixtures';

const out = flight('LHR-BLQ', '12 12:30', '12 16:00');
const home = flight('BCN-LHR', '24 23:00', '25 00:20');
const season = (first, second) =>
  ownJourney([{ plan: planAt(IMOLA, [out, ...first]) }, { plan: planAt(BARCELONA, [...second, home]) }]);
const datesOf = (journey) => absencesOf(journey).map(({ firstDate, lastDate }) => [firstDate, lastDate]);

test('someone who goes home between two weekends is away twice, until they land', () => {
  const journey = season(
    [flight('BLQ-LHR', '17 12:00', '17 13:20')],
    [flight('LHR-BCN', '20 09:00', '20 12:10')],
  );
  expect(datesOf(journey)).toEqual([
    [may(12), may(17)],
    [may(20), may(25)],
  ]);
});

test('flying straight on is one absence, and that flight is the way out of the second weekend', () => {
  const journey = season([flight('BLQ-BCN', '17 12:00', '17 13:40')], []);
  expect(datesOf(journey)).toEqual([[may(12), may(25)]]);
  const { out: wayOut, comesFrom } = outlineOf(journey, BARCELONA);
  expect([wayOut?.first.item.title, comesFrom]).toEqual(['BLQ-BCN', IMOLA]);
});
