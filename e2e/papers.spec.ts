import { addDays } from '@crew-travel/contract/time/time';
import sharp from 'sharp';
import { newDocument, newPaper } from '../server/testing/testFiles';
import {
  expect,
  expectAccessible,
  LAPTOP,
  newItem,
  newMember,
  newWeekend,
  screenshot,
  SMALL_PHONE,
  test,
  TEST_PASSWORD,
} from './support';
import { button, dialog, field } from './support/board';
import { chooseFile, phonePhoto, photograph } from './support/photos';
import { halfBlackScans } from './support/scans';
import { expectWholeWords } from './support/wholeWords';

const inDays = (days: number) => addDays(new Date().toISOString().slice(0, 10), days);
const comingWeekend = (office) => newWeekend(office, { startDate: inDays(3), endDate: inDays(5) });

async function choosePerson(page, fieldName: RegExp, name: string) {
  await button(page, fieldName).click();
  await page.getByRole('checkbox', { name: new RegExp(name) }).click();
  await button(page, /^Done/).click();
}

test('Check 7: a photographed passport fulfils its request, and a rejection opens it again with the reason', async ({
  office,
  device,
  page,
  newDevice,
}) => {
  const ilka = await newMember(office, 'Ilka Varga');
  const desk = await (await newDevice(LAPTOP)).signIn(office, '/office/papers');
  await button(desk, 'Request a paper').click();
  await choosePerson(desk, /^From/, 'Ilka Varga');
  await field(desk, 'What is needed').fill('The photo page');
  await button(desk, 'Send request').click();

  await device.signIn(ilka, '/papers');
  await button(page, /Passport.*Open/).click();
  await chooseFile(page, 'Camera', await phonePhoto());
  await page.getByTestId('crop-bottom-right').hover();
  const photo = await page.getByAltText('Your photo').boundingBox();
  await page.mouse.down();
  await page.mouse.move(photo.x + photo.width, photo.y + photo.height / 2, { steps: 4 });
  await page.mouse.up();
  await screenshot(page, 'crop');
  await button(page, 'Use photo').click();
  await field(page, 'Last 4 of its number').fill('4821');
  await field(page, 'Country').fill('Hungary');
  await field(page, 'Expiry date').fill(inDays(40));
  await device.appStored();
  device.network.set('losing-answers');
  await button(page, 'Submit').click();
  await expect(button(page, /Passport.*Pending/)).toBeVisible();
  await device.restart('/');
  await expect(button(page, /^Papers.*1 pending/)).toBeVisible();
  await button(page, /^Papers/).click();
  await expect(page.getByText('The team needs nothing just now.')).toBeVisible();
  device.network.set('up');
  await expect(button(page, /Request fulfilled.*Expires in 4\d days/)).toBeVisible();
  await expect(desk.getByText('Fulfilled', { exact: true })).toBeVisible();
  const [{ fileUrl }, ...repeats] = await ilka.get('/papers');
  expect(repeats).toEqual([]);
  const { width, height } = await sharp((await ilka.send('GET', fileUrl)).bytes).metadata();
  expect(width / height).toBeCloseTo(1.5, 1);

  await desk.getByText('To review').click();
  await button(desk, /Ilka Varga · Passport/).click();
  await button(desk, 'Reject').click();
  await field(desk, 'Reason').fill('The number is cut off');
  await button(desk, 'Reject and tell them').click();
  await expect(button(page, /Open.*Rejected: The number is cut off/)).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'papers');
});

