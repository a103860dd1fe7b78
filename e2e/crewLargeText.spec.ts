import { playSeason } from '../scripts/demo/season';
import { expect, test } from './support';
import { button } from './support/board';
import { expectWholeWords } from './support/wholeWords';

test("at 200% text, none of a manager's screens for a driver splits a word", async ({
  office,
  device,
  page,
}) => {
  const { manager } = await playSeason(office);
  await device.useLargeText();
  const tab = (name: string) => page.getByRole('tab', { name });
  const back = () => button(page, 'Back').last().click();
  async function open(way, shown: string | RegExp) {
    await way.last().click();
    await expect(page.getByText(shown).last()).toBeVisible();
    await expectWholeWords(page);
  }

  await device.signIn(manager);
  await button(page, /^Nico Almeida/).click();
  await button(page, /^Japanese round/).click();
  await open(tab('Room'), 'Show a taxi driver');
  await open(tab('Documents'), 'Boarding passes');
  await open(tab('Chat'), 'New messages');
  expect((await page.getByRole('log').boundingBox()).height).toBeGreaterThan(250);
  await open(tab('More'), 'Receipts and claims');
  await open(button(page, /^Papers/), 'Held papers');
  await back();
  await open(button(page, /^Expenses/), 'Total submitted');
  await open(button(page, 'New expense'), 'Currency');
  await page.keyboard.press('Escape');
  await back();
  await open(button(page, /^Reminders/), 'not your drivers');
});
