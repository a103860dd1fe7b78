import { addDays } from '@crew-travel/contract/time/time';
import { newClaim, newPaper } from '../server/testing/testFiles';
import {
  expect,
  expectAccessible,
  LAPTOP,
  newItem,
  newMember,
  newWeekend,
  PHONE,
  screenshot,
  test,
} from './support';
import { addGroup, boardPath, boardRow, button, dialog, field, livePlan } from './support/board';

test.use(LAPTOP);

const inDays = (days: number) => addDays(new Date().toISOString().slice(0, 10), days);

test('a new team is led from its calendar to its first plan', async ({ device, office }) => {
  const page = await device.signIn(office, '/office');
  await expect(button(page, /^Add your people.*Next/)).toBeVisible();
  await screenshot(page, 'season-new-team');

  await button(page, /^Add a weekend/).click();
  await field(page, 'Name').fill('Winter test');
  await field(page, 'Venue').fill('Spa');
  await screenshot(page, 'season-venue');
  await button(page, /^Spa-Francorchamps.*Belgium/).click();
  await expect(button(page, /^Time zone: Europe\/Brussels/)).toBeVisible();
  await button(page, /^Time zone/).click();
  await field(page, 'Search a circuit, city or zone').fill('Austin');
  await page.keyboard.press('Enter');
  await expect(button(page, /^Time zone: America\/Chicago/)).toBeVisible();
  await expect(button(page, 'Country: United States')).toBeVisible();
  await button(page, 'Season').click();
  await button(dialog(page), 'Discard').click();

  await button(page, 'Import calendar').click();
  const sheet = `Event,Circuit,From,To\nItalian round,Monza,${inDays(30)},${inDays(32)}\nJapanese round,Suzuka,${inDays(60)},${inDays(62)}`;
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await choosing).setFiles({ name: 'season.csv', mimeType: 'text/csv', buffer: Buffer.from(sheet) });
  await expect(page.getByText('Suzuka · Japan · Asia/Tokyo')).toBeVisible({ timeout: 30_000 });
  await screenshot(page, 'season-import');
  await button(page, 'Save weekends').click();

  await expect(page.getByTestId('office-weekend')).toHaveText([/No plan yet/, /No plan yet/]);
  await button(page, /^Build its plan/).click();
  await button(page, 'Add the first item').click();
  await field(page, 'Title').fill('Lobby call');
  await field(page, 'Start time').fill('640');
  await button(page, /^Who sees it/).click();
  await field(page, 'Search people').fill('Nia Holt');
  await screenshot(page, 'season-add-person');
  await button(page, 'Add “Nia Holt” to the team').click();
  await expect(page.getByRole('checkbox', { name: /Nia Holt/ })).toBeChecked();
  await button(page, 'Done').click();
  await field(page, 'Title').press('Enter');
  await expect(boardRow(page, 'Lobby call')).toBeVisible();
  await expect(button(page, /^1\/1\s*Have an itinerary/)).toBeVisible();
  await button(page, 'Season').click();
  await expect(button(page, /^Invite the crew.*Next/)).toBeVisible();
});

