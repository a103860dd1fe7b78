import type { Page } from '@playwright/test';
import { newDocument } from '../server/testing/testFiles';
import {
  expect,
  expectAccessible,
  newMember,
  newOffice,
  PHONE,
  screenshot,
  SMALL_PHONE,
  test,
} from './support';
import { expectLargeEnough } from './support/legibility';
import { planRaceWeek } from './support/raceWeek';
import { expectWholeWords } from './support/wholeWords';

const SHORT_PHONE = { width: 375, height: 667 };
test.use({ viewport: SHORT_PHONE });
test.slow();

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const row = (page: Page, title: string) => page.getByTestId('itinerary-item').filter({ hasText: title });
const scrollTo = (page: Page, top: number) =>
  page.getByTestId('timeline').evaluate((list, to) => void (list.scrollTop = to), top);

/** Runs in the page: how many of these have nothing over their top or their foot. */
const wholeOnScreen = (elements: Element[]) =>
  elements.filter((element) => {
    const { x, width, top, bottom } = element.getBoundingClientRect();
    return [top + 1, bottom - 1].every((y) => element.contains(document.elementFromPoint(x + width / 2, y)));
  }).length;
const wholeRows = (page: Page) => page.getByTestId('itinerary-item').evaluateAll(wholeOnScreen);

async function look(page: Page, moment: string) {
  await expectLargeEnough(page);
  if (!process.env.SCREENSHOT_DIR) return;
  for (const size of [PHONE.viewport, SMALL_PHONE.viewport, SHORT_PHONE]) {
    await page.setViewportSize(size);
    await screenshot(page, `day-${moment}-${size.width}`);
  }
}

async function reopenAt(device, time: string) {
  await device.context.clock.setSystemTime(time);
  await device.page.reload();
}

