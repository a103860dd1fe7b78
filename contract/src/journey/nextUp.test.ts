import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { clockAt, MINUTE_MS, toInstant } from '../time/time';
import {
  BARCELONA,
  flight,
  IMOLA,
  item,
  msAt,
  ownJourney,
  planAt,
  ROME,
  statusOf,
  whereAt,
} from './journey.fixtures';
import { canAttend, nextUp } from './nextUp';
import { connectionInWords, knockOnInWords, troubleInWords } from './troubleWords';

const journey = (items, statuses = [], beds = []) =>
  ownJourney([{ plan: planAt(IMOLA, items, beds), statusByItem: new Map(statuses) }]);
const stepIn = ({ steps }, title) => steps.find((step) => step.item.title === title);

/** The lead, then what is beneath it. Times are Italian. */
function card(of, time, isAcknowledged?) {
  const found = nextUp(of, msAt(time), isAcknowledged);
  return found && [found.lead, ...found.beneath].map((step) => step.item.title);
}

const LONDON = { zone: 'Europe/London' };
const out = flight('LHR-BLQ', '13 12:30', '13 16:00');
const van = item('transfer', 'Van', '13 16:40', '13 17:20');

describe('while the plan holds', () => {
  test('the next start leads, in whatever order the items come', () => {
    expect(card(journey([van, out]), '13 09:00')).toEqual(['LHR-BLQ']);
  });

  test('an item with no end stays 15 minutes', () => {
    const call = journey([item('callTime', 'Call', '14 06:40')]);
    expect([card(call, '14 06:54'), card(call, '14 06:55')]).toEqual([['Call'], null]);
  });

  test('what has just begun leads, and then gives way to the next start', () => {
    expect(card(journey([out, van]), '13 13:35')).toEqual(['LHR-BLQ', 'Van']);
    expect(card(journey([out, van]), '13 15:00')).toEqual(['Van', 'LHR-BLQ']);
  });

  test('an all-day item hides neither the briefing inside it nor its start', () => {
    const day = journey([
      item('other', 'Garage', '14 07:00', '14 19:00'),
      item('callTime', 'Briefing', '14 10:00'),
    ]);
    expect(card(day, '14 09:00')).toEqual(['Briefing', 'Garage']);
    expect(card(day, '14 10:05')).toEqual(['Briefing', 'Garage']);
    expect(card(day, '14 10:20')).toEqual(['Garage']);
  });

  test('a flight leads over what is a week away', () => {
    const both = journey([out, flight('BLQ-LHR', '20 08:00')]);
    expect(card(both, '13 15:00')).toEqual(['LHR-BLQ', 'BLQ-LHR']);
    expect(card(both, '13 16:00')).toEqual(['BLQ-LHR']);
  });

  test.each([
    ['hotel', 'Stay'],
    ['transfer', 'Hire car'],
  ])('a %s held for days is not under way all that time', (type, title) => {
    const held = journey([item(type, title, '13 13:00', '17 09:00')]);
    expect([card(held, '13 13:10'), card(held, '13 20:00')]).toEqual([[title], null]);
  });

  test('a call, a van and a check-out at one minute all show', () => {
    const morning = journey(
      [item('transfer', 'Van', '17 07:00'), item('callTime', 'Call', '17 07:00')],
      [],
      [['ilka', 13, 17]],
    );
    for (const time of ['17 06:00', '17 07:05'])
      expect(card(morning, time)).toEqual(['Call', 'Van', 'Check out of Inn']);
  });

  test.each([
    ['07:45', '04:45'],
    ['12:30', '09:30'],
    ['19:00', '11:00'],
  ])('for a %s flight with no transfer, check-out is by %s', (leaves, checkOut) => {
    const home = journey([flight('BLQ-LHR', `17 ${leaves}`, '17 21:00')], [], [['ilka', 13, 17]]);
    expect(clockAt(stepIn(home, 'Check out of Inn').item.dueAt, ROME)).toBe(checkOut);
  });
});

describe('a cancelled flight', () => {
  const long = flight('LHR-HND', '11 12:30', '12 09:30');
  const cancelled = [statusOf(long, 'cancelled')];

  test.each([
    ['on the clocks of London', LONDON],
    ["on the weekend's clocks", {}],
  ])('gives way to the taxi, the call and the new flight, entered %s', (_, zone) => {
    const added = [
      item('transfer', 'Taxi to the hotel', '11 15:00', undefined, zone),
      item('callTime', 'Lobby call', '12 06:00', undefined, zone),
      flight('LHR-HND again', '12 09:00', '13 06:00'),
    ];
    const mended = journey([long, ...added], cancelled);
    expect(['11 10:00', '11 14:00', '11 20:00', '12 08:00'].map((time) => card(mended, time))).toEqual([
      ['Taxi to the hotel'],
      ['Taxi to the hotel'],
      ['Lobby call'],
      ['LHR-HND again'],
    ]);
  });

  test('leads as news until it is acknowledged, and the van that would have met it never does', () => {
    const stuck = journey([out, van, item('callTime', 'Call', '14 07:00')], [statusOf(out, 'cancelled')]);
    expect(card(stuck, '13 15:00')).toEqual(['LHR-BLQ', 'Call', 'Van']);
    expect(nextUp(stuck, msAt('13 15:00')).now).toBeNull();
    expect(card(stuck, '13 15:00', () => true)).toEqual(['Call', 'LHR-BLQ', 'Van']);
    expect(whereAt(stuck, msAt('13 12:00'))).toMatchObject({ kind: 'home', airport: 'LHR' });
  });
});

