import { randomUUID } from 'node:crypto';
import type { NewExpense } from '@crew-travel/contract/paperwork/expenses';
import { addDays, MINUTE_MS, toInstant } from '@crew-travel/contract/time/time';
import { newClaim, newDocument, newPaper, samplePdf, upload } from '../../server/testing/testFiles';
import type { Member } from '../../server/testing/testTeam';
import { slipPhoto } from './pictures';
import { planRound, type PlannedRound } from './planRound';
import { FLYAWAY, LATER_ROUND, PAST_ROUND } from './rounds';
import { inviteTeam, type Team } from './team';

async function acknowledge(member: Member, weekendId: string): Promise<void> {
  const { revision } = await member.get(`/weekends/${weekendId}/trip`);
  await member.post(`/weekends/${weekendId}/receipts`, { revision, acknowledged: true });
}

async function changeThePlan({ office, tom }: Team, { id, day, flightOut, firstCall }: PlannedRound) {
  const later = (instant: string): string => toInstant(Date.parse(instant) + 40 * MINUTE_MS);
  await office.put(`/weekends/${id}/itinerary/${flightOut.id}/flight-status`, {
    status: 'delayed',
    departureEstimated: later(flightOut.startAt),
    arrivalEstimated: later(flightOut.endAt!),
    departureGate: 'B36',
  });
  await office.patch(`/weekends/${id}/itinerary/${firstCall.id}`, { startAt: `${day(1)}T06:10` });
  await acknowledge(tom, id);
}

async function talk({ office, ilka, tom, soren, manager, nico }: Team, weekendId: string): Promise<void> {
  const say = (who: Pick<Member, 'post'>, body: string, more = {}) =>
    who.post('/messages', { weekendId, clientId: randomUUID(), body, ...more });
  await say(office, 'Boarding passes are under Documents. Bag drop closes an hour before we leave.');
  const question = await say(tom, 'Has the freight cleared customs?');
  await say(soren, 'Cleared this morning. All six crates are at the circuit.', { replyToSeq: question.seq });
  await say(manager.actingAs(nico.id), 'Nico will meet you at the gate.');
  await say(office, '@Mechanics the first lobby call is now 06:10, as the paddock opens early.', {
    announcement: {},
  });
  await say(ilka, 'I have the spare radios in my hand luggage.');
}

async function handOutDocuments({ office, ilka, nico, freya }: Team, { id, flightOut }: PlannedRound) {
  for (const member of [ilka, nico, freya, office]) {
    const { seat, bookingRef } = (await member.get(`/weekends/${id}/trip`)).items[0];
    const fileUrl = await upload(office, samplePdf(`SAMPLE PASS  BA5 LHR-HND  ${seat}`));
    await newDocument(office, id, member.id, {
      title: 'BA5 to Tokyo',
      fileUrl,
      bookingRef,
      itemId: flightOut.id,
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
    [ilka, 'passport', 'Hungary', 45],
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
    const spentOn = day(index);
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

/** A sample season around today, made through the API alone. */
export async function playSeason(office: Member): Promise<Team> {
  const today = toInstant(Date.now()).slice(0, 10);
  const team = await inviteTeam(office);
  const past = await planRound(team, PAST_ROUND, today);
  const flyaway = await planRound(team, FLYAWAY, today);
  const later = await planRound(team, LATER_ROUND, today);
  const travellers = Object.values(team).filter((member) => member !== team.manager && member !== team.kenji);
  for (const { id } of [past, flyaway, later]) {
    await Promise.all(travellers.map((member) => acknowledge(member, id)));
  }
  await changeThePlan(team, flyaway);
  await talk(team, flyaway.id);
  await handOutDocuments(team, flyaway);
  await collectPapers(team, today);
  await claimExpenses(team, past);
  return team;
}
