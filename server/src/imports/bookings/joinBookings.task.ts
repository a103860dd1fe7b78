import { FORMER_MEMBER } from '@crew-travel/contract/common/protocol';
import type { ImportChoices, ImportPreview, ImportSource } from '@crew-travel/contract/imports/sheets';
import type { Plan } from '@crew-travel/contract/plan/plan';
import { operationsBetween } from '@crew-travel/contract/plan/planOperations';
import { partyOf, withPeopleInOrder } from '@crew-travel/contract/plan/planRecords';
import { counted, listInWords } from '@crew-travel/contract/text/counts';
import { appendTo } from '@crew-travel/contract/trip/personalPlan';
import { peopleReader } from '../cells/peopleCell';
import { Losses } from '../importer/losses';
import { newsIn } from '../importer/memory';
import { idMaker } from '../importer/newIds';
import type { ImportBasis, ImportProposal } from '../importer/planImport';
import { previewOf, previewRow } from '../importer/preview';
import { Questions } from '../importer/questions';
import { settledEntry } from './joining/asking';
import { sourceOf, type Drop, type Filing, type Joining } from './joining/drop';
import { fileConfirmations, filePasses } from './joining/filings';
import { flightRow, followerRows } from './joining/flightRows';
import { joinFlight, type Boarding } from './joining/joinFlights';
import { joinStay, settleStay, type SettledStay } from './joining/joinStays';
import { offerMoves, withoutOutdated } from './joining/moves';
import { settleLeg, type Leg } from './joining/settleLegs';
import { distinct } from './reading/reading';

function join(joining: Joining): { plan: Plan; filings: Filing[] } {
  const { items, rows, nameOf } = joining;
  const entries = joining.entries.flatMap((entry) => {
    const settled = settledEntry(joining, entry);
    return settled ? { entry, ...settled } : [];
  });
  const legs: Leg[] = [];
  const boardings: Boarding[] = [];
  // Bookings go first, since they give the times that passes lack.
  for (const arePasses of [false, true]) {
    const settled = entries
      .filter(({ entry }) => !!entry.pass === arePasses)
      .flatMap(({ entry, reference }) =>
        entry.segments.flatMap((segment) => settleLeg(joining, entry, segment, reference) ?? []),
      );
    for (const leg of withoutOutdated(joining, settled)) {
      legs.push(leg);
      if (leg.status === 'confirmed') boardings.push(...joinFlight(joining, leg));
    }
  }
  offerMoves(joining, legs, boardings);
  const passes = filePasses(joining, boardings);

  const sources = new Map<string, ImportSource[]>();
  for (const [leg, itemId] of new Map(boardings.map((boarding) => [boarding.leg, boarding.itemId])))
    appendTo(sources, itemId, sourceOf(leg.entry, leg.source));
  for (const [itemId, own] of sources) {
    const item = items.get(itemId);
    if (!item) continue;
    items.set(itemId, withPeopleInOrder(item));
    rows.push(flightRow(joining, item, own, passes.news));
  }

  // As with a pass that is given by hand, its owner joins the party by name.
  const memberIds = [
    ...joining.plan.members.map(({ id }) => id),
    ...passes.filings.map(({ userId }) => userId),
  ];
  const members = distinct(memberIds).map((id, index) => joining.plan.members[index] ?? { id });
  let plan: Plan = { ...joining.plan, items: [...items.values()], members };
  rows.push(...followerRows(joining.plan, plan));

  const stays: SettledStay[] = [];
  const settledStays = entries.flatMap(({ entry }) =>
    entry.stays.flatMap((read) => settleStay(joining, entry, read) ?? []),
  );
  for (const stay of settledStays) {
    const joined = joinStay(joining, plan, stay);
    plan = joined.plan;
    if (joined.stands) stays.push(stay);
  }

  const confirmations = fileConfirmations(joining, boardings, stays);
  if (confirmations.length > 0) {
    const owners = listInWords(distinct(confirmations.map(({ userId }) => nameOf(userId))), 4);
    const title = counted(confirmations.length, 'confirmation');
    rows.push(previewRow('new', { title, detail: `Filed in the Documents of ${owners}` }));
  }
  return { plan, filings: [...passes.filings, ...confirmations] };
}

function previewOfDrop({ rows, questions, losses, entries, leftFor }: Joining): ImportPreview {
  const preview = previewOf({ skipped: [], columns: [], fields: [] }, rows, questions, losses.list);
  const byNumber = new Map(entries.map((entry) => [entry.number, entry]));
  for (const question of preview.questions) {
    const entry = byNumber.get(question.row ?? 0);
    if (!entry) continue;
    const texts = [...entry.segments, ...entry.stays].map(({ source }) => source);
    question.source ??= sourceOf(entry, distinct([...entry.travellers, ...texts]).join('\n'));
  }
  const elsewhere = distinct(leftFor).map((weekend) => ({
    weekendId: weekend.id,
    name: weekend.name,
    count: leftFor.filter((other) => other === weekend).length,
  }));
  return { ...preview, elsewhere };
}

/** What the bookings and passes that were read would make of the plan, and the documents that they give people. */
export default function joinBookings(
  drop: Drop,
  choices: ImportChoices,
  basis: ImportBasis,
): ImportProposal & { filings: Filing[] } {
  const questions = new Questions(choices.answers, basis.habits);
  const names = new Map(basis.team.map(({ id, displayName }) => [id, displayName]));
  const skipped = new Set(choices.skipRows);
  const joining: Joining = {
    ...basis,
    ...drop,
    entries: drop.entries.filter(({ number }) => !skipped.has(number)),
    questions,
    losses: new Losses(choices.remove),
    newId: idMaker(basis.plan, basis.live),
    peopleIn: peopleReader(basis.team, partyOf(basis.plan), questions),
    nameOf: (userId) => names.get(userId) ?? FORMER_MEMBER,
    items: new Map(basis.plan.items.map((item) => [item.id, item])),
    rows: drop.entries
      .filter(({ number }) => skipped.has(number))
      .map(({ origin }) => previewRow('skipped', { title: origin, detail: 'You left it out' })),
    learnt: new Map(),
    leftFor: [],
  };
  for (const problem of drop.problems) questions.notices.add(problem);
  for (const { origin, notices = [] } of joining.entries)
    for (const notice of notices) questions.notices.add(`${origin}: ${notice}`);

  const { plan, filings } = join(joining);
  const operations = operationsBetween(basis.plan, plan);
  return {
    preview: { ...previewOfDrop(joining), changesPlan: operations.length > 0 },
    operations,
    filings,
    carriesDocuments: filings.length > 0,
    news: newsIn(joining.learnt, basis.memory),
    newHabits: questions.newHabits,
  };
}
