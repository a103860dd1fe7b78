import type { Page } from '@playwright/test';
import {
  expect,
  expectAccessible,
  LAPTOP,
  newItem,
  newMember,
  newWeekend,
  screenshot,
  test,
  type Member,
} from './support';
import { boardPath, boardRow, button, dialog, field, livePlan } from './support/board';

test.use(LAPTOP);

async function weekendWithCall(office: Member) {
  const ilka = await newMember(office, 'Ilka Varga');
  const { id } = await newWeekend(office);
  const call = await newItem(office, id, { assigneeIds: [ilka.id] });
  return { id, ilka, callPath: `/weekends/${id}/itinerary/${call.id}` };
}

async function retime(page: Page, time: string): Promise<void> {
  await boardRow(page, 'Lobby call').click();
  await field(page, 'Start time').fill(time);
}

test('a draft stays private through a reload, can be viewed as crew, and is published as one change', async ({
  device,
  office,
}) => {
  const { id, ilka } = await weekendWithCall(office);
  await newItem(office, id, { title: 'Budget meeting' });
  const before = await ilka.get(`/weekends/${id}/trip`);
  const page = await device.signIn(office, boardPath(id));
  await button(page, 'Start a draft').click();
  await retime(page, '610');
  await button(page, 'Add to draft').click();
  await expect(boardRow(page, 'Lobby call')).toContainText('Draft: edited');

  await page.reload();
  await boardRow(page, 'Lobby call').click();
  await field(page, 'Place').fill('Side door');
  await button(page, 'Add to draft').click();
  await expect(page.getByText('Draft: 2 edits')).toBeVisible();

  await button(page, 'View as').click();
  await button(dialog(page), 'Ilka Varga').click();
  await expect(page.getByRole('main').getByText('Viewing as Ilka Varga, with your draft')).toBeVisible();
  await expect(page.getByText('06:10').filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByText('Budget meeting').filter({ visible: true })).toHaveCount(0);
  await button(page, 'Exit').click();
  expect(await ilka.get(`/weekends/${id}/trip`)).toEqual(before);

  await button(page, 'Review and publish').click();
  await expect(dialog(page)).toContainText('Lobby call now 06:10, was 06:40');
  await expectAccessible(page);
  await page.getByRole('checkbox', { name: 'Post to chat' }).click();
  await button(page, 'Publish to 1 person').click();
  await expect(button(page, 'Start a draft')).toBeVisible();
  expect(await ilka.get(`/weekends/${id}/trip`)).toMatchObject({
    revision: before.revision + 1,
    items: [{ startAt: '2027-07-02T05:10:00.000Z', location: 'Side door' }],
  });
  expect(await ilka.get(`/weekends/${id}/messages`)).toHaveLength(1);
});

test('a draft’s deletion stays in view and can be taken back, and an urgent edit skips the draft', async ({
  device,
  office,
}) => {
  const { id } = await weekendWithCall(office);
  await newItem(office, id, { title: 'Dinner', startAt: '2027-07-02T20:00' });
  const page = await device.signIn(office, boardPath(id));
  await button(page, 'Start a draft').click();
  await page
    .getByRole('checkbox', { name: /^Select all on/ })
    .last()
    .click();
  await button(page, 'Delete').click();
  await button(dialog(page), 'Delete').click();
  const deleted = page.getByTestId('deleted-item');
  await expect(deleted).toHaveText([/06:40.*Lobby callDraft: deleted/, /20:00.*DinnerDraft: deleted/]);
  await expectAccessible(page);
  await button(page, 'Restore Lobby call').click();
  await expect(deleted).toHaveText([/Dinner/]);
  expect((await office.get(`/weekends/${id}/plan`)).draft).toMatchObject([{ summary: 'Deleted 1 item' }]);
  await retime(page, '610');
  await button(page, 'Save live now').click();

  await button(page, 'Discard draft').click();
  await button(dialog(page), 'Discard').click();
  await expect(boardRow(page, 'Dinner')).toBeVisible();
  expect((await livePlan(office, id)).items.map(({ start }) => start.wall.slice(11)).sort()).toEqual([
    '06:10',
    '20:00',
  ]);
});

