import type { Page } from '@playwright/test';
import {
  expect,
  expectAccessible,
  newItem,
  newMember,
  newOffice,
  newWeekend,
  screenshot,
  SMALL_PHONE,
  test,
} from './support';
import { AT_HEATHROW, planFlyaway } from './support/flyaway';
import { expectWholeWords } from './support/wholeWords';

const RACE_FRIDAY_0545 = '2027-04-01T18:45:00Z';

const row = (page: Page, title: string) => page.getByTestId('itinerary-item').filter({ hasText: title });
const gotIt = (page: Page) => page.getByRole('button', { name: 'Got it' });

test('Check 2: a flight shows for its passenger, and not for other crew', async ({
  office,
  device,
  page,
  newDevice,
}) => {
  const [ilka, imre] = [await newMember(office, 'Ilka Varga'), await newMember(office, 'Imre Varga')];
  const { id } = await newWeekend(office);
  await newItem(office, id, {
    type: 'flight',
    title: 'Flight in',
    flightIata: 'BA 123',
    assigneeIds: [ilka.id],
  });

  await device.signIn(ilka);
  await page.getByRole('button', { name: /Silverstone/ }).click();
  await expect(row(page, 'Flight in')).toContainText(/06:40.*UTC\+1.*BA123/);

  const other = await (await newDevice()).signIn(imre);
  await expect(other.getByText('No trips assigned yet.')).toBeVisible();
  await other.goto(page.url());
  await expect(other.getByText('You are not on this weekend')).toBeVisible();
  await expect(other.getByText('Flight in')).toBeHidden();
});

test('Check 3: after a restart with no connection the itinerary shows, under the offline banner', async ({
  server,
  device,
  page,
}) => {
  server.setTime(AT_HEATHROW);
  const office = await newOffice(server);
  const ilka = await newMember(office, 'Ilka Varga');
  const { weekend, items } = await planFlyaway(office, [ilka, await newMember(office, 'Zoë Ferrán')]);
  await device.context.clock.install({ time: AT_HEATHROW });
  await device.signIn(ilka);
  await expect(page.getByRole('region', { name: 'What is next' })).toContainText('Flight to Melbourne');
  await expectAccessible(page);
  await page.getByRole('button', { name: /Albert Park/ }).click();
  await gotIt(page).click();
  await device.appStored();
  await expect(page.getByLabel('Everything is saved on this phone')).toBeVisible();
  await screenshot(page, 'itinerary-flyaway');

  await office.put(`/weekends/${weekend.id}/itinerary/${items.flightOut.id}/flight-status`, {
    status: 'delayed',
    departureEstimated: '2027-03-29T22:15',
    departureGate: 'B32',
  });
  await expect(page.getByRole('region', { name: 'What is next' })).toContainText(
    /LHR.*MEL22:1521:00Mon · UTC\+107:2006:05Wed \+2 · UTC\+11.*Delayed 1 h 15 minas of.*airport by 19:00.*B32/,
  );
  await screenshot(page, 'itinerary-delayed');

  await device.goOffline();
  await device.restart('/');
  await expect(page.getByText(/^Offline – last updated \d\d:\d\d/)).toBeVisible();
  await expect(row(page, 'Flight to Melbourne')).toContainText(
    /Mon22:15UTC\+1.*Event time: departs Tue 08:15 \(UTC\+11\)/,
  );
  await expectAccessible(page);
  await screenshot(page, 'itinerary-offline');

  await row(page, 'Flight to Melbourne').click();
  await expect(page.getByRole('dialog')).toContainText(/23 h 5 min.*07:20.*Wed \+2.*34C.*K7Q2M0.*Zoë Ferrán/);
  await expect(page.getByRole('dialog')).not.toContainText('K7Q2M1');
  await expectAccessible(page);

  await test.step('and behind a hotel’s Wi-Fi page, on a small phone', async () => {
    await device.context.setOffline(false);
    device.network.set('portal');
    await page.setViewportSize(SMALL_PHONE.viewport);
    await device.context.clock.setSystemTime(RACE_FRIDAY_0545);
    await device.restart('/');
    await expect(page.getByText(/^Offline – last updated .*30\sMar/)).toBeVisible();
    await expect(page.getByRole('region', { name: 'What is next' })).toContainText(/Lobby call.*06:40/);
    await expect(page.getByRole('button', { name: 'Show earlier items' })).toBeVisible();
    await screenshot(page, 'itinerary-small');
  });
});

