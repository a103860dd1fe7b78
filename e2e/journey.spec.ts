import {
  expect,
  expectAccessible,
  LAPTOP,
  newItem,
  newMember,
  newWeekend,
  screenshot,
  test,
} from './support';
import { boardPath, boardRow, button, dialog, field } from './support/board';

test("a browser with other zone rules draws and edits by the server's, offline too", async ({
  office,
  device,
  newDevice,
}) => {
  const ilka = await newMember(office, 'Ilka Varga');
  const { id } = await newWeekend(office, {
    timezone: 'America/Vancouver',
    startDate: '2027-01-22',
    endDate: '2027-01-24',
  });
  const add = (details) => newItem(office, id, { assigneeIds: [ilka.id], ...details });
  await add({ title: 'Lobby call', startAt: '2027-01-22T07:00' });
  await add({
    type: 'flight',
    title: 'Flight home',
    from: 'YVR',
    to: 'LHR',
    startAt: '2027-01-24T18:30',
    endAt: '2027-01-25T10:50',
  });
  const desk = await newDevice(LAPTOP);
  for (const { context } of [desk, device]) {
    await context.addInitScript(() => {
      Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
        construct(Format, [locale, options]) {
          if (options?.timeZone === 'America/Vancouver') throw new RangeError('Invalid time zone');
          return new Format(locale, options);
        },
      });
    });
  }

  const page = await desk.signIn(office, boardPath(id));
  await boardRow(page, 'Lobby call').click();
  await expect(field(page, 'Start time')).toHaveValue('07:00');
  await field(page, 'Start time').fill('07:15');
  await button(page, 'Save').click();
  await expect(boardRow(page, 'Lobby call')).toContainText('07:15');
  expect((await ilka.get(`/weekends/${id}/itinerary`))[0].startAt).toBe('2027-01-22T14:15:00.000Z');

  await boardRow(page, 'Flight home').click();
  await field(page, 'Arrival time').fill('03:50');
  await button(page, 'Save').click();
  await expect(page.getByText('YVR to LHR in 2 h 20 min is too quick for 7,600 km.')).toBeVisible();
  await button(page, 'Save anyway').click();
  await expect(boardRow(page, 'Flight home')).toContainText('03:50');

  const phone = await device.signIn(ilka, `/weekends/${id}/itinerary`);
  const call = phone.getByTestId('itinerary-item').filter({ hasText: 'Lobby call' });
  await expect(call).toContainText(/07:15.*UTC-7/);
  await device.goOffline();
  await device.restart();
  await expect(call).toContainText(/07:15.*UTC-7/);
});

test('a delay shows the traveller and the office the same break, and Fix mends it', async ({
  office,
  device,
  newDevice,
}) => {
  const ilka = await newMember(office, 'Ilka Varga');
  const { id } = await newWeekend(office, {
    name: 'Italian round',
    timezone: 'Europe/Rome',
    startDate: '2027-05-14',
    endDate: '2027-05-16',
  });
  const add = (details) => newItem(office, id, { assigneeIds: [ilka.id], ...details });
  const fly = (title, flightIata, from, to, startAt, endAt) =>
    add({
      type: 'flight',
      title,
      flightIata,
      from,
      to,
      startAt: `2027-05-${startAt}`,
      endAt: `2027-05-${endAt}`,
    });
  const first = await fly('Flight to Frankfurt', 'LH921', 'LHR', 'FRA', '13T07:10', '13T09:45');
  const second = await fly('Flight to Bologna', 'LH284', 'FRA', 'BLQ', '13T10:50', '13T12:10');
  await fly('Flight home', 'BA541', 'BLQ', 'LHR', '17T12:00', '17T13:20');
  await add({
    type: 'transfer',
    title: 'Van to the hotel',
    startAt: '2027-05-13T13:00',
    driverPhone: '+39 051 000000',
  });
  await ilka.post(`/weekends/${id}/receipts`, { revision: 4, acknowledged: true });
  const statusOf = (flight) => `/weekends/${id}/itinerary/${flight.id}/flight-status`;

  await office.put(statusOf(first), { status: 'delayed' });
  await device.context.clock.install({ time: '2027-05-13T07:30+01:00' });
  const phone = await device.signIn(ilka, `/weekends/${id}/itinerary`);
  const nextUp = phone.getByTestId('next-up').filter({ visible: true });
  await expect(nextUp).toContainText(/Delayed.*no new time yet.*Flight to Frankfurt.*Flight to Bologna/s);

  await office.put(statusOf(first), { status: 'delayed', departureEstimated: '2027-05-13T08:05' });
  await expect(nextUp).toContainText('Connection likely missed');
  await screenshot(phone, 'journey-connection');
  const page = await (await newDevice(LAPTOP)).signIn(office, `${boardPath(id)}/check`);
  await expect(page.getByTestId('finding')).toHaveText([
    /Flight to Bologna is likely missed: 10 min to connect, was 1 h 5/,
  ]);

  await office.put(statusOf(first), { status: 'delayed', departureEstimated: '2027-05-13T07:45' });
  await button(page, /^Fix: .* is at risk/).click();
  await expect(button(page, 'A new flight')).toBeVisible();
  await screenshot(page, 'journey-at-risk');
  await page.goBack();

  await office.delete(statusOf(first));
  await office.put(statusOf(second), { status: 'delayed', departureEstimated: '2027-05-13T12:50' });
  await device.context.clock.setSystemTime('2027-05-13T13:40+02:00');
  await device.restart();
  await expect(nextUp).toContainText(/Van to the hotel.*Affected: you land at 14:10/s);
  await expect(button(nextUp, 'Call driver')).toBeVisible();
  await screenshot(phone, 'journey-van');

  await button(page, /^Fix: Van to the hotel/).click();
  await expect(dialog(page)).toContainText('Move Van to the hotel to Thu 13 May 15:00');
  await expectAccessible(page);
  await screenshot(page, 'journey-fix');
  await button(page, 'Apply').click();
  await expect(page.getByText('Nothing to fix').filter({ visible: true })).toBeVisible();
  await expect(nextUp).toContainText('15:00');
  await expect(nextUp).not.toContainText('Affected');
});
