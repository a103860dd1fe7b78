import { kilometresBetween, unlikelyFlightTime } from '@crew-travel/contract/flights/distance';
import { HOUR_MS, offsetMinutes } from '@crew-travel/contract/time/time';
import { CIRCUITS } from '@crew-travel/contract/venues/circuits';
import { expect, test } from 'vitest';
import { allAirports, findAirport, searchAirports } from './airports';

function judged(route: string, hours: number) {
  const [from, to] = route.split('-').map((code) => findAirport(code)!);
  return unlikelyFlightTime(from!, to!, hours * HOUR_MS);
}

test('an airport has its zone, country and position', () => {
  expect(findAirport('BSZ')).toMatchObject({ city: 'Bishkek', zone: 'Asia/Bishkek', country: 'KG' });
  expect(kilometresBetween(findAirport('LHR')!, findAirport('JFK')!)).toBeCloseTo(5540, -2);
});

test.each([
  ['JFK-LHR', 6.5],
  ['LHR-BRU', 0.9],
  ['BAH-DOH', 0.7],
  ['HND-LHR', 14.7],
  ['HEL-HND', 13.5],
  ['LHR-MEL', 26],
  ['SIN-EWR', 18.5],
  ['HKG-SEA', 11.5],
])('%s in %d hours is a real flight', (route, hours) => {
  expect(judged(route, hours)).toBeNull();
});

test.each([
  ['MUC-SFO', 35.5, 'MUC to SFO in 35 h 30 min is too long for 9,400 km.', -1],
  ['LHR-JFK', 3, 'LHR to JFK in 3 h is too quick for 5,500 km.', null],
  ['LHR-BRU', 13, 'LHR to BRU in 13 h is too long for 350 km.', null],
  ['LHR-SIN', -11, 'LHR to SIN lands before it leaves.', 1],
])('%s in %d hours is not', (route, hours, message, daysOut) => {
  expect(judged(route, hours)).toMatchObject({ message, daysOut });
});

test.each([
  ['austin', 'AUS'],
  ['london', 'LHR'],
  ['birmingham', 'BHX'],
  ['melbourne', 'MEL'],
])('a search for %s leads with %s', (search, code) => {
  expect(searchAirports(search)[0]?.code).toBe(code);
});

test('every circuit lies near an airport of its country that keeps its clocks', () => {
  const clocks = (zone: string) =>
    ['2027-01-15', '2027-07-15'].map((day) => offsetMinutes(Date.parse(day), zone)).join();
  const airports = allAirports();
  const astray = CIRCUITS.filter(
    (circuit) =>
      !airports.some(
        (airport) =>
          airport.country === circuit.country.replace('MC', 'FR') &&
          kilometresBetween(airport, circuit) < 120 &&
          clocks(airport.zone) === clocks(circuit.zone),
      ),
  );
  expect(astray).toEqual([]);
});