test('a moved call time shows old beside new to its people, and nothing reaches the others', async ({
  office,
  device,
  page,
  newDevice,
}) => {
  const [ilka, imre] = [await newMember(office, 'Ilka Varga'), await newMember(office, 'Imre Varga')];
  const { weekend, items } = await planFlyaway(office, [ilka]);
  const late = { title: 'Late call', startAt: '2027-04-02T09:00', assigneeIds: [imre.id] };
  await newItem(office, weekend.id, late);
  const path = `/weekends/${weekend.id}/itinerary`;
  const acknowledged = async (who: typeof ilka) => {
    const trip = await who.get(`/weekends/${weekend.id}/trip`);
    return trip.acknowledgedRevision === trip.revision;
  };

  const other = await newDevice({ timezoneId: 'Pacific/Kiritimati', locale: 'en-US' });
  for (const [phone, who] of [
    [device, ilka],
    [other, imre],
  ] as const) {
    await phone.context.clock.install({ time: RACE_FRIDAY_0545 });
    await gotIt(await phone.signIn(who, path)).click();
    await expect.poll(() => acknowledged(who)).toBe(true);
  }
  await expect(row(other.page, 'Late call')).toContainText(/09:00\sAMUTC\+11/);
  await expect(row(page, 'Lobby call')).toBeInViewport({ ratio: 1 });
  const overheard: unknown[] = [];
  (await imre.connect()).onAny((...event) => overheard.push(event));

  await office.patch(`${path}/${items.lobby.id}`, { startAt: '2027-04-02T06:10' });
  await office.delete(`${path}/${items.dinner.id}`);
  await expect(page.getByTestId('plan-changes')).toContainText(
    /^30 min earlier: Lobby callCancelled: Team dinner/,
  );
  await expect(page.getByTestId('next-up')).toContainText(/Lobby call.*06:10/);
  await expect(row(page, 'Lobby call')).toContainText(/06:10.*30 min earlierwas 06:40/);
  await screenshot(page, 'itinerary-changed');
  await expect(row(page, 'Lobby call')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await expect(other.page.getByTestId('plan-changes')).toBeHidden();
  expect(overheard).toEqual([]);
  expect(await acknowledged(imre)).toBe(true);

  await device.goOffline();
  await gotIt(page).click();
  await expect(page.getByTestId('plan-changes')).toBeHidden();
  await device.restart();
  await expect(row(page, 'Lobby call')).toBeVisible();
  await expect(page.getByText('was 06:40')).toBeHidden();
  expect(await acknowledged(ilka)).toBe(false);
  await device.goOnline();
  await expect.poll(() => acknowledged(ilka)).toBe(true);
});

test('at 200% text no word is cut, and the whole plan can be reached', async ({ office, device, page }) => {
  const ilka = await newMember(office, 'Ilka Varga');
  const { weekend, items } = await planFlyaway(office, [ilka, await newMember(office, 'Zoë Ferrán')]);
  await device.context.clock.install({ time: AT_HEATHROW });
  await device.useLargeText();
  await device.signIn(ilka);
  await expect(page.getByText('Flight to Melbourne')).toHaveCSS('font-size', '40px');
  await expectWholeWords(page);

  await page.getByRole('button', { name: /Albert Park/ }).click();
  await gotIt(page).click();
  await office.patch(`/weekends/${weekend.id}/itinerary/${items.van.id}`, { location: 'Arrivals, door 6' });
  await expect(page.getByTestId('plan-changes')).toContainText('door 6');
  await expect(page.getByRole('region', { name: 'What is next' })).toBeInViewport({ ratio: 0.5 });
  await screenshot(page, 'itinerary-large');
  await expectAccessible(page);
  await expectWholeWords(page);

  await page.getByTestId('timeline').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(row(page, 'Flight home')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await expectWholeWords(page);

  await row(page, 'Flight home').click();
  await expect(page.getByRole('button', { name: 'Copy reference' }).last()).toBeInViewport({ ratio: 1 });
  await expectWholeWords(page);
});

test('Next up gives the landing in the air, and never counts down to a cancelled flight', async ({
  office,
  device,
  page,
}) => {
  const ilka = await newMember(office, 'Ilka Varga');
  const { weekend, items } = await planFlyaway(office, [ilka]);
  const path = `/weekends/${weekend.id}/itinerary`;
  const nextUp = page.getByRole('region', { name: 'What is next' });
  await device.context.clock.install({ time: '2027-03-30T12:00:00Z' });
  await gotIt(await device.signIn(ilka, path)).click();
  await expect(nextUp).toContainText(/Van to the hotel.*Now.*Lands Wed 06:05 \(UTC\+11\)/s);
  await screenshot(page, 'itinerary-in-the-air');

  await office.patch(`${path}/${items.lobby.id}`, { startAt: '2027-04-02T06:10', location: 'Side door' });
  await office.delete(`${path}/${items.dinner.id}`);
  for (const hour of [10, 11, 12, 13])
    await newItem(office, weekend.id, {
      title: 'Briefing',
      startAt: `2027-04-03T${hour}:00`,
      assigneeIds: [ilka.id],
    });
  await expect(page.getByTestId('plan-changes')).toContainText('6 changes');
  await expect(gotIt(page)).toBeHidden();
  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByRole('dialog')).toContainText(
    /30 min earlier: Lobby call.*Cancelled: Team dinner.*4 items addedBriefing/,
  );
  await expect(gotIt(page)).toBeInViewport({ ratio: 1 });
  await screenshot(page, 'itinerary-review');
  await gotIt(page).click();
  await expect(page.getByTestId('plan-changes')).toBeHidden();

  await office.put(`${path}/${items.flightOut.id}/flight-status`, { status: 'cancelled' });
  await device.context.clock.setSystemTime(AT_HEATHROW);
  await device.restart();
  await expect(nextUp).toContainText(/Next upcancelledFlight to Melbourne.*Call the office/);
  await expect(nextUp.getByText('21:00', { exact: true })).toHaveCSS('text-decoration-line', 'line-through');
  await screenshot(page, 'itinerary-cancelled');
});
