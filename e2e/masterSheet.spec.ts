import type { Locator } from '@playwright/test';
import { sendSheet } from '../server/testing/sheets';
import { expect, expectAccessible, LAPTOP, newMember, newWeekend, PHONE, screenshot, test } from './support';
import { boardPath } from './support/board';

const FIRST_NAMES = ['Ilka', 'Zoë', 'Bram', 'Søren', 'Noor', 'Łucja', 'Tom', 'Maren', 'Odile', 'Jörg'];
const CREW = ['Varga', 'Ferrán', 'Okafor', 'Haddad', 'Berg', 'Müller'].flatMap((surname) =>
  FIRST_NAMES.map((first) => `${first} ${surname}`),
);
const OUT = ['01/07/2027,BA389,BRU-LHR,09:00,08:55', '01/07/2027,SN2093,BRU-LHR,09:50,10:00'];
const HOME = '05/07/2027,BA398,LHR-BRU,15:10,17:25';

/** Neighbours in `crew` share a twin, and its first half takes the early flight. */
function masterSheet(crew: string[]): string {
  const rows = crew.map((name, at) => {
    const home = name === 'Jörg Müller' ? ',own arrangements,,,' : HOME;
    const reference = `KX7P${10 + CREW.indexOf(name)}`;
    return `${name},${OUT[Math.floor(at / 30)]},${reference},${home},Copse Lodge,Twin,${crew[at ^ 1]}`;
  });
  return [
    'Name,Out date,Out flight,Route,Dep,Arr,PNR,Ret date,Ret flight,Route,Dep,Arr,Hotel,Room type,Sharing with',
    ...rows,
  ]
    .join('\n')
    .replace('\nTom Berg', '\nBERG/THOMASMR');
}

test('a 60-person master sheet reaches the phones in 10 clicks, and its next version in 4', async ({
  office,
  device,
  newDevice,
}) => {
  const weekend = await newWeekend(office);
  const ilka = await newMember(office, CREW[0]!);
  const staff = CREW.slice(1).map((name, at) => `${name},crew${at}@team.example`);
  await sendSheet(office, '/people/import?apply=true', ['Name,Email', ...staff].join('\n'));
  const desk = await newDevice(LAPTOP);
  const { page } = desk;
  await desk.signIn(office, boardPath(weekend.id));

  let clicks = 0;
  const click = (target: Locator) => target.click().then(() => clicks++);
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const choice = (name: string | RegExp) => page.getByRole('checkbox', { name });
  async function open(crew: string[]): Promise<void> {
    clicks = 0;
    await click(button('Import plan'));
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), click(button('Choose a file'))]);
    await chooser.setFiles({
      name: 'travel.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(masterSheet(crew)),
    });
  }
  async function publish(): Promise<void> {
    await click(button('Publish'));
    await expect(page.getByRole('heading', { name: 'Is this right?' })).toBeHidden();
  }
  const onPhone = (text: string) => device.page.getByText(text).filter({ visible: true }).first();

  await open(CREW);
  await click(choice(/^Tom Berg/));
  await click(choice('Mon 5 Jul'));
  await expect(button('Publish')).toBeEnabled();
  await screenshot(page, 'master-first');
  await publish();
  expect(clicks).toBe(5);
  const { plan } = await office.get(`/weekends/${weekend.id}/plan`);
  expect([plan.items.length, plan.rooms.length]).toEqual([3, 30]);
  await device.signIn(ilka, `/weekends/${weekend.id}/itinerary`);
  await expect(onPhone('BA389')).toBeVisible();

  await open(CREW.with(0, CREW[30]!).with(30, CREW[0]!));
  await expect(choice(/^Take Ilka Varga off BRU to LHR · BA389/)).not.toBeChecked();
  await expect(page.getByText('As last time')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'master-next');
  await click(choice('Tick these 4'));
  await expect(button('Publish')).toBeEnabled();
  await page.setViewportSize(PHONE.viewport!);
  await screenshot(page, 'master-next-phone');
  await publish();
  expect(clicks).toBe(4);
  await expect(onPhone('SN2093')).toBeVisible();
  const flights: { flightIata: string }[] = await ilka.get(`/weekends/${weekend.id}/itinerary`);
  expect(flights.flatMap(({ flightIata }) => flightIata ?? [])).toEqual(['SN2093', 'BA398']);
  expect(await ilka.get(`/weekends/${weekend.id}/room`)).toMatchObject([
    { roommates: [{ displayName: CREW[31] }] },
  ]);
});
