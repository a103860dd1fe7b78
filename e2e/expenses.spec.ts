import sharp from 'sharp';
import { newClaim, samplePdf } from '../server/testing/testFiles';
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
} from './support';
import { button, field } from './support/board';
import { chooseFile, phonePhoto, photograph } from './support/photos';
import { expectWholeWords } from './support/wholeWords';

async function traveller(office) {
  const [ilka, weekend] = await Promise.all([newMember(office, 'Ilka Varga'), newWeekend(office)]);
  await newItem(office, weekend.id, { assigneeIds: [ilka.id] });
  return { ilka, weekend };
}

test('Check 4: a claim made offline is pending, outlives a restart and an edit, and is submitted once', async ({
  office,
  device,
  page,
}) => {
  const { ilka } = await traveller(office);
  await device.signIn(ilka, '/expenses');
  await expect(page.getByText('No expenses yet.')).toBeVisible();
  await device.goOffline();
  await button(page, 'New expense').click();
  await photograph(page);
  await field(page, 'Amount').fill('18,40');
  await screenshot(page, 'claim-form');
  await button(page, 'Submit').click();
  await expect(button(page, /18\.40 GBP.*Pending/)).toBeVisible();

  await device.restart();
  await button(page, /18\.40 GBP.*Pending/).click();
  await expect(page.getByAltText('Receipt')).toBeVisible();
  await screenshot(page, 'claim-sheet');
  await button(page, 'Edit').click();
  await field(page, 'Amount').fill('1.284,50');
  await button(page, 'Save').click();
  await expect(field(page, 'Amount')).toBeHidden();

  await device.restart('/settings');
  await button(page, 'Sign out').click();
  await expect(page.getByText('2 items have not been sent')).toBeVisible();
  await button(page, 'Stay signed in').click();
  await device.restart('/expenses');
  await device.goOnline();
  await expect(button(page, /1284\.50 GBP.*Submitted/)).toBeVisible();
  const claims = await office.get('/expenses');
  expect(claims).toMatchObject([{ userId: ilka.id, amount: '1284.50', status: 'submitted' }]);
  const receipt = await sharp((await office.send('GET', claims[0].receiptUrl)).bytes).metadata();
  expect([receipt.width, receipt.height]).toEqual([1200, 1600]);
});

test('Check 5: an amount of 0 is refused beside its field, and nothing is saved or lost', async ({
  office,
  device,
  page,
}) => {
  const { ilka, weekend } = await traveller(office);
  const earlier = await newClaim(ilka, weekend.id, { amount: '98500', currency: 'JPY' });
  await page.setViewportSize(SMALL_PHONE.viewport);
  await device.signIn(ilka, '/expenses');
  await expect(button(page, /98500 JPY/)).toBeVisible();
  await expectWholeWords(page);
  await button(page, 'New expense').click();
  await expect(button(page, 'Currency: GBP')).toBeVisible();
  await chooseFile(page, 'Library', await phonePhoto());
  await button(page, 'Turn the photo').click();
  await expect(page.getByAltText('Your photo').last()).toHaveJSProperty('naturalWidth', 4032);
  await button(page, 'Use photo').click();
  await field(page, 'Amount').fill('0');
  await button(page, 'Submit').click();
  await expect(page.getByText('Enter an amount above 0.')).toBeVisible();
  await expect(page.getByAltText('The photo to send')).toBeVisible();
  await expectAccessible(page);
  expect(await office.get('/expenses')).toMatchObject([{ id: earlier.id }]);
});

test('Check 6: approved and then paid shows as Paid with no Edit, and a late edit meets "Already reviewed"', async ({
  office,
  device,
  page,
  newDevice,
}) => {
  const { ilka, weekend } = await traveller(office);
  await newClaim(ilka, weekend.id, { note: 'Dinner' });
  await newClaim(ilka, weekend.id, { amount: '62', currency: 'GBP', category: 'fuel' });
  await device.signIn(ilka, '/expenses');
  await button(page, /18\.40 EUR/).click();
  await device.goOffline();
  await button(page, 'Edit').click();
  await field(page, 'Amount').fill('99');
  await button(page, 'Save').click();

  const desk = await (await newDevice(LAPTOP)).signIn(office, '/office/expenses');
  await button(desk, /Ilka Varga.*18\.40 EUR/).click();
  await expect(desk.getByRole('img', { name: 'Receipt, page 1' })).toBeVisible();
  await screenshot(desk, 'office-claim');
  await button(desk, 'Approve').click();
  await desk.getByText('Approved', { exact: true }).click();
  await button(desk, /Ilka Varga.*18\.40 EUR/).click();
  await button(desk, 'Mark paid').click();
  await expect(desk.getByText('No approved claims.')).toBeVisible();

  await device.goOnline();
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByText('Already reviewed')).toBeVisible();
  await expect(sheet.getByText('Paid', { exact: true })).toBeVisible();
  await expect(button(page, 'Edit')).toBeHidden();
  await button(page, 'Dismiss').click();
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('claim-totals')).toHaveText(/submitted62\.00 GBP.*paid18\.40 EUR/);
  await screenshot(page, 'expenses');
});

