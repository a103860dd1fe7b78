import { expect, test } from 'vitest';
import { newItem, newMember } from '../../testing/testTeam';
import { newToldCrew } from '../../testing/toldCrew';

test('a browser is reminded once, by its own leads, of what still stands; a phone is left to remind itself', async () => {
  const { server, mocks, office, ilka, weekendId, base, item, edit, wait, gotIt } =
    await newToldCrew('2027-06-30T10:00Z');
  const crew = [
    ilka,
    ...(await Promise.all(['Zoë', 'Søren', 'Imre'].map((name) => newMember(office, name)))),
  ];
  const assigneeIds = crew.map(({ id }) => id);
  await edit({ assigneeIds, location: 'Hotel lobby' });
  const van = await newItem(office, weekendId, {
    type: 'transfer',
    startAt: '2027-07-02T07:00',
    assigneeIds,
  });
  for (const member of crew) await gotIt(member);
  const devices = [
    await mocks.newPhone(crew[0], 'web'),
    await mocks.newPhone(crew[1], 'web', { reminderLeads: { flight: 0, transfer: 0, callTime: 60 } }),
    await mocks.newPhone(crew[2], 'web', { reminderLeads: { flight: 0, transfer: 0, callTime: 0 } }),
    await mocks.newPhone(crew[3], 'android'),
  ];
  const reminders = () =>
    devices.map((device) => device.pushes().flatMap(({ title }) => title.match(/.* in \d.*/) ?? []));

  server.setTime('2027-07-02T04:36Z');
  await wait(30, 2);
  expect(reminders()).toEqual([[], ['Lobby call in 1 h'], [], []]);
  await office.delete(`${base}/itinerary/${van.id}`);
  await gotIt(ilka);
  await wait(60, 2);
  expect(reminders()).toEqual([['Lobby call in 30 min'], ['Lobby call in 1 h'], [], []]);
  const [sent] = devices[0].pushes();
  expect(sent).toMatchObject({ body: 'Fri 2 Jul 06:40 (UTC+1) · Hotel lobby', data: { itemId: item.id } });
  expect(sent.lifeSeconds).toBeLessThanOrEqual(300);
});
