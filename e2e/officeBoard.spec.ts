import { expect, expectAccessible, LAPTOP, newItem, newWeekend, test } from './support';
import { addGroup, boardPath, boardRow, button, dialog, field, livePlan } from './support/board';

test.use(LAPTOP);

const MECHANICS = ['Ilka Varga', 'Imre Varga', 'Søren Kjærby', 'Tom Okafor', 'Zoë Ferrán'];

test('a group with an exception is added to many items, which are then moved, and the move undone', async ({
  device,
  office,
}) => {
  await addGroup(office, 'Mechanics', MECHANICS);
  const { id } = await newWeekend(office);
  await newItem(office, id);
  await newItem(office, id, {
    type: 'transfer',
    title: 'Van to circuit',
    startAt: '2027-07-02T07:00',
    endAt: '2027-07-02T07:30',
  });
  await newItem(office, id, { title: 'Debrief', startAt: '2027-07-03T18:00' });
  const page = await device.signIn(office, boardPath(id));
  const selectFriday = () => page.getByRole('checkbox', { name: 'Select all on Fri 2 Jul' }).last().click();

  await selectFriday();
  await button(page, 'Add people').click();
  await page.getByRole('checkbox', { name: 'Mechanics · 5' }).click();
  await field(page, 'Search people').fill('soren');
  await page.keyboard.press('Enter');
  await button(page, 'Add them').click();
  await expect(boardRow(page, 'Mechanics except Søren Kjærby')).toHaveCount(2);
  await expect(boardRow(page, 'Debrief')).toContainText('Office only');
  await expectAccessible(page);

  await selectFriday();
  await button(page, 'Move').click();
  await page.getByRole('radio', { name: 'Earlier' }).click();
  await button(page, '30 min').click();
  await button(dialog(page), 'Move').click();
  await expect(boardRow(page, 'Van to circuit')).toContainText('06:30–07:00');
  await expect(page.getByText('Saved. The plan changed for 4 people.')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(boardRow(page, 'Van to circuit')).toContainText('07:00–07:30');
});

test('the board is worked from the keyboard alone', async ({ device, office }) => {
  const { id } = await newWeekend(office);
  await newItem(office, id);
  const page = await device.signIn(office, boardPath(id));
  const { keyboard } = page;
  const pressThenExpect = async (key: string, sheets: number) => {
    await keyboard.press(key);
    await expect(dialog(page)).toHaveCount(sheets);
  };
  await expect(boardRow(page, 'Lobby call')).toBeVisible();

  await pressThenExpect('n', 1);
  await keyboard.type('Track walk');
  for (let stop = 0; stop < 3; stop++) await keyboard.press('Tab');
  await keyboard.type('915');
  await pressThenExpect('Enter', 0);
  await expect(boardRow(page, 'Track walk')).toContainText('09:15');

  await keyboard.press('/');
  await keyboard.type('walk');
  await expect(boardRow(page, 'Lobby call')).toHaveCount(0);
  await keyboard.press('Enter');
  await pressThenExpect('m', 1);
  await keyboard.type('-15');
  await pressThenExpect('Enter', 0);
  await expect(boardRow(page, 'Track walk')).toContainText('09:00');

  await keyboard.press('Escape');
  await expect(boardRow(page, 'Lobby call')).toBeVisible();
  await keyboard.press('ArrowUp');
  await pressThenExpect('d', 1);
  await field(page, 'Title').fill('Late lobby call');
  await pressThenExpect('Control+Enter', 0);

  await pressThenExpect('Delete', 1);
  await keyboard.press('Tab');
  await keyboard.press('Enter');
  await expect(page.getByTestId('board-item').filter({ visible: true })).toHaveCount(2);
  expect((await livePlan(office, id)).items.map(({ title }) => title).sort()).toEqual([
    'Late lobby call',
    'Track walk',
  ]);
});

test('an item is repeated, filters narrow the board, and a hidden selection is left alone', async ({
  device,
  office,
}) => {
  const [ilka] = await addGroup(office, 'Mechanics', ['Ilka Varga']);
  const engineers = await addGroup(office, 'Engineers', ['Mia Lindqvist']);
  const { id } = await newWeekend(office);
  const call = await newItem(office, id, { assigneeIds: [ilka!] });
  await newItem(office, id, { type: 'transfer', title: 'Van', assigneeIds: engineers });
  const page = await device.signIn(office, `${boardPath(id)}?itemId=${call.id}`);

  await button(dialog(page), 'Repeat').click();
  for (const name of ['Sat 3 Jul', 'Sun 4 Jul']) await dialog(page).getByRole('checkbox', { name }).click();
  await button(page, 'Repeat on 2 days').click();
  await expect(boardRow(page, 'Lobby call')).toHaveCount(3);

  await expect(dialog(page)).toBeHidden();
  await page.keyboard.press('Control+a');
  await expect(page.getByText('4 selected')).toBeVisible();
  await button(page, 'Filter by person or group').click();
  await page.getByRole('checkbox', { name: 'Mechanics · 1' }).click();
  await button(page, 'Done').click();
  await button(page, 'Filter by day').click();
  await page.getByRole('radio', { name: 'Fri 2 Jul' }).click();
  await expect(page.getByText('1 selected')).toBeVisible();
  await button(page, 'Delete').click();
  await button(dialog(page), 'Delete').click();
  await button(page, 'Show everything').click();
  await expect(boardRow(page, 'Lobby call')).toHaveCount(2);
  await page.getByRole('checkbox', { name: 'Transfer', exact: true }).click();
  await expect(boardRow(page, 'Lobby call')).toHaveCount(0);
  await expect(boardRow(page, 'Van')).toBeVisible();
});

test('the grid shows who has nothing, fills the gap, and takes someone off the weekend', async ({
  device,
  office,
}) => {
  const [ilka, tom] = await addGroup(office, 'Mechanics', ['Ilka Varga', 'Tom Okafor']);
  const { id } = await newWeekend(office);
  await newItem(office, id, { assigneeIds: [ilka!] });
  const page = await device.signIn(office, boardPath(id));

  await button(page, 'Add people to the party').click();
  await page.getByRole('checkbox', { name: 'Tom Okafor' }).click();
  await button(page, 'Add them').click();
  await button(page, /^1\/2\s*Have an itinerary/).click();
  await expect(button(page, /^Ilka Varga/)).toHaveCount(0);
  await expectAccessible(page);
  await button(page, 'Tom Okafor, Sat 3 Jul: nothing planned').click();
  await field(page, 'Title').fill('Tyre fitting');
  await field(page, 'Start time').fill('8');
  await button(page, 'Save').click();
  await button(page, /^2\s*Travelling/).click();
  await expect(button(page, 'Tom Okafor, Sat 3 Jul: 1 item from 08:00')).toBeVisible();

  await button(page, 'Ilka Varga, Fri 2 Jul: 1 item from 06:40').click();
  await button(page, 'Take off this weekend').click();
  await button(dialog(page), 'Take off').click();
  await expect(button(page, /^1\s*Travelling/)).toBeVisible();
  expect((await livePlan(office, id)).items.flatMap(({ assigneeIds }) => assigneeIds)).toEqual([tom]);
});
