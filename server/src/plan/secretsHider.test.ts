import { expect, test } from 'vitest';
import { secretsHider } from './secretsHider';

const INTRODUCTIONS = [
  ...[
    'Suite N',
    'Zimmer N',
    'Zimmernummer: N',
    'Hotelzimmer Nr. N',
    'Physio, chambre n° N',
    'Habitación N',
    'rmN',
  ],
  ...[
    'Room no. N',
    'Your room is N',
    'Rooms 12, 13 and N',
    'N号室',
    '房间N',
    'Massage in N',
    'Physio (N)',
    'Knock on #N',
    'Physio, Abbey Inn N',
    'N',
  ],
];

test.each(INTRODUCTIONS)('a room number is blanked in “%s”', (text) => {
  for (const number of ['815', '14'])
    expect(secretsHider([], [number])(text.replace(/N(?!r)/, number))).toBe(text.replace(/N(?!r)/, '…'));
});

test('wide digits and letters count as the usual ones, in the text and in the plan', () => {
  expect(secretsHider(['QX7K2P'], ['815'])('８１５号室 ＱＸ７Ｋ２Ｐ')).toBe('…号室 …');
  expect(secretsHider(['ＱＸ７Ｋ２Ｐ'], ['８１５'])('Suite 815, QX7K2P')).toBe('Suite …, …');
});

test('a longer number of their own needs no introduction that we know', () => {
  const hide = secretsHider([], ['0815', 'W-712', '500']);
  expect(hide('Herbergi 815, then Hilton w712', ['0815', 'W-712'])).toBe('Herbergi …, then Hilton …');
  expect(hide('Fiat 500 to room 500', ['0815'])).toBe('Fiat 500 to room …');
});

test.each([
  ...[
    'Garage 14',
    'Garages 13 and 14',
    'Garage #14',
    'Garage 815',
    'Ｇａｒａｇｅ １４',
    'Car no. 14',
    'Briefing room 14',
    'Dinner for 14',
  ],
  ...[
    'Leave at 14:00',
    'Wed 14 Jul 08:14',
    'BA815',
    'Flight 815',
    '815 Main Street',
    'Abbey Inn 14, High Street',
    'Room 1400',
    'Back in 14 minutes',
  ],
])('rooms 14 and 815 leave “%s” alone', (text) => {
  expect(secretsHider([], ['14', '815'])(text)).toBe(text);
});

test('a reference is blanked however it is cased, spaced or joined, and takes no words with it', () => {
  const hide = secretsHider(['QX7K2P', '4471-9920', 'LOBB', '0640', 'TBC', '', 'BA: ZZTOPS / AA9911X'], []);
  expect(hide('Out (qx7k2p), PNRQX7K2P, QX7 K2P, conf 44719920, zztops')).toBe('Out (…), PNR…, …, conf …, …');
  expect(hide('Lobby call 06:40, TBC')).toBe('Lobby call 06:40, TBC');
  expect(hide('🏁 lobb, seat 14C')).toBe('🏁 …, seat …');
});
