import { readMoment } from '@crew-travel/contract/plan/moments';
import { statusFormOf, statusToSend } from './statusForm';

const at = (wall, zone) => readMoment(wall, { zone, zoneSource: 'airport' }, 'time');
const item = {
  start: at('2027-11-08T22:50', 'America/Sao_Paulo'),
  end: at('2027-11-09T13:05', 'Europe/London'),
};
const delay = (fields, flight = item) =>
  statusToSend(flight, { ...statusFormOf(flight, undefined), status: 'delayed', ...fields });

test('a clock is read at its own airport, and past midnight means the next day', () => {
  expect(delay({ departureEstimated: '00:30', arrivalEstimated: '14:45' })).toMatchObject({
    departureEstimated: '2027-11-09T03:30:00.000Z',
    arrivalEstimated: '2027-11-09T14:45:00.000Z',
  });
});

test('a delay over a clock change keeps the clock that was typed', () => {
  const barcelona = { start: at('2027-03-27T23:00', 'Europe/Madrid'), end: null };
  expect(delay({ departureEstimated: '06:00' }, barcelona).departureEstimated).toBe(
    '2027-03-28T04:00:00.000Z',
  );
});

test.each([
  ['23:30', 0],
  ['08:00', 0],
  ['22:00', 1],
  ['01:00', 2],
])('%s, %i days later, is saved again unchanged', (departureEstimated, daysLater) => {
  const saved = delay({ departureEstimated, daysLater });
  expect(statusToSend(item, statusFormOf(item, saved))).toEqual(saved);
});

test('a time that is no time, or no delay, is refused', () => {
  expect(() => delay({ departureEstimated: '25:70' })).toThrow('Type a time');
  expect(() => delay({ departureEstimated: '22:30' })).toThrow('A delayed flight leaves after');
});
