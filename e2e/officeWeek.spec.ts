import type { Page } from '@playwright/test';
import { startPushMocks, type PushMocks } from '../server/testing/pushMocks';
import {
  acceptInvite,
  expect,
  expectAccessible,
  LAPTOP,
  newItem,
  newMember,
  newWeekend,
  screenshot,
  test as base,
} from './support';
import { addGroup, boardPath, boardRow, button, dialog, field, livePlan, pickPerson } from './support/board';
import { importCells } from './support/sheets';

const test = base.extend<{ push: PushMocks }>({
  push: async ({ browserName: _any }, provide) => {
    const push = await startPushMocks();
    await provide(push);
    await push.stop();
  },
  settings: ({ push }, provide) => provide(push.env),
});

const CREW = Array.from({ length: 90 }, (_, index) => ({
  name: `Crew ${index + 10}`,
  email: `crew${index + 10}@team.example`,
}));
const PEOPLE_SHEET = ['Name,Email,Groups', ...CREW.map(({ name, email }) => `${name},${email},Mechanics`)];

/** 300 rows with one fault: the van leaves before the flight lands. */
const PLAN_SHEET = [
  'Date,Start,End,Type,Title,Flight,From,To,People',
  '2027-07-01,08:00,09:30,Flight,Flight out,BA865,BUD,LHR,Ilka Varga; Tom Okafor',
  '2027-07-01,09:00,11:30,Transfer,Airport van,,,,Ilka Varga; Tom Okafor',
  '2027-07-05,12:00,15:30,Flight,Flight home,BA866,LHR,BUD,Ilka Varga; Tom Okafor',
  ...[2, 3, 4].flatMap((day) =>
    Array.from({ length: 99 }, (_, job) => {
      const hours = job < CREW.length ? '10:00,11:00' : '14:00,15:00';
      return `2027-07-0${day},${hours},Other,Job ${day}.${job},,,,${CREW[job % CREW.length]!.name}`;
    }),
  ),
];

const words = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

async function openTool(page: Page, name: string): Promise<void> {
  await page.getByRole('navigation', { name: 'Weekend tools' }).getByText(name, { exact: true }).click();
}

// Only what is still to come counts as held.
test.beforeEach(({ server }) => server.setTime('2027-06-28T09:00:00Z'));

