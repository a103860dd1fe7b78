import { expect, expectAccessible, newItem, newMember, newWeekend, test } from './support';
import { boardPath, boardRow, button, dialog, field, livePlan } from './support/board';

test('a coordinator creates a weekend and gives one person a flight, all from a phone', async ({
  device,
  office,
}) => {
  const [ilka, imre] = [await newMember(office, 'Ilka Varga'), await newMember(office, 'Imre Varga')];
  const page = await device.signIn(office, '/office');
  await expect(page.getByText('No phone can reach this server')).toBeVisible();
  await button(page, 'Create a weekend').click();
  await button(page, 'Create weekend').click();
  await expect(page.getByText("Enter the weekend's name.")).toBeVisible();

  await field(page, 'Name').fill('Lone Star round');
  await field(page, 'First day').fill('22 oct 2027');
  await button(page, 'Open calendar').last().click();
  await button(page, 'Sun 24 Oct 2027').click();
  await button(page, /^Time zone/).click();
  await field(page, 'Search a circuit, city or zone').fill('austin');
  await button(page, /America\/Chicago/)
    .first()
    .click();
  await field(page, 'Duty phone').fill('+44 7700 900123');
  await expectAccessible(page);
  await button(page, 'Create weekend').click();

  await button(page, 'Add the first item').click();
  await page.getByRole('radio', { name: 'Flight' }).click();
  await field(page, 'Title').fill('London to Austin');
  await field(page, 'Flight number').fill('ba 0191');
  await field(page, 'From airport').fill('heathrow');
  await button(page, /^LHR/).click();
  await field(page, 'Departure date').fill('20 oct');
  await field(page, 'Departure time').fill('1145');
  await field(page, 'To airport').fill('aus');
  await field(page, 'Arrival time').fill('4:05pm');
  await expect(page.getByText('10 h 20 min')).toBeVisible();
  await button(page, /^Who sees it/).click();
  await page.getByRole('checkbox', { name: 'Ilka Varga' }).click();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await field(page, 'Seat for Ilka Varga').fill('31C');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(boardRow(page, 'London to Austin')).toContainText('Ilka Varga');
  await expectAccessible(page);

  const [weekend] = await ilka.get('/weekends');
  expect(weekend).toMatchObject({
    timezone: 'America/Chicago',
    startDate: '2027-10-22',
    endDate: '2027-10-24',
    dutyPhone: '+44 7700 900123',
  });
  expect(await ilka.get(`/weekends/${weekend.id}/itinerary`)).toMatchObject([
    {
      flightIata: 'BA191',
      startAt: '2027-10-20T10:45:00.000Z',
      endAt: '2027-10-20T21:05:00.000Z',
      seat: '31C',
    },
  ]);
  expect(await imre.get('/weekends')).toEqual([]);
});

test('a new zone asks whether clocks or instants stay, and deleting asks first', async ({
  device,
  office,
}) => {
  const { id } = await newWeekend(office);
  await newItem(office, id);
  const page = await device.signIn(office, `${boardPath(id)}/edit`);
  await button(page, /^Time zone/).click();
  await button(page, /Europe\/Paris/).click();
  await button(page, 'Save').click();
  await expect(page.getByText('Choose one.')).toBeVisible();
  await button(page, 'Back').click();
  await button(dialog(page), 'Keep editing').click();
  await page.getByRole('radio', { name: 'Keep the clock times' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText(/^Saved/)).toBeVisible();
  expect((await livePlan(office, id)).items[0]?.start).toMatchObject({
    wall: '2027-07-02T06:40',
    at: '2027-07-02T04:40:00.000Z',
  });

  await page.goto(`${boardPath(id)}/edit`);
  await button(page, 'Delete weekend').click();
  await button(dialog(page), 'Delete').click();
  await expect(page.getByText('No weekends yet')).toBeVisible();
  expect(await office.get('/weekends')).toEqual([]);
});

test('the editor asks about a time that happens twice, and an unchanged save changes nothing', async ({
  device,
  office,
}) => {
  const { id } = await newWeekend(office, {
    timezone: 'Australia/Melbourne',
    startDate: '2027-04-04',
    endDate: '2027-04-04',
  });
  const page = await device.signIn(office, boardPath(id));
  await button(page, 'Add item').click();
  await field(page, 'Title').fill('Freight leaves');
  await field(page, 'Start time').fill('230');
  await button(page, 'Save').click();
  await expect(page.getByText('Choose one.')).toBeVisible();
  await page.getByRole('radio', { name: 'Second, UTC+10' }).click();
  await button(page, 'Save').click();

  await boardRow(page, 'Freight leaves').click();
  await expect(page.getByRole('radio', { name: 'Second, UTC+10' })).toBeChecked();
  await button(page, 'Save').click();
  await expect(dialog(page)).toBeHidden();
  expect((await livePlan(office, id)).items[0]?.start.at).toBe('2027-04-03T16:30:00.000Z');
  expect(await office.get(`/weekends/${id}/changes`)).toHaveLength(1);
});

test('crew cannot open the Office by its address', async ({ device, office }) => {
  const { id } = await newWeekend(office);
  const page = await device.signIn(await newMember(office, 'Ilka Varga'), boardPath(id));
  await expect(page.getByText('No trips assigned yet.')).toBeVisible();
  await expect(button(page, /Office|Add item/)).toHaveCount(0);
});