test('race day shows 4 rows on opening and 8 once scrolled, with a strip of days and Now', async ({
  office,
  device,
  page,
}) => {
  const ilka = await newMember(office, 'Ilka Varga');
  const { path } = await planRaceWeek(office, ilka);
  const nextUp = page.getByTestId('next-up');
  await device.context.clock.install({ time: '2027-04-11T06:05+09:00' });
  await device.signIn(ilka, path);
  await expect(page.getByTestId('plan-changes')).toHaveText('Your plan is readyGot it');
  await expect(page.getByText('New', { exact: true })).toHaveCount(0);
  await expect.poll(() => wholeRows(page)).toBeGreaterThanOrEqual(4);
  await button(page, 'Got it').click();
  await expect(page.getByTestId('plan-changes')).toBeHidden();
  await device.goOffline();
  await device.restart();
  await expect(page.getByText(/^Offline – last updated/)).toBeVisible();
  await expect.poll(() => wholeRows(page)).toBeGreaterThanOrEqual(4);
  await expect(row(page, 'Flight home')).toBeAttached();
  await look(page, 'race');

  await button(page, /^Sunday 11 April/).click();
  await expect.poll(async () => (await nextUp.boundingBox()).height).toBe(44);
  await expect(nextUp).toContainText(/06:40Lobby callin 3\d min/);
  await expect(nextUp).toBeInViewport({ ratio: 1 });
  await page.getByTestId('timeline').evaluate((list, heading) => void (list.scrollTop += heading), 44);
  await expect.poll(() => wholeRows(page)).toBeGreaterThanOrEqual(8);
  await look(page, 'scrolled');
  await expectAccessible(page);

  await button(page, 'Monday 12 April').click();
  await expect(row(page, 'Flight home')).toBeInViewport({ ratio: 1 });
  await button(page, 'Saturday 10 April').click();
  await expect(row(page, 'Qualifying')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Saturday 10 April, shown')).toBeVisible();
  await expect(page.getByText('9 h 10 min of rest')).toBeInViewport();
  await look(page, 'yesterday');
  await button(page, 'Now').click();
  await expect(nextUp).toContainText('Hotel lobby');
  await expect(row(page, 'Qualifying')).toBeHidden();

  await reopenAt(device, '2027-04-11T12:50+09:00');
  await expect(nextUp).toContainText(/Grid.*AlsoTyres to the grid/);
  await look(page, 'two-at-once');
  await button(page, 'Show earlier items').click();
  await row(page, 'Lobby call').click();
  await expect(page.getByRole('dialog')).toContainText('Bring your bags.');
  await page.getByTestId('drawer-grip').hover();
  await page.mouse.down();
  await page.mouse.move(180, 660);
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a flight reads like a ticket, from a week before until the van', async ({ server, device, page }) => {
  server.setTime('2027-04-07T05:15:00Z');
  const office = await newOffice(server);
  const ilka = await newMember(office, 'Ilka Varga');
  const { weekendId, path, idOf } = await planRaceWeek(office, ilka);
  const itemId = idOf('Flight to Tokyo');
  for (const title of ['First pass', 'Reissued pass']) {
    await newDocument(office, weekendId, ilka.id, { title, itemId });
    server.passTime(1000);
  }
  const setStatus = (title: string, status: object) =>
    office.put(`${path}/${idOf(title)}/flight-status`, status);
  const nextUp = page.getByTestId('next-up');
  await device.context.clock.install({ time: '2027-03-31T18:00+01:00' });
  await device.signIn(ilka, path);
  await expect(nextUp).toContainText(/in 7 days.*LHR.*HND09:20Wed 7 Apr · UTC\+107:15Thu 8 Apr · UTC\+9/);
  await expect(nextUp).toContainText('Event time: departs Wed 17:20 (UTC+9)');
  await expect(page.getByText('1 h 5 min to connect')).toBeVisible();
  await expect(row(page, 'Flight to Nagoya')).not.toContainText('Be at the airport');
  await look(page, 'week-before');
  await button(page, 'Got it').click();
  await expect(page.getByTestId('plan-changes')).toBeHidden();

  await setStatus('Flight to Tokyo', {
    status: 'delayed',
    departureEstimated: '2027-04-07T09:45',
    departureGate: 'B32',
  });
  await reopenAt(device, '2027-04-07T06:20+01:00');
  await expect(nextUp).toContainText(/09:45.*Delayed 25 min.*Be at the airport by 06:50/);
  await expect(nextUp.getByText('09:20', { exact: true })).toHaveCSS('text-decoration-line', 'line-through');
  await look(page, 'airport');
  await row(page, 'Flight to Tokyo').click();
  await look(page, 'drawer');
  await button(page, 'Close').click();

  await button(page, 'Now').click();
  await button(page, 'Boarding pass').click();
  const pass = page.getByTestId('pass');
  await expect(pass).toContainText(/Reissued pass.*JL42.*B32.*34C/);
  expect(await pass.boundingBox()).toEqual({ x: 0, y: 0, ...SHORT_PHONE });
  await pass.getByRole('radio', { name: 'Pass 1 of 2' }).click();
  await expect(pass.getByRole('img', { name: 'First pass' })).toBeVisible();
  await look(page, 'pass');
  await button(page, 'Close').click();
  await expect(nextUp).toBeVisible();

  await setStatus('Flight to Tokyo', { status: 'delayed', departureEstimated: '2027-04-07T10:15' });
  await reopenAt(device, '2027-04-08T07:30+09:00');
  await expect(page.getByText('10 min to connect, was 1 h 5 min').last()).toBeVisible();
  await expect(row(page, 'Flight to Nagoya')).toContainText(/Connection (at risk|likely missed)/);
  await look(page, 'connection');

  await setStatus('Flight to Nagoya', { status: 'cancelled' });
  await expect(nextUp).toContainText('Flight cancelled');
  await look(page, 'cancellation');

  await setStatus('Flight to Nagoya', { status: 'delayed', departureEstimated: '2027-04-08T09:30' });
  await reopenAt(device, '2027-04-08T10:20+09:00');
  await expect(nextUp).toContainText(/Van to the hotel.*Affected: you land at 10:30/);
  await look(page, 'landing');
});

test('a call moved at night leads with what it means, and Got it never shows while a change is clipped', async ({
  office,
  device,
  page,
  newDevice,
}) => {
  const ilka = await newMember(office, 'Ilka Varga');
  const manager = await newMember(office, 'Mara Quist', { role: 'manager', representedUserIds: [ilka.id] });
  const { path, idOf } = await planRaceWeek(office, ilka);
  const managers = await newDevice({ viewport: SHORT_PHONE });
  for (const { context } of [device, managers])
    await context.clock.install({ time: '2027-04-10T23:00+09:00' });
  await button(await device.signIn(ilka, path), 'Got it').click();
  const theirs = await managers.signIn(manager);
  await button(theirs, /^Ilka Varga/)
    .first()
    .click();
  await button(theirs, /^Japanese round/).click();
  await button(theirs, 'Got it').click();
  await expect(theirs.getByTestId('plan-changes')).toBeHidden();

  await office.delete(`${path}/${idOf('Sponsor visit')}`);
  await office.patch(`${path}/${idOf('Lobby call')}`, { startAt: '2027-04-11T05:55' });
  for (const phone of [page, theirs])
    await expect(phone.getByTestId('plan-changes')).toContainText(
      /^45 min earlier: Lobby call.*Cancelled: Sponsor/,
    );
  await expect(page.getByTestId('next-up')).toContainText(
    /in 6 h 5\d min.*Room 0712 · Breakfast 05:30 · Lobby call 05:55 \(UTC\+9\)/,
  );
  await expect(page.getByTestId('next-up').getByText('05:55')).toHaveCount(1);
  await expect(page.getByTestId('plan-changes')).not.toContainText('05:55');
  await expect(row(page, 'Lobby call')).toContainText(/05:55.*was 06:40/);
  await look(page, 'change');
  await button(page, 'Got it').click();
  await expect(page.getByTestId('plan-changes')).toBeHidden();
  await reopenAt(device, '2027-04-11T00:10+09:00');
  await expect(page.getByTestId('tonight')).toBeVisible();
  await look(page, 'midnight');
  await page.getByTestId('tonight').click();
  await expect(
    page.getByText('Room 0712 · Breakfast 05:30 · Lobby call 05:55', { exact: true }),
  ).toBeVisible();
  await expect(page.getByText(/^5 h 4\d min to go/)).toBeVisible();
  await look(page, 'room');

  const gotIt = button(theirs, 'Got it');
  async function scrollPastTheChanges() {
    await expect(theirs.getByText(/^Offline – last updated/)).toBeVisible();
    await expect(row(theirs, 'Flight home')).toBeAttached();
    const list = await theirs.getByTestId('timeline').boundingBox();
    const notice = await theirs.getByTestId('plan-changes').boundingBox();
    for (let top = 0; top < notice.y + notice.height - list.y; top += 35) {
      await scrollTo(theirs, top);
      await expect(async () => {
        const tops = await gotIt.evaluateAll((found) => found.map((one) => one.getBoundingClientRect().top));
        if (tops.some((y) => y < list.y + list.height))
          expect(await theirs.getByTestId('plan-change').evaluateAll(wholeOnScreen)).toBe(2);
      }).toPass({ timeout: 15_000 });
    }
  }
  await managers.goOffline();
  await managers.restart();
  await scrollPastTheChanges();
  await button(theirs, 'Now').click();
  await look(theirs, 'manager');

  await managers.useLargeText();
  await managers.restart();
  await scrollPastTheChanges();
  await expect(theirs.getByTestId('next-up')).toBeInViewport({ ratio: 1 });
  expect((await theirs.getByTestId('timeline').boundingBox()).height).toBeGreaterThan(
    SHORT_PHONE.height * 0.7,
  );
  await expectWholeWords(theirs);
  await look(theirs, 'large');
  await button(theirs, 'Review').click();
  await theirs.getByRole('dialog').getByRole('button', { name: 'Got it' }).click();
  await expect(theirs.getByTestId('plan-changes')).toBeHidden();
});
