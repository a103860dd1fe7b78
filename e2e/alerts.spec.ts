import { addDays, HOUR_MS, MINUTE_MS, toInstant } from '@crew-travel/contract/time/time';
import { expect, expectAccessible, newItem, newMember, newWeekend, screenshot, test } from './support';

async function crewWithCall(office, startAt) {
  const crew = await newMember(office, 'Ilka Varga');
  const day = startAt.slice(0, 10);
  const weekend = await newWeekend(office, { timezone: 'Asia/Tokyo', startDate: day, endDate: day });
  await newItem(office, weekend.id, { startAt, location: 'Hotel lobby', assigneeIds: [crew.id] });
  return crew;
}

const inThreeDays = (clock) => `${addDays(toInstant(Date.now()).slice(0, 10), 3)}T${clock}`;

test('a calendar link is made, read, kept through a reload and revoked', async ({ office, device }) => {
  const page = await device.signIn(await crewWithCall(office, inThreeDays('06:40')), '/alerts');
  await expect(page.getByText('06:10 (UTC+9)')).toBeVisible();
  await screenshot(page, 'alerts');
  await page.getByRole('button', { name: 'Create calendar link' }).click();
  const url = await page.getByTestId('calendar-link').innerText();
  expect(await (await fetch(url)).text()).toContain('SUMMARY:Lobby call');
  await page.reload();
  await expect(page.getByTestId('calendar-link')).toHaveText(url);
  await page.getByText('so the app has the latest').scrollIntoViewIfNeeded();
  await expectAccessible(page);
  await screenshot(page, 'alerts-link');

  await page.getByRole('button', { name: 'Revoke', exact: true }).click();
  await page.getByRole('button', { name: 'Revoke link' }).click();
  await expect(page.getByRole('button', { name: 'Create calendar link' })).toBeVisible();
  expect((await fetch(url)).status).toBe(404);
});

test('a reminder keeps its chosen lead, comes with no connection, and opens its item', async ({
  office,
  device,
  page,
}) => {
  await page.clock.install();
  await device.signIn(await crewWithCall(office, toInstant(Date.now() + 2 * HOUR_MS)), '/alerts');
  const anHour = page
    .getByRole('radiogroup', { name: 'Before a call time' })
    .getByRole('radio', { name: '1 h' });
  await expect(page.getByText('Lobby call in 30 min')).toBeVisible();
  await anHour.click();
  await device.goOffline();
  await device.restart();
  await expect(anHour).toBeChecked();

  const reminder = page.getByText('Lobby call in 1 h.');
  await page.clock.fastForward(55 * MINUTE_MS);
  await expect(reminder).toBeHidden();
  // In steps well under the 10 s that it stays, or one step could draw it late and the next take it away.
  const showsNextStep = () => page.clock.fastForward(4000).then(() => reminder.isVisible());
  await expect.poll(showsNextStep, { intervals: [50], timeout: 120_000 }).toBe(true);
  await page.getByRole('button', { name: 'Open', exact: true }).click();
  await expect(page.getByRole('dialog').getByText('Hotel lobby')).toBeVisible();
});