describe('a delay', () => {
  test('with no new time stays on top until the planned landing has passed', () => {
    const waiting = journey([out, van], [statusOf(out, 'delayed')]);
    for (const time of ['13 13:50', '13 15:59']) expect(card(waiting, time)).toEqual(['LHR-BLQ', 'Van']);
    expect(whereAt(waiting, msAt('13 13:50')).kind).toBe('home');
    expect(card(waiting, '13 16:00')).toEqual(['Van']);
  });

  test('keeps the van next, marked, and the check-in after it', () => {
    const late = journey([out, van], [statusOf(out, 'delayed', '13 15:05')], [['ilka', 13, 17]]);
    expect(card(late, '13 14:00')).toEqual(['LHR-BLQ', 'Van']);
    expect(card(late, '13 18:00')).toEqual(['Van', 'LHR-BLQ']);
    expect(card(late, '13 19:00')).toEqual(['Van']);
    expect(troubleInWords(stepIn(late, 'Van'))).toBe('Affected: you land at 18:35');
    expect(clockAt(toInstant(stepIn(late, 'Check in at Inn').startMs), ROME)).toBe('19:55');
    expect(knockOnInWords(late.steps, out.id)).toBe('This affects Van.');
    expect(stepIn(late, 'LHR-BLQ').readyMs).toBe(Date.parse(out.start.at));
  });

  const legs = [flight('LHR-FRA', '13 07:10', '13 09:45'), flight('FRA-BLQ', '13 10:50', '13 12:10')];
  const landing = (time) => journey(legs, [statusOf(legs[0], 'delayed', undefined, time)]);

  test.each([
    ['13 09:45', '1 h 5 min to connect', ''],
    ['13 10:15', '35 min to connect, was 1 h 5 min', 'Connection at risk'],
    ['13 10:40', '10 min to connect, was 1 h 5 min', 'Connection likely missed'],
    ['13 11:10', 'No time to connect, was 1 h 5 min', 'Connection missed'],
  ])('that lands at %s leaves %s', (time, wait, trouble) => {
    const second = stepIn(landing(time), 'FRA-BLQ');
    expect([connectionInWords(second), troubleInWords(second)]).toEqual([wait, trouble]);
  });

  test('never has someone on the flight that they missed', () => {
    const missed = landing('13 10:40');
    expect(nextUp(missed, msAt('13 11:00')).now).toBeNull();
    expect(knockOnInWords(missed.steps, legs[0].id)).toBe('FRA-BLQ: 10 min to connect, was 1 h 5 min.');
    expect(whereAt(missed, msAt('13 11:00'))).toMatchObject({ kind: 'onTheWay', airport: 'FRA' });
  });
});

test('where someone is, through a double-header', () => {
  const both = ownJourney([
    { plan: planAt(IMOLA, [out, flight('BLQ-BCN', '17 10:00', '17 11:45')]) },
    { plan: planAt(BARCELONA, [flight('BCN-LHR', '24 10:00', '24 11:20')]) },
  ]);
  const places = ['12 12:00', '13 15:00', '15 12:00', '18 12:00', '24 18:00'].map((time) =>
    whereAt(both, msAt(time)),
  );
  expect(places.map((place) => place.weekend?.name ?? place.kind)).toEqual([
    'home',
    'flying',
    'Imola',
    'Barcelona',
    'home',
  ]);
});

test('whatever the items, the earliest start still to come is never hidden', () => {
  const minute = fc.integer({ min: 0, max: 3000 }).map((minutes) => msAt('13 00:00') + minutes * MINUTE_MS);
  const anyItem = fc.tuple(fc.constantFrom('flight', 'transfer', 'callTime', 'other'), minute, fc.nat(900));
  fc.assert(
    fc.property(fc.array(anyItem, { maxLength: 12 }), minute, (rows, now) => {
      const items = rows.map(([type, start, length], index) =>
        item(type, `${index}`, start, start + length * MINUTE_MS),
      );
      const { steps } = journey(items);
      const coming = steps
        .filter((step) => step.startMs > now && canAttend(step, now))
        .sort((a, b) => a.startMs - b.startMs)[0];
      if (coming) expect(card({ steps }, now)).toContain(coming.item.title);
    }),
    { seed: 7, numRuns: 300 },
  );
});
