import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { planJourneys } from '../journey/planJourneys';
import { copiedPlan } from '../plan/planCopy';
import { planAfterWeekendEdit } from '../plan/planEdits';
import { VEHICLE_DEFAULTS } from '../plan/planRecords';
import { planAfterSwap } from '../plan/planSwap';
import { aboard } from '../plan/vehicleFields';
import { flight, guest, item, room, weekendOf } from '../rooms/rooming.fixtures';
import { fillVehicles } from '../vehicles/fillVehicles';
import { groundTravel } from '../vehicles/groundTravel';
import { vehicleAfterEdit } from '../vehicles/vehicleInput';
import { planAfterFix } from './fixes';
import { planFindings } from './planFindings';

const car = (name, drivers = '', riders = '', edit = {}) =>
  vehicleAfterEdit(
    { ...VEHICLE_DEFAULTS, id: name, name },
    { driverIds: [...drivers], riderIds: [...riders], ...edit },
    'Europe/London',
  );
const trip = (people, lands = '1 10:00', leaves = 5, airport = 'LHR') => [
  flight(`BRU-${airport}`, lands, lands, [...people]),
  flight(`${airport}-BRU`, `${leaves} 10:00`, `${leaves} 12:00`, [...people]),
];
const planOf = (items, vehicles, rooms = []) => ({ ...weekendOf(items, rooms), vehicles });
const check = (plan, departed) =>
  planFindings({ plan }, [], { nameOf: String, findAirport: () => undefined, departed });
const said = (...parts) => check(planOf(...parts)).map(({ message }) => message);
const hired = (from, until) => ({
  pickUp: { at: `2027-07-0${from}T10:30`, location: 'T5' },
  dropOff: { at: `2027-07-0${until}T08:00` },
});

describe('the check', () => {
  test('finds too many people, no driver, and someone in two cars', () => {
    expect(said(trip('abcdef'), [car('Fiat', 'a', 'bcde', { seats: 4 }), car('Van', '', 'ef')])).toEqual([
      'Fiat has 5 people and 4 seats.',
      'Van has no driver.',
      'e is in two cars: Fiat and Van.',
    ]);
  });

  test('finds riders whose flights do not fit the driver’s', () => {
    const items = [
      ...trip('a'),
      ...trip('bc', '1 18:00'),
      ...trip('d', '1 11:00', 6),
      ...trip('e', '1 10:00', 5, 'LGW'),
    ];
    expect(said(items, [car('Golf', 'a', 'bcde')])).toEqual([
      'b and c land at LHR on Thu 1 Jul 18:00 (UTC+1), but a, who drives Golf, lands at LHR on Thu 1 Jul 10:00 (UTC+1).',
      expect.stringMatching(/^d leaves from LHR on Tue 6 Jul/),
      expect.stringMatching(/^e lands at LGW/),
      expect.stringMatching(/^e leaves from LGW/),
    ]);
  });

  test('finds a pick-up or a return that no driver is there for', () => {
    const items = [...trip('a', '1 18:00', 4), ...trip('b')];
    expect(said(items, [car('Golf', 'a', '', hired(1, 5)), car('Van', 'b')])).toEqual([
      'Golf is picked up on Thu 1 Jul 10:30 (UTC+1), but a, who drives it, lands later, at LHR on Thu 1 Jul 18:00 (UTC+1).',
      'Golf is returned on Mon 5 Jul 08:00 (UTC+1), but a, who drives it, leaves sooner, from LHR on Sun 4 Jul 10:00 (UTC+1).',
    ]);
    expect(said(items, [car('Golf', 'ab', '', hired(1, 5))])).toEqual([]);
  });

  test('passes a rider with a taxi, a second driver, a local driver, and one hire after another', () => {
    const items = [
      ...trip('ad'),
      ...trip('b', '1 18:00'),
      ...trip('ce', '2 09:00'),
      item('transfer', 'Taxi', '1 18:45', undefined, ['b']),
    ];
    const cars = [car('A', 'ac', 'be'), car('B', 'z', 'd', hired(1, 3)), car('C', 'd', '', hired(3, 5))];
    expect(said([...items, item('callTime', 'Garage', '3 08:00', '3 18:00', [...'abcde'])], cars)).toEqual(
      [],
    );
  });

  test('counts a car as a ride', () => {
    const items = [...trip('abc'), item('transfer', 'Coach', '1 10:45', undefined, [...'ab'])];
    expect(said(items, [])).toEqual([expect.stringMatching(/^No ride for c/)]);
    expect(said(items, [car('Golf', 'c')])).toEqual([]);
  });

  test('finds someone who has left, and frees their seat and bed', () => {
    const plan = planOf([], [car('Golf', 'a', 'b')], [room('twin', [guest('b', 1, 5)])]);
    const found = check(plan, new Set(['b']));
    expect(found.map(({ kind }) => kind).sort()).toEqual(['leaverInRoom', 'leaverInVehicle']);
    expect(
      planAfterFix(
        plan,
        found.flatMap(({ fixes }) => fixes[0]),
        String,
      ),
    ).toMatchObject({
      rooms: [{ occupants: [] }],
      vehicles: [{ driverIds: ['a'], riderIds: [] }],
    });
  });
});

