import type { Plan } from '../plan/plan';
import { MAX_SPAN_DAYS } from '../plan/planRules';
import { holdsNight, nightsIn, spanOf, type Nights } from '../plan/roomNights';
import type { Weekend } from '../plan/weekends';
import { addDays, DAY_MS, daysBetween, HOUR_MS, MINUTE_MS, offsetMinutes, toInstant } from '../time/time';
import type { CrewJourney } from './journey';
import { planJourneys, type PlannedItem, type PlanStep, type Travellers } from './planJourneys';
import type { Spell } from './spells';
import { duringWeekend, endOf, endZoneOf, isDuty, isHeld, isTransfer, type Step } from './steps';

/** Whoever is on the ground at this hour needs a bed: after landing at 00:30, but not before a 01:30 flight. */
const DEAD_OF_NIGHT = 4;
/** Someone who comes by road for an earlier start than this hour comes the night before. */
const EARLY_START = 9;
/** A shorter delay is sat out at the airport. */
const DELAY_WORTH_A_BED_MS = 6 * HOUR_MS;
/** So is a connection of up to this length: getting out and checking in again would leave too little sleep. */
const LONGEST_AIRSIDE_MS = 9 * HOUR_MS;

export interface Away {
  /** With no flight and no bed, someone is taken to sleep at home. */
  travels: boolean;
  /** The nights that their own plan proves them away, and that have no bed. */
  bedless: string[];
  /** The neighbouring weekend at which they spend all of those, if there is one. */
  bedlessAt: Weekend | undefined;
  /** The nights to book at the venue: as `bedless`, but to the weekend's edge where a flight is missing. */
  toBook: string[];
  arrival: PlanStep | null;
  departure: PlanStep | null;
}

/** The date of the evening to which a moment belongs, on a zone's clocks. */
export function nightAt(epochMs: number, zone: string, endsAtHour = DEAD_OF_NIGHT): string {
  return toInstant(epochMs + offsetMinutes(epochMs, zone) * MINUTE_MS - endsAtHour * HOUR_MS).slice(0, 10);
}

const nightOfStart = ({ startMs, item }: Step, endsAtHour?: number): string =>
  nightAt(startMs, item.startZone, endsAtHour);
const nightOfEnd = (step: Step): string => nightAt(endOf(step), endZoneOf(step));

function nightOfLeaving({ startMs, plannedStartMs, item }: Step): string {
  return nightAt(startMs - plannedStartMs < DELAY_WORTH_A_BED_MS ? plannedStartMs : startMs, item.startZone);
}

/** A spell longer than any stay comes from a mistyped year, and must not fill the board with nights. */
function nightsOfSpell(from: string, to: string): string[] {
  return daysBetween(from, to) > MAX_SPAN_DAYS ? [] : nightsIn({ checkIn: from, checkOut: to });
}

/** A night on a coach, or in a hotel that the office typed in as an item, needs no room. */
function givesABed(step: Step): boolean {
  const isLong = endOf(step) - step.startMs > DEAD_OF_NIGHT * HOUR_MS;
  return isLong && (isTransfer(step) ? !isHeld(step) : step.item.type === 'hotel');
}

function nightsOfConnection(step: Step): string[] {
  const { from, wait } = step.connection ?? {};
  return from && wait && wait.ms > LONGEST_AIRSIDE_MS
    ? nightsOfSpell(nightOfEnd(from), nightOfStart(step))
    : [];
}

/** Where no flight marks an end of the trip: how far it surely runs, and how far it most likely does. */
function openEnds(
  steps: Step[],
  beds: readonly Nights[],
  weekend: Weekend,
): Record<'sure' | 'likely', Nights> {
  const duties = steps
    .filter((step) => step.weekend === weekend && isDuty(step))
    .filter(duringWeekend(weekend));
  const [first, last] = [duties[0], duties.at(-1)];
  const never = { checkIn: addDays(weekend.endDate, 1), checkOut: weekend.startDate };
  const worked = first && last ? [{ checkIn: nightOfStart(first, 0), checkOut: nightOfStart(last) }] : [];
  const sure = spanOf(never, [...worked, ...beds]);
  if (beds.length > 0) return { sure, likely: sure };
  const early = first ? [{ checkIn: nightOfStart(first, EARLY_START), checkOut: sure.checkOut }] : [];
  return { sure, likely: spanOf({ checkIn: weekend.startDate, checkOut: weekend.endDate }, early) };
}

