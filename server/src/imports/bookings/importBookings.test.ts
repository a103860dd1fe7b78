import { randomUUID } from 'node:crypto';
import { passCounts } from '@crew-travel/contract/paperwork/passes';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { display, HOME, OUT, passesPdf, sendDrop } from '../../../testing/bookings/drops';
import { barcodePng, pdfOf, printedPass, textPage } from '../../../testing/bookings/files';
import { newDocument } from '../../../testing/testFiles';
import { startTestServer, type TestServer } from '../../../testing/testServer';
import { newItem, newMember, newOffice, newWeekend, type Member } from '../../../testing/testTeam';
import { up as migratePasses } from '../../platform/migrations/017-passes';
import { up as migrateUntiedPasses } from '../../platform/migrations/025-untied-passes';

vi.setConfig({ testTimeout: 120_000 });

let server: TestServer;
let [office, pavel, nadia]: Member[] = [];
const [PAVEL, NADIA] = ['HORAK/PAVEL MR', 'BRANDT/NADIA MS'];
const LATER = 'BA 868 Y 01JUL 4 LHRBUD HK#  1430 1800  01JUL  E  BA/@';

beforeAll(async () => {
  server = await startTestServer();
  server.setTime('2027-06-25T09:00:00Z');
  office = await newOffice(server);
  [pavel, nadia] = [await newMember(office, 'Pavel Horák'), await newMember(office, 'Nadia Brandt')];
});
afterAll(() => server.discard());

async function desk(details = {}) {
  const { id } = await newWeekend(office, { timezone: 'Europe/Budapest', ...details });
  const base = `/weekends/${id}`;
  const send = (query, files, choices?) =>
    sendDrop(office, `${base}/import/bookings${query}`, files, choices);
  const plan = async () => (await office.get(`${base}/plan`)).plan;
  return {
    id,
    base,
    send,
    plan,
    preview: async (files, choices?) => (await send('', files, choices)).body,
    async apply(files, choices?) {
      const { status, body } = await send('?apply=true', files, choices);
      expect(status, body.message).toBe(200);
      return body;
    },
    flight: async (number) => (await plan()).items.find(({ flightIata }) => flightIata === number),
    async flightsOf(member) {
      const items = await member.get(`${base}/itinerary`);
      return items.map(({ flightIata, seat, bookingRef }) =>
        [flightIata, seat, bookingRef].filter(Boolean).join(' '),
      );
    },
    documentsOf: (member) => member.get(`${base}/documents`),
    async passesOf(member) {
      return (await member.get(`${base}/documents`)).filter(({ category }) => category === 'boardingPass');
    },
  };
}
const open = ({ questions }) => questions.filter(({ answer }) => answer === null);

function hotelPage(changes = {}) {
  const stay = {
    '@context': 'http://schema.org',
    '@type': 'LodgingReservation',
    reservationNumber: 'H4410',
    underName: { '@type': 'Person', name: 'Nadia Brandt' },
    reservationFor: { '@type': 'LodgingBusiness', name: 'Hotel Duna', address: '3 Sample Quay' },
    checkinDate: '2027-07-01',
    checkoutDate: '2027-07-05',
    ...changes,
  };
  return `<html><script type="application/ld+json">${JSON.stringify(stay)}</script></html>`;
}

