import type { Plan } from '@crew-travel/contract/plan/plan';
import { newClaim, newPaper } from '../server/testing/testFiles';
import {
  editPlan,
  expect,
  expectAccessible,
  LAPTOP,
  newItem,
  newMember,
  newWeekend,
  SMALL_PHONE,
  test,
} from './support';
import { boardPath, button, field } from './support/board';

test.use(LAPTOP);

test('the Office counts what waits, and its tables are searched and fit a small phone', async ({
  device,
  office,
}) => {
  const [ilka, zoe] = [await newMember(office, 'Ilka Varga'), await newMember(office, 'Zoë Ferrán')];
  const { id } = await newWeekend(office);
  await newItem(office, id, { type: 'flight', title: 'Flight out', assigneeIds: [ilka.id, zoe.id] });
  await newClaim(ilka, id, { amount: '10.00' });
  await newClaim(zoe, id, { amount: '18.40' });
  await newClaim(zoe, id, { amount: '1.60' });
  await newPaper(zoe);
  const page = await device.signIn(office, '/office');

  await expect(button(page, 'Papers, 1 waiting')).toBeVisible();
  await button(page, 'Expenses, 3 waiting').click();
  await expect(page.getByTestId('claim-totals')).toHaveText('3 claims30.00 EUR');
  await field(page, 'Person, weekend or note').fill('zoe');
  await expect(page.getByTestId('claim-totals')).toHaveText('2 claims20.00 EUR');
  await expectAccessible(page);

  await test.step('a document is offered only items that are published', async () => {
    const withCopy = (plan: Plan) => ({
      ...plan,
      items: [...plan.items, { ...plan.items[0]!, id: crypto.randomUUID(), title: 'Draft flight' }],
    });
    await editPlan(office, id, withCopy, 'draft');
    await page.goto(`${boardPath(id)}/documents`);
    await button(page, 'New document').click();
    await button(page, /^For/).click();
    await page.getByRole('checkbox', { name: 'Ilka Varga' }).click();
    await button(page, 'Done').click();
    await expect(page.getByRole('radiogroup', { name: 'Goes with' }).getByRole('radio')).toHaveText([
      /^Flight out/,
    ]);
  });

  await test.step('no word of a view’s name is broken at 320 px', async () => {
    await page.setViewportSize(SMALL_PHONE.viewport);
    for (const [path, view] of [
      ['/office/expenses', 'Submitted'],
      ['/office/papers', 'Reviewed'],
    ] as const) {
      await page.goto(path);
      const name = page.getByRole('radio', { name: view }).getByText(view);
      await expect(page.getByText(/^Zoë Ferrán/).first()).toBeVisible();
      expect((await name.boundingBox())!.height).toBeLessThan(24);
    }
  });
});