test.describe('at a desk', () => {
  test.use(LAPTOP);

  test('a week is imported, checked, published, changed, chased and copied', async ({
    server,
    push,
    device,
    office,
  }) => {
    test.slow();
    const ilka = await newMember(office, 'Ilka Varga');
    const tom = await newMember(office, 'Tom Okafor');
    const imre = await newMember(office, 'Imre Varga');
    const { id } = await newWeekend(office);
    const page = await device.signIn(office, '/office/people');

    await test.step('import the people, and the plan into the draft', async () => {
      await button(page, 'Import people from a sheet').click();
      await importCells(page, PEOPLE_SHEET.join('\n'), 'Save people');
      await expect(button(page, 'Invite all 90 not in yet')).toBeVisible();
      await screenshot(page, 'people-desk');
      await page.goto(boardPath(id));
      await openTool(page, 'Import plan');
      await importCells(page, PLAN_SHEET.join('\n'), 'Put in my draft');
      await expect(boardRow(page, 'Airport van')).toBeVisible();
      expect((await livePlan(office, id)).items).toEqual([]);
    });

    await test.step('fix what the check finds, and publish', async () => {
      await openTool(page, 'Check');
      await expect(page.getByTestId('finding')).toHaveText([/Airport van leaves .* before Flight out lands/]);
      // Under another screen, the board's rows measure nothing. It must not take that for room to draw all 300.
      expect(await page.getByTestId('board-item').count()).toBeLessThan(60);
      await screenshot(page, 'check-desk');
      await button(page, /^Fix: Airport van/).click();
      await expect(dialog(page)).toContainText('Move Airport van to Thu 1 Jul 10:15');
      await button(page, 'Add to draft').click();
      await expect(words(page, 'Nothing to fix')).toBeVisible();
      await button(page, 'Review and publish').click();
      await button(page, 'Publish to 92 people').click();
      await expect(dialog(page)).toBeHidden();
      expect((await livePlan(office, id)).items).toHaveLength(300);
    });

    await test.step('move the van', async () => {
      await page.goto(boardPath(id));
      await boardRow(page, 'Airport van').click();
      await field(page, 'Start time').fill('10:45');
      await button(page, 'Save').click();
      await expect(words(page, 'Saved. The plan changed for 2 people.')).toBeVisible();
    });

    await test.step('swap a mechanic', async () => {
      await openTool(page, 'Swap a person');
      await pickPerson(page, 'Who drops out', 'Tom Okafor');
      await pickPerson(page, 'Who takes over', 'Imre Varga');
      await screenshot(page, 'swap-desk');
      await button(page, 'Swap').click();
      await expect(words(page, 'Handed over from Tom Okafor to Imre Varga.')).toBeVisible();
      await expect(words(page, 'Tickets to reissue')).toBeVisible();
      await expect(words(page, /^BA86\d · /)).toHaveText([/BA865/, /BA866/]);
      await button(page, 'Done').click();
      expect(await imre.get(`/weekends/${id}/itinerary`)).toHaveLength(3);
      expect((await livePlan(office, id)).items.flatMap((item) => item.assigneeIds)).not.toContain(tom.id);
    });

    await test.step('see who has not acknowledged', async () => {
      const { revision } = await ilka.get(`/weekends/${id}/trip`);
      await ilka.post(`/weekends/${id}/receipts`, { revision, acknowledged: true });
      await openTool(page, 'Who has the plan');
      const holder = (name: string) =>
        page.getByTestId('holder').filter({ has: page.getByText(name, { exact: true }) });
      await expect(holder('Imre Varga')).toContainText('Old plan');
      await expect(holder('Crew 10')).toContainText('Not signed in');
      await screenshot(page, 'receipts-desk');
      await field(page, 'Person or group').fill('varga');
      await expect(page.getByTestId('holder')).toHaveCount(2);
      await expect(holder('Ilka Varga')).toContainText('Got it');

      const phones = [await push.newPhone(ilka), await push.newPhone(imre)];
      await button(page, 'Remind 1 person').click();
      await expect(words(page, 'Reminder sent to 1 person.')).toBeVisible();
      const reminders = async () => {
        await server.services.jobs.runDue();
        return phones.map(
          (phone) => phone.pushes().filter((sent) => JSON.stringify(sent).includes('Got it')).length,
        );
      };
      await expect.poll(reminders).toEqual([0, 1]);
    });

    await test.step('copy the weekend', async () => {
      await page.goto(boardPath(id));
      await openTool(page, 'Copy weekend');
      await field(page, 'Name').fill('Second British round');
      await field(page, 'Venue').fill('Donington');
      await screenshot(page, 'copy-desk');
      await button(page, 'Copy as a draft').click();
      await expect(boardRow(page, 'Airport van')).toContainText('10:45');
      await expect(words(page, 'Thu 8 Jul').first()).toBeVisible();
      await expect(button(page, 'Review and publish')).toBeVisible();
    });
  });
});

test('on a phone, someone is invited, and a leaver is found, deactivated and handed over', async ({
  device,
  office,
}) => {
  const [soren] = await addGroup(office, 'Mechanics', ['Søren Kjærby', 'Ilka Varga']);
  const { id } = await newWeekend(office);
  await newItem(office, id, { assigneeIds: [soren!] });
  const page = await device.signIn(office, '/office/people');

  await button(page, 'Invite someone').click();
  await field(page, 'Name').fill('Zoë Ferrán');
  await field(page, 'Email').fill('zoe@team.example');
  await button(page, 'Create invite').click();
  const link = await page.getByTestId('issued-link').innerText();
  await screenshot(page, 'invite-link');
  const zoe = await acceptInvite(office.url, link.split(/[/=#]/).at(-1)!);
  await page.keyboard.press('Escape');
  await expect(dialog(page)).toBeHidden();
  await expect(button(page, 'Zoë Ferrán, Crew, In')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'people');

  await field(page, 'Search people').fill('soren');
  await expect(button(page, /^Ilka Varga/)).toHaveCount(0);
  await button(page, /^Søren Kjærby/).click();
  await button(page, 'Deactivate').click();
  await expect(words(page, /Lobby call/)).toBeVisible();
  await expect(button(page, 'Deactivate now')).toBeInViewport({ ratio: 1 });
  await screenshot(page, 'leaver');
  await button(page, 'Deactivate now').click();
  await expect(words(page, 'Søren Kjærby is deactivated.')).toBeVisible();
  await button(page, 'Hand over British round').click();

  await expect(button(page, /^Who drops out: Søren Kjærby/)).toBeVisible();
  // Someone who has left can also be picked when the swap is opened from the board.
  await page.goto(`${boardPath(id)}/swap`);
  await pickPerson(page, 'Who drops out', 'Søren Kjærby');
  await pickPerson(page, 'Who takes over', 'Zoë Ferrán');
  await screenshot(page, 'swap');
  await button(page, 'Swap').click();
  await expect(words(page, 'Handed over from Søren Kjærby to Zoë Ferrán.')).toBeVisible();
  expect((await livePlan(office, id)).items).toMatchObject([{ assigneeIds: [zoe.id] }]);
});