describe('Fill', () => {
  const fill = (plan, people) => fillVehicles(plan, [...people], groundTravel(plan, planJourneys({ plan })));
  const seated = ({ plan }) => plan.vehicles.map((one) => aboard(one).sort().join(''));
  const hotels = (inn, lodge) =>
    Object.entries({ inn, lodge }).map(([hotelId, people]) =>
      room(
        hotelId,
        [...people].map((id) => guest(id, 1, 5)),
        { hotelId, beds: 9 },
      ),
    );

  test('keeps together those who share flights and a hotel', () => {
    const plan = planOf(
      [...trip('abcdef'), ...trip('gh', '2 09:00')],
      [car('1', 'b'), car('2'), car('3')],
      hotels('ace', 'bdf'),
    );
    expect(seated(fill(plan, 'acdefgh')).sort()).toEqual(['ace', 'bdf', 'gh']);
  });

  test('mixes hotels before it leaves another flight with no car', () => {
    const plan = planOf(
      [...trip('abcde'), ...trip('g', '2 09:00')],
      [car('1'), car('2')],
      hotels('ace', 'bd'),
    );
    expect(seated(fill(plan, 'abcdeg'))).toEqual(['abcde', 'g']);
  });

  test('adds no finding but a missing driver, and accounts for everyone', () => {
    const people = [...'abcdefghijkl'];
    const lands = fc.array(fc.constantFrom('1 10:00', '1 11:30', '1 13:00', '2 09:00'), {
      minLength: 12,
      maxLength: 12,
    });
    const fleet = fc.array(fc.tuple(fc.integer({ min: 1, max: 7 }), fc.boolean()), { maxLength: 4 });
    fc.assert(
      fc.property(lands, fleet, (times, cars) => {
        const vehicles = cars.map(([seats, isDriven], index) =>
          car(`Car ${index}`, isDriven ? people[index] : '', '', { seats }),
        );
        const waiting = people.filter((id) => !vehicles.flatMap(aboard).includes(id));
        const flights = [...new Set(times)].flatMap((time) =>
          trip(
            people.filter((_, index) => times[index] === time),
            time,
          ),
        );
        const { plan, unplaced } = fill(planOf(flights, vehicles), waiting);
        expect(check(plan).filter(({ kind }) => kind !== 'noDriver')).toEqual([]);
        expect([...plan.vehicles.flatMap(aboard), ...unplaced].sort()).toEqual(people);
      }),
      { seed: 18, numRuns: 80 },
    );
  });
});

describe('whole-plan edits', () => {
  const plan = planOf([], [car('Golf', 'a', 'b', { ...hired(1, 5), plate: 'AB12', reference: 'HZ1' })]);

  test('a copy keeps people and clock times, and leaves the booking behind', () => {
    const weekend = {
      ...plan.weekend,
      venue: 'Austin',
      timezone: 'America/Chicago',
      startDate: '2027-07-09',
    };
    expect(copiedPlan(plan, weekend).vehicles).toMatchObject([
      {
        driverIds: ['a'],
        plate: '',
        reference: '',
        pickUp: { at: '2027-07-08T15:30:00.000Z', location: '' },
      },
    ]);
  });

  test('a new zone keeps its clocks', () => {
    const { vehicles } = planAfterWeekendEdit(plan, { timezone: 'Europe/Rome', keep: 'clocks' });
    expect(vehicles[0].pickUp).toMatchObject({ at: '2027-07-01T08:30:00.000Z', location: 'T5' });
  });

  test('a substitute takes the wheel, unless the car has gone back', () => {
    const swapped = (substituteId, since = null) =>
      planAfterSwap(plan, { leaverId: 'a', substituteId, since }).vehicles[0];
    expect(swapped('c')).toMatchObject({ driverIds: ['c'], riderIds: ['b'] });
    expect(swapped('b')).toMatchObject({ driverIds: ['b'], riderIds: [] });
    expect(swapped('c', '2027-07-06T00:00:00.000Z').driverIds).toEqual(['a']);
  });
});
