import { PDFiumLibrary } from '@hyzyla/pdfium';
import type { Page } from '@playwright/test';
import { paperWeekend } from '../server/testing/paperWeekend';
import {
  expect,
  expectAccessible,
  LAPTOP,
  newItem,
  newMember,
  newWeekend,
  PHONE,
  screenshot,
  SMALL_PHONE,
  test,
} from './support';
import { addGroup, boardPath, button, field } from './support/board';
import { finishImport, pasteCells } from './support/sheets';

test.use({ ...LAPTOP, permissions: ['clipboard-read', 'clipboard-write'] });
test.beforeEach(({ server }) => server.setTime('2027-06-30T10:00:00Z'));

test('a guest is added from an import, and says Got it on a link that needs no script', async ({
  office,
  device,
  newDevice,
}) => {
  const { weekend, base, flight, call, gus } = await paperWeekend(office);
  const page = await device.signIn(office, `/office/import/itinerary?weekendId=${weekend.id}`);
  await pasteCells(
    page,
    'Date\tTime\tTitle\tPeople\n2027-07-03\t19:30\tSponsors’ dinner\tGus Guest; Fay Lance',
  );
  await button(page, 'Add as a new person').click();
  await expect(field(page, 'Name')).toHaveValue('Fay Lance');
  await screenshot(page, 'handouts-new-person');
  await button(page, 'Add without inviting').click();
  await finishImport(page);

  await page.goto(`${boardPath(weekend.id)}/receipts`);
  await expect(page.getByTestId('holder').filter({ hasText: 'Fay Lance' })).toContainText('Sponsors’ dinner');
  await button(page, 'Send the plan to Gus Guest').click();
  await button(page, 'Copy as text').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain('Ref QX7K2P');
  await button(page, 'Create link').click();
  await expect(page.getByTestId('issued-link')).toBeVisible();
  await office.post(`${base}/people/${gus.id}/link`);
  await expect(page.getByText('has since been replaced or revoked')).toBeVisible();
  await expect(page.getByTestId('issued-link')).toBeHidden();
  await screenshot(page, 'handouts-superseded');
  await button(page, 'Replace').click();
  await button(page, 'Replace link').click();
  const url = await page.getByTestId('issued-link').innerText();
  await screenshot(page, 'handouts-send');
  await page.keyboard.press('Escape');

  const { page: guest } = await newDevice({ ...PHONE, javaScriptEnabled: false });
  const row = page.getByTestId('holder').filter({ hasText: 'Gus Guest' });
  await guest.goto(url);
  await expect(row).toContainText(/Old plan.*Personal link/);
  await button(guest, 'Got it').click();
  await expect(row).toContainText('Got it');

  await office.patch(`${base}/itinerary/${call.id}`, { startAt: '2027-07-02T06:10' });
  await office.put(`${base}/itinerary/${flight.id}/flight-status`, {
    status: 'delayed',
    departureEstimated: '2027-07-01T09:15',
  });
  await guest.reload();
  await expect(guest.getByText(/Lobby call now 06:10, was 06:40/)).toBeVisible();
  await screenshot(page, 'handouts-holders');

  await page.goto('/office/people');
  await button(page, 'Fay Lance, Crew, No app').click();
  await field(page, 'Email').fill('fay@team.example');
  await button(page, 'Save and invite').click();
  await expect(page.getByTestId('issued-link')).toContainText('/invite/');

  await page.goto(url);
  await page.setViewportSize({ ...SMALL_PHONE.viewport, height: 1700 });
  await expectAccessible(page);
  expect(await page.evaluate(() => document.documentElement.scrollWidth <= innerWidth)).toBe(true);
  await screenshot(page, 'handouts-link');
});

/** Stands in for the print dialog, which would keep the page from being saved as a PDF. */
function withoutPrintDialog(): void {
  const open = window.open.bind(window);
  window.open = () => {
    const tab = open()!;
    tab.print = () => void (tab.document.body.dataset.printedWithFonts = tab.document.fonts.status);
    return tab;
  };
}
test.beforeEach(({ page }) => page.addInitScript(withoutPrintDialog));

/** The words of each printed page. */
async function printed(tab: Page, name: string, format: 'A4' | 'Letter'): Promise<string[]> {
  const pdf = await tab.pdf({ format, path: test.info().outputPath(`${name}-${format}.pdf`) });
  const library = await PDFiumLibrary.init();
  const pages = [...(await library.loadDocument(pdf)).pages()].map((page) =>
    page.getText().replace(/\s+/g, ' '),
  );
  library.destroy();
  return pages;
}

