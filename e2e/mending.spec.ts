import { addDays } from '@crew-travel/contract/time/time';
import { expect, expectAccessible, LAPTOP, newItem, newWeekend, PHONE, screenshot, test } from './support';
import { addGroup, boardPath, boardRow, button, dialog, field, livePlan } from './support/board';

test.use(LAPTOP);

/** A day of next year's May. */
const may = (day: number): string => addDays(`${new Date().getFullYear() + 1}-04-30`, day);
const at = (time: string): string => `${may(Number(time.slice(0, 2)))}T${time.slice(3)}`;

async function weekendFrom(office, name, timezone, friday) {
  const { id } = await newWeekend(office, {
    name: `${name} round`,
    venue: name,
    timezone,
    startDate: may(friday),
    endDate: may(friday + 2),
  });
  const add = (type, title, start, end, assigneeIds, more = {}) =>
    newItem(office, id, { type, title, startAt: at(start), endAt: at(end), assigneeIds, ...more });
  return {
    id,
    add,
    fly(words, title, start, end, ids) {
      const [flightIata, from, to] = words.split(' ');
      return add('flight', title, start, end, ids, { flightIata, from, to });
    },
    async lodge(ids) {
      const stay = {
        hotelName: `Hotel ${name}`,
        hotelAddress: name,
        checkIn: may(friday - 1),
        checkOut: may(friday + 3),
      };
      for (let next = 0; next < ids.length; next += 2)
        await office.post(`/weekends/${id}/rooms`, { ...stay, occupantIds: ids.slice(next, next + 2) });
    },
    findings: async () => (await office.get(`/weekends/${id}/findings`)).map(({ message }) => message),
  };
}

const numbered = (name: string, count: number) =>
  Array.from({ length: count }, (_, index) => `${name} ${index + 1}`);

async function onBothScreens(page, name) {
  await screenshot(page, name);
  await page.setViewportSize(PHONE.viewport);
  await screenshot(page, `${name}-phone`);
  await page.setViewportSize(LAPTOP.viewport);
}

test('22 people go from a cancelled flight onto three, with rides, duties and nights, in at most 25 clicks and fields', async ({
  office,
  device,
}) => {
  test.slow();
  const mechanics = await addGroup(office, 'Mechanics', numbered('Mechanic', 12));
  const engineers = await addGroup(office, 'Engineers', numbered('Engineer', 7));
  const [chef, ...kitchen] = await addGroup(office, 'Kitchen', numbered('Cook', 4));
  const crew = [...mechanics, ...engineers, ...kitchen];
  const { id, add, fly, lodge, findings } = await weekendFrom(office, 'Imola', 'Europe/Rome', 14);
  const lost = await fly('BA540 LHR BLQ', 'London to Bologna', '13 08:00', '13 11:10', crew);
  await fly('BA542 LHR BLQ', 'Afternoon flight', '13 14:00', '13 17:10', [chef]);
  await fly('BA541 BLQ LHR', 'Home', '17 11:00', '17 12:20', [chef, ...crew]);
  await add('transfer', 'Airport coach', '13 12:10', '13 13:00', crew, { vehicle: 'Coach 1' });
  await add('transfer', 'Minibus', '13 17:50', '13 18:40', [chef]);
  await add('callTime', 'Garage build', '13 15:00', '13 18:00', mechanics);
  await add('callTime', 'Briefing', '14 10:00', '14 11:00', [chef, ...crew]);
  await lodge([...crew, chef]);
  expect(await findings()).toEqual([]);
  await office.put(`/weekends/${id}/itinerary/${lost.id}/flight-status`, { status: 'cancelled' });

  const page = await device.signIn(office, boardPath(id));
  let actions = 0;
  const click = (target) => target.click().then(() => actions++);
  const fill = (label, text) =>
    field(page, label)
      .fill(text)
      .then(() => actions++);
  const onto = (flight, who) => click(button(page.getByRole('group', { name: flight, exact: true }), who));
  const newFlight = async (fields) => {
    await click(button(page, 'A new flight'));
    for (const [label, text] of Object.entries(fields)) await fill(label, text);
    await expect(button(page, /^Arrival zone: Rome/)).toBeVisible();
    await click(button(page, 'Use this flight'));
  };

  await click(boardRow(page, 'London to Bologna'));
  await click(button(page, 'Rebook'));
  await click(button(page, 'Use BA542'));
  await onto('BA542', 'Engineers · 7');
  await newFlight({ 'Flight number': 'BA544', 'Departure time': '1700', 'Arrival time': '2010' });
  await onto('BA544', 'Mechanics · 12');
  await expect(page.getByText(/with no other flight for Cook 2, Cook 3 and Cook 4/)).toBeVisible();
  await onBothScreens(page, 'rebook');
  await newFlight({
    'Flight number': 'FR195',
    'Departure date': may(14),
    'Departure time': '900',
    'Arrival time': '1210',
  });
  await page.getByRole('group', { name: 'FR195' }).getByRole('textbox', { name: 'Seats' }).fill('3');
  actions++;
  await expect(page.getByRole('group', { name: 'Hotel nights' })).toContainText('Freed');
  await expectAccessible(page);
  await screenshot(page, 'rebook-placed');
  await click(button(page, 'Rebook 22 people in a draft'));
  await expect(boardRow(page, 'FR195')).toContainText('Draft: new');
  await click(button(page, 'Review and publish'));
  await click(button(page, /^Publish to/));
  await expect(page.getByText(/^Published/)).toBeVisible();

  expect(actions).toBe(20);
  expect(await findings()).toEqual([]);
  const rides = (await livePlan(office, id)).items.filter(({ type }) => type === 'transfer');
  expect(
    rides.map(({ start, assigneeIds }) => `${start.wall.slice(8)} ${assigneeIds.length}`).sort(),
  ).toEqual(['13T17:50 8', '13T21:10 12', '14T13:10 3']);
});

