import { MINUTE_MS, nearestInstant } from '@crew-travel/contract/time/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startMockFlightSource, type MockFlightSource } from '../../testing/mockFlightSource';
import { factsFromReport } from '../flightData/reportedFacts';
import { openFlightSource } from './source';

let source: MockFlightSource;
beforeAll(async () => void (source = await startMockFlightSource()));
afterAll(() => source.stop());

const moment = (wall: string, zone: string) => ({
  wall,
  zone,
  at: nearestInstant(wall, zone),
  zoneSource: 'airport' as const,
});
const flightOf = (fromZone: string, landing: string, toZone: string) => ({
  from: null,
  start: moment('2027-07-05T10:00', fromZone),
  end: moment(`2027-07-05T${landing}`, toZone),
});
const FLIGHTS = {
  Tokyo: flightOf('Asia/Tokyo', '16:00', 'Europe/London'),
  London: flightOf('Europe/London', '13:10', 'Europe/Rome'),
  Reykjavik: flightOf('Atlantic/Reykjavik', '15:30', 'Europe/Berlin'),
  Austin: flightOf('America/Chicago', '14:40', 'America/New_York'),
  Auckland: flightOf('Pacific/Auckland', '11:40', 'Australia/Sydney'),
};

/** The status, and the minutes late at each end. The mock's own mapping names no scheduled time. */
async function read(city: keyof typeof FLIGHTS, legs: object[], fields: object = {}) {
  const mapping = JSON.stringify({ ...JSON.parse(source.env.FLIGHT_SOURCE_FIELDS!), ...fields });
  source.answer(
    'XX1',
    legs.map((leg) => ({ state: 'expected', ...leg })),
  );
  const ask = openFlightSource({ ...source.env, FLIGHT_SOURCE_FIELDS: mapping })!;
  const { start, end } = FLIGHTS[city];
  const facts = factsFromReport(FLIGHTS[city], await ask('XX1', '2027-07-05', new AbortController().signal));
  const late = (time: string | null, planned: string) =>
    time && (Date.parse(time) - Date.parse(planned)) / MINUTE_MS;
  return (
    facts && [facts.status, late(facts.departureEstimated, start.at), late(facts.arrivalEstimated, end.at)]
  );
}

const labelled = (clock: string | null, day = '05') => clock && `2027-07-${day}T${clock}:00+00:00`;

test.each([
  // Local times, with the schedule and without it
  ['Tokyo', '10:00', '10:00', '16:00', ['onTime', 0, 0]],
  ['Tokyo', '10:00', '10:50', '16:40', ['delayed', 50, 40]],
  ['Austin', '10:00', '15:00', null, ['delayed', 300, null]],
  ['Reykjavik', '10:00', '10:00', '15:30', ['onTime', 0, 0]],
  ['Tokyo', null, '10:00', null, ['onTime', 0, null]],
  ['Tokyo', null, '10:40', '16:40', ['delayed', 40, 40]],
  ['Tokyo', null, '09:40', null, ['onTime', -20, null]],
  ['London', null, '10:00', null, ['onTime', 0, null]],
  ['London', null, null, '13:10', ['onTime', null, 0]],
  ['Austin', null, '10:00', '14:40', ['onTime', 0, 0]],
  // True UTC
  ['London', '09:00', '10:00', '12:10', ['delayed', 60, 60]],
  ['Tokyo', '01:00', '10:00', null, ['delayed', 540, null]],
  ['London', null, '10:00', '12:10', ['delayed', 60, 60]],
  ['London', null, '09:40', null, ['delayed', 40, null]],
  ['Tokyo', null, '01:50', null, ['delayed', 50, null]],
  ['Austin', null, '15:00', '19:40', ['onTime', 0, 60]],
] as const)(
  'a 10:00 from %s, given as %s, %s and %s at +00:00, reads as %j',
  async (city, scheduled, estimated, landing, reading) => {
    const departure = { scheduled: labelled(scheduled), estimated: labelled(estimated) };
    expect(await read(city, [{ departure, arrival: { estimated: labelled(landing) } }])).toEqual(reading);
  },
);

test('with no schedule to hold it against, a Z is believed', async () => {
  expect(await read('London', [{ departure: { estimated: '2027-07-05T10:00:00Z' } }])).toEqual([
    'delayed',
    60,
    null,
  ]);
});

test.each(['Tokyo', 'Austin', 'Auckland'] as const)(
  'the schedule picks the day of a flight from %s',
  async (city) => {
    const on = (day: string, state: string) => ({ state, std: labelled('10:00', day) });
    const days = [on('04', 'cancelled'), on('06', 'delayed'), on('05', 'expected')];
    expect(await read(city, days, { departureScheduled: 'std' })).toEqual(['onTime', null, null]);
    expect(await read(city, days.slice(0, 1), { departureScheduled: 'std' })).toBeUndefined();
  },
);
