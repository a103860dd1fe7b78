import type { Page } from '@playwright/test';
import { playSeason } from '../scripts/demo/season';
import {
  expect,
  expectAccessible,
  newItem,
  newOffice,
  newWeekend,
  PHONE,
  screenshot,
  SMALL_PHONE,
  test,
  TEST_PASSWORD,
} from './support';
import { boardPath, boardRow, button, field } from './support/board';

const FRIDAY_AT_FUJI = '2027-05-14T07:20:00.000Z';

const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true }).first();
const back = (page: Page) => button(page, 'Back').last().click();

async function look(page: Page, name: string) {
  await screenshot(page, name);
  await page.setViewportSize(SMALL_PHONE.viewport);
  await screenshot(page, `${name}-small`);
  await page.setViewportSize(PHONE.viewport);
}

async function season({ server, device }) {
  server.setTime(FRIDAY_AT_FUJI);
  await device.context.clock.install({ time: FRIDAY_AT_FUJI });
  return playSeason(await newOffice(server), FRIDAY_AT_FUJI);
}

test.slow();

test('crew see their own dates and debts, get directions, and reach those who share a number', async ({
  server,
  device,
  page,
}) => {
  const { ilka, zoe } = await season({ server, device });
  const opened: string[] = [];
  await page.exposeFunction('handOver', (url: string) => opened.push(url));
  await page.addInitScript('window.open = (url) => void handOver(url)');
  await device.signIn(ilka);
  await expect(button(page, /^Japanese round/)).toContainText('Away Mon 10 May to Mon 17 May');
  await expect(shown(page, 'Your passport runs out on 11 Jul 2027')).toBeVisible();
  await shown(page, 'Licence due Mon 24 May').scrollIntoViewIfNeeded();
  await look(page, 'before-you-go');

  await button(page, /^Away Tue 1 Jun to Mon 14 Jun/).click();
  await expect(page.getByTestId('weekend-summary')).toContainText(
    /LHR → VIE.*Gasthof Murblick6 nights.*Straight on to Hungarian round/,
  );
  await look(page, 'later-weekend');
  await page.reload();
  await expect(page.getByTestId('weekend-summary')).toContainText(/Next up.*Japanese round/);
  await back(page);

  await button(page, /^Japanese round/).click();
  const van = page.getByTestId('itinerary-item').filter({ hasText: 'Circuit to hotel' }).first();
  await expect(van).toContainText('With Callum, Jonas and 5 more');
  await look(page, 'van-row');
  await van.click();
  await expect(button(page, 'Zoë Ferrán')).toBeVisible();
  await expect(shown(page, 'Kenji Moriyama')).toBeVisible();
  await expect(button(page, 'Kenji Moriyama')).toHaveCount(0);
  await look(page, 'van');
  await button(page, 'Directions').last().click();
  await expect.poll(() => opened.at(-1)).toContain('=35.3717%2C%20138.9271');

  await page.getByRole('tab', { name: 'Room' }).click();
  await button(page, 'Show a taxi driver').scrollIntoViewIfNeeded();
  await look(page, 'room-directions');
  await button(page, /^Zoë Ferrán/).click();
  await button(page, 'Text').click();
  await expect.poll(() => opened.at(-1)).toBe('sms:+447700900211');
  await look(page, 'contact');
  await zoe.put('/me/shared-phone', { sharedPhone: '' });
  await expect(button(page, 'Text')).toHaveCount(0);

  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, 'Settings').last().click();
  await button(page, /^Your number/).click();
  await look(page, 'your-number');
  await page.getByRole('switch', { name: 'Share my number' }).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Not shared with fellow travellers')).toBeVisible();

  await device.goOffline();
  await device.restart(`/weekends/${(await ilka.get('/weekends')).at(-1).id}/more`);
  await button(page, /^Who’s here/).click();
  await expect(shown(page, 'Car 7 mechanics · 8')).toBeVisible();
  await look(page, 'whos-here');
  await expectAccessible(page);
  await expect(button(page, 'Zoë Ferrán')).toHaveCount(0);
  await button(page, 'Tom Okafor').click();
  await expect(shown(page, '+44 7700 900212')).toBeVisible();
});

