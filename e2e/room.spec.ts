import {
  editPlan,
  expect,
  expectAccessible,
  newMember,
  newWeekend,
  screenshot,
  test,
  type Member,
} from './support';

const LOCAL_ADDRESS = '三重県鈴鹿市見本町1-2-3 サーキットイン';

async function twoStays(office: Member) {
  const [zoe, lucja] = [await newMember(office, 'Zoë Ferrán'), await newMember(office, 'Łucja Wróbelska')];
  const dates = { timezone: 'Asia/Tokyo', startDate: '2027-04-09', endDate: '2027-04-11' };
  const weekend = await newWeekend(office, { name: 'Japanese round', venue: 'Suzuka', ...dates });
  const path = `/weekends/${weekend.id}`;
  const nights = (from: string, to: string) => ({ checkIn: `2027-04-${from}`, checkOut: `2027-04-${to}` });
  const airport = {
    hotelName: 'Airport Lodge',
    hotelAddress: '1 Terminal Way, Tokoname',
    roomNumber: '3-12',
  };
  await office.post(`${path}/rooms`, { ...airport, ...nights('07', '08'), occupantIds: [zoe.id] });
  const room = await office.post(`${path}/rooms`, {
    ...{
      hotelName: 'Circuit Inn',
      hotelAddress: '1-2-3 Mihon-cho, Suzuka, Mie',
      roomType: 'Twin',
      confirmation: '12E345',
    },
    ...nights('08', '12'),
    occupants: [
      { userId: zoe.id, ...nights('08', '12') },
      { userId: lucja.id, ...nights('08', '10') },
    ],
  });
  const details = {
    localAddress: LOCAL_ADDRESS,
    phone: '+81 59 000 0000',
    breakfast: '05:30 to 09:00, ground floor',
    wifi: 'CircuitInn, password pitlane',
  };
  await editPlan(office, weekend.id, (plan) => ({
    ...plan,
    hotels: plan.hotels.map((hotel) => (hotel.id === room.hotelId ? { ...hotel, ...details } : hotel)),
  }));
  return { zoe, lucja, path, room };
}

test("tonight's room, its address and the entry of its number all work offline", async ({
  office,
  device,
  page,
}) => {
  const { zoe, lucja, path } = await twoStays(office);
  await page.clock.setFixedTime('2027-04-08T18:00+09:00');
  await device.signIn(zoe, `${path}/room`);
  const tonight = page.getByTestId('stay').first();
  await expect(tonight).toContainText(/Tonight.*Circuit Inn.*Number given at check-in/);
  await screenshot(page, 'room-no-number');
  await device.goOffline();
  await device.restart();
  await expect(tonight).toContainText(/Łucja Wróbelska.*2 nights, 8 Apr – 10 Apr.*12E345.*password pitlane/);
  await expect(page.getByTestId('stay').last()).toContainText(/Airport Lodge.*3-12/);

  await tonight.getByRole('button', { name: 'Show a taxi driver' }).click();
  await expect(page.getByRole('dialog')).toContainText(LOCAL_ADDRESS);
  await screenshot(page, 'room-taxi');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Enter the room number' }).click();
  await page.getByLabel('Room number', { exact: true }).fill('0712');
  await page.getByRole('button', { name: 'Save the number' }).click();
  await expect(tonight).toContainText(/0712.*Pending/);
  await device.restart();
  await expect(tonight).toContainText(/0712.*Pending/);
  await device.goOnline();
  await expect(tonight).not.toContainText('Pending');
  await expect(tonight).toContainText('0712');
  expect(await lucja.get(`${path}/room`)).toMatchObject([{ roomNumber: '0712' }]);
  await screenshot(page, 'room');
  await expectAccessible(page);
});

test("a number typed offline gives way to the office's, and says so", async ({ office, device, page }) => {
  const { lucja, path, room } = await twoStays(office);
  await page.clock.setFixedTime('2027-04-08T18:00+09:00');
  await device.signIn(lucja, `${path}/room`);
  await page.getByRole('button', { name: 'Enter the room number' }).click();
  await device.goOffline();
  await page.getByLabel('Room number', { exact: true }).fill('712');
  await page.getByRole('button', { name: 'Save the number' }).click();
  await office.patch(`${path}/rooms/${room.id}`, { roomNumber: '0815' });
  await device.goOnline();

  await expect(page.getByRole('alert')).toContainText('The travel office has this as room 0815.');
  await expect(page.getByTestId('stay')).toContainText('0815');
  await office.delete(`${path}/rooms/${room.id}`);
  await expect(page.getByText('Room not yet allocated.')).toBeVisible();
});
