import { describe, expect, test } from 'vitest';
import {
  BARCELONA,
  findAirport,
  flight,
  IMOLA,
  item,
  planAt,
  statusOf,
  weekendFrom,
} from '../journey/journey.fixtures';
import { planAfterFix } from './fixes';
import { planFindings } from './planFindings';

const nameOf = (id) => id[0].toUpperCase() + id.slice(1);
const check = (plan, statuses = [], ...neighbours) =>
  planFindings(
    { plan, statusByItem: new Map(statuses) },
    neighbours.map((other) => ({ plan: other })),
    { nameOf, findAirport },
  );
const imola = (items, beds?) => planAt(IMOLA, items, beds);

/** Gives the one finding, having shown that its first fix, if it has one, leaves none. */
function onlyFinding(plan, statuses = [], ...neighbours) {
  const found = check(plan, statuses, ...neighbours);
  expect(found.map(({ message }) => message)).toHaveLength(1);
  const [fix] = found[0].fixes;
  if (fix)
    expect(
      check(
        planAfterFix(plan, fix, () => 'added'),
        statuses,
        ...neighbours,
      ),
    ).toEqual([]);
  return { ...found[0], fix: fix?.map(({ words }) => words) };
}

const BOTH = { assigneeIds: ['ilka', 'zoe'] };
const ZOE = { assigneeIds: ['zoe'] };
const LONDON = { zone: 'Europe/London' };
const out = flight('LHR-BLQ', '13 09:00', '13 12:15');
const home = flight('BLQ-LHR', '17 10:00', '17 11:20');
const van = item('transfer', 'Van', '13 13:00', '13 13:45');
const call = item('callTime', 'Garage call', '15 08:00');
const shift = item('callTime', 'Work', '15 08:00', '15 20:00', { location: 'Garage 12' });
const shared = (...items) => items.map((one) => ({ ...one, ...BOTH }));

