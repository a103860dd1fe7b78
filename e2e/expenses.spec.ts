import sharp from 'sharp';
import { newClaim } from '../server/testing/testFiles';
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
  await expect(button(page, /18\.40 EUR.*Pending/)).toBeVisible();

  await device.restart();
  await button(page, /18\.40 EUR.*Pending/).click();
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
  await expect(button(page, /1284\.50 EUR.*Submitted/)).toBeVisible();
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
  await expect(button(page, /98500\.00 JPY/)).toBeVisible();
  await expectWholeWords(page);
  await button(page, 'New expense').click();
  await expect(field(page, 'Currency')).toHaveValue('JPY');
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
