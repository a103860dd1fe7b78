import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { sendSheet } from '../../testing/sheets';
import { startTestServer } from '../../testing/testServer';
import { acceptInvite, editPlan, newItem, newOffice, newWeekend } from '../../testing/testTeam';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.discard());

const TEAM = {
  'Ilka Varga': 'Mechanics',
  'Imre Varga': 'Mechanics',
  'Zoë Ferrán': 'Engineers',
  'Łucja Wróbelska': 'Engineers',
};
const lines = (...rows) => rows.join('\n');
const calls = (...rows) => lines('Date,Start,Title,People,Note', ...rows.map((row) => `2027-07-02,${row}`));
const workbook = (rows) => writeWorkbook(rows).toBuffer();

async function desk(details) {
  const office = await newOffice(server);
  const weekend = await newWeekend(office, details);
  const base = `/weekends/${weekend.id}`;
  const roster = lines(
    'Name,Email,Groups',
    ...Object.entries(TEAM).map(([name, group]) => `${name},${randomUUID()}@team.example,${group}`),
  );
  await sendSheet(office, '/people/import?apply=true', roster);
  const people = await office.get('/people');
  const nameOf = (id) => people.find((person) => person.id === id).displayName.split(' ')[0];
  const plan = async () => (await office.get(`${base}/plan`)).plan;
  const listed = () => office.get(`${base}/itinerary`);
  const send = (sheet, choices, kind = 'itinerary') =>
    sendSheet(office, `${base}/import/${kind}?apply=true`, sheet, choices);
  const apply = async (...sent) => {
    const answer = await send(...sent);
    expect(answer.status, answer.body.message).toBe(200);
    return answer.body;
  };
  return {
    ...{ office, weekend, base, people, roster, plan, send, apply },
    preview: async (sheet, choices, kind = 'itinerary') =>
      (await sendSheet(office, `${base}/import/${kind}`, sheet, choices)).body,
    download: async (path) => (await office.send('GET', `${base}/export/${path}`)).bytes,
    edit: async (change) => office.patch(`${base}/itinerary/${(await listed())[0].id}`, change),
    undo: (change) => office.post(`${base}/changes/${change.id}/undo`, { id: randomUUID() }),
    items: async () =>
      (await listed()).map(({ startAt, endAt, title, assigneeIds, note }) =>
        [startAt.slice(5, 16), endAt?.slice(5, 16), title, assigneeIds.map(nameOf).sort().join('+'), note]
          .filter(Boolean)
          .join(' '),
      ),
    rooms: async () =>
      (await plan()).rooms
        .sort((a, b) => a.position - b.position)
        .map(({ roomNumber, confirmation, occupants }) =>
          [
            roomNumber ?? '?',
            confirmation,
            ...occupants.map((own) => `${nameOf(own.userId)}>${own.checkOut.slice(8)}`).sort(),
          ]
            .filter(Boolean)
            .join(' '),
        ),
  };
}