describe('bookings', () => {
  test('make one item for each flight, file one-person confirmations, and add nothing twice', async () => {
    const { apply, plan, flightsOf, documentsOf } = await desk();
    const files = [display([PAVEL], 'PAV3L2'), display([NADIA], 'NAD7A4'), '%PDF-1.4 cut off'];
    const { notices, rows } = await apply(files);
    expect(notices).toEqual([expect.stringMatching(/^file3: .*damaged/)]);
    expect(rows[0].sources[1]).toMatchObject({ origin: 'file2', text: expect.stringContaining('LHRBUD') });
    expect((await plan()).items.map(({ start }) => start.at).sort()).toEqual([
      '2027-07-01T07:45:00.000Z',
      '2027-07-05T11:10:00.000Z',
    ]);
    expect(await flightsOf(nadia)).toEqual(['BA866 NAD7A4', 'BA867 NAD7A4']);
    expect((await apply(files)).counts).toMatchObject({ new: 0, changed: 0 });
    const [own, ...others] = await documentsOf(pavel);
    expect([await pavel.get(own.fileUrl), others]).toEqual([expect.stringContaining('PAV3L2'), []]);
    expect((await nadia.send('GET', own.fileUrl)).status).toBe(403);
  });

  test('a reissue applies nothing until it is answered, and the old booking puts nobody back', async () => {
    const { apply, send, preview, flightsOf, documentsOf } = await desk();
    const first = display([PAVEL, NADIA]);
    await apply([first]);
    expect(await documentsOf(office)).toEqual([]);
    const reissued = display([PAVEL, NADIA], 'HT4R8M', [
      LATER,
      HOME,
      'BA 870 Y 03JUL 6 LHRBUD HL#  2030 2355  03JUL',
    ]);
    expect((await send('?apply=true', [reissued])).status).toBe(422);
    expect(await flightsOf(pavel)).toEqual(['BA866 HT4R8M', 'BA867 HT4R8M']);
    const [his, hers] = open(await preview([reissued]));
    expect([his.message, hers.topic]).toEqual([
      'Take Pavel Horák off BA866, Thu 1 Jul 08:45? Now booked on BA868, Thu 1 Jul 14:30.',
      his.topic,
    ]);
    const { losses } = await apply([reissued], { answers: { [his.key]: 'off', [hers.key]: 'stay' } });
    expect(losses).toMatchObject([{ message: 'Pavel Horák’s place on BA866, Thu 1 Jul 08:45' }]);
    await apply([first]);
    await apply([reissued]);
    expect(await flightsOf(pavel)).toEqual(['BA868 HT4R8M', 'BA867 HT4R8M']);
    expect(await flightsOf(nadia)).toHaveLength(3);
  });

  test('a confirmation says that it is out of date once its owner leaves one of its flights', async () => {
    const { apply, preview, documentsOf } = await desk();
    await apply([display([PAVEL])]);
    const files = [display([PAVEL], 'HT4R8M', [LATER, HOME])];
    const [{ key }] = open(await preview(files));
    await apply(files, { answers: { [key]: 'off' } });
    expect((await documentsOf(pavel)).map(({ title }) => title).sort()).toEqual([
      'BA868 and BA867',
      'Out of date: BA866 and BA867',
    ]);
  });

  test('a cancelled segment is a question for those who are on the flight', async () => {
    const { apply, preview, flightsOf } = await desk();
    await apply([display([PAVEL])]);
    const files = [display([PAVEL], 'HT4R8M', [OUT.replace('HK', 'HX'), HOME])];
    const [{ key }] = open(await preview(files));
    await apply(files, { answers: { [key]: 'off' } });
    expect(await flightsOf(pavel)).toEqual(['BA867 HT4R8M']);
  });

  test('a booking and its reissue in one drop ask which stands', async () => {
    const { apply, preview, flightsOf } = await desk();
    const files = [display([PAVEL]), display([PAVEL], 'HT4R8M', [LATER, HOME])];
    const [{ key, choices }] = open(await preview(files));
    await apply(files, { answers: { [key]: choices[1].value } });
    expect(await flightsOf(pavel)).toEqual(['BA868 HT4R8M', 'BA867 HT4R8M']);
  });

  test('a retiming lists what follows the flight, and the old times come back only by an answer', async () => {
    const { id, apply, send, flight } = await desk();
    await apply([display([PAVEL])]);
    const follows = { itemId: (await flight('BA866')).id, edge: 'end' as const, minutes: 60 };
    await newItem(office, id, { type: 'transfer', title: 'Van', follows });
    const { rows } = await apply([display([PAVEL], 'HT4R8M', [OUT.replace('0845 1215', '0915 1245')])]);
    expect(rows.find(({ title }) => title === 'Van').changes[0].to).toBe('Thu 1 Jul 13:45');
    for (const name of [PAVEL, NADIA])
      expect((await send('?apply=true', [display([name])])).status).toBe(422);
  });

  test('what is unclear is asked, with what was found filled in', async () => {
    const { apply, preview, send, flight } = await desk();
    const files = ['Flight BA866 on 1 July 2027 from London Heathrow (LHR) to Budapest (BUD), departs 08:45'];
    expect((await send('?apply=true', files)).status).toBe(422);
    const [whose, form] = open(await preview(files));
    const found = Object.fromEntries(form.fields.map(({ name, value }) => [name, value]));
    expect(found).toMatchObject({ flightNumber: 'BA866', departureTime: '08:45', arrivalTime: '' });
    const landing = (arrivalTime) => ({
      answers: { [whose.key]: nadia.id, [form.key]: `${new URLSearchParams({ ...found, arrivalTime })}` },
    });
    expect(open(await preview(files, landing('soon')))[0].message).toMatch(/Enter a time/);
    await apply(files, landing('12:15'));
    expect(await flight('BA866')).toMatchObject({
      assigneeIds: [nadia.id],
      end: { at: '2027-07-01T10:15:00.000Z' },
    });
  });

  test('a leg for the next weekend is offered to that one, across New Year', async () => {
    const first = await desk({ startDate: '2027-12-28', endDate: '2027-12-30' });
    const next = await desk({ name: 'Winter test', startDate: '2028-01-07', endDate: '2028-01-09' });
    const legs = [
      'BA 866 Y 27DEC 1 LHRBUD HK#  0845 1215  27DEC',
      'BA 866 Y 06JAN 4 LHRBUD HK#  0845 1215  06JAN',
    ];
    const files = [display([PAVEL], 'HT4R8M', legs)];
    expect((await first.apply(files)).elsewhere).toEqual([
      { weekendId: next.id, name: 'Winter test', count: 1 },
    ]);
    await next.apply(files);
    const walls = async ({ plan }) => (await plan()).items.map(({ start }) => start.wall);
    expect([await walls(first), await walls(next)]).toEqual([['2027-12-27T08:45'], ['2028-01-06T08:45']]);
  });

  test('a hotel confirmation gives its guest a room, once', async () => {
    const { base, apply, plan, documentsOf } = await desk();
    const files = [hotelPage()];
    await apply(files);
    await apply(files);
    expect((await plan()).rooms).toMatchObject([{ confirmation: 'H4410' }]);
    expect(await nadia.get(`${base}/room`)).toMatchObject([
      { hotelName: 'Hotel Duna', checkOut: '2027-07-05' },
    ]);
    expect(await documentsOf(nadia)).toMatchObject([{ category: 'confirmation' }]);
  });

  test.each([
    ['other nights', { checkoutDate: '2027-07-06T11:00:00+02:00' }, [{ checkOut: '2027-07-06' }]],
    ['another hotel', { reservationFor: { name: 'Park Inn' } }, [{ hotelName: 'Park Inn' }]],
    ['a cancellation', { reservationStatus: 'http://schema.org/ReservationCancelled' }, []],
  ])('a hotel confirmation with %s changes the bed only by a tick', async (_, changes, after) => {
    const { base, apply } = await desk();
    await apply([hotelPage()]);
    const { losses } = await apply([hotelPage(changes)]);
    expect(await nadia.get(`${base}/room`)).toMatchObject([
      { hotelName: 'Hotel Duna', checkOut: '2027-07-05' },
    ]);
    await apply([hotelPage(changes)], { remove: losses.map(({ id }) => id) });
    expect(await nadia.get(`${base}/room`)).toMatchObject(after);
  });

  test('an oversized file spoils no other, and too many files are refused', async () => {
    const { preview, send } = await desk();
    const { counts, notices } = await preview([Buffer.alloc(21 * 1024 * 1024, 'a'), display([PAVEL, NADIA])]);
    expect([counts.new, notices]).toEqual([2, [expect.stringMatching(/^file1: .*20 MB/)]]);
    expect((await send('', Array(201).fill('x'))).status).toBe(413);
    expect((await send('', ['Nothing here'])).status).toBe(422);
    expect((await send('', [], { read: ['unknown'] })).status).toBe(410);
  });
});