describe('a sound plan has no finding', () => {
  test.each([
    ['someone who drives or is local', [call]],
    ['an open jaw', [out, call, flight('VCE-LGW', '17 10:00', '17 11:20')]],
    [
      'a short connection that the airline sells',
      [flight('LHR-MUC', '13 07:00', '13 09:55'), flight('MUC-BLQ', '13 10:30', '13 11:35'), home],
    ],
    [
      'a change of airport',
      [
        flight('EDI-LHR', '13 07:00', '13 08:20'),
        flight('LGW-BLQ', '13 12:00', '13 15:10'),
        flight('BLQ-EDI', '17 10:00', '17 12:00'),
      ],
    ],
    [
      'a coach to Heathrow with no zone of its own',
      [item('transfer', 'Coach to Heathrow', '13 06:00', '13 07:30'), out, home],
    ],
    [
      'a taxi from home on its own clock',
      [item('transfer', 'Taxi', '13 06:00', undefined, LONDON), out, home],
    ],
    [
      'a bus to the airport on the same clocks',
      [
        item('transfer', 'Team bus', '13 06:00'),
        flight('ZRH-BLQ', '13 09:00', '13 10:00'),
        flight('BLQ-ZRH', '17 09:00', '17 10:00'),
      ],
    ],
    [
      'meeting before the flight on an event day',
      [item('callTime', 'Meet at T5', '14 08:00'), flight('LHR-BLQ', '14 09:00', '14 12:15'), home],
    ],
    [
      'work at the factory either side',
      [item('other', 'Pit stop practice', '12 14:00'), out, call, home, item('other', 'Debrief', '18 09:00')],
    ],
    [
      'a hire car for the weekend',
      [...shared(out, call, home), van, item('other', 'Hire car', '13 13:00', '17 08:00', ZOE)],
    ],
    [
      'a day visit',
      [flight('LHR-BLQ', '15 04:00', '15 07:15'), call, flight('BLQ-LHR', '15 18:00', '15 19:20')],
    ],
    [
      'flights that name no airports',
      [item('flight', 'Out', '15 05:00', '15 07:00'), call, item('flight', 'Back', '15 17:00', '15 19:00')],
    ],
    [
      'a night at the home airport',
      [
        item('hotel', 'Airport hotel', '12 20:00', '13 06:00', LONDON),
        item('transfer', 'Shuttle', '13 06:30', undefined, LONDON),
        out,
        van,
        home,
      ],
    ],
    [
      'a call for the van, and one at the gate',
      [
        item('callTime', 'Boarding', '13 08:30', undefined, LONDON),
        out,
        item('callTime', 'Arrivals hall', '13 13:00'),
        van,
        home,
      ],
    ],
    ...['Fahrt zum Flughafen', 'Navette vers l’aéroport', 'Team coach'].map((title) => [
      `“${title}” before the flight, with no ride at the far end`,
      [item('transfer', title, '13 06:00'), out, call, home],
    ]),
    [
      'any ride that is linked to the departure',
      [
        item('transfer', 'Kisbusz', '13 11:00', undefined, {
          follows: { itemId: 'LHR-BLQ', edge: 'start', minutes: -250 },
        }),
        flight('LHR-BLQ', '13 14:10', '13 17:25'),
        home,
      ],
    ],
    [
      'a car for the weekend, by any name',
      [out, item('transfer', 'Golf', '13 13:00', '17 08:00'), call, home],
    ],
    [
      'a hire car in Italian',
      [...shared(out, home), van, item('other', 'Ritiro noleggio', '13 13:00', undefined, ZOE)],
    ],
    [
      'parking for the whole trip',
      [item('other', 'Parking', '13 06:30', '17 13:00', LONDON), out, van, home],
    ],
    ['the bus to that car park', [out, home, item('transfer', 'Bus to airport car park', '17 12:50')]],
    [
      'lunch during a day in the garage',
      [shift, item('other', 'Lunch', '15 12:00', '15 13:00', { location: 'Hospitality' })],
    ],
    [
      'a long race during that day',
      [shift, item('other', 'Race', '15 14:00', '15 17:00', { location: 'Pit wall' })],
    ],
    ...['Meet in arrivals', 'Collect hire car', 'Meet at BLQ'].map((title) => [
      `“${title}” five minutes after landing`,
      [out, item('callTime', title, '13 12:20'), home],
    ]),
    ['a van that is ordered for the landing time', [out, item('transfer', 'Van', '13 12:15'), home]],
    ['home by road, with no end', [out, call, item('transfer', 'Rückfahrt mit LKW', '16 20:00')]],
    ['driving home as a duty', [out, call, item('other', 'Drive the truck back', '17 08:00', '18 20:00')]],
    [
      'a bus from a place of its own',
      [
        item('transfer', 'Bus', '13 11:30', undefined, { location: 'Brackley' }),
        flight('LHR-BLQ', '13 14:10', '13 17:25'),
        home,
      ],
    ],
    [
      'setting off on an event day',
      [item('callTime', 'Leave Brackley', '14 03:00'), flight('LHR-BLQ', '14 09:00', '14 12:15'), home],
    ],
    [
      'a coach that is named after the flight it meets',
      [out, home, item('transfer', 'Bologna flight coach', '17 13:10')],
    ],
    ['home with the truck', [out, call, item('transfer', 'Truck', '17 06:00', '18 18:00')]],
    [
      'no landing time, and no transfer until morning',
      [flight('LHR-BLQ', '13 19:00'), item('transfer', 'Bus', '14 07:00'), home],
    ],
  ])('%s', (_, items) => {
    expect(check(imola(items))).toEqual([]);
  });

  const next = (items, beds?) =>
    planAt(BARCELONA, [...items, flight('BCN-LHR', '24 10:00', '24 11:20')], beds);
  test.each([
    [
      'into Heathrow and out of Gatwick',
      imola([out, home]),
      next([flight('LGW-BCN', '18 09:00', '18 12:10')]),
    ],
    [
      'home to London and out of Edinburgh',
      imola([out, home]),
      next([flight('EDI-BCN', '19 09:00', '19 12:45')]),
    ],
    ['by road from one to the next', imola([out], [['ilka', 13, 18]]), next([], [['ilka', 18, 24]])],
    [
      'a flight home filed under the next',
      imola([out], [['ilka', 13, 17]]),
      next([home, flight('LHR-BCN', '20 09:00', '20 12:10')], [['ilka', 20, 24]]),
    ],
    [
      'by road to the next, whose flights are not booked yet',
      imola([out, call], [['ilka', 13, 17]]),
      planAt(BARCELONA, [], [['ilka', 17, 24]]),
    ],
    [
      'a home race next',
      imola([out, home], [['ilka', 13, 17]]),
      planAt(weekendFrom('Silverstone', 21, 'Europe/London'), [], [['ilka', 20, 23]]),
    ],
  ])('%s', (_, first, second) => {
    expect([...check(first, [], second), ...check(second, [], first)]).toEqual([]);
  });
});

