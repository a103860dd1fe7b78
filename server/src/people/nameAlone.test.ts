import { afterAll, beforeAll, expect, test } from 'vitest';
import { sendSheet } from '../../testing/sheets';
import { startTestServer } from '../../testing/testServer';
import { acceptInvite, freshEmail, newItem, newOffice, newWeekend } from '../../testing/testTeam';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.discard());

test('someone with a name alone is planned for, and keeps that plan when invited later', async () => {
  const office = await newOffice(server);
  const guest = await office.post('/people', { displayName: 'Gus Guest', role: 'crew' });
  await office.post('/people', { displayName: 'Fay Lance', role: 'crew', email: ' ' });
  expect(guest).toMatchObject({ email: '', state: 'notInvited' });
  const weekend = await newWeekend(office);
  await newItem(office, weekend.id, { assigneeIds: [guest.id] });

  const path = `/people/${guest.id}`;
  expect((await office.send('POST', `${path}/invite`)).body.message).toMatch(/Give Gus Guest an email/);
  expect((await office.send('POST', '/invites', { displayName: 'Al', role: 'crew' })).status).toBe(400);
  expect(await office.post('/invites/sheet?format=csv')).not.toMatch(/Gus|Fay/);
  expect((await office.send('PATCH', path, { email: 'gus' })).body.fields.email).toMatch(/such as/);
  expect((await office.send('PATCH', path, { email: office.email })).status).toBe(409);
  const twin = { displayName: 'Twin', role: 'crew', email: office.email };
  expect((await office.send('POST', '/people', twin)).status).toBe(409);

  await office.patch(path, { email: freshEmail() });
  const member = await acceptInvite(server.url, (await office.post(`${path}/invite`)).token);
  expect(await member.get(`/weekends/${weekend.id}/itinerary`)).toMatchObject([{ title: 'Lobby call' }]);
  expect((await office.send('PATCH', path, { email: '' })).body.fields.email).toMatch(/signs in with/);
});

test('a staff list needs no emails, adds nobody twice, and fills an email in later', async () => {
  const office = await newOffice(server);
  const send = async (sheet) => (await sendSheet(office, '/people/import?apply=true', sheet)).body;
  const list = 'Name,Groups\nGus Guest,Guests\nFay Lance,Media\nOlga Office,';
  expect((await send(list)).counts).toMatchObject({ new: 2, unchanged: 1 });
  expect((await send(list)).counts).toMatchObject({ new: 0, unchanged: 3 });

  const email = freshEmail();
  expect((await send(`Name,Email\n"Guest, Gus",${email}\nFay Lance,`)).counts).toMatchObject({
    new: 0,
    changed: 1,
  });
  expect((await office.get('/people')).map((person) => person.email)).toEqual(['', email, office.email]);

  expect((await send('Name\nSam Lee\nSam Lee')).message).toMatch(/Row 2 has this name too/);
  expect((await send('Name\nFay')).message).toMatch(/Who is “Fay”/);
});

test('two of one name and no email stay apart through an export, and an unknown name is offered', async () => {
  const office = await newOffice(server);
  const twin = () => office.post('/people', { displayName: 'Sam Lee', role: 'crew' });
  const [first] = [await twin(), await twin()];
  const [from, to] = [await newWeekend(office), await newWeekend(office)];
  await newItem(office, from.id, { assigneeIds: [first.id] });
  const [written] = /sam\.lee\.\w+@no-email/.exec(
    await office.get(`/weekends/${from.id}/export/itinerary?format=csv`),
  );
  const send = (who) =>
    sendSheet(
      office,
      `/weekends/${to.id}/import/itinerary?apply=true`,
      `Date,Time,Title,People\n2027-07-02,07:00,Lobby call,${who}`,
    );
  await send(written);
  expect(await office.get(`/weekends/${to.id}/itinerary`)).toMatchObject([{ assigneeIds: [first.id] }]);
  expect((await send('Olga Office; Nia Holt')).body.questions).toMatchObject([
    { remedy: 'person', name: 'Nia Holt' },
  ]);
});
