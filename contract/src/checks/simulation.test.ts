import { expect, test } from 'vitest';
import { findAirport, ownJourney, planAt, statusOf } from '../journey/journey.fixtures';
import { nextUp } from '../journey/nextUp';
import { diceFrom, endMsOf, randomTravel, randomWeekends, startMsOf } from '../journey/seasons.fixtures';
import { momentMinutesLater } from '../plan/moments';
import { withMomentsMoved } from '../plan/planEdits';
import { MINUTE_MS, toInstant } from '../time/time';
import { planFindings } from './planFindings';

const JOURNEYS_OF_EACH_KIND = Number(process.env.SIMULATED_JOURNEYS ?? 200);

const moved = (item, ms) => withMomentsMoved(item, (moment) => momentMinutesLater(moment, ms / MINUTE_MS));
const minutes = (count) => count * MINUTE_MS;

// Each spoils one round of a sound journey, and says by plain arithmetic what is then true: the item or kind that is
// `found`, what the person `cannot` be on, and when what has `slipped` is really due. Null if the round does not suit.
const UPSETS = {
  'nothing goes wrong': () => ({}),

  'a flight in is delayed'({ dice, round: { flightsIn, van } }) {
    if (!van) return null;
    const [leg, late] = [dice.pick(flightsIn), dice.minutes(15, dice.pick([60, 355]))];
    const onward = flightsIn[flightsIn.indexOf(leg) + 1];
    const statuses = [
      statusOf(leg, 'delayed', startMsOf(leg) + late, dice.pick([undefined, endMsOf(leg) + late])),
    ];
    const slipped = [[leg, startMsOf(leg) + late]];
    const left = startMsOf(onward ?? van) - endMsOf(leg) - late;
    if (onward && left < minutes(20)) return { statuses, slipped, found: onward, cannot: [onward, van] };
    if (onward) return { statuses, slipped, found: left < minutes(45) && onward };
    if (left >= minutes(15)) return { statuses, slipped };
    return { statuses, slipped: [...slipped, [van, startMsOf(van) + late]], found: van };
  },

  'a flight is delayed with no new time': ({ dice, round }) => ({
    statuses: [statusOf(dice.pick([...round.flightsIn, ...round.flightsHome]), 'delayed')],
  }),

  'a flight is cancelled'({ dice, round: { flightsIn, flightsHome, van, items } }) {
    const leg = dice.pick([...flightsIn, ...flightsHome]);
    const chain = flightsIn.includes(leg)
      ? [...flightsIn, van]
      : [...flightsHome, items.find(({ title }) => title === 'Taxi home')];
    return { statuses: [statusOf(leg, 'cancelled')], found: leg, cannot: chain.slice(chain.indexOf(leg)) };
  },

  'a cancelled flight is replaced'({ dice, round, rounds }) {
    const leg = dice.pick([...round.flightsIn, ...round.flightsHome]);
    const another = { ...moved(leg, dice.minutes(-10, 10)), id: 'another' };
    rounds.find(({ items }) => items.includes(leg)).items.push(another);
    return { statuses: [statusOf(leg, 'cancelled')], cannot: [leg] };
  },

  'the flights in are rebooked for later'({ dice, round: { flightsIn, van }, previous }) {
    if (!van || previous?.flightsHome.length === 0) return null;
    const later = dice.minutes(90, 420);
    for (const leg of flightsIn) Object.assign(leg, moved(leg, later));
    return { found: van, slipped: [[van, endMsOf(flightsIn.at(-1)) + minutes(45)]] };
  },

  'a second flight home is booked'({ dice, round: { flightsHome, items } }) {
    if (flightsHome.length !== 1) return null;
    items.push({ ...moved(flightsHome[0], dice.minutes(30, 300)), id: 'another' });
    return { found: items.at(-1) };
  },

  'a landing is put on the wrong day'({ round: { flightsIn } }) {
    const leg = flightsIn.at(-1);
    leg.end = momentMinutesLater(leg.end, 24 * 60);
    return { found: leg, isUnflyable: true };
  },

  'a landing time is left out'({ round: { flightsIn, van, items } }) {
    if (!van || !items.includes(flightsIn[0])) return null;
    flightsIn.at(-1).end = null;
    return { found: flightsIn.at(-1) };
  },

  'a night is not booked'({
    dice,
    round: {
      beds: [bed],
    },
  }) {
    if (dice.chance(0.5)) bed[1]++;
    else bed[2]--;
    return { found: 'noBed' };
  },

  'the way home is forgotten'({ round, rounds }) {
    if (round !== rounds.at(-1)) return null;
    round.items = round.items.filter(
      (item) => !round.flightsHome.includes(item) && item.title !== 'Taxi home',
    );
    return { found: 'noWayHome' };
  },
};