describe('a delay that cuts a connection', () => {
  const legs = shared(flight('LHR-FRA', '13 07:10', '13 09:45'), flight('FRA-BLQ', '13 10:50', '13 12:10'));
  const late = [statusOf(legs[0], 'delayed', '13 08:05', '13 10:40')];

  test('is one finding, with all that follows from it', () => {
    expect(onlyFinding(imola([...legs, ...shared(van, home)]), late)).toMatchObject({
      kind: 'missedConnection',
      message:
        'LHR-FRA lands Thu 13 May 10:40 (UTC+2) with Ilka and Zoe. FRA-BLQ is likely missed: 10 min to connect, was 1 h 5 min.',
      userIds: ['ilka', 'zoe'],
      itemIds: ['FRA-BLQ', 'Van', 'LHR-FRA'],
    });
  });

  test('is settled by a later flight', () => {
    expect(
      check(imola([...legs, ...shared(flight('FRA-BLQ later', '13 16:00', '13 17:20'), home)]), late),
    ).toEqual([]);
  });

  test('a first leg moved past the second misses it too', () => {
    const moved = [flight('LHR-FRA', '13 14:00', '13 16:35', BOTH), legs[1], ...shared(home)];
    expect(onlyFinding(imola(moved))).toMatchObject({
      kind: 'missedConnection',
      itemIds: ['FRA-BLQ', 'LHR-FRA'],
    });
  });

  test('the flights home do not replace a cancelled leg of the way out', () => {
    const back = shared(flight('BLQ-FRA', '14 19:00', '14 20:20'), flight('FRA-LHR', '14 21:30', '14 22:10'));
    for (const leg of legs)
      expect(onlyFinding(imola([...legs, ...back]), [statusOf(leg, 'cancelled')]).kind).toBe(
        'flightCancelled',
      );
  });
});

test('a flight rebooked to land at 17:25 leaves the van and the garage call before arrival', () => {
  const items = shared(
    flight('LHR-BLQ', '13 14:10', '13 17:25'),
    van,
    item('callTime', 'Garage call', '13 15:00'),
    home,
  );
  expect(onlyFinding(imola(items))).toMatchObject({
    kind: 'beforeArrival',
    userIds: ['ilka', 'zoe'],
    itemIds: ['Van', 'Garage call', 'LHR-BLQ'],
    fix: [
      'Move Van to Thu 13 May 18:10 (UTC+2)',
      'Take Ilka and Zoe off Garage call, Thu 13 May 15:00 (UTC+2)',
    ],
  });
});

test('on one clock, the work that follows a van shows that it is at the far end', () => {
  const flights = [flight('MUC-BLQ', '13 16:20', '13 17:25'), flight('BLQ-MUC', '17 10:00', '17 11:10')];
  const { itemIds } = onlyFinding(imola([...flights, van, item('callTime', 'Garage call', '13 15:00')]));
  expect(itemIds).toEqual(['Van', 'Garage call', 'MUC-BLQ']);
});

