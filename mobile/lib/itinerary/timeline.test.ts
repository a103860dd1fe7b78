import { journeyOf } from '@crew-travel/contract/journey/journey';
import type { ItineraryItem } from '@crew-travel/contract/trip/trip';
import { instantOf, sampleItem, sampleTrip } from '@/testing/sampleTrip';
import { dayClockText } from '../time/formats';
import { changeNews, moveText } from './changeNews';
import { airportByText, edgesOf, eventTimeText } from './edges';
import { flightBadge } from './flightBadge';
import { planLines } from './planLines';
import { foldPast, timelineDays, type Day } from './timeline';
import { tonightOf } from './tonight';

const LONDON = 'Europe/London';
const MELBOURNE = 'Australia/Melbourne';
const LOS_ANGELES = 'America/Los_Angeles';

const linesOf = (zone: string, items: ItineraryItem[]) => planLines(sampleTrip(zone, items), 0);
const msAt = (wall: string) => Date.parse(instantOf([wall, LONDON]));

function readings(item: ItineraryItem, weekendZone: string): string[] {
  const [line] = linesOf(weekendZone, [item]);
  const edges = edgesOf(line);
  const own = [edges.start, edges.end].map(
    (edge) =>
      edge && [dayClockText(edge.instant, edge.zone), edge.dayShift, edge.offset].filter(Boolean).join(' '),
  );
  return [...own, eventTimeText(line, edges)].filter(Boolean);
}

const outlineOf = (days: Day[]) =>
  days.flatMap(({ date, rows }) => [
    date,
    ...rows.map(({ gap, line }) => `${gap?.text ?? ''}|${line.title}`),
  ]);
const outline = (zone: string, items: ItineraryItem[]) => outlineOf(timelineDays(linesOf(zone, items)));

describe('clocks', () => {
  test('a flight from another zone shows both clocks with their weekdays, under the day where it starts', () => {
    const flight = sampleItem('Out', ['2027-03-29T21:00', LONDON], { type: 'flight', from: 'LHR' });
    expect(readings(flight, MELBOURNE)).toEqual([
      'Mon 21:00 UTC+1',
      'Event time: departs Tue 07:00 (UTC+11)',
    ]);
    expect(outline(MELBOURNE, [flight])[0]).toBe('2027-03-29');
  });

  test('an overnight flight lands "+1"', () => {
    const flight = sampleItem('Home', ['2027-11-08T22:50', 'America/Sao_Paulo'], {
      type: 'flight',
      from: 'GRU',
      to: 'LHR',
      end: ['2027-11-09T13:05', LONDON],
    });
    expect(readings(flight, 'America/Sao_Paulo')).toEqual([
      'Mon 22:50 UTC-3',
      'Tue 13:05 +1 UTC+0',
      'Event time: lands Tue 10:05 (UTC-3)',
    ]);
  });

  test.each([
    ['2027-11-20T21:30', LOS_ANGELES, 'Sat 21:30 UTC-8'],
    ['2027-04-03T07:00', MELBOURNE, 'Sat 07:00 UTC+11'],
    ['2027-04-04T07:00', MELBOURNE, 'Sun 07:00 UTC+10'],
    ['2027-09-24T09:00', 'Asia/Calcutta', 'Fri 09:00 UTC+5:30'],
  ])('%s in %s reads %s', (wall, zone, text) => {
    expect(readings(sampleItem('Call', [wall, zone]), zone)).toEqual([text]);
  });

  test('another zone with the same offset needs no second clock', () => {
    const flight = sampleItem('Hop', ['2027-07-21T09:00', 'Europe/Vienna']);
    expect(readings(flight, 'Europe/Budapest')).toEqual(['Wed 09:00 UTC+2']);
  });
});

