import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, LAPTOP, newMember, newWeekend, screenshot, test } from './support';
import { finishImport, importCells, pasteCells } from './support/sheets';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

async function downloadBy(page: Page, name: string): Promise<Buffer> {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return readFile(await download.path());
}

async function chooseFile(page: Page, name: string, buffer: Buffer): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a file').click(),
  ]);
  await chooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

const UNTIDY_PLAN = [
  'Date\tTime\tWhat\tSquad\tCost',
  '02/07/2027\t06.20\tLobby call\tMechanics\t',
  '02/07/2027\t9:30 am\tSeat fitting\tVARGA/I\t40',
  '03/07/2027\tTBC\tPit stop practice\tMechanics\t',
].join('\n');

test('on a phone, the office adds people, remaps a column and answers a sheet’s questions', async ({
  office,
  device,
  page,
}) => {
  const weekend = await newWeekend(office);
  await device.signIn(office, '/office/import/people');
  await importCells(
    page,
    'Name\tEmail\tGroups\nIlka Varga\tilka@team.example\tMechanics\nImre Varga\timre@team.example\tMechanics',
    'Save people',
  );

  await page.goto(`/office/import/itinerary?weekendId=${weekend.id}`);
  await chooseFile(page, 'old.csv', Buffer.from('Date,Title\nx,Zoë', 'latin1'));
  await expect(page.getByText(/not UTF-8 text/)).toBeVisible();
  await screenshot(page, 'import-source');
  await pasteCells(page, UNTIDY_PLAN);
  await page.getByText('Not used: Squad, Cost').click();
  await screenshot(page, 'import-columns');
  await button(page, /^Column D/).click();
  await page.getByRole('radio', { name: 'People' }).click();
  await button(page, 'Continue').click();

  await expect(page.getByText('Row 3 · Cell D3')).toBeVisible();
  await expect(button(page, 'Publish')).toBeDisabled();
  await expectAccessible(page);
  await screenshot(page, 'import-questions');
  await page.getByRole('checkbox', { name: /^Imre Varga/ }).click();
  await page.getByRole('textbox', { name: 'Cell B4' }).fill('16:00');
  await button(page, 'Use this').click();
  await finishImport(page);
  await expect(page, 'opened by its address, it ends on the board').toHaveURL(
    `/office/weekends/${weekend.id}`,
  );

  const items: { startAt: string; assigneeIds: string[] }[] = await office.get(
    `/weekends/${weekend.id}/itinerary`,
  );
  expect(items.map(({ startAt, assigneeIds }) => `${startAt.slice(5, 16)} ${assigneeIds.length}`)).toEqual([
    '07-02T05:20 2',
    '07-02T08:30 1',
    '07-03T15:00 2',
  ]);
});

test('at a desk, the plan goes out and back, and the rooms go to the hotel and back', async ({
  office,
  newDevice,
}) => {
  const weekend = await newWeekend(office);
  const [ilka] = await Promise.all([newMember(office, 'Ilka Varga'), newMember(office, 'Zoë Ferrán')]);
  const desk = await newDevice(LAPTOP);
  const { page } = desk;
  const [importPlan, exportSheets] = [
    `/office/import/itinerary?weekendId=${weekend.id}`,
    `/office/weekends/${weekend.id}/export`,
  ];
  const plan = (...rows: string[]) =>
    ['Date,Start,Title,People', ...rows.map((row) => `2027-07-02,${row}`)].join('\n');
  await desk.signIn(office, importPlan);
  await screenshot(page, 'import-source-desk');
  await importCells(
    page,
    plan('06:20,Lobby call,Ilka Varga', '09:30,Briefing,Zoe Ferran', '13:00,Lunch,Ilka Varga'),
  );

  await page.goto(importPlan);
  await pasteCells(
    page,
    plan(
      '06:40,Lobby call,Ilka Varga; Zoe Ferran',
      '09:30,Briefing,Zoe Ferran',
      '19:00,Pack down,Ilka Varga',
    ),
  );
  await page.getByRole('checkbox', { name: 'Remove Lunch' }).click();
  await expectAccessible(page);
  await screenshot(page, 'import-review-desk');
  await finishImport(page);
  const own: { title: string }[] = await ilka.get(`/weekends/${weekend.id}/itinerary`);
  expect(own.map(({ title }) => title)).toEqual(['Lobby call', 'Pack down']);

  await page.goto(exportSheets);
  const workbook = await downloadBy(page, 'Export the plan');
  await page.goto(importPlan);
  await chooseFile(page, 'plan.xlsx', workbook);
  await expect(page.getByText('This sheet changes nothing.')).toBeVisible();

  await page.goto(exportSheets);
  const importRooms = async (text: string) => {
    await page.getByText('Import rooms or a hotel’s reply').click();
    await importCells(page, text);
  };
  await importRooms('Hotel,Guest,Check-in,Check-out\nCopse Lodge,Ilka Varga; Zoë Ferrán,1 Jul,5 Jul');
  await page.getByText('CSV', { exact: true }).click();
  expect(String(await downloadBy(page, 'Rooming list for Copse Lodge'))).toContain(
    'Zoë Ferrán,2027-07-01,2027-07-05,4',
  );
  await button(page, 'Mark as sent').click();
  await expect(page.getByText('Up to date')).toBeVisible();
  await importRooms('Guest\tRoom\nVARGA/ILKA MS\t0712');
  expect(await ilka.get(`/weekends/${weekend.id}/room`)).toMatchObject([
    { roomNumber: '0712', roommates: [{ displayName: 'Zoë Ferrán' }] },
  ]);
  await importRooms('Guest,Check-in,Check-out\nZoë Ferrán,1 Jul,3 Jul');
  expect(String(await downloadBy(page, 'Changes only for Copse Lodge'))).toMatch(
    /\nChanged,.*Zoë Ferrán,2027-07-01,2027-07-03/,
  );
  await expectAccessible(page);
  await screenshot(page, 'export-desk');
  await page.setViewportSize({ width: 390, height: 844 });
  await screenshot(page, 'export');
});
