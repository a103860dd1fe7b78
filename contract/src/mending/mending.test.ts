import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { planFindings } from '../checks/planFindings';
import {
  BARCELONA,
  findAirport,
  flight,
  IMOLA,
  item,
  may,
  msAt,
  planAt,
  statusOf,
} from '../journey/journey.fixtures';
import { requireAnchors, withLinksKept } from '../plan/links';
import { operationsBetween } from '../plan/planOperations';
import { planChecks } from '../plan/planRules';
import { HOUR_MS, MINUTE_MS } from '../time/time';
import { airportsBetween, plansAfterContinuing, waysOn } from './continuing';
import { proposalLines } from './proposal';
import { flightsLike, planAfterRebooking, strandedOn } from './rebook';

const CREW = ['ada', 'ben', 'cai', 'dov', 'eli'];
const all = { assigneeIds: CREW };
const everyone = { assigneeIds: [...CREW, 'zoe'] };
const MENDS = { transfers: true, duties: true, nights: true };

function idMaker() {
  const ids = new Map();
  const prefix = `new${idMaker.made++}`;
  return (key) => ids.get(key) ?? ids.set(key, `${prefix}-${ids.size}`).get(key);
}
idMaker.made = 0;

const out = flight('LHR-BLQ', '13 08:00', '13 11:10', {
  ...all,
  flightIata: 'BA540',
  tickets: [{ userId: 'ada', seat: '3A', bookingRef: 'X4K2' }],
});
const home = flight('BLQ-LHR', '17 11:00', '17 12:20', everyone);
const late = flight('LGW-BLQ', '13 14:00', '13 17:10', { assigneeIds: ['zoe'] });
const ground = [
  item('transfer', 'Coach to the airport', '13 05:00', '13 06:00', {
    ...all,
    id: 'Coach',
    zone: 'Europe/London',
  }),
  item('transfer', 'Van', '13 12:10', '13 13:00', { ...all, vehicle: 'Van 2' }),
  item('callTime', 'Garage', '13 15:00', '13 17:00', all),
  item('transfer', 'Taxi', '13 17:50', '13 18:40', { assigneeIds: ['zoe'] }),
  item('callTime', 'Practice', '14 11:00', '14 13:00', everyone),
  item('callTime', 'Race', '16 12:00', '16 16:00', everyone),
  item('other', 'Pack-up', '16 17:00', '16 21:00', everyone),
  item('callTime', 'Lobby', '17 07:45', undefined, everyone),
  item('transfer', 'Shuttle', '17 08:00', '17 08:50', everyone),
];

function weekend(at, items, checkIn, checkOut) {
  const plan = planAt(
    at,
    items,
    everyone.assigneeIds.map((userId) => [userId, checkIn, checkOut]),
  );
  return {
    ...plan,
    hotels: [{ ...plan.hotels[0], id: 'inn' }],
    rooms: plan.rooms.map((room) => ({ ...room, hotelId: 'inn' })),
  };
}
const imola = weekend(IMOLA, [out, late, home, ...ground], 13, 17);

const cancelled = (leg) => new Map([statusOf(leg, 'cancelled')]);
const found = (plan, statusByItem?, neighbours = []) =>
  planFindings({ plan, statusByItem }, neighbours, { nameOf: String, findAirport });
const dayOf = (plan, userId, day) =>
  plan.items
    .filter(({ assigneeIds, start }) => assigneeIds.includes(userId) && start.wall.startsWith(may(day)))
    .sort((a, b) => a.start.at.localeCompare(b.start.at))
    .map(({ title, start }) => `${start.wall.slice(11)} ${title}`);
const nightsOf = (plan, userId) =>
  plan.rooms.flatMap(({ occupants }) =>
    occupants
      .filter((own) => own.userId === userId)
      .map((own) => `${own.checkIn.slice(8)}-${own.checkOut.slice(8)}`),
  );
const rebook = (plan, lost, ways, mends = MENDS, statusByItem = undefined) =>
  planAfterRebooking(
    { plan, statusByItem },
    { flightId: lost.id, mends, ways: ways.map(([userIds, ...legs]) => ({ legs, userIds })) },
    idMaker(),
  );