test('those who have landed show where an item is, whatever it is called', () => {
  const items = [
    { ...out, ...ZOE },
    flight('LHR-BLQ later', '14 09:00', '14 12:15'),
    ...shared(item('other', 'Cena', '13 20:00'), home),
  ];
  expect(onlyFinding(imola(items))).toMatchObject({ kind: 'beforeArrival', userIds: ['ilka'] });
});

test('a van that others share is not moved for those who are late', () => {
  const items = [out, flight('MUC-BLQ', '13 11:00', '13 12:05', ZOE), ...shared(van, home)];
  expect(onlyFinding(imola(items), [statusOf(out, 'delayed', '13 11:00')])).toMatchObject({
    userIds: ['ilka'],
    fix: ['Give Ilka their own Van, Thu 13 May 15:00 (UTC+2)'],
  });
});

test('home on Monday, yet out of Bologna on Tuesday, is found from either weekend', () => {
  const first = imola([out, home]);
  const second = planAt(BARCELONA, [
    flight('BLQ-BCN', '18 10:00', '18 11:45'),
    flight('BCN-LHR', '24 10:00', '24 11:20'),
  ]);
  for (const [plan, other] of [
    [first, second],
    [second, first],
  ]) {
    const { kind, message, itemIds } = check(plan, [], other).at(0);
    expect([kind, itemIds.sort()]).toEqual(['notThere', ['BLQ-BCN', 'BLQ-LHR']]);
    expect(message).toMatch(/^Ilka will not be in Bologna/);
    expect(check(plan, [], other)).toHaveLength(1);
  }
  expect(check(first, [], second)[0].fixInWeekendId).toBe('Barcelona');
});

describe.each([17, 18])('straight on to the next weekend on the %ith, with no bed on Monday', (day) => {
  const onward = flight('BLQ-BCN', `${day} 10:00`, `${day} 11:45`);
  test.each([
    ['first', [onward], []],
    ['second', [], [onward]],
  ])('is found when the %s holds the flight', (_, ofFirst, ofSecond) => {
    const first = imola(shared(out, ...ofFirst), [
      ['ilka', 13, 17],
      ['zoe', 13, 17],
    ]);
    const second = planAt(BARCELONA, shared(...ofSecond, flight('BCN-LHR', '24 10:00', '24 11:20')), [
      ['ilka', 18, 24],
      ['zoe', 18, 24],
    ]);
    const found = [onlyFinding(first, [], second), onlyFinding(second, [], first)];
    for (const { message } of found)
      expect(message).toBe('Ilka and Zoe have no bed on the night of Mon 17 May.');
    const fix = ['Keep Ilka and Zoe in the same room for the night of Mon 17 May'];
    expect(found.map((one) => one.fix ?? one.fixInWeekendId)).toEqual(
      day === 18 ? [fix, 'Imola'] : ['Barcelona', fix],
    );
  });
});

test.each([
  ['twoFlights', [out, home, flight('BLQ-LGW', '17 18:00', '17 19:20')], ['BLQ-LGW', 'BLQ-LHR']],
  ['noRide', [...shared(out, home), { ...van, ...ZOE }], ['Van', 'LHR-BLQ']],
  [
    'noRide',
    [flight('LGW-BLQ', '13 18:00', '13 21:15'), { ...out, ...ZOE }, { ...van, ...ZOE }, ...shared(home)],
    ['LGW-BLQ'],
  ],
  ['beforeArrival', [out, item('callTime', 'Briefing', '13 12:20'), home], ['Briefing', 'LHR-BLQ']],
  ['beforeArrival', [out, item('other', 'Garage set-up', '13 12:15'), home], ['Garage set-up', 'LHR-BLQ']],
  [
    'twoPlaces',
    [shift, item('other', 'Sponsor visit', '15 14:00', '15 17:00', { location: 'Milan showroom' })],
    ['Sponsor visit', 'Work'],
  ],
  [
    'twoPlaces',
    [shift, item('callTime', 'Photo call', '15 14:00', undefined, { location: 'Hotel lobby' })],
    ['Photo call', 'Work'],
  ],
  ['noLanding', [flight('LHR-BLQ', '13 09:00'), van, home], ['LHR-BLQ', 'Van']],
  ['noWayHome', [...shared(out, call), { ...home, ...ZOE }], ['LHR-BLQ']],
  ['afterDeparture', [out, call, flight('BLQ-LHR', '14 18:00', '14 19:20')], ['Garage call', 'BLQ-LHR']],
  [
    'afterDeparture',
    [out, item('transfer', 'Van to the airport', '17 15:00'), home],
    ['Van to the airport', 'BLQ-LHR'],
  ],
])('%s is found', (kind, items, itemIds) => {
  expect(onlyFinding(imola(items))).toMatchObject({ kind, itemIds, userIds: ['ilka'] });
});

