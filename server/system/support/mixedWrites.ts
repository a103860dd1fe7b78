import { momentAt } from '@crew-travel/contract/plan/moments';
import { ITEM_DEFAULTS } from '@crew-travel/contract/plan/planRecords';
import { expect } from 'vitest';
import { fileForm, type Answer, type Json } from '../../testing/apiClient';
import { claimBody, samplePdf } from '../../testing/testFiles';
import { newMember, newWeekend, type Member } from '../../testing/testTeam';
import { at } from './serverProcess';

const KINDS = ['changeSet', 'message', 'claim'] as const;
const ITEMS_IN_A_SET = 3;
const START = momentAt('2027-07-02T05:40:00.000Z', { zone: 'Europe/London', zoneSource: 'weekend' });

type Kind = (typeof KINDS)[number];
type Server = { url: string };

/** Three writers that behave like a phone's queue: each sends a write again until it is acknowledged. */
export class MixedWrites {
  /** Each answer that was not a success. */
  readonly refusals: { status: number; code: string }[] = [];
  private readonly acknowledged: Record<Kind, number> = { changeSet: 0, message: 0, claim: 0 };

  private constructor(
    private readonly office: Member,
    readonly crew: Member,
    readonly weekendId: string,
  ) {}

  static async begin(office: Member): Promise<MixedWrites> {
    const writes = new MixedWrites(
      office,
      await newMember(office, 'Ilka Varga'),
      (await newWeekend(office)).id,
    );
    await writes.writeNext('changeSet', office);
    return writes;
  }

  get total(): number {
    return KINDS.reduce((sum, kind) => sum + this.acknowledged[kind], 0);
  }

  /** Each writer goes on until one of its writes fails, or it has made `most`. */
  async run(server: Server, most = 200): Promise<void> {
    await Promise.all(
      KINDS.map(async (kind) => {
        for (let made = 0; made < most; made++) if (!(await this.writeNext(kind, server))) return;
      }),
    );
  }

  /** Sends what was cut off once more, and then expects every write exactly once, and whole. */
  async expectAllKept(server: Server): Promise<void> {
    for (const kind of KINDS) expect(await this.writeNext(kind, server), `the last ${kind}`).toBe(true);
    const crew = at(server, this.crew);
    const idsOf = (kind: Kind): string[] =>
      Array.from({ length: this.acknowledged[kind] }, (_, n) => `${kind}-${n}`);

    const trip = await crew.get(`/weekends/${this.weekendId}/trip`);
    const titles = idsOf('changeSet').flatMap((id) => Array<string>(ITEMS_IN_A_SET).fill(id));
    expect(trip.items.map((item: Json) => item.title).sort()).toEqual(titles.sort());
    expect(trip.revision).toBe(this.acknowledged.changeSet);

    const messages: Json[] = [];
    let page: Json[];
    do {
      page = await crew.get(`/weekends/${this.weekendId}/messages?after=${messages.length}&limit=1000`);
      messages.push(...page);
    } while (page.length > 0);
    expect(messages.map(({ seq, body }) => [seq, body])).toEqual(
      idsOf('message').map((id, n) => [n + 1, id]),
    );

    const claims: Json[] = await crew.get('/expenses');
    expect(claims.map(({ note }) => note).sort()).toEqual(idsOf('claim').sort());
    for (const { note, receiptUrl } of claims) {
      expect((await crew.send('GET', receiptUrl)).bytes.equals(samplePdf(note)), note).toBe(true);
    }
  }

  private async writeNext(kind: Kind, server: Server): Promise<boolean> {
    const answer = await this.send(kind, `${kind}-${this.acknowledged[kind]}`, server).catch(() => undefined);
    if (!answer) return false;
    if (answer.status < 300) this.acknowledged[kind] += 1;
    else this.refusals.push({ status: answer.status, code: answer.body.code });
    return answer.status < 300;
  }

  private async send(kind: Kind, id: string, server: Server): Promise<Answer> {
    const { weekendId } = this;
    const crew = at(server, this.crew);
    if (kind === 'message') return crew.send('POST', '/messages', { weekendId, clientId: id, body: id });
    if (kind === 'claim') {
      const upload = await crew.send('POST', '/uploads', fileForm(samplePdf(id), 'receipt.pdf'));
      if (upload.status >= 300) return upload;
      return crew.send(
        'POST',
        '/expenses',
        claimBody(weekendId, upload.body.fileUrl, { clientId: id, note: id }),
      );
    }
    const after = {
      ...ITEM_DEFAULTS,
      type: 'callTime',
      title: id,
      start: START,
      assigneeIds: [this.crew.id],
    };
    const operations = Array.from({ length: ITEMS_IN_A_SET }, (_, n) => ({
      kind: 'item',
      id: `${id}-${n}`,
      before: null,
      after,
    }));
    return at(server, this.office).send('POST', `/weekends/${weekendId}/changes`, {
      id,
      summary: 'Added calls',
      operations,
    });
  }
}