const fresh = (route, start, end, more = {}) =>
  flight(route, start, end, { id: `new-${route}-${start}`.replace(/[ :]/g, ''), assigneeIds: [], ...more });

/** The server takes it as it is. */
function expectSavable(before, after) {
  Array.from(planChecks(after, operationsBetween(before, after)));
  requireAnchors(before.items, after);
  expect(operationsBetween(after, withLinksKept(before.items, after))).toEqual([]);
}

describe('rebooking', () => {
  const evening = fresh('LHR-BLQ', '13 17:00', '13 20:10', { flightIata: 'BA544' });
  const nextDay = fresh('LHR-VCE', '14 09:00', '14 12:10');

  test('shares a cancelled flight among three, with their rides, duties and nights', () => {
    expect(strandedOn({ plan: imola, statusByItem: cancelled(out) }, out.id)).toEqual(CREW);
    expect(flightsLike({ plan: imola }, out)).toEqual([late]);
    const plan = rebook(imola, out, [
      [['ada', 'ben', 'cai'], evening],
      [['dov'], late],
      [['eli'], nextDay],
    ]);

    expect(dayOf(plan, 'ada', 13)).toEqual(['14:00 Coach to the airport', '17:00 LHR-BLQ', '21:10 Van']);
    expect(dayOf(plan, 'dov', 13)).toEqual(['11:00 Coach to the airport', '14:00 LGW-BLQ', '17:50 Taxi']);
    expect(dayOf(plan, 'eli', 14)).toEqual(['06:00 Coach to the airport', '09:00 LHR-VCE', '13:10 Van']);
    expect([nightsOf(plan, 'ada'), nightsOf(plan, 'eli')]).toEqual([['13-17'], ['14-17']]);
    expect(plan.items.filter(({ title }) => title === 'Van')).toMatchObject([
      { id: 'Van', vehicle: 'Van 2', follows: { itemId: evening.id, edge: 'end', minutes: 60 } },
      { vehicle: '', location: 'VCE airport', assigneeIds: ['eli'] },
    ]);
    expect(plan.items.find(({ id }) => id === evening.id).tickets).toEqual([
      { userId: 'ada', seat: '', bookingRef: 'X4K2' },
    ]);
    expect(found(plan, cancelled(out))).toEqual([]);
    expect(proposalLines(imola, plan).slice(0, 2)).toMatchObject([
      { verb: 'Taken off', title: 'BA540 LHR-BLQ', detail: expect.stringContaining('booked as X4K2') },
      { verb: 'Taken off' },
    ]);
  });

  test('can be done a few at a time, and the later ones share the ride of the first', () => {
    const first = rebook(imola, out, [[['ada'], evening]]);
    expect(dayOf(first, 'ben', 13)).toEqual(dayOf(imola, 'ben', 13));
    const plan = rebook(first, out, [[CREW.slice(1), evening]]);
    expect(plan.items.filter(({ title }) => title === 'Van')).toMatchObject([all]);
    expect(found(plan, cancelled(out))).toEqual([]);
  });

  test('meets a new flight when it is expected, if that one is late too', () => {
    const statusByItem = new Map([statusOf(out, 'cancelled'), statusOf(evening, 'delayed', '13 18:00')]);
    const plan = rebook(
      { ...imola, items: [...imola.items, evening] },
      out,
      [[CREW, evening]],
      MENDS,
      statusByItem,
    );
    expect([dayOf(plan, 'ada', 13).at(-1), found(plan, statusByItem)]).toEqual(['22:10 Van', []]);
  });

  test('finishes for those who were put on the new flight by hand', () => {
    const plan = rebook({ ...imola, items: [...imola.items, { ...evening, ...all }] }, out, [
      [CREW, evening],
    ]);
    expect(dayOf(plan, 'ada', 13)).toEqual(['14:00 Coach to the airport', '17:00 LHR-BLQ', '21:10 Van']);
  });

  test('a night flight a day later frees the bed that was held for an early arrival, and keeps the hire car’s return', () => {
    const zone = 'Asia/Tokyo';
    const lost = flight('LHR-HND', '11 09:00', '12 06:50', everyone);
    const items = [
      lost,
      item('other', 'Hire car', '12 08:00', '17 09:00', { ...everyone, zone }),
      item('callTime', 'Garage', '12 14:00', '12 18:00', { ...everyone, zone }),
      item('callTime', 'Race', '16 12:00', '16 16:00', { ...everyone, zone }),
      flight('HND-LHR', '17 13:00', '17 19:00', everyone),
    ];
    const before = weekend({ ...IMOLA, timezone: zone }, items, 11, 17);
    const plan = rebook(before, lost, [
      [
        everyone.assigneeIds,
        fresh('LHR-FRA', '12 08:00', '12 10:30'),
        fresh('FRA-HND', '12 13:00', '13 08:30'),
      ],
    ]);
    expect([dayOf(plan, 'ada', 12), nightsOf(plan, 'ada')]).toEqual([
      ['08:00 LHR-FRA', '13:00 FRA-HND'],
      ['13-17'],
    ]);
    expect(plan.items[1]).toMatchObject({ start: { wall: `${may(13)}T09:40` }, end: items[1].end });
    expect(found(plan, cancelled(lost))).toEqual([]);
  });

  test('a car is collected when its driver now lands, and riders change to the car that fits their flight', () => {
    const pickUp = { ...item('other', 'Desk', '13 11:40').start, location: 'Hire desk' };
    const car = (id, driverIds, riderIds) => ({
      id,
      name: id,
      seats: 2,
      plate: '',
      reference: '',
      pickUp,
      dropOff: null,
      driverIds,
      riderIds,
    });
    const before = {
      ...weekend(IMOLA, [out, late, home], 13, 17),
      vehicles: [car('Golf', ['ada'], ['ben']), car('Polo', ['cai'], ['dov'])],
    };
    const plan = rebook(before, out, [
      [['ada', 'dov', 'eli'], evening],
      [['ben', 'cai'], nextDay],
    ]);
    expectSavable(before, plan);
    expect(plan.vehicles).toMatchObject([
      { riderIds: ['dov'], pickUp: { wall: `${may(13)}T20:40`, location: 'Hire desk' } },
      { riderIds: ['ben'], pickUp: { wall: `${may(14)}T12:40`, location: 'VCE airport' } },
    ]);
    expect(found(plan, cancelled(out))).toEqual([]);
    const lines = proposalLines(before, plan).filter(({ title }) => title === 'Golf');
    expect(lines.map(({ verb, userIds }) => `${verb} ${userIds}`)).toEqual([
      'Taken off ben',
      'Moved ada',
      'Put on dov',
    ]);
  });

  test('changes only flights when told to', () => {
    const plan = rebook(imola, out, [[CREW, nextDay]], { transfers: false, duties: false, nights: false });
    expect(proposalLines(imola, plan).map(({ topic }) => topic)).toEqual(['flights', 'flights']);
  });

  test('a flight home a day later keeps the room, or books another where it is taken', () => {
    const rooms = imola.rooms.map((room, index) =>
      index === 1
        ? {
            ...room,
            checkOut: may(18),
            occupants: [...room.occupants, { userId: 'guest', checkIn: may(17), checkOut: may(18) }],
          }
        : room,
    );
    const plan = rebook({ ...imola, rooms }, home, [
      [['ada', 'ben'], fresh('BLQ-LHR', '18 12:00', '18 13:20')],
    ]);
    expect([nightsOf(plan, 'ada'), nightsOf(plan, 'ben')]).toEqual([['13-18'], ['13-17', '17-18']]);
    expect(dayOf(plan, 'ada', 18)).toEqual(['08:45 Lobby', '09:00 Shuttle', '12:00 BLQ-LHR']);
  });

  test('a missed connection keeps its first leg, and a direct flight replaces both', () => {
    const legs = [
      flight('LHR-FRA', '13 06:30', '13 09:00', all),
      flight('FRA-BLQ', '13 09:55', '13 11:10', all),
    ];
    const before = weekend(IMOLA, [...legs, late, home, ...ground], 13, 17);
    const statusByItem = new Map([statusOf(legs[0], 'delayed', '13 07:30')]);
    expect(strandedOn({ plan: before, statusByItem }, legs[1].id)).toEqual(CREW);
    const plan = rebook(before, legs[1], [
      [['ada'], late],
      [CREW.slice(1), fresh('FRA-BLQ', '13 11:30', '13 12:45')],
    ]);
    expect(dayOf(plan, 'ben', 13)).toEqual([
      '05:00 Coach to the airport',
      '06:30 LHR-FRA',
      '11:30 FRA-BLQ',
      '13:45 Van',
      '15:00 Garage',
    ]);
    expect(dayOf(plan, 'ada', 13)).toEqual(['12:30 Coach to the airport', '14:00 LGW-BLQ', '17:50 Taxi']);
    expect(found(plan, statusByItem)).toEqual([]);
  });

  test('whatever the new flights, the check is left with nothing but a short night', () => {
    const ways = fc.array(fc.record({ quarters: fc.integer({ min: -70, max: 140 }), other: fc.boolean() }), {
      minLength: 1,
      maxLength: 3,
    });
    const shares = fc.array(fc.nat(2), { minLength: 6, maxLength: 6 });
    const link = {
      Van: { itemId: out.id, edge: 'end', minutes: 60 },
      Shuttle: { itemId: home.id, edge: 'start', minutes: -180 },
      Lobby: { itemId: 'Shuttle', edge: 'start', minutes: -15 },
    };
    const linked = { ...imola, items: imola.items.map((own) => ({ ...own, follows: link[own.id] ?? null })) };
    fc.assert(
      fc.property(fc.boolean(), fc.boolean(), ways, shares, (goesOut, isLinked, offers, share) => {
        const [lost, before] = [goesOut ? out : home, isLinked ? linked : imola];
        const chosen = offers.map(({ quarters, other }, index) => {
          const startMs = Date.parse(lost.start.at) + quarters * 15 * MINUTE_MS;
          const leg = fresh(other ? lost.id.replace('BLQ', 'VCE') : lost.id, startMs, startMs + 2 * HOUR_MS, {
            id: `leg${index}`,
          });
          return [lost.assigneeIds.filter((_, person) => share[person] % offers.length === index), leg];
        });
        const plan = rebook(before, lost, chosen);
        expectSavable(before, plan);
        expect(
          found(plan, cancelled(lost))
            .filter(({ kind }) => kind !== 'shortRest')
            .map(({ message }) => message),
        ).toEqual([]);
        if (goesOut)
          expect([13, 14, 16, 17].map((day) => dayOf(plan, 'zoe', day))).toEqual(
            [13, 14, 16, 17].map((day) => dayOf(before, 'zoe', day)),
          );
      }),
      { seed: 13, numRuns: 200 },
    );
  });
});

