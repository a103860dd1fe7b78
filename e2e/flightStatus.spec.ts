import { addDays, clockAt, dateAt, HOUR_MS, MINUTE_MS, toInstant } from '@crew-travel/contract/time/time';
import { startMockFlightSource } from '../server/testing/mockFlightSource';
import {
  expect,
  expectAccessible,
  LAPTOP,
  newItem,
  newMember,
  newWeekend,
  screenshot,
  test as base,
} from './support';

const ZONE = 'Asia/Tokyo';

const test = base.extend({
  source: async ({ browserName: _any }, provide) => {
    const source = await startMockFlightSource();
    await provide(source);
    await source.stop();
  },
  settings: ({ source }, provide) => provide(source.env),
});

async function flightAt(office, startAt) {
  const crew = await newMember(office, 'Ilka Varga');
  const day = startAt.slice(0, 10);
  const weekend = await newWeekend(office, {
    name: 'Japanese round',
    timezone: ZONE,
    startDate: day,
    endDate: day,
  });
  const route = { flightIata: 'NH106', from: 'HND', to: 'ICN' };
  const endAt = toInstant(Date.parse(startAt) + 2.5 * HOUR_MS);
  const flight = { type: 'flight', title: 'Tokyo to Seoul', startAt, endAt, assigneeIds: [crew.id] };
  return { crew, weekend, item: await newItem(office, weekend.id, { ...flight, ...route }) };
}

test('Check 11: with the flight source unreachable, the last status shows with its "as of" time', async ({
  server,
  source,
  office,
  device,
}) => {
  const departsMs = Date.now() + 6 * HOUR_MS;
  const estimated = toInstant(departsMs + 50 * MINUTE_MS);
  source.answer('NH106', [{ state: 'delayed', departure: { estimated, gate: '112' } }]);
  const { crew, weekend, item } = await flightAt(office, toInstant(departsMs));
  const later = async (minutes) => {
    await server.services.jobs.runDue();
    server.passTime(minutes * MINUTE_MS);
    await server.services.jobs.runDue();
  };
  await later(2);
  const { fetchedAt } = await crew.get(`/flights/NH106/status?date=${dateAt(item.startAt, ZONE)}`);

  source.answer('NH106', 'hang up');
  await later(40);
  expect(source.requests).toHaveLength(2);

  const page = await device.signIn(crew, `/weekends/${weekend.id}/itinerary`);
  const row = page.getByTestId('itinerary-item');
  await expect(row).toContainText(new RegExp(`${clockAt(estimated, ZONE)}.*Delayed 50 min`));
  await expect(row).toContainText(`as of ${clockAt(fetchedAt, ZONE)} (UTC+9)`);
  await expect(row).toContainText('Gate 112');
});

test('the office sets a delay by hand, those aboard see it at once, and clearing it takes it away', async ({
  office,
  device,
  newDevice,
}) => {
  const day = addDays(dateAt(toInstant(Date.now()), ZONE), 4);
  const { crew, weekend, item } = await flightAt(office, `${day}T22:50+09:00`);
  await newItem(office, weekend.id, {
    type: 'transfer',
    title: 'Airport van',
    startAt: `${addDays(day, 1)}T02:00`,
    assigneeIds: [crew.id],
  });
  const phone = await (await newDevice()).signIn(crew, `/weekends/${weekend.id}/itinerary`);
  const row = phone.getByTestId('itinerary-item').filter({ hasText: 'Tokyo to Seoul' });
  await expect(row).toContainText('Scheduled');

  const page = await device.signIn(office, `/office/weekends/${weekend.id}/flights/${item.id}`);
  await page.getByRole('radio', { name: 'Delayed' }).click();
  await page.getByLabel('New departure').fill('2230');
  await page.getByRole('button', { name: 'Save status' }).click();
  await expect(page.getByText('A delayed flight leaves after')).toBeVisible();
  await page.getByLabel('New departure').fill('0015');
  await page.getByLabel('New arrival').fill('0245');
  await page.getByLabel('Gate', { exact: true }).fill('b12');
  await page.getByRole('button', { name: 'Save status' }).click();

  await expect(row).toContainText(/\w{3}00:15.*Delayed 1 h 25 min/);
  await expect(row).toContainText('Gate B12');
  await expect(page.getByText('Set by the office')).toBeVisible();
  await expect(
    page
      .getByTestId('finding')
      .filter({ hasText: /Airport van leaves .* before Tokyo to Seoul lands .* 02:45/ }),
  ).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'flight-status');
  await page.setViewportSize(LAPTOP.viewport);
  await screenshot(page, 'flight-status-desk');

  await page.getByRole('button', { name: 'Clear and follow the source' }).click();
  await expect(row).toContainText('Scheduled');
});