describe('the timeline', () => {
  test('orders by instant, and a heading goes backwards over the date line', () => {
    const flight = sampleItem('Flight', ['2027-04-13T00:30', 'Asia/Tokyo'], {
      end: ['2027-04-12T18:30', LOS_ANGELES],
    });
    const van = sampleItem('Van', ['2027-04-12T20:00', LOS_ANGELES]);
    expect(outline(LOS_ANGELES, [van, flight])).toEqual(['2027-04-13', '|Flight', '2027-04-12', '|Van']);
  });

  const longDay = [
    sampleItem('Lobby', ['2027-07-02T06:40', LONDON]),
    sampleItem('Garage', ['2027-07-02T08:00', LONDON], { end: ['2027-07-03T00:30', LONDON] }),
    sampleItem('Lunch', ['2027-07-02T12:45', LONDON], { end: ['2027-07-02T13:30', LONDON] }),
    sampleItem('Call', ['2027-07-03T06:00', LONDON]),
  ];

  test('names no gap but the rest, which runs from the latest end', () => {
    expect(outline(LONDON, longDay)).toEqual([
      '2027-07-02',
      '|Lobby',
      '|Garage',
      '|Lunch',
      '2027-07-03',
      '5 h 30 min of rest|Call',
    ]);
    expect(timelineDays(linesOf(LONDON, longDay))[1].rows[0].gap.isTight).toBe(true);
  });

  test('folds what is over, keeps what is under way, and shows all once the weekend is past', () => {
    const days = timelineDays(linesOf(LONDON, longDay));
    expect(outlineOf(foldPast(days, msAt('2027-07-02T15:00'))).slice(0, 3)).toEqual([
      '2027-07-02',
      '|Garage',
      '2027-07-03',
    ]);
    expect(foldPast(days, msAt('2027-07-02T15:00'), 0)).toEqual(days);
    expect(foldPast(days, msAt('2027-08-01T00:00'))).toEqual(days);
  });
});

test('a delay moves the large time and never the time to be at the airport', () => {
  const flightStatus = { status: 'delayed', departureEstimated: instantOf(['2027-07-03T00:45', LONDON]) };
  const [line] = linesOf(LONDON, [
    sampleItem('Out', ['2027-07-02T23:30', LONDON], { type: 'flight', flightStatus }),
  ]);
  expect(edgesOf(line).start).toMatchObject({ clock: '00:45', date: '2027-07-03', planned: 'Fri 23:30' });
  expect(airportByText(line, msAt('2027-07-02T12:00'))).toBe('Be at the airport by Fri 21:30');
  expect(airportByText(line, msAt('2027-07-03T00:00'))).toBe('');
});

describe('tonight', () => {
  const stay = {
    zone: LONDON,
    checkIn: '2027-07-02',
    checkOut: '2027-07-03',
    roomNumber: '0712',
    breakfast: '',
  };
  const items = [
    sampleItem('Drinks', ['2027-07-03T00:30', LONDON]),
    sampleItem('Lobby', ['2027-07-03T04:30', LONDON]),
  ];
  const at = (wall: string, breakfast = '') =>
    tonightOf([{ ...stay, breakfast }], journeyOf([sampleTrip(LONDON, items)]), msAt(wall));

  test.each([
    ['2027-07-02T17:59', undefined],
    ['2027-07-02T18:00', 'Lobby 04:30'],
    ['2027-07-03T04:00', 'Lobby 04:30'],
    ['2027-07-03T04:30', undefined],
    ['2027-07-03T20:00', undefined],
  ])('at %s the morning is %s', (wall, text) => expect(at(wall)?.morning?.text).toBe(text));

  test.each([
    ['From 5:30, second floor', ' · Breakfast 05:30'],
    ['06:30–10:00', ' · Breakfast 06:30'],
    ['Included, 06:30 to 10:00 in the bar', ' · Breakfast 06:30'],
    ['Served until 10:00', ''],
    ['Weekdays 06:30, weekends 07:30', ''],
    ['€12.50', ''],
  ])('breakfast "%s" reads "%s"', (breakfast, text) =>
    expect(at('2027-07-02T22:00', breakfast).stay.join(' · ')).toBe(`Room 0712${text}`),
  );
});

test('a connection is timed as it is now expected', () => {
  const first = sampleItem('First', ['2027-07-02T08:00', LONDON], {
    type: 'flight',
    from: 'EDI',
    to: 'LHR',
    end: ['2027-07-02T09:45', LONDON],
  });
  const second = sampleItem('Second', ['2027-07-02T10:50', LONDON], {
    type: 'flight',
    from: 'LHR',
    to: 'NQY',
  });
  const flightStatus = { status: 'delayed', arrivalEstimated: instantOf(['2027-07-02T10:40', LONDON]) };
  expect(outline(LONDON, [first, second]).at(-1)).toBe('1 h 5 min to connect|Second');
  expect(outline(LONDON, [{ ...first, flightStatus }, second]).at(-1)).toBe(
    '10 min to connect, was 1 h 5 min|Second',
  );
});