test('two coordinators never overwrite each other unawares', async ({ device, office }) => {
  const { id, callPath } = await weekendWithCall(office);
  const other = await newMember(office, 'Pia Planner', { role: 'coordinator' });
  const startOfCall = async () => (await livePlan(office, id)).items[0]?.start.wall.slice(11);
  const page = await device.signIn(office, boardPath(id));

  await retime(page, '610');
  await field(page, 'Place').fill('Side door');
  await other.patch(callPath, { startAt: '2027-07-02T07:00', note: 'Bring passes' });
  await button(page, 'Save').click();
  await expect(dialog(page)).toContainText('Pia Planner changed this first');
  await expect(dialog(page)).toContainText('Theirs. Time now 07:00, was 06:40');
  await button(page, 'Keep theirs').click();
  await expect(boardRow(page, 'Lobby call')).toContainText('Side door');
  expect(await startOfCall()).toBe('07:00');

  await retime(page, '610');
  await other.patch(callPath, { startAt: '2027-07-02T07:30' });
  await button(page, 'Save').click();
  await button(page, 'Use mine').click();
  await expect(boardRow(page, 'Lobby call')).toContainText('06:10');
  expect((await livePlan(office, id)).items[0]?.note).toBe('Bring passes');

  await button(page, 'Start a draft').click();
  await retime(page, '500');
  await button(page, 'Add to draft').click();
  await expect(page.getByText('Draft: 1 edit')).toBeVisible();
  await other.patch(callPath, { startAt: '2027-07-02T08:00' });
  await expect(page.getByText('1 conflict')).toBeVisible();
  await button(page, 'Review and publish').click();
  await expect(button(dialog(page), /^Publish/)).toBeDisabled();
  await button(page, 'Use mine').click();
  await expect(dialog(page)).toContainText('now 05:00, was 08:00');
  await button(page, 'Publish to 1 person').click();
  await expect.poll(startOfCall).toBe('05:00');
});

test('the history says who changed what, and undoes a change unless a later one is in the way', async ({
  device,
  office,
}) => {
  const { id, callPath } = await weekendWithCall(office);
  const other = await newMember(office, 'Pia Planner', { role: 'coordinator' });
  await office.patch(callPath, { startAt: '2027-07-02T06:10' });
  await other.patch(callPath, { startAt: '2027-07-02T07:00' });
  const page = await device.signIn(office, boardPath(id));
  await button(page, 'History').click();

  await button(page, /Olga Office/)
    .first()
    .click();
  await expect(dialog(page)).toContainText('Time now 06:10, was 06:40 (Fri 2 Jul, UTC+1)');
  await expectAccessible(page);
  await button(page, 'Undo this change').click();
  await expect(page.getByText(/^Not undone: Pia Planner has changed/)).toBeVisible();
  await button(page, 'Close').click();

  await button(page, /Pia Planner/).click();
  await button(page, 'Undo this change').click();
  await expect(button(page, /Pia Planner/)).toContainText('Undone');
  expect((await livePlan(office, id)).items[0]?.start.wall).toBe('2027-07-02T06:10');
});

test('drafting and View as outlive a reload, and no edit loses or hides a part', async ({
  device,
  office,
}) => {
  const ilka = await newMember(office, 'Ilka Varga');
  const { id } = await newWeekend(office);
  const tickets = [{ userId: ilka.id, seat: '14C', bookingRef: '' }];
  await newItem(office, id, { type: 'flight', title: 'Hop', assigneeIds: [ilka.id], tickets });
  const page = await device.signIn(office, boardPath(id));
  await button(page, 'Start a draft').click();
  await button(page, 'View as').click();
  await button(dialog(page), 'Ilka Varga').click();
  const viewing = page.getByRole('main').getByText('Viewing as Ilka Varga');
  await expect(viewing).toBeVisible();
  await page.reload();
  await expect(viewing).toBeVisible();
  await button(page, 'Exit').click();

  await page.goto(new URL(boardPath(id), page.url()).href);
  await boardRow(page, 'Hop').click();
  await dialog(page).getByText('Transfer', { exact: true }).click();
  await button(page, 'Add to draft').click();
  await expect(page.getByText('Ilka Varga’s seat removed, was 14C')).toBeVisible();
  await button(page, 'Drop them and save').click();

  await page.getByText('Edit weekend').or(page.getByLabel('Edit weekend')).first().click();
  await field(page, 'First day').fill('2027-07-09');
  await field(page, 'Last day').fill('2027-07-11');
  await field(page, 'Duty phone').fill('+44 7700 900123');
  await page.getByText('Move it 7 days later').click();
  await screenshot(page, 'weekend-move');
  await button(page, 'Add to draft').click();
  await expect(boardRow(page, 'Hop')).toBeVisible();
  await button(page, 'Review and publish').click();
  await expect(dialog(page)).toContainText('Duty phone now +44 7700 900123');
  await expect(dialog(page)).toContainText('Fri 9 Jul 06:40');
  await screenshot(page, 'draft-for-everyone');
});