test('on Monday a cancelled flight leads the list, and the sidebar stays through its fix', async ({
  device,
  office,
}) => {
  const ilka = await newMember(office, 'Ilka Varga');
  const assigneeIds = [ilka.id, ...(await addGroup(office, 'Mechanics', ['Tom Berg', 'Ana Silva']))];
  const round = (name: string, venue: string, timezone: string, day: number) =>
    newWeekend(office, { name, venue, timezone, startDate: inDays(day), endDate: inDays(day + 2) });
  const fly = (id: string, flightIata: string, from: string, to: string, day: number) =>
    newItem(office, id, {
      type: 'flight',
      title: flightIata,
      flightIata,
      from,
      to,
      startAt: `${inDays(day)}T10:00Z`,
      endAt: `${inDays(day)}T12:20Z`,
      assigneeIds,
    });
  const { id } = await round('Hungarian round', 'Hungaroring', 'Europe/Budapest', 3);
  const italy = await round('Italian round', 'Monza', 'Europe/Rome', 31);
  await round('Japanese round', 'Suzuka', 'Asia/Tokyo', 59);
  const out = await fly(id, 'BA866', 'LHR', 'BUD', 2);
  await fly(id, 'BA867', 'BUD', 'LHR', 6);
  await fly(italy.id, 'BA572', 'LHR', 'MXP', 30);
  await fly(italy.id, 'BA573', 'MXP', 'LHR', 34);
  await newPaper(ilka, { expiresOn: inDays(26) });
  await newClaim(ilka, id);

  const page = await device.signIn(office, '/office');
  const lines = page.getByTestId('needs-you');
  await expect(lines.last()).toContainText('1 expense claim waits');
  await office.put(`/weekends/${id}/itinerary/${out.id}/flight-status`, { status: 'cancelled' });
  await expect(lines.first()).toContainText(/BA866 .* is cancelled/);
  await expect(page.getByTestId('office-weekend').first()).toContainText('1 broken journey');
  await screenshot(page, 'season-home');
  await expectAccessible(page);

  await lines.filter({ hasText: 'passport expires' }).click();
  await expect(button(page, 'From: Ilka Varga')).toBeVisible();
  await button(page, 'Send request').click();
  await button(page, /^Season/).click();
  await lines.first().click();
  await expect(page).toHaveURL(/\/rebook$/);

  const sidebar = page.getByRole('navigation', { name: 'Weekend tools' });
  for (const name of [/^Check/, 'Rooms', 'Chat', 'Who has the plan']) {
    await button(sidebar, name).click();
    await expect(button(sidebar, name)).toHaveAttribute('aria-current', 'page');
  }
  await expect(page).toHaveURL(/\/receipts$/);
  await button(page, 'Back').click();
  await expect(boardRow(page, 'BA867')).toBeVisible();
  await screenshot(page, 'season-board');
  await page.setViewportSize({ width: 1000, height: 700 });
  await screenshot(page, 'season-board-narrow');

  await page.setViewportSize(PHONE.viewport);
  await expect(button(page, 'Tools')).toBeVisible();
  await screenshot(page, 'season-board-phone');
  await button(page, 'Back').click();
  await expect(button(page, 'Expenses, 1 waiting')).toBeVisible();
  await screenshot(page, 'season-home-phone');
  await button(page, 'Show all 5').click();
  await expect(lines).toHaveCount(5);
});

test('a plan is copied to the calendar’s next round, and a swap leads on to it', async ({
  device,
  office,
}) => {
  const [tom, nia] = await addGroup(office, 'Mechanics', ['Tom Berg', 'Nia Holt']);
  const round = (name: string, timezone: string, day: number) =>
    newWeekend(office, { name, venue: name, timezone, startDate: inDays(day), endDate: inDays(day + 2) });
  const [first, second] = [
    await round('Sakhir', 'Asia/Bahrain', 20),
    await round('Yas Marina', 'Asia/Dubai', 27),
  ];
  await newItem(office, first.id, { startAt: `${inDays(20)}T06:40`, assigneeIds: [tom!] });
  const page = await device.signIn(office, `${boardPath(first.id)}/copy`);

  await button(page, /^Copy to/).click();
  await button(dialog(page), /^Yas Marina/).click();
  await screenshot(page, 'season-copy');
  await button(page, 'Copy as a draft').click();
  await expect(boardRow(page, 'Lobby call')).toBeVisible();
  await button(page, 'Review and publish').click();
  await button(page, 'Publish to 1 person').click();
  await expect(page.getByText(/^Published/)).toBeVisible();
  await expect
    .poll(async () => (await livePlan(office, second.id)).items)
    .toMatchObject([{ start: { wall: `${inDays(27)}T06:40`, zone: 'Asia/Dubai' } }]);
  expect(await office.get('/weekends')).toHaveLength(2);

  await screenshot(page, 'season-copied');
  await page.goto(`${boardPath(first.id)}/swap?personId=${tom}&substituteId=${nia}`);
  await button(page, 'Swap').click();
  await expect(page.getByText('Tom Berg is still in the live plan of Yas Marina.')).toBeVisible();
  await screenshot(page, 'season-swap');
  await button(page, 'Swap there too').click();
  await button(page, 'Swap').click();
  await expect
    .poll(async () => (await livePlan(office, second.id)).items)
    .toMatchObject([{ assigneeIds: [nia] }]);

  await page.setViewportSize({ width: 1000, height: 700 });
  await expect(button(page, 'Cars')).toHaveAttribute('title', 'Cars');
});
