import { MINUTE_MS } from '@crew-travel/contract/time/time';
import type { NewItem } from '@crew-travel/contract/plan/itemInput';
import { onTestFinished } from 'vitest';
import { startMockMailbox } from './mockMailbox';
import { startPushMocks } from './pushMocks';
import { startTestServer, type TestServer } from './testServer';
import { newItem, newMember, newOffice, newWeekend, type Member } from './testTeam';

/** A server of its own at `now`, with every channel, and Ilka's lobby call on Friday 2 July at 06:40 in London. */
export async function newToldCrew(now: string, { mail = false, call = {} as Partial<NewItem> } = {}) {
  const mocks = await startPushMocks(() => server.services.clock.nowMs());
  const mailbox = await startMockMailbox();
  const server: TestServer = await startTestServer({ ...mocks.env, ...(mail && mailbox.env) });
  onTestFinished(async () => {
    await server.discard();
    await Promise.all([mocks.stop(), mailbox.stop()]);
  });
  server.setTime(now);
  const office = await newOffice(server);
  const ilka = await newMember(office, 'Ilka Varga', { phone: '+44 7700 900123' });
  const { id: weekendId } = await newWeekend(office);
  const base = `/weekends/${weekendId}`;
  const item = await newItem(office, weekendId, { assigneeIds: [ilka.id], ...call });

  /** Lets the minutes go by in steps, as the server's sweeps would see them. */
  async function wait(minutes: number, stepMinutes = 1): Promise<void> {
    await server.services.jobs.runDue();
    for (let gone = 0; gone < minutes; gone += stepMinutes) {
      server.passTime(stepMinutes * MINUTE_MS);
      await server.services.jobs.runDue();
    }
  }
  async function fetchPlan(member: Member, acknowledged = false): Promise<void> {
    const { revision } = await member.get(`${base}/trip`);
    await member.post(`${base}/receipts`, { revision, acknowledged });
  }
  await fetchPlan(ilka, true);
  await wait(1);

  return {
    ...{ server, mocks, mailbox, office, ilka, weekendId, base, item, wait, fetchPlan },
    gotIt: (member: Member) => fetchPlan(member, true),
    edit: (fields: object) => office.patch(`${base}/itinerary/${item.id}`, fields),
    moveTo: (clock: string) =>
      office.patch(`${base}/itinerary/${item.id}`, { startAt: `2027-07-02T${clock}` }),
    async say(body: string) {
      await office.post('/messages', { weekendId, clientId: crypto.randomUUID(), body });
      server.passTime(1000);
    },
    /** Their mails, without the invite. */
    newsFor: ({ email }: { email: string }) =>
      mailbox.mailsTo(email).filter(({ subject }) => !/invited/.test(subject)),
  };
}
