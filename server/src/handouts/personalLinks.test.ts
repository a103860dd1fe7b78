import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { paperWeekend, wordsOn } from '../../testing/paperWeekend';
import { startTestServer } from '../../testing/testServer';
import { editPlan, newOffice } from '../../testing/testTeam';
import { hashOfToken } from '../access/tokens';

let server;
const logged: string[] = [];
beforeAll(async () => {
  server = await startTestServer({ LOG_LEVEL: 'debug' }, { logTo: { write: (line) => logged.push(line) } });
});
beforeEach(() => server.setTime('2027-06-30T10:00:00Z'));
afterAll(() => server.discard());

async function linked() {
  const office = await newOffice(server);
  const world = await paperWeekend(office);
  const path = `${world.base}/people/${world.gus.id}`;
  const { url, expiresAt } = await office.post(`${path}/link`);
  const page = async () => (await fetch(url)).text();
  const gotIt = async (shown: string) => {
    const fields = [...shown.matchAll(/name="(\w+)" value="([^"]*)"/g)].map(([, name, value]) => [
      name,
      value,
    ]);
    return wordsOn(await (await fetch(url, { method: 'POST', body: new URLSearchParams(fields) })).text());
  };
  const holder = async () =>
    (await office.get(`${world.base}/receipts`)).find(({ userId }) => userId === world.gus.id);
  const edit = (item, change) => office.patch(`${world.base}/itinerary/${item.id}`, change);
  return { ...world, office, path, url, expiresAt, page, gotIt, holder, edit };
}

test('the page is their plan in plain HTML, with nothing private; the text has their references', async () => {
  const { office, path, url, add, ada, page, gotIt, edit, flight, gus } = await linked();
  await gotIt(await page());
  await add({ title: 'Physio, Zimmer 815 <script>alert(1)</script>', location: 'Show zm4r8t or HZ559017' });
  await add({ title: 'Gearbox rebuild', assigneeIds: [ada.id] });
  await edit(flight, {
    tickets: [
      flight.tickets.find(({ userId }) => userId === ada.id),
      { userId: gus.id, seat: '31K', bookingRef: 'NEW123' },
    ],
  });

  const answer = await fetch(url);
  const html = await answer.text();
  expect(Object.fromEntries(answer.headers)).toMatchObject({
    'content-type': 'text/html; charset=utf-8',
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'x-robots-tag': 'noindex, nofollow',
  });
  expect(html).not.toMatch(/<script|815|QX7K2P|NEW123|ZM4R8T|HZ559017|31K|ZZ99|Brandt|Paolo|Gearbox/i);
  for (const words of [
    'Thursday 1 July 08:00 UTC+1 London to Milan BA562 · LHR to LIN · Terminal 5 At the airport by 06:00 · Lands 11:00 (UTC+2)',
    'Lobby call Garage 14',
    'Physio, Zimmer … &lt;script&gt;',
    'You drive Car 1 · GK 402 TP',
    'London to Milan: a detail that this page leaves out has changed',
  ])
    expect(wordsOn(html)).toContain(words);

  const { text, linkMadeAt } = await office.get(`${path}/handout`);
  expect(linkMadeAt).toMatch(/^2027-06-30T10:/);
  expect(text).toMatch(
    /^Gus Guest: Italian round[^]*Seat 31K · Ref NEW123[^]*Room 815[^]*Door code ZZ99[^]*Plan version \d/,
  );
  expect(text).not.toMatch(/22B|Gearbox/);
});

test('its token is no session, is kept only as a hash, and is never logged', async () => {
  const { url, page, gotIt, gus } = await linked();
  const token = url.split('/').at(-1);
  await gotIt(await page());
  await fetch(`${url}x`);
  expect(
    (await server.nobody.send('GET', '/me', undefined, { authorization: `Bearer ${token}` })).status,
  ).toBe(401);
  const rows = await server.services.db.selectFrom('personalLinks').selectAll().execute();
  expect(rows).toContainEqual(expect.objectContaining({ userId: gus.id, tokenHash: hashOfToken(token) }));
  expect(logged.join()).toContain('/api/itinerary/:token');
  expect(logged.join() + JSON.stringify(rows)).not.toContain(token);
});

