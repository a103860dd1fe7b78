import { randomUUID } from 'node:crypto';
import { momentMinutesLater } from '@crew-travel/contract/plan/moments';
import type { Plan } from '@crew-travel/contract/plan/plan';
import { operationsBetween } from '@crew-travel/contract/plan/planOperations';
import type { Page } from '@playwright/test';
import { watchingRoom } from '../server/src/chat/pushes';
import { fillThread } from '../server/testing/chatCrowd';
import { newParty, type Party } from '../server/testing/chatParty';
import { expect, expectAccessible, LAPTOP, PHONE, screenshot, SMALL_PHONE, test as base } from './support';
import { photograph } from './support/photos';

const test = base.extend<{ party: Party }>({
  party: async ({ server }, provide) => provide(await newParty(server)),
});

const chatOf = ({ base: weekend }: Party) => `${weekend}/chat`;
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const composer = (page: Page) => page.getByRole('textbox', { name: 'Message', exact: true });
const bubble = (page: Page, text: string | RegExp) => page.getByTestId('message').filter({ hasText: text });
const numbered = (page: Page, number: number) =>
  page.getByRole('log').getByText(`Message ${number}`, { exact: true });

async function write(page: Page, text: string) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}

test('Check 9: with two devices in the chat, a message from one reaches the other within 3 s', async ({
  server,
  party,
  device,
  newDevice,
}) => {
  const ilka = await device.signIn(party.ilka, chatOf(party));
  const zoe = await (await newDevice()).signIn(party.zoe, chatOf(party));
  for (const page of [ilka, zoe]) await expect(page.getByText('No messages yet')).toBeVisible();
  await screenshot(ilka, 'chat-empty');
  await expect
    .poll(() =>
      server.services.io
        .in(watchingRoom(party.weekendId))
        .fetchSockets()
        .then(({ length }) => length),
    )
    .toBe(2);

  await write(ilka, '<b>Gate 4</b>, see example.com/map or call +44 7700 900123');
  await expect(bubble(zoe, '<b>Gate 4</b>')).toBeVisible({ timeout: 3000 });
  await expect(zoe.getByRole('log').getByRole('link')).toHaveText(['example.com/map', '+44 7700 900123']);
  await expect(zoe.getByRole('log')).toContainText(/Ilka Varga\d\d:\d\d UTC\+[01]/);
  await write(zoe, 'On my way');
  await expect(bubble(ilka, 'On my way')).toBeVisible({ timeout: 3000 });
  await expect(ilka.getByTestId('message')).toHaveCount(2);
  await expect(ilka.getByText('Pending')).toBeHidden();
});

test('offline, history reads, and pending messages and unsent text survive a restart', async ({
  party,
  device,
}) => {
  await party.say(party.zoe, 'Which gate?');
  const page = await device.signIn(party.ilka, chatOf(party));
  await write(page, 'Looking');
  await expect(bubble(page, 'Looking')).toBeVisible();
  await device.goOffline();
  await write(page, 'gate 4');
  await write(page, 'no, gate 6');
  await composer(page).fill('here now');
  await expect(page.getByText('Pending')).toHaveCount(2);

  await device.restart();
  await expect(bubble(page, 'Which gate?')).toBeVisible();
  await expect(page.getByText('Pending')).toHaveCount(2);
  await expect(page.getByRole('status').getByText(/^Offline – last updated/)).toBeVisible();
  await expect(composer(page)).toHaveValue('here now');
  await screenshot(page, 'chat-offline');

  // As when the keyboard opens.
  await page.setViewportSize({ width: 390, height: 420 });
  await expect(page.getByText('no, gate 6')).toBeInViewport();
  await page.setViewportSize(PHONE.viewport);

  await device.goOnline();
  await button(page, 'Send').click();
  await expect(page.getByTestId('message')).toHaveCount(5);
  expect((await party.thread(party.zoe)).map(({ body }) => body).slice(2)).toEqual([
    'gate 4',
    'no, gate 6',
    'here now',
  ]);

  device.network.set('silent');
  await button(page, 'Search the chat').click();
  await page.getByLabel('Search messages').fill('which');
  await expect(button(page, /Which gate/)).toBeVisible();
  await expect(page.getByLabel('Searching older messages')).toBeVisible();
});

