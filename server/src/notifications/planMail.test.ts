import { expect, test } from 'vitest';
import { freshEmail, newMember } from '../../testing/testTeam';
import { newToldCrew } from '../../testing/toldCrew';

const withMail = () => newToldCrew('2027-06-20T10:00Z', { mail: true });

test('someone with no push gets one mail for a burst, unless they have not joined or have switched it off', async () => {
  const { server, office, ilka, weekendId, edit, moveTo, wait, newsFor } = await withMail();
  const invited = { email: freshEmail(), displayName: 'Imre Varga', role: 'crew' };
  const { userId } = await office.post('/invites', invited);
  await edit({ assigneeIds: [ilka.id, userId] });
  for (const clock of ['06:30', '06:20', '06:10']) await moveTo(clock);
  await wait(20);
  expect(newsFor(invited)).toEqual([]);
  expect(newsFor(ilka)).toMatchObject([{ subject: 'Plan changed · British round' }]);
  const [{ text }] = newsFor(ilka);
  expect(text).toContain('Lobby call now 06:10, was 06:40 (Fri 2 Jul, UTC+1)');
  expect(text).toMatch(new RegExp(`${server.url}/\\?\\S*opens=itinerary&weekendId=${weekendId}`));

  await ilka.put('/me/notifications', { enabled: false });
  await moveTo('05:00').then(() => wait(20));
  expect(newsFor(ilka)).toHaveLength(1);
});

test('a push that is not fetched in 15 minutes is followed by one mail, with the time as it stands', async () => {
  const { mocks, ilka, moveTo, wait, fetchPlan, newsFor } = await withMail();
  await mocks.newPhone(ilka, 'web');
  await moveTo('06:30').then(() => wait(10));
  await fetchPlan(ilka);
  await moveTo('06:20').then(() => wait(5));
  await moveTo('06:10').then(() => wait(9));
  expect(newsFor(ilka)).toEqual([]);
  await wait(30);
  expect(newsFor(ilka)).toMatchObject([{ text: expect.stringContaining('now 06:10, was 06:30') }]);
});

test('Remind mails those whom no push reaches, and names the rest with the cause', async () => {
  const { mocks, mailbox, office, ilka, base, edit, wait, newsFor } = await withMail();
  const [zoe, soren] = [await newMember(office, 'Zoë Ferrán'), await newMember(office, 'Søren Kjærby')];
  const imre = await office.post('/people', { email: freshEmail(), displayName: 'Imre Varga', role: 'crew' });
  await wait(0);
  const phone = await mocks.newPhone(ilka);
  await zoe.put('/me/notifications', { enabled: false });
  mailbox.refusals.set(soren.email, 550);
  const userIds = [ilka.id, zoe.id, soren.id, imre.id];
  await edit({ assigneeIds: userIds, startAt: '2027-07-02T06:10' }).then(() => wait(1));

  phone.uninstall();
  expect(await office.post(`${base}/receipts/remind`, { userIds })).toMatchObject({
    reminded: 1,
    unreached: [
      {
        userId: imre.id,
        obstacle: 'notSignedIn',
        text: expect.stringContaining('Lobby call, Fri 2 Jul 06:10'),
      },
      { userId: soren.id, obstacle: 'mailRefused' },
      { userId: zoe.id, obstacle: 'switchedOff' },
    ],
  });
  await wait(1);
  expect(newsFor(ilka)).toMatchObject([{ subject: 'Please confirm · British round' }]);
  expect(newsFor(zoe)).toEqual([]);
});

test('a mail refused for good is tried once and shows on the person; one put off is tried again', async () => {
  const { mailbox, office, wait } = await withMail();
  const [gone, full] = [freshEmail(), freshEmail()];
  mailbox.refusals.set(gone, 550).set(full, 451);
  const { userId } = await office.post('/invites', { email: gone, displayName: 'Imre Varga', role: 'crew' });
  await office.post('/invites', { email: full, displayName: 'Zoë Ferrán', role: 'crew' });
  await wait(1);
  mailbox.refusals.delete(full);
  await wait(120, 60);
  expect([mailbox.triesFor(gone), mailbox.mailsTo(full).length]).toEqual([1, 1]);
  expect((await office.get('/people')).filter(({ mailRefusedAt }) => mailRefusedAt)).toMatchObject([
    { id: userId },
  ]);
  expect(await office.patch(`/people/${userId}`, { email: freshEmail() })).toMatchObject({
    mailRefusedAt: null,
  });
});