describe('reading a plan', () => {
  const clean = lines(
    'Date,Start,End,Type,Title,Flight,From,To,People',
    '2027-07-01,09:00,08:55,flight,Out,BA389,BRU,LHR,Engineers',
    '2027-07-02,06:20,,call time,Lobby,,,,Mechanics except Imre Varga',
    '2027-07-04,19:00,01:00,other,Pack down,,,,Imre Varga; Zoë Ferrán',
    '2027-07-05,21:35,17:40,flight,On,BA11,LHR,SIN,Ilka Varga',
  );
  const saved = [
    '\ufeffMovements;;;',
    ';;;',
    'DATE;Time;End Time;TYPE;What;Flight no.;From;To;Who',
    '01/07/2027;9:00;8:55;Flight;Out ;BA 0389;bru;lhr;FERRAN/ZOE MS, WROBELSKA/LUCJA MS',
    '02/07/2027;06.20;;Call Time;Lobby;;;;Varga, Ilka',
    '04/07/2027;7:00 pm;1:00 am;Other;Pack down;;;;Varga, Imre, Ferrán, Zoë',
    '-----;;;',
    '05/07/2027;2135;1740 +1;Flight;On;ba011;LHR;SIN;Varga Ilka',
  ].join('\r\n');

  test('a sheet as people save it says the same as a clean one', async () => {
    const { apply, items } = await desk();
    await apply(clean);
    expect(await items()).toEqual([
      '07-01T07:00 07-01T07:55 Out Zoë+Łucja',
      '07-02T05:20 Lobby Ilka',
      '07-04T18:00 07-05T00:00 Pack down Imre+Zoë',
      '07-05T20:35 07-06T09:40 On Ilka',
    ]);
    expect(await apply(saved)).toMatchObject({ counts: { unchanged: 4 }, change: { operationCount: 0 } });
  });

  test('a workbook’s date, time and merged cells', async () => {
    const { apply, items } = await desk();
    const time = (value) => ({ value, format: 'hh:mm' });
    await apply(
      await workbook([
        ['Date', 'Start', 'Title'],
        [{ value: 46570, format: 'd mmm yyyy', rowSpan: 2 }, time(0.263888888888888), 'Lobby'],
        [null, time(0.5), 'Lunch'],
      ]),
    );
    expect(await items()).toEqual(['07-02T05:20 Lobby', '07-02T11:00 Lunch']);
  });

  test.each([
    [
      ['02/07/2027', '13/07/2027'],
      ['07-02', '07-13'],
    ],
    [
      ['7/2/27', '7/3/27'],
      ['07-02', '07-03'],
    ],
    [
      ['Fri 2nd July', '3 juillet 2027', '46572'],
      ['07-02', '07-03', '07-04'],
    ],
  ])('dates %j', async (dates, days) => {
    const { apply, items } = await desk();
    await apply(lines('Date,Start,Title', ...dates.map((date) => `${date},12:00,Call`)));
    expect((await items()).map((item) => item.slice(0, 5))).toEqual(days);
  });

  test.each([
    ['2027-07-02,06:20,Call,VARGA/I', 'D3', /Who is/],
    ['2027-07-02,06:20,Call,Nia Holt', 'D3', /no name, email or group/],
    ['2027-07-02,06:20,Call,#N/A', 'D3', /#N\/A/],
    ['2027-06-31,06:20,Call', 'A3', /not a real date/],
    ['Mon 2 Jul 2027,06:20,Call', 'A3', /not a real date/],
    ['03/11/2027,06:20,Call', 'A3', /Which date/],
    ['2027-03-28,01:30,Call', 'B3', /clocks go forward/],
    ['2027-10-31,01:30,Call', 'B3', /happens twice/],
    ['2027-07-02,6.2,Call', 'B3', /not a time/],
    ['2027-07-02,10:00-09:00,Call', 'B3', /23 hours/],
  ])('%s is asked about, and nothing is applied', async (row, cell, message) => {
    const { send, items } = await desk();
    const { status, body } = await send(lines('Date,Start,Title,People', '2027-07-02,05:00,Fine', row));
    expect(status).toBe(422);
    expect(body.questions).toMatchObject([{ row: 3, cell, message: expect.stringMatching(message) }]);
    expect(await items()).toEqual([]);
  });

  test('an agent’s row for each passenger makes one flight', async () => {
    const { apply, plan } = await desk();
    await apply(
      lines(
        'Date,Time,Flight,Passenger,Seat',
        '1 Jul,0900,BA389,Ilka Varga,12A',
        '1 Jul,0900,BA389,Imre Varga,12B',
      ),
    );
    expect((await plan()).items.map(({ tickets }) => tickets.map(({ seat }) => seat).sort())).toEqual([
      ['12A', '12B'],
    ]);
  });

  test('files past a limit, or of the wrong kind, are refused with the cause', async () => {
    const { send } = await desk();
    const parts = unzipSync(await workbook([['Date']]));
    const withTab = (bytes) => zipSync({ ...parts, 'xl/worksheets/sheet1.xml': bytes }, { level: 1 });
    for (const [sheet, status, message] of [
      [Buffer.alloc(5 * 2 ** 20 + 1, 'a'), 413, /5 MB/],
      [calls() + '\n2027-07-02,06:20,Call'.repeat(20_001), 413, /20,000 rows/],
      [withTab(new Uint8Array(51 * 2 ** 20)), 413, /50 MB/],
      [
        withTab(strToU8('<sheetData><row r="9"><c r="XFD9"><v>1</v></c></row></sheetData>')),
        413,
        /200 columns/,
      ],
      [Buffer.from(calls('06:20,Zoë'), 'latin1'), 415, /CSV UTF-8/],
      [withTab(strToU8('')).subarray(0, 300), 400, /damaged/],
      [calls('06:20,"Call'), 400, /Row 2 has a quotation mark/],
      ['', 400, /empty/],
    ]) {
      expect(await send(sheet)).toMatchObject({ status, body: { message: expect.stringMatching(message) } });
    }
  });
});

describe('importing again', () => {
  test('changed rows update, and rows that are gone are only offered', async () => {
    const { office, weekend, apply, items } = await desk();
    await newItem(office, weekend.id, { title: 'By hand', startAt: '2027-07-02T23:00' });
    await apply(calls('06:20,Lobby', '13:00,Lunch'));
    const { counts, rows } = await apply(calls('06:40,Lobby'));
    expect(counts).toMatchObject({ new: 0, changed: 1, gone: 1 });
    expect(await items()).toHaveLength(3);
    await apply(calls('06:40,Lobby'), { remove: [rows.at(-1).id] });
    expect(await items()).toEqual(['07-02T05:40 Lobby', '07-02T22:00 By hand']);
  });

  test('a tie asks', async () => {
    const { apply, preview, items } = await desk();
    await apply(calls('07:00,Van', '08:00,Van'));
    const [{ key, choices }] = (await preview(calls('07:30,Van'))).questions;
    await apply(calls('07:30,Van'), { answers: { [key]: choices[1].value } });
    expect(await items()).toEqual(['07-02T06:00 Van', '07-02T06:30 Van']);
  });

  test('an edit in the app is kept, and asks once if the sheet changed too', async () => {
    const { apply, preview, edit, items } = await desk();
    await apply(calls('06:20,Lobby,,Boots'));
    await edit({ startAt: '2027-07-03T07:00', title: 'Late lobby' });
    await apply(calls('06:20,Lobby,,Gloves'));
    const open = (await preview(calls('06:30,Lobby,,Gloves'))).questions.filter(({ answer }) => !answer);
    expect(open).toMatchObject([{ cell: 'B2' }]);
    await apply(calls('06:30,Lobby,,Gloves'), { answers: { [open[0].key]: 'app' } });
    await apply(calls('06:30,Lobby,,Gloves'));
    expect(await items()).toEqual(['07-03T06:00 Late lobby Gloves']);
  });

  test('an import counts only while it stands: through drafts, undo and its undo', async () => {
    const { office, base, apply, undo, edit, preview, items } = await desk();
    const later = calls('06:40,Lobby');
    await apply(calls('06:20,Lobby'));
    await apply(later, { into: 'draft' });
    expect(await items()).toEqual(['07-02T05:20 Lobby']);
    await office.delete(`${base}/draft`);
    await edit({ location: 'Bar' });
    expect((await apply(later, { into: 'draft' })).counts.changed).toBe(1);
    const undoing = await undo(await office.post(`${base}/draft/publish`, { id: randomUUID() }));
    expect((await preview(later)).counts.changed).toBe(1);
    await undo(undoing);
    await edit({ startAt: '2027-07-02T06:20' });
    expect((await apply(later)).counts.unchanged).toBe(1);
  });

  test('a preview that is out of date is refused, and a retry applies once', async () => {
    const { apply, send, preview, edit, items } = await desk();
    const choices = { id: 'once', digest: (await preview(calls('06:20,Lobby'))).digest };
    await apply(calls('06:20,Lobby'), choices);
    expect((await apply(calls('06:20,Lobby'), choices)).change.number).toBe(1);
    const { digest } = await preview(calls('06:40,Lobby'));
    await edit({ title: 'Bar' });
    expect((await send(calls('06:40,Lobby'), { digest })).status).toBe(409);
    expect(await items()).toEqual(['07-02T05:20 Bar']);
  });
});

describe('exports', () => {
  test.each(['csv', 'xlsx'])('%s imports into another weekend as the same plan', async (format) => {
    const { office, weekend, people, download, apply, plan } = await desk({
      timezone: 'Australia/Melbourne',
    });
    const words = fc.array(fc.constantFrom(...'=+-@\'",;é\n0A', '_x0041_', '👩‍🎨'), { maxLength: 6 });
    const notes = fc.sample(words, { seed: 7, numRuns: 25 }).map((letters) => letters.join(''));
    const [{ id: userId }] = people;
    for (const [index, note] of ['=SUM(A1)', '@all', ...notes].entries())
      await newItem(office, weekend.id, { title: `Call ${index}`, note });
    await newItem(office, weekend.id, { title: 'Twice', startAt: '2027-04-04T02:30+10:00' });
    await newItem(office, weekend.id, {
      title: 'Abroad',
      startZone: 'Asia/Kolkata',
      endAt: '2027-07-02T09:00',
    });
    const tickets = [{ userId, seat: '1A', bookingRef: '004410' }];
    await newItem(office, weekend.id, {
      type: 'flight',
      title: 'Back',
      from: 'HND',
      to: 'LAX',
      startAt: '2027-04-12T17:00',
      endAt: '2027-04-12T11:00',
      assigneeIds: [userId],
      tickets,
    });

    const sheet = await download(`itinerary?format=${format}`);
    if (format === 'csv') expect(String(sheet)).toContain(",'=SUM(A1),");
    expect((await apply(sheet)).change.operationCount).toBe(0);
    const other = await newWeekend(office, { timezone: 'Australia/Melbourne' });
    await sendSheet(office, `/weekends/${other.id}/import/itinerary?apply=true`, sheet);
    const byTitle = ({ items }) =>
      Object.fromEntries(items.map(({ id: _id, ...item }) => [item.title, item]));
    expect(byTitle((await office.get(`/weekends/${other.id}/plan`)).plan)).toEqual(byTitle(await plan()));
  });

  test('an old export applies its own edits and does not undo later ones', async () => {
    const { office, weekend, download, apply, edit, items } = await desk();
    await newItem(office, weekend.id);
    const sheet = String(await download('itinerary?format=csv'));
    await edit({ startAt: '2027-07-02T07:00' });
    await apply(sheet.replace('Lobby call', 'Muster'));
    expect(await items()).toEqual(['07-02T06:00 Muster']);
    await apply(sheet);
    expect(await items()).toEqual(['07-02T06:00 Lobby call']);
  });
});

describe('rooms', () => {
  const list = (...rows) =>
    lines(
      'Hotel,Check-in,Room,Guest,Check-out,Confirmation',
      ...rows.map((row) => `Copse Lodge,2027-07-01,${row}`),
    );
  const numbered = list(
    '0712,Imre Varga,5 Jul,12E345',
    '712,Zoë Ferrán,5 Jul,004410',
    '712,Łucja Wróbelska,3 Jul,004410',
    ',Ilka Varga,5 Jul,004411',
  );

  test('numbers stay text, guests keep their own nights, and the list reads back unchanged', async () => {
    const { apply, rooms, download } = await desk();
    await apply(numbered, {}, 'rooms');
    expect(await rooms()).toEqual(['0712 12E345 Imre>05', '712 004410 Zoë>05 Łucja>03', '? 004411 Ilka>05']);
    for (const sheet of [numbered, await download('rooms'), await download('rooms?format=csv')]) {
      expect((await apply(sheet, {}, 'rooms')).change.operationCount).toBe(0);
    }
  });

  test('a row of totals is no room, and a hotel called Total is one', async () => {
    const { apply, rooms } = await desk();
    await apply(
      `${list('712,Zoë Ferrán,5 Jul,')}\nTotal,2027-07-01,3,Ilka Varga,5 Jul,\nTotal:,,2,,,`,
      {},
      'rooms',
    );
    expect(await rooms()).toEqual(['712 Zoë>05', '3 Ilka>05']);
  });

  test('a reply numbers the guests’ own rooms, and can swap two numbers', async () => {
    const { apply, rooms } = await desk();
    await apply(list(',Mechanics,5 Jul', ',Engineers,5 Jul'), {}, 'rooms');
    await apply(
      await workbook([
        ['Name', 'Room no.'],
        ['VARGA/ILKA MS', { value: 712, format: '0000' }],
        ['Ferran, Zoe', '3-12'],
      ]),
      {},
      'rooms',
    );
    expect(await rooms()).toEqual(['0712 Ilka>05 Imre>05', '3-12 Zoë>05 Łucja>05']);
    await apply('Guest,Room\nIlka Varga,3-12\nZoe Ferran,0712', {}, 'rooms');
    expect(await rooms()).toEqual(['3-12 Ilka>05 Imre>05', '0712 Zoë>05 Łucja>05']);
  });

  test('a move in the app outlives the same sheet, and a move in the sheet is asked about', async () => {
    const { office, weekend, apply, send, rooms } = await desk();
    await apply(list('1,Ilka Varga,5 Jul', '2,Imre Varga,5 Jul'), {}, 'rooms');
    await editPlan(office, weekend.id, (plan) => ({
      ...plan,
      rooms: plan.rooms.map((room, index) => ({ ...room, occupants: plan.rooms[1 - index].occupants })),
    }));
    await apply(list('1,Ilka Varga,5 Jul', '2,Imre Varga,5 Jul'), {}, 'rooms');
    expect(await rooms()).toEqual(['1 Imre>05', '2 Ilka>05']);
    await apply(list('1,Imre Varga,5 Jul', '2,Ilka Varga,5 Jul'), {}, 'rooms');
    const together = list('1,Imre Varga,5 Jul', '1,Ilka Varga,5 Jul');
    const [{ key }] = (await send(together, {}, 'rooms')).body.questions;
    await apply(together, { answers: { [key]: 'sheet' } }, 'rooms');
    expect(await rooms()).toEqual(['1 Ilka>05 Imre>05', '2']);
  });

  test('changes are counted from the list last sent, whose reply does not undo them', async () => {
    const { office, base, apply, rooms, download } = await desk();
    await apply(list(',Ilka Varga,5 Jul', ',Imre Varga,5 Jul'), {}, 'rooms');
    const [{ hotelId, digest }] = await office.get(`${base}/rooming-lists`);
    const sent = String(await download('rooms?format=csv'));
    expect(sent).not.toContain('@');
    await office.post(`${base}/rooming-lists/${hotelId}/sent`, { digest });
    await apply(list(',Ilka Varga,4 Jul', ',Imre Varga,5 Jul'), {}, 'rooms');
    expect(
      String(await download('room-changes?format=csv'))
        .trim()
        .split('\n')
        .slice(1),
    ).toEqual([expect.stringMatching(/^Changed,.*Ilka Varga,2027-07-01,2027-07-04/)]);
    await apply(sent.replace(',,,Ilka', ',14,,Ilka'), {}, 'rooms');
    expect(await rooms()).toEqual(['14 Ilka>04', '? Imre>05']);
    expect((await office.send('POST', `${base}/rooming-lists/${hotelId}/sent`, { digest })).status).toBe(409);
  });

  test.each([
    ['1,Ilka Varga,1 Jul', /Check-out must be after/],
    ['1,Nia Holt,5 Jul', /Nia Holt/],
    ['03-Dec,Ilka Varga,5 Jul', /turned this into/],
  ])('%s changes nothing', async (row, message) => {
    const { send, rooms } = await desk();
    expect(await send(list('2,Imre Varga,5 Jul', row), {}, 'rooms')).toMatchObject({
      status: 422,
      body: { message: expect.stringMatching(message) },
    });
    expect(await rooms()).toEqual([]);
  });
});

describe('people', () => {
  test('are matched by email, and an address that cannot be used is asked about', async () => {
    const [{ office, roster }, other] = [await desk(), await desk()];
    const send = (sheet) => sendSheet(office, '/people/import?apply=true', sheet);
    expect((await send(roster.replace('Engineers', 'mechanics'))).body.counts).toMatchObject({
      new: 0,
      changed: 1,
      unchanged: 3,
    });
    expect((await office.get('/people')).filter(({ groups }) => groups[0] === 'Mechanics')).toHaveLength(3);
    expect((await send(other.roster)).body.message).toMatch(/cell B2: .* already has an account/);
    await send('Surname;First name;E-mail\nHolt;Nia; NIA@team.example');
    expect(await office.get('/people')).toContainEqual(
      expect.objectContaining({ displayName: 'Nia Holt', email: 'nia@team.example', state: 'notInvited' }),
    );
  });

  test('the sheet of links lets in everyone who is not yet in', async () => {
    const { office } = await desk();
    const tokens = String((await office.send('POST', '/invites/sheet?format=csv')).bytes).match(
      /(?<=\/invite\/)[\w-]+/g,
    );
    expect(tokens).toHaveLength(4);
    expect((await acceptInvite(server.url, tokens[0])).displayName).toBe('Ilka Varga');
  });
});