test('Check 8: a manager switches driver, offline too, and a queued claim stays with its own driver', async ({
  office,
  device,
  page,
}) => {
  const [ana, bo, weekend] = await Promise.all([
    newMember(office, 'Ana Roca'),
    newMember(office, 'Bo Lund'),
    comingWeekend(office),
  ]);
  const manager = await newMember(office, 'Mara Lind', {
    role: 'manager',
    representedUserIds: [ana.id, bo.id],
  });
  for (const [driver, roomNumber, country] of [
    [ana, '412', 'Spain'],
    [bo, '518', 'Sweden'],
  ] as const) {
    const stay = {
      hotelName: 'Paddock Inn',
      hotelAddress: '1 Pit Lane',
      checkIn: inDays(2),
      checkOut: inDays(6),
    };
    await office.post(`/weekends/${weekend.id}/rooms`, { ...stay, roomNumber, occupantIds: [driver.id] });
    await newPaper(driver, { country });
  }
  async function switchTo(name: string) {
    await button(page, /switch person/).click();
    await button(dialog(page), new RegExp(name)).click();
    await expect(button(page, `${name}: switch person`)).toBeVisible();
  }
  const tab = (name: string) => page.getByRole('tab', { name }).click();
  const shown = (text: string | RegExp) => page.getByText(text, { exact: true }).filter({ visible: true });

  await office.post('/paper-requests', { userId: bo.id, type: 'visa', description: 'For Japan' });
  await newDocument(office, weekend.id, bo.id, { title: 'To London' });

  await page.setViewportSize(SMALL_PHONE.viewport);
  await device.signIn(manager);
  await expect(button(page, /^Bo Lund.*British round.*New plan.*Papers needed/)).toBeVisible();
  await button(page, /^Ana Roca/).click();
  await button(page, /^British round/).click();
  await tab('Room');
  await expect(page.getByTestId('stay').getByText('412')).toBeVisible();
  await switchTo('Bo Lund');
  await expect(page.getByTestId('stay').getByText('518')).toBeVisible();
  await expect(shown('412')).toBeHidden();
  await tab('Documents');
  await button(page, 'To London').click();
  await expect(dialog(page)).toContainText('Bo Lund · Boarding pass');
  await page.keyboard.press('Escape');
  await tab('Chat');
  await expect(shown('No messages yet')).toBeVisible();
  await expectWholeWords(page);

  await switchTo('Myself');
  for (const name of ['Chat', 'Documents', 'Room']) {
    await tab(name);
    await expect(page.getByRole('main').getByRole('button', { name: 'See all weekends' })).toBeVisible();
  }
  await switchTo('Bo Lund');
  await tab('More');
  await screenshot(page, 'more');
  await button(page, /^Papers/).click();
  await expect(shown(/Sweden/)).toBeVisible();
  await device.goOffline();
  await switchTo('Ana Roca');
  await expect(shown(/Spain/)).toBeVisible();
  await expect(shown(/Sweden/)).toBeHidden();

  await device.restart('/expenses');
  await button(page, 'New expense').click();
  await photograph(page);
  await field(page, 'Amount').fill('19.99');
  await button(page, 'Submit').click();
  await switchTo('Bo Lund');
  await expect(shown('No expenses yet.')).toBeVisible();
  await device.goOnline();
  await expect.poll(() => office.get('/expenses')).toMatchObject([{ userId: ana.id, amount: '19.99' }]);

  await button(page, 'New expense').click();
  await field(page, 'Amount').fill('7');
  await office.patch(`/people/${manager.id}`, { representedUserIds: [ana.id] });
  await expect(button(page, 'Myself: switch person')).toBeVisible();
  await expect(field(page, 'Amount')).toBeHidden();
  await button(page, 'New expense').click();
  await expect(dialog(page)).toContainText('A claim belongs to a weekend');
});

