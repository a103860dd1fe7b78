import { expect, test } from 'vitest';
import { CIRCUITS, countryOfVenue, findCircuit, searchCircuits } from './circuits';

test.each([
  ['Silverstone', 'Silverstone', 'Europe/London'],
  ['monza', 'Monza', 'Europe/Rome'],
  ['Suzu', 'Suzuka', 'Asia/Tokyo'],
  ['Spa', 'Spa-Francorchamps', 'Europe/Brussels'],
  ['Austin', 'Circuit of the Americas', 'America/Chicago'],
  ['nurburg', 'Nürburgring', 'Europe/Berlin'],
])('a search for "%s" leads with %s', (search, name, zone) => {
  expect(searchCircuits(search)[0]).toMatchObject({ name, zone });
});

test.each([
  ['Circuit de Spa-Francorchamps', 'Spa-Francorchamps'],
  ['Autodromo Nazionale di Monza', 'Monza'],
  ['COTA, Austin', 'Circuit of the Americas'],
  ['Petit Le Mans', 'Road Atlanta'],
  ['Spa Hotel, Bath', undefined],
  ['Circuit', undefined],
  ['', undefined],
])('the venue "%s" is %s', (venue, name) => {
  expect(findCircuit(venue)?.name).toBe(name);
});

test('each circuit is found by its own name, but gives no country to a namesake elsewhere', () => {
  expect(CIRCUITS.filter((circuit) => findCircuit(circuit.name) !== circuit)).toEqual([]);
  expect(countryOfVenue({ venue: 'Perth', timezone: 'Europe/London' })).toBe('');
});
