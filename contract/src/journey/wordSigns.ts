import { foldText } from '../text/matching';
import type { Airport } from '../plan/weekends';
import type { Entry } from '../trip/trip';

// Only flights say where they are. Where zones and times leave another item's place open, its words decide:
// English, German, French, Italian, Spanish, Portuguese or Dutch, without accents.

type Worded = Pick<Entry, 'title' | 'location'>;

/** Many journeys share an item, so each is read once. */
function saying(...patterns: string[]): (item: Worded) => boolean {
  const [pattern, known] = [new RegExp(patterns.join('|')), new WeakMap<Worded, boolean>()];
  return (item) => {
    let says = known.get(item);
    if (says === undefined)
      known.set(item, (says = pattern.test(foldText(`${item.title}\n${item.location}`))));
    return says;
  };
}

const anyOf = (...words: string[]): string => `\\b(${words.join('|')})\\b`;

const THE = "(the |l'|le |la |il |el |o |de |het )?";
const TO = `(${anyOf("to|zu[mr]|nach|ins|vers|pour|au|a(?= l')|per|verso|all?|hacia|para|ao|naar")}[ ']|[→>] ?)${THE}`;
const FROM = `${anyOf('from|vom|ab|depuis|dall?|desde|vanaf')}[ ']${THE}`;
const AIRPORT = anyOf('airport|terminal|flughafen|aeroporto?|aeropuerto|luchthaven|vliegveld');
const HOTEL = anyOf('hotel|albergo');
const ARRIVALS = anyOf('arrivals|ankunftshalle|arrivees|arrivi|llegadas|chegadas');
const VENUE = anyOf(
  'garage|paddock|pit ?(lane|wall|box)|grid|circuito?|track|scrutineering|qualifying',
  'fahrerlager|(renn)?strecke|box(en|es)?|boxengasse|abnahme|autodromo|pista|verifiche|garaje',
);

const namesAirportAsGoal = saying(
  `${TO}(\\S+ )?${AIRPORT}(?! (hotel|car park|parking))`,
  `(${HOTEL}|${VENUE}) ?- ?${AIRPORT}`,
);
/** French and Italian say "at the airport" and "to the airport" alike. */
const isMetThere = saying(`${anyOf('accueil|prise en charge|arrivee|arrivo|ritiro|prelievo')} (a l|all)'`);

const namesHotelAsGoal = saying(TO + HOTEL, `${AIRPORT} ?- ?${HOTEL}`);

// Asked first, since the longer patterns are slow to compile and most items name neither.
export const namesEndOfRide = saying(AIRPORT, HOTEL);
export const goesToAirport = (item: Worded): boolean =>
  namesEndOfRide(item) && namesAirportAsGoal(item) && !isMetThere(item);
export const goesToHotel = (item: Worded): boolean => namesEndOfRide(item) && namesHotelAsGoal(item);
export const leavesHotel = saying(FROM + HOTEL, `${HOTEL} ${TO}`, anyOf('lobby'));
export const isHireCar = saying(
  anyOf(
    'hire|rental|rent.a.car|own car|hertz|avis|sixt|europcar',
    '(miet|leih)wagen\\w*|de location|(auto)?noleggio|alquiler|alugue[lr]|huurauto',
  ),
);
export const soundsLikeBase = saying(
  anyOf(
    'home|factory|workshop|hq|base|sim|simulator|remote|video|online',
    'heim(fahrt|reise)|hause|werk(statt)?|maison|domicile|usine|atelier|casa|sede|officina|fabb?rica|taller|huis|fabriek',
  ),
);
export const soundsLikeDeparture = saying(
  anyOf(
    'check.?in|bag drop|boarding|departures|lounge',
    'abflug|enregistrement|embarque(ment)?|imbarco|partenze|salidas|facturacion|vertrekhal',
  ),
);
export const soundsLikeVenue = saying(VENUE, ARRIVALS);
export const soundsLikeAirport = saying(
  AIRPORT,
  ARRIVALS,
  anyOf(
    'land(s|ing)?|arriv(e|al)|t\\d|bags|baggage|luggage|customs|immigration|gepack\\w*|bagages?|bagagli|equipajes?',
  ),
);
export const soundsOverland = saying(
  anyOf(
    'drives?|driving|trucks?|lorry|transporter|motorhome|train|ferry|eurostar|eurotunnel|by (road|car)|own way',
    'lkw|zug|bahn|fahre|camion|camiao|treno?|trein|traghetto|vrachtwagen',
  ),
);

const GOAL = new RegExp(`${TO}.*`);
/** The part of a title that says where it goes. */
export const goalOf = (title: string): string => GOAL.exec(foldText(title))?.[0] ?? '';

const SAID_OF_ANY_AIRPORT = new Set(['airport', 'international', 'regional', 'municipal', 'city', 'field']);
const wordsOf = (text: string): string[] => foldText(text).split(/[^a-z0-9]+/);

/** "Taxi to Heathrow", "Coach to LHR" or "Train to London". A phone knows only the code. */
export function namesAirport(
  { title, location }: Worded,
  code: string | null,
  findAirport?: (code: string) => Airport | undefined,
): boolean {
  if (!code) return false;
  const { name = '', city = '' } = findAirport?.(code) ?? {};
  const said = new Set(wordsOf(`${title} ${location}`));
  const own = wordsOf(`${name} ${city}`).filter((word) => word.length > 3 && !SAID_OF_ANY_AIRPORT.has(word));
  return [code.toLowerCase(), ...own].some((word) => said.has(word));
}

/** "Set-up at Imola" is there, but "Imola briefing" may be anywhere. */
export function namesVenue({ title, location }: Worded, venue: string): boolean {
  const [name, said] = [foldText(venue), foldText(title)];
  const isAtIt = ['at', 'in', 'a', 'en'].some((word) => said.includes(` ${word} ${name}`));
  return name !== '' && (isAtIt || foldText(location).includes(name));
}