describe('continuing to the next weekend', () => {
  const zone = BARCELONA.timezone;
  const barcelona = weekend(
    BARCELONA,
    [
      item('transfer', 'Coach to the airport', '20 05:00', '20 06:00', {
        ...everyone,
        id: 'Coach2',
        zone: 'Europe/London',
      }),
      flight('LHR-BCN', '20 08:00', '20 11:10', everyone),
      item('transfer', 'Bus', '20 12:00', '20 12:45', { ...everyone, zone }),
      item('callTime', 'Grid', '23 12:00', '23 16:00', { ...everyone, zone }),
      flight('BCN-LHR', '24 11:00', '24 12:20', everyone),
    ],
    20,
    24,
  );
  const before = { here: imola, next: barcelona };
  const onward = fresh('BLQ-BCN', '18 14:00', '18 15:45');
  const going = (plans, userIds, ...legs) => {
    const after = plansAfterContinuing(plans, { userIds, legs }, idMaker());
    expectSavable(plans.here, after.here);
    expectSavable(plans.next, after.next);
    expect([
      ...found(after.here, undefined, [{ plan: after.next }]),
      ...found(after.next, undefined, [{ plan: after.here }]),
    ]).toEqual([]);
    return after;
  };

  test('replaces the flights home and out with their rides, and covers the nights between', () => {
    expect(airportsBetween(before)).toEqual({ from: 'BLQ', to: 'BCN' });
    const { here, next } = going(before, ['ada', 'ben'], onward);
    expect([dayOf(here, 'ada', 17), dayOf(here, 'ada', 18), dayOf(next, 'ada', 20)]).toEqual([[], [], []]);
    expect(dayOf(next, 'ada', 18)).toEqual(['10:45 Lobby', '11:00 Shuttle', '14:00 BLQ-BCN', '16:35 Bus']);
    expect([nightsOf(here, 'ada'), nightsOf(next, 'ada'), nightsOf(next, 'cai')]).toEqual([
      ['13-18'],
      ['18-24'],
      ['20-24'],
    ]);
    expect(dayOf(here, 'cai', 17)).toEqual(dayOf(imola, 'cai', 17));
  });

  test('others can join later, and doing it twice changes nothing', () => {
    const first = going(before, ['ada'], onward);
    expect(waysOn(first).map(({ id }) => id)).toEqual([onward.id]);
    const second = going(first, everyone.assigneeIds, waysOn(first)[0]);
    expect(second.next.items.filter(({ start }) => start.wall.startsWith(may(18)))).toHaveLength(4);
    expect(
      proposalLines(first.here, second.here)
        .filter(({ verb }) => verb === 'Deleted')
        .map(({ title }) => title),
    ).toEqual(['Lobby', 'Shuttle', 'BLQ-LHR']);
    const third = going(second, CREW, waysOn(second)[0]);
    expect([
      ...operationsBetween(second.here, third.here),
      ...operationsBetween(second.next, third.next),
    ]).toEqual([]);
  });

  test('a change of mind moves them to another flight, and the nights with it', () => {
    const { here, next } = going(
      going(before, ['ada'], onward),
      ['ada'],
      fresh('BLQ-BCN', '17 16:00', '17 17:45'),
    );
    expect([dayOf(next, 'ada', 17), dayOf(next, 'ada', 18)]).toEqual([
      ['12:45 Lobby', '13:00 Shuttle', '16:00 BLQ-BCN', '18:35 Bus'],
      [],
    ]);
    expect([nightsOf(here, 'ada'), nightsOf(next, 'ada')]).toEqual([['13-17'], ['17-24']]);
  });

  test('with a connection, the rides go by its first and last legs', () => {
    const { next } = going(
      before,
      ['ada'],
      fresh('BLQ-MUC', '18 14:00', '18 15:10'),
      fresh('MUC-BCN', '18 16:30', '18 18:30'),
    );
    expect(dayOf(next, 'ada', 18)).toEqual([
      '10:45 Lobby',
      '11:00 Shuttle',
      '14:00 BLQ-MUC',
      '16:30 MUC-BCN',
      '19:20 Bus',
    ]);
  });

  test('someone with no room there yet gets one, until their flight home', () => {
    const plans = { here: imola, next: { ...barcelona, rooms: barcelona.rooms.slice(1) } };
    expect(nightsOf(going(plans, ['ada'], onward).next, 'ada')).toEqual(['18-24']);
  });

  test('a flight on that is filed under the first weekend is offered, and stays there', () => {
    const plans = { ...before, here: { ...imola, items: [...imola.items, onward] } };
    expect(waysOn(plans)).toEqual([onward]);
    const { here, next } = going(plans, ['ada'], onward);
    expect([dayOf(here, 'ada', 18), dayOf(next, 'ada', 18), nightsOf(next, 'ada')]).toEqual([
      ['10:45 Lobby', '11:00 Shuttle', '14:00 BLQ-BCN'],
      ['16:35 Bus'],
      ['18-24'],
    ]);
  });

  test('by road, they need no airport rides', () => {
    const truck = item('transfer', 'Truck', '17 07:00', msAt('17 20:00'), { assigneeIds: [] });
    const { here, next } = going(before, ['ada'], truck);
    expect([dayOf(here, 'ada', 17), dayOf(next, 'ada', 17), dayOf(next, 'ada', 20)]).toEqual([
      [],
      ['07:00 Truck'],
      [],
    ]);
    expect(nightsOf(next, 'ada')).toEqual(['17-24']);
  });
});
