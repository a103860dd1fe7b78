import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { scanFully } from '../server/src/imports/bookings/passes/barcodes';
import { decodePicture } from '../server/src/imports/bookings/passes/pictures';
import { display, OUT, passesPdf, sampleFlyers, sendDrop } from '../server/testing/bookings/drops';
import { barcodePng, barcodeText } from '../server/testing/bookings/files';
import {
  expect,
  expectAccessible,
  LAPTOP,
  newMember,
  newOffice,
  newWeekend,
  PHONE,
  screenshot,
  test,
} from './support';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const review = (page: Page) => page.getByRole('heading', { name: 'Is this right?' });
const WHILE_READING = { timeout: 60_000 };

test.describe('at a desk', () => {
  test.use(LAPTOP);

  test('30 bookings, and then their passes, reach every phone in four clicks each', async ({
    server,
    device,
    page,
    newDevice,
  }) => {
    test.slow();
    server.setTime('2027-06-30T12:00:00Z');
    const office = await newOffice(server);
    const weekend = await newWeekend(office, { name: 'Hungarian round', timezone: 'Europe/Budapest' });
    const flyers = sampleFlyers(30);
    const ada = await newMember(office, flyers[0].displayName);
    for (const { displayName } of flyers.slice(1))
      await office.post('/people', { displayName, role: 'crew' });
    await device.signIn(office, `/office/weekends/${weekend.id}`);

    /** Choosing the files counts as a click. */
    async function clicksToAdd(files: [string, Buffer][], picture: string): Promise<number> {
      await page.evaluate(() => {
        window.clicks = 1;
        window.onpointerdown = () => void window.clicks++;
      });
      await page.getByText('Add bookings', { exact: true }).first().click();
      await expect(button(page, 'Choose files')).toBeVisible();
      await screenshot(page, 'bookings-drop');
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        button(page, 'Choose files').click(),
      ]);
      await chooser.setFiles(
        files.map(([name, buffer]) => ({ name, buffer, mimeType: 'application/octet-stream' })),
      );
      await expect(review(page)).toBeVisible(WHILE_READING);
      await screenshot(page, picture);
      await button(page, 'Publish').click();
      await expect(review(page)).toBeHidden(WHILE_READING);
      return page.evaluate(() => window.clicks);
    }
    const bookings = flyers.map(({ name, reference }) => [
      `${reference}.txt`,
      Buffer.from(display([name], reference)),
    ]);
    expect(await clicksToAdd(bookings, 'bookings-review')).toBe(4);
    expect(await clicksToAdd([['passes.pdf', await passesPdf(flyers.slice(0, 28))]], 'bookings-passes')).toBe(
      4,
    );
    const flight = page.getByTestId('board-item').filter({ hasText: 'LHR to BUD' });
    await expect(flight).toContainText(/Passes 28 of 30.*No pass: Nils Birch and Oda Birch/);
    await screenshot(page, 'bookings-board');

    const phone = await newDevice(PHONE);
    await phone.context.clock.install({ time: '2027-07-01T06:30+01:00' });
    await phone.signIn(ada, `/weekends/${weekend.id}/itinerary`);
    await expect(phone.page.getByLabel('Everything is saved on this phone')).toBeVisible();
    await phone.appStored();
    await phone.goOffline();
    await phone.page.reload();
    await button(phone.page, /pass/i).first().click();
    const pass = phone.page.getByTestId('pass');
    await expect(pass).toContainText('10A');
    const onScreen = async () =>
      (await scanFully(await decodePicture(await phone.page.screenshot(), 2000))).sightings;
    await expect.poll(onScreen).toMatchObject([{ symbology: 'pdf417', text: barcodeText(flyers[0]) }]);
    await screenshot(phone.page, 'bookings-pass');
    await pass.getByText('Airline’s page').click();
    await expect(pass.getByRole('img', { name: 'BA866 LHR to BUD' })).toBeVisible();
  });
});

