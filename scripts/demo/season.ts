import { randomUUID } from 'node:crypto';
import type { NewExpense } from '@crew-travel/contract/paperwork/expenses';
import { startingAt } from '@crew-travel/contract/plan/links';
import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { addDays, MINUTE_MS, toInstant } from '@crew-travel/contract/time/time';
import { newClaim, newDocument, newPaper, samplePdf, upload } from '../../server/testing/testFiles';
import { editPlan, type Member } from '../../server/testing/testTeam';
import { slipPhoto } from './pictures';
import { planRound, type PlannedRound } from './planRound';
import { DOUBLE_HEADER, FLYAWAY, PAST_ROUND } from './rounds';
import { inviteTeam, type Team } from './team';

async function acknowledge(member: Member, weekendId: string): Promise<void> {
  const { revision } = await member.get(`/weekends/${weekendId}/trip`);
  await member.post(`/weekends/${weekendId}/receipts`, { revision, acknowledged: true });
}

/** Someone's flights of the way that they have yet to finish: out, or else home. */
function flightsAhead({ items, day }: PlannedRound, { id }: Member, now: string): PlanItem[] {
  const flights = items.filter(({ type, assigneeIds }) => type === 'flight' && assigneeIds.includes(id));
  const out = flights.filter(({ start }) => start.at < day(3));
  return out.some(({ start }) => start.at > now) ? out : flights.slice(out.length);
}

/** The season's only trouble: a short delay for the crew, and one that puts the drivers' connection at risk. */
async function delayFlights({ office, ilka, nico }: Team, round: PlannedRound, now: string): Promise<void> {
  function delay({ id, start, end }: PlanItem, lateMs: number, departureGate: string): Promise<unknown> {
    const [departureEstimated, arrivalEstimated] = [start, end!].map(({ at }) =>
      toInstant(Date.parse(at) + lateMs),
    );
    const status = { status: 'delayed', departureEstimated, arrivalEstimated, departureGate };
    return office.put(`/weekends/${round.id}/itinerary/${id}/flight-status`, status);
  }
  await delay(flightsAhead(round, ilka, now)[0]!, 40 * MINUTE_MS, '36');
  const [first, onward] = flightsAhead(round, nico, now) as [PlanItem, PlanItem];
  await delay(first, Date.parse(onward.start.at) - Date.parse(first.end!.at) - 35 * MINUTE_MS, '12');
}

/** The next lobby call, or the last if none is left. Only Tom has seen it. */
async function callEarlier({ office, tom }: Team, { id, items }: PlannedRound, now: string): Promise<void> {
  const calls = items.filter(({ title }) => title === 'Lobby call');
  const call = calls.find(({ start }) => start.at > now) ?? calls.at(-1)!;
  const date = call.start.wall.slice(0, 10);
  const isMoved = ({ start }: PlanItem): boolean => start.wall.startsWith(`${date}T06`);
  await editPlan(office, id, (plan) => ({
    ...plan,
    items: plan.items.map((item) =>
      isMoved(item) ? startingAt(item, Date.parse(item.start.at) - 30 * MINUTE_MS) : item,
    ),
  }));
  await acknowledge(tom, id);
}

async function talk({ office, ilka, tom, soren, manager, nico }: Team, weekendId: string): Promise<void> {
  const say = (who: Pick<Member, 'post'>, body: string, more = {}) =>
    who.post('/messages', { weekendId, clientId: randomUUID(), body, ...more });
  await say(office, 'Boarding passes are under Documents. Bag drop closes an hour before we leave.');
  const question = await say(tom, 'Has the freight cleared customs?');
  await say(soren, 'Cleared this morning. All six crates are at the circuit.', { replyToSeq: question.seq });
  await say(manager.actingAs(nico.id), 'Nico will meet you at the gate.');
  await say(office, 'The next lobby call is now 06:10, as the paddock opens early.', {
    announcement: {},
  });
  await say(ilka, 'I have the spare radios in my hand luggage.');
}

