import type { ItineraryItem } from '@crew-travel/contract/trip/trip';
import { instantOf, sampleItem, sampleTrip } from '@/testing/sampleTrip';
import { dayClockText } from '../time/formats';
import { clocksOf } from './clocks';
import { expectedLanding, flightBadge } from './flightBadge';
import { planLines } from './planLines';
import { rowAtNow, timelineRows } from './timeline';

const LONDON = 'Europe/London';
const MELBOURNE = 'Australia/Melbourne';
const LOS_ANGELES = 'America/Los_Angeles';

function readings(item: ItineraryItem, weekendZone: string): string[] {
  const { start, end } = clocksOf(item, weekendZone);
  return [...start, ...end].map(({ instant, zone, caption, dayShift }) =>
    [dayClockText(instant, zone), dayShift, caption].filter(Boolean).join(' '),
  );
}

const rowsOf = (zone: string, items: ItineraryItem[]) => timelineRows(planLines(sampleTrip(zone, items), 0));
const outline = (zone: string, items: ItineraryItem[]) =>
  rowsOf(zone, items).map((row) => (row.kind === 'day' ? row.date : `${row.gap}|${row.line.title}`));

describe('clocks', () => {
  test('a flight from another zone shows both clocks with their weekdays, under the day where it starts', () => {
    const flight = sampleItem('Out', ['2027-03-29T21:00', LONDON], { type: 'flight', from: 'LHR' });
    expect(readings(flight, MELBOURNE)).toEqual(['Mon 21:00 LHR · UTC+1', 'Tue 07:00 Event time · UTC+11']);
    expect(outline(MELBOURNE, [flight])[0]).toBe('2027-03-29');
  });

  test('an overnight flight lands "+1"', () => {
    const flight = sampleItem('Home', ['2027-11-08T22:50', 'America/Sao_Paulo'], {
      from: 'GRU',
      to: 'LHR',
      end: ['2027-11-09T13:05', LONDON],
    });
    expect(readings(flight, 'America/Sao_Paulo')).toEqual([
      'Mon 22:50 GRU · UTC-3',
      'Tue 13:05 +1 LHR · UTC+0',
      'Tue 10:05 Event time · UTC-3',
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
    expect(clocksOf(flight, 'Europe/Budapest').crossesZones).toBe(false);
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

  test('says what lies between the items of a day, and opens at the first that is not over', () => {
    const items = [
      sampleItem('Lobby', ['2027-07-02T06:40', LONDON]),
      sampleItem('Garage', ['2027-07-02T08:00', LONDON], { end: ['2027-07-02T12:00', LONDON] }),
      sampleItem('Lunch', ['2027-07-02T12:45', LONDON], { end: ['2027-07-02T13:30', LONDON] }),
      sampleItem('Media', ['2027-07-02T13:15', LONDON]),
    ];
    expect(outline(LONDON, items).slice(2)).toEqual([
      '1 h 20 min later|Garage',
      '45 min gap|Lunch',
      'Starts before that ends|Media',
    ]);
    expect(rowAtNow(rowsOf(LONDON, items), Date.parse(instantOf(['2027-07-02T11:00', LONDON])))).toBe(2);
  });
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
      expectedLanding({ ...long, flightStatus: { status, arrivalEstimated: instantOf([wall, MELBOURNE]) } });
    expect(landing('delayed', '2027-07-04T00:05')).toBe('Sun 00:05 (UTC+10)');
    expect(landing('onTime', '2027-07-03T23:25')).toBeNull();
    expect(landing('cancelled', '2027-07-04T00:05')).toBeNull();
  });
});