test('a van is linked to its flight, moves with it, and waits for a delay at one click; Fix leads from a cancellation to Rebook', async ({
  office,
  device,
}) => {
  test.slow();
  const crew = await addGroup(office, 'Mechanics', ['Ilka Varga', 'Tom Reid', 'Zoë Ferrán']);
  const { id, fly } = await weekendFrom(office, 'Imola', 'Europe/Rome', 14);
  const flight = await fly('BA540 LHR BLQ', 'London to Bologna', '14 08:00', '14 11:10', crew.slice(1));
  const report = (status) => office.put(`/weekends/${id}/itinerary/${flight.id}/flight-status`, status);
  const van = async () => (await livePlan(office, id)).items.find(({ title }) => title === 'Van');

  const page = await device.signIn(office, boardPath(id));
  await expect(boardRow(page, 'BA540')).toBeVisible();
  await page.keyboard.press('n');
  await dialog(page).getByRole('radio', { name: 'Transfer' }).click();
  await field(page, 'Title').fill('Van');
  await field(page, 'Start date').fill(may(14));
  await button(page, /^Who sees it/).click();
  await button(page, 'Those on…').click();
  await button(dialog(page), /^London to Bologna/).click();
  await expect(page.getByText(/^2 chosen/)).toBeVisible();
  await button(page, 'Done').click();
  await button(page, 'Link: 1 h after BA540 lands').click();
  await field(page, 'Minutes').fill('50');
  await expect(field(page, 'Start time')).toHaveValue('12:00');
  await screenshot(page, 'link-editor');
  await button(page, 'Save').click();

  await boardRow(page, 'BA540').click();
  await field(page, 'Arrival time').fill('1125');
  await expect(dialog(page)).toContainText('Van: 12:15, was 12:00');
  await button(page, 'Save').click();
  await expect(boardRow(page, 'Van')).toContainText('12:15');

  await report({ status: 'delayed', departureEstimated: at('14 10:00') });
  await boardRow(page, 'BA540').click();
  await button(page, 'Flight status').click();
  await expect(page.getByText('Van: 14:15, was 12:15')).toBeVisible();
  await button(page, 'Move it').click();
  await expect(button(page, 'Move it')).toBeHidden();
  expect(await van()).toMatchObject({
    start: { wall: at('14 14:15') },
    follows: { minutes: 50 },
    assigneeIds: flight.assigneeIds,
  });

  await report({ status: 'onTime' });
  await expect(page.getByText(/^Move Van to .* 12:15/)).toBeVisible();
  await onBothScreens(page, 'link-delay');
  await button(page, /^Fix: London to Bologna is back on time/).click();
  await expect.poll(van).toMatchObject({ start: { wall: at('14 12:15') }, delayMinutes: 0 });

  await report({ status: 'cancelled' });
  await button(page, /^Fix: .* is cancelled/).click();
  await expect(button(page, 'A new flight')).toBeVisible();
});

test('two people continue to the next weekend, and one undo puts both weekends back', async ({
  office,
  device,
}) => {
  test.slow();
  const riggers = await addGroup(office, 'Riggers', ['Ilka Varga', 'Tom Reid']);
  const crew = [...riggers, ...(await addGroup(office, 'Engineers', ['Zoë Ferrán']))];
  const here = await weekendFrom(office, 'Imola', 'Europe/Rome', 14);
  const next = await weekendFrom(office, 'Barcelona', 'Europe/Madrid', 21);
  await here.fly('BA540 LHR BLQ', 'London to Bologna', '13 08:00', '13 11:10', crew);
  await here.add('transfer', 'Van to the airport', '17 08:00', '17 08:50', crew);
  await here.fly('BA541 BLQ LHR', 'Bologna to London', '17 11:00', '17 12:20', crew);
  await next.fly('BA472 LHR BCN', 'London to Barcelona', '20 08:00', '20 11:10', crew);
  await next.fly('BA473 BCN LHR', 'Barcelona to London', '24 11:00', '24 12:20', crew);
  for (const weekend of [here, next]) await weekend.lodge(crew);
  const plans = () => Promise.all([here, next].map(({ id }) => livePlan(office, id)));
  const before = await plans();

  const page = await device.signIn(office, boardPath(here.id));
  await button(page, 'Continue to next').click();
  await button(page, /^Who goes straight on/).click();
  await page.getByRole('checkbox', { name: 'Riggers · 2' }).click();
  await button(page, 'Done').click();
  await button(page, 'A new flight').click();
  await field(page, 'Flight number').fill('VY6531');
  await field(page, 'Departure time').fill('1400');
  await field(page, 'Arrival time').fill('1545');
  await expect(button(page, /^Arrival zone: Madrid/)).toBeVisible();
  await button(page, 'Use this flight').click();
  await expect(page.getByTestId('proposal-line').filter({ hasText: 'BA472' })).toContainText('Taken off');
  await onBothScreens(page, 'continue');
  await button(page, 'Change both weekends').click();
  await expect(page.getByText('Saved in both weekends.')).toBeVisible();

  const flights = (await plans()).flatMap(({ items }) =>
    items.filter((item) => item.flightIata && item.assigneeIds.includes(riggers[0])),
  );
  expect(flights.map(({ flightIata }) => flightIata).sort()).toEqual(['BA473', 'BA540', 'VY6531']);
  expect([await here.findings(), await next.findings()]).toEqual([[], []]);
  const [change] = await office.get(`/weekends/${next.id}/changes`);
  await office.post(`/weekends/${next.id}/changes/${change.id}/undo`, { id: 'undo' });
  expect(await plans()).toEqual(before);
});
