import { nearestInstant, toInstant, wallTimeAt } from '@crew-travel/contract/time/time';
import { expect, test } from 'vitest';
import { newItem, newMember } from '../../testing/testTeam';
import { newToldCrew } from '../../testing/toldCrew';
import { followUpTime } from './chaseRules';

const titles = (phone) => phone.pushes().map(({ title }) => title.replace(' · British round', ''));

test.each([
  ['by day, after 20 minutes', 'callTime', '01T14:00', '01T19:00', '01T14:20'],
  ['sooner when little time is left', 'callTime', '01T14:00', '01T14:15', '01T14:05'],
  ['not until 12 hours before', 'callTime', '01T09:00', '02T06:00', '01T18:00'],
  ['in the morning, when it can wait', 'callTime', '01T23:00', '02T10:00', '02T07:00'],
  ['in the morning, after midnight too', 'callTime', '02T02:00', '02T09:00', '02T07:00'],
  ['in the night, when it cannot', 'callTime', '01T23:00', '02T06:10', '01T23:20'],
  ['in the night, for a morning flight', 'flight', '01T23:00', '02T10:00', '01T23:20'],
])('a change is chased %s', (_name, type, told, due, expected) => {
  const at = (wall) => nearestInstant(`2027-07-${wall}`, 'Asia/Tokyo');
  const timeMs = followUpTime({ type, dueAt: at(due), startZone: 'Asia/Tokyo' }, Date.parse(at(told)));
  expect(wallTimeAt(toInstant(timeMs), 'Asia/Tokyo')).toBe(`2027-07-${expected}`);
});

test('a near change is sent once more, and then the office gets one push that names who is left', async () => {
  const { mocks, office, ilka, weekendId, edit, wait, gotIt } = await newToldCrew('2027-07-01T18:00Z');
  const [zoe, soren] = [await newMember(office, 'Zoë Ferrán'), await newMember(office, 'Søren Kjærby')];
  const [ilkas, zoes, offices] = await Promise.all(
    [ilka, zoe, office].map((member) => mocks.newPhone(member)),
  );
  await edit({ startAt: '2027-07-02T06:10', assigneeIds: [ilka.id, zoe.id, soren.id] });
  await wait(15);
  expect(titles(ilkas)).toEqual(['British round']);
  await wait(15);
  expect(ilkas.pushes()[1].body).toContain('Lobby call now 06:10, was 06:40');
  expect(titles(offices)).toEqual([]);

  await gotIt(zoe);
  await wait(12 * 60, 10);
  expect([titles(ilkas), titles(zoes)]).toEqual(Array(2).fill(['British round', 'Please confirm']));
  expect(offices.pushes()).toMatchObject([
    {
      title: '2 still to confirm · British round',
      body: expect.stringContaining('Ilka Varga and Søren Kjærby'),
      data: { opens: 'officeReceipts', weekendId },
    },
  ]);
});

test('a far change is chased when it comes near, once for a day of items, and never in the night', async () => {
  const call = { startAt: '2027-07-02T12:00' };
  const { server, mocks, office, ilka, weekendId, moveTo, wait } = await newToldCrew('2027-06-30T10:00Z', {
    call,
  });
  const phone = await mocks.newPhone(ilka);
  await moveTo('11:00');
  for (const startAt of ['2027-07-02T20:00', '2027-07-02T21:30', '2027-07-04T20:00'])
    await newItem(office, weekendId, { startAt, assigneeIds: [ilka.id] });
  await wait(2);
  server.setTime('2027-07-01T20:00Z');
  await wait(9 * 60 + 30, 30);
  expect(titles(phone)).toEqual(['British round']);
  await wait(60, 30);
  expect(titles(phone)).toEqual(['British round', 'Please confirm']);
  await wait(40 * 60, 60);
  expect(titles(phone)).toHaveLength(2);
  await wait(24 * 60, 60);
  expect(titles(phone)).toHaveLength(3);
});