test('Munich to San Francisco in 35 hours is one finding, with the van and the bed that it seems to miss', () => {
  const zone = 'America/Los_Angeles';
  const items = [
    flight('MUC-SFO', '12 16:00', '13 18:40'),
    item('transfer', 'Van', '12 19:40', undefined, { zone }),
    flight('SFO-MUC', '17 21:00', '18 17:10'),
  ];
  expect(onlyFinding(planAt(weekendFrom('Sonoma', 14, zone), items, [['ilka', 12, 17]]))).toMatchObject({
    kind: 'unlikelyTime',
    message: expect.stringContaining('MUC to SFO in 35 h 40 min is too long for 9,400 km.'),
    fix: ['Let MUC-SFO land on Wed 12 May 18:40 (UTC-7)'],
  });
});

test.each([
  ['Navetta per l’albergo', ''],
  ['Shuttle zum Hotel', ''],
  ['Pickup BLQ', ''],
  ['Van', 'Bologna airport'],
])('“%s” %s is left behind by a later flight on the same clocks', (title, location) => {
  const flights = [flight('MUC-BLQ', '13 16:20', '13 17:25'), flight('BLQ-MUC', '17 10:00', '17 11:10')];
  const { fix } = onlyFinding(
    imola([...flights, item('transfer', title, '13 11:00', undefined, { location })]),
  );
  expect(fix).toEqual([`Move ${title} to Thu 13 May 18:10 (UTC+2)`]);
});

test.each([
  ['afterDeparture', 'Shuttle zum Flughafen', '17 14:00', undefined],
  ['afterDeparture', 'Van to BLQ', '17 14:00', undefined],
  ['afterDeparture', 'Bus from the hotel', '17 11:00', '17 12:00'],
  ['lateToAirport', 'Van', '17 08:50', '17 09:50'],
  ['lateToAirport', 'Van', '17 09:30', '17 10:30'],
  ['lateToAirport', 'Van', '17 09:50', undefined],
])('%s: “%s” at %s is moved to catch the flight home', (kind, title, start, end) => {
  expect(onlyFinding(imola([out, item('transfer', title, start, end), home]))).toMatchObject({
    kind,
    fix: [`Move ${title} to Mon 17 May 07:00 (UTC+2)`],
  });
});

test.each([
  [item('callTime', 'Meet at Silverstone Circuit', '13 05:30'), 'Thu 13 May 05:30 (UTC+1)'],
  [item('transfer', 'Coach', '17 12:00'), 'Mon 17 May 12:00 (UTC+1)'],
])('an item at home that was left on the venue’s clock can be put on its own', (atHome, when) => {
  const plan = imola([out, van, home, atHome]);
  const [, fix] = onlyFinding(plan).fixes;
  expect(fix[0].words).toContain(when);
  expect(check(planAfterFix(plan, fix, String))).toEqual([]);
});