test('a refused message says why, and can be retried or discarded', async ({ party, device }) => {
  const { office, soren, call } = party;
  const page = await device.signIn(soren, chatOf(party));
  await composer(page).fill('x'.repeat(2003));
  await expect(page.getByText('Too long by 3.')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await device.goOffline();
  await write(page, 'Running late');
  await write(page, 'Never mind');
  await office.patch(`${party.base}/itinerary/${call.id}`, { assigneeIds: [] });
  await device.goOnline();
  await expect(page.getByText('Not sent. You are not in the travel party')).toHaveCount(2);
  await screenshot(page, 'chat-refused');

  const waiting = page.getByTestId('waiting-message');
  await waiting.filter({ hasText: 'Never mind' }).getByRole('button', { name: 'Discard' }).click();
  await office.patch(`${party.base}/itinerary/${call.id}`, { assigneeIds: [soren.id] });
  await button(page, 'Retry').click();
  await expect(page.getByTestId('message')).toHaveText(['Running late']);
  await expect(waiting).toHaveCount(0);
});

test('unread shows on the weekend and the tab, and reading clears it on another device', async ({
  party,
  device,
  newDevice,
}) => {
  const { ilka, zoe, say } = party;
  await say(zoe, 'Read already');
  await ilka.post(`${party.base}/chat/read`, { seq: 1 });
  const list = await (await newDevice()).signIn(ilka);
  const page = await device.signIn(ilka, `${party.base}/itinerary`);
  await say(zoe, 'First new');
  await say(zoe, 'Second new');
  await expect(list.getByLabel('2 unread in chat')).toBeVisible();
  await screenshot(list, 'chat-unread-weekend');

  await page.getByRole('tab', { name: 'Chat, 2 unread' }).click();
  await expect(page.getByText('New messages')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Chat', exact: true })).toBeVisible();
  await expect(list.getByLabel('unread in chat')).toBeHidden();

  await page.getByRole('tab', { name: 'Itinerary' }).click();
  for (let number = 1; number <= 30; number++) await say(zoe, `Message ${number}`);
  await page.getByRole('tab', { name: 'Chat, 30 unread' }).click();
  await expect(list.getByLabel(/^1\d unread in chat/)).toBeVisible();
  await expect(numbered(page, 1)).toBeInViewport();
});

test('a chat that was drawn ahead reads nothing, and opens at the first unread', async ({
  server,
  party,
  device,
}) => {
  const { ilka, zoe, soren, weekendId, say } = party;
  await fillThread(server, weekendId, [zoe.id, soren.id], 80);
  await ilka.post(`${party.base}/chat/read`, { seq: 40 });
  const page = await device.signIn(ilka, `${party.base}/itinerary`);
  await page.waitForFunction(() =>
    performance.getEntries().some(({ name }) => name.includes('laterScreens')),
  );
  await say(zoe, 'Message 81');
  const tab = page.getByRole('tab', { name: 'Chat, 41 unread' });
  await tab.waitFor();
  await page.evaluate(() => new Promise((idle) => requestIdleCallback(idle)));
  await expect(page.getByTestId('message')).toHaveCount(0);
  expect(await party.unread(ilka)).toBe(41);

  await tab.click();
  await expect(page.getByText('New messages')).toBeInViewport();
  await expect(numbered(page, 41)).toBeInViewport();
});

test('a drawer keeps the focus, Escape closes only the top one, and the focus goes back', async ({
  party,
  device,
}) => {
  await party.say(party.ilka, 'Wrong chat');
  const page = await device.signIn(party.ilka, chatOf(party));
  await bubble(page, 'Wrong chat').press('Enter');
  await expect(button(page, 'Close')).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await expect(button(page, 'Delete for everyone')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(button(page, 'Cancel')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Delete for everyone')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Close')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(bubble(page, 'Wrong chat')).toBeFocused();
});

test('a long thread opens at the first unread, loads older pages in place, and jumps', async ({
  server,
  party,
  device,
}) => {
  const { ilka, zoe, soren, weekendId, say } = party;
  await fillThread(server, weekendId, [zoe.id, soren.id], 600);
  await ilka.post(`${party.base}/chat/read`, { seq: 560 });
  const page = await device.signIn(ilka, chatOf(party));
  await expect(page.getByText('New messages')).toBeInViewport();
  await screenshot(page, 'chat-unread');
  await button(page, /^Jump to the latest, \d+ new/).click();
  await expect(numbered(page, 600)).toBeInViewport();
  await expect.poll(() => party.unread(ilka)).toBe(0);
  await say(zoe, 'Message 601');
  await expect(numbered(page, 601)).toBeInViewport();
  await expect.poll(() => party.unread(ilka)).toBe(0);

  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await device.context.route(/messages\?before=511/, (route) => held.then(() => route.continue()));
  await page.getByRole('log').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(page.getByText('Loading earlier messages')).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass({ timeout: 20_000 });
  await page.mouse.wheel(0, -3000);
  await page.waitForTimeout(300);
  const top = async () => (await numbered(page, 515).boundingBox())?.y ?? NaN;
  const before = await top();
  release();
  await expect(numbered(page, 511)).toBeAttached();
  await expect.poll(async () => Math.abs((await top()) - before)).toBeLessThan(3);
  await say(zoe, 'Message 602');
  await expect(button(page, 'Jump to the latest, 1 new')).toBeVisible();
  expect(Math.abs((await top()) - before)).toBeLessThan(3);

  await button(page, 'Search the chat').click();
  await page.getByLabel('Search messages').fill('message 123');
  await expect(button(page, /Message 123/)).toBeVisible();
  await screenshot(page, 'chat-search');
  await button(page, /Message 123/).click();
  await expect(numbered(page, 123)).toBeInViewport();
  await button(page, /^Jump to the latest/).click();
  await expect(numbered(page, 602)).toBeInViewport();
});

test('at a desk, a backlog opens at its start, Enter sends, and a burst is followed', async ({
  server,
  party,
  newDevice,
}) => {
  const { ilka, zoe, soren, weekendId } = party;
  await fillThread(server, weekendId, [zoe.id, soren.id], 500);
  const page = await (await newDevice(LAPTOP)).signIn(ilka, chatOf(party));
  await expect(numbered(page, 300)).toBeAttached();
  await expect(numbered(page, 302)).toBeInViewport();

  await composer(page).pressSequentially('Two');
  await composer(page).press('Shift+Enter');
  await composer(page).pressSequentially('lines');
  expect((await composer(page).boundingBox())?.height).toBeGreaterThan(60);
  await composer(page).press('Enter');
  await expect(bubble(page, /Two\nlines/)).toBeInViewport();
  await Promise.all(Array.from({ length: 40 }, (_, n) => party.say(zoe, `Burst ${'of words '.repeat(n)}`)));
  await party.say(soren, 'The last word');
  await expect(bubble(page, 'The last word')).toBeInViewport();
  await expect.poll(() => party.unread(ilka)).toBe(0);
});

test('reply, mention, delete and mute', async ({ party, device, newDevice }) => {
  const { ilka, zoe, soren, mara, say } = party;
  await say(soren, 'Landed. Bags are slow, as ever.');
  await say(soren, 'Who has the van keys?');
  await say(mara.actingAs(ilka.id), 'Ilka is through passport control', { waitedMs: 1_500_000 });
  const page = await device.signIn(ilka, chatOf(party));
  const other = await (await newDevice(SMALL_PHONE)).signIn(zoe, chatOf(party));
  await expect(page.getByText('Mara Lind for Ilka Varga')).toBeVisible();
  await expect(page.getByText(/^Written .*, sent /)).toBeVisible();

  await bubble(page, 'van keys').click();
  await expect(button(page, 'Delete for everyone')).toBeHidden();
  await button(page, 'Reply').click();
  await composer(page).pressSequentially('@fer');
  await expect(button(page, 'Mention Zoë Ferrán')).toBeVisible();
  await screenshot(page, 'chat-composing');
  await button(page, 'Mention Zoë Ferrán').click();
  await composer(page).pressSequentially('has them');
  await button(page, 'Send').click();
  await expect(bubble(other, '@Zoë Ferrán has them')).toContainText('Who has the van keys?');
  await say(zoe, 'Car park P3, level 2. @Ilka call me on +44 7700 900123');
  await expect(bubble(page, 'Car park P3')).toBeInViewport();
  await screenshot(page, 'chat-thread');
  await screenshot(other, 'chat-small');
  await expectAccessible(page);

  await bubble(page, 'has them').click();
  await expect(button(page, 'Copy text')).toBeInViewport();
  await screenshot(page, 'chat-actions');
  await button(page, 'Delete for everyone').click();
  await button(page, 'Delete').click();
  await expect(other.getByText('Message deleted')).toBeVisible();
  await expect(bubble(other, 'has them')).toBeHidden();
  await button(page, 'Mute this chat').click();
  await expect(button(page, 'Unmute this chat')).toBeVisible();
});

test("an announcement to one item's people stays pinned, with a card that follows the plan", async ({
  party,
  device,
  newDevice,
}) => {
  const { office, ilka, soren, bus, say } = party;
  const page = await device.signIn(ilka, chatOf(party));
  const outsider = await (await newDevice()).signIn(soren, chatOf(party));
  const desk = await (await newDevice(LAPTOP)).signIn(office, chatOf(party));
  await button(desk, 'New announcement').click();
  await desk
    .getByRole('textbox', { name: 'Announcement' })
    .fill('The bus waits at the side door. Bring your pass.');
  await desk.getByRole('radio', { name: 'People on an item' }).click();
  await button(desk, 'Announce').click();
  await expect(desk.getByText('Choose the item.')).toBeVisible();
  await screenshot(desk, 'chat-announce');
  await button(desk, /Early bus/).click();
  await button(desk, 'Announce').click();
  await expect(page.getByTestId('item-card')).toContainText('Fri 06:40');

  const { plan }: { plan: Plan } = await office.get(`${party.base}/plan`);
  const items = plan.items.map((item) =>
    item.id === bus.id ? { ...item, start: momentMinutesLater(item.start, -30) } : item,
  );
  const operations = operationsBetween(plan, { ...plan, items });
  await office.post(`${party.base}/draft`, { id: randomUUID(), summary: 'Moved Early bus', operations });
  await office.post(`${party.base}/draft/publish`, { id: randomUUID(), postToChat: true });
  await expect(page.getByTestId('item-card')).toContainText('Fri 06:10');
  await expect(bubble(page, 'Early bus now 06:10, was 06:40')).toBeVisible();
  await say(soren, 'Anyone for dinner?');
  await expect(outsider.getByTestId('message')).toHaveText(['Anyone for dinner?']);
  await expect(page.getByTestId('pinned')).toContainText('side door');
  await screenshot(page, 'chat-announcement');
  await expectAccessible(page);

  await page.getByTestId('pinned').getByRole('button', { name: 'Read' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Got it' }).click();
  await expect(page.getByTestId('pinned')).toBeHidden();
  await button(desk, '1 of 2 confirmed').click();
  await button(desk, 'Remind 1 person').click();
  await expect(desk.getByTestId('unreached')).toContainText('Notifications not set up');
  await screenshot(desk, 'chat-receipts');
  await expectAccessible(desk);
});

test('questions about an item and a room, one with a photo, wait offline and then stand in Needs you', async ({
  party,
  device,
  newDevice,
}) => {
  const { office, ilka, zoe } = party;
  const stay = {
    hotelName: 'Mill House',
    hotelAddress: '1 Mill Lane',
    checkIn: '2027-07-01',
    checkOut: '2027-07-04',
  };
  await office.post(`${party.base}/rooms`, { ...stay, roomNumber: '214', occupantIds: [ilka.id] });
  const page = await device.signIn(ilka, chatOf(party));
  await expect(page.getByText('No messages yet')).toBeVisible();
  await device.goOffline();
  await page.getByRole('tab', { name: 'Itinerary' }).click();
  await button(page, /Early bus/)
    .last()
    .click();
  await expect(button(page, 'Ask the office')).toBeInViewport();
  await screenshot(page, 'chat-ask-item');
  await button(page, 'Ask the office').click();
  await expect(page.getByText('Only you, your managers and the office read this.')).toBeVisible();
  await write(page, 'Can I take a later one?');
  await page.getByRole('tab', { name: 'Room' }).click();
  await button(page, 'Ask the office').click();
  await composer(page).fill('The ceiling leaks');
  await screenshot(page, 'chat-asking');
  await button(page, 'Add a photo').click();
  await photograph(page);
  await screenshot(page, 'chat-photo');
  await button(page, 'Send photo').click();
  await expect(page.getByText('Pending')).toHaveCount(2);
  await device.restart();
  await expect(page.getByRole('checkbox', { name: 'Ask the office' })).toBeChecked();
  await expect(page.getByTestId('waiting-message').getByAltText('Photo')).toBeVisible();
  await device.goOnline();
  await expect(page.getByText('Waiting for the office')).toHaveCount(2);
  expect((await party.thread(zoe)).map(({ kind }) => kind)).toEqual(['hidden', 'hidden']);

  const desk = await (await newDevice(LAPTOP)).signIn(office, '/office');
  await expect(desk.getByText(/asks about Mill House, room 214, .*Photo: The ceiling leaks/)).toBeVisible();
  await desk.getByText(/Ilka Varga asks about Early bus, .*06:40/).click();
  await expect(bubble(desk, 'ceiling').getByAltText('Photo')).toBeVisible();
  await expect(desk.getByText('Private reply to Ilka Varga')).toBeVisible();
  await screenshot(desk, 'chat-answering');
  await write(desk, 'Yes, the 08:00');
  await expect(button(desk, 'Mark done')).toHaveCount(1);
  expect((await party.thread(zoe)).map(({ kind }) => kind)).toEqual(['hidden', 'hidden', 'hidden']);
  await button(desk, 'Cancel the reply').click();
  await expect(desk.getByText(/^Everyone reads this/)).toBeVisible();
  await screenshot(desk, 'chat-question-waits');
  await button(desk, 'Answer').click();
  await expect(desk.getByText('Private reply to Ilka Varga')).toBeVisible();
  await button(desk, 'Mark done').click();
  await expect(page.getByText('Answered', { exact: true })).toBeVisible();
  await expect(page.getByText('Marked done')).toBeVisible();
  await screenshot(page, 'chat-answered');
  await expectAccessible(page);

  await button(page, /^Open the photo/).click();
  await expect(page.getByAltText('Photo from Ilka Varga')).toBeVisible();
  await office.delete(`${party.base}/messages/2`);
  for (const reader of [page, desk]) await expect(reader.getByAltText(/^Photo/)).toHaveCount(0);
});

test('a double tap confirms one, outsiders are not offered, search pages, and deleted words go', async ({
  server,
  party,
  device,
}) => {
  const { office, ilka, zoe, soren, bus, weekendId, say } = party;
  await fillThread(server, weekendId, [zoe.id, soren.id], 140);
  await ilka.post(`${party.base}/chat/read`, { seq: 140 });
  await say(office, 'Bring your pass', { announcement: {} });
  await say(office, 'Use the side door', { announcement: { to: { kind: 'item', id: bus.id } } });
  const page = await device.signIn(ilka, chatOf(party));
  const pinned = page.getByTestId('pinned');
  await pinned.getByRole('button', { name: 'Got it' }).dblclick({ delay: 100 });
  await expect(pinned).toContainText('Bring your pass');
  await expect.poll(async () => (await ilka.get(chatOf(party))).pinned).toMatchObject([{ seq: 141 }]);

  await bubble(page, 'side door').click();
  await button(page, 'Reply').click();
  await composer(page).fill('@');
  await expect(button(page, 'Mention Zoë Ferrán')).toBeVisible();
  await expect(button(page, 'Mention Søren Kjærby')).toHaveCount(0);
  await office.delete(`${party.base}/messages/142`);
  await expect(page.getByText('side door')).toHaveCount(0);
  await expect(page.getByText(/^Reply to .*, only to Early bus/)).toBeVisible();

  await button(page, 'Search the chat').click();
  await page.getByLabel('Search messages').fill('message');
  await expect(page.getByText('The newest 100 matches')).toBeVisible();
  await screenshot(page, 'chat-search-more');
  await button(page, 'Load more').click();
  await expect(page.getByText('140 matches')).toBeVisible();
  await office.delete(`${party.base}/messages/140`);
  await expect(page.getByText('139 matches')).toBeVisible();
  await expect(page.getByText('Message 140')).toHaveCount(0);
});