async function handOutDocuments({ office, ilka, tom, nico, freya }: Team, round: PlannedRound, now: string) {
  const { id } = round;
  for (const member of [ilka, tom, nico, freya]) {
    const { id: itemId, title, flightIata, from, to, tickets } = flightsAhead(round, member, now)[0]!;
    const { seat, bookingRef } = tickets.find(({ userId }) => userId === member.id)!;
    const fileUrl = await upload(office, samplePdf(`SAMPLE PASS  ${flightIata} ${from}-${to}  ${seat}`));
    await newDocument(office, id, member.id, {
      title: `${flightIata} ${title}`,
      fileUrl,
      bookingRef,
      itemId,
    });
    const voucher = await upload(office, samplePdf('SAMPLE  Hotel confirmation'));
    await newDocument(office, id, member.id, {
      category: 'confirmation',
      title: FLYAWAY.hotel.name,
      fileUrl: voucher,
    });
  }
}

async function collectPapers({ office, ilka, nico, freya, zoe }: Team, today: string): Promise<void> {
  const held = [
    [ilka, 'passport', 'Hungary', 58],
    [nico, 'licence', 'Portugal', 300],
    [freya, 'passport', 'Sweden', 1500],
    [zoe, 'passport', 'Spain', 900],
  ] as const;
  for (const [member, type, country, daysLeft] of held) {
    const fileUrl = await upload(member, await slipPhoto('SPECIMEN', [type, member.displayName, country]));
    const paper = await newPaper(member, { type, country, fileUrl, expiresOn: addDays(today, daysLeft) });
    if (member !== zoe) await office.post(`/papers/${paper.id}/review`, { status: 'accepted' });
  }
  const dueDate = addDays(today, 10);
  for (const [{ id: userId }, type, description] of [
    [ilka, 'licence', 'Driving licence, for the hire van in Budapest'],
    [freya, 'licence', "This season's competition licence"],
  ] as const) {
    await office.post('/paper-requests', { userId, type, description, dueDate });
  }
}

async function claimExpenses({ office, ilka, tom, nico }: Team, { id, day }: PlannedRound): Promise<void> {
  const claims: [Member, NewExpense['category'], string, string, string[]][] = [
    [ilka, 'meals', '18.40', 'Dinner after set-up', ['approved', 'paid']],
    [ilka, 'fuel', '72.15', 'Hire van', ['approved']],
    [ilka, 'transport', '26.00', 'Taxi to the parts shop', []],
    [tom, 'other', '14.90', 'Minibar', ['rejected']],
    [nico, 'transport', '48.00', 'Taxi to the physio', []],
  ];
  for (const [index, [member, category, amount, note, reviews]] of claims.entries()) {
    const spentOn = day(2 + index);
    const receiptUrl = await upload(
      member,
      await slipPhoto('RECEIPT', [spentOn, note, `TOTAL EUR ${amount}`]),
    );
    const claim = await newClaim(member, id, { category, amount, note, spentOn, receiptUrl });
    for (const status of reviews) {
      const rejectReason = status === 'rejected' ? 'The team does not cover the minibar.' : undefined;
      await office.post(`/expenses/${claim.id}/review`, { status, rejectReason });
    }
  }
}

/** A sample season around now, made through the API alone. */
export async function playSeason(office: Member, now = toInstant(Date.now())): Promise<Team> {
  const today = now.slice(0, 10);
  const team = await inviteTeam(office);
  const rounds: PlannedRound[] = [];
  for (const round of [PAST_ROUND, FLYAWAY, ...DOUBLE_HEADER])
    rounds.push(await planRound(team, round, today));
  const [past, flyaway] = rounds as [PlannedRound, PlannedRound];
  const attentive = team.crew.filter((member) => member !== team.kenji);
  for (const { id } of rounds) await Promise.all(attentive.map((member) => acknowledge(member, id)));
  await delayFlights(team, flyaway, now);
  await callEarlier(team, flyaway, now);
  await talk(team, flyaway.id);
  await handOutDocuments(team, flyaway, now);
  await collectPapers(team, today);
  await claimExpenses(team, past);
  return team;
}
