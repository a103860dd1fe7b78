import { join } from 'node:path';
import { backUp, restore } from '../server/src/backup/backups';
import { readConfig } from '../server/src/platform/config';
import { openServices } from '../server/src/platform/services';
import { startMockMailbox } from '../server/testing/mockMailbox';
import { scratchStorage, startTestServer } from '../server/testing/testServer';
import {
  expect,
  expectAccessible,
  newItem,
  newMember,
  newWeekend,
  screenshot,
  SMALL_PHONE,
  test,
} from './support';
import { button } from './support/board';

async function choosePassword(page, url) {
  await page.goto(url);
  await page.getByLabel('Password', { exact: true }).fill('box this lap please');
  await button(page, 'Accept invite').click();
}

test('after a restore onto a new server she reviews the people, and a phone comes back with all it held', async ({
  server,
  office,
  device,
  newDevice,
}) => {
  const [ilka, tom] = [await newMember(office, 'Ilka Varga'), await newMember(office, 'Tom Okafor')];
  await newMember(office, 'Mara Lind', { role: 'manager', representedUserIds: [ilka.id, tom.id] });
  await newMember(office, 'Noor Haddad', { role: 'coordinator' });
  await tom.post('/me/deletion');
  const { id } = await newWeekend(office);
  await newItem(office, id, { assigneeIds: [ilka.id] });
  const phone = await device.signIn(ilka, `/weekends/${id}/chat`);
  const composer = phone.getByRole('textbox', { name: 'Message', exact: true });
  await composer.fill('Running late');
  await device.appStored();

  const folder = join(server.env.DATA_DIR, 'backup');
  await backUp(server.services, folder);
  await server.stop();
  await button(phone, 'Send').click();
  await expect(phone.getByText('Pending')).toBeVisible();
  const [storage, mailbox] = [await scratchStorage(), await startMockMailbox()];
  const env = { ...server.env, ...storage.env, ...mailbox.env, PORT: new URL(server.url).port };
  const services = await openServices(readConfig(env));
  const { admitted } = await restore(services, folder, { coordinators: [office.email] }).finally(
    services.close,
  );
  const spare = await startTestServer(env);
  try {
    await phone.goto(`/weekends/${id}/itinerary`);
    await expect(phone.getByText('Lobby call').first()).toBeVisible();
    await button(phone, 'Sign in').click();
    await expect(phone.getByText('is checking who is in the team')).toBeVisible();
    await screenshot(phone, 'restore-sign-in');

    const { page: desk } = await newDevice(SMALL_PHONE);
    await choosePassword(desk, admitted.get(office.email).url);
    await expect(desk.getByText('Asked for deletion')).toBeVisible();
    await screenshot(desk, 'restore-review');
    await expectAccessible(desk);
    for (const [name, choice] of [
      [/^Tom Okafor/, 'Erase'],
      [/^Noor Haddad/, 'Crew'],
    ]) {
      await desk.getByText(name).click();
      await desk.getByRole('radio', { name: choice }).click();
      await screenshot(desk, 'restore-person');
      await button(desk, 'Done').click();
    }
    await button(desk, 'Open the team').click();
    await expect(desk.getByText('Mara Lind represents Ilka Varga.')).toBeVisible();
    await screenshot(desk, 'restore-confirm');
    await button(desk, 'Open').click();
    await expect(desk.getByText('on its way to 3 people')).toBeVisible();
    await screenshot(desk, 'restore-open');
    await button(desk, 'Go to the weekends').click();
    await expect(desk.getByRole('button', { name: 'Office' })).toBeVisible();

    await expect.poll(() => mailbox.mailsTo(ilka.email)).toHaveLength(1);
    await choosePassword(phone, /http\S+/.exec(mailbox.mailsTo(ilka.email)[0].text)[0]);
    await desk.goto(`/weekends/${id}/chat`);
    await expect(desk.getByText('Running late')).toBeVisible();
  } finally {
    await spare.stop();
    await Promise.all([storage.remove(), mailbox.stop()]);
  }
});

test.describe('with rate limits', () => {
  test.use({ settings: { RATE_LIMITS: 'on' } });

  test('a guesser on the same Wi-Fi does not shut out a browser that has signed in before', async ({
    server,
    office,
    device,
    page,
  }) => {
    await device.signIn(office, '/settings');
    await expect(page.getByRole('switch', { name: 'Notifications' })).toBeVisible();
    await button(page, 'Sign out').press('Enter');
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await expect(button(page, 'Sign in')).toBeVisible();
    const guess = () =>
      server.nobody.send('POST', '/auth/login', { email: office.email, password: 'a guess' });
    for (let guesses = 0; guesses < 10; guesses++) await guess();
    expect((await guess()).status).toBe(429);
    await device.signIn(office);
  });
});
