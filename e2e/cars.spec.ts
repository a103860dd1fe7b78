import type { Page } from '@playwright/test';
import { expect, expectAccessible, LAPTOP, newMember, PHONE, screenshot, test } from './support';
import { addCrew, flyToSilverstone, weekendWithFlights } from './support/rooming';

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();
const inCar = (page: Page, car: string, name: string) =>
  page.getByRole('group', { name: car, exact: true }).getByRole('button', { name });

async function fillIn(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values))
    await page.getByRole('dialog').getByLabel(label, { exact: true }).fill(value);
}

test.use(LAPTOP);

test('the office fills its cars, and each person has theirs offline', async ({
  office,
  device,
  newDevice,
}) => {
  test.slow();
  const [ilka, zoe] = [await newMember(office, 'Ilka Varga'), await newMember(office, 'Zoë Ferrán')];
  const crew = await addCrew(office, 11);
  const weekend = await weekendWithFlights(office, crew.slice(0, 9));
  await flyToSilverstone(office, weekend, [ilka, zoe, crew[9]], [2, 5]);
  await flyToSilverstone(office, weekend, [crew[10]], [3, 5]);
  const path = `/weekends/${weekend.id}`;
  const page = await device.signIn(office, `/office${path}/cars`);

  await test.step('three cars are added, filled and given drivers', async () => {
    await press(page, 'Add the first cars');
    await fillIn(page, { 'How many': '3' });
    await press(page, 'Add the cars');
    await press(page, 'Fill the cars');
    await expect(page.getByRole('dialog')).toContainText('12Seated1Left over');
    await press(page, 'Propose these cars');
    await press(page, 'Choose a driver for Car 3');
    await page.getByRole('dialog').getByRole('button', { name: 'Zoë' }).click();
    await inCar(page, 'Car 1', 'Ada Achterberg').click();
    await press(page, 'Make a driver');
    await press(page, 'Edit Car 3');
    await fillIn(page, {
      ...{ Plate: 'LB27 XYZ', Reference: 'HZ-778', 'Pick-up date': '2 Jul', 'Pick-up time': '945' },
      ...{ 'Return date': '1 Jul', 'Return time': '730', 'Pick-up place': 'Hire desk, Terminal 5' },
    });
    await press(page, 'Add to draft');
    await expect(page.getByText('The car would go back before it is picked up.')).toBeVisible();
    await screenshot(page, 'car-editor');
    await fillIn(page, { 'Return date': '5 Jul' });
    await press(page, 'Add to draft');
    await press(page, 'Review and publish');
    await press(page, 'Publish to 12 people');
    await expect(page.getByRole('region', { name: 'Draft' })).toBeHidden();
    await screenshot(page, 'cars-desk');
    await expectAccessible(page);
  });

  const phone = await newDevice(PHONE);
  await test.step('the driver has the hire after an offline restart', async () => {
    await phone.signIn(zoe, `${path}/itinerary`);
    await press(phone.page, 'Got it');
    await phone.goOffline();
    await phone.restart();
    await press(phone.page, /My car: Car 3.*You drive/);
    await expect(phone.page.getByRole('dialog')).toContainText(/HZ-778.*Hire desk.*Ilka Varga/);
    await screenshot(phone.page, 'my-car');
    await press(phone.page, 'Close');
  });

  await test.step('a move that does not fit asks first, and reaches the driver', async () => {
    await page.setViewportSize({ width: 390, height: 844 });
    await inCar(page, 'Car 3', 'Ilka').click();
    await press(page, 'Put in Car 1');
    await expect(
      page.getByText(/Ilka Varga lands at LHR on Fri 2 Jul[^]*6 people and 5 seats/),
    ).toBeVisible();
    await press(page, 'Go ahead');
    await expect(inCar(page, 'Car 1', 'Ilka')).toBeVisible();
    await screenshot(page, 'cars-phone');
    await phone.goOnline();
    await expect(phone.page.getByTestId('plan-change')).toContainText(/Your car.*Riders/);
    await screenshot(phone.page, 'my-car-changed');
  });
});
