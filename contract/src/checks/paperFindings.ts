import type { FindAirport } from '../journey/overland';
import type { Paper } from '../paperwork/papers';
import type { Plan, PlanItem } from '../plan/plan';
import { byStart, partyOf } from '../plan/planRecords';
import type { Weekend } from '../plan/weekends';
import { counted } from '../text/counts';
import { writeDate } from '../time/dateWords';
import { appendTo } from '../trip/personalPlan';
import { countryCodeOf, countryName } from '../venues/countries';
import { groupedBy, type Finding, type NameOf } from './finding';

export type PaperOnFile = Pick<Paper, 'type' | 'country' | 'expiresOn'>;

/** The days for which some people need their papers. */
export interface TripDates {
  userIds: string[];
  setsOffOn: string;
  /** The day on which they leave the weekend's country. */
  leavesOn: string;
  homeOn: string;
  /** None of their flights goes outside the weekend's country. */
  isInland: boolean;
}

const SCHENGEN =
  'AT BE BG CH CZ DE DK EE ES FI FR GR HR HU IS IT LI LT LU LV MC MT NL NO PL PT RO SE SI SK SM'.split(' ');

const startDay = ({ start }: PlanItem): string => start.wall.slice(0, 10);
const endDay = ({ start, end }: PlanItem): string => (end ?? start).wall.slice(0, 10);
const latest = (dates: string[]): string | undefined => [...dates].sort().at(-1);
const inWords = (date: string): string => writeDate(date, { year: true });

/** Six months after 31 August is the last of February. */
function addMonths(date: string, months: number): string {
  const [year = 0, month = 0, day = 0] = date.split('-').map(Number);
  const ms = Math.min(Date.UTC(year, month - 1 + months, day), Date.UTC(year, month + months, 0));
  return new Date(ms).toISOString().slice(0, 10);
}

export function tripDatesOf(plan: Plan, findAirport: FindAirport): TripDates[] {
  const { startDate, endDate, country } = plan.weekend;
  const isInCountry = (code: string | null): boolean => findAirport(code ?? '')?.country === country;
  const flightsOf = new Map<string, PlanItem[]>();
  for (const flight of plan.items.filter(({ type }) => type === 'flight').sort(byStart))
    for (const userId of flight.assigneeIds) appendTo(flightsOf, userId, flight);

  const flightIdsOf = (userId: string): string => (flightsOf.get(userId) ?? []).map(({ id }) => id).join();
  return groupedBy([...partyOf(plan)], flightIdsOf).map((userIds) => {
    const flights = flightsOf.get(userIds[0]) ?? [];
    const back = flights.slice(1).filter((flight) => startDay(flight) > startDate);
    const homeOn = latest([...flights.map(endDay), ...(back.length > 0 ? [] : [endDate])]) ?? endDate;
    return {
      userIds,
      setsOffOn: [startDate, ...flights.map(startDay)].sort()[0] ?? startDate,
      leavesOn: latest(back.filter(({ from }) => isInCountry(from)).map(startDay)) ?? homeOn,
      homeOn,
      isInland: flights.every(({ from, to }) => isInCountry(from) && isInCountry(to)),
    };
  });
}

interface Lapse {
  kind: string;
  paper: string;
  expiresOn: string;
  neededUntil: string;
}

/** The passport that lasts longest counts. Nobody needs one to race in their own country. */
function passportLapse(weekend: Weekend, trip: TripDates, papers: PaperOnFile[]): Lapse[] {
  const passports = papers.filter(({ type }) => type === 'passport');
  const expiresOn = latest(passports.flatMap((passport) => passport.expiresOn ?? []));
  if (!expiresOn) return [];
  const neededUntil = addMonths(trip.homeOn, weekend.passportMonths);
  if (expiresOn >= neededUntil) return [];
  if (trip.isInland && passports.some(({ country }) => countryCodeOf(country) === weekend.country)) return [];
  return [{ kind: 'passportExpires', paper: 'passport', expiresOn, neededUntil }];
}

/** Only a visa for this country shows that one is needed, but any Schengen state's will do for another. */
function visaLapse({ country }: Weekend, trip: TripDates, papers: PaperOnFile[]): Lapse[] {
  const visas = papers.filter(({ type }) => type === 'visa');
  const inSchengen = SCHENGEN.includes(country);
  const isForHere = (paper: PaperOnFile): boolean =>
    countryCodeOf(paper.country) === country || (inSchengen && /schengen/i.test(paper.country));
  const expiresOn = latest(visas.filter(isForHere).flatMap((visa) => visa.expiresOn ?? []));
  const admits = (paper: PaperOnFile): boolean =>
    (paper.expiresOn ?? trip.leavesOn) >= trip.leavesOn &&
    (isForHere(paper) || (inSchengen && SCHENGEN.includes(countryCodeOf(paper.country) ?? '')));
  if (!expiresOn || papers.some(admits)) return [];
  const paper = `visa for ${countryName(country)}`;
  return [{ kind: 'visaExpires', paper, expiresOn, neededUntil: trip.leavesOn }];
}

function reasonOf({ passportMonths }: Weekend, trip: TripDates, { expiresOn, neededUntil }: Lapse): string {
  if (expiresOn < trip.setsOffOn) return `before the trip starts on ${inWords(trip.setsOffOn)}`;
  if (expiresOn < trip.homeOn) return `before the trip ends on ${inWords(trip.homeOn)}`;
  return `but must last until ${inWords(neededUntil)}, ${counted(passportMonths, 'month')} after the trip`;
}

/** Holds each traveller's passports and visas against their own trip. Someone with none on file raises nothing. */
export function paperFindings(
  weekend: Weekend,
  trips: TripDates[],
  papersOf: ReadonlyMap<string, PaperOnFile[]>,
  nameOf: NameOf,
): Finding[] {
  return trips.flatMap((trip) =>
    trip.userIds.flatMap((userId) => {
      const papers = papersOf.get(userId);
      if (!papers) return [];
      return [...passportLapse(weekend, trip, papers), ...visaLapse(weekend, trip, papers)].map((lapse) => ({
        key: [lapse.kind, userId, lapse.expiresOn, lapse.neededUntil].join(' '),
        kind: lapse.kind,
        message: `${nameOf(userId)}’s ${lapse.paper} expires on ${inWords(lapse.expiresOn)}, ${reasonOf(weekend, trip, lapse)}.`,
        userIds: [userId],
        itemIds: [],
        roomIds: [],
        fixes: [],
        at: trip.setsOffOn,
        until: trip.homeOn,
      }));
    }),
  );
}
