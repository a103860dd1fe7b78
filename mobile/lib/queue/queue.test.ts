import { waitFor } from '@testing-library/react-native';
import { startRealServer, type RealServer } from '@/testing/realServer';
import { TestPhone } from '@/testing/testPhone';
import type { QueueKind } from './types';

let server: RealServer;
let phone: TestPhone;
beforeAll(async () => void (server = await startRealServer()));
afterEach(() => phone.close());
afterAll(() => server.stop());

test('in a backlog each entry is sent in order with its own file, and a refused file stops only its entry', async () => {
  const sent: string[] = [];
  const fileKind: QueueKind<string, void> = {
    name: 'file',
    async send({ payload, fileUrl }, { api }) {
      sent.push(`${payload}: ${new TextDecoder().decode(await api.bytes(fileUrl!))}`);
    },
  };
  const pdf = (name: string) => `%PDF-1.4\n%${name}\n%%EOF`;
  const ilka = await (await server.newOffice()).addMember('Ilka Varga');
  phone = await new TestPhone(server.url, [fileKind]).start();
  await phone.app.session.open(phone.server, ilka);

  phone.setSignal('cut');
  for (const name of ['taxi', 'empty', 'lunch', 'toll']) {
    const bytes = new TextEncoder().encode(name === 'empty' ? '' : pdf(name));
    const photo = { name: `${name}.pdf`, mime: 'application/pdf', bytes };
    await phone.app.queue.add(fileKind, phone.scope, name, { photo });
  }
  phone.setSignal('up');

  const left = [{ payload: 'empty', refusal: { message: expect.any(String) } }];
  await waitFor(() => expect(phone.state.queue).toMatchObject(left), { timeout: 30_000 });
  expect(sent).toEqual(['taxi', 'lunch', 'toll'].map((name) => `${name}: ${pdf(name)}`));
});

test('a backlog is sent while its first answer is still being stored, each once and shown in order', async () => {
  const [sent, shown]: [string[], string[]] = [[], []];
  let finishStoring = () => {};
  const stored = new Promise<void>((resolve) => (finishStoring = resolve));
  const noteKind: QueueKind<string, void> = {
    name: 'note',
    send: async ({ payload }) => void sent.push(payload),
    delivered: (_, { payload }) => stored.then(() => void shown.push(payload)),
  };
  phone = await new TestPhone(server.url, [noteKind]).start();
  await phone.app.session.open(phone.server, await (await server.newOffice()).addMember('Ilka Varga'));

  const notes = ['taxi', 'lunch', 'toll'];
  for (const note of notes) await phone.app.queue.add(noteKind, phone.scope, note);
  await waitFor(() => expect(sent).toEqual(notes), { timeout: 30_000 });
  expect(phone.state.queue).toHaveLength(3);
  finishStoring();
  await waitFor(() => expect(phone.state.queue).toEqual([]), { timeout: 30_000 });
  expect([sent, shown]).toEqual([notes, notes]);
});
