import { expect, newMember, screenshot, test } from './support';

test('someone asks for deletion in Settings, and the office carries it out', async ({
  office,
  device,
  page,
  newDevice,
}) => {
  await device.signIn(await newMember(office, 'Ilka Varga'), '/settings');
  await page.getByRole('button', { name: 'Request data deletion' }).click();
  await page.getByRole('button', { name: 'Request deletion', exact: true }).click();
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
