import { foldText } from '../text/matching';
import type { Airport } from '../plan/weekends';
import type { Entry } from '../trip/trip';

// Only flights say where they are. Where zones and times leave another item's place open, its words decide.

type Worded = Pick<Entry, 'title' | 'location'>;

function saying(pattern: RegExp): (item: Worded) => boolean {
  return ({ title, location }) => pattern.test(title) || pattern.test(location);
}

export const isHireCar = saying(/\b(hire|rental|rent.a.car|own car)\b/i);
export const goesToAirport = saying(/(\bto|→|>) (the )?(\S+ )?(airport|terminal)\b(?! hotel)/i);
export const goesToHotel = saying(/(\bto|→|>) (the )?hotel\b/i);
export const soundsLikeBase = saying(
  /\b(home|factory|workshop|hq|base|sim|simulator|remote|video|online)\b/i,
);
export const soundsLikeDeparture = saying(/\b(check.?in|bag drop|boarding|departures|lounge)\b/i);
export const soundsLikeVenue = saying(
  /\b(garage|paddock|pit ?(lane|wall|box)|grid|circuit|track|scrutineering|qualifying|arrivals)\b/i,
);

const SAID_OF_ANY_AIRPORT = new Set(['airport', 'international', 'regional', 'municipal', 'city', 'field']);
const wordsOf = (text: string): string[] => foldText(text).split(/[^a-z0-9]+/);

/** "Taxi to Heathrow", "Coach to LHR" or "Train to London". */
export function namesAirport({ title, location }: Worded, { code, name, city }: Airport): boolean {
  const said = new Set(wordsOf(`${title} ${location}`));
  const own = wordsOf(`${name} ${city}`).filter((word) => word.length > 3 && !SAID_OF_ANY_AIRPORT.has(word));
  return [code.toLowerCase(), ...own].some((word) => said.has(word));
}