test("a manager sees each driver's next step and trouble, and one timeline, offline too", async ({
  server,
  device,
  page,
}) => {
  const { office, manager, nico } = await season({ server, device });
  const dates = { startDate: '2027-05-25', endDate: '2027-05-25' };
  const { id } = await newWeekend(office, { name: 'Tyre test', ...dates });
  await newItem(office, id, { title: 'Seat fitting', startAt: '2027-05-25T09:00', assigneeIds: [nico.id] });
  await device.signIn(manager);
  for (const name of [/^Nico/, /^Freya/, /^Ravi/])
    await expect(button(page, name).last()).toContainText(
      /InterviewsFri 14 May 16:45.*AY62 · 1 h 30 min late.*Connection at risk/,
    );
  await expect(page.getByText('No trips assigned yet.')).toHaveCount(0);
  await look(page, 'drivers');

  await device.goOffline();
  await button(page, 'Timeline').click();
  const rows = page.getByTestId('drivers-item');
  await expect(rows.first()).toContainText(/Freya, Nico and Ravi.*Practice 2/);
  await look(page, 'drivers-timeline');
  await rows.filter({ hasText: 'Helsinki to London' }).scrollIntoViewIfNeeded();
  await look(page, 'drivers-timeline-flights');
  await rows.getByText('Seat fitting').click();
  await expect(page.getByRole('dialog')).toContainText('Seat fitting');
  await page.keyboard.press('Escape');
  await button(page, /^Nico Almeida.*switch person/)
    .last()
    .click();
  await button(page, /^Freya/)
    .last()
    .click();
  await expect(shown(page, 'Freya Lindqvist is not on this weekend')).toBeVisible();
});

test('a number can be shared on joining', async ({ office, page }) => {
  const email = 'nia@example.com';
  const { token } = await office.post('/invites', { email, displayName: 'Nia Holt', role: 'crew' });
  await page.goto(`/invite/${token}`);
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await page.getByRole('switch', { name: 'Share my number' }).click();
  await button(page, 'Accept invite').click();
  await expect(shown(page, 'Enter your number, or switch sharing off.')).toBeVisible();
  await page.getByLabel('Mobile number').fill('+44 7700 900123');
  await look(page, 'joining');
  await button(page, 'Accept invite').click();
  await expect(shown(page, 'No trips assigned yet.')).toBeVisible();
  await button(page, 'Settings').click();
  await expect(shown(page, 'Shared: +44 7700 900123')).toBeVisible();
});

test("the office corrects a place's address on any of its items", async ({ office, device, page }) => {
  const { id } = await newWeekend(office);
  const atPaddock = { location: 'Paddock', assigneeIds: [office.id] };
  await newItem(office, id, { ...atPaddock, address: 'Gate 1, Dadford Road' });
  await newItem(office, id, { ...atPaddock, title: 'Briefing' });
  await device.signIn(office, boardPath(id));
  await boardRow(page, 'Briefing').click();
  await shown(page, '“Paddock” is at Gate 1, Dadford Road.').scrollIntoViewIfNeeded();
  await look(page, 'address-field');
  await field(page, 'Address or coordinates').fill('Gate 2');
  await button(page, 'Save').click();
  const addresses = async () =>
    (await office.get(`/weekends/${id}/trip`)).items.map(({ address }) => address);
  await expect.poll(addresses).toEqual(['Gate 2', 'Gate 2']);
});

test('the office sets how early to be at the airport', async ({ office, device, page }) => {
  const { id } = await newWeekend(office);
  const flight = { type: 'flight', title: 'Flight out', from: 'LHR', to: 'VIE', startAt: '2027-07-02T12:30' };
  await newItem(office, id, { ...flight, assigneeIds: [office.id] });
  await device.context.clock.install({ time: '2027-07-02T05:00:00Z' });
  await device.signIn(office, `${boardPath(id)}/edit`);
  await page.getByLabel('Minutes at the airport').fill('soon');
  await button(page, /^Save/).click();
  await expect(page.getByLabel('Minutes at the airport')).toHaveAttribute('aria-invalid', 'true');
  await expect(page.getByRole('alert').first()).toBeInViewport({ ratio: 1 });
  await look(page, 'airport-lead');
  await page.getByLabel('Minutes at the airport').fill('150');
  await button(page, /^Save/).click();
  await expect
    .poll(async () => (await office.get(`/weekends/${id}/trip`)).weekend.airportLeadMinutes)
    .toBe(150);
  await page.goto(`/weekends/${id}/itinerary`);
  await expect(page.getByTestId('next-up')).toContainText(/Be at the airport by.*10:00/);
});
