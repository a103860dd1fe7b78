import { randomUUID } from 'node:crypto';
import { dialLink } from '@crew-travel/contract/text/phone';
import { afterAll, beforeAll, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { sendSheet } from '../../testing/sheets';
import { startTestServer } from '../../testing/testServer';
import { newMember, newOffice, newWeekend } from '../../testing/testTeam';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.discard());

async function team() {
  const office = await newOffice(server);
  const domain = `${randomUUID()}.example`;
  const list = [
    'Name,Email,Groups,Phone,Role',
    `Ilka Varga,ilka@${domain},Mechanics,+44 7700 900101,Crew`,
    `Tom Berg,tom@${domain},Guests,,Crew`,
  ].join('\n');
  const send = async (sheet, choices?) =>
    (await sendSheet(office, '/people/import?apply=true', sheet, choices)).body;
  const person = async (name) =>
    (await office.get('/people')).find(({ displayName }) => displayName.startsWith(name));
  await send(list);
  return { office, domain, list, send, person };
}

test('the same staff list again undoes nothing, and an edited one applies only its edits', async () => {
  const { office, domain, list, send, person } = await team();
  const [ilka, tom] = [await person('Ilka'), await person('Tom')];
  await office.patch(`/people/${ilka.id}`, {
    groups: ['Car 7'],
    phone: '+44 7700 900999',
    email: `iv@${domain}`,
  });
  await office.patch(`/people/${tom.id}`, { role: 'manager', representedUserIds: [ilka.id] });
  const before = await office.get('/people');
  expect((await send(list)).counts).toMatchObject({ new: 0, changed: 0, unchanged: 2 });
  expect(await office.get('/people')).toEqual(before);

  await send(list.replace('Guests', 'Partners'));
  expect(await person('Tom')).toMatchObject({ groups: ['Partners'], representedUserIds: [ilka.id] });
  expect((await send(list.replace('900101', '900102'))).message).toMatch(
    /Phone was changed in the app, and in the sheet too/,
  );

  await send(list.replace(/Crew$/, 'Manager'));
  const { losses } = await send(list);
  expect([losses[0].message, (await person('Tom')).role]).toEqual([
    'Tom Berg stops being a manager',
    'manager',
  ]);
  await send(list, { remove: [losses[0].id] });
  expect((await person('Tom')).role).toBe('crew');
});

test.each([
  '+44 7700 900123 / +44 7700 900456',
  '+44 7700 900123\n+44 7700 900456',
  '0044 (0)7700 900123',
  '\u202a+44\u00a07700\u2011900123\u202c',
])('%j dials rightly from a staff list, a plan and a form', async (phone) => {
  const { office, domain, send, person } = await team();
  const weekend = await newWeekend(office, { dutyPhone: phone });
  await send(`Nia Holt\tnia@${domain}\t"${phone}"`);
  await sendSheet(
    office,
    `/weekends/${weekend.id}/import/itinerary?apply=true`,
    `Date,Start,Title,Driver phone\n2 Jul,07:00,Van,"${phone}"`,
  );
  const [{ driverPhone }] = await office.get(`/weekends/${weekend.id}/itinerary`);
  const stored = [(await person('Nia')).phone, driverPhone, weekend.dutyPhone];
  expect(stored.map(dialLink)).toEqual(Array(3).fill('tel:+447700900123'));
});

test('an answer holds for the whole team, and one sheet in two drafts is published once', async () => {
  const { office } = await team();
  const colleague = await newMember(office, 'Noor Haddad', { role: 'coordinator' });
  const base = `/weekends/${(await newWeekend(office)).id}`;
  const sheet =
    'Name,Date,Flight,From,Dep,Hotel,Check-out\nBERG/THOMASMR,1 Jul,BA389,BRU,09:00,Copse Lodge,5 Jul';
  const draft = (author, answers?) =>
    sendSheet(author, `${base}/import/itinerary?apply=true`, sheet, { into: 'draft', answers });
  const [{ key, choices }] = (await draft(office)).body.questions;
  await draft(office, { [key]: choices[0].value });
  expect((await draft(colleague)).body.counts.new).toBe(2);
  for (const author of [office, colleague]) await author.post(`${base}/draft/publish`, { id: randomUUID() });
  const { items, hotels, rooms } = (await office.get(`${base}/plan`)).plan;
  expect([items.length, hotels.length, rooms.length]).toEqual([1, 1, 1]);
  expect((await draft(colleague)).body.counts).toMatchObject({ new: 0, changed: 0 });
});

test('a workbook with a row for each person, under merged headings, goes in, out and in again', async () => {
  const { office } = await team();
  const base = `/weekends/${(await newWeekend(office)).id}`;
  const send = async (sheet) => (await sendSheet(office, `${base}/import/itinerary?apply=true`, sheet)).body;
  const over = (value) => [{ value, columnSpan: 5 }, null, null, null, null];
  const leg = ['Date', 'Flight', 'From', 'To', 'Dep'];
  const flight = (day, ...cells) => [
    { value: day, format: 'd mmm yyyy' },
    ...cells,
    { value: 0.375, format: 'hh:mm' },
  ];
  await send(
    await writeWorkbook([
      [{ value: 'Name', rowSpan: 2 }, ...over('Outbound'), ...over('Return'), { value: 'Hotel', rowSpan: 2 }],
      [null, ...leg, ...leg, null],
      [
        'Tom Berg',
        ...flight(46569, 'BA389', 'BRU', 'LHR'),
        ...flight(46573, 'BA392', 'LHR', 'BRU'),
        'Copse Lodge',
      ],
    ]).toBuffer(),
  );
  const exported = async (format) =>
    (await office.send('GET', `${base}/export/itinerary?shape=people&format=${format}`)).bytes;
  expect(String(await exported('csv'))).toContain(
    'Tom Berg,Guests,2027-07-01,BA389,BRU-LHR,09:00,,,,2027-07-05,BA392,LHR-BRU,09:00,,,,Copse Lodge,,,,2027-07-01,2027-07-05',
  );
  expect((await send(await exported('xlsx'))).counts).toMatchObject({ new: 0, changed: 0, unchanged: 3 });
});
