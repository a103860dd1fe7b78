import type { Locator } from '@playwright/test';
import { expect, LAPTOP, newItem, newMember, newWeekend, test, type Device } from './support';
import { addGroup, boardPath, boardRow, button, dialog, field, livePlan, pickPerson } from './support/board';

test.use(LAPTOP);

const NO_ANSWER = 'No answer from the server. Check your connection and try again';

/** Presses a button on a broken connection, and mends the connection once the screen has said so. */
async function fail(
  { page, network }: Device,
  target: Locator,
  how: Parameters<Device['network']['set']>[0] = 'losing-answers',
) {
  await expect(target).toBeEnabled();
  network.set(how);
  await target.click();
  await expect(page.getByText(NO_ANSWER)).toBeVisible();
  await expect(target).toBeEnabled();
  network.set('up');
}

test('each kind of plan edit survives a broken connection, and applies once', async ({ device, office }) => {
  const [ilka, imre] = await addGroup(office, 'Mechanics', ['Ilka Varga', 'Imre Varga']);
  const { id } = await newWeekend(office);
  await newItem(office, id, {
    type: 'flight',
    title: 'Flight home',
    startAt: '2027-07-05T12:00',
    assigneeIds: [ilka!],
  });
  const page = await device.signIn(office, boardPath(id));
  const titles = async () => (await livePlan(office, id)).items.map(({ title }) => title).sort();
  await device.appStored();

  await test.step('a new item, corrected between the tries', async () => {
    await button(page, 'Add item').click();
    await field(page, 'Title').fill('Track wlak');
    await field(page, 'Start time').fill('9');
    await button(dialog(page), 'Close').click();
    await button(dialog(page), 'Keep editing').click();
    for (const how of ['cut', 'portal', 'losing-answers'] as const)
      await fail(device, button(page, 'Save'), how);
    await expect.poll(titles).toEqual(['Flight home', 'Track wlak']);
    await field(page, 'Title').fill('Track walk');
    await button(page, 'Save').click();
    await expect(boardRow(page, 'Track walk')).toContainText('09:00');
    expect(await titles()).toEqual(['Flight home', 'Track walk']);
  });

  await test.step('a move and a repeat', async () => {
    await page.getByRole('checkbox', { name: 'Select Track walk' }).click();
    await button(page, 'Move').click();
    await field(page, 'Minutes').fill('30');
    await fail(device, button(dialog(page), 'Move'));
    await button(dialog(page), 'Move').click();
    await expect(dialog(page)).toBeHidden();
    await boardRow(page, 'Track walk').click();
    await button(page, 'Repeat').click();
    await page.getByRole('checkbox', { name: 'Sat 3 Jul' }).click();
    await fail(device, button(page, 'Repeat on 1 day'));
    await button(page, 'Repeat on 1 day').click();
    await expect(dialog(page)).toBeHidden();
    await expect(boardRow(page, 'Track walk')).toHaveText([/09:30/, /09:30/]);
    expect(await titles()).toHaveLength(3);
  });

  await test.step('a publication, after which the board stops drafting by itself', async () => {
    await button(page, 'Start a draft').click();
    await boardRow(page, 'Flight home').click();
    await field(page, 'Note').fill('One bag each');
    await button(dialog(page), 'Add to draft').click();
    await button(page, 'Review and publish').click();
    await fail(device, button(dialog(page), /^Publish/));
    await expect(button(page, 'Start a draft')).toBeVisible();
    expect((await livePlan(office, id)).items.map(({ note }) => note)).toContain('One bag each');
  });

  await test.step('a swap, whose tickets are still listed after the plan has changed under it', async () => {
    await button(page, 'Swap a person').click();
    await pickPerson(page, 'Who drops out', 'Ilka Varga');
    await pickPerson(page, 'Who takes over', 'Imre Varga');
    await fail(device, button(page, 'Swap'));
    await page.waitForResponse((answer) => answer.url().endsWith('/plan'));
    await button(page, 'Swap').click();
    await expect(page.getByText('Handed over from Ilka Varga to Imre Varga.')).toBeVisible();
    await expect(page.getByText('Tickets to reissue')).toBeVisible();
    expect((await livePlan(office, id)).items.flatMap((item) => item.assigneeIds)).toEqual([imre]);
    await button(page, 'Done').click();
  });

  await test.step('a hotel and its block of rooms', async () => {
    await button(page, 'Rooms').click();
    await button(page, 'Add the first hotel').click();
    await field(page, 'Name of the hotel').fill('Copse Lodge');
    await button(page, 'Enter a new hotel').click();
    await field(page, 'Address').fill('2 Sample Lane');
    await fail(device, button(page, 'Save the hotel'));
    await button(page, 'Save the hotel').click();
    await field(page, 'How many rooms').fill('2');
    await fail(device, button(page, 'Add the rooms'));
    await field(page, 'How many rooms').fill('3');
    await button(page, 'Add the rooms').click();
    await expect(dialog(page)).toBeHidden();
    const { hotels, rooms } = await livePlan(office, id);
    expect([hotels.length, rooms.map(({ position }) => position).sort()]).toEqual([1, [0, 1, 2]]);
  });
});

test('a weekend, a copy, an invite and paper requests are each made once when an answer is lost', async ({
  device,
  office,
}) => {
  await newMember(office, 'Ilka Varga');
  const { id } = await newWeekend(office);
  const page = await device.signIn(office, `${boardPath(id)}/copy`);
  await device.appStored();
  const twice = async (name: string) => {
    await fail(device, button(page, name));
    await button(page, name).click();
    await expect(button(page, name)).toBeHidden();
  };

  await field(page, 'Name').fill('Second round');
  await field(page, 'Venue').fill('Donington');
  await twice('Copy as a draft');
  await page.goto('/office/new-weekend');
  await field(page, 'Name').fill('Third round');
  await field(page, 'First day').fill('22 oct 2027');
  await field(page, 'Last day').fill('24 oct 2027');
  await button(page, /^Time zone/).click();
  await button(page, /Europe\/Paris/).click();
  await twice('Create weekend');
  expect(await office.get('/weekends')).toHaveLength(3);

  await page.goto('/office/people');
  await button(page, 'Invite someone').click();
  await field(page, 'Name').fill('Zoë Ferrán');
  await field(page, 'Email').fill('Zoe@team.example');
  await twice('Create invite');
  await expect(page.getByTestId('issued-link')).toContainText('invite');
  expect(await office.get('/people')).toHaveLength(3);

  await page.goto('/office/papers');
  await button(page, 'Request a paper').click();
  await button(page, /^From/).click();
  await page.getByRole('checkbox', { name: 'Everyone · 3' }).click();
  await button(page, 'Done').click();
  await twice('Send request');
  expect(await office.get('/paper-requests')).toHaveLength(3);
});