test('a delay that leaves five minutes to a call, and two cars without their drivers, is one finding', () => {
  const drivers = { assigneeIds: ['ada', 'ben'] };
  const items = [
    { ...out, ...drivers },
    flight('LGW-BLQ', '13 09:10', '13 12:25', BOTH),
    item('callTime', 'Set-up', '13 17:20', undefined, drivers),
    { ...home, assigneeIds: ['ada', 'ben', 'ilka', 'zoe'] },
  ];
  const car = (id, riderId) => ({
    id,
    name: id,
    seats: 4,
    driverIds: [id],
    riderIds: [riderId],
    pickUp: null,
    dropOff: null,
  });
  const plan = { ...imola(items), vehicles: [car('ada', 'ilka'), car('ben', 'zoe')] };
  expect(check(plan, [statusOf(out, 'delayed', '13 14:00')])).toMatchObject([
    { kind: 'beforeArrival', userIds: ['ada', 'ben', 'ilka', 'zoe'], vehicleIds: ['ada', 'ben'] },
  ]);
});

describe('a night between two flights that connect', () => {
  const first = flight('LHR-FRA', '12 18:00', '12 20:35');
  const morning = flight('FRA-BLQ', '13 07:10', '13 08:30');
  const noBed = { kind: 'noBed', message: 'Ilka has no bed on the night of Wed 12 May.', fixes: [] };

  test('needs a bed, and not the one at the venue', () => {
    expect(onlyFinding(imola([first, morning, home], [['ilka', 13, 17]]))).toMatchObject(noBed);
  });

  test('is settled by a hotel there', () => {
    const hotel = item('hotel', 'Airport hotel', '12 21:30', '13 05:30');
    expect(check(imola([first, hotel, morning, home], [['ilka', 13, 17]]))).toEqual([]);
  });

  test('is found when a delay brings it about', () => {
    const legs = [flight('BLQ-FRA', '17 18:00', '17 19:30'), flight('FRA-LHR', '17 21:00', '17 21:40')];
    const { message } = onlyFinding(imola([out, ...legs], [['ilka', 13, 17]]), [
      statusOf(legs[1], 'delayed', '18 08:00'),
    ]);
    expect(message).toBe('Ilka has no bed on the night of Mon 17 May.');
  });
});

test('a hire car is no bed', () => {
  const car = item('transfer', 'Hire car', '13 13:00', '17 08:00');
  expect(onlyFinding(imola([out, car, home], [['ilka', 13, 16]])).kind).toBe('noBed');
});

describe('one Fix mends all that one cause breaks', () => {
  const beds = [['ilka', 13, 17]];

  test('a flight home that is delayed overnight', () => {
    const plan = imola([out, home, item('transfer', 'Coach', '17 12:00', undefined, LONDON)], beds);
    expect(onlyFinding(plan, [statusOf(home, 'delayed', '18 09:00')]).fix).toEqual([
      'Move Coach to Tue 18 May 11:00 (UTC+1)',
      'Keep Ilka in the same room for the night of Mon 17 May',
    ]);
  });

  test('a landing after midnight, before an early call', () => {
    const plan = imola([out, van, item('callTime', 'Call', '14 06:00'), home]);
    expect(onlyFinding(plan, [statusOf(out, 'delayed', '13 21:00')]).fix).toHaveLength(2);
  });

  test('of two flights home, the bed shows which is meant', () => {
    const plan = imola([out, flight('BLQ-LGW', '16 20:00', '16 21:20'), home], beds);
    expect(onlyFinding(plan).fix).toEqual(['Take Ilka off BLQ-LGW, Sun 16 May 20:00 (UTC+2)']);
  });

  test('a second way home, with a connection', () => {
    const legs = [flight('BLQ-FRA', '18 07:00', '18 08:30'), flight('FRA-LHR', '18 10:00', '18 10:40')];
    expect(onlyFinding(imola([out, home, ...legs])).fix).toHaveLength(2);
  });

  test('an end typed as pm', () => {
    const shuttle = item('transfer', 'Shuttle', '15 07:00', '15 19:30');
    const plan = imola([shuttle, call, item('other', 'Qualifying', '15 15:00', '15 16:00')]);
    expect(onlyFinding(plan).itemIds).toEqual(['Shuttle', 'Garage call', 'Qualifying']);
  });
});
