import { randomUUID } from 'node:crypto';
import type { RunningServer } from '../src/serve';
import type { ApiClient, Json } from './apiClient';
import { newItem, newMember, newOffice, newWeekend } from './testTeam';

/** A weekend with Ilka and Zoë on a bus and Søren on a lobby call. Imre stays at home; Mara manages Ilka. */
export async function newParty(server: RunningServer) {
  const office = await newOffice(server);
  const [ilka, zoe, soren, imre] = await Promise.all([
    newMember(office, 'Ilka Varga'),
    newMember(office, 'Zoë Ferrán', { groups: ['Mechanics'] }),
    newMember(office, 'Søren Kjærby', { groups: ['Mechanics'] }),
    newMember(office, 'Imre Varga'),
  ]);
  const mara = await newMember(office, 'Mara Lind', { role: 'manager', representedUserIds: [ilka.id] });
  const { id: weekendId } = await newWeekend(office);
  const bus = await newItem(office, weekendId, {
    type: 'transfer',
    title: 'Early bus',
    assigneeIds: [ilka.id, zoe.id],
  });
  const call = await newItem(office, weekendId, { assigneeIds: [soren.id] });
  const base = `/weekends/${weekendId}`;

  return {
    ...{ office, ilka, zoe, soren, imre, mara, weekendId, base, bus, call },
    say: (sender: ApiClient, body: string, more: object = {}): Promise<Json> =>
      sender.post('/messages', { weekendId, clientId: randomUUID(), body, ...more }),
    thread: (reader: ApiClient): Promise<Json[]> => reader.get(`${base}/messages?limit=1000`),
    unread: async (reader: ApiClient): Promise<number> => (await reader.get('/chat/unread'))[0]?.unread ?? 0,
    /** A joined socket, and what it has heard. */
    async listen(reader: ApiClient, join: object = {}) {
      const socket = await reader.connect();
      const heard: Json[] = [];
      socket.on('message:new', (entry) => heard.push(entry));
      const joined = await socket.emitWithAck('join', { weekendId, ...join });
      const send = (body: unknown, more: object = {}): Promise<Json> =>
        socket.emitWithAck('message:send', { clientId: randomUUID(), body, ...more });
      return { socket, heard, joined, send };
    },
  };
}

export type Party = Awaited<ReturnType<typeof newParty>>;
