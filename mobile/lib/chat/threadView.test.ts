import type { CatchUp, Message, ThreadEntry } from '@crew-travel/contract/chat/chat';
import { suggestMentions } from './mentionTyping';
import { messageTimeText } from './messageWords';
import { textParts } from './textParts';
import {
  hasGap,
  unreadIn,
  withArrivals,
  withCatchUp,
  withCurrentQuote,
  withEntries,
  type Thread,
} from './thread';
import { threadRows, type MessageRow } from './threadRows';

function message(seq: number, more: Partial<Message> = {}): Message {
  const absent = {
    forId: null,
    forName: null,
    writtenAt: null,
    targetSeq: null,
    replyTo: null,
    audienceName: null,
    itemId: null,
    conversationSeq: null,
    toOffice: false,
    question: null,
    about: null,
    photoUrl: null,
  };
  const sender = { senderId: 'zoe', senderName: 'Zoë', sentAt: '2027-04-08T14:50:00.000Z' };
  return {
    ...absent,
    ...sender,
    id: `m${seq}`,
    clientId: `c${seq}`,
    weekendId: 'w',
    seq,
    kind: 'text',
    body: `Text ${seq}`,
    deleted: false,
    mentions: [],
    ...more,
  };
}

function answer(entries: ThreadEntry[], more: Partial<CatchUp> = {}): CatchUp {
  return {
    edition: 'one',
    fresh: true,
    entries,
    lastSeq: entries.at(-1)?.seq ?? 0,
    readSeq: 0,
    muted: false,
    pinned: [],
    ...more,
  };
}

const opened = (entries: ThreadEntry[], more?: Partial<CatchUp>) =>
  withCatchUp(undefined, answer(entries, more), 0);

const withEntry = (thread: Thread, entry: ThreadEntry) => withArrivals(thread, [entry]);

function orders<T>(values: T[]): T[][] {
  if (values.length <= 1) return [values];
  return values.flatMap((value) =>
    orders(values.filter((other) => other !== value)).map((rest) => [value, ...rest]),
  );
}