test('a screenshot of a pass is shown before it is given, and the drop can be undone', async ({
  office,
  device,
  page,
}) => {
  const { id } = await newWeekend(office);
  const ada = await newMember(office, 'Ada Alder');
  const barcode = await barcodePng({ name: 'ALDER/ADA', seat: '4A', bcid: 'azteccode' });
  await sendDrop(office, `/weekends/${id}/import/bookings?apply=true`, [display(['ALDER/ADA MS']), barcode]);
  const margins = { top: 400, bottom: 100, left: 60, right: 60, background: 'navy' };
  const buffer = await sharp(barcode).extend(margins).toBuffer();
  await device.signIn(office, `/office/weekends/${id}/bookings`);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose files').click(),
  ]);
  await chooser.setFiles({ name: 'ada.png', buffer, mimeType: 'image/png' });
  await expect(page.getByRole('img', { name: 'The picture in ada.png' })).toBeVisible(WHILE_READING);
  await screenshot(page, 'bookings-phone-picture');
  await page.getByText('Give the picture too').click();
  await button(page, 'Publish').click();
  const hasPage = async () =>
    (await ada.get(`/weekends/${id}/documents`)).flatMap((one) => one.barcode?.hasPage ?? []);
  await expect.poll(hasPage).toEqual([true]);
  await expect(page.getByText('Passes 1 of 1')).toBeVisible();
  await button(page, 'Undo').click();
  await expect.poll(hasPage).toEqual([false]);
});

test('on a phone, a reissue is accepted, a time filled in, and a leg passed to the next weekend', async ({
  office,
  device,
  page,
}) => {
  const { id } = await newWeekend(office);
  const next = await newWeekend(office, {
    name: 'Belgian round',
    startDate: '2027-07-16',
    endDate: '2027-07-18',
  });
  const ada = await newMember(office, 'Ada Alder');
  await sendDrop(office, `/weekends/${id}/import/bookings?apply=true`, [
    display(['ALDER/ADA MS'], 'HT4R8M', [OUT]),
  ]);
  await device.signIn(office, `/office/weekends/${id}/bookings`);
  const legs = [OUT.replace('866', '868'), 'SN2094 Y 15JUL 4 LHRBRU HK#  1055 1305  15JUL'];
  await page.getByLabel('Or paste a booking').fill(display(['ALDER/ADA MS'], 'HT4R8M', legs));
  await screenshot(page, 'bookings-phone-drop');
  await button(page, 'Read the text').click();
  await expect(page.getByText(/Take Ada Alder off BA866/)).toBeVisible();
  await expect(button(page, 'Publish')).toBeDisabled();
  await screenshot(page, 'bookings-phone-reissue');
  await page.getByText('Take them off').click();
  await expect(page.getByText(/Ada Alder’s place on BA866/)).toBeVisible();

  await page.evaluate((text) => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File([text], 'home.txt'));
    dataTransfer.items.add(new File(['%PDF-1.4 cut off'], 'ticket.pdf'));
    window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
  }, 'Passenger: Ada Alder\nFlight BA867 on 5 July 2027 from Budapest (BUD) to London Heathrow (LHR), departs 13:10');
  await expect(page.getByText(/ticket.pdf: .*damaged/)).toBeVisible();
  await expect(page.getByLabel('Leaves at')).toHaveValue('13:10');
  await expect(button(page, 'Publish')).toBeDisabled();
  await page.getByLabel('Lands at').fill('1450');
  await screenshot(page, 'bookings-phone-question');
  await expectAccessible(page);
  await button(page, 'Use these').click();
  await expect(page.getByText(/Belgian round comes next/)).toBeVisible();
  await button(page, 'Publish').click();
  await expect(page.getByText('LHR to BRU · SN2094')).toBeVisible();
  await button(page, 'Publish').click();

  const flightsIn = async (weekendId) =>
    (await ada.get(`/weekends/${weekendId}/itinerary`)).map(({ flightIata }) => flightIata);
  await expect(review(page)).toBeHidden();
  expect(await flightsIn(next.id)).toEqual(['SN2094']);
  expect(await flightsIn(id)).toEqual(['BA868', 'BA867']);
});
