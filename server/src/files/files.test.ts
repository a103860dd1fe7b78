import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@crew-travel/contract/time/time';
import { MAX_IMAGE_BYTES, MAX_PDF_BYTES } from '@crew-travel/contract/common/uploadLimits';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { fileForm } from '../../testing/apiClient';
import { newDocument, newPaper, paperBody, samplePdf, upload } from '../../testing/testFiles';
import { startTestServer } from '../../testing/testServer';
import { editPlan, newMember, newOffice, newWeekend } from '../../testing/testTeam';

let server, office, ilka, imre;
beforeAll(async () => {
  server = await startTestServer();
  office = await newOffice(server);
  [ilka, imre] = await Promise.all([newMember(office, 'Ilka Varga'), newMember(office, 'Imre Varga')]);
});
afterAll(() => server.discard());

const photo = (width, height) => sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg();
const padded = (bytes, size) => Buffer.concat([bytes, Buffer.alloc(size - bytes.length, ' ')]);
const statusOf = async (client, fileUrl) => (await client.send('GET', fileUrl)).status;
const isOnDisk = async (fileUrl) =>
  (await readdir(join(server.env.DATA_DIR, 'files'))).includes(fileUrl.split('/').at(-1));

test('a sideways phone photo comes back upright, small and without its place', async () => {
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 4/1 0/1' } };
  const taken = await photo(4032, 3024).withMetadata({ orientation: 6 }).withExifMerge(exif).toBuffer();
  const { bytes, headers } = await ilka.send('GET', await upload(ilka, taken));
  const stored = await sharp(bytes).metadata();
  expect([stored.width, stored.height, stored.exif, headers.get('content-type')]).toEqual([
    1200,
    1600,
    undefined,
    'image/jpeg',
  ]);
});

test('four large progressive photos at once take the memory of one', async () => {
  const large = await photo(8000, 6000).jpeg({ progressive: true, chromaSubsampling: '4:4:4' }).toBuffer();
  const before = process.memoryUsage.rss();
  await Promise.all([1, 2, 3, 4].map(() => upload(ilka, large)));
  // Each is decoded into 290 MB.
  expect(process.resourceUsage().maxRSS * 1024 - before).toBeLessThan(650e6);
}, 120_000);

test('a file is judged by its content and its size', async () => {
  const jpeg = await photo(800, 600).toBuffer();
  const sent = async (bytes) =>
    (await ilka.send('POST', '/uploads', fileForm(bytes, 'a.jpg', 'image/jpeg'))).status;
  expect(await sent('<svg xmlns="http://www.w3.org/2000/svg"/>')).toBe(415);
  expect(await sent('')).toBe(415);
  expect(await sent(jpeg.subarray(0, jpeg.length / 2))).toBe(400);
  expect(await sent(samplePdf('Pass').subarray(0, 200))).toBe(400);
  expect(await sent(padded(jpeg, MAX_IMAGE_BYTES + 1))).toBe(413);
  expect(await sent(padded(samplePdf('Pass'), MAX_PDF_BYTES))).toBe(201);
  expect(await sent(padded(samplePdf('Pass'), MAX_PDF_BYTES + 1))).toBe(413);
  expect((await ilka.send('POST', '/uploads', {})).body.fields).toHaveProperty('file');
});

test('a form that ends early is refused', async () => {
  const answer = await fetch(`${server.url}/api/uploads`, {
    method: 'POST',
    headers: { authorization: `Bearer ${ilka.token}`, 'content-type': 'multipart/form-data; boundary=cut' },
    body: `--cut\r\ncontent-disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n${samplePdf('Pass')}`,
  });
  expect(answer.status).toBe(400);
});

test('only its uploader reads or attaches a loose file, and a manager cannot take over a passport', async () => {
  const loose = await upload(ilka);
  expect(await Promise.all([ilka, imre, office].map((client) => statusOf(client, loose)))).toEqual([
    200, 403, 403,
  ]);
  expect((await imre.send('POST', '/papers', paperBody(loose))).status).toBe(403);

  const manager = await newMember(office, 'Mara Lind', { role: 'manager', representedUserIds: [ilka.id] });
  const { fileUrl } = await newPaper(manager.actingAs(ilka.id));
  expect((await manager.send('POST', '/papers', paperBody(fileUrl))).status).toBe(403);
});

test('a document puts its owner in the party, and a shared file lasts until its last document goes', async () => {
  const weekend = await newWeekend(office);
  const list = `/weekends/${weekend.id}/documents`;
  const hers = await newDocument(office, weekend.id, ilka.id, { bookingRef: 'X7K2QP' });
  expect((await ilka.get('/weekends')).map(({ id }) => id)).toContain(weekend.id);
  expect(await statusOf(imre, hers.fileUrl)).toBe(403);
  await newDocument(office, weekend.id, imre.id, { fileUrl: hers.fileUrl });
  expect(await ilka.get(list)).toEqual([hers]);
  expect(await office.get(`${list}?mine=true`)).toEqual([]);

  await office.delete(`${list}/${hers.id}`);
  expect([await statusOf(ilka, hers.fileUrl), await statusOf(imre, hers.fileUrl)]).toEqual([403, 200]);
  await editPlan(office, weekend.id, (plan) => ({ ...plan, members: [{ id: imre.id }] }));
  expect(await statusOf(ilka, list)).toBe(403);
  await office.delete(`/weekends/${weekend.id}`);
  await server.services.jobs.runDue();
  expect(await isOnDisk(hers.fileUrl)).toBe(false);
});

test('an upload that nothing uses is cleared after a week', async () => {
  const [loose, { fileUrl: used }] = await Promise.all([upload(ilka), newPaper(ilka)]);
  server.passTime(8 * DAY_MS);
  await server.services.jobs.runDue();
  expect([await isOnDisk(loose), await isOnDisk(used)]).toEqual([false, true]);
  expect((await ilka.send('POST', '/papers', paperBody(loose))).body.code).toBe('fileGone');
});
