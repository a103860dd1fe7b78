import { addDays, toInstant } from '@crew-travel/contract/time/time';
import { expect, expectAccessible, newItem, newMember, newWeekend, screenshot, test } from './support';

const inDays = (days: number) => addDays(toInstant(Date.now()).slice(0, 10), days);

/** Ilka has acknowledged a call and a flight home in Japan, and a call in Korea a week later. */
async function twoWeekends(office) {
  const ilka = await newMember(office, 'Ilka Varga');
  const weekendOn = (name, timezone, day) =>
    newWeekend(office, { name, timezone, startDate: day, endDate: day });
  const japan = await weekendOn('Japanese round', 'Asia/Tokyo', inDays(3));
  const korea = await weekendOn('Korean round', 'Asia/Seoul', inDays(10));
  const add = (weekend, item) => newItem(office, weekend.id, { assigneeIds: [ilka.id], ...item });
  const route = { type: 'flight', title: 'Tokyo to Seoul', flightIata: 'NH106', from: 'HND', to: 'ICN' };
  const flight = await add(japan, { ...route, startAt: `${inDays(3)}T20:00`, endAt: `${inDays(3)}T22:30` });
  const call = await add(korea, { startAt: `${inDays(10)}T05:30` });
  const [inJapan, inKorea] = [japan, korea].map(({ id }) => `/weekends/${id}`);
  for (const base of [inJapan, inKorea])
    await ilka.post(`${base}/receipts`, { revision: 1, acknowledged: true });
  return {
    ...{ ilka, inJapan, inKorea },
    setStatus: (status) => office.put(`${inJapan}/itinerary/${flight.id}/flight-status`, status),
    moveCall: (clock) =>
      office.patch(`${inKorea}/itinerary/${call.id}`, { startAt: `${inDays(10)}T${clock}` }),
    stateIn: async (base) => (await office.get(`${base}/receipts`))[0].state,
  };
}

test('flight news follows a passenger and her manager round the app, until "Got it"', async ({
  office,
  device,
  newDevice,
}) => {
  const { ilka, inJapan, inKorea, setStatus, stateIn } = await twoWeekends(office);
  const mara = await newMember(office, 'Mara Lind', { role: 'manager', representedUserIds: [ilka.id] });
  const page = await device.signIn(ilka, `${inKorea}/chat`);
  const notice = page.getByTestId('plan-changes');

  await setStatus({ status: 'delayed', departureEstimated: `${inDays(3)}T21:10` });
  await page.getByRole('button', { name: 'Plan changed · Japanese round' }).click();
  await expect(notice.getByTestId('plan-change')).toHaveText('Delayed 1 h 10 min: Tokyo to Seoul');
  await expect(page.getByTestId('next-up').last()).toContainText('21:1020:00');
  await expect(page.getByTestId('plan-news')).toBeHidden();
  await screenshot(page, 'flight-news-delayed');
  await page.getByTestId('itinerary-item').filter({ hasText: 'Tokyo to Seoul' }).click();
  await expect(page.getByRole('dialog').getByText('21:10')).toHaveCount(1);
  await screenshot(page, 'flight-news-drawer');
  await page.keyboard.press('Escape');

  await setStatus({ status: 'cancelled' });
  await expect(notice).toContainText(/cancelled/i);
  await expect(page.getByTestId('next-up').last()).toContainText(/cancelled/i);
  await expect(page.getByText(/min earlier/)).toHaveCount(0);
  await screenshot(page, 'flight-news-cancelled');
  await expect.poll(() => stateIn(inJapan)).toBe('onPhone');
  await page.getByRole('button', { name: 'Got it' }).click();
  await expect(page.getByTestId('next-up').last()).toContainText('Lobby call');
  await expect.poll(() => stateIn(inJapan)).toBe('acknowledged');

  const hers = await (await newDevice()).signIn(mara);
  await expect(hers.getByText('Flight cancelled', { exact: true })).toBeVisible();
  await expect(hers.getByRole('button', { name: /switch person/ })).toContainText('News for others');
  await screenshot(hers, 'flight-news-manager');
});

test('a call that is moved back is a change only if the phone showed the move', async ({
  office,
  device,
}) => {
  const { ilka, inJapan, inKorea, moveCall, stateIn } = await twoWeekends(office);
  await moveCall('07:10').then(() => moveCall('05:30'));
  const page = await device.signIn(ilka, `${inJapan}/itinerary`);
  await expect.poll(() => stateIn(inKorea)).toBe('acknowledged');
  await expect(page.getByText('Plan changed')).toHaveCount(0);

  await moveCall('07:10');
  await expect.poll(() => stateIn(inKorea)).toBe('onPhone');
  await moveCall('05:30');
  await expect.poll(() => stateIn(inKorea)).toBe('onPhone');
  await expectAccessible(page);
  await screenshot(page, 'plan-news-elsewhere');
  await page.getByTestId('plan-news').click();
  await expect(page.getByTestId('plan-changes')).toContainText('now 05:30, was 07:10');
});