test('a pile of receipts goes in one after another, and nothing refused is a dead end', async ({
  office,
  device,
  page,
}) => {
  const { ilka, weekend } = await traveller(office);
  const { id } = await newClaim(ilka, weekend.id, { note: 'Dinner' });
  await office.post(`/expenses/${id}/review`, { status: 'rejected', rejectReason: 'Leave out the wine' });
  await device.signIn(ilka, '/expenses');
  await button(page, /Rejected/).click();
  await button(page, 'Correct and send again').click();
  await field(page, 'Amount').fill('12');
  await button(page, 'Submit').click();
  await expect(button(page, /Dinner.*12\.00 EUR.*Submitted/)).toBeVisible();
  await button(page, /Rejected/).click();
  await expect(page.getByText('Already corrected, and sent again as 12.00 EUR.')).toBeVisible();
  await screenshot(page, 'claim-corrected');
  await page.keyboard.press('Escape');

  await button(page, 'New expense').click();
  await chooseFile(page, 'Library', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'));
  await expect(page.getByText('This is a HEIC photo')).toBeVisible();
  const roll = await sharp({ create: { width: 600, height: 4800, channels: 3, background: 'silver' } })
    .jpeg()
    .toBuffer();
  await chooseFile(page, 'Library', roll);
  await expect(page.getByText(/Hard to read.*200 × 1600/s)).toBeVisible();
  await screenshot(page, 'crop-tall');
  await button(page, 'Use photo').click();
  await button(page, 'Currency: GBP').click();
  await field(page, 'Search currencies').fill('yen');
  await button(page, /^JPY/).click();
  await field(page, 'Amount').fill('1,200');
  await button(page, 'Submit and add another').click();
  await expect(page.getByText('Your claim for 1200 JPY is saved.')).toBeVisible();
  await expect(button(page, 'Currency: JPY')).toBeVisible();
  await expect.poll(() => office.get('/expenses')).toHaveLength(3);
  await screenshot(page, 'claim-another');

  await page
    .context()
    .route('**/api/uploads', (route) => route.fulfill({ status: 413, body: 'Request Entity Too Large' }));
  await chooseFile(page, 'Library', roll);
  await button(page, 'Use photo').click();
  await page.getByAltText('The photo to send').waitFor();
  await field(page, 'Amount').fill('800');
  await button(page, 'Submit').click();
  await expect(button(page, /800 JPY.*too large for the proxy/)).toBeVisible();
  await device.restart('/');
  await button(page, /^Unsent/).click();
  await screenshot(page, 'unsent');
  await button(page, 'Discard: Claim for 800 JPY').click();
  await button(page, 'Discard').click();
  await expect(page.getByText('Nothing is waiting.')).toBeVisible();
});

test('a claim whose weekend was deleted while it waited moves to another', async ({
  office,
  device,
  page,
}) => {
  const { ilka, weekend } = await traveller(office);
  await device.signIn(ilka, '/expenses');
  await button(page, 'New expense').click();
  await expect(button(page, 'Currency: GBP')).toBeVisible();
  await device.goOffline();
  await chooseFile(page, 'PDF', samplePdf('Visa fee'));
  await expect(page.getByText('pass.pdf')).toBeVisible();
  await field(page, 'Amount').fill('88');
  await button(page, 'Submit').click();
  await expect(button(page, /88\.00 GBP.*Pending/)).toBeVisible();
  const other = await newWeekend(office, { name: 'Belgian round' });
  await newItem(office, other.id, { assigneeIds: [ilka.id] });
  await office.delete(`/weekends/${weekend.id}`);

  await device.goOnline();
  await button(page, /88\.00 GBP.*Not sent/).click();
  await button(page, 'Edit').click();
  await expect(page.getByText('Its weekend has been deleted. Choose another.')).toBeVisible();
  await screenshot(page, 'claim-weekend-gone');
  await page.getByRole('radio', { name: 'Belgian round' }).click();
  await button(page, 'Save').click();
  await expect.poll(() => office.get('/expenses')).toMatchObject([{ weekendId: other.id, amount: '88.00' }]);
});

test('the office sees what one person is owed, exports it and pays it together', async ({
  office,
  newDevice,
}) => {
  const [ana, dana] = await Promise.all(['Ana Roca', 'Dana Roca'].map((name) => newMember(office, name)));
  const [home, away] = [await newWeekend(office), await newWeekend(office, { name: 'Belgian round' })];
  for (const { id } of [home, away]) await newItem(office, id, { assigneeIds: [ana.id, dana.id] });
  for (const { id } of [
    await newClaim(ana, home.id),
    await newClaim(ana, away.id, { amount: '10.10' }),
    await newClaim(dana, home.id, { amount: '540', note: 'Taxi with Ana Roca' }),
  ])
    await office.post(`/expenses/${id}/review`, { status: 'approved' });
  const desk = await (await newDevice(LAPTOP)).signIn(office, '/office/expenses');
  const total = desk.getByTestId('claim-totals');
  await desk.getByText('Approved', { exact: true }).click();
  await field(desk, 'Person, weekend or note').fill('Ana Roca');
  await expect(total).toHaveText('2 claims28.50 EUR');
  await button(desk, 'Weekend: All').click();
  await button(desk, /^Belgian round/).click();
  await expect(total).toHaveText('1 claim10.10 EUR');
  await button(desk, 'Weekend: Belgian round').click();
  await button(desk, 'All').click();
  const [sheet] = await Promise.all([desk.waitForEvent('download'), button(desk, 'Export').click()]);
  expect(sheet.suggestedFilename()).toBe('Expenses approved Ana Roca.xlsx');
  await screenshot(desk, 'office-owed');
  await desk.setViewportSize(SMALL_PHONE.viewport);
  await expectAccessible(desk);
  await screenshot(desk, 'office-owed-phone');
  await button(desk, 'Mark 2 paid').click();
  await button(desk, 'Mark paid').click();
  await expect.poll(() => office.get('/expenses?status=approved')).toMatchObject([{ userId: dana.id }]);
});