test('it shows the times now expected, and never a draft', async () => {
  const { office, base, weekend, flight, page } = await linked();
  await office.put(`${base}/itinerary/${flight.id}/flight-status`, {
    status: 'delayed',
    departureEstimated: '2027-07-01T10:00',
  });
  await editPlan(office, weekend.id, (plan) => ({ ...plan, items: [] }), 'draft');
  expect(wordsOn(await page())).toMatch(
    /Next up · Thursday 1 July 10:00.*10:00 UTC\+1 planned 08:00 London to Milan Delayed.*Lands 13:00.*13:45 planned 11:45 Coach/,
  );
});

test('only Got it acknowledges, and only what that page showed', async () => {
  const { office, base, gus, call, page, gotIt, holder, edit } = await linked();
  const first = await page();
  expect(await holder()).toMatchObject({ state: 'notOnPhone', reach: { ways: ['link'], obstacle: 'noApp' } });
  const { unreached } = await office.post(`${base}/receipts/remind`, { userIds: [gus.id] });
  expect(unreached).toMatchObject([
    { obstacle: 'noApp', text: expect.stringMatching(/Open the link .* Got it/) },
  ]);

  expect(await gotIt(first.replace(/(name="epoch" value=")/, '$1before-a-restore'))).toContain(
    'Read your plan',
  );
  await edit(call, { startAt: '2027-07-02T06:10' });
  expect(await gotIt(first)).toContain('Your plan has changed Lobby call now 06:10, was 06:40');
  expect(await holder()).toMatchObject({ state: 'notOnPhone', changeCount: 1 });
  expect(await gotIt(await page())).toContain('knows that you have this plan');
  await gotIt(first);
  expect(await holder()).toMatchObject({ state: 'acknowledged', changeCount: 0 });
});

test('the ready-written text leads with the gravest change, and has them all where there is nowhere to look', async () => {
  const { office, base, gus, ada, call, coach, flight, add, page, gotIt, edit } = await linked();
  await gotIt(await page());
  await edit(flight, { terminal: '3' });
  await edit(coach, { location: 'Door 4' });
  await add({ title: 'Dinner', startAt: '2027-07-01T20:00' });
  await office.delete(`${base}/itinerary/${call.id}`);
  const textTo = async ({ id }) =>
    (await office.post(`${base}/receipts/remind`, { userIds: [id] })).unreached[0].text;
  expect(await textTo(gus)).toMatch(
    /changed\.\nCancelled: Lobby call.*\n.+\n.+\nAnd 1 more change on your page/,
  );
  const whole = await textTo(ada);
  for (const title of ['London to Milan', 'Coach to the hotel', 'Dinner', 'Hotel del Parco'])
    expect(whole).toContain(title);
  expect(whole).not.toContain('more change');
});

test('someone taken off the weekend reads the cancellations', async () => {
  const { office, base, page } = await linked();
  await office.delete(base);
  expect(wordsOn(await page())).toMatch(/Cancelled: London to Milan.*Nothing is planned/);
});

test('it ends when replaced or revoked, on deactivation, and a week after their last item', async () => {
  const { office, path, url, expiresAt, gus, add, holder } = await linked();
  const statusOf = async (address) => (await fetch(address)).status;
  const another = async () => (await office.post(`${path}/link`)).url;
  const second = await another();
  expect([await statusOf(url), await statusOf(second)]).toEqual([404, 200]);
  await office.delete(`${path}/link`);
  expect(wordsOn(await (await fetch(second)).text())).toContain('This link has ended');
  expect(await holder()).toMatchObject({ state: 'notSignedIn', reach: { ways: [] } });

  const third = await another();
  await office.post(`/people/${gus.id}/deactivate`);
  expect((await office.send('POST', `${path}/link`)).status).toBe(409);
  await office.post(`/people/${gus.id}/reactivate`);
  expect(await statusOf(third)).toBe(404);

  const last = await another();
  const standing = async () => [
    await statusOf(last),
    (await holder()).reach.ways,
    (await office.get(`${path}/handout`)).linkMadeAt !== null,
  ];
  expect(expiresAt).toBe('2027-07-12T09:00:00.000Z');
  await add({ startAt: '2027-07-06T12:00' });
  server.setTime('2027-07-13T09:50:00Z');
  expect(await standing()).toEqual([200, ['link'], true]);
  server.setTime('2027-07-13T10:00:00Z');
  expect(await standing()).toEqual([410, [], false]);
});