describe('passes', () => {
  const pass = (seat, issuedOn?) => barcodePng({ name: 'HORAK/PAVEL', seat, issuedOn });
  async function booked() {
    const own = await desk();
    await own.apply([display([PAVEL, NADIA])]);
    return own;
  }

  test('reach their own person and leg, and only a newer one replaces another', async () => {
    const { apply, preview, plan, flight, flightsOf, passesOf } = await booked();
    const first = await passesPdf([{ name: 'HORAK/PAVEL', seat: '12C', issuedOn: '2027-06-29' }]);
    await apply([first]);
    await apply([first]);
    const { id: itemId } = await flight('BA866');
    expect(await passesOf(pavel)).toMatchObject([
      { itemId, barcode: { symbology: 'pdf417', hasPage: true } },
    ]);
    expect(await passesOf(nadia)).toEqual([]);
    expect([...passCounts((await plan()).items, await passesOf(office))]).toEqual([
      [itemId, { held: 1, missingIds: [nadia.id] }],
    ]);

    const newer = [await pass('3A', '2027-06-30')];
    expect((await preview(newer)).losses).toMatchObject([
      { message: 'Pavel Horák’s earlier pass for BA866' },
    ]);
    await apply(newer);
    await apply([first, await pass('30F', '2027-06-28')]);
    expect(await passesOf(pavel)).toMatchObject([{ barcode: { hasPage: false } }]);
    expect(await flightsOf(pavel)).toContain('BA866 3A HT4R8M');
  });

  test('and a booking are all read from a PDF that takes two turns', async () => {
    const { apply, flightsOf } = await desk();
    const pages = [
      textPage(display([PAVEL, NADIA], 'HT4R8M', [OUT])),
      await printedPass({ name: 'HORAK/PAVEL', seat: '12C' }, 40, 50),
      ...Array(38).fill([]),
      await printedPass({ name: 'BRANDT/NADIA', seat: '12D' }, 40, 50),
    ];
    await apply([await pdfOf(pages)]);
    expect([await flightsOf(pavel), await flightsOf(nadia)]).toEqual([
      ['BA866 12C HT4R8M'],
      ['BA866 12D HT4R8M'],
    ]);
  });

  test('given by hand with no flight, go with the one that their title names, or the only one', async () => {
    const { id, base, flight, passesOf } = await booked();
    const [out, home] = [await flight('BA866'), await flight('BA867')];
    const give = async (title) => (await newDocument(office, id, pavel.id, { title })).itemId;
    expect([await give('Pass ba 0866'), await give('BUD-LHR'), await give('Either')]).toEqual([
      out.id,
      home.id,
      null,
    ]);
    await office.patch(`${base}/itinerary/${out.id}`, { assigneeIds: [nadia.id] });
    expect((await passesOf(pavel)).map(({ title }) => title).sort()).toEqual(['BUD-LHR', 'Either']);
    expect([await give('Boarding pass'), await give('SN2093')]).toEqual([home.id, null]);
  });

  test('that fit several flights or none are never offered for a new flight, and go with the last old one', async () => {
    const { id, base, apply, flight, passesOf } = await desk();
    await newDocument(office, id, pavel.id, { title: 'Early, BA866' });
    await apply([display([PAVEL, NADIA])]);
    await newDocument(office, id, pavel.id, { title: 'Either' });
    const [out, home] = [await flight('BA866'), await flight('BA867')];
    const offered = async () =>
      Object.fromEntries((await passesOf(pavel)).map(({ title, mayBeFor }) => [title, mayBeFor.sort()]));
    expect(await offered()).toEqual({ 'Early, BA866': [out.id], Either: [out.id, home.id].sort() });
    await office.patch(`${base}/itinerary/${out.id}`, { flightIata: 'BA868' });
    expect(await offered()).toEqual({ Either: [home.id] });
    await office.patch(`${base}/itinerary/${home.id}`, { flightIata: 'BA869' });
    expect(await offered()).toEqual({});
  });

  test('replaced for the same seat come back with undo', async () => {
    const { base, apply, passesOf } = await booked();
    const held = async () => (await passesOf(pavel)).map(({ id }) => id);
    const undo = ({ id }) => office.post(`${base}/changes/${id}/undo`, { id: randomUUID() });
    await apply([await pass('12C', '2027-06-29')]);
    const older = await held();
    const files = [await pass('12C', '2027-06-30')];
    const { change } = await apply(files);
    const newer = await held();
    expect(newer).not.toEqual(older);
    expect((await apply(files)).change.number).toBe(0);
    const undone = await undo(change);
    expect(await held()).toEqual(older);
    await undo(undone);
    expect(await held()).toEqual(newer);
  });

  test('in a screenshot bring the picture only when the office has seen it and says so', async () => {
    const { apply, passesOf } = await booked();
    const margins = { top: 600, bottom: 200, left: 20, right: 20, background: 'navy' };
    const files = [
      await sharp(await pass('12C'))
        .extend(margins)
        .toBuffer(),
    ];
    const [{ key, source }] = (await apply(files)).questions;
    expect(source.image).toMatch(/^data:image\/jpeg/);
    expect(await passesOf(pavel)).toMatchObject([{ barcode: { hasPage: false } }]);
    await apply(files, { answers: { [key]: 'picture' } });
    expect((await apply(files)).questions).toEqual([]);
    expect(await passesOf(pavel)).toMatchObject([{ barcode: { hasPage: true } }]);
  });

  test('wait in a draft, go with it, and follow undo', async () => {
    const { base, apply, passesOf } = await booked();
    const files = [await pass('12C')];
    const { db } = server.services;
    const fileCount = async () => (await db.selectFrom('files').select('id').execute()).length;
    const before = await fileCount();
    await apply(files, { into: 'draft' });
    expect(await passesOf(pavel)).toEqual([]);
    await office.put(`${base}/draft`, { steps: [] });
    expect(await passesOf(pavel)).toEqual([]);
    expect(await fileCount()).toBe(before);

    await apply(files, { into: 'draft' });
    const published = await office.post(`${base}/draft/publish`, { id: randomUUID() });
    expect(await passesOf(pavel)).toHaveLength(1);
    const undone = await office.post(`${base}/changes/${published.id}/undo`, { id: randomUUID() });
    expect(await passesOf(pavel)).toEqual([]);
    await office.post(`${base}/changes/${undone.id}/undo`, { id: randomUUID() });
    expect(await passesOf(pavel)).toHaveLength(1);
  });

  test('given by hand, outlast a retiming but no rebooking', async () => {
    const { id, base, flight, passesOf } = await booked();
    const { id: itemId } = await flight('BA866');
    await newDocument(office, id, pavel.id, { itemId });
    const countAfter = async (edit) => {
      await office.patch(`${base}/itinerary/${itemId}`, edit);
      return (await passesOf(pavel)).length;
    };
    expect(await countAfter({ startAt: '2027-07-01T09:05' })).toBe(1);
    expect(await countAfter({ flightIata: 'BA868' })).toBe(0);
    expect(await passesOf(office)).toMatchObject([{ isWithdrawn: true }]);
    expect(await countAfter({ flightIata: 'BA866' })).toBe(1);
    expect(await countAfter({ assigneeIds: [nadia.id] })).toBe(0);
    const nextDay = { startAt: '2027-07-02T08:45', endAt: '2027-07-02T12:15' };
    expect(await countAfter({ assigneeIds: [pavel.id], ...nextDay })).toBe(0);
  });

  test('stored before passes knew their flight are judged by the history', async () => {
    const { id, base, flight, passesOf } = await booked();
    const [out, home] = [await flight('BA866'), await flight('BA867')];
    for (const item of [out, home]) await newDocument(office, id, pavel.id, { itemId: item.id });
    server.passTime(1000);
    await office.patch(`${base}/itinerary/${out.id}`, { flightIata: 'BA868' });
    const { db } = server.services;
    for (const column of ['flight', 'barcode', 'issuedOn', 'importId', 'fingerprint'])
      await db.schema.alterTable('documents').dropColumn(column).execute();
    await migratePasses(db);
    expect(await passesOf(pavel)).toMatchObject([{ itemId: home.id }]);
    await office.patch(`${base}/itinerary/${home.id}`, { flightIata: 'BA869' });
    expect(await passesOf(pavel)).toEqual([]);
  });

  test('stored with no flight are for those that their owner had then', async () => {
    const { id, base, flight, passesOf } = await booked();
    const [out, home] = [await flight('BA866'), await flight('BA867')];
    for (const title of ['LHR-BUD', 'Either']) await newDocument(office, id, pavel.id, { title });
    await newDocument(office, id, nadia.id, { title: 'Either' });
    server.passTime(1000);
    await office.patch(`${base}/itinerary/${out.id}`, { flightIata: 'BA868' });
    await office.patch(`${base}/itinerary/${home.id}`, { assigneeIds: [pavel.id] });
    const { db } = server.services;
    await db
      .updateTable('documents')
      .set({ itemId: null, flight: null })
      .where('weekendId', '=', id)
      .execute();
    await migrateUntiedPasses(db);
    expect(await passesOf(pavel)).toMatchObject([{ title: 'Either', mayBeFor: [home.id] }]);
    expect(await passesOf(nadia)).toEqual([]);
  });

  test('are erased with their owner, in a draft too', async () => {
    const { apply } = await desk();
    const leaver = await newMember(office, 'Tomas Ekberg');
    await apply([display(['EKBERG/TOMAS MR'])]);
    await apply([await barcodePng({ name: 'EKBERG/TOMAS', seat: '4D' })], { into: 'draft' });
    const { db } = server.services;
    const files = await db
      .selectFrom('attachments')
      .select('fileId')
      .where('userId', '=', leaver.id)
      .execute();
    expect(files).toHaveLength(2);
    await leaver.post('/me/deletion');
    await office.post(`/deletions/${leaver.id}`, {});
    expect(await db.selectFrom('documents').select('id').where('userId', '=', leaver.id).execute()).toEqual(
      [],
    );
    for (const { fileId } of files) expect((await office.send('GET', `/files/${fileId}`)).status).toBe(404);
  });
});