test('pages print whole on A4 and Letter, each with its version and headings', async ({ office, device }) => {
  const { weekend, base, flight, coach, gus, ada, add } = await paperWeekend(office);
  const named = (surnames: string[]) =>
    surnames.flatMap((surname) =>
      ['Ilka', 'Łukasz', 'Zoë', 'Søren', 'Mara', 'Tom'].map((first) => `${first} ${surname}`),
    );
  const mechanics = await addGroup(office, 'Mechanics', named(['Varga', 'Berg', 'Holt', 'Lind', 'Okafor']));
  const engineers = await addGroup(office, 'Engineers', named(['Ferrán', 'Nakamura', 'Whitfield']));
  const everyone = [gus.id, ada.id, ...mechanics, ...engineers];
  for (const { id } of [flight, coach])
    await office.patch(`${base}/itinerary/${id}`, { assigneeIds: everyone });
  for (const day of ['02', '03', '04']) {
    for (const [clock, title, assigneeIds] of [
      ['07:15', 'Garage opens', everyone],
      ['08:00', 'Pit stop practice', [ada.id, ...mechanics]],
      ['09:30', 'Run plan meeting', [...engineers, ada.id]],
      ['12:30', 'Lunch', everyone.slice(0, 20)],
      ['19:45', 'Debrief', everyone],
    ] as const)
      await add({ title, startAt: `2027-07-${day}T${clock}`, location: 'Paddock', assigneeIds });
  }

  const page = await device.signIn(office, `${boardPath(weekend.id)}/print`);
  await expect(button(page, /^Movement schedule/)).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'handouts-print');
  const addresses: string[] = [];
  device.context.on('request', (request) => addresses.push(request.url()));
  async function print(
    name: string,
    label: string | RegExp,
    check: (pages: string[]) => void,
  ): Promise<void> {
    const [tab] = await Promise.all([page.waitForEvent('popup'), button(page, label).click()]);
    await expect(tab.locator('body')).toHaveAttribute('data-printed-with-fonts', 'loaded');
    for (const format of ['A4', 'Letter'] as const) {
      const pages = await printed(tab, name, format);
      for (const words of pages) expect(words).toMatch(/plan version \d+ · 30 jun 2027 12:/i);
      check(pages);
    }
    await tab.close();
  }
  const count = (words: string, pattern: RegExp): number => words.match(pattern)?.length ?? 0;

  await print('schedule', /^Movement schedule/, (pages) => {
    expect(pages.length).toBeGreaterThan(1);
    for (const words of pages) {
      expect(words).toMatch(/day \d July time what who/i);
      expect(count(words, /Paddock/g)).toBe(count(words, /opens|practice|meeting|Lunch|Debrief/g));
    }
  });
  await print('day', /^Print the day sheet of Fri/, (pages) =>
    expect(pages).toEqual([expect.stringContaining('All Mechanics')]),
  );
  await print('manifest', 'Print the manifest of London to Milan', (pages) =>
    expect(pages.map((words) => /name groups seat reference/i.test(words))).toEqual([true, true]),
  );
  await page.getByRole('radio', { name: 'Mechanics' }).click();
  await print('itineraries', /^Itineraries/, (pages) => expect(pages).toHaveLength(mechanics.length + 1));
  expect(addresses.filter((address) => /\/api\/.*[\w-]{43}/.test(address))).toEqual([]);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Save the manifest of Car 1 as a sheet').click(),
  ]);
  expect(download.suggestedFilename()).toBe('Manifest Car 1.xlsx');
  await page.setViewportSize(PHONE.viewport);
  await screenshot(page, 'handouts-print-phone');
});

test('crew print their own itinerary from the app', async ({ office, device }) => {
  const [ilka, { id }] = [await newMember(office, 'Ilka Varga'), await newWeekend(office)];
  await newItem(office, id, { assigneeIds: [ilka.id] });
  const page = await device.signIn(ilka, `/weekends/${id}/more`);
  const [tab] = await Promise.all([page.waitForEvent('popup'), button(page, /^Print the itinerary/).click()]);
  await expect(tab.getByRole('main')).toContainText(/Ilka Varga[^]*06:40\s+Lobby call/);
});