describe('what changed', () => {
  const first = sampleItem('Lobby', ['2027-07-02T06:40', LONDON]);
  const moved = sampleItem('Lobby', ['2027-07-02T06:10', LONDON]);
  const dinner = sampleItem('Dinner', ['2027-07-02T20:00', LONDON]);
  const step = (before: ItineraryItem | null, after: ItineraryItem | null) => ({
    itemId: (before ?? after)!.id,
    before,
    after,
  });
  const trip = sampleTrip(
    LONDON,
    [moved],
    [
      { revision: 1, changes: [step(null, first), step(null, dinner)], shown: 'held' },
      { revision: 2, changes: [step(first, moved), step(dinner, null)] },
    ],
  );

  test.each([0, 1])(
    'shows old beside new, and the cancelled item, with revision %i acknowledged',
    (revision) => {
      expect(planLines(trip, revision)).toMatchObject([
        { title: 'Lobby', mark: 'changed', differences: [{ label: 'Time', now: '06:10', was: '06:40' }] },
        { title: 'Dinner', mark: 'cancelled' },
      ]);
    },
  );

  test('earlier starts come first, then cancellations, and a first plan is no change', () => {
    const [lateLobby, media] = [
      sampleItem('Lobby', ['2027-07-02T08:10', LONDON]),
      sampleItem('Media', ['2027-07-02T12:00', LONDON]),
    ];
    const earlyDinner = sampleItem('Dinner', ['2027-07-02T19:15', LONDON]);
    const changes = [step(first, lateLobby), step(media, null), step(dinner, earlyDinner)];
    const { altered } = changeNews(
      planLines(sampleTrip(LONDON, [lateLobby, earlyDinner], [{ revision: 2, changes }]), 1),
      1,
    );
    expect(altered.map((line) => moveText(line) || line.mark)).toEqual([
      '45 min earlier',
      'cancelled',
      '1 h 30 min later',
    ]);

    const published = sampleTrip(LONDON, [first, dinner], trip.changeLog.slice(0, 1));
    expect(changeNews(planLines(published, 0), 0)).toMatchObject({ altered: [], isFirstPlan: true });
  });

  test('"Got it" clears both', () => {
    expect(planLines(trip, 2)).toMatchObject([{ title: 'Lobby', mark: null, differences: [] }]);
  });

  test('a move to another day names both days', () => {
    const nextDay = sampleItem('Lobby', ['2027-07-03T06:40', LONDON]);
    const [line] = planLines(
      sampleTrip(LONDON, [nextDay], [{ revision: 1, changes: [step(first, nextDay)] }]),
      0,
    );
    expect(line?.differences).toEqual([
      { label: 'Time', now: 'Sat 3 Jul 06:40 (UTC+1)', was: 'Fri 2 Jul 06:40 (UTC+1)' },
    ]);
  });
});

describe('the flight badge', () => {
  const flight = sampleItem('Out', ['2027-07-02T23:30', LONDON], { type: 'flight' });
  const nowMs = Date.parse(instantOf(['2027-07-02T20:00', LONDON]));

  test('says "Scheduled", never "On time", while nothing is known', () => {
    expect(flightBadge(flight, nowMs)).toEqual({
      label: 'Scheduled',
      tone: 'neutral',
      gate: null,
      asOf: null,
    });
  });

  test('gives the weekday of a delay past midnight, and the day of an old status', () => {
    const flightStatus = {
      flightIata: 'BA15',
      date: '2027-07-02',
      status: 'delayed',
      departureEstimated: instantOf(['2027-07-03T00:45', LONDON]),
      departureGate: 'B32',
      arrivalEstimated: null,
      fetchedAt: instantOf(['2027-07-01T23:50', LONDON]),
      setByOffice: false,
    } as const;
    expect(flightBadge({ ...flight, flightStatus }, nowMs)).toMatchObject({
      label: 'Delayed to Sat 00:45',
      gate: 'B32',
      asOf: 'as of 23:50 (UTC+1), Thu\u00a01\u00a0Jul',
    });
  });

  test('gives a changed landing on the clock of where it lands', () => {
    const long = sampleItem('Out', ['2027-07-02T12:30', LONDON], { end: ['2027-07-03T23:25', MELBOURNE] });
    const landing = (status: string, wall: string) =>
      edgesOf(
        linesOf(MELBOURNE, [
          {
            ...long,
            type: 'flight',
            flightStatus: { status, arrivalEstimated: instantOf([wall, MELBOURNE]) },
          },
        ])[0],
      ).end;
    expect(landing('delayed', '2027-07-04T00:05')).toMatchObject({ clock: '00:05', planned: 'Sat 23:25' });
    expect(landing('onTime', '2027-07-03T23:25').planned).toBeNull();
    expect(landing('cancelled', '2027-07-04T00:05').planned).toBeNull();
  });
});
