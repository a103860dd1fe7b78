import { newClaim } from '../server/testing/testFiles';
import { newItem, newWeekend } from '../server/testing/testTeam';
import { expect, newMember, screenshot, test } from './support';

async function requestDeletion(page) {
  await expect(page.getByRole('switch', { name: 'Notifications' })).toBeVisible();
  await page.getByRole('button', { name: 'Request data deletion' }).click();
  await page.getByRole('button', { name: 'Request deletion', exact: true }).click();
}

test('someone asks for deletion in Settings, and the office carries it out', async ({
  office,
  device,
  page,
  newDevice,
}) => {
  await device.signIn(await newMember(office, 'Ilka Varga'), '/settings');
  await requestDeletion(page);
  await expect(page.getByText('Deletion requested').first()).toBeVisible();

  const desk = await newDevice({});
  await desk.signIn(office, '/office/deletions');
  const deleteNow = desk.page.getByRole('button', { name: 'Delete Ilka Varga now' });
  await expect(deleteNow).toBeVisible();
  await screenshot(desk.page, 'deletions');
  await deleteNow.click();
  await desk.page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(desk.page.getByText('No requests')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
});

test('the office erases a leaver, warned of their claim; its only coordinator asks, and withdraws', async ({
  office,
  device,
  page,
}) => {
  const leaver = await newMember(office, 'Tom Berg');
  const { id } = await newWeekend(office);
  await newItem(office, id, { assigneeIds: [leaver.id] });
  await newClaim(leaver, id, { amount: '300.00' });
  await office.post(`/people/${leaver.id}/deactivate`);
  const press = (name) => page.getByRole('button', { name }).click();

  await device.signIn(office, '/office/deletions');
  await expect(page.getByText('Submitted claims of 300.00 EUR')).toBeVisible();
  await screenshot(page, 'deletions-leaver');
  await press('Delete Tom Berg now');
  await press(/^Delete$/);
  await expect(page.getByText('No requests')).toBeVisible();

  await page.goto(new URL('/settings', page.url()).href);
  await requestDeletion(page);
  await expect(page.getByRole('button', { name: 'Name a successor' })).toBeVisible();
  await screenshot(page, 'deletion-successor');
  await press('Name a successor');
  await expect(page).toHaveURL(/office\/people/);
  await page.goBack();
  await press('Withdraw the request');
  await expect(page.getByRole('button', { name: 'Request data deletion' })).toBeVisible();
  expect(await office.get('/deletions')).toEqual([]);
});
