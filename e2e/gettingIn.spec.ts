import { DAY_MS } from '@crew-travel/contract/time/time';
import { expect, expectAccessible, freshEmail, newMember, TEST_PASSWORD, test } from './support';

const invitee = () => ({ email: freshEmail(), displayName: 'Søren Kjærby', role: 'crew' });

test('Check 1: a valid invite, a password, and the empty weekend list', async ({ office, device, page }) => {
  const { url } = await office.post('/invites', invitee());
  await page.goto('/');
  await expect(page.getByLabel('Email')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: /I have a link/ }).click();
  await page.getByRole('textbox', { name: 'Link' }).fill(`Welcome aboard: ${url}`);
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('Søren Kjærby')).toBeVisible();
  const password = page.getByLabel('Password', { exact: true }).filter({ visible: true });
  await password.fill('short');
  await page.getByRole('button', { name: 'Accept invite' }).click();
  await expect(page.getByText('Use at least 10 characters.')).toBeVisible();
  await password.fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Accept invite' }).click();
  await expect(page.getByText('No trips assigned yet.')).toBeVisible();

  await device.restart(url);
  await expect(page.getByText(/already been used/)).toBeVisible();
});

test('Check 12: an expired invite says so', async ({ server, office, page }) => {
  const { url } = await office.post('/invites', invitee());
  server.passTime(7 * DAY_MS + 1000);
  await page.goto(url);
  await expect(page.getByText('Invite expired, ask your coordinator')).toBeVisible();
});

test('the first run sets up a team', async ({ server, page }) => {
  await page.goto(server.setupUrl!);
  await page.getByLabel('Team name').fill('Apex Racing');
  await page.getByLabel('Your name').fill('Olga Office');
  await page.getByLabel('Email').fill('olga@team.example');
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Create team' }).click();
  await expect(page.getByRole('button', { name: 'Office' })).toBeVisible();
});

test('a reset link opened on a colleague’s phone warns, and then replaces them', async ({
  office,
  device,
  page,
}) => {
  const [ilka, imre] = [await newMember(office, 'Ilka Varga'), await newMember(office, 'Imre Varga')];
  const { url } = await office.post(`/people/${imre.id}/reset-link`);
  await device.signIn(ilka, url);
  await expect(page.getByText('This signs Ilka Varga out')).toBeVisible();
  await page.getByLabel('New password').fill('a new long password');
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(page.getByText('No trips assigned yet.')).toBeVisible();
});

test('an ended session offers sign-in, which refuses a wrong password', async ({
  server,
  office,
  device,
  page,
}) => {
  await device.signIn(await newMember(office, 'Ilka Varga'));
  await expect(page.getByText('No trips assigned yet.')).toBeVisible();
  server.passTime(365 * DAY_MS);
  await page.reload();
  await page.getByRole('button', { name: 'Sign in' }).click();
  const password = page.getByLabel('Password', { exact: true });
  await password.fill('not the password');
  await password.press('Enter');
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await password.fill(TEST_PASSWORD);
  await password.press('Enter');
  await expect(password).toBeHidden();
  await expect(page.getByText('No trips assigned yet.')).toBeVisible();
  await expect(page.getByText(/session has ended/)).toBeHidden();
});