function faultsOfCheck(plans, found) {
  const lists = plans.map((own) =>
    planFindings(
      own,
      plans.filter((other) => other !== own),
      { nameOf: String, findAirport },
    ),
  );
  const isIt = ({ kind, itemIds }) => found && (kind === found || itemIds.includes(found.id));
  return [
    ...(found && !lists.flat().some(isIt) ? [`not found: ${found.title ?? found}`] : []),
    ...lists
      .flatMap((list) => list.filter((one) => one !== list.find(isIt)))
      .map(({ message }) => `false alarm: ${message}`),
  ];
}

function faultsOfNextUp(plans, round, { cannot = [], slipped = [] }) {
  const journey = ownJourney(plans);
  const items = plans.flatMap(({ plan }) => plan.items);
  const impossible = new Set(cannot.map((item) => item?.id));
  const due = [...new Map([...items.map((item) => [item, startMsOf(item)]), ...slipped])].sort(
    (a, b) => a[1] - b[1],
  );
  const possible = due.filter(([{ id }]) => !impossible.has(id));
  const faults = [];
  const stepped = due.filter(([item]) => round.items.includes(item) || round.flightsIn.includes(item));
  for (const nowMs of stepped.flatMap(([, ms]) => [ms - MINUTE_MS, ms + MINUTE_MS, ms + minutes(21)])) {
    const card = nextUp(journey, nowMs);
    const shown = card ? [card.lead, ...card.beneath].map(({ item }) => item.id) : [];
    const onceAcknowledged = impossible.has(card?.lead.item.id) ? nextUp(journey, nowMs, () => true) : card;
    for (const step of [card?.now, card?.next, onceAcknowledged?.lead])
      if (step && impossible.has(step.item.id))
        faults.push(`${toInstant(nowMs)} leads with ${step.item.title}`);
    const deskMs = card?.next?.item.stay ? card.next.startMs : Infinity;
    const nextMs = Math.min(deskMs, possible.find(([, ms]) => ms > nowMs)?.[1]);
    for (const [{ id, title }, ms] of possible) {
      const isDue = ms === nextMs || (ms <= nowMs && nowMs < ms + minutes(15));
      if (isDue && !shown.includes(id)) faults.push(`${toInstant(nowMs)} leaves out ${title}`);
    }
  }
  return faults;
}

test.each(Object.entries(UPSETS))('when %s', { timeout: 120_000 }, (name, upset) => {
  const faults = [];
  let tried = 0;
  for (let seed = name.length * 1e6; tried < JOURNEYS_OF_EACH_KIND; seed++) {
    const dice = diceFrom(seed);
    const rounds = randomTravel(dice, randomWeekends(dice, dice.pick([1, 2, 2, 3])));
    const round = dice.pick(rounds);
    const truth = upset({ dice, round, rounds, previous: rounds[rounds.indexOf(round) - 1] });
    if (!truth) continue;
    tried++;
    const statusByItem = new Map(truth.statuses);
    const plans = rounds.map(({ weekend, items, beds }) => ({
      plan: planAt(weekend, items, beds),
      statusByItem,
    }));
    const [fault] = [
      ...faultsOfCheck(plans, truth.found),
      ...(truth.isUnflyable ? [] : faultsOfNextUp(plans, round, truth)),
    ];
    const flown = ({ weekend, items }) =>
      `${weekend.id} ${items.filter(({ from }) => from).map(({ title, start }) => `${title} ${start.wall.slice(8)}`)}`;
    if (fault) faults.push(`Seed ${seed} (${rounds.map(flown).join('; ')}): ${fault}`);
  }
  expect(faults.slice(0, 5), `${faults.length} journeys`).toEqual([]);
});