test('a scanned boarding pass is fetched ahead, and opens from Next up with no connection', async ({
  office,
  device,
  page,
  newDevice,
}) => {
  const [ilka, weekend] = await Promise.all([newMember(office, 'Ilka Varga'), comingWeekend(office)]);
  const flight = {
    type: 'flight',
    title: 'To London',
    flightIata: 'BA389',
    startAt: `${inDays(2)}T09:00`,
  } as const;
  await newItem(office, weekend.id, { ...flight, assigneeIds: [ilka.id] });
  await newDocument(office, weekend.id, ilka.id, { category: 'booking', title: 'A brochure' });
  const desk = await (await newDevice(LAPTOP)).signIn(office, `/office/weekends/${weekend.id}/documents`);
  await button(desk, 'New document').click();
  await choosePerson(desk, /^For/, 'Ilka Varga');
  await chooseFile(desk, 'PDF', halfBlackScans());
  await desk.getByRole('radio', { name: /To London/ }).click();
  await field(desk, 'Booking reference').fill('X7K2QP');
  await screenshot(desk, 'office-document');
  await button(desk, 'Upload').click();
  await expect(desk.getByText('Ref X7K2QP')).toBeVisible();

  const firstFile = page.waitForRequest(/\/api\/files\//);
  await device.signIn(ilka, `/weekends/${weekend.id}/documents`);
  const pass = (await ilka.get(`/weekends/${weekend.id}/documents`)).find(({ bookingRef }) => bookingRef);
  expect((await firstFile).url()).toContain(pass.fileUrl);
  await expect(page.getByText('Saved on this phone', { exact: true })).toBeVisible();
  await screenshot(page, 'documents');
  await device.goOffline();
  await device.restart(`/weekends/${weekend.id}/itinerary`);
  await button(page, 'Boarding pass').click();
  const pages = page.getByRole('img', { name: /^To London, page/ });
  await expect(pages).toHaveCount(3);
  const leftAndRight = (canvases: HTMLCanvasElement[]) =>
    canvases.map((canvas) =>
      [100, 1300].map((x) => canvas.getContext('2d')!.getImageData(x, 900, 1, 1).data[0]),
    );
  expect(await pages.evaluateAll(leftAndRight)).toEqual(Array(3).fill([0, 255]));
  await screenshot(page, 'pass');
  await button(page, 'Enlarge').click();
  await expect.poll(async () => (await pages.first().boundingBox()).width).toBeGreaterThan(800);
  await page.getByText('Reference', { exact: true }).click();
  await expect(page.getByRole('img', { name: 'QR code of the booking reference X7K2QP' })).toBeVisible();
  await screenshot(page, 'reference');
  await page.keyboard.press('Escape');
  await expect(dialog(page)).toBeHidden();
});

test('Settings changes the password and signs out', async ({ server, office, device, page }) => {
  const ilka = await newMember(office, 'Ilka Varga');
  await device.signIn(ilka);
  await button(page, 'Settings').click();
  await expect(page.getByRole('switch')).toBeChecked();
  await device.goOffline();
  await device.restart();
  await expect(page.getByText(/^Offline/).last()).toBeVisible();
  await expect(page.getByRole('switch')).toBeChecked();
  await device.goOnline();
  await expect(page.getByText(/^Offline/)).toHaveCount(0);
  await screenshot(page, 'settings');
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(TEST_PASSWORD);
  await field(page, 'New password').fill('box this lap please');
  await button(page, 'Save').click();
  await expect(page.getByText('Password changed')).toBeVisible();
  const { user } = await server.nobody.post('/auth/login', {
    email: ilka.email,
    password: 'box this lap please',
  });
  expect(user.id).toBe(ilka.id);
  await button(page, 'Sign out').click();
  await button(page.getByRole('alertdialog').or(dialog(page)), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('a new paper answers the open request, and can be corrected, removed, and tied by the office', async ({
  office,
  device,
  page,
  newDevice,
}) => {
  const ilka = await newMember(office, 'Ilka Varga');
  await office.post('/paper-requests', { userId: ilka.id, type: 'passport', description: 'The photo page' });
  const state = async () => (await ilka.get('/paper-requests'))[0].state;
  await device.signIn(ilka, '/papers');
  await button(page, 'New paper').click();
  await expect(page.getByRole('radio', { name: 'The photo page' })).toBeChecked();
  await photograph(page);
  await field(page, 'Last 4 of its number').fill('4821');
  await field(page, 'Country').fill('Hungary');
  await screenshot(page, 'paper-form');
  await button(page, 'Submit').click();
  await expect.poll(state).toBe('fulfilled');

  const [{ id }] = await ilka.get('/papers');
  await office.post(`/papers/${id}/review`, { status: 'rejected', rejectReason: 'The number ends 4827' });
  await button(page, /ends 4821.*Rejected/).click();
  await button(page, 'Correct and send again').click();
  await field(page, 'Last 4 of its number').fill('4827');
  await button(page, 'Submit').click();
  await button(page, /Hungary · number ends 4827.*Request fulfilled/).click();
  await button(page, 'Remove').click();
  await button(page, 'Remove paper').click();
  await expect(button(page, /Passport.*Open/)).toBeVisible();

  await newPaper(ilka, { expiresOn: inDays(-10) });
  const desk = await (await newDevice(LAPTOP)).signIn(office, '/office/papers');
  await button(desk, /Ilka Varga · Passport/).click();
  await button(desk, 'Tie to it').waitFor();
  await screenshot(desk, 'office-paper');
  await button(desk, 'Tie to it').click();
  await expect.poll(state).toBe('fulfilled');
  await button(desk, 'Accept').click();
  await expect(desk.getByText('This paper has expired')).toBeVisible();
  await button(desk, 'Accept anyway').click();
  await expect(desk.getByText('Nothing to review.')).toBeVisible();
});
