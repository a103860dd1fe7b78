import { DEFAULT_LEADS } from '@crew-travel/contract/notifications/reminderLeads';
import { toInstant } from '@crew-travel/contract/time/time';
import { instantOf, sampleItem, sampleTrip } from '@/testing/sampleTrip';
import { remindersFor } from './reminders';

const TOKYO = 'Asia/Tokyo';
const NOW = Date.parse('2027-04-08T00:00Z');

const flight = sampleItem('To Los Angeles', ['2027-04-12T17:00', TOKYO], {
  type: 'flight',
  flightIata: 'NH106',
  from: 'HND',
  to: 'LAX',
});

const remind = (items, leads = DEFAULT_LEADS, nowMs = NOW) =>
  remindersFor([sampleTrip(TOKYO, items)], leads, nowMs);
const withStatus = (status, clock) => ({
  ...flight,
  flightStatus: { status, departureEstimated: clock && instantOf([`2027-04-12T${clock}`, TOKYO]) },
});

test('flights, transfers and calls are reminded of, soonest first, in the time of their place', () => {
  const reminders = remind([
    flight,
    sampleItem('Van', ['2027-04-12T14:15', TOKYO], { type: 'transfer', location: 'Lobby' }),
    sampleItem('Lobby call', ['2027-04-09T07:30', TOKYO]),
    sampleItem('Dinner', ['2027-04-09T20:00', TOKYO], { type: 'other' }),
  ]);
  expect(
    reminders.map(({ atMs, title, body }) => `${toInstant(atMs).slice(5, 16)} ${title} | ${body}`),
  ).toEqual([
    '04-08T22:00 Lobby call in 30 min | Fri 9 Apr 07:30 (UTC+9)',
    '04-12T04:45 Van in 30 min | Mon 12 Apr 14:15 (UTC+9) · Lobby',
    '04-12T05:00 To Los Angeles in 3 h | Mon 12 Apr 17:00 (UTC+9) · NH106 · HND to LAX',
  ]);
});

test('a delay never postpones a reminder, an early departure brings it forward, and a cancellation ends it', () => {
  const times = (item) => remind([item]).map(({ atMs }) => toInstant(atMs).slice(11, 16));
  expect(times(withStatus('delayed', '21:00'))).toEqual(['05:00']);
  expect(times(withStatus('onTime', '16:40'))).toEqual(['04:40']);
  expect(times(withStatus('cancelled', null))).toEqual([]);
});

test('none is set for a type that is off or a time that has gone, and no more than a phone keeps', () => {
  expect(remind([flight], { ...DEFAULT_LEADS, flight: 0 })).toEqual([]);
  expect(remind([flight], DEFAULT_LEADS, Date.parse('2027-04-12T05:00Z'))).toEqual([]);
  const calls = Array.from({ length: 60 }, (_, minute) =>
    sampleItem(`Call ${minute}`, [`2027-04-09T07:${String(minute).padStart(2, '0')}`, TOKYO]),
  );
  const kept = remind(calls.reverse());
  expect([kept.length, kept.at(-1).item.title]).toEqual([48, 'Call 47']);
});
