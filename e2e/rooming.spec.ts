import type { Room } from '@crew-travel/contract/rooms/roomInput';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, LAPTOP, newMember, newWeekend, PHONE, screenshot, test } from './support';
import { addCrew, flyToSilverstone, weekendWithFlights } from './support/rooming';
import { importCells } from './support/sheets';

const INN = {
  hotelName: 'The Paddock Inn',
  hotelAddress: '1 Example Road, Towcester',
  checkIn: '2027-07-01',
  checkOut: '2027-07-05',
};

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();
const field = (page: Page, label: string) => page.getByRole('dialog').getByLabel(label, { exact: true });
const waitingList = (page: Page) => page.getByRole('region', { name: 'Without a bed' });
const roomRow = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const guestIn = (page: Page, room: string, name: string) => roomRow(page, room).getByRole('button', { name });

async function addBlock(page: Page, count: number, type: string) {
  await field(page, 'How many rooms').fill(String(count));
  await page.getByRole('radio', { name: type }).click();
  await press(page, 'Add the rooms');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test.describe('on a laptop', () => {
  test.use(LAPTOP);

  test('90 people are placed in two hotels, and one of them reads their room offline', async ({
    office,
    device,
    newDevice,
  }) => {
    test.slow();
    const [ilka, zoe] = [await newMember(office, 'Ilka Varga'), await newMember(office, 'Zoë Ferrán')];
    const crew = await addCrew(office, 88);
    const weekend = await weekendWithFlights(office, [ilka, zoe, ...crew.slice(2, 80)]);
    await flyToSilverstone(office, weekend, [...crew.slice(0, 2), ...crew.slice(80)], [2, 5]);
    await office.patch('/people/sharing', { userIds: [crew[0].id, crew[1].id], single: true });
    await office.patch('/people/sharing', { userIds: [ilka.id], usualRoommateId: zoe.id });
    const lastYear = await newWeekend(office, {
      name: 'British round 2026',
      startDate: '2026-07-03',
      endDate: '2026-07-05',
    });
    await office.post(`/weekends/${lastYear.id}/rooms`, {
      ...INN,
      checkIn: '2026-07-02',
      checkOut: '2026-07-06',
    });
    const path = `/weekends/${weekend.id}`;
    const page = await device.signIn(office, `/office${path}/rooms`);

    await test.step('a hotel is reused, and another typed in', async () => {
      await expect(waitingList(page).getByText('90', { exact: true })).toBeVisible();
      await screenshot(page, 'rooming-empty-desk');
      await press(page, 'Add a hotel');
      await press(page, /The Paddock Inn/);
      await expect(field(page, 'Address')).toHaveValue(INN.hotelAddress);
      await screenshot(page, 'rooming-hotel-desk');
      await press(page, 'Save the hotel');
      await addBlock(page, 30, 'Twin');

      await press(page, 'Add a hotel');
      await field(page, 'Name of the hotel').fill('Copse Lodge');
      await press(page, 'Enter a new hotel');
      await field(page, 'Address').fill('2 Sample Lane, Brackley');
      await press(page, 'Save the hotel');
      await addBlock(page, 2, 'Single');
      await press(page, 'Add rooms at Copse Lodge');
      await addBlock(page, 14, 'Twin');
      await expect(page.getByText('16 rooms · 64 room-nights')).toBeVisible();
    });

    await test.step('with no sharing group, nobody would be paired on a guess', async () => {
      await press(page, 'Fill the rooms');
      await expect(page.getByRole('dialog')).toContainText('43Left over');
      await screenshot(page, 'rooming-fill-desk');
      await page.getByRole('dialog').getByRole('button', { name: 'Who shares' }).click();
      await press(page, 'Mark several people');
      await press(page, /^People:/);
      await page.getByRole('checkbox', { name: /^Everyone/ }).click();
      await press(page, 'Done');
      await field(page, 'Sharing group').fill('Race team');
      await press(page, 'Save');
      await expect(page.getByRole('dialog')).toBeHidden();
      await expect(page.getByRole('button', { name: /Ada Achterberg.*Single room/ })).toBeVisible();
      await screenshot(page, 'sharing-desk');
      await press(page, 'Back');
    });

    await test.step('the proposal is a draft until it is published', async () => {
      await press(page, 'Fill the rooms');
      await expect(page.getByRole('dialog')).toContainText('90Placed');
      await press(page, 'Propose these rooms');
      await expect(page.getByText('Everyone has one')).toBeVisible();
      expect(await ilka.get(`${path}/room`)).toEqual([]);
      await press(page, 'Review and publish');
      await press(page, 'Publish to 90 people');
      await expect(page.getByRole('region', { name: 'Draft' })).toBeHidden();
      await expect(page.getByLabel('Copse Lodge, Sat 3 Jul: 16 of 16 rooms in use, 30 guests')).toBeVisible();
    });

    await test.step('a later flight home leaves a night forgotten, which is found and fixed', async () => {
      const home = (await office.get(`${path}/itinerary`)).find(
        (item: { title: string; assigneeIds: string[] }) =>
          item.title === 'Flight home' && item.assigneeIds.includes(ilka.id),
      );
      await office.patch(`${path}/itinerary/${home.id}`, {
        assigneeIds: home.assigneeIds.filter((id: string) => id !== ilka.id),
      });
      await office.post(`${path}/itinerary`, {
        ...{ type: 'flight', title: 'Later flight home', from: 'LHR', to: 'BRU' },
        ...{ startAt: '2027-07-06T10:00', endAt: '2027-07-06T12:10', assigneeIds: [ilka.id] },
      });
      await waitingList(page)
        .getByRole('button', { name: /Ilka Varga.*5 Jul.*1 night/ })
        .click();
      await screenshot(page, 'rooming-night-desk');
      await press(page, /^Keep in/);
      await expect(page.getByText('would be held for the night of Mon 5 Jul too')).toBeVisible();
      await press(page, 'Go ahead');
      await expect(page.getByText('Everyone has one')).toBeVisible();
    });

    const rooms: Room[] = await office.get(`${path}/rooms`);
    const numberOf = (room: Room) => `0${700 + rooms.indexOf(room)}`;
    await test.step("the hotels' numbers are pasted in", async () => {
      const names = new Map([ilka, zoe, ...crew].map(({ id, displayName }) => [id, displayName]));
      const reply = rooms.flatMap((room, index) =>
        room.occupantIds.map((id) => [
          names.get(id)!.split(' ').reverse().join(', '),
          numberOf(room),
          `12E${300 + index}`,
        ]),
      );
      await press(page, 'Import');
      await importCells(
        page,
        [['Guest', 'Room', 'Confirmation'], ...reply].map((row) => row.join('\t')).join('\n'),
      );
      await expect(roomRow(page, 'Room 0700')).toContainText('12E300');
      await screenshot(page, 'rooming-desk');
      expect(await office.get(`${path}/rooms`)).toMatchObject(
        rooms.map((room) => ({ id: room.id, roomNumber: numberOf(room), occupants: room.occupants })),
      );
    });

    await test.step('a crew member has it after an offline restart', async () => {
      const phone = await newDevice(PHONE);
      await phone.signIn(ilka, `${path}/room`);
      await expect(phone.page.getByText('Zoë Ferrán')).toBeVisible();
      await phone.goOffline();
      await phone.restart();
      await expect(phone.page.getByRole('status').getByText(/^Offline/)).toBeVisible();
      const stay = phone.page.getByTestId('stay');
      await expect(stay).toContainText(
        numberOf(rooms.find(({ occupantIds }) => occupantIds.includes(ilka.id))!),
      );
      await expect(stay).toContainText(/Zoë Ferrán.*4 nights/);
    });
  });

  test('guests are placed, moved, swapped and taken out by dragging', async ({ office, device }) => {
    const [ada, bruno, carys] = await addCrew(office, 3);
    const path = `/weekends/${(await weekendWithFlights(office, [ada, bruno, carys])).id}`;
    await office.post(`${path}/rooms`, { ...INN, roomNumber: '11', beds: 2, occupantIds: [ada.id] });
    await office.post(`${path}/rooms`, { ...INN, roomNumber: '12', beds: 2, occupantIds: [bruno.id] });
    const page = await device.signIn(office, `/office${path}/rooms`);
    const dragTo = async (from: ReturnType<typeof guestIn>, to: typeof from) => {
      await from.hover();
      await page.mouse.down();
      await to.hover();
      await expect(page.getByText('Put here').first()).toBeVisible();
      await to.hover({ position: { x: 20, y: 20 } });
      await page.mouse.up();
    };

    await dragTo(
      waitingList(page).getByRole('button', { name: 'Carys' }),
      guestIn(page, 'Room 11', 'Free bed'),
    );
    await expect(guestIn(page, 'Room 11', 'Carys')).toBeVisible();
    await dragTo(guestIn(page, 'Room 11', 'Ada'), guestIn(page, 'Room 12', 'Bruno'));
    await expect(guestIn(page, 'Room 11', 'Bruno')).toBeVisible();
    await dragTo(guestIn(page, 'Room 11', 'Carys'), guestIn(page, 'Room 12', 'Free bed'));
    await expect(guestIn(page, 'Room 12', 'Carys')).toBeVisible();
    await dragTo(guestIn(page, 'Room 12', 'Ada'), waitingList(page));
    await expect(waitingList(page).getByRole('button', { name: 'Ada' })).toBeVisible();
    expect(await office.get(`${path}/rooms`)).toMatchObject([
      { occupantIds: [bruno.id] },
      { occupantIds: [carys.id] },
    ]);
    await expectAccessible(page);
  });
});

test('on a phone, guests are placed and swapped by tapping, and a mark is not broken unasked', async ({
  office,
  device,
}) => {
  const crew = await addCrew(office, 7);
  const [ada, bruno, carys, dario] = crew;
  const path = `/weekends/${(await weekendWithFlights(office, crew)).id}`;
  const twin = { ...INN, roomType: 'Twin', beds: 2 };
  await office.post(`${path}/rooms`, { ...twin, roomNumber: '0712', occupantIds: [ada.id] });
  await office.post(`${path}/rooms`, { ...twin, occupantIds: [bruno.id] });
  await office.post(`${path}/rooms`, { ...twin, checkOut: '2027-07-04' });
  const page = await device.signIn(office, `/office${path}/rooms`);

  await expect(roomRow(page, 'Room 0712')).toBeVisible();
  await screenshot(page, 'rooming-phone-idle');
  await waitingList(page).getByRole('button', { name: 'Carys' }).tap();
  await screenshot(page, 'rooming-phone');
  await expectAccessible(page);
  await press(page, 'Sharing');
  await press(page, /^Never with:/);
  await page.getByRole('checkbox', { name: ada.displayName }).click();
  await press(page, 'Done');
  await screenshot(page, 'sharing-marks-phone');
  await press(page, 'Save');
  await guestIn(page, 'Room 0712', 'Free bed').tap();
  await expect(page.getByText(/are marked never to share/)).toBeVisible();
  await press(page, 'Cancel');
  await guestIn(page, 'Twin #2', 'Free bed').tap();
  await expect(page.getByRole('region', { name: 'In hand' })).toBeHidden();

  await guestIn(page, 'Twin #2', 'Carys').tap();
  await guestIn(page, 'Room 0712', 'Swap with Ada').tap();
  await expect(guestIn(page, 'Twin #2', 'Ada')).toBeVisible();
  await guestIn(page, 'Room 0712', 'Free bed').tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Dario' }).tap();
  await expect(guestIn(page, 'Room 0712', 'Dario')).toBeVisible();

  await press(page, 'Edit Room 0712');
  const checkOut = page
    .getByRole('group', { name: dario.displayName })
    .getByLabel('Check-out', { exact: true });
  await checkOut.fill('2027-07-01');
  await press(page, 'Save the room');
  await expect(page.getByText('Check-out must be after check-in.')).toBeVisible();
  await screenshot(page, 'rooming-room-phone');
  await checkOut.fill('2027-07-03');
  await press(page, 'Save the room');
  await expect(guestIn(page, 'Room 0712', '2 nights').first()).toBeVisible();
  const [first, second] = await office.get(`${path}/rooms`);
  expect(first.occupantIds.sort()).toEqual([carys.id, dario.id].sort());
  expect(second.occupantIds.sort()).toEqual([ada.id, bruno.id].sort());
});