describe('a thread', () => {
  test('is the same in whichever order its entries come, and however often', () => {
    const entries: ThreadEntry[] = [
      message(1),
      message(2, { replyTo: { seq: 1, senderName: 'Zoë', excerpt: 'Text 1' } }),
      { weekendId: 'w', seq: 3, kind: 'hidden', body: '' },
      message(4, { kind: 'deletion', body: '', targetSeq: 1 }),
      message(5),
    ];
    const expected = withEntries(opened([]), entries);
    expect(JSON.stringify(expected)).not.toContain('Text 1');
    expect(unreadIn(expected, 'ilka').map(({ seq }) => seq)).toEqual([2, 5]);
    for (const order of orders(entries))
      expect([...order, ...order].reduce(withEntry, opened([]))).toEqual(expected);
  });

  test("shows each question as the office's next word in its conversation left it", () => {
    const between = (seq: number, conversationSeq: number, more: Partial<Message> = {}) =>
      message(seq, { toOffice: true, conversationSeq, ...more });
    const states = ({ entries }: Thread) => entries.flatMap((entry) => (entry as Message).question ?? []);
    const asked = opened([between(1, 1, { question: 'open' }), between(2, 2, { question: 'open' })]);
    const closed = withArrivals(asked, [
      between(3, 1),
      between(4, 2, { kind: 'done' }),
      between(5, 2, { question: 'open' }),
    ]);
    expect(states(closed)).toEqual(['answered', 'done', 'open']);
    expect(states(withEntry(closed, message(6, { kind: 'deletion', targetSeq: 3 })))).toEqual([
      'open',
      'done',
      'open',
    ]);
  });

  test('takes deleted words out of an unsent reply, though their message is not held', () => {
    const reply = { replyTo: { seq: 1, senderName: 'Zoë', excerpt: 'Text 1' } };
    expect(withCurrentQuote(reply, opened([message(9)]))).toBe(reply);
    expect(
      withCurrentQuote(reply, opened([message(9, { kind: 'deletion', targetSeq: 1 })])).replyTo.excerpt,
    ).toBe('');
  });

  test('keeps its rows through a burst, so that only new ones are drawn', () => {
    const rowsOf = (thread: Thread) =>
      threadRows(thread, [], { accountId: 'ilka', zone: 'UTC', firstNewSeq: undefined });
    const before = opened([message(1), message(2)]);
    const drawn = rowsOf(before);
    const after = rowsOf(withArrivals(before, [message(3), message(3), message(4)]));
    expect(after.map((row) => drawn.includes(row))).toEqual([true, true, false, false]);
  });

  test('notices a gap, and keeps what came early through a fresh copy', () => {
    const early = withEntry(opened([message(1)]), message(4));
    expect([early.cursor, hasGap(early)]).toEqual([1, true]);
    const caughtUp = withCatchUp(early, answer([message(2), message(3)]), 0);
    expect([caughtUp.cursor, caughtUp.entries.map(({ seq }) => seq)]).toEqual([4, [2, 3, 4]]);
  });

  test('starts over after a backup is restored', () => {
    const held = opened([message(1), message(2), message(3)], { readSeq: 3 });
    expect(withCatchUp(held, answer([message(1)], { edition: 'two' }), 0)).toMatchObject({
      cursor: 1,
      readSeq: 0,
      entries: [{ seq: 1 }],
    });
  });

  test("breaks into the weekend's days and into runs from one sender", () => {
    const thread = opened([
      message(1),
      message(2, { sentAt: '2027-04-08T14:52:00.000Z' }),
      message(3, { sentAt: '2027-04-08T14:59:00.000Z' }),
      message(4, { sentAt: '2027-04-08T15:00:00.000Z' }),
      message(5, { sentAt: '2027-04-08T15:00:00.000Z', writtenAt: '2027-04-08T09:00:00.000Z' }),
    ]);
    const rows = threadRows(thread, [], {
      accountId: 'ilka',
      zone: 'Asia/Tokyo',
      firstNewSeq: undefined,
    }) as MessageRow[];
    expect(rows.map(({ day }) => day)).toEqual(['2027-04-08', undefined, undefined, '2027-04-09', undefined]);
    expect(rows.map(({ leads }) => leads)).toEqual([true, false, true, true, true]);
    expect(messageTimeText(rows[4]!.message, 'Asia/Tokyo')).toMatch(
      /^Written Thu.* (18|06):00.*, sent (00|12):00.* UTC\+9$/,
    );
  });
});

test.each([
  ['Map at example.com/paddock?gate=4.', ['https://example.com/paddock?gate=4']],
  ['Call +44 (0)7700 900123 or 07700 900456', ['tel:+447700900123', 'tel:07700900456']],
  ['Driver: (415) 555-0123, desk@hotel.com', ['tel:4155550123', 'mailto:desk@hotel.com']],
  ['BA0123 on 02-07-2027 0610, room 0712, ticket 1252345678901, 2027-07-02 06:10', []],
  ['<a href="javascript:alert(1)">**hi**</a> file:///etc/hosts', []],
])('links in %s', (text, links) => {
  const parts = textParts(text);
  expect(parts.flatMap(({ href }) => href ?? [])).toEqual(links);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});

test('a mention is suggested from any word of the name, and filled in at the caret', () => {
  const people = [
    { id: 'zoe', displayName: 'Zoë Ferrán' },
    { id: 'me', displayName: 'Fern Hall' },
  ];
  const suggest = (text: string, caret = text.length) =>
    suggestMentions(text, caret, { people, groups: ['Mechanics'], ownGroups: [] }, 'me').map(
      ({ completed }) => completed,
    );
  expect(suggest('Ask @fer today', 8)).toEqual(['Ask @Zoë Ferrán today']);
  expect(suggest('@')).toEqual(['@Mechanics ', '@Zoë Ferrán ']);
  expect([...suggest('@Zoë Ferrán '), ...suggest('desk@m')]).toEqual([]);
});