/** The spells at a weekend, and those joined to them by flights with no time at home. */
function spellsAround<Item>(weekend: Weekend, spells: Spell<Item>[]): Spell<Item>[] {
  const runs: Spell<Item>[][] = [];
  spells.forEach((spell, index) => {
    if (spell.arrival && spell.arrival === spells[index - 1]?.departure) runs.at(-1)?.push(spell);
    else runs.push([spell]);
  });
  return runs.filter((run) => run.some(({ weekends }) => weekends.includes(weekend))).flat();
}

/** `untimedMs` is how long a flight with no landing time is taken to last. */
function nightsOf(
  { weekends, arrival, departure }: Spell,
  open: Nights,
  { endDate }: Weekend,
  untimedMs: number,
): string[] {
  const came = arrival?.last;
  const zone = came?.item.endZone ?? weekends[0]?.timezone;
  const landed = came && nightAt(came.endMs ?? came.startMs + untimedMs, zone ?? came.item.startZone);
  // A later weekend's flight from the wrong place says nothing of how long they stay.
  const isAstray =
    departure?.first.trouble?.kind === 'elsewhere' && departure.first.weekend !== came?.weekend;
  if (departure && !isAstray) return nightsOfSpell(landed ?? open.checkIn, nightOfLeaving(departure.first));
  const staysOver = landed && landed < endDate && landed >= open.checkOut;
  return nightsOfSpell(landed ?? open.checkIn, staysOver ? addDays(landed, 1) : open.checkOut);
}

function awayOf({ steps, spells: all, visits }: CrewJourney<PlannedItem>, weekend: Weekend): Away {
  const spells = spellsAround(weekend, all);
  const here = spells.filter(({ weekends }) => weekends.includes(weekend));
  const bedsAt = (wanted: Weekend | undefined) =>
    visits.find((visit) => visit.weekend === wanted)?.stays ?? [];
  const ends = openEnds(steps, bedsAt(weekend), weekend);
  const travels = bedsAt(weekend).length > 0 || here.some(({ arrival, departure }) => arrival ?? departure);

  // The nights between two weekends concern both, whichever holds the flight. Each one's own nights are its alone.
  const run = spells.flatMap(({ weekends }) => weekends);
  const [before, after] = [run[run.indexOf(weekend) - 1], run[run.lastIndexOf(weekend) + 1]];
  const between = {
    checkIn: before?.endDate ?? weekend.startDate,
    checkOut: after?.startDate ?? weekend.endDate,
  };
  const isOurs = (night: string): boolean =>
    (!before || night > before.endDate || night >= weekend.startDate) &&
    (!after || night < after.startDate || night < weekend.endDate);
  const onTheWay = spells.filter(
    (spell) => !here.includes(spell) && (spell.weekends.length === 0 || bedsAt(spell.weekends[0]).length > 0),
  );

  const lookedAfter = new Set(
    steps.filter(givesABed).flatMap((step) => nightsOfSpell(nightOfStart(step, 0), nightOfEnd(step))),
  );
  const hasBed = (night: string): boolean =>
    visits.some(({ stays }) => stays.some((bed) => holdsNight(bed, night)));
  const lacking = (nights: string[]): string[] =>
    [...new Set(nights)].filter((night) => isOurs(night) && !lookedAfter.has(night) && !hasBed(night)).sort();
  const nightsIfOpen = (some: Spell[], open: Nights, untimedMs = DAY_MS): string[] =>
    some.flatMap((spell) => nightsOf(spell, open, weekend, untimedMs));
  const bedlessHere = lacking(nightsIfOpen(here, ends.sure));
  const elsewhere = onTheWay.find((spell) => lacking(nightsIfOpen([spell], between)).length > 0);
  // A wait between two weekends' flights is most likely spent at home.
  const connecting = steps
    .filter((step) => step.connection?.from.weekend === weekend && step.weekend === weekend)
    .flatMap(nightsOfConnection);
  return {
    travels,
    bedlessAt: bedlessHere.length > 0 ? undefined : elsewhere?.weekends[0],
    bedless: travels ? lacking([...bedlessHere, ...nightsIfOpen(onTheWay, between), ...connecting]) : [],
    toBook: lacking(nightsIfOpen(here, ends.likely, 0)),
    arrival: here[0]?.arrival?.last ?? null,
    departure: here.at(-1)?.departure?.first ?? null,
  };
}

/** For everyone in the party, the nights that their journey keeps them away. */
export function nightsAway(plan: Plan, party: Travellers[] = planJourneys({ plan })): Map<string, Away> {
  return new Map(
    party.flatMap(({ userIds, journey }) => {
      const away = awayOf(journey, plan.weekend);
      return userIds.map((userId) => [userId, away] as const);
    }),
  );
}
